import uuid
from datetime import date, timedelta

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pennyglow.chores.models import Chore, Recurrence, Sharing
from pennyglow.chores.schedule import (
    count_earlier_occurrences,
    find_next_due_date,
    is_due,
    is_rest_day,
    list_due_child_ids,
)

MONDAY = date(2027, 1, 11)
MAYA_ID, THEO_ID = uuid.UUID(int=1), uuid.UUID(int=2)


def build_chore(recurrence, **overrides):
    defaults = {
        "start_date": MONDAY,
        "cycle_start_date": MONDAY,
        "weekdays": [0],
        "day_of_month": 1,
        "sharing": Sharing.EVERYONE,
        "child_ids": [MAYA_ID, THEO_ID],
    }
    return Chore(recurrence=recurrence, **defaults | overrides)


def list_due_dates(chore, first_day, last_day):
    first_date = date.fromisoformat(first_day)
    day_count = (date.fromisoformat(last_day) - first_date).days + 1
    dates = [first_date + timedelta(offset) for offset in range(day_count)]
    return [str(day) for day in dates if is_due(chore, day)]


def test_chore_is_not_due_before_its_start():
    assert not is_due(build_chore(Recurrence.DAILY), MONDAY - timedelta(1))


def test_weekly_chore_is_due_on_its_weekdays():
    chore = build_chore(Recurrence.WEEKLY, weekdays=[0, 6])

    assert list_due_dates(chore, "2027-01-11", "2027-01-17") == ["2027-01-11", "2027-01-17"]


def test_monthly_chore_on_the_31st_falls_on_the_last_day_of_short_months():
    chore = build_chore(Recurrence.MONTHLY, day_of_month=31)

    due_dates = list_due_dates(chore, "2027-01-11", "2027-04-30")

    assert due_dates == ["2027-01-31", "2027-02-28", "2027-03-31", "2027-04-30"]


@pytest.mark.parametrize("day_of_month", [29, 30, 31])
def test_monthly_chore_falls_on_29_february_in_a_leap_year(day_of_month):
    chore = build_chore(Recurrence.MONTHLY, day_of_month=day_of_month)

    assert list_due_dates(chore, "2028-02-01", "2028-02-29") == ["2028-02-29"]


def test_fortnightly_chore_alternates_across_a_year_with_53_weeks():
    start_date = date(2026, 12, 14)
    chore = build_chore(Recurrence.FORTNIGHTLY, start_date=start_date, cycle_start_date=start_date)

    due_dates = list_due_dates(chore, "2026-12-14", "2027-01-24")

    assert due_dates == ["2026-12-14", "2026-12-28", "2027-01-11"]


def test_fortnightly_week_can_start_on_any_weekday():
    chore = build_chore(Recurrence.FORTNIGHTLY, cycle_start_date=date(2027, 1, 15), weekdays=[0, 5])

    due_dates = list_due_dates(chore, "2027-01-11", "2027-02-01")

    assert due_dates == ["2027-01-16", "2027-01-18", "2027-01-30", "2027-02-01"]


def test_next_due_date_skips_to_the_following_month():
    chore = build_chore(Recurrence.MONTHLY, day_of_month=10)

    assert find_next_due_date(chore, MONDAY) == date(2027, 2, 10)


@given(
    recurrence=st.sampled_from(list(Recurrence)[1:]),
    start_date=st.dates(date(2027, 1, 1), date(2028, 12, 31)),
    weekdays=st.lists(st.integers(0, 6), min_size=1, unique=True),
    day_of_month=st.integers(1, 31),
)
def test_occurrence_count_matches_the_due_dates(recurrence, start_date, weekdays, day_of_month):
    chore = build_chore(
        recurrence, start_date=start_date, weekdays=weekdays, day_of_month=day_of_month
    )
    due_dates = list_due_dates(chore, str(start_date), str(start_date + timedelta(400)))

    counts = [count_earlier_occurrences(chore, date.fromisoformat(day)) for day in due_dates]

    assert counts == list(range(len(due_dates)))


def test_rotation_advances_with_each_due_date():
    chore = build_chore(Recurrence.WEEKLY, weekdays=[0, 2], sharing=Sharing.ROTATION)

    turns = [list_due_child_ids(chore, MONDAY + timedelta(offset)) for offset in (0, 1, 2, 7)]

    assert turns == [[MAYA_ID], [], [THEO_ID], [MAYA_ID]]


def test_rotation_without_children_is_due_for_nobody():
    chore = build_chore(Recurrence.DAILY, sharing=Sharing.ROTATION, child_ids=[])

    assert list_due_child_ids(chore, MONDAY) == []


@pytest.mark.parametrize(
    ("recurrence", "overrides", "expected"),
    [
        (Recurrence.DAILY, {}, False),
        (Recurrence.ONCE, {}, False),
        (Recurrence.WEEKLY, {"weekdays": [1]}, True),
        (Recurrence.WEEKLY, {"weekdays": [1], "child_ids": [MAYA_ID]}, False),
        (Recurrence.DAILY, {"sharing": Sharing.ROTATION}, True),
        (Recurrence.DAILY, {"sharing": Sharing.FIRST_COME}, True),
    ],
)
def test_rest_day_needs_a_recurring_chore_that_is_not_required(recurrence, overrides, expected):
    assert is_rest_day([build_chore(recurrence, **overrides)], THEO_ID, MONDAY) is expected
