"""Pure rules for what a Payday pays one child. Amounts are integers in minor units."""

from dataclasses import dataclass

from pennyglow.api.schemas import MAX_AMOUNT

BASIS_POINTS_PER_UNIT = 10_000


@dataclass(frozen=True)
class TokenRate:
    token_count: int
    amount: int


@dataclass(frozen=True)
class Payout:
    token_count: int
    allowance: int
    gross: int
    """The value of the tokens plus the allowance."""
    saved: int
    net: int
    interest: int

    @property
    def token_amount(self) -> int:
        return self.gross - self.allowance

    @property
    def total(self) -> int:
        return self.gross + self.interest

    @property
    def is_empty(self) -> bool:
        return self.token_count == 0 and self.total == 0


def divide_half_up(numerator: int, denominator: int) -> int:
    return (2 * numerator + denominator) // (2 * denominator)


def calculate_saved_amount(gross: int, auto_save_percent: int) -> int:
    return divide_half_up(gross * auto_save_percent, 100)


def calculate_interest(savings: int, basis_points: int) -> int:
    """Round half-up. The MAX_AMOUNT cap keeps years of compounding within the column's range."""
    return min(divide_half_up(savings * basis_points, BASIS_POINTS_PER_UNIT), MAX_AMOUNT)


def calculate_payout(
    token_count: int,
    rate: TokenRate,
    auto_save_percent: int,
    *,
    allowance: int = 0,
    interest: int = 0,
) -> Payout:
    """Convert token_count to minor units and add allowance, rounding gross and saved half-up."""
    gross = divide_half_up(token_count * rate.amount, rate.token_count) + allowance
    saved = calculate_saved_amount(gross, auto_save_percent)
    return Payout(token_count, allowance, gross, saved, gross - saved, interest)
