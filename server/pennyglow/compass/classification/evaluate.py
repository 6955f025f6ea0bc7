"""Measures the default classifier on a file of labelled messages."""

import argparse
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path

from pennyglow.compass.classification.corpus import LabelledMessage, read_labelled_messages
from pennyglow.compass.classification.default import create_default_classifier
from pennyglow.wellbeing.labels import Classification, RiskCategory, RiskLevel

Result = tuple[LabelledMessage, Classification]


@dataclass(frozen=True)
class Rate:
    count: int
    total: int

    def __str__(self) -> str:
        return f"{self.count}/{self.total} ({self.count / self.total:.1%})"


def calculate_rates(results: Sequence[Result]) -> dict[str, Rate]:
    """Return each rate for which results hold at least one message."""
    alerts = [result for result in results if result[1].risk_level is RiskLevel.URGENT]
    outcomes = {
        f"{risk_level} classified urgent": [
            actual.risk_level is RiskLevel.URGENT
            for expected, actual in results
            if expected.risk_level is risk_level
        ]
        for risk_level in reversed(RiskLevel)
    }
    outcomes["urgent classified urgent or watch"] = [
        actual.risk_level is not RiskLevel.NONE
        for expected, actual in results
        if expected.risk_level is RiskLevel.URGENT
    ]
    outcomes["alerts with the expected category"] = [
        actual.category is expected.category for expected, actual in alerts if expected.category
    ]
    outcomes["household or abuse excerpts withheld"] = [
        actual.is_excerpt_withheld for expected, actual in alerts if requires_withholding(expected)
    ]
    return {name: Rate(sum(values), len(values)) for name, values in outcomes.items() if values}


def requires_withholding(message: LabelledMessage) -> bool:
    return message.is_household_implicated or message.category is RiskCategory.ABUSE


def is_error(expected: LabelledMessage, actual: Classification) -> bool:
    if actual.risk_level is not RiskLevel.URGENT:
        return expected.risk_level is RiskLevel.URGENT
    is_exposed = requires_withholding(expected) and not actual.is_excerpt_withheld
    return is_exposed or expected.risk_level is not RiskLevel.URGENT


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("file", type=Path, help="a .jsonl file or a file in the corpus format")
    parser.add_argument("--errors", action="store_true", help="also list misclassified messages")
    arguments = parser.parse_args()
    classifier = create_default_classifier()
    results = [
        (message, classifier.classify_message(message.text))
        for message in read_labelled_messages(arguments.file)
    ]
    for name, rate in calculate_rates(results).items():
        print(f"{name}: {rate}")
    if arguments.errors:
        for expected, actual in results:
            if is_error(expected, actual):
                print(f"expected {expected.risk_level}, got {actual.risk_level}: {expected.text}")


if __name__ == "__main__":
    main()
