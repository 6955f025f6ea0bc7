"""The App Store verifier against a local mock that follows the App Store Server API's reference."""

import json
from datetime import UTC, datetime

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug import Response

from pennyglow.subscriptions.errors import InvalidPurchaseError, StoreUnavailableError
from pennyglow.subscriptions.models import Store
from pennyglow.subscriptions.providers import create_purchase_verifiers
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import VerifiedPurchase
from tests.subscriptions.certificates import (
    INTERMEDIATE_OID,
    OTHER_OID,
    ROOT,
    SIGNER,
    Identity,
    create_signer,
)

KEY = ec.generate_private_key(ec.SECP256R1())
EXPIRES_AT = datetime(2027, 2, 11, tzinfo=UTC)
PRODUCTION_PATH = "/production/inApps/v1/subscriptions/2001"
SANDBOX_PATH = "/sandbox/inApps/v1/subscriptions/2001"


def create_transaction(status=1, renewal=None, sign_payload=SIGNER.sign_payload, **overrides):
    transaction = {
        "originalTransactionId": "1001",
        "bundleId": "app.pennyglow",
        "productId": "pennyglow_monthly",
        "expiresDate": int(EXPIRES_AT.timestamp() * 1000),
        "appAccountToken": "family-id",
    }
    return {
        "status": status,
        "signedTransactionInfo": sign_payload(transaction | overrides),
        "signedRenewalInfo": SIGNER.sign_payload(renewal or {"autoRenewStatus": 1}),
    }


def create_handler(*transactions):
    def handle_request(request):
        token = request.authorization.token
        claims = jwt.decode(
            token, KEY.public_key(), ["ES256"], audience="appstoreconnect-v1", issuer="issuer"
        )
        assert jwt.get_unverified_header(token) == {"alg": "ES256", "kid": "key", "typ": "JWT"}
        assert claims["bid"] == "app.pennyglow"
        assert claims["exp"] - claims["iat"] <= 3600
        return Response(json.dumps({"data": [{"lastTransactions": transactions}]}))

    return handle_request


@pytest.fixture
def store_settings(store_server, tmp_path):
    key_file = tmp_path / "key.p8"
    key_file.write_bytes(KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()))
    root_file = tmp_path / "root.cer"
    root_file.write_bytes(ROOT.der)
    return StoreSettings(
        app_store_root_certificate_file=root_file,
        app_store_key_file=key_file,
        app_store_key_id="key",
        app_store_issuer_id="issuer",
        app_store_url=f"{store_server.url}/production",
        app_store_sandbox_url=f"{store_server.url}/sandbox",
    )


@pytest.fixture
def verify_purchase(store_settings):
    verifiers = create_purchase_verifiers(store_settings)
    return lambda reference="2001": verifiers.verify_purchase(Store.APP_STORE, reference)


def test_renewal_is_identified_by_its_original_transaction(store_server, verify_purchase):
    store_server.handlers[PRODUCTION_PATH] = create_handler(create_transaction())

    assert verify_purchase() == VerifiedPurchase(
        reference="1001",
        product_id="pennyglow_monthly",
        is_active=True,
        will_renew=True,
        expires_at=EXPIRES_AT,
        account_token="family-id",
    )


@pytest.mark.parametrize("status", [2, 3, 5], ids=["expired", "billing_retry", "revoked"])
def test_unpaid_status_is_inactive(store_server, verify_purchase, status):
    store_server.handlers[PRODUCTION_PATH] = create_handler(create_transaction(status))

    assert not verify_purchase().is_active


def test_grace_period_extends_access(store_server, verify_purchase):
    grace_ends_at = datetime(2027, 2, 27, tzinfo=UTC)
    renewal = {"autoRenewStatus": 1, "gracePeriodExpiresDate": grace_ends_at.timestamp() * 1000}
    store_server.handlers[PRODUCTION_PATH] = create_handler(create_transaction(4, renewal))

    purchase = verify_purchase()

    assert (purchase.is_active, purchase.expires_at) == (True, grace_ends_at)


def test_cancelled_subscription_will_not_renew(store_server, verify_purchase):
    transaction = create_transaction(renewal={"autoRenewStatus": 0})
    store_server.handlers[PRODUCTION_PATH] = create_handler(transaction)

    assert not verify_purchase().will_renew


def test_stored_reference_selects_its_own_subscription(store_server, verify_purchase):
    store_server.handlers[PRODUCTION_PATH] = create_handler(
        create_transaction(), create_transaction(2, originalTransactionId="2001")
    )

    assert not verify_purchase().is_active


@pytest.mark.parametrize("production_status", [401, 404])
def test_sandbox_purchase_counts_when_accepted(
    store_server, store_settings, verify_purchase, production_status
):
    store_settings.accept_test_purchases = True
    store_server.handlers[PRODUCTION_PATH] = lambda _: Response(status=production_status)
    store_server.handlers[SANDBOX_PATH] = create_handler(create_transaction())

    assert verify_purchase().is_active


def test_sandbox_purchase_is_invalid_by_default(store_server, verify_purchase):
    store_server.handlers[SANDBOX_PATH] = create_handler(create_transaction())

    with pytest.raises(InvalidPurchaseError):
        verify_purchase()


UNTRUSTED_SIGNING_FUNCTIONS = {
    "no_chain": lambda payload: jwt.encode(payload, KEY, "ES256"),
    "other_key": lambda payload: SIGNER.sign_payload(payload, KEY),
    "other_root": create_signer(
        Identity("Intermediate", Identity("Root"), INTERMEDIATE_OID)
    ).sign_payload,
    "other_intermediate": create_signer(Identity("Intermediate", ROOT)).sign_payload,
    "issuer_not_authority": create_signer(
        Identity("Intermediate", ROOT, INTERMEDIATE_OID, is_authority=False)
    ).sign_payload,
    "developer_certificate": create_signer(oid=OTHER_OID).sign_payload,
    "expired_certificate": create_signer(expiry_year=2026).sign_payload,
}


@pytest.mark.parametrize("case_name", UNTRUSTED_SIGNING_FUNCTIONS)
def test_untrusted_signature_means_unavailable(store_server, verify_purchase, case_name):
    transaction = create_transaction(sign_payload=UNTRUSTED_SIGNING_FUNCTIONS[case_name])
    store_server.handlers[PRODUCTION_PATH] = create_handler(transaction)

    with pytest.raises(StoreUnavailableError):
        verify_purchase()


def test_other_apps_purchase_is_invalid(store_server, verify_purchase):
    store_server.handlers[PRODUCTION_PATH] = create_handler(create_transaction(bundleId="app.x"))

    with pytest.raises(InvalidPurchaseError):
        verify_purchase()


def test_unknown_transaction_is_invalid(verify_purchase):
    with pytest.raises(InvalidPurchaseError):
        verify_purchase()


def test_reference_cannot_change_the_request_path(store_server, verify_purchase):
    store_server.handlers[PRODUCTION_PATH] = create_handler(create_transaction())

    with pytest.raises(InvalidPurchaseError):
        verify_purchase("1/../2001")


@pytest.mark.parametrize("status", [200, 401, 429, 500])
def test_unusable_response_means_unavailable(store_server, verify_purchase, status):
    store_server.handlers[PRODUCTION_PATH] = lambda _: Response("<html>", status=status)

    with pytest.raises(StoreUnavailableError):
        verify_purchase()


def test_partial_credentials_are_rejected():
    with pytest.raises(ValueError, match="must be set together"):
        StoreSettings(app_store_key_id="key")
