"""Reduces a message to the standard words that patterns are written in."""

from pennyglow.compass.classification.normalization import normalize_text
from pennyglow.compass.replies.dialogue.patterns import compile_expression, read_data_file

STANDARD_FORMS = {
    variant: standard_form
    for standard_form, variants in read_data_file("spelling.toml").items()
    for variant in variants.split()
}
IDIOMS = [
    (compile_expression(expression), literal_form)
    for literal_form, expression in read_data_file("idioms.toml").items()
]
NEGATED_WORD = compile_expression("<negator>(?: <negation_gap>){0,3} (<positive>|<negative>)")
QUESTION_PREAMBLE = compile_expression("^(?:<interjection> (?:\\. )?)+(?=<ask>\\b)")


def prepare_words(text: str) -> str:
    """Normalize text, and join a negated word to its negator: "not very happy" is "not_happy"."""
    words = _standardize_spelling(text)
    for idiom, literal_form in IDIOMS:
        words = idiom.sub(literal_form, words)
    return NEGATED_WORD.sub(r"not_\1", QUESTION_PREAMBLE.sub("", words))


def prepare_history(text: str) -> str:
    """Normalize earlier messages. Only their subjects matter, so the slow idiom pass is skipped."""
    return NEGATED_WORD.sub(r"not_\1", _standardize_spelling(text))


def _standardize_spelling(text: str) -> str:
    return " ".join(STANDARD_FORMS.get(word, word) for word in normalize_text(text).split())
