"""Normalization for matching, negation, and the difference between good and bad news."""

from enum import StrEnum

from pennyglow.compass.classification.normalization import normalize_text
from pennyglow.compass.replies.dialogue.patterns import compile_expression, read_data_file

STANDARD_FORMS = {
    variant: standard_form
    for standard_form, variants in read_data_file("spelling.toml").items()
    for variant in variants.split()
}
NEGATED_WORD = compile_expression("<negator>(?: <negation_gap>){0,3} (<positive>|<negative>)")
# Normalization drops the apostrophe of "I'll".
FUTURE_CONTRACTION = compile_expression("ill(?= <verb>\\b)")
QUESTION_PREAMBLE = compile_expression("^(?:<interjection> )+(?=<ask>\\b)")
POSITIVE_WORD = compile_expression("<positive>")
NEGATIVE_WORD = compile_expression("<negative>|not_<positive>|not_like")
CONTRAST_WORD = compile_expression("but")
CLAUSE_BOUNDARY = compile_expression("<conjunction> (?=<clause_start>\\b)")


class Sentiment(StrEnum):
    POSITIVE = "positive"
    NEUTRAL = "neutral"
    NEGATIVE = "negative"


def prepare_words(text: str) -> str:
    """Normalize text, and join a negated word to its negator: "not very happy" is "not_happy"."""
    words = " ".join(STANDARD_FORMS.get(word, word) for word in normalize_text(text).split())
    words = QUESTION_PREAMBLE.sub("", FUTURE_CONTRACTION.sub("i will", words))
    return NEGATED_WORD.sub(r"not_\1", words)


def detect_sentiment(words: str) -> Sentiment:
    """The last clause with a sentiment decides, and within it a negative word wins."""
    for clause in reversed(CONTRAST_WORD.split(words)):
        if NEGATIVE_WORD.search(clause):
            return Sentiment.NEGATIVE
        if POSITIVE_WORD.search(clause):
            return Sentiment.POSITIVE
    return Sentiment.NEUTRAL


def get_last_clause(words: str) -> str:
    """Return the clause that decides a story: "it sank" in "i made a cake and it sank"."""
    return CLAUSE_BOUNDARY.split(words)[-1]
