import pytest

from pennyglow.compass.classification.features import extract_features, stem_word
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


@pytest.mark.parametrize("word", ["brothr", "brotther", "brothwr"])
def test_one_wrong_letter_is_corrected(word):
    assert Vocabulary(["brother"]).correct_word(word) == "brother"


def test_word_with_two_wrong_letters_is_kept():
    assert Vocabulary(["hurting"]).correct_word("hinting") == "hinting"


def test_known_word_is_not_corrected_to_a_more_frequent_one():
    assert Vocabulary(["bell", "bill"]).correct_word("bill") == "bill"


def test_transposed_letters_are_corrected():
    assert Vocabulary(["brother"]).correct_word("borther") == "brother"


def test_missing_space_is_restored():
    assert Vocabulary(["want", "to"]).correct_word("wantto") == "want to"


@pytest.mark.parametrize(("word", "other_word"), [("cute", "cut"), ("scared", "scars")])
def test_silent_e_keeps_stems_distinct(word, other_word):
    assert stem_word(word) != stem_word(other_word)


def test_inflected_concept_word_does_not_match_its_stem():
    assert "concept RESTRICTION" in extract_features("fasting")[0]
    assert "concept RESTRICTION" not in extract_features("fast")[0]
