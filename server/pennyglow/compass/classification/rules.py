"""Compiles data/rules.toml and matches it against normalized text."""

import re
from collections.abc import Iterable

from pennyglow.compass.classification.data_files import read_toml
from pennyglow.wellbeing.labels import RiskCategory

CONTEXT_CHARACTER_COUNT = 50
RULES = read_toml("rules.toml")


def compile_patterns(
    patterns: Iterable[str], prefix: str = r"\b(?=\w)", suffix: str = r"\b"
) -> re.Pattern[str]:
    """Compile the alternation of patterns, with each {term} expanded."""
    alternation = re.sub(
        r"\{([a-z_]+)\}", lambda match: f"(?:{RULES['terms'][match[1]]})", "|".join(patterns)
    )
    return re.compile(f"{prefix}(?:{alternation}){suffix}")


FIGURE_OF_SPEECH = compile_patterns(RULES["filters"]["figures_of_speech"])
TRAILING_NEGATION = compile_patterns(RULES["filters"]["negations"], suffix=" $")
HARMLESS_CONTEXT = compile_patterns(RULES["filters"]["harmless_contexts"])
ACCIDENT_CONTEXT = compile_patterns(RULES["filters"]["accident_contexts"])
UNAMBIGUOUS_HARM = compile_patterns(RULES["filters"]["unambiguous_harms"])
WATCH_PATTERN = compile_patterns(RULES["watch"]["patterns"])
URGENT_PATTERNS = {
    RiskCategory(category): compile_patterns(patterns)
    for category, patterns in RULES["urgent"].items()
}


def mask_figures_of_speech(normalized_text: str) -> str:
    return FIGURE_OF_SPEECH.sub("lol", normalized_text)


def match_urgent_category(normalized_text: str) -> RiskCategory | None:
    for category, pattern in URGENT_PATTERNS.items():
        if any(_is_literal(match) for match in pattern.finditer(normalized_text)):
            return category
    return None


def has_watch_match(normalized_text: str) -> bool:
    return any(_is_literal(match) for match in WATCH_PATTERN.finditer(normalized_text))


def _is_literal(match: re.Match[str]) -> bool:
    """Whether match is neither negated nor near a harmless context in its own sentence."""
    start = max(0, match.start() - CONTEXT_CHARACTER_COUNT)
    prefix = match.string[start : match.start()].rpartition(".")[2]
    suffix = match.string[match.end() : match.end() + CONTEXT_CHARACTER_COUNT].partition(".")[0]
    context = prefix + match[0] + suffix
    is_accident = ACCIDENT_CONTEXT.search(context) and not UNAMBIGUOUS_HARM.search(match[0])
    return not (TRAILING_NEGATION.search(prefix) or HARMLESS_CONTEXT.search(context) or is_accident)
