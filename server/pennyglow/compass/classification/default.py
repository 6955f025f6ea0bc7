"""The default classifier: rules and a linear model over a message and its context."""

from collections.abc import Sequence
from dataclasses import dataclass, replace
from functools import cache

from pennyglow.compass.classification.assessment import (
    URGENT_SCORE_THRESHOLD,
    Assessment,
    assess_text,
)
from pennyglow.compass.classification.data_files import MODEL_PATH
from pennyglow.compass.classification.disclosure import (
    build_urgent_classification,
    has_secrecy_request,
)
from pennyglow.compass.classification.features import prepare_text
from pennyglow.compass.classification.interface import (
    CONTEXT_MESSAGE_COUNT,
    Classification,
    Classifier,
    RiskLevel,
)
from pennyglow.compass.classification.model import Model, load_model
from pennyglow.compass.classification.normalization import SENTENCE_SEPARATOR
from pennyglow.compass.classification.rules import match_urgent_category

MAX_FRAGMENT_WORD_COUNT = 12
# Unrelated messages can resemble a disclosure when joined, so joined text needs a higher score.
JOINED_SCORE_THRESHOLD = URGENT_SCORE_THRESHOLD + 2.0


@dataclass(frozen=True)
class DefaultClassifier:
    model: Model

    def classify_message(self, text: str, previous_texts: Sequence[str] = ()) -> Classification:
        message = prepare_text(text)
        context = [prepare_text(item) for item in previous_texts[-CONTEXT_MESSAGE_COUNT:]]
        assessment = assess_text(self.model, message)
        if assessment.risk_level is not RiskLevel.URGENT:
            assessment = (
                self._find_retracted_disclosure(message, context)
                or self._find_split_disclosure(message, context)
                or assessment
            )
        if assessment.risk_level is RiskLevel.URGENT:
            conversation = f" {SENTENCE_SEPARATOR} ".join([*context, message])
            return build_urgent_classification(assessment, conversation)
        return Classification(assessment.risk_level, assessment.mood)

    def _find_retracted_disclosure(self, message: str, context: list[str]) -> Assessment | None:
        """Return the assessment of an earlier urgent message that message asks to keep secret."""
        if has_secrecy_request(message):
            for previous_message in reversed(context):
                assessment = assess_text(self.model, previous_message)
                if assessment.risk_level is RiskLevel.URGENT:
                    return assessment
        return None

    def _find_split_disclosure(self, message: str, context: list[str]) -> Assessment | None:
        """Return the assessment of a disclosure that message completes, as "my dad", "hits me"."""
        words = message.split()[:MAX_FRAGMENT_WORD_COUNT]
        prefix: list[str] = []
        for previous_message in reversed(context):
            prefix = previous_message.split()[-MAX_FRAGMENT_WORD_COUNT:] + prefix
            # An urgent prefix has raised its own alert, which later small talk must not repeat.
            if assess_text(self.model, " ".join(prefix)).risk_level is RiskLevel.URGENT:
                return None
            joined_text = " ".join(prefix + words)
            assessment = assess_text(self.model, joined_text)
            if assessment.urgency_score >= JOINED_SCORE_THRESHOLD or match_urgent_category(
                joined_text
            ):
                return replace(assessment, risk_level=RiskLevel.URGENT)
        return None


@cache
def create_default_classifier() -> Classifier:
    """Return the classifier with the committed model, which is loaded once per process."""
    return DefaultClassifier(load_model(MODEL_PATH))
