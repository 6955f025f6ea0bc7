"""Which thread a message belongs to."""

from pennyglow.compass.replies.dialogue.catalog import Intent, Thread
from pennyglow.compass.replies.dialogue.context import Context


def route_message(context: Context) -> Thread:
    """Return the thread that continues after a message that matched no intent."""
    threads = context.catalog.threads
    keyword_thread = _find_keyword_thread(context, context.words)
    thread = get_current_thread(context)
    is_current = keyword_thread in context.catalog.list_ancestors(thread)
    if keyword_thread and not is_current and can_enter_thread(context, keyword_thread):
        thread = keyword_thread
    if thread.is_difficult or not context.is_negative:
        is_recovered = context.catalog.vocabulary.preference.match_text(context.words)
        is_vague = thread.is_difficult and thread.is_general
        return threads["small_talk"] if is_vague and is_recovered else thread
    # A mild word such as "boring" does not turn a light conversation into a difficult one.
    is_distressed = context.catalog.vocabulary.distress.match_text(context.words)
    if context.is_watch or (is_distressed and (context.is_clause or thread.is_general)):
        return threads[(keyword_thread or thread).negative_thread or "support"]
    return thread


def route_intent(context: Context, intent: Intent) -> Thread | None:
    if intent.follows_keywords:
        return _find_keyword_thread(context, context.words) or get_current_thread(context)
    if intent.thread is None:
        return None
    threads = context.catalog.threads
    thread = threads[intent.thread]
    if context.is_watch and not (thread.is_difficult or thread.is_series):
        return threads[thread.negative_thread or "support"]
    if not intent.keeps_thread:
        return thread
    is_fragment = context.is_short and not context.is_clause
    if context.thread.is_difficult and (is_fragment or not context.thread.is_general):
        return context.thread
    keyword_thread = _find_keyword_thread(context, context.words)
    if thread.is_general and keyword_thread and keyword_thread.is_incidental:
        return threads[keyword_thread.negative_thread or thread.name]
    return thread


def get_current_thread(context: Context) -> Thread:
    """Return the thread that continues if the message names no subject."""
    thread = context.thread
    if thread.is_series:  # A series continues only on request.
        return context.catalog.threads["small_talk"]
    if thread.is_general and not (thread.is_difficult or context.pending_prompt):
        # A follow-up question records no thread, so previous messages supply the subject.
        previous_thread = _find_keyword_thread(context, context.previous_words)
        if previous_thread and not (previous_thread.is_incidental or previous_thread.is_difficult):
            return previous_thread
    return thread


def can_enter_thread(context: Context, thread: Thread) -> bool:
    """Distinguish a change of subject from a keyword that is part of an answer."""
    current_thread = get_current_thread(context)
    vocabulary = context.catalog.vocabulary
    if vocabulary.topic_change.match_text(context.words):
        return True
    if current_thread.is_difficult:
        if context.is_negative:
            return current_thread.is_general and thread.negative_thread is not None
        is_subject = current_thread.is_general or not thread.is_incidental
        return is_subject and context.is_benign and vocabulary.statement.match_text(context.words)
    if current_thread.is_general or _is_related(context, thread):
        return True
    if current_thread.is_incidental and context.is_clause and not thread.is_incidental:
        return True
    return not thread.is_incidental and vocabulary.statement.match_text(context.words)


def _is_related(context: Context, thread: Thread) -> bool:
    """Return whether thread is the current thread, its ancestor or its descendant."""
    list_ancestors = context.catalog.list_ancestors
    return any(
        ancestor is other_thread
        for first_thread, other_thread in ((thread, context.thread), (context.thread, thread))
        for ancestor in list_ancestors(first_thread)
    )


def _find_keyword_thread(context: Context, words: str) -> Thread | None:
    """Return the thread whose keywords occur in words, preferring a related thread."""
    threads = [
        thread
        for thread in context.catalog.threads.values()
        if thread.keywords and thread.keywords.match_text(words)
    ]
    if not context.thread.is_general:
        threads = [thread for thread in threads if _is_related(context, thread)] or threads
    return next(iter(threads), None)
