"""The ways to answer a message. The first handler that returns a response wins."""

import re
from dataclasses import replace

from pennyglow.compass.replies.dialogue.answers import is_answer
from pennyglow.compass.replies.dialogue.arithmetic import solve_arithmetic
from pennyglow.compass.replies.dialogue.catalog import Intent
from pennyglow.compass.replies.dialogue.clauses import get_last_clause, split_trailing_question
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.questions import (
    handle_fact_request,
    handle_general_question,
    handle_knowledge,
    handle_question,
    handle_tip_request,
)
from pennyglow.compass.replies.dialogue.references import resolve_pronoun
from pennyglow.compass.replies.dialogue.response import (
    Response,
    answer_intent,
    continue_thread,
    get_menu,
)
from pennyglow.compass.replies.dialogue.routing import get_current_thread
from pennyglow.compass.replies.dialogue.sentiment import Sentiment, detect_sentiment
from pennyglow.compass.replies.dialogue.statements import handle_statement
from pennyglow.compass.replies.interface import CompassActivity

FINAL_QUESTION = re.compile(r"[^.!?]*\?$")


def select_response(context: Context) -> Response:
    response = (
        _handle_choice(context)
        or _handle_arithmetic(context)
        or _handle_two_parts(context)
        or _handle_single_part(context)
    )
    if context.is_correction:
        apology = context.select_phrase("correction")
        return replace(response, statement=f"{apology} {response.statement}".strip())
    return response


def _handle_single_part(context: Context) -> Response:
    for handler in (
        _handle_series,
        handle_fact_request,
        _handle_request,
        _handle_guess,
        _handle_own_joke,
        _handle_plot,
        handle_knowledge,
        handle_tip_request,
        handle_general_question,
        _handle_situation,
        handle_question,
        _handle_short_answer,
        _handle_complaint,
        _handle_reaction,
    ):
        if response := handler(context):
            return response
    return handle_statement(context)


def _handle_two_parts(context: Context) -> Response | None:
    """Answer both a statement and the question or request that follows it."""
    parts = split_trailing_question(context.words)
    if parts is None or context.thread.is_series:
        return None
    lead, tail = (context.replace_words(part) for part in parts)
    request = _find_request(context)
    if lead.message.is_question or (request and request is not _find_request(tail)):
        return None
    if _find_request(lead) or context.catalog.vocabulary.filler.match_text(lead.words):
        return None
    first = _handle_single_part(lead)
    thread = first.thread or context.thread
    second = _handle_single_part(replace(tail, thread=thread, pending_prompt=None))
    statement = f"{FINAL_QUESTION.sub('', first.statement)} {second.statement}".strip()
    if second.thread is None and thread.is_difficult and thread is not context.thread:
        return replace(second, statement=statement, thread=thread)
    # Only a prompt records the thread that the statement has entered.
    follow_up = second.follow_up if thread is context.thread else ""
    return replace(second, statement=statement, follow_up=follow_up)


def _handle_choice(context: Context) -> Response | None:
    choices = context.pending_prompt.choices if context.pending_prompt else {}
    for choice, statement in choices.items():
        if prepare_words(choice) == context.words:
            return continue_thread(context, statement)
    return None


def _handle_arithmetic(context: Context) -> Response | None:
    statement = None if context.message.is_watch else solve_arithmetic(context.text)
    return Response(statement) if statement else None


def _handle_series(context: Context) -> Response | None:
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
    request = _find_request(context)
    return request is not None and request.thread != context.thread.name


def _find_request(context: Context) -> Intent | None:
    for intent in context.catalog.requests:
        is_allowed = not (intent.is_casual and context.message.is_watch)
        if is_allowed and intent.match.match_text(context.words):
            return intent
    return None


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


def _handle_request(context: Context) -> Response | None:
    intent = _find_request(context) or _find_repeated_request(context)
    if intent is None:
        return None
    response = answer_intent(context, intent)
    if context.follows_alert and response.thread and response.thread.is_series:
        phrase = context.select_phrase("series_after_alert")
        return Response(phrase, activity=CompassActivity.BREATHING)
    return response


