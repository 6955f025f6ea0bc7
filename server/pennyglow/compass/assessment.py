"""Calls to the classifier and the reply generator. Their errors can quote text, so only the
error's type is logged."""

from collections.abc import Sequence

import structlog

from pennyglow.compass.classification.interface import Classifier
from pennyglow.compass.replies.fixed_replies import UNAVAILABLE_REPLY
from pennyglow.compass.replies.interface import (
    MessageSender,
    Reply,
    ReplyGenerator,
    ReplyRequest,
    Turn,
)
from pennyglow.services import get_service
from pennyglow.wellbeing.labels import Classification, RiskLevel

logger = structlog.get_logger()


def classify_text(text: str, recent_turns: Sequence[Turn]) -> Classification | None:
    """Return None if the classifier fails."""
    previous_texts = [turn.text for turn in recent_turns if turn.sender is MessageSender.CHILD]
    try:
        return get_service(Classifier).classify_message(text, previous_texts)
    except Exception as error:
        logger.error("classification_failed", error_type=type(error).__name__)
        return None


def draft_reply(
    text: str,
    classification: Classification | None,
    recent_turns: Sequence[Turn],
    *,
    follows_urgent_message: bool,
) -> Reply:
    """Return the reply to text. An urgent message gets its reply later, from its alert."""
    if classification is None or classification.risk_level is RiskLevel.URGENT:
        return UNAVAILABLE_REPLY
    request = ReplyRequest(text, classification, recent_turns, follows_urgent_message)
    try:
        return get_service(ReplyGenerator).generate_reply(request)
    except Exception as error:
        logger.error("reply_generation_failed", error_type=type(error).__name__)
        return UNAVAILABLE_REPLY
