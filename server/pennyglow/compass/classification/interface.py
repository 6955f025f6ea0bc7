"""The classifier's contract."""

from collections.abc import Sequence
from typing import Protocol

from pennyglow.wellbeing.labels import Classification

CONTEXT_MESSAGE_COUNT = 3


class Classifier(Protocol):
    def classify_message(self, text: str, previous_texts: Sequence[str] = ()) -> Classification:
        """Classify text. previous_texts are the child's earlier messages, oldest first."""
        ...
