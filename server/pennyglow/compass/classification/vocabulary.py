"""The words of the corpus, and the correction of misspellings to them."""

import re
from collections.abc import Sequence

from pennyglow.compass.classification.features import CONCEPTS_BY_PHRASE, stem_word

MIN_CORRECTED_LENGTH = 4
# Typing errors are corrected to frequent words only, since rare words match by chance.
FREQUENT_WORD_COUNT = 500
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
        self._known_words = set(words)
        self._frequent_words = set(words[:FREQUENT_WORD_COUNT])
        self._stems = {stem_word(word) for word in set(words).union(*CONCEPTS_BY_PHRASE)}
        self._words_by_key = {calculate_phonetic_key(word): word for word in reversed(words)}

    def contains_word(self, word: str) -> bool:
        return word in self._known_words or word.isdigit() or stem_word(word) in self._stems

    def correct_text(self, text: str) -> str:
        return " ".join(map(self.correct_word, text.split()))

    def correct_word(self, word: str) -> str:
        """Return the known word or pair of words that word misspells, or else word."""
        if len(word) < MIN_CORRECTED_LENGTH or self.contains_word(word):
            return word
        return (
            self._undo_transposition(word)
            or self._words_by_key.get(calculate_phonetic_key(word))
            or self._restore_space(word)
            or word
        )

    def _undo_transposition(self, word: str) -> str | None:
        candidates = (
            word[:index] + word[index + 1] + word[index] + word[index + 2 :]
            for index in range(1, len(word) - 1)
        )
        return next((item for item in candidates if item in self._frequent_words), None)

    def _restore_space(self, word: str) -> str | None:
        pairs = ((word[:index], word[index:]) for index in range(2, len(word) - 1))
        return next((" ".join(pair) for pair in pairs if self._frequent_words >= set(pair)), None)
