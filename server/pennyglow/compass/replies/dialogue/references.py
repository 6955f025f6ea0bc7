"""The people, pets and things that a message refers to."""

import re

from pennyglow.compass.replies.dialogue.patterns import compile_expression

PRONOUN = compile_expression("he|she")
REFERENT = compile_expression("(?:my|our) (?:\\w+ )?(?:<pet>|<sibling>|<relative>|<friend>)")
# Only words of the data files are echoed, so a child cannot make Compass say anything else.
OWN_SUBJECT = compile_expression("^(?:my|our) (?:<pet>|<sibling>|<relative>|<friend>|<noun>)")
NOUN_PHRASE = compile_expression(
    "(?:(?:an?|the|my|our) <noun>|(?:(?:the|my|our) )?<noun>s|<mass_noun>)(?=$| <phrase_end>\\b)"
)


def resolve_pronoun(words: str, previous_words: str) -> str:
    """Replace "he" or "she" with the last referent in previous_words, if words has none."""
    referents = REFERENT.findall(previous_words)
    if not referents or REFERENT.search(words):
        return words
    return PRONOUN.sub(referents[-1], words, count=1)


def find_noun_phrase(words: str) -> str | None:
    """Return the last listed noun phrase, in the second person."""
    noun_phrases = NOUN_PHRASE.findall(words)
    return _convert_to_second_person(noun_phrases[-1]) if noun_phrases else None


def find_own_subject(words: str) -> str | None:
    """Return "your dog" for "my dog is silly"."""
    match = OWN_SUBJECT.search(words)
    return _convert_to_second_person(match[0]) if match else None


def _convert_to_second_person(noun_phrase: str) -> str:
    return re.sub(r"^(?:my|our)\b", "your", noun_phrase)
