import pytest

from pennyglow.private_mode.schemas import BATCH_SIZE
from tests.factories.accounts import PASSWORD
from tests.factories.compass import create_compass_message
from tests.factories.families import create_child, create_family
from tests.factories.memories import SEALED_TEXT, create_memory, post_memory
from tests.factories.wellbeing import create_alert
from tests.support import dump_database

KEY_ID = "0a1b2c3d"
MARKER = "zebra marmalade"


@pytest.fixture
def enabled_client(parent_client):
    parent_client.post("/private-mode/enable", json={"keyId": KEY_ID})
    return parent_client


def seal_batch(client):
    records = client.get("/private-mode/plaintext").json["records"]
    sealed = [
        {"id": item["id"], "kind": item["kind"], "sealedText": SEALED_TEXT} for item in records
    ]
    client.post("/private-mode/sealed", json={"records": sealed})


def test_enabling_refuses_plaintext_at_once(enabled_client, child_client):
    assert post_memory(child_client).json["code"] == "plaintext_refused"


def test_repeated_enabling_is_accepted(enabled_client):
    assert enabled_client.post("/private-mode/enable", json={"keyId": KEY_ID}).status_code == 204


def test_second_key_cannot_replace_the_first_by_enabling(enabled_client):
    response = enabled_client.post("/private-mode/enable", json={"keyId": "ffffffff"})

    assert response.json["code"] == "private_mode_already_on"


@pytest.mark.parametrize("action", ["disable", "replace-key"])
def test_wrong_password_changes_nothing(enabled_client, family, action):
    enabled_client.post(f"/private-mode/{action}", json={"keyId": "ffffffff", "password": "wrong"})

    assert (family.private_mode, family.private_key_id) == (True, KEY_ID)


def test_lost_key_is_replaced_with_the_password(enabled_client, family):
    enabled_client.post(
        "/private-mode/replace-key", json={"keyId": "ffffffff", "password": PASSWORD}
    )

    assert family.private_key_id == "ffffffff"


def test_disabling_accepts_plaintext_again(enabled_client, child_client):
    enabled_client.post("/private-mode/disable", json={"password": PASSWORD})

    assert post_memory(child_client).status_code == 201


def test_plaintext_is_not_listed_while_off(parent_client, child):
    create_memory(child)

    assert parent_client.get("/private-mode/plaintext").json["code"] == "private_mode_off"


def test_sealing_leaves_no_plaintext(enabled_client, child):
    create_memory(child, text=MARKER)
    create_alert(child, excerpt=MARKER, message_id=create_compass_message(child, text=MARKER).id)

    seal_batch(enabled_client)

    assert MARKER not in str(dump_database())


def test_envelope_of_a_replaced_key_is_refused(enabled_client, child):
    entry = create_memory(child, text=MARKER)
    body = {"keyId": "ffffffff", "password": PASSWORD}
    enabled_client.post("/private-mode/replace-key", json=body)

    seal_batch(enabled_client)

    assert entry.text == MARKER


def test_sealing_resumes_after_a_batch(enabled_client, child):
    for _ in range(BATCH_SIZE + 2):
        create_memory(child, photo=None)

    seal_batch(enabled_client)

    assert enabled_client.get("/private-mode").json["plaintextCount"] == 2


@pytest.mark.parametrize(
    ("kind", "create_record"), [("memory", create_memory), ("message", create_compass_message)]
)
def test_record_of_another_family_is_not_sealed(enabled_client, kind, create_record):
    record = create_record(create_child(create_family()), text=MARKER)

    body = {"records": [{"id": record.id, "kind": kind, "sealedText": SEALED_TEXT}]}
    enabled_client.post("/private-mode/sealed", json=body)

    assert record.text == MARKER


def test_empty_batch_reports_no_change(enabled_client):
    response = enabled_client.post("/private-mode/sealed", json={"records": []})

    assert "Changed-Topics" not in response.headers
