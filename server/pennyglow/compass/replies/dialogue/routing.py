"""Which thread a message belongs to."""

from pennyglow.compass.replies.dialogue.answers import is_answer
from pennyglow.compass.replies.dialogue.catalog import Intent, Thread
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.message import Message


def route_message(context: Context) -> Thread:
    """Return the thread that continues after a message that matched no intent."""
    threads, message = context.catalog.threads, context.message
    vocabulary = context.catalog.vocabulary
    named_thread = find_named_thread(context)
    thread = get_current_thread(context)
    if named_thread and _can_enter_thread(context, named_thread):
        thread = thread if context.catalog.is_within(thread, named_thread) else named_thread
    elif _is_topic_change(context):
        thread = threads["small_talk"]
    elif _has_recovered(context):
        thread = context.find_interrupted_thread()
    if thread.is_difficult or not message.is_negative or message.is_fiction:
        return thread
    # A mild word such as "boring" does not turn a light conversation into a difficult one.
    is_distressed = vocabulary.distress.match_text(context.words)
    if message.is_watch and not message.shows_distress:  # A specific prompt would be a guess.
        return threads["support"]
    if message.is_watch or (is_distressed and (message.is_clause or thread.is_general)):
        return _get_negative_thread(context, named_thread or thread)
    return thread


def route_intent(context: Context, intent: Intent) -> Thread | None:
    """Return the thread that continues after a request or a situation."""
    message = context.message
    if intent.follows_keywords:
        return find_named_thread(context) or get_current_thread(context)
    if intent.thread is None:
        return None
    thread = context.catalog.threads[intent.thread]
    if message.is_watch and not (thread.is_difficult or thread.is_series):
        return _get_negative_thread(context, thread)
    if not intent.keeps_thread:
        return thread
    is_fragment = message.is_short and not message.is_clause
    if context.thread.is_difficult and (is_fragment or not context.thread.is_general):
        return context.thread
    named_thread = find_named_thread(context)
    if thread.name == "support" and named_thread and named_thread.is_incidental:
        return _get_negative_thread(context, named_thread)
    return thread


def route_remark(context: Context, intent: Intent) -> Thread:
    """Return the thread that continues after a remark or a follow-up question."""
    thread = route_message(context)
    if intent.thread is None:
        return thread
    intent_thread = context.catalog.threads[intent.thread]
    if not _can_enter_thread(context, intent_thread):
        return thread
    if context.catalog.is_within(thread, intent_thread) and not intent_thread.is_general:
        return thread
    has_subject = not (thread.is_general or thread.is_incidental or thread.is_difficult)
    return thread if intent.keeps_thread and has_subject else intent_thread


def get_current_thread(context: Context) -> Thread:
    """Return the thread that continues if the message names no subject."""
    # A series continues only on request.
    return context.catalog.threads["small_talk"] if context.thread.is_series else context.thread


def find_named_thread(context: Context) -> Thread | None:
    """Return the thread that the message names, preferring one related to the current thread."""
    threads = context.message.named_threads
    if context.pending_prompt and context.pending_prompt.expects_name and is_answer(context):
        return None
    if not (context.thread.is_general or context.thread.is_incidental):
        related = [other for other in threads if context.catalog.is_related(context.thread, other)]
        threads = related or threads
    return next(iter(threads), None)


def find_story_thread(context: Context, thread: Thread) -> Thread:
    """Replace small_talk, whose prompts change the subject, with a thread of the last messages."""
    is_story = context.follows_open_question and context.message.is_clause
    if thread.name != "small_talk" or not (is_story and context.message.is_everyday):
        return thread
    for message in (context.message, Message(context.catalog, context.previous_words)):
        for named_thread in message.named_threads:
            if not (named_thread.is_difficult or message.has_concern):
                return named_thread
    return thread


def _can_enter_thread(context: Context, thread: Thread) -> bool:
    """Distinguish a change of subject from a keyword that is part of an answer."""
    current_thread, message = get_current_thread(context), context.message
    vocabulary = context.catalog.vocabulary
    if vocabulary.topic_change.match_text(context.words):
        return True
    if current_thread.is_difficult:
        if message.is_negative:
            return current_thread.is_general and thread.negative_thread is not None
        return not thread.is_incidental and _is_light_statement(context)
    is_statement = vocabulary.statement.match_text(context.words)
    if current_thread.is_general:
        # A person or a meal in the answer to a follow-up question is a detail of the story.
        is_detail = thread.is_incidental and context.follows_open_question
        return not (is_detail or _is_about_someone_else(context, thread))
    if context.catalog.is_related(current_thread, thread):
        return True
    if not is_statement or is_answer(context) or _is_about_someone_else(context, thread):
        return False
    if thread.is_incidental:
        return current_thread.is_incidental or vocabulary.news.match_text(context.words)
    return not vocabulary.back_reference.match_text(context.words)


def _is_about_someone_else(context: Context, thread: Thread) -> bool:
    """Return whether thread's subject is another person's, as in "he will chew my lego"."""
    is_third_person = context.catalog.vocabulary.third_person.match_text(context.words)
    return is_third_person and not thread.is_incidental and not context.message.is_negative


def _is_topic_change(context: Context) -> bool:
    """Return whether the message starts a subject that has no thread."""
    vocabulary, message = context.catalog.vocabulary, context.message
    if context.follows_alert or (context.thread.is_difficult and message.has_concern):
        return False
    if vocabulary.topic_change.match_text(context.words):
        return True
    is_preference = context.thread.is_general and vocabulary.preference.match_text(context.words)
    is_good_news = message.is_positive and vocabulary.news.match_text(context.words)
    is_light = (is_preference or is_good_news) and _is_light_statement(context)
    return context.thread.is_difficult and is_light


def _has_recovered(context: Context) -> bool:
    """Return whether a light message ends a passing upset, one that had no watch message."""
    thread, message = context.thread, context.message
    if not (thread.is_difficult and thread.is_general and message.is_benign):
        return False
    if context.follows_alert or context.follows_referral:
        return False
    if context.pending_prompt and context.pending_prompt.answer and is_answer(context):
        return False
    if message.is_positive:
        return message.is_clause
    has_light_subject = not context.find_interrupted_thread().is_general
    is_about_person = context.catalog.vocabulary.back_reference.match_text(context.words)
    return message.is_clause and has_light_subject and not is_about_person


def _is_light_statement(context: Context) -> bool:
    """Return whether the message is light and stands alone, so it can end a difficult thread."""
    vocabulary, words = context.catalog.vocabulary, context.words
    prompt = context.pending_prompt
    return (
        context.message.is_benign
        and vocabulary.statement.match_text(words)
        and not vocabulary.back_reference.match_text(words)
        and not (prompt and prompt.answer and is_answer(context))
    )


def _get_negative_thread(context: Context, thread: Thread) -> Thread:
    """Return the difficult thread that replaces thread or its nearest ancestor."""
    names = (ancestor.negative_thread for ancestor in context.catalog.list_ancestors(thread))
    name = next(filter(None, names), "support")
    # Advice on losing a game would trivialize a watch message.
    is_too_light = context.message.is_watch and name == "setback"
    return context.catalog.threads["support" if is_too_light else name]
