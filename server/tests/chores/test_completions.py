from functools import partial

import pytest
from sqlalchemy import func, select

from pennyglow.chores.models import Completion
from pennyglow.database import db
from tests.factories.chores import (
    approve_completion,
    create_chore,
    list_occurrences,
    reject_completion,
    submit_completion,
)
from tests.factories.families import create_child, create_family, lapse_family
from tests.factories.media import create_photo, list_media_files
from tests.support import ApiClient, create_id, record_statements, run_concurrently, run_due_jobs


def count_completions():
    return db.session.scalar(select(func.count()).select_from(Completion))


def test_submission_is_pending_and_adds_no_tokens(child_client, child):
    response = submit_completion(child_client, create_chore(child))

    assert (response.json["state"], child.tokens) == ("pending", 0)


def test_family_time_zone_defines_the_date(set_time):
    child = create_child(create_family(time_zone="America/New_York"))
    client = ApiClient(child)
    chore = create_chore(child, recurrence="weekly", weekdays=[0])
    set_time("2027-01-11 20:30", "America/New_York")

    submit_completion(client, chore, "2027-01-11")

    assert list_occurrences(client) == [("2027-01-11", "pending")]


def test_monday_chore_is_not_listed_on_sunday_evening_in_new_york(set_time):
    child = create_child(create_family(time_zone="America/New_York"))
    create_chore(child, recurrence="weekly", weekdays=[0])

    set_time("2027-01-17 20:30", "America/New_York")

    assert list_occurrences(ApiClient(child)) == []


def test_pending_monday_leaves_tuesday_open(child_client, child, set_time):
    submit_completion(child_client, create_chore(child))

    set_time("2027-01-12 09:00")

    assert list_occurrences(child_client) == [("2027-01-11", "pending"), ("2027-01-12", "open")]


def test_completions_of_two_days_both_earn_tokens(child_client, parent_client, child, set_time):
    chore = create_chore(child, tokens=10)
    monday_id = submit_completion(child_client, chore).json["id"]
    set_time("2027-01-12 09:00")
    tuesday_id = submit_completion(child_client, chore, "2027-01-12").json["id"]

    approve_completion(parent_client, monday_id)
    approve_completion(parent_client, tuesday_id)

    assert child.tokens == 20


def test_simultaneous_submissions_from_two_devices_earn_once(parent_client, child):
    body = {"choreId": str(create_chore(child).id), "date": "2027-01-11"}
    calls = [
        partial(ApiClient(child).post, "/completions", json=body | {"id": create_id()})
        for _ in range(2)
    ]

    for response in run_concurrently(*calls):
        approve_completion(parent_client, response.json["id"])

    assert (count_completions(), child.tokens) == (1, 20)


def test_changed_value_applies_only_to_later_submissions(
    child_client, parent_client, child, set_time
):
    chore = create_chore(child, tokens=30)
    approve_completion(parent_client, submit_completion(child_client, chore).json["id"])
    set_time("2027-01-12 09:00")
    tuesday_id = submit_completion(child_client, chore, "2027-01-12").json["id"]
    body = {"title": chore.title, "tokens": 5, "childIds": [str(child.id)]}
    parent_client.put(f"/chores/{chore.id}", json=body)
    approve_completion(parent_client, tuesday_id)
    set_time("2027-01-13 09:00")
    wednesday_id = submit_completion(child_client, chore, "2027-01-13").json["id"]
    approve_completion(parent_client, wednesday_id)

    history = parent_client.get("/decisions").json["decisions"]

    assert [decision["tokens"] for decision in reversed(history)] == [30, 30, 5]
    assert child.tokens == 65


def test_replayed_submission_does_not_reopen_a_rejection(child_client, parent_client, child):
    chore, completion_id = create_chore(child), create_id()
    submit_completion(child_client, chore, id=completion_id)
    reject_completion(parent_client, completion_id)

    response = submit_completion(child_client, chore, id=completion_id)

    assert (response.json["state"], count_completions()) == ("rejected", 1)


