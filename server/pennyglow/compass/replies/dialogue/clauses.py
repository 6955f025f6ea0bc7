"""The parts of a message: a correction, a trailing question and the last clause."""

from pennyglow.compass.replies.dialogue.patterns import compile_expression

CLAUSE_BOUNDARY = compile_expression("<conjunction> (?=<clause_start>\\b)|\\b \\. ")
CORRECTION = compile_expression("^(?:<correction> (?:\\. )?)+(?=\\w)")
QUESTION_START = compile_expression("(?<= )<question_start>")
EMBEDDING_WORD = compile_expression("<embedding_word>$")
TRAILING_CONNECTIVE = compile_expression("\\b(?: (?:\\.|<interjection>))+$")


def split_clauses(words: str) -> list[str]:
    return CLAUSE_BOUNDARY.split(words)


def get_last_clause(words: str) -> str:
    """Return the clause that decides a story: "it sank" in "i made a cake and it sank"."""
    return split_clauses(words)[-1]


def remove_correction(words: str) -> str:
    """Return "my cat" for "no i said my cat"."""
    return CORRECTION.sub("", words)


def split_trailing_question(words: str) -> tuple[str, str] | None:
    """Return the statement and the question of "i have a cat do you like cats"."""
    match = QUESTION_START.search(words)
    if match is None:
        return None
    statement = TRAILING_CONNECTIVE.sub("", words[: match.start()].rstrip(" ."))
    return None if EMBEDDING_WORD.search(statement) else (statement, words[match.start() :])
