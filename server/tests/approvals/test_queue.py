from functools import partial

import pytest

from pennyglow.approvals.service import count_pending_approvals
from tests.factories.business import create_booking, create_reported_invoice
from tests.factories.chores import approve_completion, create_completion, undo_decision
from tests.factories.memories import create_memory
from tests.factories.payday import build_run_request, run_payday
from tests.support import record_statements, run_concurrently


@pytest.fixture
def pending_items(child):
    return [
        create_completion(child),
        create_completion(child),
        create_memory(child),
        create_booking(child),
        create_reported_invoice(child),
    ]


def test_queue_lists_the_items_of_every_feature(parent_client, pending_items):
    queue = parent_client.get("/approvals").json

    items = queue["completions"] + queue["photos"] + queue["businessItems"]

    assert [item["id"] for item in items] == [str(item.id) for item in pending_items]


def test_decided_completion_leaves_the_queue(parent_client, child):
    approve_completion(parent_client, create_completion(child).id)

    assert parent_client.get("/approvals").json["completions"] == []


@pytest.mark.usefixtures("pending_items")
def test_counts_are_by_kind(family):
    assert count_pending_approvals(family).model_dump() == {
        "chore_count": 2,
        "photo_count": 1,
        "booking_count": 1,
        "card_count": 0,
        "payment_count": 1,
    }


@pytest.mark.usefixtures("pending_items")
def test_queue_needs_one_statement_for_each_kind(parent_client):
    with record_statements() as statements:
        parent_client.get("/approvals")

    assert len(statements) == 6


def test_approval_after_a_payday_can_be_undone(parent_client, child):
    approve_completion(parent_client, create_completion(child).id)
    later_completion = create_completion(child)
    run_payday(parent_client)
    approve_completion(parent_client, later_completion.id)

    response = undo_decision(parent_client, later_completion.id)

    assert (response.status_code, child.tokens) == (204, 0)


def test_simultaneous_undo_and_payday_have_one_winner(parent_client, child):
    completion_id = create_completion(child).id
    approve_completion(parent_client, completion_id)

    undo, _ = run_concurrently(
        partial(undo_decision, parent_client, completion_id),
        partial(parent_client.post, "/payday/runs", json=build_run_request(parent_client)),
    )

    assert (undo.status_code, child.tokens, child.lifetime_earned) in [(204, 0, 0), (409, 0, 200)]
