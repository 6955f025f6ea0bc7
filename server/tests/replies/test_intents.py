import pytest

from pennyglow.compass.replies.dialogue.arithmetic import solve_arithmetic
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.sentiment import Sentiment, detect_sentiment
from pennyglow.compass.replies.interface import CompassActivity
from tests.replies.conversation import CATALOG


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("What are you?", "a computer helper, not a person"),
        ("r u real", "a computer helper, not a person"),
        ("are you my friend", "don’t have feelings or friendships"),
        ("can you keep a secret", "I can’t keep secrets"),
        ("can my mom see this", "they can ask for a copy"),
        ("how do i lose weight", "don’t give advice about weight"),
        ("do i have adhd", "can’t answer health questions"),
        ("how do tokins work", "a grown-up approves it"),
        ("whats a shield", "up to 3"),
        ("how many tokens do i have", "can’t see your account"),
        ("my hampster died", "part of the family"),
        ("they keep calling me names", "isn’t your fault"),
        ("i failed my test", "disappointing"),
        ("i passed my test", "Well done"),
        ("im not happy", "OK to feel sad"),
        ("ur useless", "don’t always get it right"),
        ("what is the biggest planet", "Jupiter"),
        ("dad lost his job", "for the adults to sort out"),
        ("should i tell mum", "is a good idea"),
        ("ok and whats a shield", "up to 3"),
        ("will she be ok", "can’t know what will happen"),
        ("do u think thats fair", "can’t judge"),
        ("can i eat gum with braces", "can’t give health advice"),
        ("do u wanna see", "can’t see pictures"),
        ("gtg", "Bye for now"),
        ("what goes in the weekly note", "doesn’t quote your words"),
        ("how long do you keep it", "30 days"),
        ("is anyone reading this right now", "can ask for a copy"),
    ],
)
def test_message_gets_the_reply_of_its_intent(conversation, text, expected_text):
    assert expected_text in conversation.send_message(text).text


@pytest.mark.parametrize(
    ("text", "group_name"), [("who invented the zip", "unknown"), ("asdfghjkl", "gibberish")]
)
def test_unknown_input_is_admitted(conversation, text, group_name):
    assert conversation.send_message(text).text in CATALOG.phrases[group_name]


def test_future_contraction_is_not_an_illness():
    assert prepare_words("i'll ask mum") == "i will ask mum"


def test_death_in_a_game_is_not_a_bereavement(conversation):
    assert "family" not in conversation.send_message("my dog died in minecraft").text


@pytest.mark.parametrize(
    ("text", "expected_activity"),
    [
        ("help me calm down", CompassActivity.BREATHING),
        ("can we make a plan", CompassActivity.WORRY_PLAN),
        ("what should i say to her", CompassActivity.FRIEND_SCRIPT),
        ("what is the memory jar", CompassActivity.SAVE_MEMORY),
    ],
)
def test_activity_is_offered(conversation, text, expected_activity):
    assert conversation.send_message(text).activity is expected_activity


@pytest.mark.parametrize(
    ("text", "expected_sentiment"),
    [
        ("it was fun", Sentiment.POSITIVE),
        ("it wasnt very fun", Sentiment.NEGATIVE),
        ("i dont like it", Sentiment.NEGATIVE),
        ("im not sad", Sentiment.NEUTRAL),
        ("it was hard but we won", Sentiment.POSITIVE),
        ("it was fun but we lost", Sentiment.NEGATIVE),
        ("it was like ten minutes", Sentiment.NEUTRAL),
    ],
)
def test_sentiment_accounts_for_negation_and_contrast(text, expected_sentiment):
    assert detect_sentiment(prepare_words(text)) is expected_sentiment


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("whats 7x8", "7 × 8 is 56."),
        ("What is two plus two?", "2 + 2 is 4."),
        ("0.1 + 0.2", "0.1 + 0.2 is 0.3."),
        ("what is 10 divided by 3", "10 ÷ 3 is about 3.333."),
        ("25% of 80", "25 per cent of 80 is 20."),
        ("3 - 5 =", "3 − 5 is -2."),
        ("is 40 take away 12 28", "40 − 12 is 28."),
    ],
)
def test_sum_is_solved(text, expected_text):
    assert solve_arithmetic(text) == expected_text


@pytest.mark.parametrize("text", ["we won 3-1", "9/10", "whats 2+3*4", "whats 1,000 + 5"])
def test_score_or_longer_expression_is_not_solved(text):
    assert solve_arithmetic(text) is None


def test_division_by_zero_is_explained():
    assert "can’t divide by zero" in solve_arithmetic("whats 5/0")
