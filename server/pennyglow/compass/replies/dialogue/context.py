"""The state of a conversation, derived from the text of its recent turns."""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from random import Random

from pennyglow.compass.replies.dialogue.catalog import Catalog, Intent, Prompt, Thread
from pennyglow.compass.replies.dialogue.clauses import remove_correction
from pennyglow.compass.replies.dialogue.message import Message
from pennyglow.compass.replies.dialogue.normalization import prepare_history, prepare_words
from pennyglow.compass.replies.interface import MessageSender, ReplyRequest, Turn
from pennyglow.wellbeing.labels import MessageMood, RiskLevel

SUBJECT_LOOKBACK_MESSAGE_COUNT = 3
THREAD_LOOKBACK_REPLY_COUNT = 8
FEELING_QUESTION_INTERVAL = 3  # In replies.
# These three bound the matching time. The classifier reads the whole message.
MAX_MATCHED_LENGTH = 240
MAX_MATCHED_HISTORY_LENGTH = 800
MAX_SUBJECT_SEARCH_LENGTH = 80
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
        for reply_text in reversed(self.reply_texts[-THREAD_LOOKBACK_REPLY_COUNT:]):
            found = _find_prompt(self.catalog, reply_text)
            if found and not (found[0].is_difficult or found[0].is_series or found[0].is_general):
                return found[0]
        return self.catalog.threads["small_talk"]

    def replace_words(self, words: str) -> "Context":
        """Return the context for one part of the message."""
        return replace(self, message=replace(self.message, words=words, has_question_mark=False))

    def find_intents(self, intents: Sequence[Intent], words: str = "") -> Iterator[Intent]:
        """Yield the intents that match words, or else the message, and have an unused reply."""
        is_difficult = self.thread.is_difficult or self.message.is_negative
        thread_names = {thread.name for thread in self.catalog.list_ancestors(self.thread)}
        for intent in intents:
            if intent.needs_difficulty and not is_difficult:
                continue
            if intent.only_in and thread_names.isdisjoint(intent.only_in):
                continue
            if intent.match.match_text(words or self.words) and self.find_unused(intent.replies):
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
    all_words = prepare_words(request.text[:MAX_MATCHED_LENGTH])
    words = remove_correction(all_words) if turns else all_words
    is_correction = words != all_words
    # A correction replaces the previous message, so that message and its reply set no state.
    is_rewound = is_correction and not request.follows_urgent_message
    thread, pending_prompt = _find_thread(
        catalog, turns[:-2] if is_rewound else turns, request.follows_urgent_message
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
        ),
        is_correction=is_correction,
        follows_alert=request.follows_urgent_message,
        previous_words=prepare_history(previous_text[-MAX_MATCHED_LENGTH:]),
        child_words=f"{prepare_history(history[-MAX_MATCHED_HISTORY_LENGTH:])} . {words}",
        reply_texts=[turn.text for turn in turns if turn.sender is MessageSender.COMPASS],
        thread=thread,
        pending_prompt=pending_prompt,
    )


def _find_thread(
    catalog: Catalog, turns: Sequence[Turn], follows_alert: bool
) -> tuple[Thread, Prompt | None]:
    """Return the current thread, and its prompt if that ends the last reply."""
    if follows_alert:  # An earlier prompt may precede the urgent reply, and must not be resumed.
        found = _find_prompt(catalog, turns[-1].text) if turns else None
        return found or (catalog.threads["after_alert"], None)
    thread = catalog.threads["small_talk"]
    later_texts: list[str] = []
    for distance, turn in enumerate(reversed(turns[-2 * THREAD_LOOKBACK_REPLY_COUNT :])):
        if turn.sender is MessageSender.CHILD:
            later_texts.append(turn.text)
        elif found := _find_prompt(catalog, turn.text):
            if distance == 0:
                return found
            # A series lasts only for the reply that gives the solution.
            thread = thread if found[0].is_series and len(later_texts) > 1 else found[0]
            break
    return _apply_later_subject(catalog, thread, later_texts), None


def _find_prompt(catalog: Catalog, reply_text: str) -> tuple[Thread, Prompt] | None:
    for thread in catalog.threads.values():
        for prompt in thread.prompts:
            if reply_text.endswith(prompt.text):
                return thread, prompt
    return None


def _apply_later_subject(catalog: Catalog, thread: Thread, later_texts: list[str]) -> Thread:
    """A follow-up question records no thread, so the statements since the last prompt do."""
    if thread.is_difficult:
        return thread
    for text in later_texts[:SUBJECT_LOOKBACK_MESSAGE_COUNT]:
        message = Message(catalog, prepare_words(text[:MAX_SUBJECT_SEARCH_LENGTH]))
        if message.is_question or not message.is_clause:
            continue
        if not (thread.is_general or catalog.vocabulary.statement.match_text(message.words)):
            continue
        is_third_person = catalog.vocabulary.third_person.match_text(message.words)
        for named_thread in message.named_threads:
            if catalog.is_within(thread, named_thread):
                return thread
            if named_thread.is_incidental:
                if thread.is_general and text is later_texts[-1]:
                    return named_thread
            elif not (named_thread.is_difficult or is_third_person):
                return named_thread
    return thread
