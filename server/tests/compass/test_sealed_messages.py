import pytest

from pennyglow.compass import sealing
from pennyglow.compass.service import delete_expired_messages
from tests.compass.fakes import (
    DISCLOSURE_TEXT,
    SEALED_TEXT,
    THREAT_TEXT,
    list_alerts,
    send_message,
)
from tests.factories.compass import create_compass_message
from tests.factories.families import create_child, create_family
from tests.support import create_id, dump_database


@pytest.fixture
def private_client(family, chat_client):
    family.private_mode = True
    return chat_client


def test_only_ciphertext_is_stored(private_client):
    send_message(private_client, "marker", sealedText=SEALED_TEXT)

    rows = str(dump_database())
    assert SEALED_TEXT in rows
    assert [word for word in ("marker", "school") if word in rows] == []


def test_device_seals_the_reply(private_client):
    event = send_message(private_client, "hi", sealedText=SEALED_TEXT)
    assert event["needsSealing"] is True

    path = f"/compass/replies/{event['reply']['id']}/sealed-text"
    private_client.put(path, json={"sealedText": SEALED_TEXT})

    items = private_client.get("/compass/messages").json["items"]
    assert [item["sealedText"] for item in items] == [SEALED_TEXT] * 2


def test_alert_carries_the_envelope_of_its_message(private_client, parent_client):
    event = send_message(private_client, THREAT_TEXT, sealedText=SEALED_TEXT)

    [alert] = list_alerts(parent_client)
    assert (alert["messageId"], alert["sealedExcerpt"]) == (event["messageId"], SEALED_TEXT)
    assert alert["excerpt"] is None


def test_keyless_device_alerts_and_stores_no_text(private_client, parent_client):
    event = send_message(private_client, THREAT_TEXT)

    assert "what kind of worry it is" in event["reply"]["text"]
    assert list_alerts(parent_client)[0]["category"] == "bullying"
    assert THREAT_TEXT not in str(dump_database())


def test_resend_after_classification_failure_creates_the_alert(
    private_client, parent_client, classifier
):
    fields = {"id": create_id(), "sealedText": SEALED_TEXT}
    classifier.is_failing = True
    assert send_message(private_client, THREAT_TEXT, **fields)["needsResend"] is True
    classifier.is_failing = False

    event = send_message(private_client, THREAT_TEXT, **fields)

    assert event["needsResend"] is False
    assert list_alerts(parent_client)[0]["sealedExcerpt"] == SEALED_TEXT


def test_sealing_every_listed_message_leaves_no_plaintext(family, chat_client):
    send_message(chat_client, THREAT_TEXT)
    assert sealing.count_plaintext_messages(family) == 2

    for message in sealing.list_plaintext_messages(family, limit=10):
        sealing.seal_message(family, message.id, SEALED_TEXT)

    assert sealing.count_plaintext_messages(family) == 0
    assert THREAT_TEXT not in str(dump_database())


def test_excerpt_that_outlived_its_message_is_listed(family, chat_client, set_time):
    send_message(chat_client, THREAT_TEXT)
    set_time("2027-03-01 12:00")
    delete_expired_messages()

    messages = sealing.list_plaintext_messages(family, limit=10)

    assert [message.text for message in messages] == [THREAT_TEXT]


def test_sealing_does_not_restore_erased_text(family, chat_client):
    message_id = send_message(chat_client, THREAT_TEXT)["messageId"]
    send_message(chat_client, DISCLOSURE_TEXT)

    sealing.seal_message(family, message_id, SEALED_TEXT)

    assert SEALED_TEXT not in str(dump_database())


def test_sealing_ignores_message_of_another_family(family):
    message = create_compass_message(create_child(create_family()))

    sealing.seal_message(family, message.id, SEALED_TEXT)

    assert SEALED_TEXT not in str(dump_database())


def test_unclassified_conversation_is_counted_but_not_listed(family, chat_client, classifier):
    send_message(chat_client, "can I tell you something")
    classifier.is_failing = True
    send_message(chat_client, DISCLOSURE_TEXT)

    assert sealing.list_plaintext_messages(family, limit=10) == []
    assert sealing.count_plaintext_messages(family) == 4
