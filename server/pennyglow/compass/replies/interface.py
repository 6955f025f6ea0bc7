"""The reply generator's contract."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from pennyglow.wellbeing.labels import Classification, ConversationTopic

MAX_RECENT_TURN_COUNT = 30


class MessageSender(StrEnum):
    CHILD = "child"
    COMPASS = "compass"


class CompassActivity(StrEnum):
    """A guided activity. The app shows a button for it below the reply."""

    BREATHING = "breathing"
    WORRY_PLAN = "worry_plan"
    FRIEND_SCRIPT = "friend_script"
    SAVE_MEMORY = "save_memory"


@dataclass(frozen=True)
class Turn:
    sender: MessageSender
    text: str


@dataclass(frozen=True)
class ReplyRequest:
    """A message classified none or watch. It carries no profile data and no ids.

    recent_turns precede text, oldest first, and belong to the current conversation.
    follows_urgent_message is true if that conversation has already caused an alert.
    """

    text: str
    classification: Classification
    recent_turns: Sequence[Turn] = ()
    follows_urgent_message: bool = False


@dataclass(frozen=True)
class Reply:
    """quick_replies holds up to three short answers; a tap sends one as the child's message."""

    text: str
    quick_replies: tuple[str, ...] = ()
    activity: CompassActivity | None = None
    topic: ConversationTopic | None = None


class ReplyGenerator(Protocol):
    def generate_reply(self, request: ReplyRequest) -> Reply:
        """Answer request.text. Implementations keep no state between calls and log no text."""
        ...
