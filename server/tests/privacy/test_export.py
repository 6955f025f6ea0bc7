import io
import json
import re
from zipfile import ZipFile

import pytest

from pennyglow.database import db
from pennyglow.media.storage import MediaStorage
from pennyglow.wellbeing.models import AlertKind
from tests.factories.accounts import PASSWORD, create_coparent
from tests.factories.compass import create_compass_message
from tests.factories.media import create_photo, encode_image
from tests.factories.memories import SEALED_TEXT, create_memory
from tests.factories.wellbeing import create_alert
from tests.support import ApiClient, record_statements


@pytest.fixture
def export_child(parent_client, child):
    def export_child():
        response = parent_client.post(f"/children/{child.id}/export", json={"password": PASSWORD})
        return ZipFile(io.BytesIO(response.data))

    return export_child


def read_rows(archive, table_name):
    return json.loads(archive.read(f"data/{table_name}.json"))


def read_all_text(archive):
    return "".join(archive.read(name).decode() for name in archive.namelist() if ".json" in name)


@pytest.mark.usefixtures("full_history")
def test_export_covers_every_table_that_refers_to_a_child(export_child, child_table_names):
    archive = export_child()

    assert [
        name for name in child_table_names - {"outbox_job"} if not read_rows(archive, name)
    ] == []


@pytest.mark.usefixtures("full_history")
def test_export_includes_the_family_rows_that_the_child_refers_to(export_child):
    archive = export_child()

    assert [len(read_rows(archive, name)) for name in ("family", "chore", "payday_run")] == [1] * 3


@pytest.mark.usefixtures("full_history")
def test_export_holds_nothing_about_a_sibling(export_child, sibling):
    assert not re.search(f"Theo|{sibling.id}", read_all_text(export_child()))


@pytest.mark.usefixtures("full_history")
def test_export_holds_no_secret(export_child, child_client, parent):
    child_client.device.push_token = "push-address"

    text = read_all_text(export_child())

    assert not re.search(rf"\$2b\$|[0-9a-f]{{64}}|push-address|{parent.auth_subject}", text)


def test_export_includes_photos(export_child, child):
    photo = create_photo(child)

    assert export_child().read(f"photos/{photo.id}.jpg") == encode_image()


def test_missing_photo_file_does_not_block_the_export(export_child, child, services):
    services[MediaStorage].delete_photo(child.id, create_photo(child).id)

    assert len(read_rows(export_child(), "photo")) == 1


def test_text_is_readable_without_escapes(export_child, child):
    create_memory(child, text="Crêpes with Gran")

    assert "Crêpes with Gran" in read_all_text(export_child())


def test_private_mode_text_is_exported_as_its_envelope(export_child, child):
    create_memory(child, text=None, sealed_text=SEALED_TEXT)

    assert read_rows(export_child(), "memory_entry")[0]["sealed_text"] == SEALED_TEXT


def test_withheld_conversation_leaves_no_trace(export_child, child):
    conversation = create_compass_message(child, text=None).conversation
    conversation.is_withheld = True
    create_alert(child, excerpt=None, category=None, conversation_id=conversation.id)
    db.session.commit()

    assert not re.search(f"{conversation.id}|withheld|disclosable", read_all_text(export_child()))


def test_talk_request_to_the_other_parent_is_left_out(export_child, child):
    create_alert(child, kind=AlertKind.TALK_REQUEST, recipient_id=create_coparent(child).id)

    assert read_rows(export_child(), "alert") == []


def test_export_needs_the_password(parent_client, child):
    response = parent_client.post(f"/children/{child.id}/export", json={"password": "incorrect"})

    assert response.json["code"] == "invalid_password"


def test_only_the_exported_child_is_told(export_child, child_client, sibling):
    export_child()

    assert child_client.get("/exports/unseen").json["export"]["parentName"] == "Ada"
    assert ApiClient(sibling).get("/exports/unseen").json["export"] is None


def test_notice_ends_once_seen(export_child, child_client):
    export_child()

    child_client.post("/exports/seen")

    assert child_client.get("/exports/unseen").json["export"] is None


def test_notice_takes_two_statements(child_client):
    with record_statements() as statements:
        child_client.get("/exports/unseen")

    assert len(statements) == 2
