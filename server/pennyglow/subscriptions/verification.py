"""The interface to the stores."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol

import httpx
import structlog

from pennyglow.subscriptions.errors import StoreNotConfiguredError, StoreUnavailableError
from pennyglow.subscriptions.models import Store

STORE_TIMEOUT_SECONDS = 5

logger = structlog.get_logger()


@dataclass(frozen=True)
class VerifiedPurchase:
    reference: str  # Stays the same across renewals.
    product_id: str
    is_active: bool
    will_renew: bool
    expires_at: datetime
    account_token: str | None  # The family id that the app attached to the purchase.


class PurchaseVerifier(Protocol):
    def verify_purchase(self, reference: str) -> VerifiedPurchase:
        """Ask the store. Raise InvalidPurchaseError if it has no such subscription."""


@dataclass(frozen=True)
class PurchaseVerifiers:
    """The verifiers of the stores that the operator has configured."""

    by_store: dict[Store, PurchaseVerifier]

    def verify_purchase(self, store: Store, reference: str) -> VerifiedPurchase:
        if store not in self.by_store:
            raise StoreNotConfiguredError(f"store {store} has no credentials")
        try:
            return self.by_store[store].verify_purchase(reference)
        except (httpx.HTTPError, ValueError) as error:
            # The error's text can contain the purchase token, so only its type is recorded.
            status = (
                error.response.status_code if isinstance(error, httpx.HTTPStatusError) else None
            )
            logger.warning("store_failed", store=store, error=type(error).__name__, status=status)
            raise StoreUnavailableError(f"store {store} gave no usable response") from None
