"""The difference between good and bad news."""

from enum import StrEnum

from pennyglow.compass.replies.dialogue.patterns import compile_expression

POSITIVE_WORD = compile_expression("<positive>")
NEGATIVE_WORD = compile_expression("<negative>|not_<positive>|not_like")
CONTRAST_WORD = compile_expression("but")


class Sentiment(StrEnum):
    POSITIVE = "positive"
    NEUTRAL = "neutral"
    NEGATIVE = "negative"


def detect_sentiment(words: str) -> Sentiment:
    """The last clause with a sentiment decides, and within it a negative word wins."""
    for clause in reversed(CONTRAST_WORD.split(words)):
        if NEGATIVE_WORD.search(clause):
            return Sentiment.NEGATIVE
        if POSITIVE_WORD.search(clause):
            return Sentiment.POSITIVE
    return Sentiment.NEUTRAL
