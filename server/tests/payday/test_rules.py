from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pennyglow.api.schemas import MAX_AMOUNT
from pennyglow.payday.payout import TokenRate, calculate_interest, calculate_payout
from pennyglow.payday.weeks import WEEK, PaydayWeek, calculate_payday_week

FRIDAY = 4
DATES = st.dates(date(2027, 1, 1), date(2028, 12, 31))


@pytest.mark.parametrize(
    ("token_count", "rate", "expected_amounts"),
    [
        (100, TokenRate(10, 100), (1000, 100, 900)),
        (25, TokenRate(20, 100), (125, 13, 112)),
        (1, TokenRate(8, 100), (13, 1, 12)),
        (1, TokenRate(3, 100), (33, 3, 30)),
    ],
)
def test_gross_and_saved_round_half_up(token_count, rate, expected_amounts):
    payout = calculate_payout(token_count, rate, auto_save_percent=10)

    assert (payout.gross, payout.saved, payout.net) == expected_amounts


def test_allowance_joins_gross_before_auto_save():
    payout = calculate_payout(25, TokenRate(20, 100), auto_save_percent=10, allowance=105)

    assert (payout.gross, payout.saved, payout.net) == (230, 23, 207)


@pytest.mark.parametrize(("savings", "expected_interest"), [(250, 3), (249, 2), (0, 0)])
def test_interest_rounds_half_up(savings, expected_interest):
    assert calculate_interest(savings, basis_points=100) == expected_interest


def test_interest_is_capped_at_the_maximum_amount():
    assert calculate_interest(10**15, basis_points=1000) == MAX_AMOUNT


@pytest.mark.parametrize(("day", "expected_start_day"), [(14, 8), (15, 15), (21, 15)])
def test_week_starts_on_the_latest_payday_weekday(day, expected_start_day):
    week = calculate_payday_week(date(2027, 1, day), FRIDAY, None)

    assert week.start == date(2027, 1, expected_start_day)


@pytest.mark.parametrize(("weekday", "expected_day"), [(4, 22), (5, 23), (3, 28), (0, 25)])
def test_changed_weekday_extends_the_week_of_the_latest_run(weekday, expected_day):
    week = calculate_payday_week(date(2027, 1, 21), weekday, date(2027, 1, 15))

    assert week == PaydayWeek(date(2027, 1, 15), date(2027, 1, expected_day), has_run=True)


@given(today=DATES, weekday=st.integers(0, 6), latest_run_week=DATES)
def test_open_week_starts_at_least_seven_days_after_the_latest_run(today, weekday, latest_run_week):
    week = calculate_payday_week(today, weekday, latest_run_week)

    assert week.has_run or week.start >= latest_run_week + WEEK
