"""Classifies JSON Lines from standard input. Needs no database and no settings."""

import json
import sys

from pennyglow.compass.classification.default import create_default_classifier


def parse_text(line: str, line_number: int) -> str:
    try:
        record = json.loads(line)
    except json.JSONDecodeError as error:
        sys.exit(f"line {line_number} is not JSON: {error.msg}")
    if not isinstance(record, dict) or not isinstance(text := record.get("text"), str):
        sys.exit(f'line {line_number} is not an object with the string field "text"')
    return text


def main() -> None:
    classifier = create_default_classifier()
    for line_number, line in enumerate(sys.stdin, start=1):
        if line.strip():
            classification = classifier.classify_message(parse_text(line, line_number))
            output = {
                "risk_level": classification.risk_level,
                "is_excerpt_withheld": classification.is_excerpt_withheld,
                "category": classification.category,
                "mood": classification.mood,
            }
            print(json.dumps(output), flush=True)


if __name__ == "__main__":
    main()
