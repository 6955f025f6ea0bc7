import uuid

from sqlalchemy import func, select

from pennyglow.api.errors import NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.api.pagination import CARD_PAGE_SIZE, PAGE_SIZE, fetch_page
from pennyglow.database import db
from pennyglow.families.activity_dates import validate_activity_date
from pennyglow.families.models import Child
from pennyglow.families.sealed_text import require_plaintext_allowed
from pennyglow.families.service import lock_child
from pennyglow.media.models import PhotoContext
from pennyglow.media.service import attach_photo, delete_photo
from pennyglow.memories.models import MemoryEntry
from pennyglow.memories.schemas import MemoryPage, MemoryResponse, NewMemoryRequest
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.service import record_memory_entry


def create_entry(child: Child, request: NewMemoryRequest) -> MemoryEntry:
    """Sealed text is accepted in either mode, since it may have been queued in Private Mode."""
    if entry := find_replayed_record(MemoryEntry, request.id, lambda row: row.child_id == child.id):
        return entry
    validate_activity_date(child.family, request.date)
    if request.text is not None:
        require_plaintext_allowed(child.family)
    record_memory_entry(child, request.date)

    entry = MemoryEntry(child_id=child.id, **request.model_dump(exclude={"photo_id"}))
    if request.photo_id:
        entry.photo = attach_photo(child, request.photo_id, PhotoContext.MEMORY)
        publish_change(child.family_id, "approvals", child_id=child.id)
    db.session.add(entry)
    db.session.flush()
    publish_change(child.family_id, "memories", child_id=child.id)
    return entry


def list_entries(child: Child, cursor: str | None) -> MemoryPage:
    statement = select(MemoryEntry).filter_by(child_id=child.id)
    # A short first page opens quickly, and longer ones keep ahead of a fast scroll.
    page_size = PAGE_SIZE if cursor else CARD_PAGE_SIZE
    entries, next_cursor = fetch_page(
        statement, MemoryEntry.created_at, MemoryEntry.id, cursor, page_size
    )
    return MemoryPage(
        items=[MemoryResponse.model_validate(entry) for entry in entries],
        next_cursor=next_cursor,
        total_count=None if cursor else count_entries(child),
    )


def count_entries(child: Child) -> int:
    statement = select(func.count()).where(MemoryEntry.child_id == child.id)
    return db.session.execute(statement).scalar_one()


def pick_random_entry(child: Child, excluded_id: uuid.UUID | None) -> MemoryEntry:
    """Choose uniformly among the child's entries. excluded_id is chosen only if it is alone."""
    entry_id = db.session.scalar(
        select(MemoryEntry.id)
        .filter_by(child_id=child.id)
        .order_by(MemoryEntry.id.is_not_distinct_from(excluded_id), func.random())
        .limit(1)
    )
    if entry_id is None:
        raise NotFoundError(f"child {child.id} has no entries")
    return _get_entry(child, entry_id)


def delete_entry(child: Child, entry_id: uuid.UUID) -> None:
    """Delete the entry with its photo. The day that it counted toward the streak stays active."""
    lock_child(child.id)
    entry = _get_entry(child, entry_id)
    if entry.photo:
        delete_photo(entry.photo)
        publish_change(child.family_id, "approvals", child_id=child.id)
    db.session.delete(entry)
    publish_change(child.family_id, "memories", child_id=child.id)


def _get_entry(child: Child, entry_id: uuid.UUID) -> MemoryEntry:
    entry = db.session.get(MemoryEntry, entry_id)
    if entry is None or entry.child_id != child.id:
        raise NotFoundError(f"entry {entry_id} does not exist")
    return entry
