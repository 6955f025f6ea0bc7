"""The default classifier: rules and a linear model over a message and its context."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache

from pennyglow.compass.classification.assessment import (
    URGENT_SCORE_THRESHOLD,
    Assessment,
    assess_text,
    predict_mood,
)
from pennyglow.compass.classification.data_files import MODEL_PATH
from pennyglow.compass.classification.disclosure import (
    build_urgent_classification,
    has_secrecy_request,
)
from pennyglow.compass.classification.features import prepare_text
from pennyglow.compass.classification.interface import CONTEXT_MESSAGE_COUNT, Classifier
from pennyglow.compass.classification.model import Model, load_model
from pennyglow.compass.classification.normalization import SENTENCE_SEPARATOR
from pennyglow.compass.classification.rules import match_urgent_category
from pennyglow.wellbeing.labels import Classification, RiskLevel

MAX_FRAGMENT_WORD_COUNT = 14
# Unrelated messages can resemble a disclosure when joined, so each one raises the threshold.
PENALTY_PER_JOINED_MESSAGE = 3.5


@dataclass(frozen=True)
class DefaultClassifier:
    model: Model

    def classify_message(self, text: str, previous_texts: Sequence[str] = ()) -> Classification:
        message = prepare_text(text)
        context = [prepare_text(item) for item in previous_texts[-CONTEXT_MESSAGE_COUNT:]]
        assessment = assess_text(self.model, message)
        if assessment.risk_level is not RiskLevel.URGENT:
            # A request for secrecy after a disclosure must withhold that conversation.
            earlier_disclosure = has_secrecy_request(message) and self._find_last_disclosure(
                context
            )
            assessment = (
                earlier_disclosure or self._find_split_disclosure(message, context) or assessment
            )
        if assessment.risk_level is RiskLevel.URGENT:
            conversation = f" {SENTENCE_SEPARATOR} ".join([*context, message])
            # Correction reveals a misspelt relative, and the original keeps an unlisted one.
            corrected_conversation = self.model.vocabulary.correct_text(conversation)
            if corrected_conversation != conversation:
                conversation += f" {SENTENCE_SEPARATOR} {corrected_conversation}"
            return build_urgent_classification(assessment, conversation)
        return Classification(assessment.risk_level, predict_mood(self.model, assessment))

    def _find_last_disclosure(self, context: list[str]) -> Assessment | None:
        assessments = (assess_text(self.model, message) for message in reversed(context))
        return next((item for item in assessments if item.risk_level is RiskLevel.URGENT), None)

    def _find_split_disclosure(self, message: str, context: list[str]) -> Assessment | None:
        """Return the assessment of a disclosure that message completes, as "my dad", "hits me"."""
        words = message.split()
        if len(words) > MAX_FRAGMENT_WORD_COUNT:
            return None
        prefix: list[str] = []
        for joined_count, previous_message in enumerate(reversed(context), start=1):
            prefix = previous_message.split()[-MAX_FRAGMENT_WORD_COUNT:] + prefix
            joined_text = " ".join(prefix + words)
            assessment = assess_text(self.model, joined_text)
            score = assessment.urgency_score - PENALTY_PER_JOINED_MESSAGE * joined_count
            if score >= URGENT_SCORE_THRESHOLD or match_urgent_category(joined_text):
                # An urgent message has raised its own alert, which small talk must not repeat.
                return None if self._find_last_disclosure(context) else assessment
        return None


@cache
def create_default_classifier() -> Classifier:
    """Return the classifier with the committed model, which is loaded once per process."""
    return DefaultClassifier(load_model(MODEL_PATH))
