"""Sums of two numbers, such as "whats 7 x 8" and "25% of 80"."""

import operator
import re
from collections.abc import Callable
from decimal import Decimal
from fractions import Fraction

from pennyglow.compass.replies.dialogue.patterns import read_data_file

TEXTS = read_data_file("arithmetic.toml")
DECIMAL_PLACE_COUNT = 3
OPERATIONS: dict[str, Callable[[Fraction, Fraction], Fraction]] = {
    "+": operator.add,
    "−": operator.sub,
    "×": operator.mul,
    "÷": operator.truediv,
    "per cent of": lambda percentage, total: percentage * total / 100,
}
SYMBOLS = {word: symbol for symbol, words in TEXTS["operators"].items() for word in words}
NUMBERS = {word: index for index, word in enumerate(TEXTS["numbers"].split())}
NUMBER = rf"(\d{{1,9}}(?:\.\d{{1,4}})?|{'|'.join(NUMBERS)})"
OPERATOR = f"({'|'.join(map(re.escape, SYMBOLS))})"
SUM = re.compile(rf"(.*?) ?(?<![\w.]){NUMBER} ?{OPERATOR} ?{NUMBER}[ =?!.]*(?:please|pls)?")
PROPOSED_RESULT = re.compile(r"^(?:is|does) (.+?) (?:= ?|equals? |makes? )?\d+[ ?]*$")
QUESTION_PREFIX = re.compile(TEXTS["question_prefix"])


def solve_arithmetic(text: str) -> str | None:
    """Return the worked sum, or None if text does not ask for exactly one operation."""
    # "is 7 x 8 56" gets the same reply as "7 x 8 =".
    text = PROPOSED_RESULT.sub(r"\1 =", " ".join(text.lower().split()))
    match = SUM.fullmatch(text)
    if match is None:
        return None
    prefix, left, operator_word, right = match.groups()
    # Without a question, "3-1" and "9/10" are scores.
    is_question = QUESTION_PREFIX.fullmatch(prefix) if prefix else operator_word not in "-/"
    if not (is_question or (not prefix and text.endswith(("?", "=")))):
        return None
    symbol = SYMBOLS[operator_word]
    left, right = (str(NUMBERS.get(operand, operand)) for operand in (left, right))
    if symbol == "÷" and Fraction(right) == 0:
        return str(TEXTS["division_by_zero"])
    result = OPERATIONS[symbol](Fraction(left), Fraction(right))
    rounded_result = round(result, DECIMAL_PLACE_COUNT)
    template: str = TEXTS["exact" if rounded_result == result else "approximate"]
    return template.format(sum=f"{left} {symbol} {right}", result=_format_number(rounded_result))


def _format_number(number: Fraction) -> str:
    decimal = Decimal(number.numerator) / number.denominator
    return f"{decimal:,f}"
