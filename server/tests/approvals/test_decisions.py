from functools import partial

import pytest
from sqlalchemy import func, select

from pennyglow.accounts.models import ParentRole
from pennyglow.api.pagination import PAGE_SIZE
from pennyglow.celebrations.models import Celebration
from pennyglow.chores.models import CompletionState
from pennyglow.clock import get_current_time
from pennyglow.database import db
from tests.factories.accounts import create_parent
from tests.factories.chores import (
    approve_completion,
    create_chore,
    create_completion,
    list_occurrences,
    reject_completion,
    submit_completion,
    undo_decision,
)
from tests.factories.media import create_photo, list_media_files
from tests.support import (
    ApiClient,
    dump_database,
    open_socket,
    receive_event,
    run_concurrently,
    run_due_jobs,
)


@pytest.fixture
def coparent_client(family):
    return ApiClient(create_parent(family, role=ParentRole.COPARENT, display_name="Sam"))


@pytest.fixture
def chore(child):
    return create_chore(child)


@pytest.fixture
def completion_id(child_client, chore):
    return submit_completion(child_client, chore).json["id"]


@pytest.fixture
def photo_completion(child_client, child):
    photo_id = str(create_photo(child).id)
    return submit_completion(child_client, create_chore(child), photoId=photo_id).json


def count_celebrations():
    return db.session.scalar(select(func.count()).select_from(Celebration))


def test_approval_adds_tokens_and_a_celebration(parent_client, child, completion_id):
    approve_completion(parent_client, completion_id)

    assert (child.tokens, count_celebrations()) == (20, 1)


def test_rejection_adds_nothing(parent_client, child, completion_id):
    reject_completion(parent_client, completion_id, note="Bed not made")

    assert (child.tokens, count_celebrations()) == (0, 0)


def test_decision_reaches_the_socket_of_the_child(
    server_address, parent_client, child_client, completion_id
):
    with open_socket(server_address, child_client) as socket:
        approve_completion(parent_client, completion_id)

        event = receive_event(socket, "approval.decided")

    assert event == {"kind": "chore", "id": completion_id, "state": "approved"}


def test_stale_decisions_change_nothing_and_name_the_first_parent(
    parent_client, coparent_client, child, completion_id
):
    approve_completion(parent_client, completion_id)

    responses = [
        approve_completion(coparent_client, completion_id),
        reject_completion(coparent_client, completion_id),
    ]

    assert [r.json["details"] for r in responses] == [{"name": "Ada", "state": "approved"}] * 2
    assert (child.tokens, count_celebrations()) == (20, 1)


def test_simultaneous_approvals_earn_once(parent_client, coparent_client, child, completion_id):
    responses = run_concurrently(
        partial(approve_completion, parent_client, completion_id),
        partial(approve_completion, coparent_client, completion_id),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert (child.tokens, count_celebrations()) == (20, 1)


def test_simultaneous_approval_and_withdrawal_have_one_winner(
    parent_client, child_client, child, completion_id
):
    approval, withdrawal = run_concurrently(
        partial(approve_completion, parent_client, completion_id),
        partial(child_client.delete, f"/completions/{completion_id}"),
    )

    outcome = (approval.status_code, withdrawal.status_code, child.tokens)
    assert outcome in [(200, 409, 20), (404, 204, 0)]


def test_repeated_approval_succeeds_and_earns_once(parent_client, child, completion_id):
    approve_completion(parent_client, completion_id)

    response = approve_completion(parent_client, completion_id)

    assert (response.status_code, child.tokens) == (200, 20)


def test_child_cannot_approve(child_client, completion_id):
    original_dump = dump_database()

    response = approve_completion(child_client, completion_id)

    assert (response.status_code, dump_database()) == (403, original_dump)


def test_approval_reveals_the_photo_to_the_child(parent_client, child_client, photo_completion):
    approve_completion(parent_client, photo_completion["id"])

    assert child_client.get(f"/media/{photo_completion['photoId']}").status_code == 200


def test_rejection_deletes_the_photo(parent_client, photo_completion, settings):
    reject_completion(parent_client, photo_completion["id"])
    run_due_jobs()

    assert list_media_files(settings) == []


def test_bulk_approval_skips_completions_with_photos(
    parent_client, child, completion_id, photo_completion
):
    body = {"completionIds": [completion_id, photo_completion["id"]]}

    response = parent_client.post("/completions/approve", json=body)

    assert (response.json["approvedCount"], child.tokens) == (1, 20)


def test_bulk_approval_leaves_an_earlier_rejection(parent_client, child, completion_id):
    reject_completion(parent_client, completion_id)

    response = parent_client.post("/completions/approve", json={"completionIds": [completion_id]})

    assert (response.json["approvedCount"], child.tokens) == (0, 0)


def test_either_parent_can_undo_an_approval(
    parent_client, coparent_client, child_client, child, completion_id
):
    approve_completion(parent_client, completion_id)

    undo_decision(coparent_client, completion_id)

    assert (child.tokens, count_celebrations()) == (0, 0)
    assert list_occurrences(child_client) == [("2027-01-11", "pending")]


def test_repeated_undo_removes_tokens_once(parent_client, child, completion_id):
    approve_completion(parent_client, create_completion(child).id)
    approve_completion(parent_client, completion_id)

    undo_decision(parent_client, completion_id)
    undo_decision(parent_client, completion_id)

    assert child.tokens == 20


def test_undone_approval_hides_the_photo_again(parent_client, child_client, photo_completion):
    approve_completion(parent_client, photo_completion["id"])

    undo_decision(parent_client, photo_completion["id"])

    assert child_client.get(f"/media/{photo_completion['photoId']}").status_code == 404


def test_undone_rejection_is_pending(parent_client, child_client, completion_id):
    reject_completion(parent_client, completion_id)

    undo_decision(parent_client, completion_id)

    assert list_occurrences(child_client) == [("2027-01-11", "pending")]


def test_rejection_with_a_photo_cannot_be_undone(parent_client, photo_completion):
    reject_completion(parent_client, photo_completion["id"])

    assert undo_decision(parent_client, photo_completion["id"]).json["code"] == "rejection_final"


def test_retried_rejection_cannot_be_undone(parent_client, child_client, chore, completion_id):
    reject_completion(parent_client, completion_id)
    submit_completion(child_client, chore)

    assert undo_decision(parent_client, completion_id).json["code"] == "rejection_final"


def test_recent_decisions_continue_on_the_next_page(parent_client, child, chore):
    for _ in range(PAGE_SIZE + 1):
        decided_at = get_current_time()
        create_completion(child, chore, state=CompletionState.REJECTED, decided_at=decided_at)
    cursor = parent_client.get("/decisions").json["nextCursor"]

    page = parent_client.get("/decisions", query_string={"cursor": cursor}).json

    assert (len(page["decisions"]), page["nextCursor"]) == (1, None)
