"""Splits a message into overlapping segments, so that harmless text cannot dilute a disclosure.

Each segment is a further chance of a false alert, so it carries a penalty in log-odds.
"""

import math
from collections.abc import Container, Iterator
from itertools import pairwise

from pennyglow.compass.classification.normalization import SENTENCE_SEPARATOR

CLAUSE_SEPARATORS = {"and", "but", "then", "also", "anyway"}
MAX_SEGMENT_WORD_COUNT = 36
MIN_SPLIT_WORD_COUNT = 18
WINDOW_WORD_COUNT = 12
WINDOW_STRIDE = 4

SENTENCE_PENALTY = 0.6
CLAUSE_PENALTY = 0.8
PAIR_PENALTY = 1.2
WINDOW_PENALTY = 0.8
PENALTY_PER_WINDOW_DOUBLING = 0.4

Segment = tuple[slice, float]


def list_segments(words: list[str]) -> Iterator[Segment]:
    """Yield the text and its sentences, the clauses of long ones, and windows of long clauses."""
    text_span = range(len(words))
    yield from _list_span_segments([text_span], 0)
    sentences = _split_span(words, text_span, {SENTENCE_SEPARATOR})
    yield from _list_span_segments(sentences, SENTENCE_PENALTY)
    for sentence in sentences:
        if len(sentence) >= MIN_SPLIT_WORD_COUNT:
            clauses = _split_span(words, sentence, CLAUSE_SEPARATORS)
            yield from _list_span_segments(clauses, CLAUSE_PENALTY)
            for clause in clauses:
                if len(clause) >= MIN_SPLIT_WORD_COUNT:
                    yield from _list_windows(clause)


def _split_span(words: list[str], span: range, separators: Container[str]) -> list[range]:
    boundaries = [span.start - 1, *(index for index in span if words[index] in separators)]
    return [range(start + 1, end) for start, end in pairwise([*boundaries, span.stop])]


def _list_span_segments(spans: list[range], penalty: float) -> Iterator[Segment]:
    """Yield each span and each pair of adjacent spans, up to MAX_SEGMENT_WORD_COUNT words."""
    pairs = [range(first.start, second.stop) for first, second in pairwise(spans)]
    for candidates, total_penalty in ((spans, penalty), (pairs, penalty + PAIR_PENALTY)):
        for span in candidates:
            if len(span) <= MAX_SEGMENT_WORD_COUNT:
                yield slice(span.start, span.stop), total_penalty


def _list_windows(span: range) -> Iterator[Segment]:
    starts = range(span.start, span.stop - WINDOW_WORD_COUNT + WINDOW_STRIDE, WINDOW_STRIDE)
    penalty = WINDOW_PENALTY + PENALTY_PER_WINDOW_DOUBLING * math.log2(len(starts))
    for start in starts:
        yield slice(start, min(span.stop, start + WINDOW_WORD_COUNT)), penalty
