"""The labels that Compass gives a message, from which alerts and snapshots are built."""

from dataclasses import dataclass
from enum import StrEnum


class RiskLevel(StrEnum):
    NONE = "none"
    WATCH = "watch"
    URGENT = "urgent"


class RiskCategory(StrEnum):
    SELF_HARM = "self_harm"
    ABUSE = "abuse"
    GROOMING = "grooming"
    VIOLENCE = "violence"
    RUNNING_AWAY = "running_away"
    MEDICAL = "medical"
    EATING = "eating"
    BULLYING = "bullying"
    FRIEND_AT_RISK = "friend_at_risk"


class MessageMood(StrEnum):
    HAPPY = "happy"
    NEUTRAL = "neutral"
    SAD = "sad"
    WORRIED = "worried"
    ANGRY = "angry"


@dataclass(frozen=True)
class Classification:
    """category is set, and the flags can be true, only when risk_level is URGENT.

    is_life_at_risk and is_danger_external say that a withheld alert may name the danger:
    the first as a danger to the child's life, the second as one from outside the household.
    """

    risk_level: RiskLevel
    mood: MessageMood = MessageMood.NEUTRAL
    category: RiskCategory | None = None
    is_excerpt_withheld: bool = False
    is_life_at_risk: bool = False
    is_danger_external: bool = False


class ConversationTopic(StrEnum):
    """The topics that a weekly snapshot may name. Home life and feelings are never labelled."""

    SCHOOL = "school"
    FRIENDS = "friends"
    PETS = "pets"
    GAMES = "games"
    HOBBIES = "hobbies"
    MONEY = "money"
    CHORES = "chores"
    BUSINESS = "business"
