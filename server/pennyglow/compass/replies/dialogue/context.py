"""The state of a conversation, derived from the text of its recent turns."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import cached_property
from random import Random

from pennyglow.compass.replies.dialogue.catalog import Catalog, Intent, Prompt, Thread
from pennyglow.compass.replies.dialogue.sentiment import (
    Sentiment,
    detect_sentiment,
    get_last_clause,
    prepare_words,
)
from pennyglow.compass.replies.interface import MessageSender, ReplyRequest
from pennyglow.wellbeing.labels import MessageMood, RiskLevel

MAX_SHORT_ANSWER_WORD_COUNT = 5
MAX_EVERYDAY_STATEMENT_WORD_COUNT = 8
SUBJECT_LOOKBACK_MESSAGE_COUNT = 3
THREAD_LOOKBACK_REPLY_COUNT = 8
# These two bound the matching time. The classifier reads the whole message.
MAX_MATCHED_LENGTH = 240
MAX_MATCHED_HISTORY_LENGTH = 800
NEGATIVE_MOODS = {MessageMood.SAD, MessageMood.WORRIED, MessageMood.ANGRY}


@dataclass(frozen=True)
class Context:
    catalog: Catalog
    random: Random
    text: str
    words: str
    sentiment: Sentiment
    has_negative_mood: bool
    is_watch: bool
    follows_alert: bool
    previous_words: str  # The child's last few messages before this one.
    child_words: str  # The child's recent messages, including this one.
    reply_texts: Sequence[str]
    thread: Thread
    pending_prompt: Prompt | None

    @property
    def is_short(self) -> bool:
        return len(self.words.split()) <= MAX_SHORT_ANSWER_WORD_COUNT

    @property
    def is_negative(self) -> bool:
        return self.is_watch or self.sentiment is Sentiment.NEGATIVE

    @cached_property
    def is_clause(self) -> bool:
        return self.catalog.vocabulary.clause.match_text(self.words)

    @cached_property
    def is_question(self) -> bool:
        """Return whether the message has the form of a question. "pizza?" is an answer."""
        has_question_mark = self.text.rstrip().endswith("?") and not self.is_short
        return has_question_mark or self.catalog.vocabulary.question.match_text(self.words)

    @cached_property
    def has_concern(self) -> bool:
        """Return whether the message has any sign of bad news, however weak."""
        if self.is_negative or self.has_negative_mood:
            return True
        return self.catalog.vocabulary.concern.match_text(self.words)

    @cached_property
    def is_benign(self) -> bool:
        """Return whether a cheerful reply is safe. The last clause needs positive evidence."""
        if self.has_concern:
            return False
        if not self.is_clause:
            return True
        clause = get_last_clause(self.words)
        if detect_sentiment(clause) is Sentiment.POSITIVE:
            return True
        is_brief = len(clause.split()) <= MAX_EVERYDAY_STATEMENT_WORD_COUNT
        return is_brief and self.catalog.vocabulary.everyday_statement.match_text(clause)

    def find_intents(self, intents: Sequence[Intent], words: str = "") -> Iterator[Intent]:
        """Yield the intents that match words, or else the message, and have an unused reply."""
        is_difficult = self.thread.is_difficult or self.is_negative
        for intent in intents:
            if intent.needs_difficulty and not is_difficult:
                continue
            if intent.match.match_text(words or self.words) and any(
                self.find_last_use(reply) < 0 for reply in intent.replies
            ):
                yield intent

    def find_last_use(self, text: str) -> int:
        """Return the index of the latest reply that contains text, or -1."""
        indexes = (index for index, reply in enumerate(self.reply_texts) if text in reply)
        return max(indexes, default=-1)

    def is_prompt_available(self, prompt: Prompt) -> bool:
        return self.find_last_use(prompt.text) < 0 and not (
            prompt.skip_if and prompt.skip_if.match_text(self.child_words)
        )

    def select_text(self, texts: Sequence[str]) -> str:
        """Return the first unused text, or else the least recently used."""
        return min(texts, key=self.find_last_use, default="")

    def select_phrase(self, group_name: str) -> str:
        phrases = self.catalog.phrases[group_name]
        return self.select_text(self.random.sample(phrases, len(phrases)))


def build_context(catalog: Catalog, request: ReplyRequest, random: Random) -> Context:
    turns = request.recent_turns
    reply_texts = [turn.text for turn in turns if turn.sender is MessageSender.COMPASS]
    child_texts = [turn.text for turn in turns if turn.sender is MessageSender.CHILD]
    history = " . ".join(child_texts)
    previous_text = " . ".join(child_texts[-SUBJECT_LOOKBACK_MESSAGE_COUNT:])
    words = prepare_words(request.text[:MAX_MATCHED_LENGTH])
    thread, pending_prompt = _find_thread(catalog, reply_texts, request.follows_urgent_message)
    return Context(
        catalog=catalog,
        random=random,
        text=request.text,
        words=words,
        sentiment=detect_sentiment(words),
        has_negative_mood=request.classification.mood in NEGATIVE_MOODS,
        is_watch=request.classification.risk_level is RiskLevel.WATCH,
        follows_alert=request.follows_urgent_message,
        previous_words=prepare_words(previous_text[-MAX_MATCHED_LENGTH:]),
        child_words=f"{prepare_words(history[-MAX_MATCHED_HISTORY_LENGTH:])} . {words}",
        reply_texts=reply_texts,
        thread=thread,
        pending_prompt=pending_prompt,
    )


def _find_thread(
    catalog: Catalog, reply_texts: Sequence[str], follows_alert: bool
) -> tuple[Thread, Prompt | None]:
    """Return the thread of the latest prompt, and that prompt if it ends the last reply."""
    # After an alert, an earlier prompt may precede the urgent reply and so must not be resumed.
    lookback_count = 1 if follows_alert else THREAD_LOOKBACK_REPLY_COUNT
    for distance, reply_text in enumerate(reversed(reply_texts[-lookback_count:])):
        for thread in catalog.threads.values():
            for prompt in thread.prompts:
                if reply_text.endswith(prompt.text):
                    return thread, prompt if distance == 0 else None
    return catalog.threads["after_alert" if follows_alert else "small_talk"], None
