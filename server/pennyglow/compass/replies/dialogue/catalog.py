"""The schema of the data files, and their loading."""

from collections.abc import Iterator
from dataclasses import dataclass, field
from functools import cache
from typing import Any

from pydantic import ConfigDict, TypeAdapter

from pennyglow.compass.replies.dialogue.patterns import DATA_DIRECTORY, PatternField, read_data_file
from pennyglow.compass.replies.interface import CompassActivity
from pennyglow.wellbeing.labels import ConversationTopic


class Entry:
    """Entries are slotted dataclasses, which take a fifth of the memory of pydantic models."""

    __slots__ = ()
    __pydantic_config__ = ConfigDict(extra="forbid")


@dataclass(frozen=True, slots=True)
class Prompt(Entry):
    """The question or tip that ends a reply, with the statements that follow its answers."""

    text: str
    aspect: str | None = None  # Of the prompts that share an aspect, only one is asked.
    choices: dict[str, str] = field(default_factory=dict)  # Quick reply to statement.
    yes: str | None = None
    yes_if: PatternField | None = None  # A message without negation that means yes.
    no: str | None = None
    no_thread: str | None = None  # Continues after no, instead of this prompt's thread.
    answer: str | None = None  # Follows any message that has the form of an answer.
    answer_if: PatternField | None = None  # Restricts answer to messages that match.
    invitation: str | None = None  # Follows yes, and has no prompt after it.
    expects_name: bool = False  # "biscuit" is then a name and not a subject.
    expects_plot: bool = False  # A story or a lesson follows, so grim words are not bad news.
    expects_complaint: bool = False  # A dislike or a difficulty is a normal answer.
    expects_joke: bool = False  # The child's own joke follows, so any message is its answer.
    solution: str | None = None  # The punchline of a joke or the answer to a riddle.
    guess: PatternField | None = None
    suggestions: tuple[str, ...] = ()  # Quick replies that are matched like typed text.
    skip_if: PatternField | None = None  # Matched against all of the child's recent messages.
    activity: CompassActivity | None = None

    @property
    def quick_replies(self) -> tuple[str, ...]:
        if self.solution:
            return ("I don’t know",)
        return (*self.choices, *self.suggestions) or (
            ("Yes", "No") if self.yes or self.invitation else ()
        )


@dataclass(frozen=True, slots=True)
class Thread(Entry):
    """A subject of conversation. Its parent supplies prompts once its own are used."""

    name: str
    prompts: tuple[Prompt, ...]
    parent: str | None = None
    topic: ConversationTopic | None = None
    keywords: PatternField | None = None
    negative_thread: str | None = None  # Replaces this thread for bad news.
    tips: tuple[str, ...] = ()  # Answer "what should I do?", in order.
    is_difficult: bool = False
    is_general: bool = False  # Has no subject, so any keyword leaves it.
    is_incidental: bool = False  # Its keywords, such as "my mum", occur in any subject.
    is_series: bool = False  # Gives one random prompt per request, such as a joke.
    suggestions: tuple[str, ...] = ()  # Offered after each item of a series.
    rejection: PatternField | None = None  # Asks for a different item of a series.


@dataclass(frozen=True, slots=True)
class Intent(Entry):
    name: str
    match: PatternField
    replies: tuple[str, ...] = ()
    thread: str | None = None
    follows_keywords: bool = False  # Continues with the thread that the message names.
    is_casual: bool = False  # Never answers a watch message, because it approves or makes light.
    is_protective: bool = False  # A request or question that also suits a possible disclosure.
    is_good_news: bool = False  # A remark whose match is positive evidence by itself.
    needs_difficulty: bool = False  # Matches only in a difficult thread or a negative message.
    is_minor: bool = False  # A situation that is skipped in a story that ends well, or in fiction.
    only_in: tuple[str, ...] = ()  # Matches only in these threads and their descendants.
    keeps_thread: bool = False  # thread applies only if no more specific thread does.
    suggestions: tuple[str, ...] = ()
    activity: CompassActivity | None = None


