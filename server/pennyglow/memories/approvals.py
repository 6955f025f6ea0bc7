"""A parent's decision on an entry's photo. Nothing here returns the entry's text."""

import uuid

from sqlalchemy import Select, select
from sqlalchemy.orm import contains_eager

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import NotFoundError
from pennyglow.database import db
from pennyglow.decisions import create_already_decided_error, publish_decision
from pennyglow.families.models import Child, Family
from pennyglow.families.service import lock_child
from pennyglow.media.models import Photo, PhotoState
from pennyglow.media.service import approve_photo, reject_photo
from pennyglow.memories.models import MemoryEntry
from pennyglow.memories.schemas import PhotoApproval
from pennyglow.realtime.events import publish_change

MAX_LISTED_APPROVAL_COUNT = 100


def select_pending_entries(family: Family) -> Select[MemoryEntry]:
    return (
        select(MemoryEntry)
        .join(MemoryEntry.photo)
        .join(Child, Child.id == Photo.child_id)
        .where(Child.family_id == family.id, Photo.state == PhotoState.PENDING)
    )


def list_pending_approvals(family: Family) -> list[PhotoApproval]:
    """Return the oldest undecided photos."""
    statement = (
        select_pending_entries(family)
        .options(contains_eager(MemoryEntry.photo))
        .order_by(MemoryEntry.created_at, MemoryEntry.id)
        .limit(MAX_LISTED_APPROVAL_COUNT)
    )
    return [PhotoApproval.model_validate(entry) for entry in db.session.scalars(statement)]


def decide_photo(
    family: Family, parent: Parent, entry_id: uuid.UUID, state: PhotoState, note: str
) -> None:
    """The first decision stands. A parent who repeats their own decision changes nothing."""
    entry, photo = _lock_entry(family, entry_id)
    if photo.state is state and entry.photo_decided_by == parent.id:
        return
    if photo.state is not PhotoState.PENDING:
        raise create_already_decided_error(entry.id, photo.state, entry.photo_decided_by)
    if state is PhotoState.APPROVED:
        approve_photo(photo)
    else:
        reject_photo(photo)
    entry.photo_decided_by = parent.id
    entry.photo_note = note or None

    publish_change(family.id, "approvals", "memories", child_id=entry.child_id)
    publish_decision(db.session.get_one(Child, entry.child_id), "photo", entry.id, state)


def _lock_entry(family: Family, entry_id: uuid.UUID) -> tuple[MemoryEntry, Photo]:
    """The child's lock orders decisions and deletions, so the entry is read after taking it."""
    child_id = db.session.scalar(
        select(Child.id)
        .join(MemoryEntry)
        .where(MemoryEntry.id == entry_id, Child.family_id == family.id)
    )
    entry = None
    if child_id:
        lock_child(child_id)
        entry = db.session.get(MemoryEntry, entry_id)
    if entry is None or entry.photo is None:
        raise NotFoundError(f"entry {entry_id} does not exist or has no photo")
    return entry, entry.photo
