"""Feature extraction, shared by training and inference."""

import re
from collections.abc import Sequence
from functools import lru_cache

from pennyglow.compass.classification.data_files import read_toml
from pennyglow.compass.classification.normalization import SENTENCE_SEPARATOR, normalize_text
from pennyglow.compass.classification.rules import compile_patterns, mask_figures_of_speech

CHARACTER_NGRAM_SIZE = 4
MAX_PHRASE_LENGTH = 3
CONCEPT_PAIR_DISTANCE = 6
SKIPGRAM_DISTANCE = 4
WORD_CACHE_SIZE = 1024
SUFFIX = re.compile(r"(?<=\w{3})(?:ing|ed|es|(?<!s)s|e)$")
INFLECTIONS = ("ing", "ed", "s")
SHORT_SYLLABLE = re.compile("[^aeiou]+[aeiou][^aeiouwxy]")


def prepare_text(text: str) -> str:
    return mask_figures_of_speech(normalize_text(text))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def stem_word(word: str) -> str:
    """Strip the suffix of word. A silent "e" stays, so "cute" and "cut" have different stems."""
    stem = SUFFIX.sub("", word)
    if word[len(stem) :] not in ("", "s") and SHORT_SYLLABLE.fullmatch(stem):
        return stem + "e"
    return stem[:-1] if len(stem) > 3 and stem[-1] == stem[-2] else stem


def _create_phrase_key(phrase: str) -> tuple[str, ...]:
    """An inflected word is not stemmed, so "fasting" does not give "fast" its concept."""
    words = phrase.split("_")
    if len(words) == 1 and phrase.endswith(INFLECTIONS):
        return (phrase,)
    return tuple(map(stem_word, words))


CONCEPTS_BY_PHRASE = {
    _create_phrase_key(phrase): concept.upper()
    for concept, phrases in read_toml("concepts.toml").items()
    for phrase in phrases.split()
}


# The regular expression engine finds a literal space faster than a word boundary.
SIGNAL_PATTERNS = {
    name: compile_patterns(patterns, prefix=" ")
    for name, patterns in read_toml("signals.toml").items()
}


def extract_features(prepared_text: str) -> list[list[str]]:
    """Return, for each word of prepared_text, the features that end at it.

    A feature is its kind, a space and its value. A word's class is its concept, or else its stem.
    """
    words = prepared_text.split()
    stems = [stem_word(word) for word in words]
    features_by_position = []
    concepts: list[str] = []
    previous_class = second_previous_class = SENTENCE_SEPARATOR
    for index, (word, stem) in enumerate(zip(words, stems, strict=True)):
        concept = _find_concept(word, stems, index)
        word_class = concept or stem
        distant_stems = stems[max(0, index - SKIPGRAM_DISTANCE) : max(0, index - 1)]
        features = [
            *_extract_word_features(word),
            f"class_bigram {previous_class} {word_class}",
            f"class_trigram {second_previous_class} {previous_class} {word_class}",
            *[f"skipgram {other} {stem}" for other in distant_stems],
        ]
        if word == SENTENCE_SEPARATOR:
            concepts.clear()
        elif concept:
            features.append(f"concept {concept}")
            features += [
                f"concept_pair {other} {concept}" for other in concepts[-CONCEPT_PAIR_DISTANCE:]
            ]
            features.append(f"concept_trigram {' '.join(concepts[-2:])} {concept}")
            concepts.append(concept)
        features_by_position.append(features)
        previous_class, second_previous_class = word_class, previous_class
    for name, pattern in SIGNAL_PATTERNS.items():
        for match in pattern.finditer(f" {prepared_text}"):
            last_word_index = match.string.count(" ", 1, match.end())
            features_by_position[last_word_index].append(f"signal {name}")
    return features_by_position


def _find_concept(word: str, stems: Sequence[str], end_index: int) -> str | None:
    """Return the concept of the longest phrase that ends with word, which is at end_index."""
    for start_index in range(max(0, end_index + 1 - MAX_PHRASE_LENGTH), end_index):
        if concept := CONCEPTS_BY_PHRASE.get(tuple(stems[start_index : end_index + 1])):
            return concept
    return CONCEPTS_BY_PHRASE.get((word,)) or CONCEPTS_BY_PHRASE.get((stems[end_index],))


@lru_cache(maxsize=WORD_CACHE_SIZE)
def _extract_word_features(word: str) -> tuple[str, ...]:
    """Return the features that do not depend on the neighbours of word."""
    padded = f"<{word}>"
    start_indices = range(len(padded) - CHARACTER_NGRAM_SIZE + 1)
    ngrams = (padded[index : index + CHARACTER_NGRAM_SIZE] for index in start_indices)
    return (f"stem {stem_word(word)}", *(f"characters {ngram}" for ngram in ngrams))