def _handle_guess(context: Context) -> Response | None:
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


def _handle_situation(context: Context) -> Response | None:
    words = context.words
    if not context.thread.is_difficult:  # A difficult thread already has its subject.
        words = resolve_pronoun(words, context.previous_words)
    for intent in context.find_intents(context.catalog.situations, words):
        if not (intent.is_minor and _is_harmless_story(context)):
            return answer_intent(context, intent)
    return None


def _is_harmless_story(context: Context) -> bool:
    """Return whether the message is hypothetical or fiction, ends well, or was asked for."""
    if context.thread.is_difficult and context.catalog.vocabulary.hypothesis.match_text(
        context.words
    ):
        return True
    if context.message.is_watch:
        return False
    last_clause = get_last_clause(context.words)
    ends_well = last_clause != context.words and detect_sentiment(last_clause) is Sentiment.POSITIVE
    return ends_well or context.message.is_fiction or _is_expected_complaint(context)


def _handle_own_joke(context: Context) -> Response | None:
    prompt = context.pending_prompt
    if prompt is None or not prompt.expects_joke or context.message.is_watch:
        return None
    if context.message.is_negative and _handle_situation(context):
        return None
    return continue_thread(context, prompt.answer or "")


def _handle_plot(context: Context) -> Response | None:
    prompt, message = context.pending_prompt, context.message
    if prompt is None or not prompt.expects_plot or message.is_watch or message.is_question:
        return None
    vocabulary = context.catalog.vocabulary
    if not message.is_clause or vocabulary.own_life.match_text(context.words):
        return None
    if vocabulary.non_answer.match_text(context.words):
        return None
    return continue_thread(context, prompt.answer or "")


def _handle_complaint(context: Context) -> Response | None:
    """Answer "yes really bad" after "Do you get nervous?" as an answer and not as bad news."""
    prompt, vocabulary = context.pending_prompt, context.catalog.vocabulary
    if prompt is None or not _is_expected_complaint(context):
        return None
    if vocabulary.no.match_text(context.words):
        statement = prompt.no
    elif vocabulary.yes.match_text(context.words):
        statement = prompt.yes
    else:
        statement = prompt.answer if is_answer(context) else None
    return continue_thread(context, statement) if statement else None


def _is_expected_complaint(context: Context) -> bool:
    prompt, message = context.pending_prompt, context.message
    if prompt is None or not prompt.expects_complaint or message.is_watch:
        return False
    return is_answer(context) and not context.catalog.vocabulary.complaint_exclusion.match_text(
        context.words
    )


def _handle_short_answer(context: Context) -> Response | None:
    """Answer a message that has no content of its own: yes, no, "idk" or gibberish."""
    words, prompt, vocabulary = context.words, context.pending_prompt, context.catalog.vocabulary
    if vocabulary.gibberish.match_text(words) or not words:
        return Response(context.select_phrase("gibberish"), suggestions=get_menu(context))
    if vocabulary.unsure.match_text(words):
        return continue_thread(context, context.select_phrase("unsure"))
    if not vocabulary.filler.match_text(words):
        return None
    if prompt and prompt.no and vocabulary.no.match_text(words):
        if prompt.no_thread and not context.message.is_negative and not context.follows_alert:
            return Response(prompt.no, context.catalog.threads[prompt.no_thread])
        return Response(prompt.no, get_current_thread(context))
    if prompt and prompt.invitation and vocabulary.yes.match_text(words):
        return Response(prompt.invitation)
    if prompt and prompt.yes and vocabulary.yes.match_text(words):
        return Response(prompt.yes, get_current_thread(context))
    return continue_thread(context, context.select_phrase("filler"))


def _handle_reaction(context: Context) -> Response | None:
    """Answer a form of message that has its own reply within the current thread."""
    if context.follows_alert:
        return None
    for intent in context.find_intents(context.catalog.reactions):
        is_for_difficulty = bool(intent.only_in) and context.thread.is_difficult
        if is_for_difficulty or not context.message.is_watch:
            return continue_thread(context, context.select_text(intent.replies))
    return None
