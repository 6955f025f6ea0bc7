"""Whether a message answers the pending prompt, and the statement that then follows it."""

from pennyglow.compass.replies.dialogue.catalog import Prompt
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.patterns import compile_expression

MAX_ANSWER_WORD_COUNT = 14
STEM_LENGTH = 4
FUNCTION_WORD = compile_expression("<function_word>")


def is_answer(context: Context) -> bool:
    """Return whether the message has the form of an answer rather than of a new statement."""
    message, vocabulary = context.message, context.catalog.vocabulary
    prompt, words = context.pending_prompt, context.words
    if not (prompt or context.follows_open_question) or vocabulary.topic_change.match_text(words):
        return False
    if not message.is_clause or _find_choice(context) is not None:
        return True
    if prompt and prompt.answer_if and prompt.answer_if.match_text(words) and message.is_short:
        return True
    if vocabulary.news.match_text(words):
        return False
    if prompt and (prompt.yes or prompt.no) and _has_yes_or_no(context):
        return True
    return vocabulary.answer_form.match_text(words) or _repeats_question_word(context)


def select_answer_statement(context: Context) -> str | None:
    """Return the pending prompt's statement for the message, or None if none fits."""
    prompt, message = context.pending_prompt, context.message
    if prompt is None or message.is_watch or not is_answer(context):
        return None
    is_difficult = context.thread.is_difficult
    if not (message.is_everyday or is_difficult):
        return None
    words, vocabulary = context.words, context.catalog.vocabulary
    if (choice := _find_choice(context)) is not None:
        return choice
    if prompt.no and vocabulary.no.match_text(words):
        return prompt.no
    if prompt.yes and vocabulary.yes.match_text(words) and " but " not in words:
        return prompt.yes
    if vocabulary.non_answer.match_text(words):
        return None
    if prompt.answer_if:
        return prompt.answer if prompt.answer_if.match_text(words) else None
    if prompt.answer is None:
        return prompt.yes if vocabulary.implied_yes.match_text(words) else None
    is_safe = message.is_benign or (is_difficult and not message.is_clause)
    is_brief = len(words.split()) <= MAX_ANSWER_WORD_COUNT
    return prompt.answer if is_safe and is_brief and _has_expected_type(context, prompt) else None


def _has_yes_or_no(context: Context) -> bool:
    vocabulary = context.catalog.vocabulary
    return vocabulary.yes.match_text(context.words) or vocabulary.no.match_text(context.words)


def _find_choice(context: Context) -> str | None:
    """Select a choice by its last words: "a spender lol" selects "A spender"."""
    prompt, message = context.pending_prompt, context.message
    if prompt is None or "not" in context.words.split():
        return None
    word_count = 1 if message.is_short else 2
    statements = [
        statement
        for choice, statement in prompt.choices.items()
        if f" {' '.join(prepare_words(choice).split()[-word_count:])} " in f" {context.words} "
    ]
    return statements[0] if len(statements) == 1 else None


def _has_expected_type(context: Context, prompt: Prompt) -> bool:
    question = prompt.text.rpartition(". ")[2].lower()
    return all(
        answer_type.answer.match_text(context.words)
        for answer_type in context.catalog.answer_types
        if answer_type.question.match_text(question)
    )


def _repeats_question_word(context: Context) -> bool:
    """Return whether the message repeats a content word, as "he sleeps" does for "sleep?"."""
    question = prepare_words(context.reply_texts[-1].rpartition(". ")[2])
    return not _list_stems(question).isdisjoint(_list_stems(context.words))


def _list_stems(words: str) -> set[str]:
    content_words = FUNCTION_WORD.sub("", words).split()
    return {word[:STEM_LENGTH] for word in content_words if len(word) >= STEM_LENGTH}
