"""Recovers the current thread and the pending prompt from the text of the recent turns."""

from collections.abc import Sequence

from pennyglow.compass.replies.dialogue.catalog import Catalog, Prompt, Thread
from pennyglow.compass.replies.dialogue.message import Message
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.interface import MessageSender, Turn

SUBJECT_LOOKBACK_MESSAGE_COUNT = 3
THREAD_LOOKBACK_REPLY_COUNT = 8
MAX_SUBJECT_SEARCH_LENGTH = 80  # Bounds the matching time.


def find_thread_state(
    catalog: Catalog, turns: Sequence[Turn], follows_alert: bool
) -> tuple[Thread, Prompt | None]:
    """Return the current thread, and its prompt if that ends the last reply."""
    if turns and (state := _find_prompt(catalog, turns[-1])):
        return state
    if follows_alert:  # An earlier prompt may precede the urgent reply, and must not be resumed.
        return catalog.threads["after_alert"], None
    thread = catalog.threads["small_talk"]
    later_texts: list[str] = []
    for turn in reversed(turns[-2 * THREAD_LOOKBACK_REPLY_COUNT :]):
        if turn.sender is MessageSender.CHILD:
            later_texts.append(turn.text)
        elif state := _find_prompt(catalog, turn):
            # A series lasts only for the reply that gives the solution.
            thread = thread if state[0].is_series and len(later_texts) > 1 else state[0]
            break
    return _apply_later_subject(catalog, thread, later_texts), None


def list_recent_threads(catalog: Catalog, turns: Sequence[Turn]) -> list[Thread]:
    """Return the threads of the recent prompts, latest first."""
    recent_turns = reversed(turns[-2 * THREAD_LOOKBACK_REPLY_COUNT :])
    return [state[0] for turn in recent_turns if (state := _find_prompt(catalog, turn))]


def _find_prompt(catalog: Catalog, turn: Turn) -> tuple[Thread, Prompt] | None:
    if turn.sender is not MessageSender.COMPASS:
        return None
    for thread in catalog.threads.values():
        for prompt in thread.prompts:
            if turn.text.endswith(prompt.text):
                return thread, prompt
    return None


def _apply_later_subject(catalog: Catalog, thread: Thread, later_texts: list[str]) -> Thread:
    """A follow-up question records no thread, so later_texts, which are latest first, do."""
    if thread.is_difficult:
        return thread
    for index, text in enumerate(later_texts[:SUBJECT_LOOKBACK_MESSAGE_COUNT]):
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
                if thread.is_general and index == len(later_texts) - 1:
                    return named_thread
            elif not (named_thread.is_difficult or is_third_person):
                return named_thread
    return thread
