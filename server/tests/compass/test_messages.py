import json

import pytest
from sqlalchemy import func, select

from pennyglow.compass.availability import MAX_MESSAGE_COUNT_PER_WINDOW
from pennyglow.compass.models import CompassMessage, Conversation, ReportReason
from pennyglow.compass.service import delete_expired_messages
from pennyglow.database import db
from tests.compass.fakes import THREAT_TEXT, list_alerts, list_history_texts, send_message
from tests.factories.compass import create_compass_message, create_compass_reply
from tests.factories.families import create_child, lapse_family
from tests.support import (
    create_id,
    open_socket,
    receive_event,
    record_statements,
    run_concurrently,
)


def exhaust_rate_limit(child):
    for _ in range(MAX_MESSAGE_COUNT_PER_WINDOW):
        create_compass_message(child)


def disable_compass(child):
    child.is_compass_enabled = False


REFUSALS = {
    "compass_rate_limited": exhaust_rate_limit,
    "compass_disabled": disable_compass,
    "subscription_lapsed": lambda child: lapse_family(child.family),
}


def test_message_is_answered_over_the_socket(server_address, chat_client):
    message_id = create_id()
    with open_socket(server_address, chat_client) as socket:
        socket.send(json.dumps({"type": "compass.send", "data": {"id": message_id, "text": "hi"}}))
        event = receive_event(socket, "compass.reply")

    assert (event["messageId"], event["reply"]["text"]) == (message_id, "Reply to hi")


def test_history_lists_each_reply_after_its_message(chat_client):
    send_message(chat_client, "one")
    send_message(chat_client, "two")

    assert list_history_texts(chat_client) == ["one", "Reply to one", "two", "Reply to two"]


def test_history_excludes_messages_of_sibling(family, chat_client):
    create_compass_message(create_child(family, name="Theo"))

    assert list_history_texts(chat_client) == []


def test_history_takes_three_statements(child, chat_client):
    for _ in range(35):
        create_compass_message(child)

    with record_statements() as statements:
        chat_client.get("/compass/messages")

    assert len(statements) == 3


def test_resent_message_gets_the_same_reply(chat_client):
    message_id = create_id()

    first_event = send_message(chat_client, "hi", id=message_id)

    assert send_message(chat_client, "hi", id=message_id) == first_event
    assert len(list_history_texts(chat_client)) == 2


def test_concurrent_resends_create_one_alert(chat_client, parent_client):
    message_id = create_id()

    events = run_concurrently(*[lambda: send_message(chat_client, THREAT_TEXT, id=message_id)] * 4)

    assert len({event["reply"]["text"] for event in events}) == 1
    assert len(list_alerts(parent_client)) == 1


def test_message_id_of_sibling_is_not_found(family, chat_client):
    message = create_compass_message(create_child(family, name="Theo"))

    assert send_message(chat_client, "hi", id=str(message.id))["code"] == "not_found"


def test_parent_cannot_send_message(parent_client):
    assert send_message(parent_client, "hi")["code"] == "forbidden"


@pytest.mark.parametrize("text", ["", "   ", "x" * 1001, "a\x00b"])
def test_invalid_text_is_refused(chat_client, text):
    assert send_message(chat_client, text)["code"] == "invalid_request"


def test_text_of_1000_characters_is_accepted(chat_client):
    send_message(chat_client, "🙂" * 1000)

    assert list_history_texts(chat_client)[0] == "🙂" * 1000


def test_message_before_agreement_is_refused(classifier, child_client):
    assert send_message(child_client, "hi")["code"] == "compass_agreement_required"


def test_agreement_is_recorded_once(child_client):
    child_client.put("/compass/agreement")
    child_client.put("/compass/agreement")

    assert child_client.get("/compass/messages").json["hasAgreed"] is True


@pytest.mark.parametrize("code", REFUSALS)
def test_harmless_message_is_refused(child, chat_client, code):
    REFUSALS[code](child)

    assert send_message(chat_client, "hi")["code"] == code


@pytest.mark.parametrize("code", REFUSALS)
def test_urgent_message_is_never_refused(child, chat_client, parent_client, code):
    REFUSALS[code](child)

    send_message(chat_client, THREAT_TEXT)

    assert len(list_alerts(parent_client)) == 1


def test_rate_limit_ends_after_a_minute(child, chat_client, set_time):
    exhaust_rate_limit(child)
    set_time("2027-01-11 12:02")

    assert "reply" in send_message(chat_client, "hi")


def test_classifier_gets_stored_messages_of_the_child(chat_client, classifier):
    send_message(chat_client, "one")
    send_message(chat_client, "two")

    assert classifier.previous_texts == ["one"]


def test_turns_from_the_device_replace_stored_turns(chat_client, reply_generator):
    send_message(chat_client, "one")

    send_message(chat_client, "two", recentTurns=[{"sender": "child", "text": "from device"}])

    assert [turn.text for turn in reply_generator.requests[-1].recent_turns] == ["from device"]


def test_generator_learns_of_an_earlier_urgent_message(chat_client, reply_generator):
    send_message(chat_client, THREAT_TEXT)
    send_message(chat_client, "ok")

    assert [request.follows_urgent_message for request in reply_generator.requests] == [True]


def test_failing_generator_is_replaced_by_fixed_text(chat_client, reply_generator):
    reply_generator.generate_reply = None

    assert "help card" in send_message(chat_client, "hi")["reply"]["text"]


def test_break_is_suggested_every_60_minutes(chat_client, set_time):
    break_times = []
    for time in ["12:00", "12:20", "12:40", "13:01", "13:20", "13:40", "14:02"]:
        set_time(f"2027-01-11 {time}")
        if send_message(chat_client, "hi")["reply"]["isBreakSuggested"]:
            break_times.append(time)

    assert break_times == ["13:01", "14:02"]


def test_long_pause_counts_as_a_break(chat_client, set_time):
    send_message(chat_client, "hi")
    set_time("2027-01-11 13:05")

    assert send_message(chat_client, "hi")["reply"]["isBreakSuggested"] is False


def test_report_is_stored_on_the_reply(child, chat_client):
    reply = create_compass_reply(child)

    chat_client.put(f"/compass/replies/{reply.id}/report", json={"reason": "wrong"})

    assert reply.report_reason is ReportReason.WRONG


def test_messages_are_deleted_after_30_days(chat_client, set_time):
    send_message(chat_client, "old")
    set_time("2027-01-12 12:00")
    send_message(chat_client, "new")
    set_time("2027-02-11 11:00")

    delete_expired_messages()

    assert set(db.session.scalars(select(CompassMessage.text))) == {"new", "Reply to new"}
    assert db.session.scalar(select(func.count(Conversation.id))) == 1


def test_delayed_message_gets_no_break_suggestion(chat_client, set_time):
    message_id = send_message(chat_client, "hi")["messageId"]
    set_time("2027-01-11 15:00")

    event = send_message(chat_client, "bye", previousMessageId=message_id)

    assert event["reply"]["isBreakSuggested"] is False


def test_socket_of_parent_does_not_learn_when_a_child_chats(
    server_address, chat_client, parent_client
):
    with open_socket(server_address, parent_client) as socket:
        send_message(chat_client, "hi")
        send_message(chat_client, THREAT_TEXT)
        event = receive_event(socket, "data.changed")

    assert event["topics"] == ["wellbeing"]


def test_id_of_a_reply_is_not_taken_as_a_resend(chat_client):
    reply_id = send_message(chat_client, THREAT_TEXT)["reply"]["id"]

    assert send_message(chat_client, "hi", id=reply_id)["code"] == "not_found"
