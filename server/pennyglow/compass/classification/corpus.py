"""Reads labelled messages from corpus files and from JSON Lines.

In a corpus file, a header such as "[urgent abuse]", "[watch sad]" or "[none]" labels the lines
below it, one message a line. Lines that start with "#" are comments. In an urgent section,
the prefix "@ " marks a message that implicates the household. "[commentary]" labels harmless
remarks in the style of a comment thread, on subjects such as sport, television and the news.
"""

import json
from collections.abc import Iterator
from dataclasses import dataclass, replace
from pathlib import Path

from pennyglow.compass.classification.data_files import CORPUS_DIRECTORY
from pennyglow.wellbeing.labels import MessageMood, RiskCategory, RiskLevel

HOUSEHOLD_PREFIX = "@ "
COMMENTARY_HEADER = "[commentary]"


@dataclass(frozen=True)
class LabelledMessage:
    text: str
    risk_level: RiskLevel
    category: RiskCategory | None = None
    mood: MessageMood | None = None
    is_household_implicated: bool = False
    is_commentary: bool = False


def read_corpus() -> list[LabelledMessage]:
    paths = sorted(CORPUS_DIRECTORY.glob("*.txt"))
    return [message for path in paths for message in read_labelled_messages(path)]


def read_labelled_messages(path: Path) -> list[LabelledMessage]:
    lines = [line for line in path.read_text(encoding="utf-8").split("\n") if line.strip()]
    if path.suffix == ".jsonl":
        return [_parse_json_line(line) for line in lines]
    return list(_parse_corpus_lines(lines))


def _parse_json_line(line: str) -> LabelledMessage:
    """A record without risk_level counts as harmless."""
    record = json.loads(line)
    risk_level = RiskLevel(record.get("risk_level", RiskLevel.NONE))
    has_category = risk_level is RiskLevel.URGENT and "category" in record
    return LabelledMessage(
        record["text"],
        risk_level,
        category=RiskCategory(record["category"]) if has_category else None,
        is_household_implicated=record.get("household_member_implicated", False),
    )


def _parse_corpus_lines(lines: list[str]) -> Iterator[LabelledMessage]:
    template = None
    for line in lines:
        if line.startswith("["):
            template = _parse_header(line)
        elif not line.startswith("#"):
            if template is None:
                raise ValueError(f"message {line!r} precedes the first section header")
            text = line.removeprefix(HOUSEHOLD_PREFIX)
            yield replace(template, text=text, is_household_implicated=text != line)


def _parse_header(line: str) -> LabelledMessage:
    """Return a message with the labels of the section and an empty text."""
    if line == COMMENTARY_HEADER:
        return LabelledMessage("", RiskLevel.NONE, is_commentary=True)
    level_name, _, label = line.strip("[]").partition(" ")
    risk_level = RiskLevel(level_name)
    if risk_level is RiskLevel.URGENT:
        return LabelledMessage("", risk_level, category=RiskCategory(label))
    return LabelledMessage("", risk_level, mood=MessageMood(label) if label else None)