@dataclass(frozen=True, slots=True)
class Vocabulary(Entry):
    yes: PatternField
    no: PatternField
    unsure: PatternField
    filler: PatternField
    laughter: PatternField
    amusement: PatternField
    activity: PatternField
    more: PatternField
    guess: PatternField
    solution_request: PatternField
    question: PatternField
    statement: PatternField
    clause: PatternField
    everyday_statement: PatternField
    concern: PatternField
    good_news: PatternField
    name: PatternField
    hedge: PatternField
    fiction: PatternField
    interest: PatternField
    news: PatternField
    answer_form: PatternField
    back_reference: PatternField
    personal_reference: PatternField
    tip_request: PatternField
    fact_request: PatternField
    preference: PatternField
    preference_question: PatternField
    direct_answer: PatternField
    implied_yes: PatternField
    non_answer: PatternField
    distress: PatternField
    distress_sign: PatternField
    topic_change: PatternField
    gibberish: PatternField
    feeling_question: PatternField
    existence_question: PatternField
    familiarity: PatternField
    further_question: PatternField
    hypothesis: PatternField
    indirect_question: PatternField
    third_person: PatternField
    complaint_exclusion: PatternField
    own_life: PatternField
    person: PatternField
    referral: PatternField


@dataclass(frozen=True, slots=True)
class AnswerType(Entry):
    """The form of answer that follows a form of question."""

    name: str
    question: PatternField
    answer: PatternField
    is_sufficient: bool = False


@dataclass(frozen=True, slots=True)
class Catalog(Entry):
    """Intents and threads are in order of precedence: by file name, then by position."""

    requests: tuple[Intent, ...]
    alert_reactions: tuple[Intent, ...]
    knowledge: tuple[Intent, ...]
    situations: tuple[Intent, ...]
    reactions: tuple[Intent, ...]
    questions: tuple[Intent, ...]
    remarks: tuple[Intent, ...]
    follow_ups: tuple[Intent, ...]
    neutral_follow_ups: tuple[Intent, ...]
    negative_follow_ups: tuple[Intent, ...]
    difficult_follow_ups: tuple[Intent, ...]
    threads: dict[str, Thread]
    phrases: dict[str, tuple[str, ...]]
    vocabulary: Vocabulary
    answer_types: tuple[AnswerType, ...]

    def list_ancestors(self, thread: Thread) -> list[Thread]:
        """Return thread, its parent, and so on."""
        parents = self.list_ancestors(self.threads[thread.parent]) if thread.parent else []
        return [thread, *parents]

    def is_within(self, thread: Thread, ancestor: Thread) -> bool:
        return any(candidate is ancestor for candidate in self.list_ancestors(thread))

    def is_related(self, thread: Thread, other_thread: Thread) -> bool:
        """Return whether one thread is the other or its ancestor."""
        return self.is_within(thread, other_thread) or self.is_within(other_thread, thread)


def _read_entries(path_pattern: str) -> Iterator[dict[str, Any]]:
    """Read lazily, so that only one parsed file is in memory during validation."""
    for path in sorted(DATA_DIRECTORY.glob(path_pattern)):
        for name, fields in read_data_file(path).items():
            yield {"name": name, **fields}


@cache
def load_catalog() -> Catalog:
    threads = TypeAdapter(list[Thread]).validate_python(_read_entries("threads/*.toml"))
    return TypeAdapter(Catalog).validate_python(
        {
            "requests": _read_entries("requests/*.toml"),
            "alert_reactions": _read_entries("alert_reactions.toml"),
            "situations": _read_entries("situations/*.toml"),
            "knowledge": _read_entries("knowledge.toml"),
            "reactions": _read_entries("reactions.toml"),
            "answer_types": _read_entries("answer_types.toml"),
            "questions": _read_entries("questions.toml"),
            "remarks": _read_entries("remarks/*.toml"),
            "follow_ups": _read_entries("follow_ups/light.toml"),
            "neutral_follow_ups": _read_entries("follow_ups/neutral.toml"),
            "negative_follow_ups": _read_entries("follow_ups/negative.toml"),
            "difficult_follow_ups": _read_entries("follow_ups/difficult.toml"),
            "threads": {thread.name: thread for thread in threads},
            "phrases": read_data_file("phrases.toml"),
            "vocabulary": read_data_file("vocabulary.toml"),
        }
    )
