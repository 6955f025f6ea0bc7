from datetime import UTC, datetime, timedelta

import pytest

from pennyglow.privacy.retention import delete_abandoned_accounts, enqueue_retention_jobs
from pennyglow.subscriptions.verification import PurchaseVerifiers
from tests.factories.accounts import create_coparent, create_parent
from tests.factories.families import create_family
from tests.support import ApiClient, dump_database, run_due_jobs

LAPSED_AT = datetime(2027, 1, 11, 12, tzinfo=UTC)


@pytest.fixture
def family():
    return create_family(trial_ends_at=LAPSED_AT)


@pytest.fixture
def run_retention(set_time, parent, child):
    """Run the job on each of the given days after the lapse, a little later each day."""

    def run_retention(*days):
        for day in days:
            set_time((LAPSED_AT + timedelta(days=day, minutes=day)).isoformat(), "UTC")
            enqueue_retention_jobs()
            run_due_jobs()

    return run_retention


def count_families():
    return len(dump_database()["family"])


def test_warnings_are_sent_on_days_0_60_83_and_89(run_retention, mailer):
    warning_days = []
    for day in range(90):
        run_retention(day)
        warning_days += [day] * (len(mailer.messages) - len(warning_days))

    assert warning_days == [0, 60, 83, 89]


def test_warning_tells_every_parent_the_date(run_retention, child, mailer):
    create_coparent(child)

    run_retention(0)

    subjects = [message["subject"] for message in mailer.messages]
    assert subjects == ["Your Pennyglow family will be deleted on 11 April 2027"] * 2


@pytest.mark.parametrize(("last_day", "expected_count"), [(89, 1), (90, 0)])
def test_family_is_deleted_on_day_90(run_retention, last_day, expected_count):
    run_retention(0, 60, 83, 89, last_day)

    assert count_families() == expected_count


def test_outage_postpones_deletion_until_a_day_after_a_warning(run_retention):
    run_retention(0, 120, 120.5)
    assert count_families() == 1

    run_retention(121)
    assert count_families() == 0


def test_nothing_happens_while_no_store_is_configured(run_retention, services, mailer):
    services[PurchaseVerifiers] = PurchaseVerifiers({})

    run_retention(0, 60, 83, 89, 90, 200)

    assert (count_families(), mailer.messages) == (1, [])


def test_period_starts_when_a_store_is_configured(run_retention, services, family):
    verifiers = services[PurchaseVerifiers]
    run_retention(0)
    services[PurchaseVerifiers] = PurchaseVerifiers({})
    run_retention(1)
    services[PurchaseVerifiers] = verifiers

    run_retention(200)

    assert (family.deletion_scheduled_at - LAPSED_AT).days == 290


def test_subscribing_cancels_deletion(run_retention, family, parent_client):
    run_retention(0, 60, 83, 89)
    reference = f"fake:pennyglow_yearly:{family.id}:1900000000"
    parent_client.post(
        "/subscription/purchases", json={"store": "app_store", "reference": reference}
    )

    run_retention(90, 91)

    assert parent_client.get("/subscription").json["deletionScheduledAt"] is None


def test_family_in_its_trial_is_not_warned(run_retention, mailer):
    run_retention(-1)

    assert mailer.messages == []


def test_only_accounts_without_a_family_are_abandoned(parent_client, set_time):
    abandoned_client = ApiClient(create_parent(None))
    set_time("2027-04-12")

    delete_abandoned_accounts()

    assert abandoned_client.get("/session").status_code == 401
    assert parent_client.get("/session").status_code == 200
