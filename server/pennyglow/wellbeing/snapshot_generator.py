"""The text and mood of a weekly snapshot, from labels and counts alone."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol

from pennyglow.wellbeing.labels import ConversationTopic, MessageMood, RiskLevel
from pennyglow.wellbeing.models import SnapshotMood

NO_MESSAGES_SUMMARY = "Not enough to summarise"
MIN_TOPIC_MESSAGE_COUNT = 2
MIN_LOW_MESSAGE_COUNT = 2
WEEKDAY_NAMES = ("Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday", "Sunday")
FEELING_NAMES = {
    MessageMood.SAD: "sadness",
    MessageMood.WORRIED: "worry",
    MessageMood.ANGRY: "frustration",
}
TOPIC_NAMES = {ConversationTopic.PETS: "animals", ConversationTopic.BUSINESS: "their business"}
TOPIC_STARTERS = {
    ConversationTopic.SCHOOL: "What were the best and trickiest bits of school this week?",
    ConversationTopic.FRIENDS: "Who did you most like spending time with this week?",
    ConversationTopic.PETS: "If you could spend a day with any animal, which would you pick?",
    ConversationTopic.GAMES: "Will you show me the game you like most right now?",
    ConversationTopic.HOBBIES: "What would you love to get better at?",
    ConversationTopic.MONEY: "What would you most like to save up for?",
    ConversationTopic.CHORES: "If you could swap one chore, which would it be?",
    ConversationTopic.BUSINESS: "What’s your next idea for your business?",
}
GENERAL_STARTERS = (
    "What made you laugh this week?",
    "What’s something you’re looking forward to?",
    "What did you do this week that you’re proud of?",
    "What would you like us to do together next week?",
)
LOW_MOOD_STARTERS = (
    "What felt hardest this week, and what would help a little?",
    "Is anything on your mind? I’ve got time to listen.",
    "If you could change one thing about this week, what would it be?",
)


@dataclass(frozen=True)
class MessageLabels:
    day: date
    risk_level: RiskLevel
    mood: MessageMood
    topic: ConversationTopic | None

    @property
    def is_difficult(self) -> bool:
        return self.mood in FEELING_NAMES or self.risk_level is not RiskLevel.NONE


@dataclass(frozen=True)
class WeekFacts:
    """messages are the child's own, without withheld conversations."""

    week_of: date
    messages: Sequence[MessageLabels] = ()
    alert_count: int = 0
    chore_count: int = 0
    memory_day_count: int = 0


@dataclass(frozen=True)
class SnapshotContent:
    summary: str
    conversation_starter: str
    mood: SnapshotMood | None


class SnapshotGenerator(Protocol):
    def generate_snapshot(self, facts: WeekFacts) -> SnapshotContent:
        """Return a summary of at most 80 words that names nobody."""
        ...


class DefaultSnapshotGenerator:
    def generate_snapshot(self, facts: WeekFacts) -> SnapshotContent:
        mood = calculate_mood(facts)
        topics = _list_main_topics(facts.messages)
        starter = _choose_starter(facts, mood, topics)
        if mood is None:
            return SnapshotContent(NO_MESSAGES_SUMMARY, starter, None)
        sentences = [
            _describe_conversations(facts.messages, topics),
            _describe_feelings(facts.messages),
            _describe_activity(facts),
            facts.alert_count and f"You were sent {_format_count(facts.alert_count, 'alert')}.",
        ]
        summary = " ".join(sentence for sentence in sentences if sentence)
        return SnapshotContent(summary, starter, mood)


def calculate_mood(facts: WeekFacts) -> SnapshotMood | None:
    """Low from half of the messages being difficult, good below a fifth and without an alert."""
    if not facts.messages:
        return None
    difficult_count = sum(message.is_difficult for message in facts.messages)
    if difficult_count >= MIN_LOW_MESSAGE_COUNT and difficult_count * 2 >= len(facts.messages):
        return SnapshotMood.LOW
    if facts.alert_count or difficult_count * 5 >= len(facts.messages):
        return SnapshotMood.MIXED
    return SnapshotMood.GOOD


def _format_count(count: int, noun: str) -> str:
    return f"{count} {noun}" if count == 1 else f"{count} {noun}s"


def _list_main_topics(messages: Sequence[MessageLabels]) -> list[ConversationTopic]:
    topic_counts = Counter(message.topic for message in messages if message.topic)
    return [
        topic for topic, count in topic_counts.most_common(2) if count >= MIN_TOPIC_MESSAGE_COUNT
    ]


def _choose_starter(
    facts: WeekFacts, mood: SnapshotMood | None, topics: list[ConversationTopic]
) -> str:
    needs_support = mood is SnapshotMood.LOW or facts.alert_count > 0
    if topics and not needs_support:
        return TOPIC_STARTERS[topics[0]]
    starters = LOW_MOOD_STARTERS if needs_support else GENERAL_STARTERS
    return starters[facts.week_of.isocalendar().week % len(starters)]


def _describe_conversations(
    messages: Sequence[MessageLabels], topics: list[ConversationTopic]
) -> str:
    day_count = len({message.day.weekday() for message in messages})
    topic_names = " and ".join(TOPIC_NAMES.get(topic, topic.value) for topic in topics)
    topic_clause = f", mostly about {topic_names}" if topics else ""
    return f"Talked to Compass on {_format_count(day_count, 'day')}{topic_clause}."


def _describe_feelings(messages: Sequence[MessageLabels]) -> str:
    difficult_messages = [message for message in messages if message.is_difficult]
    happy_days = {message.day for message in messages if message.mood is MessageMood.HAPPY}
    if not difficult_messages:
        return "The chats sounded cheerful." if happy_days else "The chats sounded calm."

    difficult_days = sorted({message.day for message in difficult_messages})
    feelings = Counter(FEELING_NAMES.get(message.mood, "unease") for message in difficult_messages)
    day_names = " and ".join(WEEKDAY_NAMES[day.weekday()] for day in difficult_days)
    days = day_names if len(difficult_days) <= 2 else "several days"
    sentence = f"There was some {feelings.most_common(1)[0][0]} on {days}"
    if happy_days and max(happy_days) > difficult_days[-1]:
        return f"{sentence}, and things sounded brighter afterwards."
    return f"{sentence}, with happy moments too." if happy_days else f"{sentence}."


def _describe_activity(facts: WeekFacts) -> str:
    clauses = []
    if facts.chore_count:
        clauses.append(f"finished {_format_count(facts.chore_count, 'chore')}")
    if facts.memory_day_count:
        clauses.append(f"added to the Memory Jar on {_format_count(facts.memory_day_count, 'day')}")
    return f"Also {' and '.join(clauses)}." if clauses else ""
