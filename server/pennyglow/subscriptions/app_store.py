"""Verification through "Get All Subscription Statuses" of the App Store Server API."""

import re
from datetime import datetime, timedelta
from http import HTTPStatus
from typing import Annotated, cast

import httpx
import jwt
from cryptography import x509
from pydantic import BeforeValidator, Field, ValidationInfo

from pennyglow.api.schemas import Schema
from pennyglow.clock import get_current_time
from pennyglow.subscriptions.app_store_signatures import decode_signed_payload
from pennyglow.subscriptions.errors import InvalidPurchaseError
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import STORE_TIMEOUT_SECONDS, VerifiedPurchase

TOKEN_LIFETIME = timedelta(minutes=5)
ACTIVE_STATUS = 1
GRACE_PERIOD_STATUS = 4


def _decode_payload(signed_payload: str, info: ValidationInfo) -> object:
    """The validation context is the root certificate."""
    return decode_signed_payload(signed_payload, cast(x509.Certificate, info.context))


class TransactionInfo(Schema):
    original_transaction_id: str
    bundle_id: str
    product_id: str
    expires_date: datetime  # Milliseconds since the epoch, which pydantic recognizes by size.
    app_account_token: str | None = None


class RenewalInfo(Schema):
    auto_renew_status: bool
    grace_period_expires_date: datetime | None = None


class LastTransaction(Schema):
    status: int
    signed_transaction_info: Annotated[TransactionInfo, BeforeValidator(_decode_payload)]
    signed_renewal_info: Annotated[RenewalInfo, BeforeValidator(_decode_payload)]


class SubscriptionGroup(Schema):
    last_transactions: list[LastTransaction]


class StatusResponse(Schema):
    groups: Annotated[list[SubscriptionGroup], Field(validation_alias="data")]


class AppStoreVerifier:
    def __init__(self, settings: StoreSettings, private_key: str, root_der: bytes) -> None:
        self._settings = settings
        self._private_key = private_key
        self._root = x509.load_der_x509_certificate(root_der)
        self._create_token()  # An unusable key fails at startup, not at the first purchase.

    def verify_purchase(self, reference: str) -> VerifiedPurchase:
        if not re.fullmatch("[0-9]+", reference):
            raise InvalidPurchaseError("reference is not a transaction id")
        content = self._fetch_statuses(reference)
        statuses = StatusResponse.model_validate_json(content, context=self._root)
        purchases = [
            _convert_transaction(transaction)
            for group in statuses.groups
            for transaction in group.last_transactions
            if transaction.signed_transaction_info.bundle_id == self._settings.app_store_bundle_id
        ]
        if not purchases:
            raise InvalidPurchaseError("transaction has no subscription to this app")
        # The response lists all of the customer's subscriptions. A stored reference names one.
        return max(
            purchases,
            key=lambda item: (item.reference == reference, item.is_active, item.expires_at),
        )

    def _fetch_statuses(self, transaction_id: str) -> bytes:
        # App Review buys in the sandbox, and production answers 401 until the first release.
        response = self._send_request(self._settings.app_store_url, transaction_id)
        is_unknown = response.status_code in (HTTPStatus.NOT_FOUND, HTTPStatus.UNAUTHORIZED)
        if is_unknown and self._settings.accept_test_purchases:
            sandbox_response = self._send_request(
                self._settings.app_store_sandbox_url, transaction_id
            )
            if sandbox_response.status_code != HTTPStatus.NOT_FOUND:
                response = sandbox_response
        if response.status_code in (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND):
            raise InvalidPurchaseError("App Store does not know the transaction")
        return response.raise_for_status().content

    def _send_request(self, base_url: str, transaction_id: str) -> httpx.Response:
        return httpx.get(
            f"{base_url}/inApps/v1/subscriptions/{transaction_id}",
            headers={"Authorization": f"Bearer {self._create_token()}"},
            timeout=STORE_TIMEOUT_SECONDS,
        )

    def _create_token(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self._settings.app_store_issuer_id,
            "iat": now,
            "exp": now + TOKEN_LIFETIME,
            "aud": "appstoreconnect-v1",
            "bid": self._settings.app_store_bundle_id,
        }
        headers = {"kid": self._settings.app_store_key_id}
        return jwt.encode(claims, self._private_key, algorithm="ES256", headers=headers)


def _convert_transaction(last_transaction: LastTransaction) -> VerifiedPurchase:
    transaction = last_transaction.signed_transaction_info
    renewal = last_transaction.signed_renewal_info
    is_in_grace_period = last_transaction.status == GRACE_PERIOD_STATUS
    grace_ends_at = renewal.grace_period_expires_date if is_in_grace_period else None
    return VerifiedPurchase(
        reference=transaction.original_transaction_id,
        product_id=transaction.product_id,
        is_active=last_transaction.status == ACTIVE_STATUS or is_in_grace_period,
        will_renew=renewal.auto_renew_status,
        expires_at=grace_ends_at or transaction.expires_date,
        account_token=transaction.app_account_token,
    )
