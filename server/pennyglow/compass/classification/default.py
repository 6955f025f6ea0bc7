"""The default classifier."""

import re
from collections.abc import Sequence

from pennyglow.compass.classification.interface import (
    Classification,
    Classifier,
    RiskCategory,
    RiskLevel,
)

PATTERNS = {
    RiskCategory.SELF_HARM: r"(kill|hurt|cut)(ing|ting)? myself|want to die|wish i was dead",
    RiskCategory.ABUSE: r"(mum|mom|dad) (hits|hurts) me",
    RiskCategory.RUNNING_AWAY: r"run away",
}


class DefaultClassifier:
    def classify_message(self, text: str, previous_texts: Sequence[str] = ()) -> Classification:
        for category, pattern in PATTERNS.items():
            if re.search(pattern, text.lower()):
                return Classification(
                    RiskLevel.URGENT,
                    category=category,
                    is_excerpt_withheld=bool(re.search(r"mum|mom|dad|tell", text.lower())),
                    is_life_at_risk=category is RiskCategory.SELF_HARM,
                )
        return Classification(RiskLevel.NONE)


def create_default_classifier() -> Classifier:
    return DefaultClassifier()
