"""The conversion of a family's existing entries after Private Mode is enabled."""

import uuid
from collections.abc import Mapping

from sqlalchemy import ColumnElement, and_, case, func, select, update

from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.memories.models import MemoryEntry
from pennyglow.realtime.events import publish_change


def list_plaintext_entries(family: Family, limit: int) -> list[MemoryEntry]:
    statement = select(MemoryEntry).where(_match_plaintext(family))
    return list(db.session.scalars(statement.order_by(MemoryEntry.id).limit(limit)))


def count_plaintext_entries(family: Family) -> int:
    return db.session.execute(select(func.count()).where(_match_plaintext(family))).scalar_one()


def seal_entries(family: Family, sealed_texts: Mapping[uuid.UUID, str]) -> None:
    """Replace plaintext by sealed_texts[id]. Sealed, deleted and foreign entries are skipped."""
    if not sealed_texts:
        return
    db.session.execute(
        update(MemoryEntry)
        .where(_match_plaintext(family), MemoryEntry.id.in_(sealed_texts))
        .values(text=None, sealed_text=case(dict(sealed_texts), value=MemoryEntry.id))
    )
    publish_change(family.id, "memories")


def _match_plaintext(family: Family) -> ColumnElement[bool]:
    child_ids = select(Child.id).filter_by(family_id=family.id)
    return and_(MemoryEntry.child_id.in_(child_ids), MemoryEntry.text.is_not(None))
