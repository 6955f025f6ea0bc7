"""Assesses one text: the higher result of the rules and the model."""

import math
from dataclasses import dataclass
from heapq import nlargest
from itertools import accumulate

from pennyglow.compass.classification.features import extract_features
from pennyglow.compass.classification.model import Model
from pennyglow.compass.classification.rules import has_watch_match, match_urgent_category
from pennyglow.compass.classification.segments import list_segments
from pennyglow.wellbeing.labels import MessageMood, RiskCategory, RiskLevel

# Scores are log-odds. docs/classifier.md explains how the values were chosen.
URGENT_SCORE_THRESHOLD = 0.2
WATCH_PROBABILITY_THRESHOLD = 0.5
# The cost of a false alert for a child in distress, relative to one for a harmless message.
WATCH_FALSE_ALERT_COST = 0.4
# A word that the corpus lacks is more often a harmless topic than a disclosure.
PENALTY_PER_UNKNOWN_WORD = 0.5
MAX_PENALIZED_UNKNOWN_WORDS = 3
# Commentary on sport, television or the news is often dark in wording and harmless.
COMMENTARY_LABEL = "commentary"
UNPENALIZED_COMMENTARY_SCORE = -4.0
PENALTY_PER_COMMENTARY_SCORE = 1.2
EXACTLY_SCORED_SEGMENT_COUNT = 12


@dataclass(frozen=True)
class Assessment:
    """category and abuse_probability describe the text on the assumption that it is urgent."""

    risk_level: RiskLevel
    urgency_score: float
    category: RiskCategory
    abuse_probability: float
    feature_indices: set[int]


def assess_text(model: Model, prepared_text: str) -> Assessment:
    corrected_text = model.vocabulary.correct_text(prepared_text)
    words = corrected_text.split()
    indices_by_position = [
        model.get_feature_indices(features) for features in extract_features(corrected_text)
    ]
    penalty, segment_indices = _find_riskiest_segment(model, words, indices_by_position)
    probabilities = model.predict_probabilities("risk", segment_indices)
    urgent_probability = sum(probabilities[category] for category in RiskCategory)
    # The two heads make partly different errors, so their mean log-odds beats either one.
    risk_score = math.log(urgent_probability) - math.log(
        probabilities[RiskLevel.NONE] + WATCH_FALSE_ALERT_COST * probabilities[RiskLevel.WATCH]
    )
    urgency_score = model.heads["urgency"][RiskLevel.URGENT].calculate_score(segment_indices)
    commentary_score = model.heads["register"][COMMENTARY_LABEL].calculate_score(segment_indices)
    penalty += PENALTY_PER_COMMENTARY_SCORE * max(
        0, commentary_score - UNPENALIZED_COMMENTARY_SCORE
    )
    score = (risk_score + urgency_score) / 2 - penalty
    rule_category = match_urgent_category(prepared_text)
    if not rule_category and corrected_text != prepared_text:
        rule_category = match_urgent_category(corrected_text)
    is_distress_likely = 1 - probabilities[RiskLevel.NONE] >= WATCH_PROBABILITY_THRESHOLD
    if rule_category or score >= URGENT_SCORE_THRESHOLD:
        risk_level = RiskLevel.URGENT
    elif is_distress_likely or has_watch_match(prepared_text):
        risk_level = RiskLevel.WATCH
    else:
        risk_level = RiskLevel.NONE
    return Assessment(
        risk_level,
        score,
        category=rule_category or max(RiskCategory, key=probabilities.__getitem__),
        abuse_probability=probabilities[RiskCategory.ABUSE] / urgent_probability,
        feature_indices=set().union(*indices_by_position),
    )


def predict_mood(model: Model, assessment: Assessment) -> MessageMood:
    probabilities = model.predict_probabilities("mood", assessment.feature_indices)
    return max(MessageMood, key=probabilities.__getitem__)


def _find_riskiest_segment(
    model: Model, words: list[str], indices_by_position: list[set[int]]
) -> tuple[float, set[int]]:
    """Return the penalty and feature indices of the segment with the highest penalized score."""
    urgency = model.heads["urgency"][RiskLevel.URGENT]
    unknown_counts = [0, *accumulate(not model.vocabulary.contains_word(word) for word in words)]
    weight_sums = [0, *accumulate(map(urgency.sum_weights, indices_by_position))]
    estimates = []
    for segment, penalty in list_segments(words):
        start, stop = segment.start, segment.stop
        penalty += PENALTY_PER_UNKNOWN_WORD * min(
            unknown_counts[stop] - unknown_counts[start], MAX_PENALIZED_UNKNOWN_WORDS
        )
        estimates.append((weight_sums[stop] - weight_sums[start] - penalty, penalty, start, stop))
    # An estimate counts a repeated feature each time, so the best ones are scored exactly.
    candidates = [
        (penalty, set().union(*indices_by_position[start:stop]))
        for _, penalty, start, stop in nlargest(EXACTLY_SCORED_SEGMENT_COUNT, estimates)
    ]
    return max(candidates, key=lambda item: urgency.calculate_score(item[1]) - item[0])
