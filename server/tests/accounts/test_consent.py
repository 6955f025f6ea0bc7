import pytest

from tests.factories.families import create_family
from tests.support import read_emailed_code, run_due_jobs


@pytest.fixture
def family():
    return create_family(consented_at=None)


def give_consent(parent_client, mailer):
    parent_client.post("/consent/code")
    return parent_client.post("/consent", json={"code": read_emailed_code(mailer)})


def test_pairing_needs_consent(parent_client, child):
    response = parent_client.post("/pair/code", json={"childId": child.id})

    assert response.json["code"] == "consent_required"


def test_emailed_code_gives_consent(parent_client, child, mailer):
    give_consent(parent_client, mailer)

    assert parent_client.post("/pair/code", json={"childId": child.id}).status_code == 201


def test_second_email_follows_after_a_day(parent_client, mailer, set_time):
    give_consent(parent_client, mailer)
    set_time("2027-01-12 11:00")
    run_due_jobs()
    assert len(mailer.messages) == 1

    set_time("2027-01-12 12:05")
    run_due_jobs()

    assert "withdraw" in mailer.messages[1]["body"]
