"""Responses within jokes, riddles, facts and ideas."""

from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.intents import find_request, handle_situation
from pennyglow.compass.replies.dialogue.response import Response, continue_thread


def handle_series(context: Context) -> Response | None:
    """Give the next joke, riddle or fact, or acknowledge a reaction to the last one."""
    thread, prompt, vocabulary = context.thread, context.pending_prompt, context.catalog.vocabulary
    if not thread.is_series or context.message.is_watch:
        return None
    if (prompt and (prompt.solution or prompt.choices)) or _is_other_request(context):
        return None
    is_rejected = thread.rejection and thread.rejection.match_text(context.words)
    if is_rejected or vocabulary.more.match_text(context.words):
        return Response("", thread)
    if context.message.is_short and vocabulary.laughter.match_text(context.words):
        return Response(context.select_phrase("series_reaction"), thread)
    return None


def _is_other_request(context: Context) -> bool:
    request = find_request(context)
    return request is not None and request.thread != context.thread.name


def handle_guess(context: Context) -> Response | None:
    prompt, message = context.pending_prompt, context.message
    if prompt is None or prompt.solution is None or message.is_watch:
        return None
    vocabulary = context.catalog.vocabulary
    is_guess = vocabulary.guess.match_text(context.words) or not message.is_clause
    if prompt.guess and prompt.guess.match_text(context.words):
        phrase = context.select_phrase("correct_guess")
    elif vocabulary.solution_request.match_text(context.words):
        phrase = ""
    elif is_guess and not (message.is_negative and vocabulary.distress.match_text(context.words)):
        phrase = context.select_phrase("wrong_guess")
    else:
        return None
    return Response(f"{phrase} {prompt.solution}".strip(), suggestions=context.thread.suggestions)


def handle_own_joke(context: Context) -> Response | None:
    prompt = context.pending_prompt
    if prompt is None or not prompt.expects_joke or context.message.is_watch:
        return None
    if context.message.is_negative and handle_situation(context):
        return None
    return continue_thread(context, prompt.answer or "")
