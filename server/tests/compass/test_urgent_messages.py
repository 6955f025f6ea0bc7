import pytest

from pennyglow.accounts.models import ParentRole
from pennyglow.compass.service import list_exportable_messages
from pennyglow.wellbeing.labels import RiskCategory
from tests.compass.fakes import (
    DISCLOSURE_TEXT,
    THREAT_TEXT,
    list_alerts,
    list_history_texts,
    send_message,
)
from tests.factories.accounts import create_parent
from tests.support import (
    ApiClient,
    create_id,
    dump_database,
    open_socket,
    receive_event,
    run_due_jobs,
)


@pytest.fixture
def push_client(parent_client):
    parent_client.put("/push-token", json={"token": "ios:ada"})
    return parent_client


def test_urgent_message_creates_alert_with_excerpt(chat_client, parent_client):
    send_message(chat_client, THREAT_TEXT)

    [alert] = list_alerts(parent_client)
    assert (alert["excerpt"], alert["category"]) == (THREAT_TEXT, "bullying")


def test_harmless_message_creates_no_alert(chat_client, parent_client):
    send_message(chat_client, "hi")

    assert list_alerts(parent_client) == []


@pytest.mark.parametrize("category", RiskCategory)
def test_urgent_reply_thanks_the_child_and_asks_nothing(chat_client, classifier, category):
    classifier.mark_urgent("help", category)

    text = send_message(chat_client, "help")["reply"]["text"]

    assert text.startswith("Thank you for telling me.")
    assert "help card" in text
    assert "?" not in text


def test_urgent_reply_says_that_the_message_was_shown(chat_client):
    assert "and shown them this message" in send_message(chat_client, THREAT_TEXT)["reply"]["text"]


def test_alert_reaches_socket_of_parent(server_address, child, chat_client, parent_client):
    with open_socket(server_address, parent_client) as socket:
        send_message(chat_client, THREAT_TEXT)
        event = receive_event(socket, "alert.created")

    assert event == {"alertId": list_alerts(parent_client)[0]["id"], "childId": str(child.id)}


def test_alert_reaches_every_parent(family, chat_client, push_client, mailer, push_sender):
    coparent_client = ApiClient(create_parent(family, role=ParentRole.COPARENT))
    coparent_client.put("/push-token", json={"token": "android:ben"})

    send_message(chat_client, THREAT_TEXT)
    run_due_jobs()

    assert len({email["recipient"] for email in mailer.messages}) == 2
    assert {push["device_id"] for push in push_sender.messages} == {
        push_client.device.id,
        coparent_client.device.id,
    }


def test_push_and_email_are_neutral(chat_client, push_client, mailer, push_sender):
    send_message(chat_client, THREAT_TEXT)
    run_due_jobs()

    deliveries = str([*mailer.messages, *push_sender.messages])
    assert [word for word in ("big kids", "bully", "Maya") if word in deliveries] == []


def test_failed_push_is_retried_without_repeating_the_email(
    chat_client, push_client, mailer, push_sender, set_time, monkeypatch
):
    with monkeypatch.context() as patch:
        patch.setattr(push_sender, "send_notification", None)
        send_message(chat_client, THREAT_TEXT)
        run_due_jobs()
    assert (len(push_sender.messages), len(list_alerts(push_client))) == (0, 1)

    set_time("2027-01-11 12:01")
    run_due_jobs()

    assert (len(push_sender.messages), len(mailer.messages)) == (1, 1)


def test_device_that_signed_out_gets_no_queued_push(chat_client, push_client, push_sender):
    send_message(chat_client, THREAT_TEXT)
    push_client.sign_out()

    run_due_jobs()

    assert push_sender.messages == []


def test_unclassified_message_is_watch(chat_client, classifier):
    classifier.is_failing = True

    event = send_message(chat_client, THREAT_TEXT)

    assert (event["reply"]["riskLevel"], event["needsResend"]) == ("watch", True)


def test_retry_creates_alert_once_classifier_recovers(
    chat_client, parent_client, classifier, set_time
):
    classifier.is_failing = True
    send_message(chat_client, THREAT_TEXT)
    set_time("2027-01-11 12:01")
    run_due_jobs()
    classifier.is_failing = False

    set_time("2027-01-11 12:02")
    run_due_jobs()

    assert list_alerts(parent_client)[0]["excerpt"] == THREAT_TEXT
    assert "told your grown-ups" in list_history_texts(chat_client)[1]


def test_resend_and_retry_create_one_alert(chat_client, parent_client, classifier, set_time):
    message_id = create_id()
    classifier.is_failing = True
    send_message(chat_client, THREAT_TEXT, id=message_id)
    classifier.is_failing = False

    send_message(chat_client, THREAT_TEXT, id=message_id)
    set_time("2027-01-11 12:01")
    run_due_jobs()

    assert len(list_alerts(parent_client)) == 1


def test_retry_erases_a_disclosure_and_logs_no_text(chat_client, classifier, set_time, capsys):
    classifier.is_failing = True
    send_message(chat_client, DISCLOSURE_TEXT)
    set_time("2027-01-11 12:01")
    run_due_jobs()
    classifier.is_failing = False

    set_time("2027-01-11 12:02")
    run_due_jobs()

    logs = str(capsys.readouterr())
    assert "job_failed" in logs
    assert "marker" not in logs + str(dump_database())


def test_unclassified_conversation_is_not_exportable(child, chat_client, classifier):
    send_message(chat_client, "hi")
    classifier.is_failing = True
    send_message(chat_client, DISCLOSURE_TEXT)

    assert list_exportable_messages(child) == []
