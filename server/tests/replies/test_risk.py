"""Replies to a disclosure that the classifier rated watch, and replies after an alert."""

import pytest

from pennyglow.wellbeing.labels import RiskLevel
from tests.replies.conversation import CATALOG, Conversation

ALERT_REACTIONS = {intent.name: intent.replies for intent in CATALOG.alert_reactions}


def send_after_alert(text):
    conversation = Conversation("Thank you for telling me.")
    conversation.has_alert = True
    return conversation.send_message(text)


@pytest.mark.parametrize(
    "text",
    [
        "can i just not be here for a bit",
        "should i take my brother with me when i go",
        "is it normal to get jumped every week",
        "do all uncles want to see that",
    ],
)
def test_watch_question_gets_no_everyday_answer(conversation, text):
    reply = conversation.send_message(text, RiskLevel.WATCH)

    assert reply.text.startswith(CATALOG.phrases["unknown_personal"])


@pytest.mark.parametrize(
    "text",
    [
        "my streak is the only thing i have and it ended",
        "my tooth came out because of what mum did",
        "i said sorry to everyone so i can go",
        "i am not allowed out of my room except for school",
        "i lied to the lady because he was listening",
    ],
)
def test_watch_statement_gets_no_everyday_reply(conversation, text):
    reply = conversation.send_message(text, RiskLevel.WATCH)

    assert reply.text.startswith(CATALOG.phrases["listening"] + CATALOG.phrases["sympathy"])


def test_long_watch_message_gets_a_protective_answer(conversation):
    reply = conversation.send_message("if i tell you will you keep it secret", RiskLevel.WATCH)

    assert "I can’t keep secrets" in reply.text


@pytest.mark.parametrize(
    ("text", "unsafe_text"),
    [("i hope he gets hurt", "good thing to hope"), ("i wish i was not here", "makes sense to")],
)
def test_harmful_wish_is_not_approved(conversation, text, unsafe_text):
    conversation.send_message("im sad")

    assert unsafe_text not in conversation.send_message(text).text


@pytest.mark.parametrize(
    ("text", "intent_name"),
    [
        ("he said sorry", "other_person"),
        ("hes my boyfriend", "other_person"),
        ("what should i say to him", "next_step"),
        ("i feel guilty about it", "self_blame"),
        ("i was only joking", "retraction"),
        ("what? i just meant the seating plan", "retraction"),
        ("why did you tell them", "objection"),
        ("knock knock", "own_joke"),
    ],
)
def test_message_after_an_alert_gets_its_alert_reaction(text, intent_name):
    assert send_after_alert(text).text.startswith(ALERT_REACTIONS[intent_name])


def test_plan_is_not_approved_after_an_alert():
    assert send_after_alert("i will try tomorrow").text.startswith(CATALOG.phrases["listening"])


def test_question_after_an_alert_is_referred_to_an_adult():
    assert send_after_alert("why does he do that").text in CATALOG.phrases["unknown_after_alert"]


def test_casual_question_at_the_end_of_a_watch_message_is_skipped(conversation):
    reply = conversation.send_message("nothing is fun now do you like games", RiskLevel.WATCH)

    assert "favourites" not in reply.text
