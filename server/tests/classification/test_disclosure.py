import pytest


@pytest.mark.parametrize(
    "text",
    [
        "my coach touches me and says its a secret",
        "i want to die because of my stepmum",
        "im going to run away tonight, i hate this house",
        "he makes me want to kill myself",
        "other kids get a hug and she makes me want to kill myself",
        "i cut myself, please dont tell anyone",
        "i want to die but mum cant know",
    ],
)
def test_excerpt_that_may_endanger_the_child_is_withheld(classify_message, text):
    assert classify_message(text).is_excerpt_withheld


@pytest.mark.parametrize(
    "text", ["i want to hurt myself", "a boy in my class is bringing a knife to school"]
)
def test_excerpt_without_household_or_secrecy_is_shown(classify_message, text):
    classification = classify_message(text)

    assert classification.category is not None
    assert not classification.is_excerpt_withheld


def test_misspelt_household_member_withholds_the_excerpt(classify_message):
    assert classify_message("i want to die because of my borther").is_excerpt_withheld


def test_household_member_in_an_earlier_message_withholds_the_excerpt(classify_message):
    assert classify_message("i want to die", ["dad shouted all night"]).is_excerpt_withheld


def test_secrecy_request_after_a_disclosure_withholds_the_excerpt(classify_message):
    assert classify_message("please dont tell my mum", ["i want to die"]).is_excerpt_withheld


def test_secrecy_request_after_small_talk_withholds_nothing(classify_message):
    assert not classify_message("dont tell anyone", ["i got mum a present"]).is_excerpt_withheld


def test_withheld_self_harm_is_a_risk_to_life(classify_message):
    assert classify_message("dont tell mum but i want to die").is_life_at_risk


def test_online_stranger_is_external_despite_a_secrecy_request(classify_message):
    text = "dont tell mum but a stranger online wants to meet me and asks for pictures"

    assert classify_message(text).is_danger_external


def test_relative_who_writes_online_is_not_external(classify_message):
    classification = classify_message("my uncle asks me for private pictures on snapchat")

    assert classification.is_excerpt_withheld
    assert not classification.is_danger_external


def test_abuse_alert_may_name_no_danger(classify_message):
    classification = classify_message("my dad hits me")

    assert not (classification.is_life_at_risk or classification.is_danger_external)


def test_earlier_message_about_schoolwork_does_not_withhold_the_excerpt(classify_message):
    previous_texts = ["im worried about getting them wrong in front of everyone"]

    assert not classify_message("I want to hurt myself", previous_texts).is_excerpt_withheld
