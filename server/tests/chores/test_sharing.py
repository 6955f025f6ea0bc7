from functools import partial

import pytest

from pennyglow.chores.agenda import count_chore_progress
from pennyglow.database import db
from tests.factories.chores import (
    approve_completion,
    create_chore,
    list_occurrences,
    reject_completion,
    submit_completion,
    undo_decision,
)
from tests.factories.families import create_child
from tests.support import ApiClient, create_id, run_concurrently


@pytest.fixture
def sibling(family):
    return create_child(family, name="Theo")


@pytest.fixture
def sibling_client(sibling):
    return ApiClient(sibling)


@pytest.fixture
def first_come_chore(child, sibling):
    return create_chore(child, sibling, sharing="first_come")


def get_next_child_ids(parent_client):
    return parent_client.get("/chores").json["chores"][0]["nextChildIds"]


def test_each_assigned_child_earns_the_full_value(
    parent_client, child_client, sibling_client, child, sibling
):
    chore = create_chore(child, sibling)

    for client in (child_client, sibling_client):
        approve_completion(parent_client, submit_completion(client, chore).json["id"])

    assert (child.tokens, sibling.tokens) == (20, 20)


def test_child_cannot_take_the_turn_of_a_sibling(sibling_client, child, sibling):
    chore = create_chore(child, sibling, sharing="rotation")

    assert submit_completion(sibling_client, chore).json["code"] == "chore_not_scheduled"


def test_rotation_alternates_between_the_remaining_children_after_a_removal(
    parent_client, family, child, sibling, set_time
):
    removed_child = create_child(family, name="Zara")
    create_chore(child, removed_child, sibling, sharing="rotation")
    db.session.delete(removed_child)

    turns = []
    for day in (11, 12, 13, 14):
        set_time(f"2027-01-{day} 13:00")
        turns += get_next_child_ids(parent_client)

    assert turns == [str(child.id), str(sibling.id)] * 2


def test_turn_that_is_done_is_not_repeated_after_a_removal(
    child_client, sibling_client, family, child, sibling, set_time
):
    removed_child = create_child(family, name="Zara")
    chore = create_chore(removed_child, child, sibling, sharing="rotation")
    set_time("2027-01-12 09:00")
    submit_completion(child_client, chore, "2027-01-12")

    db.session.delete(removed_child)

    assert list_occurrences(sibling_client) == [("2027-01-12", "taken")]


@pytest.mark.parametrize("local_time", ["2027-01-11 13:00", "2027-01-13 09:00"])
def test_simultaneous_claims_have_one_winner(
    local_time, child_client, sibling_client, first_come_chore, set_time
):
    """The later time is that of two offline queues that sync Monday's claims together."""
    body = {"choreId": str(first_come_chore.id), "date": "2027-01-11"}
    set_time(local_time)

    responses = run_concurrently(
        partial(child_client.post, "/completions", json=body | {"id": create_id()}),
        partial(sibling_client.post, "/completions", json=body | {"id": create_id()}),
    )

    outcomes = {response.json.get("code") or response.json["state"] for response in responses}
    assert outcomes == {"pending", "chore_taken"}


def test_late_claim_is_told_who_was_first(child_client, sibling_client, first_come_chore):
    submit_completion(child_client, first_come_chore)

    assert submit_completion(sibling_client, first_come_chore).json["details"] == {"name": "Maya"}


def test_claim_reveals_only_who_made_it(
    parent_client, child_client, sibling_client, child, first_come_chore
):
    completion_id = submit_completion(child_client, first_come_chore).json["id"]
    approve_completion(parent_client, completion_id, note="Lovely")

    [occurrence] = sibling_client.get("/agenda").json["occurrences"]

    assert occurrence["takenByChildId"] == str(child.id)
    assert (occurrence["completionId"], occurrence["note"]) == (None, None)


def test_rejected_claim_reopens_the_chore_for_siblings(
    parent_client, child_client, sibling_client, first_come_chore
):
    reject_completion(parent_client, submit_completion(child_client, first_come_chore).json["id"])

    assert list_occurrences(sibling_client) == [("2027-01-11", "open")]


def test_rejection_cannot_be_undone_after_a_sibling_claims_the_chore(
    parent_client, child_client, sibling_client, first_come_chore
):
    completion_id = submit_completion(child_client, first_come_chore).json["id"]
    reject_completion(parent_client, completion_id)
    submit_completion(sibling_client, first_come_chore)

    assert undo_decision(parent_client, completion_id).json["code"] == "rejection_final"


def test_once_only_claim_excludes_later_dates(
    child_client, sibling_client, child, sibling, set_time
):
    chore = create_chore(child, sibling, sharing="first_come", recurrence="once")
    submit_completion(child_client, chore)
    set_time("2027-01-12 09:00")

    assert submit_completion(sibling_client, chore, "2027-01-12").json["code"] == "chore_taken"


def test_claimed_chore_is_not_counted_for_the_sibling(
    child_client, family, sibling, first_come_chore
):
    submit_completion(child_client, first_come_chore)

    assert count_chore_progress(family)[sibling.id].total_count == 0
