"""The ways to answer a message. The first handler that returns a response wins."""

from pennyglow.compass.replies.dialogue.arithmetic import solve_arithmetic
from pennyglow.compass.replies.dialogue.catalog import Intent, Thread
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.references import resolve_pronoun
from pennyglow.compass.replies.dialogue.response import Response, continue_thread
from pennyglow.compass.replies.dialogue.routing import (
    can_enter_thread,
    get_current_thread,
    route_intent,
    route_message,
)
from pennyglow.compass.replies.dialogue.sentiment import get_last_clause, prepare_words
from pennyglow.compass.replies.dialogue.statements import handle_statement
from pennyglow.compass.replies.interface import CompassActivity


def select_response(context: Context) -> Response:
    for handler in (
        _handle_choice,
        _handle_arithmetic,
        _handle_series,
        _handle_request,
        _handle_guess,
        _handle_situation,
        _handle_own_joke,
        _handle_question,
        _handle_short_answer,
        _handle_typed_choice,
        _handle_remark,
    ):
        if response := handler(context):
            return response
    return handle_statement(context)


def _handle_choice(context: Context) -> Response | None:
    choices = context.pending_prompt.choices if context.pending_prompt else {}
    for choice, statement in choices.items():
        if prepare_words(choice) == context.words:
            return continue_thread(context, statement)
    return None


def _handle_arithmetic(context: Context) -> Response | None:
    statement = None if context.is_watch else solve_arithmetic(context.text)
    return Response(statement) if statement else None


def _handle_series(context: Context) -> Response | None:
    """Give the next joke, riddle or fact, or acknowledge a reaction to the last one."""
    thread, prompt, vocabulary = context.thread, context.pending_prompt, context.catalog.vocabulary
    if not thread.is_series or context.is_watch:
        return None
    if prompt and (prompt.solution or prompt.choices):
        return None
    is_rejected = thread.rejection and thread.rejection.match_text(context.words)
    if is_rejected or vocabulary.more.match_text(context.words):
        return Response("", thread)
    if context.is_short and vocabulary.laughter.match_text(context.words):
        return Response(context.select_phrase("series_reaction"), thread)
    return None


def _handle_request(context: Context) -> Response | None:
    for intent in context.catalog.requests:
        if intent.match.match_text(context.words) and not (intent.is_casual and context.is_watch):
            response = _answer_intent(context, intent)
            if context.follows_alert and response.thread and response.thread.is_series:
                phrase = context.select_phrase("series_after_alert")
                return Response(phrase, activity=CompassActivity.BREATHING)
            return response
    return None


def _handle_guess(context: Context) -> Response | None:
    prompt = context.pending_prompt
    if prompt is None or prompt.solution is None or context.is_watch:
        return None
    vocabulary = context.catalog.vocabulary
    if prompt.guess and prompt.guess.match_text(context.words):
        phrase = context.select_phrase("correct_guess")
    elif vocabulary.solution_request.match_text(context.words):
        phrase = ""
    elif context.is_short and not context.has_concern:
        phrase = context.select_phrase("wrong_guess")
    else:
        return None
    return Response(f"{phrase} {prompt.solution}".strip(), suggestions=context.thread.suggestions)


def _handle_situation(context: Context) -> Response | None:
    words = context.words
    if not context.thread.is_difficult:  # A difficult thread already has its subject.
        words = resolve_pronoun(words, context.previous_words)
    intent = next(context.find_intents(context.catalog.situations, words), None)
    return _answer_intent(context, intent) if intent else None


def _handle_own_joke(context: Context) -> Response | None:
    prompt = context.pending_prompt
    if prompt is None or not prompt.expects_joke or context.is_negative:
        return None
    return continue_thread(context, prompt.answer or "")


def _handle_short_answer(context: Context) -> Response | None:
    words, prompt, vocabulary = context.words, context.pending_prompt, context.catalog.vocabulary
    if not context.is_short and not (prompt and _is_plain_answer(context)):
        return None
    if vocabulary.gibberish.match_text(words) or not words:
        return Response(context.select_phrase("gibberish"), suggestions=_get_menu(context))
    if vocabulary.unsure.match_text(words):
        return continue_thread(context, context.select_phrase("unsure"))
    if prompt and prompt.no and vocabulary.no.match_text(words):
        if prompt.no_thread and not context.is_negative and not context.follows_alert:
            return Response(prompt.no, context.catalog.threads[prompt.no_thread])
        return Response(prompt.no, _route_answer(context))
    if prompt and prompt.invitation and vocabulary.yes.match_text(words) and context.is_short:
        return Response(prompt.invitation)
    if prompt and prompt.yes and vocabulary.yes.match_text(words):
        return Response(prompt.yes, _route_answer(context))
    if vocabulary.filler.match_text(words):
        return continue_thread(context, context.select_phrase("filler"))
    return None


def _is_plain_answer(context: Context) -> bool:
    """Return whether a long yes or no adds no news that the prompt's statement would ignore."""
    return context.is_benign or (context.thread.is_difficult and not context.is_negative)


def _handle_typed_choice(context: Context) -> Response | None:
    """Select a choice by its last words: "a spender lol" selects "A spender"."""
    prompt = context.pending_prompt
    if prompt is None or context.is_watch or "not" in context.words.split():
        return None
    if context.is_clause and not _is_plain_answer(context):
        return None
    word_count = 1 if context.is_short and not context.is_clause else 2
    statements = [
        statement
        for choice, statement in prompt.choices.items()
        if f" {' '.join(prepare_words(choice).split()[-word_count:])} " in f" {context.words} "
    ]
    return continue_thread(context, statements[0]) if len(statements) == 1 else None


def _handle_question(context: Context) -> Response | None:
    """Decline a question that no request answers, in words that fit its form."""
    if not context.is_question:
        return None
    if intent := next(context.find_intents(context.catalog.questions), None):
        return _answer_intent(context, intent)
    is_personal = context.is_watch or context.thread.is_difficult
    phrase = context.select_phrase("unknown_personal" if is_personal else "unknown")
    return Response(phrase, suggestions=_get_menu(context) if context.thread.is_general else ())


def _handle_remark(context: Context) -> Response | None:
    if context.has_concern:
        return None
    is_single_clause = get_last_clause(context.words) == context.words
    for intent in context.find_intents(context.catalog.remarks):
        if not (context.is_benign or (intent.is_good_news and is_single_clause)):
            continue
        thread = route_intent(context, intent)
        if thread is None and not context.thread.is_difficult:
            return Response(context.select_text(intent.replies), route_message(context))
        if thread and can_enter_thread(context, thread):
            return _answer_intent(context, intent)
    return None


def _answer_intent(context: Context, intent: Intent) -> Response:
    statement = context.select_text(intent.replies)
    return Response(statement, route_intent(context, intent), intent.activity, intent.suggestions)


def _route_answer(context: Context) -> Thread:
    return get_current_thread(context) if context.is_short else route_message(context)


def _get_menu(context: Context) -> tuple[str, ...]:
    is_light = not (context.thread.is_difficult or context.is_watch or context.follows_alert)
    return context.catalog.phrases["menu"] if is_light else ()
