"""Verification through purchases.subscriptionsv2.get of the Google Play Developer API."""

import re
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated

import httpx
import jwt
from pydantic import BaseModel, ConfigDict, Field

from pennyglow.api.schemas import Schema
from pennyglow.clock import get_current_time
from pennyglow.subscriptions.errors import InvalidPurchaseError
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import STORE_TIMEOUT_SECONDS, VerifiedPurchase

SCOPE = "https://www.googleapis.com/auth/androidpublisher"
GRANT_TYPE = "urn:ietf:params:oauth:grant-type:jwt-bearer"
ASSERTION_LIFETIME = timedelta(minutes=5)
ACTIVE_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD")
CANCELED_STATE = "SUBSCRIPTION_STATE_CANCELED"  # Paid up to its expiry time.
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)


class ServiceAccountKey(BaseModel):
    model_config = ConfigDict(hide_input_in_errors=True)

    client_email: str
    private_key: str
    private_key_id: str
    token_uri: str


class AccessTokenResponse(BaseModel):
    access_token: str


class AutoRenewingPlan(Schema):
    auto_renew_enabled: bool = False


class LineItem(Schema):
    product_id: str
    expiry_time: datetime | None = None  # Absent while the first payment is pending.
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(Schema):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(Schema):
    subscription_state: str
    line_items: Annotated[list[LineItem], Field(min_length=1)]
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
    test_purchase: dict[str, object] | None = None  # An empty object for a licence tester.


class GooglePlayVerifier:
    def __init__(self, settings: StoreSettings, key_json: str) -> None:
        self._settings = settings
        self._key = ServiceAccountKey.model_validate_json(key_json)
        self._create_assertion()  # An unusable key fails at startup, not at the first purchase.

    def verify_purchase(self, reference: str) -> VerifiedPurchase:
        if not re.fullmatch(r"[\w-][\w.-]*", reference, re.ASCII):
            raise InvalidPurchaseError("reference is not a purchase token")
        purchase = self._fetch_purchase(reference)
        if purchase.test_purchase is not None and not self._settings.accept_test_purchases:
            raise InvalidPurchaseError("purchase is a test, and ACCEPT_TEST_PURCHASES is false")
        now = get_current_time()
        item = max(purchase.line_items, key=lambda line_item: line_item.expiry_time or now)
        expires_at = item.expiry_time or now
        state = purchase.subscription_state
        return VerifiedPurchase(
            reference=reference,
            product_id=item.product_id,
            is_active=state in ACTIVE_STATES or (state == CANCELED_STATE and expires_at > now),
            will_renew=item.auto_renewing_plan.auto_renew_enabled,
            expires_at=expires_at,
            account_token=purchase.external_account_identifiers.obfuscated_external_account_id,
        )

    def _fetch_purchase(self, purchase_token: str) -> SubscriptionPurchase:
        response = httpx.get(
            f"{self._settings.google_play_url}/androidpublisher/v3/applications/"
            f"{self._settings.google_play_package_name}/purchases/subscriptionsv2/tokens/"
            f"{purchase_token}",
            headers={"Authorization": f"Bearer {self._fetch_access_token()}"},
            timeout=STORE_TIMEOUT_SECONDS,
        )
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidPurchaseError("Google Play does not know the purchase token")
        return SubscriptionPurchase.model_validate_json(response.raise_for_status().content)

    def _fetch_access_token(self) -> str:
        response = httpx.post(
            self._key.token_uri,
            data={"grant_type": GRANT_TYPE, "assertion": self._create_assertion()},
            timeout=STORE_TIMEOUT_SECONDS,
        ).raise_for_status()
        return AccessTokenResponse.model_validate_json(response.content).access_token

    def _create_assertion(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._key.client_email,
            "scope": SCOPE,
            "aud": self._key.token_uri,
            "iat": now,
            "exp": now + ASSERTION_LIFETIME,
        }
        headers = {"kid": self._key.private_key_id}
        return jwt.encode(claims, self._key.private_key, algorithm="RS256", headers=headers)
