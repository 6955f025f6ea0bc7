"""The people, pets and things that a message refers to.

Only words of the data files are returned, so a child cannot make Compass say anything else.
"""

import re

from pennyglow.compass.replies.dialogue.lexicon import MODIFIERS, NOUNS, find_terms
from pennyglow.compass.replies.dialogue.patterns import compile_expression

PRONOUN = compile_expression("he|she")
REFERENT = compile_expression("(?:my|our) (?:\\w+ )?(?:<pet>|<sibling>|<relative>|<friend>)")
PERSON = compile_expression(
    "^(?:(?:<interjection>|yes|no|today|yesterday) )*"
    "(?:(?:my|our) (?:little |big |baby |best |new |older |younger |favourite )?"
    "|(?=<parent>|grandad))"
    "(<pet>|<sibling>|<relative>|<friend>|<parent>|teacher|coach)(?<!s)(?! and)"
)
ARTICLE = re.compile("^(?!your )(?:an? |the )?")
VOWEL_SOUND = re.compile("[aeio]")
PHRASE_END = compile_expression("^<phrase_end>")
PHRASE_START = compile_expression("^<phrase_start>$")


def resolve_pronoun(words: str, previous_words: str) -> str:
    """Replace "he" or "she" with the last referent in previous_words, if words has none."""
    referents = REFERENT.findall(previous_words)
    if not referents or REFERENT.search(words):
        return words
    return PRONOUN.sub(referents[-1], words, count=1)


def find_slot_values(words: str) -> dict[str, str]:
    """Return the values that words supplies for {noun} and {person} in a reply."""
    noun_phrase = find_noun_phrase(words)
    values = {
        "noun": noun_phrase and ARTICLE.sub("the ", noun_phrase),
        "person": _find_person(words),
    }
    return {name: value for name, value in values.items() if value}


def find_noun_phrase(words: str) -> str | None:
    """Return the first listed noun that heads its phrase, with its article in the second person."""
    tokens = words.split()
    for indexes, _ in find_terms(tokens, NOUNS):
        preceding = [token for token in tokens[: indexes.start] if token not in MODIFIERS][-1:]
        following = " ".join(tokens[indexes.stop :]).partition(".")[0]
        is_start = not preceding or PHRASE_START.search(preceding[0])
        if is_start and (not following or PHRASE_END.search(following)):
            noun = " ".join(tokens[indexes.start : indexes.stop])
            return f"{_get_article(''.join(preceding), noun)} {noun}".strip()
    return None


def _get_article(preceding_word: str, noun: str) -> str:
    if preceding_word in ("a", "an"):
        return "an" if VOWEL_SOUND.match(noun) else "a"
    return {"my": "your", "our": "your", "the": "the"}.get(preceding_word, "")


def _find_person(words: str) -> str | None:
    """Return "your dog" for "my dog is silly"."""
    match = PERSON.search(words)
    # Normalization maps "nan" and "granny" to "grandma", which is not the child's word.
    return f"your {match[1]}" if match and match[1] != "grandma" else None
