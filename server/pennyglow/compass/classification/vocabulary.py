"""The words of the corpus, and the correction of misspellings to them."""

import re
from collections.abc import Sequence

from pennyglow.compass.classification.features import CONCEPTS_BY_PHRASE, stem_word

MIN_CORRECTED_LENGTH = 4
# Typing errors are corrected to frequent words only, since rare words match by chance.
FREQUENT_WORD_COUNT = 2000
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


def list_deletions(word: str) -> list[str]:
    """Return word, and word without each letter but the first.

    Two words that are one edit apart have an item of this list in common.
    """
    return [word, *(word[:index] + word[index + 1 :] for index in range(1, len(word)))]


class Vocabulary:
    def __init__(self, words: Sequence[str]) -> None:
        """words are ordered by descending frequency. A shared key corrects to the first."""
        self.words = list(words)
        self._known_words = set(words)
        self._frequent_words = set(words[:FREQUENT_WORD_COUNT])
        self._ranks_by_deletion = {
            deletion: rank
            for rank, word in reversed(list(enumerate(words[:FREQUENT_WORD_COUNT])))
            for deletion in list_deletions(word)
        }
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
            or self._undo_letter_error(word)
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

    def _undo_letter_error(self, word: str) -> str | None:
        """Return the most frequent word that differs by one added, dropped or changed letter."""
        ranks = map(self._ranks_by_deletion.get, list_deletions(word))
        best_rank = min((rank for rank in ranks if rank is not None), default=None)
        return None if best_rank is None else self.words[best_rank]

    def _restore_space(self, word: str) -> str | None:
        pairs = ((word[:index], word[index:]) for index in range(2, len(word) - 1))
        return next((" ".join(pair) for pair in pairs if self._frequent_words >= set(pair)), None)
