"""The word tables: subjects with a comment, nouns that a reply may repeat, and harmless words."""

from collections.abc import Container, Iterator
from dataclasses import dataclass

from pennyglow.compass.replies.dialogue.normalization import prepare_words
from pennyglow.compass.replies.dialogue.patterns import read_data_file

MAX_TERM_WORD_COUNT = 3
PLURAL_ENDINGS = (("s", ""), ("es", ""), ("ies", "y"))
VERB_ENDINGS = (("ed", ""), ("ed", "e"), ("ing", ""), ("ing", "e"), ("ied", "y"))


@dataclass(frozen=True, slots=True)
class Subject:
    thread_name: str
    comment: str
    is_fact: bool


def _split_terms(terms: str) -> list[str]:
    return [prepare_words(term) for term in terms.split(",")]


def _read_subjects(file_name: str, *, is_fact: bool) -> dict[str, Subject]:
    subjects: dict[str, Subject] = {}
    for thread_name, comments in read_data_file(f"subjects/{file_name}").items():
        for terms, comment in comments.items():
            subjects |= dict.fromkeys(_split_terms(terms), Subject(thread_name, comment, is_fact))
    return subjects


def _read_lexicon() -> tuple[frozenset[str], frozenset[str], frozenset[str]]:
    lexicon = read_data_file("lexicon.toml")
    nouns = frozenset(_split_terms(lexicon["nouns"]))
    modifiers = frozenset(lexicon["modifiers"].split())
    return nouns, modifiers, frozenset(lexicon["harmless_words"].split()) | modifiers


SUBJECTS = _read_subjects("comments.toml", is_fact=False) | _read_subjects(
    "facts.toml", is_fact=True
)
NOUNS, MODIFIERS, HARMLESS_WORDS = _read_lexicon()


def find_terms(tokens: list[str], terms: Container[str]) -> Iterator[tuple[range, str]]:
    """Yield the token indexes and singular form of each term in tokens. The longest term wins."""
    start = 0
    while start < len(tokens):
        for end in range(min(start + MAX_TERM_WORD_COUNT, len(tokens)), start, -1):
            if term := _find_stem(" ".join(tokens[start:end]), terms, PLURAL_ENDINGS):
                yield range(start, end), term
                start = end - 1
                break
        start += 1


def find_subjects(words: str) -> list[Subject]:
    """Return the subjects in words. One after an unlisted word, as in "komodo dragon", is not."""
    tokens = words.split()
    return [
        SUBJECTS[term]
        for indexes, term in find_terms(tokens, SUBJECTS)
        if has_only_harmless_words("".join(tokens[: indexes.start][-1:]))
    ]


def has_only_harmless_words(words: str) -> bool:
    """Return whether each word is a number, a listed noun or subject, or a harmless word."""
    tokens = words.replace(".", "").split()
    term_indexes = {
        index
        for terms in (NOUNS, SUBJECTS)
        for indexes, _ in find_terms(tokens, terms)
        for index in indexes
    }
    return all(
        index in term_indexes
        or token[0].isdigit()
        or _find_stem(token, HARMLESS_WORDS, PLURAL_ENDINGS + VERB_ENDINGS)
        for index, token in enumerate(tokens)
    )


def _find_stem(
    word: str, stems: Container[str], endings: tuple[tuple[str, str], ...]
) -> str | None:
    if word in stems:
        return word
    for ending, replacement in endings:
        if word.endswith(ending) and (stem := word.removesuffix(ending) + replacement) in stems:
            return stem
    return None
