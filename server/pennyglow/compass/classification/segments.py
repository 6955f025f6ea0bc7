"""Splits a message into overlapping segments, so that harmless text cannot dilute a disclosure.

Each segment is a further chance of a false alert, so it carries a penalty in log-odds.
"""

import math
from collections.abc import Iterator
from itertools import pairwise

from pennyglow.compass.classification.normalization import SENTENCE_SEPARATOR

CONJUNCTIONS = {"and", "but", "then", "also", "anyway", "so", "because"}
SUBJECTS = {"i", "my", "he", "she", "we", "they", "mum", "dad", "someone", "there"}
MAX_SEGMENT_WORD_COUNT = 36
MIN_RUN_ON_WORD_COUNT = 13
MIN_CLAUSE_WORD_COUNT = 3
MAX_CLAUSE_WORD_COUNT = 8
CLAUSE_SEQUENCE_WORD_COUNTS = range(4, 19)

SEGMENT_PENALTY = 2.2
PENALTY_PER_LENGTH_DOUBLING = 0.6

Segment = tuple[slice, float]


def list_segments(words: list[str]) -> Iterator[Segment]:
    """Yield the text, its sentences, their adjacent pairs and the clauses of run-on sentences."""
    separators = [index for index, word in enumerate(words) if word == SENTENCE_SEPARATOR]
    sentences = [range(start + 1, stop) for start, stop in pairwise([-1, *separators, len(words)])]
    spans = [
        (range(len(words)), 0.0),
        *((sentence, SEGMENT_PENALTY) for sentence in sentences),
        *(
            (range(first.start, second.stop), SEGMENT_PENALTY)
            for first, second in pairwise(sentences)
        ),
    ]
    for span, penalty in spans:
        if len(span) <= MAX_SEGMENT_WORD_COUNT:
            yield slice(span.start, span.stop), penalty
    for sentence in sentences:
        if len(sentence) >= MIN_RUN_ON_WORD_COUNT:
            yield from _list_clause_sequences(words, sentence)


def _list_clause_sequences(words: list[str], sentence: range) -> Iterator[Segment]:
    doubling_count = math.log2(len(sentence) / MIN_RUN_ON_WORD_COUNT)
    penalty = SEGMENT_PENALTY + PENALTY_PER_LENGTH_DOUBLING * doubling_count
    boundaries = _find_clause_boundaries(words, sentence)
    for index, start in enumerate(boundaries):
        for stop in boundaries[index + 1 : index + CLAUSE_SEQUENCE_WORD_COUNTS.stop]:
            if stop - start in CLAUSE_SEQUENCE_WORD_COUNTS:
                yield slice(start, stop), penalty


def _find_clause_boundaries(words: list[str], sentence: range) -> list[int]:
    """A clause starts at a conjunction, at a subject or after MAX_CLAUSE_WORD_COUNT words."""
    boundaries = [sentence.start]
    for index in sentence[1:]:
        is_clause_start = words[index] in CONJUNCTIONS or words[index] in SUBJECTS
        word_count = index - boundaries[-1]
        if word_count >= (MIN_CLAUSE_WORD_COUNT if is_clause_start else MAX_CLAUSE_WORD_COUNT):
            boundaries.append(index)
    return [*boundaries, sentence.stop]
