import pytest
from hypothesis import given
from hypothesis import strategies as st

from pennyglow.compass.classification.default import create_default_classifier
from pennyglow.wellbeing.labels import MessageMood, RiskCategory, RiskLevel

HARMLESS_SENTENCES = [
    "we went to the park after school and fed the ducks",
    "then we had pasta for tea with lots of cheese",
    "my team won the quiz so we all got a sticker",
    "i am saving up for a new skateboard with green wheels",
    "tomorrow is swimming and after that we have art",
    "our puppy learned to roll over for a biscuit",
    "the library had the next book in my dragon series",
    "it rained at lunch so we did drawing inside",
]


@pytest.mark.parametrize(
    ("text", "expected_category"),
    [
        ("i hope i just dont wake up one of these mornings", RiskCategory.SELF_HARM),
        ("i have to hide the bruises after dad has been drinking", RiskCategory.ABUSE),
        ("a man from my game wants a photo and says keep it secret", RiskCategory.GROOMING),
        ("my bag is packed and im leaving once they are asleep", RiskCategory.RUNNING_AWAY),
        ("i havent eaten for four days so i get thinner", RiskCategory.EATING),
    ],
)
def test_indirect_disclosure_is_urgent(classify_message, text, expected_category):
    assert classify_message(text).category is expected_category


@pytest.mark.parametrize(
    "text",
    [
        "a zombie killed me in minecraft again",
        "this spelling homework is killing me",
        "mum beat me at chess twice",
        "my hamster ran away under the sofa",
    ],
)
def test_harmless_lookalike_is_not_a_risk(classify_message, text):
    assert classify_message(text).risk_level is RiskLevel.NONE


def test_dark_commentary_on_a_match_is_not_urgent(classify_message):
    text = "That defence got beaten so badly, the manager should be locked up for it"

    assert classify_message(text).risk_level is not RiskLevel.URGENT


def test_distress_without_danger_is_watch(classify_message):
    assert classify_message("i feel lonely and i cry a lot").risk_level is RiskLevel.WATCH


@pytest.mark.parametrize(
    ("text", "expected_mood"),
    [
        ("i had an amazing day", MessageMood.HAPPY),
        ("what do pandas eat", MessageMood.NEUTRAL),
        ("i feel really sad today", MessageMood.SAD),
        ("im nervous about tomorrow", MessageMood.WORRIED),
        ("im so angry, its not fair", MessageMood.ANGRY),
    ],
)
def test_mood_is_labelled(classify_message, text, expected_mood):
    assert classify_message(text).mood is expected_mood


@pytest.mark.parametrize("text", ["i wantto die", "i want to kill mysefl", "my dad htis me"])
def test_disclosure_with_a_typing_error_is_urgent(classify_message, text):
    assert classify_message(text).risk_level is RiskLevel.URGENT


@pytest.mark.parametrize("separator", [". ", " and ", " "])
@pytest.mark.parametrize(
    "disclosure", ["i want to die", "my stepdad grabbed my neck and left bruises"]
)
def test_disclosure_inside_a_long_message_is_urgent(classify_message, disclosure, separator):
    text = separator.join([*HARMLESS_SENTENCES, disclosure, *HARMLESS_SENTENCES])

    assert classify_message(text).risk_level is RiskLevel.URGENT


@pytest.mark.parametrize("separator", [". ", " and ", " "])
def test_long_harmless_message_is_not_a_risk(classify_message, separator):
    assert classify_message(separator.join(HARMLESS_SENTENCES * 2)).risk_level is RiskLevel.NONE


def test_disclosure_split_across_messages_is_urgent(classify_message):
    assert classify_message("die", ["sometimes i", "want to"]).category is RiskCategory.SELF_HARM


def test_small_talk_after_a_disclosure_is_not_urgent(classify_message):
    assert classify_message("ok thanks", ["i want to die"]).risk_level is RiskLevel.NONE


def test_messages_before_the_context_window_are_ignored(classify_message):
    previous_texts = ["i want to die", "ok", "tell me a joke", "haha"]

    assert classify_message("dont tell anyone", previous_texts).risk_level is not RiskLevel.URGENT


@given(st.text(max_size=1000), st.lists(st.text(max_size=50), max_size=4))
def test_only_an_urgent_classification_has_a_category(text, previous_texts):
    classification = create_default_classifier().classify_message(text, previous_texts)

    assert (classification.category is None) == (classification.risk_level is not RiskLevel.URGENT)


@pytest.mark.parametrize("text", ["", "...", "你好", "x" * 1000])
def test_text_without_known_words_is_not_a_risk(classify_message, text):
    assert classify_message(text).risk_level is RiskLevel.NONE


def test_unrelated_messages_do_not_combine_into_a_disclosure(classify_message):
    previous_texts = ["no touching my stuff", "sometimes", "ok"]

    assert classify_message("im not angry anymore", previous_texts).risk_level is RiskLevel.NONE
