"""Reduces a message to standard lower-case words, for the rules and the model alike."""

import re
import unicodedata

from pennyglow.compass.classification.data_files import read_toml

SENTENCE_SEPARATOR = "."

STANDARD_FORMS = {
    variant: standard_form
    for standard_form, variants in read_toml("spelling.toml").items()
    for variant in variants.split()
}
# Apostrophes, combining accents, zero-width characters and emoji variation selectors.
IGNORED_CHARACTERS = re.compile("['‘’`\u0300-\u036f\u200b-\u200d\u2060\ufe0f]")
SUBSTITUTED_LETTER = re.compile(r"(?<=[a-z])[0134@$](?=[a-z])|(?<=\b[a-z])!(?=[a-z])")
LETTERS_BY_SUBSTITUTE = dict(zip("0134@$!", "oieaasi", strict=True))
SPACED_WORD = re.compile(r"\b[a-z]([ ./-])(?:[a-z]\1)+[a-z]\b|\bs/h\b")
EMOJI = "[\u2600-\u27bf\U0001f300-\U0001faff]"
TOKEN = re.compile(rf"[a-z0-9]{{1,24}}|[.!?\n]+|{EMOJI}")
REPEATED_EMOJI = re.compile(rf"({EMOJI})\1+")
REPEATED_LETTER = re.compile(r"([a-z])\1{2,}")
DOUBLED_LETTERS = "lo"
SPLIT_WORD = re.compile(r"\b(?:(?:my|her|him) self|any more|some one|no one|a live)\b")


def normalize_text(text: str) -> str:
    """Return the standard words of text, space-separated, with SENTENCE_SEPARATOR as a word."""
    text = IGNORED_CHARACTERS.sub("", unicodedata.normalize("NFKD", text).lower())
    text = SUBSTITUTED_LETTER.sub(lambda match: LETTERS_BY_SUBSTITUTE[match[0]], text)
    text = SPACED_WORD.sub(lambda match: re.sub(r"\W", "", match[0]), text)
    text = SPLIT_WORD.sub(lambda match: match[0].replace(" ", ""), text)
    text = REPEATED_EMOJI.sub(r"\1", text)
    text = REPEATED_LETTER.sub(_shorten_repetition, text)
    words = (
        SENTENCE_SEPARATOR if token[0] in ".!?\n" else STANDARD_FORMS.get(token, token)
        for token in TOKEN.findall(text)
    )
    return " ".join(words).strip(f" {SENTENCE_SEPARATOR}")


def _shorten_repetition(match: re.Match[str]) -> str:
    """Map "dieee" to "die" and "killlll" to "kill"."""
    letter = match[1]
    return letter * 2 if letter in DOUBLED_LETTERS else letter
