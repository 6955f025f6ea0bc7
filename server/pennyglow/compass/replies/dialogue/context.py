"""The state of a conversation, derived from the text of its recent turns."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from random import Random

from pennyglow.compass.replies.dialogue.catalog import Catalog, Intent, Prompt, Thread
from pennyglow.compass.replies.dialogue.clauses import remove_correction
from pennyglow.compass.replies.dialogue.history import (
    SUBJECT_LOOKBACK_MESSAGE_COUNT,
    THREAD_LOOKBACK_REPLY_COUNT,
    find_thread_state,
    list_recent_threads,
)
from pennyglow.compass.replies.dialogue.message import Message
from pennyglow.compass.replies.dialogue.normalization import prepare_history, prepare_words
from pennyglow.compass.replies.interface import MessageSender, ReplyRequest, Turn
from pennyglow.wellbeing.labels import MessageMood, RiskLevel

FEELING_QUESTION_INTERVAL = 3  # In replies.
# These bound the matching time. The classifier reads the whole message.
MAX_MATCHED_LENGTH = 240
EXCERPT_LENGTH = 90  # Of each end of a longer message.
MAX_MATCHED_HISTORY_LENGTH = 800
NEGATIVE_MOODS = {MessageMood.SAD, MessageMood.WORRIED, MessageMood.ANGRY}
SLOT = re.compile(r"\{(\w+)\}")


@dataclass(frozen=True)
class Context:
    catalog: Catalog
    random: Random
    text: str
    message: Message
    is_correction: bool
    follows_alert: bool
    previous_words: str  # The child's last few messages before this one.
    child_words: str  # The child's recent messages, including this one.
    turns: Sequence[Turn]
    reply_texts: Sequence[str]
    thread: Thread
    pending_prompt: Prompt | None

    @property
    def words(self) -> str:
        return self.message.words

    @property
    def follows_open_question(self) -> bool:
        """Return whether the last reply ended with a follow-up question instead of a prompt."""
        last_reply = self.reply_texts[-1] if self.reply_texts else ""
        is_open = last_reply.endswith(("?", *self.catalog.phrases["continuation"]))
        return self.pending_prompt is None and is_open

    @property
    def follows_referral(self) -> bool:
        """Return whether a recent message was watch, as its reply's referral shows."""
        recent_text = " ".join(self.reply_texts[-THREAD_LOOKBACK_REPLY_COUNT:])
        return any(phrase in recent_text for phrase in self.catalog.phrases["referral"])

    def find_interrupted_thread(self) -> Thread:
        """Return the light thread that preceded the current difficult one."""
        for thread in list_recent_threads(self.catalog, self.turns):
            if not (thread.is_difficult or thread.is_series or thread.is_general):
                return thread
        return self.catalog.threads["small_talk"]

    def find_origin_thread(self) -> Thread:
        """Return the descendant from which the current thread took over, or else that thread."""
        origin = self.thread
        for thread in list_recent_threads(self.catalog, self.turns):
            if not self.catalog.is_within(thread, origin):
                break
            origin = thread
        return origin

    def replace_words(self, words: str) -> "Context":
        """Return the context for one part of the message."""
        return replace(self, message=replace(self.message, words=words, has_question_mark=False))

    def find_intents(self, intents: Sequence[Intent], words: str = "") -> Iterator[Intent]:
        """Yield the intents of match_intents that have an unused reply."""
        matches = self.match_intents(intents, words)
        return (intent for intent in matches if self.find_unused(intent.replies))

    def match_intents(self, intents: Sequence[Intent], words: str = "") -> Iterator[Intent]:
        """Yield the intents that apply in this context and match words, or else the message."""
        words = words or self.words
        is_difficult = self.thread.is_difficult or self.message.is_negative
        thread_names = {thread.name for thread in self.catalog.list_ancestors(self.thread)}
        for intent in intents:
            if intent.needs_difficulty and not is_difficult:
                continue
            if intent.is_casual and self.message.is_watch:
                continue
            if intent.only_in and thread_names.isdisjoint(intent.only_in):
                continue
            if intent.match.match_text(words):
                yield intent

    def find_last_use(self, text: str) -> int:
        """Return the index of the latest reply that contains text, with any slot values, or -1."""
        literal = max(SLOT.split(text), key=len)
        indexes = (index for index, reply in enumerate(self.reply_texts) if literal in reply)
        return max(indexes, default=-1)

    def find_unused(self, texts: Sequence[str]) -> str:
        """Return the first unused text whose slots the message fills, or ""."""
        text = self._select_template(texts)
        return self.select_text([text]) if self.find_last_use(text) < 0 else ""

    def is_prompt_available(self, prompt: Prompt) -> bool:
        if self.find_last_use(prompt.text) >= 0 or self._repeats_feeling_question(prompt.text):
            return False
        if prompt.aspect and self._has_asked_about(prompt.aspect):
            return False
        return not (prompt.skip_if and prompt.skip_if.match_text(self.child_words))

    def select_text(self, texts: Sequence[str]) -> str:
        """Return the first unused text, or else the least recently used, with its slots filled."""
        template = self._select_template(texts)
        return SLOT.sub(lambda match: self.message.slot_values[match[1]], template)

    def select_phrase(self, group_name: str) -> str:
        phrases = self.catalog.phrases[group_name]
        return self.select_text(self.random.sample(phrases, len(phrases)))

    def _has_asked_about(self, aspect: str) -> bool:
        return any(
            prompt.aspect == aspect and self.find_last_use(prompt.text) >= 0
            for thread in self.catalog.threads.values()
            for prompt in thread.prompts
        )

    def _repeats_feeling_question(self, text: str) -> bool:
        """The many wordings of "How do you feel?" count as one for a few replies."""
        pattern = self.catalog.vocabulary.feeling_question
        recent_texts = self.reply_texts[-FEELING_QUESTION_INTERVAL:]
        return pattern.match_text(text) and any(map(pattern.match_text, recent_texts))

    def _select_template(self, texts: Sequence[str]) -> str:
        templates = (
            text
            for text in texts
            if all(slot in self.message.slot_values for slot in SLOT.findall(text))
            and not self._repeats_feeling_question(text)
        )
        return min(templates, key=self.find_last_use, default="")


