"""Responses to a message in a form that the pending prompt expects."""

from pennyglow.compass.replies.dialogue.answers import find_choice, is_answer, is_expected_complaint
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.response import (
    Response,
    continue_thread,
    get_menu,
)
from pennyglow.compass.replies.dialogue.routing import get_current_thread


def handle_choice(context: Context) -> Response | None:
    choices = context.pending_prompt.choices if context.pending_prompt else {}
    for choice, statement in choices.items():
        if prepare_words(choice) == context.words:
            return continue_thread(context, statement)
    return _handle_dilemma_choice(context)


def _handle_dilemma_choice(context: Context) -> Response | None:
    """Take "dragon" for a choice and not for a change of subject."""
    message = context.message
    if not context.thread.is_series or message.is_clause or message.has_concern:
        return None
    statement = find_choice(context)
    return continue_thread(context, statement) if statement else None


def handle_plot(context: Context) -> Response | None:
    prompt, message = context.pending_prompt, context.message
    if prompt is None or not prompt.expects_plot or message.is_watch or message.is_question:
        return None
    vocabulary = context.catalog.vocabulary
    if not message.is_clause or vocabulary.own_life.match_text(context.words):
        return None
    if vocabulary.non_answer.match_text(context.words):
        return None
    return continue_thread(context, prompt.answer or "")


def handle_complaint(context: Context) -> Response | None:
    """Answer "yes really bad" after "Do you get nervous?" as an answer and not as bad news."""
    prompt, vocabulary = context.pending_prompt, context.catalog.vocabulary
    if prompt is None or not is_expected_complaint(context):
        return None
    if vocabulary.no.match_text(context.words):
        statement = prompt.no
    elif vocabulary.yes.match_text(context.words):
        statement = prompt.yes
    else:
        statement = prompt.answer if is_answer(context) else None
    return continue_thread(context, statement) if statement else None


def handle_short_answer(context: Context) -> Response | None:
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
