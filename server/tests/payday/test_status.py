from datetime import UTC, date, datetime

import pytest

from pennyglow.chores.models import Bonus, CompletionState
from pennyglow.home.child_home import build_child_home
from pennyglow.payday.status import get_family_payday_status
from tests.factories.chores import create_completion
from tests.factories.payday import run_payday, set_payday_extras, set_tokens
from tests.support import save_record


@pytest.mark.parametrize(
    ("local_time", "is_payday"),
    [("14 23:59", False), ("15 00:00", True), ("15 23:59", True), ("16 00:00", False)],
)
def test_payday_is_the_whole_local_day(local_time, is_payday, family, child, set_time):
    family.time_zone = "America/New_York"

    set_time(f"2027-01-{local_time}", family.time_zone)

    assert build_child_home(child).payday.is_payday is is_payday


def test_countdown_ends_at_local_midnight_after_a_clock_change(family, set_time):
    set_time("2027-03-27 12:00")

    next_payday_at = get_family_payday_status(family).next_payday_at

    assert next_payday_at == datetime(2027, 4, 1, 23, tzinfo=UTC)


def test_run_is_due_on_the_day(family, set_time):
    set_time("2027-01-15 09:00")

    assert get_family_payday_status(family).is_due


def test_run_is_not_due_after_it_ran(parent_client, family, child, set_time):
    set_time("2027-01-15 09:00")
    set_tokens(child, 100)

    run_payday(parent_client)

    assert not get_family_payday_status(family).is_due


@pytest.mark.parametrize(("day", "is_due"), [(15, True), (16, False)])
def test_late_run_is_due_for_chores_done_by_payday(day, is_due, family, child, set_time):
    set_time("2027-01-18 09:00")
    create_completion(child, date=date(2027, 1, day), state=CompletionState.APPROVED)
    set_tokens(child, 20)

    assert get_family_payday_status(family).is_due is is_due


@pytest.mark.parametrize(("day", "is_due"), [(15, True), (16, False)])
def test_late_run_is_due_for_a_bonus_given_by_payday(day, is_due, family, child, set_time):
    set_time(f"2027-01-{day} 23:00")
    save_record(Bonus(child_id=child.id, date=family.today, tokens=20, note="So kind"))
    set_tokens(child, 20)

    set_time("2027-01-18 09:00")

    assert get_family_payday_status(family).is_due is is_due


@pytest.mark.parametrize(("day", "is_due"), [(15, True), (16, False)])
def test_late_run_is_due_for_an_allowance_set_by_payday(
    day, is_due, parent_client, family, child, set_time
):
    set_time(f"2027-01-{day} 09:00")
    set_payday_extras(parent_client, child, allowance=500)

    set_time("2027-01-18 09:00")

    assert get_family_payday_status(family).is_due is is_due


def test_child_status_values_the_unpaid_tokens(child):
    set_tokens(child, 85)

    assert build_child_home(child).payday.token_amount == 850


def test_child_status_shows_a_paid_line_only_in_its_week(parent_client, child, set_time):
    set_tokens(child, 120)
    run_payday(parent_client)
    assert build_child_home(child).payday.paid_line.total == 1200

    set_time("2027-01-15 09:00")

    assert build_child_home(child).payday.paid_line is None