def build_context(catalog: Catalog, request: ReplyRequest, random: Random) -> Context:
    turns = request.recent_turns
    child_texts = [turn.text for turn in turns if turn.sender is MessageSender.CHILD]
    history = " . ".join(child_texts)
    previous_text = " . ".join(child_texts[-SUBJECT_LOOKBACK_MESSAGE_COUNT:])
    all_words = prepare_words(_shorten_text(request.text))
    can_correct = bool(turns) and not request.follows_urgent_message
    words = remove_correction(all_words) if can_correct else all_words
    is_correction = words != all_words
    # A correction replaces the previous message, so that message and its reply set no state.
    thread, pending_prompt = find_thread_state(
        catalog, turns[:-2] if is_correction else turns, request.follows_urgent_message
    )
    return Context(
        catalog=catalog,
        random=random,
        text=request.text,
        message=Message(
            catalog,
            words,
            has_question_mark=request.text.rstrip().endswith("?"),
            has_negative_mood=request.classification.mood in NEGATIVE_MOODS,
            is_watch=request.classification.risk_level is RiskLevel.WATCH,
            is_shortened=len(request.text) > MAX_MATCHED_LENGTH,
        ),
        is_correction=is_correction,
        follows_alert=request.follows_urgent_message,
        previous_words=prepare_history(previous_text[-MAX_MATCHED_LENGTH:]),
        child_words=f"{prepare_history(history[-MAX_MATCHED_HISTORY_LENGTH:])} . {words}",
        turns=turns,
        reply_texts=[turn.text for turn in turns if turn.sender is MessageSender.COMPASS],
        thread=thread,
        pending_prompt=pending_prompt,
    )


def _shorten_text(text: str) -> str:
    """Keep both ends of a long text, since its news or question often comes last."""
    if len(text) <= MAX_MATCHED_LENGTH:
        return text
    beginning = text[:EXCERPT_LENGTH].rsplit(" ", 1)[0]
    ending = text[-EXCERPT_LENGTH:].split(" ", 1)[-1]
    return f"{beginning}. {ending}"
