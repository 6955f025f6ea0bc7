"""The Private Mode switch, and the conversion of rows that were written before it."""

from pennyglow.api.errors import ApiError
from pennyglow.compass import sealing as messages
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.memories import sealing as entries
from pennyglow.private_mode.schemas import BATCH_SIZE, PlaintextRecord, SealedRecord
from pennyglow.realtime.events import publish_change


class PrivateModeAlreadyOnError(ApiError):
    code = "private_mode_already_on"


class PrivateModeOffError(ApiError):
    code = "private_mode_off"


class FamilyKeyMismatchError(ApiError):
    code = "family_key_mismatch"


def enable_private_mode(family: Family, key_id: str) -> None:
    # FOR UPDATE waits for plaintext writes in progress, which hold FOR KEY SHARE on this row.
    db.session.refresh(family, with_for_update=True)
    if family.private_mode and family.private_key_id != key_id:
        raise PrivateModeAlreadyOnError(f"family {family.id} uses key {family.private_key_id}")
    family.private_mode = True
    family.private_key_id = key_id
    publish_change(family.id, "family")


def replace_key(family: Family, key_id: str) -> None:
    _require_private_mode(family)
    family.private_key_id = key_id
    publish_change(family.id, "family")


def disable_private_mode(family: Family) -> None:
    """The key id stays, so that a new device can still check the code for the earlier rows."""
    family.private_mode = False
    publish_change(family.id, "family")


def count_plaintext_records(family: Family) -> int:
    return entries.count_plaintext_entries(family) + messages.count_plaintext_messages(family)


def list_plaintext_records(family: Family) -> list[PlaintextRecord]:
    _require_private_mode(family)
    records = [
        PlaintextRecord(id=message.id, kind="message", text=message.text)
        for message in messages.list_plaintext_messages(family, BATCH_SIZE)
    ]
    return records + [
        PlaintextRecord(id=entry.id, kind="memory", text=entry.text or "")
        for entry in entries.list_plaintext_entries(family, BATCH_SIZE - len(records))
    ]


def store_sealed_records(family: Family, records: list[SealedRecord]) -> None:
    _require_private_mode(family)
    if not records:
        return  # Publishing a change would make the app request the same empty batch again.
    if any(record.sealed_text.split(".")[1] != family.private_key_id for record in records):
        raise FamilyKeyMismatchError(f"an envelope does not use key {family.private_key_id}")
    entries.seal_entries(
        family, {record.id: record.sealed_text for record in records if record.kind == "memory"}
    )
    for record in records:
        if record.kind == "message":
            messages.seal_message(family, record.id, record.sealed_text)
    publish_change(family.id, "privacy", "compass", "wellbeing")


def _require_private_mode(family: Family) -> None:
    if not family.private_mode:
        raise PrivateModeOffError(f"family {family.id} has Private Mode off")
