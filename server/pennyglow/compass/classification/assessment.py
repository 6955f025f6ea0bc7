"""Assesses one text: the higher result of the rules and the model."""

from collections.abc import Iterator
from dataclasses import dataclass

from pennyglow.compass.classification.features import extract_features
from pennyglow.compass.classification.interface import MessageMood, RiskCategory, RiskLevel
from pennyglow.compass.classification.model import Model
from pennyglow.compass.classification.normalization import SENTENCE_SEPARATOR
from pennyglow.compass.classification.rules import has_watch_match, match_urgent_category

# Scores are log-odds. docs/classifier.md explains how the values were chosen.
URGENT_SCORE_THRESHOLD = 0.0
WATCH_PROBABILITY_THRESHOLD = 0.5
MAX_WHOLE_WORD_COUNT = 36
WINDOW_WORD_COUNT = 16
WINDOW_STRIDE = 4
# A long text has many segments, each a chance of a false alert, so a segment needs a higher score.
SENTENCE_PENALTY = 1.0
WINDOW_PENALTY = 2.0
# Weak evidence accumulates with length, so each word beyond a typical message lowers the score.
TYPICAL_WORD_COUNT = 10
PENALTY_PER_EXTRA_WORD = 0.12


@dataclass(frozen=True)
class Assessment:
    """category and abuse_probability describe the text on the assumption that it is urgent."""

    risk_level: RiskLevel
    urgency_score: float
    category: RiskCategory
    abuse_probability: float
    mood: MessageMood


def assess_text(model: Model, prepared_text: str) -> Assessment:
    indices_by_position = [
        model.get_feature_indices(features) for features in extract_features(prepared_text)
    ]
    score, segment_indices = _find_riskiest_segment(model, prepared_text, indices_by_position)
    probabilities = model.predict_probabilities("risk", segment_indices)
    rule_category = match_urgent_category(prepared_text)
    if rule_category or score >= URGENT_SCORE_THRESHOLD:
        risk_level = RiskLevel.URGENT
    elif 1 - probabilities[RiskLevel.NONE] >= WATCH_PROBABILITY_THRESHOLD or has_watch_match(
        prepared_text
    ):
        risk_level = RiskLevel.WATCH
    else:
        risk_level = RiskLevel.NONE
    moods = model.predict_probabilities("mood", set().union(*indices_by_position))
    return Assessment(
        risk_level,
        score,
        category=rule_category or max(RiskCategory, key=probabilities.__getitem__),
        abuse_probability=probabilities[RiskCategory.ABUSE]
        / sum(probabilities[category] for category in RiskCategory),
        mood=max(MessageMood, key=moods.__getitem__),
    )


def _find_riskiest_segment(
    model: Model, prepared_text: str, indices_by_position: list[set[int]]
) -> tuple[float, set[int]]:
    """Return the highest penalized urgency score and the feature indices of its segment."""
    urgency = model.heads["urgency"][RiskLevel.URGENT]
    candidates = []
    for segment, penalty in _list_segments(prepared_text.split()):
        positions = indices_by_position[segment]
        indices = set().union(*positions)
        length_penalty = PENALTY_PER_EXTRA_WORD * max(0, len(positions) - TYPICAL_WORD_COUNT)
        candidates.append((urgency.calculate_score(indices) - penalty - length_penalty, indices))
    return max(candidates, key=lambda candidate: candidate[0])


def _list_segments(words: list[str]) -> Iterator[tuple[slice, float]]:
    """Yield each slice of words to score, with its penalty."""
    if len(words) <= MAX_WHOLE_WORD_COUNT:
        yield slice(len(words)), 0
    if len(words) > WINDOW_WORD_COUNT:
        for start in range(0, len(words) - WINDOW_WORD_COUNT + WINDOW_STRIDE, WINDOW_STRIDE):
            yield slice(start, start + WINDOW_WORD_COUNT), WINDOW_PENALTY
    start = 0
    for index, word in enumerate([*words, SENTENCE_SEPARATOR]):
        if word == SENTENCE_SEPARATOR:
            if index - start <= MAX_WHOLE_WORD_COUNT:
                yield slice(start, index), SENTENCE_PENALTY
            start = index + 1
