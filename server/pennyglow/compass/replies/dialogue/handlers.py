"""The order of the handlers. The first handler that returns a response wins."""

import re
from dataclasses import replace

from pennyglow.compass.replies.dialogue.arithmetic import solve_arithmetic
from pennyglow.compass.replies.dialogue.clauses import split_trailing_question
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.intents import (
    find_request,
    handle_alert_reaction,
    handle_reaction,
    handle_request,
    handle_situation,
)
from pennyglow.compass.replies.dialogue.prompts import (
    handle_choice,
    handle_complaint,
    handle_plot,
    handle_short_answer,
)
from pennyglow.compass.replies.dialogue.questions import (
    handle_fact_request,
    handle_general_question,
    handle_knowledge,
    handle_question,
    handle_question_after_alert,
    handle_tip_request,
)
from pennyglow.compass.replies.dialogue.response import (
    Response,
)
from pennyglow.compass.replies.dialogue.series import handle_guess, handle_own_joke, handle_series
from pennyglow.compass.replies.dialogue.statements import handle_statement

FINAL_QUESTION = re.compile(r"[^.!?]*\?$")
HANDLERS = (
    handle_series,
    handle_fact_request,
    handle_request,
    handle_guess,
    handle_own_joke,
    handle_plot,
    handle_knowledge,
    handle_tip_request,
    handle_general_question,
    handle_situation,
    handle_question,
    handle_short_answer,
    handle_complaint,
    handle_reaction,
)
# Situations, tips and reactions assume everyday trouble: "he said sorry" is good news only there.
HANDLERS_AFTER_ALERT = (
    handle_alert_reaction,
    handle_request,
    handle_knowledge,
    handle_question_after_alert,
    handle_short_answer,
)


def select_response(context: Context) -> Response:
    response = (
        handle_choice(context)
        or _handle_arithmetic(context)
        or _handle_two_parts(context)
        or _handle_single_part(context)
    )
    if context.is_correction:
        apology = context.select_phrase("correction")
        return replace(response, statement=f"{apology} {response.statement}".strip())
    return response


def _handle_single_part(context: Context) -> Response:
    for handler in HANDLERS_AFTER_ALERT if context.follows_alert else HANDLERS:
        if response := handler(context):
            return response
    return handle_statement(context)


def _handle_two_parts(context: Context) -> Response | None:
    """Answer both a statement and the question or request that follows it."""
    parts = split_trailing_question(context.words)
    is_serious = context.message.is_watch or context.follows_alert
    if parts is None or context.thread.is_series or is_serious:
        return None
    statement_context, question_context = (context.replace_words(part) for part in parts)
    if not _is_independent_statement(statement_context):
        return None
    request = find_request(context)
    if request and request is not find_request(question_context):
        return None
    first = _handle_single_part(statement_context)
    thread = first.thread or context.thread
    second = _handle_single_part(replace(question_context, thread=thread, pending_prompt=None))
    statement = f"{FINAL_QUESTION.sub('', first.statement).rstrip()} {second.statement}".strip()
    if second.thread is None and thread.is_difficult and thread is not context.thread:
        return replace(second, statement=statement, thread=thread)
    # Only a prompt records the thread that the statement has entered.
    follow_up = second.follow_up if thread is context.thread else ""
    return replace(second, statement=statement, follow_up=follow_up)


def _is_independent_statement(context: Context) -> bool:
    is_filler = context.catalog.vocabulary.filler.match_text(context.words)
    return not (is_filler or context.message.is_question or find_request(context))


def _handle_arithmetic(context: Context) -> Response | None:
    if context.message.is_watch or context.message.is_shortened:
        return None
    statement = solve_arithmetic(context.text)
    return Response(statement) if statement else None
