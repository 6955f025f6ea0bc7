"""Responses to a message that matches a listed request, situation or reaction."""

from pennyglow.compass.replies.dialogue.answers import is_expected_complaint
from pennyglow.compass.replies.dialogue.catalog import Intent
from pennyglow.compass.replies.dialogue.clauses import get_last_clause
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.references import resolve_pronoun
from pennyglow.compass.replies.dialogue.response import Response, answer_intent, continue_thread
from pennyglow.compass.replies.dialogue.sentiment import Sentiment, detect_sentiment
from pennyglow.compass.replies.interface import CompassActivity


def find_request(context: Context) -> Intent | None:
    """Return the first matching request. In a long watch message, a match is often accidental."""
    requests = context.match_intents(context.catalog.requests)
    if context.message.is_watch and not context.message.is_short:
        return next((intent for intent in requests if intent.is_protective), None)
    return next(requests, None)


def _find_repeated_request(context: Context) -> Intent | None:
    """Return the request that the last reply answered, for "how do I get one?" about it."""
    if not (context.reply_texts and context.message.is_question):
        return None
    if not context.catalog.vocabulary.further_question.match_text(context.words):
        return None
    for intent in context.catalog.requests:
        if context.reply_texts[-1] in intent.replies and context.find_unused(intent.replies):
            return intent
    return None


def handle_request(context: Context) -> Response | None:
    intent = find_request(context) or _find_repeated_request(context)
    if intent is None:
        return None
    response = answer_intent(context, intent)
    if context.follows_alert and response.thread and response.thread.is_series:
        phrase = context.select_phrase("series_after_alert")
        return Response(phrase, activity=CompassActivity.BREATHING)
    return response


def handle_situation(context: Context) -> Response | None:
    words = context.words
    if not context.thread.is_difficult:  # A difficult thread already has its subject.
        words = resolve_pronoun(words, context.previous_words)
    for intent in context.find_intents(context.catalog.situations, words):
        if not (intent.is_minor and _is_harmless_story(context)):
            return answer_intent(context, intent)
    return None


def _is_harmless_story(context: Context) -> bool:
    """Return whether the message is hypothetical or fiction, ends well, or was asked for."""
    is_hypothetical = context.catalog.vocabulary.hypothesis.match_text(context.words)
    if is_hypothetical and context.thread.is_difficult:
        return True
    if context.message.is_watch:
        return False
    last_clause = get_last_clause(context.words)
    ends_well = last_clause != context.words and detect_sentiment(last_clause) is Sentiment.POSITIVE
    return ends_well or context.message.is_fiction or is_expected_complaint(context)


def handle_reaction(context: Context) -> Response | None:
    """Answer a form of message that has its own reply within the current thread."""
    for intent in context.find_intents(context.catalog.reactions):
        is_for_difficulty = bool(intent.only_in) and context.thread.is_difficult
        if is_for_difficulty or not context.message.is_watch:
            return continue_thread(context, context.select_text(intent.replies))
    return None


def handle_alert_reaction(context: Context) -> Response | None:
    """Answer what children often say after an urgent reply, such as "it was a joke"."""
    intent = next(context.match_intents(context.catalog.alert_reactions), None)
    return answer_intent(context, intent) if intent else None
