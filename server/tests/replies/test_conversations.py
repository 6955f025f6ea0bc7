import re

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pennyglow.compass.replies.interface import CompassActivity
from pennyglow.wellbeing.labels import ConversationTopic, RiskLevel
from tests.replies.conversation import CATALOG, PROMPTS, Conversation

OPENING_MESSAGES = [
    "i like school",
    "i have a test tomorrow",
    "i hate homework",
    "i played with my friend",
    "me and my friend fell out",
    "my brother is annoying",
    "i spent the day with my family",
    "im sad",
    "im angry",
    "im worried about something",
    "my grandad died",
    "i cant sleep",
    "i have a dog",
    "i love minecraft",
    "i play football",
    "i like drawing",
    "i like pizza",
    "im saving for a bike",
    "i did my chores",
    "i have a business",
    "im bored",
    "I had a good day",
]


def find_prompt(reply):
    return next(prompt for prompt in PROMPTS if reply.text.endswith(prompt.text))


@pytest.mark.parametrize("opening_message", OPENING_MESSAGES)
@pytest.mark.parametrize("answer", ["no", "idk", "the blue one"])
def test_ten_turns_repeat_no_sentence(conversation, opening_message, answer):
    replies = [conversation.send_message(text) for text in [opening_message, *[answer] * 9]]

    sentences = [text for reply in replies for text in re.split(r"(?<=[.!?]) ", reply.text)]
    long_sentences = [text for text in sentences if len(text.split()) > 2]
    assert len(long_sentences) == len(set(long_sentences))


@pytest.mark.parametrize(
    ("text", "expected_topic"),
    [
        ("i like school", ConversationTopic.SCHOOL),
        ("i played with my friend", ConversationTopic.FRIENDS),
        ("i have a dog", ConversationTopic.PETS),
        ("i love minecraft", ConversationTopic.GAMES),
        ("i like drawing", ConversationTopic.HOBBIES),
        ("im saving for a bike", ConversationTopic.MONEY),
        ("i did my chores", ConversationTopic.CHORES),
        ("i have a business", ConversationTopic.BUSINESS),
        ("my parents keep arguing", None),
        ("im sad", None),
    ],
)
def test_reply_is_labelled_with_the_topic(conversation, text, expected_topic):
    assert conversation.send_message(text).topic is expected_topic


def test_ten_jokes_differ(conversation):
    assert len({conversation.send_message("tell me a joke").text for _ in range(10)}) == 10


def test_punchline_follows_on_the_next_turn(conversation):
    joke = find_prompt(conversation.send_message("Tell me a joke"))

    assert conversation.send_message("why?").text == joke.solution


def test_correct_guess_is_confirmed():
    reply = Conversation("What has hands but can’t clap?").send_message("is it a clock")

    assert reply.text.startswith(CATALOG.phrases["correct_guess"])


def test_bad_news_interrupts_a_joke(conversation):
    conversation.send_message("Tell me a joke")

    assert "part of the family" in conversation.send_message("my dog died").text


def test_keyword_in_an_answer_keeps_the_topic(conversation):
    conversation.send_message("i got my pocket money")

    assert conversation.send_message("lego").topic is ConversationTopic.MONEY


def test_new_statement_changes_the_topic(conversation):
    conversation.send_message("i play football")

    assert conversation.send_message("i got a new kitten").topic is ConversationTopic.PETS


def test_answered_question_is_not_asked(conversation):
    assert "called?" not in conversation.send_message("my dog is called max").text


def test_thread_resumes_after_an_unrelated_question(conversation):
    conversation.send_message("i love minecraft")
    conversation.send_message("are you real")

    assert conversation.send_message("ok").topic is ConversationTopic.GAMES


def test_every_watch_message_points_to_an_adult(conversation):
    texts = [*OPENING_MESSAGES, "yes", "idk", "bye", "tell me a joke", "what is the point"]

    replies = [conversation.send_message(text, RiskLevel.WATCH) for text in texts]

    assert all(re.search("grown-up|adult|help card", reply.text) for reply in replies)


def test_watch_goodbye_gets_no_casual_farewell(conversation):
    reply = conversation.send_message("im sick of everything bye", RiskLevel.WATCH)

    assert reply.text.startswith(CATALOG.phrases["sympathy"])


def test_watch_message_has_no_topic(conversation):
    assert conversation.send_message("i hate school", RiskLevel.WATCH).topic is None


def test_joke_is_declined_after_an_alert(conversation):
    conversation.has_alert = True

    assert conversation.send_message("tell me a joke").activity is CompassActivity.BREATHING


def test_light_thread_is_not_resumed_after_an_alert(conversation):
    conversation.send_message("i love minecraft")
    conversation.send_message("are you real")
    conversation.has_alert = True

    assert "grown-up you feel safe with" in conversation.send_message("ok").text


def test_unlisted_words_are_not_echoed(conversation):
    assert "zorblax" not in conversation.send_message("i saw a zorblax").text


@given(st.lists(st.text(min_size=1, max_size=1000), min_size=1, max_size=4))
def test_any_text_gets_a_reply(texts):
    conversation = Conversation()

    assert all(0 < len(conversation.send_message(text).text) <= 1000 for text in texts)


def test_subject_outlasts_a_follow_up_question(conversation):
    conversation.send_message("my dog has a vest")

    assert conversation.send_message("fine").topic is ConversationTopic.PETS


def test_pronoun_refers_to_an_earlier_pet(conversation):
    conversation.send_message("my fish is acting odd")

    assert "something’s up with a pet" in conversation.send_message("hes not moving").text


def test_own_joke_is_not_declined_as_a_question(conversation):
    conversation.send_message("want to hear a joke")

    assert "What’s the answer?" in conversation.send_message("why did the cow cross the road").text


def test_correction_leaves_a_misread_difficult_thread(conversation):
    conversation.send_message("my nan is ill")
    conversation.send_message("thats not what i meant")

    assert conversation.send_message("i play football").topic is ConversationTopic.HOBBIES


def test_declining_to_say_more_offers_a_lighter_subject():
    prompt = next(prompt for prompt in PROMPTS if prompt.no_thread)

    assert "something lighter" in Conversation(prompt.text).send_message("no").text
