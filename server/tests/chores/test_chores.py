import pytest

from pennyglow.chores import service
from tests.factories.chores import (
    approve_completion,
    create_chore,
    submit_completion,
    undo_decision,
)
from tests.factories.families import create_child, lapse_family
from tests.support import create_id, record_statements


def build_body(child, **overrides):
    defaults = {"id": create_id(), "title": "Feed Biscuit", "tokens": 10}
    return defaults | {"childIds": [str(child.id)]} | overrides


def list_titles(parent_client):
    return [chore["title"] for chore in parent_client.get("/chores").json["chores"]]


def test_created_chore_is_listed(parent_client, child):
    parent_client.post("/chores", json=build_body(child))

    assert list_titles(parent_client) == ["Feed Biscuit"]


def test_replayed_creation_stores_one_chore(parent_client, child):
    body = build_body(child)

    statuses = [parent_client.post("/chores", json=body).status_code for _ in range(2)]

    assert (statuses, list_titles(parent_client)) == ([201, 201], ["Feed Biscuit"])


@pytest.mark.parametrize(
    ("overrides", "field_name"),
    [
        ({"title": "  "}, "title"),
        ({"title": "x" * 61}, "title"),
        ({"tokens": 0}, "tokens"),
        ({"tokens": 501}, "tokens"),
        ({"childIds": []}, "childIds"),
        ({"recurrence": "weekly"}, "weekdays"),
        ({"recurrence": "fortnightly"}, "weekdays"),
        ({"dayOfMonth": 32}, "dayOfMonth"),
    ],
)
def test_invalid_field_is_named(overrides, field_name, parent_client, child):
    response = parent_client.post("/chores", json=build_body(child, **overrides))

    assert list(response.json["fields"]) == [field_name]


def test_repeated_child_is_assigned_once(parent_client, child):
    response = parent_client.post("/chores", json=build_body(child, childIds=[str(child.id)] * 2))

    assert response.json["childIds"] == [str(child.id)]


def test_chore_beyond_the_limit_is_refused(parent_client, child, monkeypatch):
    monkeypatch.setattr(service, "MAX_CHORE_COUNT", 1)
    create_chore(child)

    response = parent_client.post("/chores", json=build_body(child))

    assert response.json["code"] == "chore_limit_reached"


def test_lapsed_family_cannot_create_a_chore(parent_client, family, child):
    lapse_family(family)

    assert parent_client.post("/chores", json=build_body(child)).status_code == 402


def test_update_replaces_the_assigned_children(parent_client, family, child):
    chore, theo = create_chore(child), create_child(family, name="Theo")

    response = parent_client.put(f"/chores/{chore.id}", json=build_body(theo))

    assert response.json["childIds"] == [str(theo.id)]


def test_chore_changed_to_once_is_not_ended_by_earlier_completions(
    parent_client, child_client, child, set_time
):
    chore = create_chore(child)
    approve_completion(parent_client, submit_completion(child_client, chore).json["id"])
    set_time("2027-01-12 09:00")

    parent_client.put(f"/chores/{chore.id}", json=build_body(child, recurrence="once"))

    assert submit_completion(child_client, chore, "2027-01-12").json["state"] == "pending"


def test_deleted_chore_leaves_the_list(parent_client, child):
    parent_client.delete(f"/chores/{create_chore(child).id}")

    assert list_titles(parent_client) == []


def test_deleted_chore_cannot_be_edited(parent_client, child):
    path = f"/chores/{create_chore(child).id}"
    parent_client.delete(path)

    assert parent_client.put(path, json=build_body(child)).json["code"] == "chore_archived"


def test_deleted_chore_keeps_its_pending_completion(parent_client, child_client, child):
    chore = create_chore(child)
    completion_id = submit_completion(child_client, chore).json["id"]
    parent_client.delete(f"/chores/{chore.id}")

    approve_completion(parent_client, completion_id)

    assert child.tokens == 20


def test_once_only_chore_stays_listed_until_every_child_is_approved(
    parent_client, child_client, family, child
):
    chore = create_chore(child, create_child(family, name="Theo"), recurrence="once")

    approve_completion(parent_client, submit_completion(child_client, chore).json["id"])

    assert list_titles(parent_client) == [chore.title]


def test_finished_once_only_chore_returns_with_an_undo(parent_client, child_client, child):
    chore = create_chore(child, recurrence="once")
    completion_id = submit_completion(child_client, chore).json["id"]
    approve_completion(parent_client, completion_id)
    titles_after_approval = list_titles(parent_client)

    undo_decision(parent_client, completion_id)

    assert (titles_after_approval, list_titles(parent_client)) == ([], [chore.title])


@pytest.mark.parametrize(
    ("path", "expected_count"), [("/chores", 2), ("/children/{}/occurrences", 3), ("/decisions", 2)]
)
def test_parent_screen_needs_a_fixed_number_of_statements(
    path, expected_count, parent_client, child_client, child
):
    for _ in range(3):
        response = submit_completion(child_client, create_chore(child))
        approve_completion(parent_client, response.json["id"])
    path = path.format(child.id)

    with record_statements() as statements:
        parent_client.get(path)

    assert len(statements) == expected_count
