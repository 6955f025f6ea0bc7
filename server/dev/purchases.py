"""A stand-in for both stores. It accepts the references that dev/standIns/billing.ts creates."""

import re
from datetime import UTC, datetime

from pennyglow.clock import get_current_time
from pennyglow.services import Services
from pennyglow.subscriptions.errors import InvalidPurchaseError
from pennyglow.subscriptions.models import Store
from pennyglow.subscriptions.verification import PurchaseVerifiers, VerifiedPurchase

REFERENCE_PATTERN = re.compile(
    r"(?P<reference>fake:(?P<product_id>\w+):(?P<family_id>[\w-]+):(?P<expiry_seconds>\d{10}))"
    r"(?P<cancellation>:cancelled)?"
)


class FakePurchaseVerifier:
    """The reference holds the whole state, so the API and the worker agree. It never renews."""

    def verify_purchase(self, reference: str) -> VerifiedPurchase:
        match = REFERENCE_PATTERN.fullmatch(reference)
        if match is None:
            raise InvalidPurchaseError("reference does not come from the fake store")
        expires_at = datetime.fromtimestamp(int(match["expiry_seconds"]), UTC)
        return VerifiedPurchase(
            reference=match["reference"],
            product_id=match["product_id"],
            is_active=expires_at > get_current_time(),
            will_renew=match["cancellation"] is None,
            expires_at=expires_at,
            account_token=match["family_id"],
        )


def create_fake_purchase_services() -> Services:
    return {PurchaseVerifiers: PurchaseVerifiers(dict.fromkeys(Store, FakePurchaseVerifier()))}