@pytest.mark.parametrize(
    ("day", "expected_code"),
    [
        ("2027-01-12", None),
        ("2027-01-11", "date_too_old"),
        ("2027-01-27", "date_in_future"),
        ("0001-01-01", "date_too_old"),
    ],
)
def test_date_must_be_within_fourteen_days(day, expected_code, child_client, child, set_time):
    chore = create_chore(child)
    set_time("2027-01-26 09:00")

    assert submit_completion(child_client, chore, day).json.get("code") == expected_code


def test_unscheduled_date_is_refused(child_client, child):
    chore = create_chore(child, recurrence="weekly", weekdays=[3])

    assert submit_completion(child_client, chore).json["code"] == "chore_not_scheduled"


def test_chore_of_a_sibling_is_refused(child_client, family):
    chore = create_chore(create_child(family, name="Theo"))

    assert submit_completion(child_client, chore).json["code"] == "chore_not_scheduled"


@pytest.mark.parametrize(
    ("day", "expected_code"), [("2027-01-11", None), ("2027-01-12", "chore_archived")]
)
def test_deleted_chore_accepts_only_earlier_dates(
    day, expected_code, child_client, parent_client, child, set_time
):
    chore = create_chore(child)
    set_time("2027-01-12 09:00")
    parent_client.delete(f"/chores/{chore.id}")

    assert submit_completion(child_client, chore, day).json.get("code") == expected_code


@pytest.mark.parametrize(("day", "expected_status"), [("2027-01-11", 201), ("2027-01-13", 402)])
def test_lapsed_family_syncs_only_items_dated_before_the_lapse(
    day, expected_status, child_client, family, child, set_time
):
    chore = create_chore(child)
    set_time("2027-01-12 09:00")
    lapse_family(family)
    set_time("2027-01-13 09:00")

    assert submit_completion(child_client, chore, day).status_code == expected_status


def test_required_photo_cannot_be_left_out(child_client, child):
    chore = create_chore(child, is_photo_required=True)

    assert submit_completion(child_client, chore).json["code"] == "photo_required"


def test_photo_of_a_sibling_is_refused(child_client, family, child):
    photo = create_photo(create_child(family, name="Theo"))

    response = submit_completion(child_client, create_chore(child), photoId=str(photo.id))

    assert (response.status_code, count_completions()) == (404, 0)


def test_withdrawal_reopens_the_chore(child_client, child):
    completion_id = submit_completion(child_client, create_chore(child)).json["id"]

    child_client.delete(f"/completions/{completion_id}")

    assert list_occurrences(child_client) == [("2027-01-11", "open")]


def test_withdrawal_deletes_the_photo(child_client, child, settings):
    photo_id = str(create_photo(child).id)
    response = submit_completion(child_client, create_chore(child), photoId=photo_id)

    child_client.delete(f"/completions/{response.json['id']}")
    run_due_jobs()

    assert list_media_files(settings) == []


def test_decided_completion_cannot_be_withdrawn(child_client, parent_client, child):
    completion_id = submit_completion(child_client, create_chore(child)).json["id"]
    approve_completion(parent_client, completion_id)

    assert child_client.delete(f"/completions/{completion_id}").json["code"] == "completion_decided"


@pytest.mark.parametrize(
    ("retry_time", "expected_code"),
    [("2027-02-03 08:59", None), ("2027-02-03 09:01", "retry_expired")],
)
def test_retry_keeps_the_date_for_48_hours_after_a_late_rejection(
    retry_time, expected_code, child_client, parent_client, child, set_time
):
    chore = create_chore(child)
    completion_id = submit_completion(child_client, chore).json["id"]
    set_time("2027-02-01 09:00")
    reject_completion(parent_client, completion_id)
    set_time(retry_time)

    assert submit_completion(child_client, chore, "2027-01-11").json.get("code") == expected_code


def test_deleted_chore_cannot_be_retried(child_client, parent_client, child):
    chore = create_chore(child)
    reject_completion(parent_client, submit_completion(child_client, chore).json["id"])
    parent_client.delete(f"/chores/{chore.id}")

    assert submit_completion(child_client, chore).json["code"] == "chore_archived"


@pytest.mark.parametrize("sibling_count", [0, 3])
def test_submission_statement_count(child_client, family, child, sibling_count):
    for _ in range(sibling_count):
        create_child(family)
    chore = create_chore(child)

    with record_statements() as statements:
        submit_completion(child_client, chore)

    assert len(statements) == 10
