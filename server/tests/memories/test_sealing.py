import pytest

from pennyglow.memories.sealing import count_plaintext_entries, list_plaintext_entries, seal_entries
from tests.factories.families import create_child, create_family
from tests.factories.memories import SEALED_TEXT, create_memory, post_memory
from tests.support import synchronize_session


def test_private_mode_refuses_plaintext(child_client, family):
    family.private_mode = True

    assert post_memory(child_client).json["code"] == "plaintext_refused"


@pytest.mark.parametrize("private_mode", [True, False])
def test_sealed_text_is_accepted_in_either_mode(child_client, family, private_mode):
    family.private_mode = private_mode

    entry = post_memory(child_client, text=None, sealedText=SEALED_TEXT).json

    assert (entry["text"], entry["sealedText"]) == (None, SEALED_TEXT)


def test_entry_with_both_text_forms_is_refused(child_client):
    assert post_memory(child_client, sealedText=SEALED_TEXT).status_code == 422


def test_retry_from_before_private_mode_succeeds(child_client, family):
    entry_id = post_memory(child_client).json["id"]
    family.private_mode = True

    assert post_memory(child_client, id=entry_id).status_code == 201


def test_only_plaintext_entries_of_family_remain_to_seal(family, child):
    entry = create_memory(child)
    create_memory(child, text=None, sealed_text=SEALED_TEXT)
    create_memory(create_child(create_family(name="The Parks")))

    assert (list_plaintext_entries(family, 10), count_plaintext_entries(family)) == ([entry], 1)


def test_sealing_replaces_each_text(family, child):
    entries = [create_memory(child), create_memory(child)]

    seal_entries(family, {entries[0].id: SEALED_TEXT + "A", entries[1].id: SEALED_TEXT + "B"})

    synchronize_session()
    assert [(entry.text, entry.sealed_text) for entry in entries] == [
        (None, SEALED_TEXT + "A"),
        (None, SEALED_TEXT + "B"),
    ]


def test_sealing_does_not_overwrite_sealed_entry(family, child):
    entry = create_memory(child, text=None, sealed_text=SEALED_TEXT)

    seal_entries(family, {entry.id: SEALED_TEXT + "A"})

    synchronize_session()
    assert entry.sealed_text == SEALED_TEXT


def test_sealing_skips_entry_of_another_family(family, child):
    entry = create_memory(child)

    seal_entries(create_family(name="The Parks"), {entry.id: SEALED_TEXT})

    assert count_plaintext_entries(family) == 1
