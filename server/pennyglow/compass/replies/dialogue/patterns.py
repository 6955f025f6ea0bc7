"""The pattern language of the data files: whole-word regular expressions with & and !."""

import re
import tomllib
from pathlib import Path
from typing import Annotated, Any

from pydantic import PlainValidator

DATA_DIRECTORY = Path(__file__).parent / "data"
WORD_LIST_REFERENCE = re.compile(r"<(\w+)>")


def read_data_file(relative_path: str | Path) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / relative_path).read_text(encoding="utf-8"))


WORD_LISTS: dict[str, str] = read_data_file("word_lists.toml")


def compile_expression(expression: str) -> re.Pattern[str]:
    """Compile expression to match whole words. <name> stands for that entry of WORD_LISTS."""
    expanded = WORD_LIST_REFERENCE.sub(lambda match: f"(?:{WORD_LISTS[match[1]]})", expression)
    return re.compile(rf"\b(?:{expanded})\b")


class Pattern:
    """Matches if any alternative does. In "a & b & !c", a and b must occur and c must not."""

    def __init__(self, source: str | list[str]) -> None:
        self._alternatives = [
            [
                (compile_expression(term.removeprefix("!")), not term.startswith("!"))
                for term in alternative.split(" & ")
            ]
            for alternative in ([source] if isinstance(source, str) else source)
        ]

    def match_text(self, text: str) -> bool:
        return any(
            all(bool(expression.search(text)) is is_required for expression, is_required in terms)
            for terms in self._alternatives
        )


PatternField = Annotated[Pattern, PlainValidator(lambda source: Pattern(source))]
