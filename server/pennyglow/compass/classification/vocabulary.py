"""The words of the corpus, and the correction of phonetic spellings to them."""

import re
from collections.abc import Sequence

from pennyglow.compass.classification.features import CONCEPTS_BY_PHRASE, stem_word

MIN_CORRECTED_LENGTH = 4
SOUNDS_BY_SPELLING = {
    "ck": "k",
    "ph": "f",
    "wh": "w",
    "wr": "r",
    "kn": "n",
    "gh": "",
    "tch": "ch",
    "ce": "se",
    "ci": "si",
    "ch": "ch",
    "c": "k",
    "z": "s",
}
SPELLING = re.compile("|".join(SOUNDS_BY_SPELLING))


def calculate_phonetic_key(word: str) -> str:
    """Reduce word to its consonant sounds: "stomack" and "stumak" share a key."""
    sounds = SPELLING.sub(lambda match: SOUNDS_BY_SPELLING[match[0]], word)
    sounds = re.sub(r"(.)\1+", r"\1", sounds)
    return re.sub("[aeiouy]+", "a", re.sub("e(?=[ds]?$)", "", sounds))


class Vocabulary:
    def __init__(self, words: Sequence[str]) -> None:
        """words are ordered by descending frequency. A shared key corrects to the first."""
        self.words = list(words)
        self._stems = {stem_word(word) for word in words}.union(*CONCEPTS_BY_PHRASE)
        self._words_by_key = {calculate_phonetic_key(word): word for word in reversed(words)}

    def contains_word(self, word: str) -> bool:
        return word.isdigit() or stem_word(word) in self._stems

    def correct_word(self, word: str) -> str:
        if len(word) < MIN_CORRECTED_LENGTH or self.contains_word(word):
            return word
        return self._words_by_key.get(calculate_phonetic_key(word), word)
