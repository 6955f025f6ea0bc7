"""Responses to a question that no request answers: a fact, a tip, or an honest refusal."""

from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.response import Response, answer_intent, get_menu
from pennyglow.compass.replies.dialogue.routing import find_named_thread, get_current_thread


def handle_fact_request(context: Context) -> Response | None:
    """Answer "tell me about sharks" with the listed fact on that subject."""
    if context.message.is_watch:
        return None
    vocabulary = context.catalog.vocabulary
    if vocabulary.fact_request.match_text(context.words) and (fact := _find_fact(context)):
        return Response(fact, find_named_thread(context))
    if vocabulary.familiarity.match_text(context.words):
        comments = [subject.comment for subject in context.message.subjects]
        if comment := context.find_unused(comments):
            statement = f"{context.select_phrase('familiarity')} {comment}"
            return Response(statement, find_named_thread(context))
    return None


def handle_knowledge(context: Context) -> Response | None:
    message = context.message
    if message.is_watch or (message.is_clause and not message.is_question):
        return None
    intent = next(context.match_intents(context.catalog.knowledge), None)
    return answer_intent(context, intent) if intent else None


def handle_tip_request(context: Context) -> Response | None:
    """Answer "what should I do?" with the next tip of the thread or its ancestors."""
    if not context.catalog.vocabulary.tip_request.match_text(context.words):
        return None
    thread = get_current_thread(context)
    if context.message.is_watch and not thread.is_difficult:
        return None
    if not thread.is_difficult:
        thread = find_named_thread(context) or thread
    is_unchanged = thread is context.thread and thread.name != "small_talk"
    tip_thread = context.find_origin_thread() if is_unchanged else thread
    tips = [tip for ancestor in context.catalog.list_ancestors(tip_thread) for tip in ancestor.tips]
    tip = context.find_unused(tips)
    if not tip:
        return None
    if thread is not context.thread and not thread.is_difficult:
        return Response(tip, thread)
    return Response(tip, thread, follow_up=context.select_phrase("tip_check"))


def handle_general_question(context: Context) -> Response | None:
    """Keep "why are dogs scared of fireworks" from matching the child's own situations."""
    is_personal = context.catalog.vocabulary.personal_reference.match_text(context.words)
    return None if is_personal or context.message.is_watch else handle_question(context)


def handle_question(context: Context) -> Response | None:
    """Decline a question in words that fit its form, and offer a fact on its subject."""
    if not context.message.is_question:
        return None
    is_indirect = context.catalog.vocabulary.indirect_question.match_text(context.words)
    if is_indirect and context.pending_prompt and not context.message.has_question_mark:
        return None
    for intent in context.find_intents(context.catalog.questions):
        if intent.is_protective or not context.message.is_watch:
            return answer_intent(context, intent)
    is_personal = context.catalog.vocabulary.personal_reference.match_text(context.words)
    if context.message.is_watch or (is_personal and context.thread.is_difficult):
        return Response(context.select_phrase("unknown_personal"))
    is_serious = is_personal or context.thread.is_difficult or context.message.has_concern
    if not is_serious and (fact := _find_fact(context)):
        return Response(f"{context.select_phrase('related_fact')} {fact}")
    suggestions = get_menu(context) if context.thread.is_general else ()
    return Response(context.select_phrase("unknown"), suggestions=suggestions)


def handle_question_after_alert(context: Context) -> Response | None:
    """Refer any question to an adult, since advice for everyday trouble could be unsafe."""
    is_question = context.message.is_question
    return Response(context.select_phrase("unknown_after_alert")) if is_question else None


def _find_fact(context: Context) -> str:
    subjects = context.message.subjects
    return context.find_unused([subject.comment for subject in subjects if subject.is_fact])
