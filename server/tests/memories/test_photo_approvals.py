import pytest

from pennyglow.accounts.models import ParentRole
from pennyglow.memories.approvals import list_pending_approvals
from tests.factories.accounts import PASSWORD, create_parent
from tests.factories.families import create_child, create_family
from tests.factories.media import list_media_files
from tests.factories.memories import create_memory
from tests.support import ApiClient, open_socket, receive_event, run_concurrently, run_due_jobs


@pytest.fixture
def entry_id(child):
    return create_memory(child, text="My private words").id


@pytest.fixture
def coparent_client(family):
    return ApiClient(create_parent(family, role=ParentRole.COPARENT, display_name="Ben"))


def decide_photo(client, entry_id, action, note=""):
    return client.post(f"/memories/{entry_id}/photo/{action}", json={"note": note})


def get_listed_entry(child_client):
    return child_client.get("/memories").json["items"][0]


def test_only_undecided_photos_of_family_are_pending(family, child, entry_id, parent_client):
    create_memory(child, photo=None)
    create_memory(create_child(create_family(name="The Parks")))
    decide_photo(parent_client, create_memory(child).id, "approve")

    assert [approval.id for approval in list_pending_approvals(family)] == [entry_id]


def test_approval_queue_has_photo_but_no_text(parent_client, entry_id):
    body = parent_client.get("/approvals").text

    assert str(entry_id) in body
    assert "My private words" not in body


def test_approval_lets_child_load_photo(parent_client, child_client, entry_id):
    decide_photo(parent_client, entry_id, "approve")

    photo = get_listed_entry(child_client)["photo"]
    assert photo["state"] == "approved"
    assert child_client.get(f"/media/{photo['id']}").status_code == 200


def test_rejection_keeps_text_and_shows_note(parent_client, child_client, entry_id):
    decide_photo(parent_client, entry_id, "reject", "It shows our address")

    entry = get_listed_entry(child_client)
    assert entry["text"] == "My private words"
    assert (entry["photo"]["state"], entry["photoNote"]) == ("rejected", "It shows our address")


def test_rejection_deletes_files(parent_client, entry_id, settings):
    decide_photo(parent_client, entry_id, "reject")
    run_due_jobs()

    assert list_media_files(settings) == []


def test_repeated_decision_succeeds(parent_client, entry_id):
    decide_photo(parent_client, entry_id, "approve")

    assert decide_photo(parent_client, entry_id, "approve").status_code == 204


def test_second_parent_is_told_who_decided(parent_client, coparent_client, entry_id):
    decide_photo(parent_client, entry_id, "approve")

    error = decide_photo(coparent_client, entry_id, "reject").json

    assert error["code"] == "already_decided"
    assert error["details"] == {"name": "Ada", "state": "approved"}


def test_one_of_two_simultaneous_decisions_stands(parent_client, coparent_client, entry_id):
    responses = run_concurrently(
        lambda: decide_photo(parent_client, entry_id, "approve"),
        lambda: decide_photo(coparent_client, entry_id, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


def test_entry_without_photo_cannot_be_decided(parent_client, child):
    entry = create_memory(child, photo=None)

    assert decide_photo(parent_client, entry.id, "approve").status_code == 404


def test_decision_reaches_socket_of_child(server_address, parent_client, child_client, entry_id):
    with open_socket(server_address, child_client) as socket:
        decide_photo(parent_client, entry_id, "approve")

        assert receive_event(socket, "approval.decided")["id"] == str(entry_id)


def test_decision_of_a_removed_parent_still_has_a_name(family, entry_id, parent_client):
    coparent = create_parent(family, role=ParentRole.COPARENT)
    decide_photo(ApiClient(coparent), entry_id, "approve")
    parent_client.post(f"/coparents/{coparent.id}/removal", json={"password": PASSWORD})

    response = decide_photo(parent_client, entry_id, "reject")

    assert response.json["details"] == {"name": "A parent", "state": "approved"}
