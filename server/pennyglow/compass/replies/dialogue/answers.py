"""Whether a message answers the pending prompt, and the statement that then follows it."""

import re

from pennyglow.compass.replies.dialogue.catalog import AnswerType
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.patterns import compile_expression

MAX_ANSWER_WORD_COUNT = 14
MAX_FRAGMENT_WORD_COUNT = 9
STEM_LENGTH = 4
CHOICE_PRONOUNS = ("it", "them", "me")
SENTENCE_END = re.compile("[.!] ")
FUNCTION_WORD = compile_expression("<function_word>")


def is_answer(context: Context) -> bool:
    """Return whether the message has the form of an answer rather than of a new statement."""
    message, vocabulary = context.message, context.catalog.vocabulary
    prompt, words = context.pending_prompt, context.words
    if not (prompt or context.follows_open_question) or vocabulary.topic_change.match_text(words):
        return False
    is_fragment = not message.is_clause and message.word_count <= MAX_FRAGMENT_WORD_COUNT
    if is_fragment or _implies_yes(context) or find_choice(context) is not None:
        return True
    is_expected = prompt and prompt.answer_if and prompt.answer_if.match_text(words)
    if is_expected and context.thread.is_difficult and not message.is_negative:
        return True
    if prompt and (prompt.yes or prompt.no) and _has_yes_or_no(context):
        return True
    if vocabulary.news.match_text(words):
        return False
    if is_expected and "person" not in message.slot_values and not message.named_threads:
        return True
    if vocabulary.answer_form.match_text(words) or _has_sufficient_type(context):
        return True
    is_on_subject = all(
        thread.is_incidental or context.catalog.is_related(thread, context.thread)
        for thread in message.named_threads
    )
    return is_on_subject and "person" not in message.slot_values and _repeats_question_word(context)


def is_plain_answer(context: Context) -> bool:
    """Return whether the message answers a question and shows no sign of bad news.

    The question is then evidence of a harmless subject, unless the answer is about a person.
    """
    message = context.message
    if message.has_concern or not is_answer(context):
        return False
    prompt = context.pending_prompt
    if prompt and prompt.expects_name and context.catalog.vocabulary.name.match_text(context.words):
        return True
    is_expected = prompt and prompt.answer_if and prompt.answer_if.match_text(context.words)
    if is_expected and "person" not in message.slot_values:
        return True
    is_about_person = context.catalog.vocabulary.person.match_text(context.words)
    return message.is_everyday or not is_about_person or _has_sufficient_type(context)


def is_expected_complaint(context: Context) -> bool:
    """Return whether the message is a dislike or a difficulty that the pending prompt asked for."""
    prompt, vocabulary = context.pending_prompt, context.catalog.vocabulary
    if prompt is None or not prompt.expects_complaint or context.message.is_watch:
        return False
    return is_answer(context) and not vocabulary.complaint_exclusion.match_text(context.words)


def select_answer_statement(context: Context) -> str | None:
    """Return the pending prompt's statement for the message, or None if none fits."""
    prompt, message = context.pending_prompt, context.message
    if prompt is None or message.is_watch or not is_answer(context):
        return None
    is_difficult = context.thread.is_difficult
    if not (is_difficult or is_plain_answer(context)):
        return None
    words, vocabulary = context.words, context.catalog.vocabulary
    if (choice := find_choice(context)) is not None:
        return choice
    if prompt.no and vocabulary.no.match_text(words):
        return prompt.no
    if prompt.yes and vocabulary.yes.match_text(words) and " but " not in words:
        return prompt.yes
    if _implies_yes(context):
        return prompt.yes
    if vocabulary.non_answer.match_text(words):
        return None
    if prompt.yes and _has_sufficient_type(context) and message.is_everyday:
        return prompt.yes
    if prompt.answer_if:
        return prompt.answer if prompt.answer_if.match_text(words) else None
    if prompt.answer is None:
        # "a bigger room" answers "Is there anything good about it?" with yes.
        is_example = vocabulary.existence_question.match_text(prompt.text) and message.is_benign
        is_implied = not message.is_clause and vocabulary.implied_yes.match_text(words)
        return prompt.yes if is_example or (is_implied and message.is_short) else None
    is_plain = is_plain_answer(context) and not vocabulary.hedge.match_text(words)
    is_safe = is_plain or (is_difficult and not message.is_clause)
    is_brief = message.word_count <= MAX_ANSWER_WORD_COUNT
    if prompt.expects_name and not vocabulary.name.match_text(words):
        return None
    return prompt.answer if is_safe and is_brief and _has_required_type(context) else None


def _has_yes_or_no(context: Context) -> bool:
    vocabulary = context.catalog.vocabulary
    return vocabulary.yes.match_text(context.words) or vocabulary.no.match_text(context.words)


def _implies_yes(context: Context) -> bool:
    prompt, vocabulary = context.pending_prompt, context.catalog.vocabulary
    if prompt is None or prompt.yes_if is None or vocabulary.hedge.match_text(context.words):
        return False
    message = context.message
    if message.is_negative or message.word_count > MAX_FRAGMENT_WORD_COUNT:
        return False
    is_direct = not message.is_clause or vocabulary.direct_answer.match_text(context.words)
    return is_direct and prompt.yes_if.match_text(context.words)


def find_choice(context: Context) -> str | None:
    """Select a choice by its last words: "a spender lol" selects "A spender"."""
    prompt, message = context.pending_prompt, context.message
    if prompt is None or "not" in context.words.split():
        return None
    word_count = 1 if message.is_short else 2
    statements = [
        statement
        for choice, statement in prompt.choices.items()
        if f" {_get_choice_ending(choice, word_count)} " in f" {context.words} "
    ]
    return statements[0] if len(statements) == 1 else None


def _get_choice_ending(choice: str, word_count: int) -> str:
    """Return the last word_count words of choice, or two if it ends in a pronoun: "keep it"."""
    tokens = prepare_words(choice).split()
    return " ".join(tokens[-2:] if tokens[-1] in CHOICE_PRONOUNS else tokens[-word_count:])


def _list_answer_types(context: Context, *, is_sufficient: bool) -> list[AnswerType]:
    question = _get_last_question(context).lower()
    return [
        answer_type
        for answer_type in context.catalog.answer_types
        if answer_type.is_sufficient is is_sufficient and answer_type.question.match_text(question)
    ]


def _has_required_type(context: Context) -> bool:
    answer_types = _list_answer_types(context, is_sufficient=False)
    return all(answer_type.answer.match_text(context.words) for answer_type in answer_types)


def _has_sufficient_type(context: Context) -> bool:
    answer_types = _list_answer_types(context, is_sufficient=True)
    return any(answer_type.answer.match_text(context.words) for answer_type in answer_types)


def _get_last_question(context: Context) -> str:
    return SENTENCE_END.split(context.reply_texts[-1])[-1]


def _repeats_question_word(context: Context) -> bool:
    """Return whether the message repeats a content word, as "he sleeps" does for "sleep?"."""
    question = prepare_words(_get_last_question(context))
    vocabulary = context.catalog.vocabulary
    if vocabulary.preference_question.match_text(question) and (
        vocabulary.preference.match_text(context.words)
    ):
        return True
    return not _list_stems(question).isdisjoint(_list_stems(context.words))


def _list_stems(words: str) -> set[str]:
    content_words = FUNCTION_WORD.sub("", words).split()
    return {word[:STEM_LENGTH] for word in content_words if len(word) >= STEM_LENGTH}
