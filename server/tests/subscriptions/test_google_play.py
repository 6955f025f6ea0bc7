"""The Google Play verifier against a local mock that follows the Developer API's reference."""

import json
from datetime import UTC, datetime

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from werkzeug import Response

from pennyglow.subscriptions.errors import InvalidPurchaseError, StoreUnavailableError
from pennyglow.subscriptions.models import Store
from pennyglow.subscriptions.providers import create_purchase_verifiers
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import VerifiedPurchase

KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
TOKEN = "abc.AO-J1_x"
PATH = f"/androidpublisher/v3/applications/app.pennyglow/purchases/subscriptionsv2/tokens/{TOKEN}"


def issue_access_token(request):
    assert request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
    claims = jwt.decode(
        request.form["assertion"],
        KEY.public_key(),
        ["RS256"],
        audience=request.url,
        issuer="billing@example.com",
    )
    assert claims["scope"] == "https://www.googleapis.com/auth/androidpublisher"
    return Response(json.dumps({"access_token": "access", "expires_in": 3600}))


def create_handler(state="ACTIVE", is_test=False, **overrides):
    line_item = {
        "productId": "pennyglow_monthly",
        "expiryTime": "2027-02-11T00:00:00.000Z",
        "autoRenewingPlan": {"autoRenewEnabled": True},
    }
    purchase = {
        "subscriptionState": f"SUBSCRIPTION_STATE_{state}",
        "lineItems": [line_item | overrides],
        "externalAccountIdentifiers": {"obfuscatedExternalAccountId": "family-id"},
    }
    if is_test:
        purchase["testPurchase"] = {}

    def handle_request(request):
        assert request.authorization.token == "access"
        return Response(json.dumps(purchase))

    return handle_request


@pytest.fixture
def store_settings(store_server, tmp_path):
    private_key = KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()
    key = {
        "client_email": "billing@example.com",
        "private_key": private_key,
        "private_key_id": "key",
        "token_uri": f"{store_server.url}/token",
    }
    key_file = tmp_path / "key.json"
    key_file.write_text(json.dumps(key))
    store_server.handlers["/token"] = issue_access_token
    return StoreSettings(google_play_key_file=key_file, google_play_url=store_server.url)


@pytest.fixture
def verify_purchase(store_settings):
    verifiers = create_purchase_verifiers(store_settings)
    return lambda reference=TOKEN: verifiers.verify_purchase(Store.GOOGLE_PLAY, reference)


def test_active_subscription_is_verified(store_server, verify_purchase):
    store_server.handlers[PATH] = create_handler()

    assert verify_purchase() == VerifiedPurchase(
        reference=TOKEN,
        product_id="pennyglow_monthly",
        is_active=True,
        will_renew=True,
        expires_at=datetime(2027, 2, 11, tzinfo=UTC),
        account_token="family-id",
    )


@pytest.mark.parametrize("state", ["PENDING", "PAUSED", "ON_HOLD", "EXPIRED"])
def test_unpaid_state_is_inactive(store_server, verify_purchase, state):
    store_server.handlers[PATH] = create_handler(state)

    assert not verify_purchase().is_active


def test_grace_period_is_active(store_server, verify_purchase):
    store_server.handlers[PATH] = create_handler("IN_GRACE_PERIOD")

    assert verify_purchase().is_active


@pytest.mark.parametrize(("time", "is_active"), [("2027-02-10", True), ("2027-02-12", False)])
def test_cancelled_subscription_lasts_to_expiry(
    store_server, verify_purchase, set_time, time, is_active
):
    store_server.handlers[PATH] = create_handler("CANCELED", autoRenewingPlan={})
    set_time(time)

    purchase = verify_purchase()

    assert (purchase.is_active, purchase.will_renew) == (is_active, False)


@pytest.mark.parametrize("status", [400, 404, 410])
def test_unknown_token_is_invalid(store_server, verify_purchase, status):
    store_server.handlers[PATH] = lambda _: Response(status=status)

    with pytest.raises(InvalidPurchaseError):
        verify_purchase()


def test_reference_cannot_change_the_request_path(store_server, verify_purchase):
    store_server.handlers[PATH] = create_handler()

    with pytest.raises(InvalidPurchaseError):
        verify_purchase(f"x/../{TOKEN}")


@pytest.mark.parametrize(
    ("path", "status"), [(PATH, 200), (PATH, 403), (PATH, 503), ("/token", 400), ("/token", 200)]
)
def test_unusable_response_means_unavailable(store_server, verify_purchase, path, status):
    store_server.handlers[path] = lambda _: Response("{}", status=status)

    with pytest.raises(StoreUnavailableError):
        verify_purchase()


def test_licence_testers_purchase_is_invalid_by_default(store_server, verify_purchase):
    store_server.handlers[PATH] = create_handler(is_test=True)

    with pytest.raises(InvalidPurchaseError):
        verify_purchase()


def test_licence_testers_purchase_counts_when_accepted(
    store_server, store_settings, verify_purchase
):
    store_settings.accept_test_purchases = True
    store_server.handlers[PATH] = create_handler(is_test=True)

    assert verify_purchase().is_active
