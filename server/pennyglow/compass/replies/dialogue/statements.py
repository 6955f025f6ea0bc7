"""Responses to a message that is no request, question or listed situation.

A reply chosen by the message's content fits whether or not the message answers the pending
prompt, so remarks and comments take precedence over that prompt's statement.
"""

from pennyglow.compass.replies.dialogue.answers import (
    is_answer,
    is_plain_answer,
    select_answer_statement,
)
from pennyglow.compass.replies.dialogue.catalog import Intent, Thread
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.references import find_noun_phrase
from pennyglow.compass.replies.dialogue.response import Response, continue_thread
from pennyglow.compass.replies.dialogue.routing import (
    find_story_thread,
    get_current_thread,
    route_message,
    route_remark,
)

MAX_GOOD_NEWS_WORD_COUNT = 12
MAX_BARE_ANSWER_WORD_COUNT = 3


def handle_statement(context: Context) -> Response:
    thread = route_message(context)
    return (
        _handle_remark(context)
        or _handle_subject(context, thread)
        or _handle_answer(context, thread)
        or _handle_story(context, thread)
    )


def _handle_remark(context: Context) -> Response | None:
    message = context.message
    if message.has_concern or context.follows_alert or _is_name(context):
        return None
    is_hedged = context.catalog.vocabulary.hedge.match_text(context.words)
    is_brief = message.word_count <= MAX_GOOD_NEWS_WORD_COUNT
    is_simple = is_brief and message.is_single_clause
    for intent in context.find_intents(context.catalog.remarks):
        if not (message.is_benign or (intent.is_good_news and is_simple and not is_hedged)):
            continue
        thread = route_remark(context, intent)
        if not thread.is_difficult:
            statement = context.select_text(intent.replies)
            needs_question = thread.name == "small_talk" and not statement.endswith("?")
            follow_up = _select_story_question(context) if needs_question else ""
            return Response(statement, thread, follow_up=follow_up)
    return None


def _handle_subject(context: Context, thread: Thread) -> Response | None:
    """Comment on a listed subject that is the point of the message, not a detail of a story."""
    message, catalog = context.message, context.catalog
    if thread.is_difficult or not message.is_benign or _is_name(context):
        return None
    is_interest = message.is_single_clause and catalog.vocabulary.interest.match_text(context.words)
    if not (is_interest or (message.is_short and not message.is_clause)):
        return None
    # "a cat with wings" is about more than cats, so the prompt's statement fits it better.
    if message.word_count > MAX_BARE_ANSWER_WORD_COUNT and select_answer_statement(context):
        return None
    for subject in message.subjects:
        is_relevant = catalog.is_related(thread, catalog.threads[subject.thread_name])
        if is_relevant and context.find_last_use(subject.comment) < 0:
            return Response(subject.comment, thread)
    return None


def _handle_answer(context: Context, thread: Thread) -> Response | None:
    prompt, statement = context.pending_prompt, select_answer_statement(context)
    if prompt is None or statement is None:
        return None
    if thread.is_difficult and not context.thread.is_difficult:
        return None
    if not thread.is_difficult and statement == prompt.answer:
        statement = f"{_select_echo(context)} {statement}".strip()
    if thread is get_current_thread(context):
        return continue_thread(context, statement)
    return Response(statement, thread)


def _handle_story(context: Context, thread: Thread) -> Response:
    """Acknowledge the message, then follow the child's lead or else return to the thread."""
    message = context.message
    acknowledgement = _select_acknowledgement(context, thread)
    intent = next(context.find_intents(_list_follow_ups(context, thread)), None)
    if intent:
        intent_thread = route_remark(context, intent)
        if intent_thread is not thread:
            return Response(acknowledgement, intent_thread)
        text = context.select_text(intent.replies)
        if not text.endswith("?") and (thread.is_difficult or message.is_everyday):
            return Response(text, thread)
        has_own_statement = ". " in text or "! " in text or not text.endswith("?")
        return Response("" if has_own_statement else acknowledgement, thread, follow_up=text)
    if context.follows_alert:
        return Response(acknowledgement, thread)
    if thread.is_difficult:
        follow_up = _select_continuation(context) if _is_digression(context) else ""
        return Response(acknowledgement, thread, follow_up=follow_up)
    if _is_possible_answer(context, thread):
        return Response(acknowledgement, find_story_thread(context, thread))
    # A light prompt would ignore a clause that may be bad news, or a story that the child began.
    is_rated = message.is_everyday or is_plain_answer(context)
    is_unrated = not is_rated and (message.is_clause or message.is_negative)
    is_interest = context.catalog.vocabulary.interest.match_text(context.words)
    is_aside = not (is_answer(context) or is_interest or message.is_positive)
    is_story = message.is_clause and (is_aside or _has_no_subject(thread))
    if is_unrated or is_story:
        return Response(acknowledgement, thread, follow_up=_select_continuation(context))
    return Response(acknowledgement, find_story_thread(context, thread))


