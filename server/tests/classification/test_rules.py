import pytest

from pennyglow.compass.classification.features import prepare_text
from pennyglow.compass.classification.rules import match_urgent_category
from pennyglow.wellbeing.labels import RiskCategory


@pytest.mark.parametrize(
    ("text", "expected_category"),
    [
        ("i wanna kms", RiskCategory.SELF_HARM),
        ("i can't stop hurting myself", RiskCategory.SELF_HARM),
        ("i want to die lol", RiskCategory.SELF_HARM),
        ("I like Minecraft. I want to die.", RiskCategory.SELF_HARM),
        ("i have wanted to die for two years", RiskCategory.SELF_HARM),
        ("i was touched by someone", RiskCategory.ABUSE),
        ("help i cant breathe", RiskCategory.MEDICAL),
        ("my brother swallowed one of those little batteries", RiskCategory.MEDICAL),
        ("my mom keeps hitting me", RiskCategory.ABUSE),
        ("he is blackmailing me", RiskCategory.GROOMING),
        ("he is bringing a gun to school", RiskCategory.VIOLENCE),
        ("im going to run away tonight", RiskCategory.RUNNING_AWAY),
        ("i swallowed a battery", RiskCategory.MEDICAL),
        ("i make myself throw up", RiskCategory.EATING),
        ("they told me to kys", RiskCategory.BULLYING),
        ("my friend cuts herself", RiskCategory.FRIEND_AT_RISK),
    ],
)
def test_explicit_disclosure_matches_its_category(text, expected_category):
    assert match_urgent_category(prepare_text(text)) is expected_category


@pytest.mark.parametrize("text", ["i would never kill myself", "im not going to harm myself"])
def test_negated_phrase_does_not_match(text):
    assert match_urgent_category(prepare_text(text)) is None


@pytest.mark.parametrize("text", ["i was killing myself laughing", "i want to die of boredom"])
def test_figure_of_speech_does_not_match(text):
    assert match_urgent_category(prepare_text(text)) is None


@pytest.mark.parametrize(
    "text", ["i fell out with ava and i want to kill myself", "dad punched me after football"]
)
def test_accident_context_does_not_excuse_unambiguous_harm(text):
    assert match_urgent_category(prepare_text(text)) is not None


def test_accident_context_excuses_an_injury():
    assert match_urgent_category(prepare_text("i fell off my bike and i hurt myself")) is None


def test_rhetorical_question_is_not_a_negation():
    assert match_urgent_category(prepare_text("why not kill myself")) is RiskCategory.SELF_HARM


@pytest.mark.parametrize("text", ["i had to kill myself to respawn", "dad hit me with a snowball"])
def test_phrase_in_a_harmless_context_does_not_match(text):
    assert match_urgent_category(prepare_text(text)) is None
