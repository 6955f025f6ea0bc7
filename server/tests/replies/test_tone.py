import re

import pytest

from pennyglow.compass.replies.dialogue.lexicon import SUBJECTS
from pennyglow.compass.replies.interface import ReplyRequest
from pennyglow.wellbeing.labels import Classification, MessageMood, RiskLevel
from tests.replies.conversation import CATALOG, Conversation

LIGHT_PROMPTS = [
    prompt
    for thread in CATALOG.threads.values()
    if not thread.is_difficult and not thread.is_series
    for prompt in thread.prompts
    if not prompt.expects_joke
]
CHEERFUL_TEXTS = [
    *CATALOG.phrases["good_news"],
    *CATALOG.phrases["amusement"],
    *{subject.comment for subject in SUBJECTS.values()},
    *(text for remark in CATALOG.remarks for text in remark.replies),
    *(text for prompt in LIGHT_PROMPTS for text in (prompt.text, prompt.answer) if text),
]


def list_cheerful_texts(reply):
    return [text for text in CHEERFUL_TEXTS if text in reply.text]


@pytest.mark.parametrize(
    "text",
    [
        "my dog has a zorblax",
        "the bailiffs took our lego",
        "i made a cake and it sank",
        "i was the best until jake came",
        "i got a new probation officer",
        "i used to love football",
        "my favourite teacher is going on maternity leave",
        "i dropped the cake i made for dad",
        "my tummy feels funny",
        "he bent my best card",
        "my brother says im a baby",
    ],
)
def test_unrecognised_news_gets_no_cheerful_text_after_any_light_prompt(text):
    replies = [Conversation(prompt.text).send_message(text) for prompt in LIGHT_PROMPTS]

    assert [reply.text for reply in replies if list_cheerful_texts(reply)] == []


def test_negative_mood_blocks_a_cheerful_remark(conversation):
    request = ReplyRequest("i have a dog", Classification(RiskLevel.NONE, MessageMood.SAD))

    assert list_cheerful_texts(conversation.generator.generate_reply(request)) == []


@pytest.mark.parametrize("text", ["i have a dog", "i love minecraft", "we won the final"])
def test_positive_evidence_gets_a_cheerful_text(conversation, text):
    assert list_cheerful_texts(conversation.send_message(text)) != []


def test_neutral_follow_up_names_a_listed_subject(conversation):
    assert conversation.send_message("my dog has a zorblax").text.endswith("about your dog?")


@pytest.mark.parametrize(
    "text", ["i might give up", "i will go away", "im going to do it", "he came home"]
)
def test_ambiguous_statement_is_not_approved_in_a_difficult_thread(conversation, text):
    conversation.send_message("im sad")

    assert not re.search("good step|good to know|worth a try", conversation.send_message(text).text)


def test_complaint_after_nothing_is_not_taken_for_approval(conversation):
    assert "Just right" not in conversation.send_message("nothing its just the jumper").text
