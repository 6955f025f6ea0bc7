"""The pattern language of the data files: whole-word regular expressions with &, ! and ~."""

import re
import tomllib
from pathlib import Path
from typing import Annotated, Any

from pydantic import PlainValidator

DATA_DIRECTORY = Path(__file__).parent / "data"
WORD_LIST_REFERENCE = re.compile(r"<(\w+)>")
WORD_GAP = r" (?:\w+ ){0,3}"


def read_data_file(relative_path: str | Path) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))


WORD_LISTS: dict[str, str] = read_data_file("word_lists.toml")


def compile_expression(expression: str) -> re.Pattern[str]:
    """Compile expression to match whole words. "a ~ b" allows up to three words between them."""
    return re.compile(rf"\b(?:{_expand_word_lists(expression).replace(' ~ ', WORD_GAP)})\b")


def _expand_word_lists(expression: str) -> str:
    """Replace each <name> with that entry of WORD_LISTS, recursively."""
    return WORD_LIST_REFERENCE.sub(
        lambda match: f"(?:{_expand_word_lists(WORD_LISTS[match[1]])})", expression
    )


class Pattern:
    """Matches if any alternative does. In "a & b & !c", a and b must occur and c must not."""

    __slots__ = ("_alternatives",)

    def __init__(self, source: str | list[str]) -> None:
        self._alternatives = tuple(
            tuple(
                (compile_expression(term.removeprefix("!")), not term.startswith("!"))
                for term in alternative.split(" & ")
            )
            for alternative in ([source] if isinstance(source, str) else source)
        )

    def match_text(self, text: str) -> bool:
        # Plain loops take a third of the time of nested generators, and a reply runs hundreds.
        for terms in self._alternatives:
            for expression, is_required in terms:
                if (expression.search(text) is not None) is not is_required:
                    break
            else:
                return True
        return False


PatternField = Annotated[Pattern, PlainValidator(lambda source: Pattern(source))]
