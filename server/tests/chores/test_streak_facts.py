from datetime import date, timedelta

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.factories.accounts import create_parent
from tests.factories.chores import (
    approve_completion,
    create_chore,
    mark_chore_done,
    reject_completion,
    submit_completion,
    undo_decision,
)
from tests.factories.families import create_child, create_family
from tests.support import ApiClient

MONDAY = date(2027, 1, 11)
DECISIONS = {"approve": approve_completion, "reject": reject_completion}
OUTCOMES = st.sampled_from(["approve", "approve", "approve", "reject", "pending", "skip"])


def get_streak(client, child):
    summary = client.get(f"/children/{child.id}/streak").json["summary"]
    return summary["length"], summary["shieldCount"], summary["familyLength"]


def replay_history(outcomes, decision_order, undone_index, set_time):
    """Submit one chore a day in a new family, decide them in decision_order and read the streak."""
    set_time(f"{MONDAY} 12:00")
    family = create_family()
    child = create_child(family)
    parent_client, child_client = ApiClient(create_parent(family)), ApiClient(child)
    chore = create_chore(child)
    set_time(f"{MONDAY + timedelta(len(outcomes))} 12:00")
    completion_ids = {
        index: submit_completion(child_client, chore, MONDAY + timedelta(index)).json["id"]
        for index, outcome in enumerate(outcomes)
        if outcome != "skip"
    }
    for index in decision_order:
        if index == undone_index and index in completion_ids:
            reject_completion(parent_client, completion_ids[index])
            undo_decision(parent_client, completion_ids[index])
        if decide_completion := DECISIONS.get(outcomes[index]):
            assert decide_completion(parent_client, completion_ids[index]).status_code == 200
    return get_streak(parent_client, child)


@settings(max_examples=12)
@given(outcomes=st.lists(OUTCOMES, min_size=4, max_size=10), data=st.data())
def test_streak_does_not_depend_on_the_order_of_decisions(outcomes, data, set_time):
    indexes = range(len(outcomes))
    decision_order = data.draw(st.permutations(indexes))
    undone_index = data.draw(st.sampled_from(indexes))

    expected_streak = replay_history(outcomes, indexes, None, set_time)

    assert replay_history(outcomes, decision_order, undone_index, set_time) == expected_streak


@pytest.mark.parametrize(
    ("chore_fields", "expected_shield_count"),
    [
        ({}, 0),
        ({"recurrence": "weekly", "weekdays": [0, 2]}, 1),
        ({"sharing": "rotation"}, 1),
        ({"sharing": "first_come"}, 1),
    ],
)
def test_tuesday_costs_a_shield_only_if_a_chore_was_required(
    chore_fields, expected_shield_count, parent_client, family, child, set_time
):
    chore = create_chore(child, create_child(family, name="Theo"), **chore_fields)
    mark_chore_done(parent_client, child, chore)
    set_time("2027-01-13 12:00")

    mark_chore_done(parent_client, child, chore, "2027-01-13")

    assert get_streak(parent_client, child)[:2] == (2, expected_shield_count)


def test_editing_a_chore_does_not_change_a_past_rest_day(parent_client, child, set_time):
    chore = create_chore(child, recurrence="weekly", weekdays=[0])
    mark_chore_done(parent_client, child, chore)
    set_time("2027-01-14 12:00")
    body = {"title": chore.title, "tokens": 20, "childIds": [str(child.id)], "recurrence": "weekly"}

    parent_client.put(f"/chores/{chore.id}", json=body | {"weekdays": [0, 1, 2]})

    assert get_streak(parent_client, child)[:2] == (1, 1)
