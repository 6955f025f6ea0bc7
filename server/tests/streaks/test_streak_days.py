import pytest

from pennyglow.streaks.maintenance import close_ended_streak_days
from pennyglow.streaks.models import StreakDay
from pennyglow.streaks.rules import DayStatus
from tests.factories.chores import (
    approve_completion,
    create_chore,
    reject_completion,
    submit_completion,
    undo_decision,
)
from tests.factories.families import create_child, create_family, lapse_family
from tests.factories.memories import post_memory
from tests.factories.streaks import create_streak
from tests.streaks.support import read_length_and_shields, read_summary
from tests.support import create_id, dump_database, record_statements, run_concurrently

WEEKDAYS_ONLY = {"recurrence": "weekly", "weekdays": [0, 1, 2, 3, 4]}


def test_new_child_has_no_streak_and_one_shield(child):
    assert read_length_and_shields(child) == (0, 1)


def test_missed_day_uses_the_shield_and_keeps_the_streak(child, set_time):
    create_streak(child, 5)

    set_time("2027-01-13 08:00")

    assert read_length_and_shields(child) == (5, 0)


def test_entries_at_both_ends_of_a_25_hour_day_count_once(child, child_client, set_time):
    set_time("2027-10-30 12:00")
    create_streak(child, 5)
    for local_time in ("2027-10-31 00:30", "2027-10-31 23:30"):
        set_time(local_time)
        post_memory(child_client, date="2027-10-31")

    set_time("2027-11-01 08:00")

    assert read_length_and_shields(child) == (6, 1)


@pytest.mark.parametrize(
    ("decide_completion", "expected"), [(approve_completion, (6, 1)), (reject_completion, (5, 0))]
)
def test_late_decision_counts_on_the_date_of_the_chore(
    child, child_client, parent_client, set_time, decide_completion, expected
):
    set_time("2027-01-10 12:00")
    create_streak(child, 4)
    set_time("2027-01-11 12:00")
    completion_id = create_id()
    submit_completion(child_client, create_chore(child), id=completion_id)
    set_time("2027-01-12 12:00")
    post_memory(child_client, date="2027-01-12")
    set_time("2027-01-13 12:00")

    decide_completion(parent_client, completion_id)

    assert read_length_and_shields(child) == expected


def test_weekend_without_chores_uses_no_shield(child, child_client, parent_client, set_time):
    chore = create_chore(child, **WEEKDAYS_ONLY)
    for day in (11, 12, 13, 14, 15, 18):
        set_time(f"2027-01-{day} 12:00")
        completion_id = create_id()
        submit_completion(child_client, chore, f"2027-01-{day}", id=completion_id)
        approve_completion(parent_client, completion_id)

    assert read_length_and_shields(child) == (6, 1)


def test_undo_takes_the_day_out_of_the_streak(child, child_client, parent_client):
    completion_id = create_id()
    submit_completion(child_client, create_chore(child), id=completion_id)
    approve_completion(parent_client, completion_id)

    undo_decision(parent_client, completion_id)

    assert read_length_and_shields(child) == (0, 1)


def test_offline_entry_synced_late_returns_the_shield(child, child_client, set_time):
    create_streak(child, 5)
    set_time("2027-01-13 08:00")
    read_summary(child)

    post_memory(child_client, date="2027-01-12")

    assert read_length_and_shields(child) == (6, 1)


def test_deleting_a_chore_keeps_past_rest_days(child, parent_client, set_time):
    chore = create_chore(child, **WEEKDAYS_ONLY)
    set_time("2027-01-15 12:00")
    create_streak(child, 5)
    set_time("2027-01-18 12:00")

    parent_client.delete(f"/chores/{chore.id}")

    assert read_length_and_shields(child) == (5, 1)


def test_lapsed_days_are_exempt(family, child, set_time):
    create_streak(child, 5)
    lapse_family(family)

    set_time("2027-02-11 12:00")

    assert read_length_and_shields(child) == (5, 1)


def test_resubscribing_keeps_every_lapsed_day_exempt(family, child, parent_client, set_time):
    create_streak(child, 5)
    lapse_family(family)
    set_time("2027-01-20 23:50")
    reference = f"fake:pennyglow_monthly:{family.id}:1900000000"

    parent_client.post(
        "/subscription/purchases", json={"store": "app_store", "reference": reference}
    )
    set_time("2027-01-21 08:00")

    assert read_length_and_shields(child) == (5, 1)
    assert not family.is_lapsed


def test_periodic_job_closes_only_families_whose_date_changed(child, set_time):
    new_york_child = create_child(create_family(time_zone="America/New_York"))
    close_ended_streak_days()
    set_time("2027-01-12 00:05")

    close_ended_streak_days()

    rows = dump_database()[StreakDay.__tablename__]
    assert [sum(str(owner.id) in row for row in rows) for owner in (child, new_york_child)] == [
        2,
        1,
    ]


def test_periodic_job_applies_the_schedule_of_each_family(child, set_time):
    resting_child = create_child(create_family())
    create_chore(child)
    create_chore(resting_child, recurrence="weekly", weekdays=[0])
    for owner in (child, resting_child):
        create_streak(owner, 2)
    set_time("2027-01-13 00:05")

    close_ended_streak_days()

    tuesday_statuses = [read_summary(owner).week[1].status for owner in (child, resting_child)]
    assert tuesday_statuses == [DayStatus.SHIELDED, DayStatus.EXEMPT]


@pytest.mark.parametrize("family_count", [2, 5])
def test_periodic_job_statement_count(set_time, family_count):
    for _ in range(family_count):
        create_streak(create_child(create_family()), 1)
    set_time("2027-01-12 00:05")

    with record_statements() as statements:
        close_ended_streak_days()

    assert len(statements) == 13


def test_simultaneous_first_reads_of_a_date_use_one_shield(child, child_client, set_time):
    create_streak(child, 7)
    set_time("2027-01-13 08:00")
    path = f"/children/{child.id}/streak"

    responses = run_concurrently(*[lambda: child_client.get(path)] * 4)

    assert [response.json["summary"]["shieldCount"] for response in responses] == [1] * 4
