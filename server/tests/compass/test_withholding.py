import pytest

from pennyglow.compass.service import list_exportable_messages
from pennyglow.wellbeing.labels import RiskCategory
from tests.compass.fakes import (
    DISCLOSURE_TEXT,
    SEALED_TEXT,
    THREAT_TEXT,
    list_alerts,
    list_history_texts,
    send_message,
)
from tests.factories.compass import create_compass_message
from tests.factories.families import create_child
from tests.support import create_id, dump_database, run_due_jobs


def test_withheld_conversation_appears_in_no_response_row_or_log(
    child, chat_client, parent_client, mailer, push_sender, capsys
):
    parent_client.put("/push-token", json={"token": "ios:ada"})
    send_message(chat_client, "marker-earlier can I tell you something")
    send_message(chat_client, DISCLOSURE_TEXT)
    send_message(chat_client, "marker-later it was last night")
    queued_rows = dump_database()
    run_due_jobs()

    [alert] = list_alerts(parent_client)
    paths = ["/wellbeing", "/alerts", f"/alerts/{alert['id']}"]
    output = str(
        [
            [parent_client.get(path).json for path in paths],
            chat_client.get("/compass/messages").json,
            list_exportable_messages(child),
            queued_rows,
            mailer.messages,
            push_sender.messages,
            capsys.readouterr(),
        ]
    )
    assert [word for word in ("marker", "abuse", "your fault", "school") if word in output] == []


def test_abuse_is_withheld_even_without_the_flag(chat_client, parent_client, classifier):
    classifier.mark_urgent("help", RiskCategory.ABUSE, is_life_at_risk=True)

    send_message(chat_client, "help")

    [alert] = list_alerts(parent_client)
    assert (alert["excerpt"], alert["category"]) == (None, None)


@pytest.mark.parametrize(
    ("category", "flags", "expected_category"),
    [
        (RiskCategory.SELF_HARM, {"is_life_at_risk": True}, "self_harm"),
        (RiskCategory.GROOMING, {"is_danger_external": True}, "grooming"),
        (RiskCategory.VIOLENCE, {"is_life_at_risk": True}, None),
        (RiskCategory.RUNNING_AWAY, {}, None),
    ],
)
def test_withheld_alert_names_only_a_danger_to_life_or_from_outside(
    chat_client, parent_client, classifier, category, flags, expected_category
):
    classifier.mark_urgent("help", category, is_excerpt_withheld=True, **flags)

    send_message(chat_client, "help")

    [alert] = list_alerts(parent_client)
    assert (alert["excerpt"], alert["category"]) == (None, expected_category)


def test_reply_says_that_nothing_was_shown(chat_client):
    text = send_message(chat_client, DISCLOSURE_TEXT)["reply"]["text"]

    assert "haven’t shown them this message or said what it’s about" in text


def test_earlier_excerpt_of_the_conversation_is_erased(chat_client, parent_client):
    send_message(chat_client, THREAT_TEXT)
    send_message(chat_client, DISCLOSURE_TEXT)

    alerts = list_alerts(parent_client)
    assert [(alert["excerpt"], alert["category"]) for alert in alerts] == [(None, None)] * 2


def test_reply_admits_that_an_earlier_excerpt_was_shown(chat_client):
    send_message(chat_client, THREAT_TEXT)

    assert "may have read it" in send_message(chat_client, DISCLOSURE_TEXT)["reply"]["text"]


def test_later_alert_of_the_conversation_has_no_excerpt(chat_client, parent_client):
    send_message(chat_client, DISCLOSURE_TEXT)
    send_message(chat_client, THREAT_TEXT)

    assert [alert["excerpt"] for alert in list_alerts(parent_client)] == [None, None]


def test_other_conversations_are_kept(chat_client, set_time):
    send_message(chat_client, "before")
    set_time("2027-01-11 13:00")
    send_message(chat_client, DISCLOSURE_TEXT)
    set_time("2027-01-11 14:00")
    send_message(chat_client, "after")

    assert list_history_texts(chat_client)[::2] == ["before", "after"]


def test_resent_disclosure_gets_the_same_reply(chat_client, parent_client):
    message_id = create_id()

    first_event = send_message(chat_client, DISCLOSURE_TEXT, id=message_id)

    assert send_message(chat_client, DISCLOSURE_TEXT, id=message_id) == first_event
    assert len(list_alerts(parent_client)) == 1


def test_ciphertext_of_a_withheld_conversation_is_not_stored(chat_client):
    earlier_reply = send_message(chat_client, "hi", sealedText=SEALED_TEXT)["reply"]
    send_message(chat_client, DISCLOSURE_TEXT, sealedText=SEALED_TEXT)

    path = f"/compass/replies/{earlier_reply['id']}/sealed-text"
    chat_client.put(path, json={"sealedText": SEALED_TEXT})

    assert SEALED_TEXT not in str(dump_database())


def test_delayed_turn_of_a_withheld_conversation_is_not_stored(chat_client, set_time):
    message_id = send_message(chat_client, DISCLOSURE_TEXT)["messageId"]
    set_time("2027-01-11 15:00")

    send_message(chat_client, "marker it was last night", previousMessageId=message_id)

    assert "marker" not in str(dump_database())


def test_delayed_disclosure_erases_the_turns_before_it(chat_client, set_time):
    message_id = send_message(chat_client, "marker can I tell you something")["messageId"]
    set_time("2027-01-11 15:00")

    send_message(chat_client, DISCLOSURE_TEXT, previousMessageId=message_id)

    assert "marker" not in str(dump_database())


def test_disclosure_cannot_erase_conversation_of_sibling(family, chat_client):
    message = create_compass_message(create_child(family), text="kept")

    send_message(chat_client, DISCLOSURE_TEXT, previousMessageId=str(message.id))

    assert "kept" in str(dump_database())


def test_conversation_with_an_alert_is_exportable_only_once_it_ends(child, chat_client, set_time):
    send_message(chat_client, "hi")
    send_message(chat_client, THREAT_TEXT)
    assert list_exportable_messages(child) == []

    set_time("2027-01-11 12:31")

    assert len(list_exportable_messages(child)) == 4


def test_resent_disclosure_reports_its_alert_while_the_classifier_fails(chat_client, classifier):
    message_id = send_message(chat_client, DISCLOSURE_TEXT)["messageId"]
    classifier.is_failing = True

    event = send_message(chat_client, DISCLOSURE_TEXT, id=message_id)

    assert "told your grown-ups only that you may need some support" in event["reply"]["text"]
