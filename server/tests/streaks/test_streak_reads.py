from contextlib import contextmanager
from datetime import date

import pytest
from sqlalchemy import event

from pennyglow.database import db
from pennyglow.streaks.summaries import get_streak_summary
from tests.factories.streaks import create_streak
from tests.streaks.support import read_summary, record_chores
from tests.support import record_statements


@contextmanager
def record_row_counts():
    """Collect how many rows each SQL statement inside the block returns or changes."""
    row_counts = []

    def record_row_count(_connection, cursor, *_):
        row_counts.append(cursor.rowcount)

    event.listen(db.engine, "after_cursor_execute", record_row_count)
    try:
        yield row_counts
    finally:
        event.remove(db.engine, "after_cursor_execute", record_row_count)


def test_week_runs_from_monday_to_sunday(child, set_time):
    create_streak(child, 1)
    set_time("2027-01-15 12:00")
    record_chores(child, "2027-01-14", pending_count=1)

    statuses = [day.status for day in read_summary(child).week]

    assert statuses == ["active", "shielded", "missed", "pending", "open", "open", "open"]


def test_days_before_the_first_active_day_are_not_shown_as_missed(child, set_time):
    set_time("2027-01-15 12:00")

    assert {day.status for day in read_summary(child).week} == {"open"}


@pytest.mark.parametrize(
    ("today", "expected_kind", "expected_date"),
    [("2027-01-13", "shield_used", date(2027, 1, 12)), ("2027-01-16", "reset", date(2027, 1, 13))],
)
def test_notice_names_the_latest_shield_or_reset(
    child, set_time, today, expected_kind, expected_date
):
    create_streak(child, 5)
    set_time(f"{today} 12:00")

    notice = read_summary(child).notice

    assert (notice.kind, notice.date, notice.length) == (expected_kind, expected_date, 5)


def test_activity_clears_the_notice(child, set_time):
    create_streak(child, 5)
    set_time("2027-01-13 12:00")

    create_streak(child, 1)

    assert read_summary(child).notice is None


def test_calendar_lists_the_requested_month(child, child_client):
    create_streak(child, 13)

    days = child_client.get(f"/children/{child.id}/streak?month=2026-12").json["monthDays"]

    assert [day["date"] for day in days] == ["2026-12-30", "2026-12-31"]


def test_malformed_month_is_refused(child, child_client):
    assert child_client.get(f"/children/{child.id}/streak?month=2026-13").status_code == 422


def test_summary_is_one_statement(child):
    create_streak(child, 2)

    with record_statements() as statements:
        get_streak_summary(child)

    assert len(statements) == 1


def test_streak_screen_is_five_statements(child, child_client):
    create_streak(child, 2)
    path = f"/children/{child.id}/streak"

    with record_statements() as statements:
        child_client.get(path)

    assert len(statements) == 5


@pytest.mark.parametrize(
    "run_operation",
    [read_summary, lambda child: record_chores(child, "2032-01-10", approved_count=1)],
    ids=["read", "write"],
)
def test_no_statement_touches_more_than_nine_rows_after_five_years(child, set_time, run_operation):
    set_time("2032-01-11 12:00")
    read_summary(child)

    with record_row_counts() as row_counts:
        run_operation(child)

    assert max(row_counts) <= 9
