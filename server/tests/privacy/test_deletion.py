import pytest

from pennyglow.accounts.models import Device
from pennyglow.hashing import hash_token
from tests.factories.accounts import PASSWORD, create_coparent, create_invitation
from tests.factories.chores import create_chore, create_completion
from tests.factories.families import create_child
from tests.factories.media import create_photo, list_media_files
from tests.factories.payday import set_tokens
from tests.support import dump_database, run_due_jobs, save_record


def delete_child(client, child):
    response = client.post(f"/children/{child.id}/deletion", json={"password": PASSWORD})
    run_due_jobs()
    return response


def find_tables_containing(text):
    return {name for name, rows in dump_database().items() if any(text in row for row in rows)}


@pytest.mark.usefixtures("full_history")
def test_full_history_fills_every_table_that_refers_to_a_child(child_table_names):
    dump = dump_database()

    assert [name for name in child_table_names if not dump[name]] == []


@pytest.mark.usefixtures("full_history")
def test_no_table_holds_a_deleted_childs_id_or_name(child, parent_client):
    child_id = str(child.id)

    delete_child(parent_client, child)

    assert find_tables_containing(child_id) | find_tables_containing("Maya") == set()


@pytest.mark.usefixtures("full_history")
def test_only_the_siblings_files_remain(child, sibling, parent_client, settings):
    delete_child(parent_client, child)

    assert [path.name for path in settings.media_directory.iterdir()] == [str(sibling.id)]


@pytest.mark.usefixtures("full_history")
def test_sibling_keeps_rows_in_every_table(child, sibling, parent_client):
    expected_tables = find_tables_containing(str(sibling.id))

    delete_child(parent_client, child)

    assert find_tables_containing(str(sibling.id)) == expected_tables


def test_sibling_keeps_shared_chore_and_tokens(child, sibling, parent_client, settings):
    chore = create_chore(child, sibling)
    create_completion(child, chore, photo=create_photo(child))
    set_tokens(sibling, 20)

    delete_child(parent_client, child)

    assert (chore.is_active, chore.child_ids, sibling.tokens) == (True, [sibling.id], 20)
    assert list_media_files(settings) == []


def test_device_learns_that_the_profile_is_gone(child, parent_client, anonymous_client):
    save_record(Device(child=child, name="Tablet", secret_hash=hash_token("secret")))

    delete_child(parent_client, child)

    body = {"refreshToken": "refresh", "deviceSecret": "secret"}
    assert anonymous_client.post("/auth/refresh", json=body).json["code"] == "device_removed"


def test_only_child_can_be_deleted(child, parent_client):
    delete_child(parent_client, child)

    assert parent_client.get("/session").json["family"]["children"] == []


@pytest.mark.parametrize("path", ["/children/{}/deletion", "/family/deletion"])
def test_deletion_needs_the_password(path, child, parent_client):
    response = parent_client.post(path.format(child.id), json={"password": "not the password"})

    assert response.json["code"] == "invalid_password"


@pytest.mark.usefixtures("full_history")
def test_deleting_the_family_leaves_no_row_and_no_file(child, parent_client, settings):
    create_coparent(child)
    create_invitation(child)
    parent_client.post("/consent/code")

    parent_client.post("/family/deletion", json={"password": PASSWORD})
    run_due_jobs()

    assert [name for name, rows in dump_database().items() if rows] == []
    assert list(settings.media_directory.iterdir()) == []


@pytest.mark.usefixtures("full_history")
def test_removing_a_coparent_keeps_their_decisions(child, parent_client):
    coparent = create_coparent(child)
    completion = create_completion(child, decided_by=coparent.id)

    parent_client.post(f"/coparents/{coparent.id}/removal", json={"password": PASSWORD})
    run_due_jobs()

    assert completion.decided_by is None


def test_once_only_chore_ends_when_its_last_open_child_is_deleted(family, child, parent_client):
    sibling = create_child(family, name="Theo")
    completion = create_completion(sibling, create_chore(child, sibling, recurrence="once"))
    parent_client.post(f"/completions/{completion.id}/approve", json={})

    delete_child(parent_client, child)

    assert parent_client.get("/chores").json["chores"] == []
