import pytest

from tests.factories.streaks import create_streak
from tests.streaks.support import post_pause, read_length_and_shields, read_summary
from tests.support import create_id


def list_pauses(client, child):
    return client.get(f"/children/{child.id}/streak").json["pauses"]


def test_planned_pause_protects_days_without_a_request(child, parent_client, set_time):
    create_streak(child, 5)
    post_pause(parent_client, child, "2027-01-12", 30)

    set_time("2027-02-11 12:00")

    assert read_length_and_shields(child) == (5, 1)


def test_day_after_the_pause_counts(child, parent_client, set_time):
    create_streak(child, 5)
    post_pause(parent_client, child, "2027-01-12", 2)

    set_time("2027-01-15 12:00")

    assert read_length_and_shields(child) == (5, 0)


def test_backdated_pause_restores_a_reset_streak(child, parent_client, set_time):
    create_streak(child, 5)
    set_time("2027-01-26 12:00")
    read_summary(child)

    post_pause(parent_client, child, "2027-01-12", 14)

    assert read_length_and_shields(child) == (5, 1)


def test_activity_during_a_pause_counts(child, parent_client):
    post_pause(parent_client, child, "2027-01-11", 3)

    create_streak(child, 1)

    assert read_summary(child).length == 1


@pytest.mark.parametrize(
    ("start_date", "day_count", "expected_field"),
    [
        ("2026-12-27", 1, "startDate"),
        ("9999-12-31", 30, "startDate"),
        ("2027-01-11", 31, "dayCount"),
        ("2027-01-11", 0, "dayCount"),
    ],
)
def test_pause_past_a_limit_is_refused(child, parent_client, start_date, day_count, expected_field):
    response = post_pause(parent_client, child, start_date, day_count)

    assert list(response.json["fields"]) == [expected_field]


def test_overlapping_pause_is_refused(child, parent_client):
    post_pause(parent_client, child, "2027-01-11", 3)

    response = post_pause(parent_client, child, "2027-01-13", 3)

    assert response.json["code"] == "pause_overlaps"


def test_retried_request_creates_one_pause(child, parent_client):
    pause_id = create_id()
    post_pause(parent_client, child, "2027-01-11", 3, id=pause_id)

    response = post_pause(parent_client, child, "2027-01-11", 3, id=pause_id)

    assert list_pauses(parent_client, child) == [response.json]


def test_ending_a_pause_keeps_only_its_past_days(child, parent_client, set_time):
    create_streak(child, 5)
    pause_id = post_pause(parent_client, child, "2027-01-12", 10).json["id"]
    set_time("2027-01-15 12:00")

    parent_client.delete(f"/children/{child.id}/streak-pauses/{pause_id}")
    set_time("2027-01-16 12:00")

    assert read_length_and_shields(child) == (5, 0)


def test_ending_a_planned_pause_removes_it(child, parent_client):
    pause_id = post_pause(parent_client, child, "2027-01-20", 10).json["id"]

    parent_client.delete(f"/children/{child.id}/streak-pauses/{pause_id}")

    assert list_pauses(parent_client, child) == []
