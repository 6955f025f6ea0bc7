"""Responses to a message that matches no intent."""

from pennyglow.compass.replies.dialogue.catalog import Intent, Prompt, Thread
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.references import find_noun_phrase, find_own_subject
from pennyglow.compass.replies.dialogue.response import Response, continue_thread
from pennyglow.compass.replies.dialogue.routing import get_current_thread, route_message
from pennyglow.compass.replies.dialogue.sentiment import Sentiment

MAX_ANSWER_WORD_COUNT = 10


def handle_statement(context: Context) -> Response:
    """Acknowledge the message, then follow the child's lead or else return to the thread."""
    thread, prompt = route_message(context), context.pending_prompt
    is_same_thread = thread is get_current_thread(context)
    answer = _select_answer(context, prompt) if prompt and is_same_thread else None
    follow_up = _select_follow_up(context, thread)
    if prompt and answer is not None and (prompt.answer_if or not follow_up):
        return continue_thread(context, answer)
    acknowledgement = _select_acknowledgement(context, thread)
    if follow_up:
        return Response(f"{acknowledgement} {follow_up}", thread, has_prompt=False)
    return Response(acknowledgement, thread)


def _select_answer(context: Context, prompt: Prompt) -> str | None:
    """Return prompt's statement for the message, or None if the message is not its answer."""
    words, vocabulary = context.words, context.catalog.vocabulary
    if context.is_watch or vocabulary.non_answer.match_text(words):
        return None
    if prompt.answer_if:
        is_safe = context.is_benign or context.thread.is_difficult or not context.is_clause
        return prompt.answer if is_safe and prompt.answer_if.match_text(words) else None
    if not context.is_benign or len(words.split()) > MAX_ANSWER_WORD_COUNT:
        return None
    if prompt.answer is None:
        return prompt.yes if vocabulary.implied_yes.match_text(words) else None
    return None if vocabulary.statement.match_text(words) else prompt.answer


def _select_acknowledgement(context: Context, thread: Thread) -> str:
    if thread.is_difficult:
        return context.select_phrase("sympathy" if context.is_negative else "listening")
    if context.is_negative:
        return context.select_phrase("setback")
    if not context.is_benign:
        return context.select_phrase("neutral")
    noun_phrase = find_noun_phrase(context.words)
    if noun_phrase and context.find_last_use(f", {noun_phrase}.") < 0:
        return f"{context.select_phrase('echo')} {noun_phrase}."
    is_positive = context.sentiment is Sentiment.POSITIVE
    return context.select_phrase("good_news" if is_positive else "neutral")


def _select_follow_up(context: Context, thread: Thread) -> str:
    """Return a question about what the child just said, or "" if the thread should move on."""
    intents = _list_follow_ups(context, thread)
    intent = next(context.find_intents(intents), None)
    if intent:
        return context.select_text(intent.replies)
    # A light prompt would ignore a clause that may be bad news.
    is_unrated_news = not context.is_benign and (context.is_clause or context.is_negative)
    has_no_subject = thread.is_general or (thread.is_incidental and thread is not context.thread)
    is_answer = context.pending_prompt is not None and context.pending_prompt.answer is not None
    is_story = context.is_clause and has_no_subject and not is_answer
    if intents and not thread.is_difficult and (is_unrated_news or is_story):
        return _select_continuation(context)
    return ""


def _select_continuation(context: Context) -> str:
    """Ask for more, naming the subject of the message if it is a listed word."""
    subject = find_own_subject(context.words)
    if subject and context.find_last_use(f" {subject}.") < 0:
        return f"{context.select_phrase('subject_continuation')} {subject}."
    return context.select_phrase("continuation")


def _list_follow_ups(context: Context, thread: Thread) -> tuple[Intent, ...]:
    """Return the follow-ups that suit the message, or none if a prompt of thread suits better."""
    catalog = context.catalog
    is_same_thread = thread is get_current_thread(context)
    if context.follows_alert:
        return ()
    if thread.is_difficult:
        # Alternate with the thread's prompts, which hold the practical steps.
        return catalog.difficult_follow_ups if is_same_thread and context.pending_prompt else ()
    if context.is_negative:
        return catalog.negative_follow_ups
    if not context.is_benign:
        return catalog.neutral_follow_ups
    if is_same_thread or (context.is_clause and thread.is_incidental):
        return catalog.follow_ups
    return ()
