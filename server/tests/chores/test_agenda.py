import pytest

from pennyglow.chores.agenda import count_chore_progress
from tests.factories.chores import (
    approve_completion,
    create_chore,
    list_occurrences,
    reject_completion,
    submit_completion,
)
from tests.factories.families import create_child
from tests.support import ApiClient, record_statements


def test_agenda_needs_one_statement_after_authentication(child_client, child):
    for _ in range(3):
        submit_completion(child_client, create_chore(child))

    with record_statements() as statements:
        child_client.get("/agenda")

    assert len(statements) == 2


def test_agenda_carries_the_due_dates_of_the_next_fourteen_days(child_client, child):
    create_chore(child, recurrence="weekly", weekdays=[0])

    [upcoming] = child_client.get("/agenda").json["upcoming"]

    assert upcoming["dates"] == ["2027-01-18", "2027-01-25"]


def test_agenda_leaves_out_the_chores_of_a_sibling(child_client, family):
    theo = create_child(family, name="Theo")
    submit_completion(ApiClient(theo), create_chore(theo))

    assert child_client.get("/agenda").json == {"occurrences": [], "upcoming": []}


@pytest.mark.parametrize(
    "local_time",
    ["2027-03-28 00:30", "2027-03-28 23:30", "2027-10-31 00:30", "2027-10-31 23:30"],
)
def test_sunday_chore_is_listed_all_day_when_the_clocks_change(
    local_time, child_client, child, set_time
):
    create_chore(child, recurrence="weekly", weekdays=[6])

    set_time(local_time)

    assert list_occurrences(child_client) == [(local_time[:10], "open")]


def test_sunday_chore_ends_at_local_midnight_after_the_clocks_go_forward(
    child_client, child, set_time
):
    create_chore(child, recurrence="weekly", weekdays=[6])

    set_time("2027-03-29 00:30")

    assert list_occurrences(child_client) == []


def test_pending_occurrence_keeps_its_submitted_value(child_client, parent_client, child):
    chore = create_chore(child)
    submit_completion(child_client, chore)
    body = {"title": "Renamed", "tokens": 5, "childIds": [str(child.id)]}
    parent_client.put(f"/chores/{chore.id}", json=body)

    summary = child_client.get("/agenda").json["occurrences"][0]["chore"]

    assert (summary["title"], summary["tokens"]) == ("Make your bed", 20)


def test_rejection_shows_its_note(child_client, parent_client, child):
    completion_id = submit_completion(child_client, create_chore(child)).json["id"]
    reject_completion(parent_client, completion_id, note="Bed not made")

    [occurrence] = child_client.get("/agenda").json["occurrences"]

    assert (occurrence["state"], occurrence["note"]) == ("rejected", "Bed not made")


@pytest.mark.parametrize(
    ("local_time", "expected"),
    [("2027-01-13 11:00", [("2027-01-11", "rejected")]), ("2027-01-13 13:00", [])],
)
def test_rejection_is_listed_for_48_hours(
    local_time, expected, child_client, parent_client, child, set_time
):
    chore = create_chore(child, recurrence="weekly", weekdays=[0])
    reject_completion(parent_client, submit_completion(child_client, chore).json["id"])

    set_time(local_time)

    assert list_occurrences(child_client) == expected


def test_retry_replaces_the_rejection(child_client, parent_client, child):
    chore = create_chore(child)
    reject_completion(parent_client, submit_completion(child_client, chore).json["id"])

    submit_completion(child_client, chore)

    assert list_occurrences(child_client) == [("2027-01-11", "pending")]


def test_approved_retry_keeps_the_rejection_unlisted_on_the_next_day(
    child_client, parent_client, child, set_time
):
    chore = create_chore(child)
    reject_completion(parent_client, submit_completion(child_client, chore).json["id"])
    approve_completion(parent_client, submit_completion(child_client, chore).json["id"])

    set_time("2027-01-12 08:00")

    assert list_occurrences(child_client) == [("2027-01-12", "open")]


def test_once_only_chore_stays_listed_until_done(child_client, child, set_time):
    create_chore(child, recurrence="once")

    set_time("2027-03-01 09:00")

    assert list_occurrences(child_client) == [("2027-03-01", "open")]


def test_pending_once_only_chore_is_not_offered_again(child_client, child, set_time):
    submit_completion(child_client, create_chore(child, recurrence="once"))

    set_time("2027-01-12 09:00")

    assert list_occurrences(child_client) == [("2027-01-11", "pending")]


def test_once_only_chore_reopens_after_the_retry_window(
    child_client, parent_client, child, set_time
):
    chore = create_chore(child, recurrence="once")
    reject_completion(parent_client, submit_completion(child_client, chore).json["id"])

    set_time("2027-01-14 09:00")

    assert list_occurrences(child_client) == [("2027-01-14", "open")]


def test_approved_once_only_chore_stays_done_while_a_sibling_still_has_it(
    child_client, parent_client, family, child, set_time
):
    chore = create_chore(child, create_child(family, name="Theo"), recurrence="once")
    approve_completion(parent_client, submit_completion(child_client, chore).json["id"])

    set_time("2027-02-01 09:00")

    assert child_client.get("/agenda").json == {"occurrences": [], "upcoming": []}


def test_progress_counts_pending_chores_as_done(child_client, family, child):
    create_chore(child)
    submit_completion(child_client, create_chore(child))

    progress = count_chore_progress(family)[child.id]

    assert (progress.done_count, progress.total_count) == (1, 2)