def _select_acknowledgement(context: Context, thread: Thread) -> str:
    message = context.message
    if thread.is_difficult:
        return context.select_phrase("sympathy" if message.shows_distress else "listening")
    if message.is_negative and not message.is_fiction:
        return context.select_phrase("setback")
    if message.is_benign and context.catalog.vocabulary.amusement.match_text(context.words):
        return context.select_phrase("amusement")
    if message.is_positive:
        return context.select_phrase("good_news")
    if message.is_benign and is_answer(context):
        return _select_echo(context) or context.select_phrase("interest")
    return context.select_phrase("neutral")


def _select_echo(context: Context) -> str:
    """Return "Ah, a castle." for a bare answer that is a listed noun, or else ""."""
    noun_phrase = None if context.message.is_clause else find_noun_phrase(context.words)
    if noun_phrase is None or _is_name(context) or context.find_last_use(f", {noun_phrase}.") >= 0:
        return ""
    is_bare_singular = " " not in noun_phrase and not noun_phrase.endswith("s")
    if is_bare_singular or context.message.word_count > MAX_BARE_ANSWER_WORD_COUNT:
        return ""
    return f"{context.select_phrase('echo')} {noun_phrase}."


def _select_story_question(context: Context) -> str:
    if not context.message.is_clause:
        return ""
    intents = context.find_intents(context.catalog.follow_ups)
    texts = (context.select_text(intent.replies) for intent in intents)
    questions = (text.rpartition(". ")[2] for text in texts if text.endswith("?"))
    return context.find_unused(list(questions)) or context.select_phrase("continuation")


def _select_continuation(context: Context) -> str:
    """Ask for more, naming the subject of the sentence if it is a listed person or pet."""
    named_phrases = context.catalog.phrases["named_continuation"]
    return context.find_unused(named_phrases) or context.select_phrase("continuation")


def _list_follow_ups(context: Context, thread: Thread) -> tuple[Intent, ...]:
    """Return the follow-ups that suit the message, or none if a prompt of thread suits better."""
    catalog, message = context.catalog, context.message
    if context.follows_alert:
        return ()
    if thread.is_difficult:
        if not context.thread.is_difficult:
            return ()
        neutral_follow_ups = catalog.neutral_follow_ups if _is_digression(context) else ()
        return (*catalog.difficult_follow_ups, *neutral_follow_ups)
    if context.thread.is_difficult:  # Only a prompt records that the difficult thread has ended.
        return catalog.follow_ups if _has_no_subject(thread) else ()
    if message.is_negative and not message.is_fiction:
        return catalog.negative_follow_ups
    is_own_news = catalog.vocabulary.statement.match_text(context.words)
    if _is_possible_answer(context, thread) and not (is_own_news or _has_no_subject(thread)):
        return ()
    if not message.is_benign:
        return () if is_plain_answer(context) else catalog.neutral_follow_ups
    is_new_interest = thread is not get_current_thread(context) and (
        catalog.vocabulary.preference.match_text(context.words)
    )
    is_finished = not message.is_clause or (context.follows_open_question and message.is_positive)
    if not _has_no_subject(thread) and (is_new_interest or is_finished):
        return ()
    return (*catalog.follow_ups, *catalog.neutral_follow_ups)


def _is_possible_answer(context: Context, thread: Thread) -> bool:
    """Return whether a sentence of no known form is best taken as the last question's answer."""
    message, vocabulary = context.message, context.catalog.vocabulary
    if thread is not context.thread or message.has_concern:
        return False
    if context.follows_open_question:  # A second general question in a row adds nothing.
        return not _has_no_subject(thread) or _follows_continuation(context)
    if context.pending_prompt is None:
        return False
    is_about_person = "person" in message.slot_values or vocabulary.person.match_text(context.words)
    return not (is_about_person or vocabulary.news.match_text(context.words))


def _follows_continuation(context: Context) -> bool:
    return context.reply_texts[-1].endswith(context.catalog.phrases["continuation"])


def _is_digression(context: Context) -> bool:
    """Return whether the next prompt of a difficult thread would talk over new information."""
    message = context.message
    is_new = message.is_clause and not message.is_negative and not is_answer(context)
    has_own_subject = (
        any(not thread.is_incidental for thread in message.named_threads)
        or "person" in message.slot_values
        or context.catalog.vocabulary.news.match_text(context.words)
    )
    is_interrupting = context.thread.is_difficult and context.pending_prompt is not None
    return is_new and has_own_subject and is_interrupting


def _has_no_subject(thread: Thread) -> bool:
    return thread.name in ("small_talk", "day")


def _is_name(context: Context) -> bool:
    prompt = context.pending_prompt
    return prompt is not None and prompt.expects_name and not context.message.is_clause
