import pytest

from pennyglow.compass.answering import answer_message
from pennyglow.compass.schemas import CompassSendEvent
from pennyglow.compass.service import record_agreement
from tests.factories.accounts import create_coparent
from tests.factories.families import PIN, create_child
from tests.support import ApiClient, create_id, read_emailed_code, record_statements, run_due_jobs

NEW_PIN = "9075"


@pytest.fixture
def claim(parent_client, child):
    code = parent_client.post("/pair/code", json={"childId": str(child.id)}).json["code"]
    return ApiClient().post("/pair/claim", json={"code": code, "pin": PIN}).json


def unlock_profile(claim, pin=PIN):
    body = {"deviceSecret": claim["deviceSecret"], "pin": pin}
    return ApiClient().post("/pair/unlock", json=body)


def reset_pin(client, child):
    return client.put(f"/children/{child.id}/pin", json={"pin": NEW_PIN})


def list_user_names(client):
    return sorted(device["userName"] for device in client.get("/devices").json["devices"])


def test_owner_sees_every_device(parent_client, child_client, child):
    ApiClient(create_coparent(child))

    assert list_user_names(parent_client) == ["Ada", "Ben", "Maya"]


def test_coparent_sees_own_and_childrens_devices(parent_client, child_client, child):
    assert list_user_names(ApiClient(create_coparent(child))) == ["Ben", "Maya"]


def test_coparent_cannot_remove_owners_device(parent_client, child):
    response = ApiClient(create_coparent(child)).delete(f"/devices/{parent_client.device.id}")

    assert response.status_code == 404


def test_removed_device_loses_access_at_once(parent_client, child_client):
    parent_client.delete(f"/devices/{child_client.device.id}")

    assert child_client.get("/session").status_code == 401


def test_tablet_handed_to_a_child_gets_no_alert(family, parent, parent_client, child, push_sender):
    parent_client.put("/push-token", json={"token": "phone"})
    tablet_client = ApiClient(parent)
    tablet_client.put("/push-token", json={"token": "tablet"})
    tablet_client.sign_out()
    ApiClient(child)
    sibling = create_child(family, name="Theo")
    record_agreement(sibling)

    answer_message(sibling, CompassSendEvent(id=create_id(), text="I want to kill myself"))
    run_due_jobs()

    assert [push["device_id"] for push in push_sender.messages] == [parent_client.device.id]


def test_device_list_takes_two_statements(parent_client, child_client):
    with record_statements() as statements:
        parent_client.get("/devices")

    assert len(statements) == 2


def test_pin_reset_revokes_tokens(parent_client, child_client, child):
    reset_pin(parent_client, child)

    assert child_client.get("/session").status_code == 401


def test_profile_opens_only_with_the_new_pin(claim, parent_client, child):
    reset_pin(parent_client, child)

    assert [unlock_profile(claim, pin).status_code for pin in (PIN, NEW_PIN)] == [400, 200]


def test_pin_reset_ends_a_lockout(claim, parent_client, child):
    for _ in range(5):
        unlock_profile(claim, "0000")

    reset_pin(parent_client, child)

    assert unlock_profile(claim, NEW_PIN).status_code == 200


def test_withdrawing_consent_signs_children_out(parent_client, child_client):
    parent_client.delete("/consent")

    assert child_client.get("/session").status_code == 401


def test_profile_stays_locked_without_consent(claim, parent_client):
    parent_client.delete("/consent")

    assert unlock_profile(claim).json["code"] == "consent_required"


def test_withdrawn_consent_is_not_confirmed_by_email(family, parent_client, mailer, set_time):
    family.consented_at = None
    parent_client.post("/consent/code")
    parent_client.post("/consent", json={"code": read_emailed_code(mailer)})
    parent_client.delete("/consent")
    set_time("2027-01-12 13:00")

    run_due_jobs()

    assert len(mailer.messages) == 1
