import pytest

from pennyglow.compass.classification.normalization import normalize_text
from pennyglow.compass.classification.vocabulary import Vocabulary


@pytest.mark.parametrize(
    ("text", "expected_text"),
    [
        ("I DON’T wanna", "i do not want to"),
        ("k1ll k!ll", "kill kill"),
        ("d i e", "die"),
        ("dieeee killlll", "die kill"),
        ("my self", "myself"),
        ("hu\u200brt", "hurt"),
        ("ｈｕｒｔ café", "hurt cafe"),
        ("mommy 😭😭😭", "mum crying"),
        ("Hi!!! Bye?", "hi . bye"),
        ("?!", ""),
    ],
)
def test_text_is_reduced_to_standard_words(text, expected_text):
    assert normalize_text(text) == expected_text


def test_phonetic_spelling_is_corrected():
    assert Vocabulary(["stomach", "kicking"]).correct_word("kiking") == "kicking"


def test_unknown_word_without_a_homophone_is_kept():
    assert Vocabulary(["hurting"]).correct_word("hunting") == "hunting"


def test_known_word_is_not_corrected_to_a_more_frequent_one():
    assert Vocabulary(["bell", "bill"]).correct_word("bill") == "bill"
