from dataclasses import replace
from datetime import UTC, datetime
from functools import partial

import httpx
import pytest

from pennyglow.subscriptions.errors import InvalidPurchaseError
from pennyglow.subscriptions.models import Store
from pennyglow.subscriptions.providers import create_purchase_verifiers
from pennyglow.subscriptions.service import enqueue_purchase_checks
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import PurchaseVerifiers, VerifiedPurchase
from tests.factories.accounts import PASSWORD, create_parent
from tests.factories.families import create_family, lapse_family
from tests.support import ApiClient, record_statements, run_concurrently, run_due_jobs


class StubVerifier:
    def __init__(self):
        self.error = None
        self.purchase = VerifiedPurchase(
            reference="1001",
            product_id="pennyglow_monthly",
            is_active=True,
            will_renew=True,
            expires_at=datetime(2027, 2, 11, 12, tzinfo=UTC),
            account_token=None,
        )

    def update_purchase(self, **changes):
        self.purchase = replace(self.purchase, **changes)

    def verify_purchase(self, _reference):
        if self.error:
            raise self.error
        return self.purchase


@pytest.fixture(autouse=True)
def store(services):
    verifier = StubVerifier()
    services[PurchaseVerifiers] = PurchaseVerifiers({Store.APP_STORE: verifier})
    return verifier


@pytest.fixture
def family():
    return create_family(trial_ends_at=datetime(2027, 1, 18, 12, tzinfo=UTC))


@pytest.fixture
def other_client():
    return ApiClient(create_parent(create_family()))


@pytest.fixture
def check_purchases(set_time):
    def check_purchases(time):
        set_time(time)
        enqueue_purchase_checks()
        run_due_jobs()

    return check_purchases


def submit_purchase(client, store="app_store"):
    return client.post("/subscription/purchases", json={"store": store, "reference": "2001"})


def get_status(client):
    return client.get("/subscription").json["status"]


@pytest.mark.parametrize(
    ("time", "expected"),
    [
        ("2027-01-11 12:00", ("trial", 7)),
        ("2027-01-18 11:59", ("trial", 1)),
        ("2027-01-18 12:00", ("lapsed", 0)),
    ],
)
def test_trial_counts_down_and_lapses_without_a_job(parent_client, set_time, time, expected):
    set_time(time)

    subscription = parent_client.get("/subscription").json

    assert (subscription["status"], subscription["trialDaysLeft"]) == expected


def test_purchase_reopens_a_lapsed_family(family, parent_client, child):
    lapse_family(family)

    submit_purchase(parent_client)

    assert parent_client.put("/account", json={"displayName": "Mum"}).status_code == 204


def test_resubmitted_purchase_changes_nothing(parent_client):
    submit_purchase(parent_client)

    response = submit_purchase(parent_client)

    assert (response.status_code, response.headers.get("Changed-Topics")) == (204, None)


def test_inactive_purchase_is_refused(store, parent_client):
    store.update_purchase(is_active=False)

    assert submit_purchase(parent_client).json["code"] == "inactive_purchase"


@pytest.mark.parametrize("store_name", list(Store))
def test_unconfigured_store_refuses(services, parent_client, store_name):
    services[PurchaseVerifiers] = create_purchase_verifiers(StoreSettings())

    assert submit_purchase(parent_client, store_name).json["code"] == "store_not_configured"


def test_purchase_serves_one_family(parent_client, other_client):
    submit_purchase(parent_client)

    assert submit_purchase(other_client).json["code"] == "purchase_in_use"


def test_simultaneous_claims_have_one_winner(parent_client, other_client):
    responses = run_concurrently(
        partial(submit_purchase, parent_client), partial(submit_purchase, other_client)
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_unclaimed_purchase_is_reserved_for_its_buyer(store, family, other_client):
    store.update_purchase(account_token=str(family.id))

    assert submit_purchase(other_client).json["code"] == "purchase_in_use"


def test_reference_moves_to_the_family_that_bought_it_last(
    store, family, parent_client, other_client
):
    submit_purchase(other_client)
    store.update_purchase(account_token=str(family.id))

    submit_purchase(parent_client)

    assert (get_status(parent_client), get_status(other_client)) == ("active", "trial")


def test_deleted_familys_purchase_can_be_restored(store, family, parent_client, other_client):
    store.update_purchase(account_token=str(family.id))
    submit_purchase(parent_client)
    parent_client.post("/family/deletion", json={"password": PASSWORD})

    assert submit_purchase(other_client).status_code == 204


def test_renewal_is_recorded_at_expiry(store, parent_client, check_purchases):
    submit_purchase(parent_client)
    store.update_purchase(expires_at=datetime(2027, 3, 11, tzinfo=UTC))

    check_purchases("2027-02-11 12:01")

    assert parent_client.get("/subscription").json["purchase"]["expiresAt"][:10] == "2027-03-11"


def test_lapse_dates_from_the_check(store, family, parent_client, check_purchases):
    submit_purchase(parent_client)
    store.update_purchase(is_active=False)

    check_purchases("2027-02-14 09:00")

    assert family.lapsed_at.date().isoformat() == "2027-02-14"


def test_refund_during_the_trial_returns_to_the_trial(store, parent_client, check_purchases):
    submit_purchase(parent_client)
    store.update_purchase(is_active=False)

    check_purchases("2027-01-12 12:01")

    assert get_status(parent_client) == "trial"


def test_unreachable_store_never_lapses_a_family(store, parent_client, check_purchases):
    submit_purchase(parent_client)
    store.error = httpx.ConnectTimeout("timeout")

    check_purchases("2027-06-01")

    assert get_status(parent_client) == "active"


@pytest.mark.parametrize(("time", "status"), [("2027-02-01", "active"), ("2027-02-12", "lapsed")])
def test_purchase_unknown_to_the_store_lasts_to_expiry(
    store, parent_client, check_purchases, time, status
):
    submit_purchase(parent_client)
    store.error = InvalidPurchaseError("unknown")

    check_purchases(time)

    assert get_status(parent_client) == status


def test_recovered_payment_reopens_the_family(store, parent_client, check_purchases):
    submit_purchase(parent_client)
    store.update_purchase(is_active=False)
    check_purchases("2027-02-12")
    store.update_purchase(is_active=True, expires_at=datetime(2027, 3, 20, tzinfo=UTC))

    check_purchases("2027-02-20")

    assert get_status(parent_client) == "active"


def test_second_purchase_outlasts_the_first(store, parent_client, check_purchases, monkeypatch):
    first_purchase = store.purchase
    submit_purchase(parent_client)
    store.update_purchase(reference="1002", expires_at=datetime(2028, 1, 11, tzinfo=UTC))
    submit_purchase(parent_client)
    purchases = {"1001": replace(first_purchase, is_active=False), "1002": store.purchase}
    monkeypatch.setattr(store, "verify_purchase", purchases.get)

    check_purchases("2027-02-12")

    assert get_status(parent_client) == "active"


def test_subscription_takes_two_statements(parent_client):
    with record_statements() as statements:
        parent_client.get("/subscription")

    assert len(statements) == 2
