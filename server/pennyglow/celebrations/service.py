import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, delete, select

from pennyglow.api.errors import NotFoundError
from pennyglow.celebrations.models import Celebration, CelebrationKind
from pennyglow.celebrations.schemas import MAX_LISTED_CELEBRATION_COUNT
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.realtime.events import publish_change

MAX_UNMERGED_COUNT = 3


def create_celebration(
    child: Child,
    kind: CelebrationKind,
    *,
    source_id: uuid.UUID | None = None,
    title: str | None = None,
    note: str | None = None,
    token_count: int | None = None,
    amount: int | None = None,
    saved_amount: int | None = None,
    streak_length: int | None = None,
) -> Celebration:
    """Store a celebration until child has seen it.

    title names the chore, giver, job or goal. For PAYDAY, amount is the gross amount and
    saved_amount is the part of it that went to Savings.
    """
    celebration = Celebration(
        child_id=child.id,
        kind=kind,
        source_id=source_id,
        title=title,
        note=note,
        token_count=token_count,
        amount=amount,
        saved_amount=saved_amount,
        streak_length=streak_length,
    )
    db.session.add(celebration)
    publish_change(child.family_id, "celebrations", child_id=child.id)
    return celebration


def delete_unseen_celebration(child: Child, source_id: uuid.UUID) -> bool:
    """Delete the celebration caused by source_id, and return whether it was still unseen."""
    return _delete_celebrations(child, Celebration.source_id == source_id)


def mark_celebrations_seen(child: Child, celebration_ids: Sequence[uuid.UUID]) -> None:
    if not _delete_celebrations(child, Celebration.id.in_(celebration_ids)):
        raise NotFoundError(f"celebration_ids contains no unseen celebration of child {child.id}")


def list_unseen_groups(child: Child) -> list[list[Celebration]]:
    statement = (
        select(Celebration)
        .filter_by(child_id=child.id)
        .order_by(Celebration.created_at, Celebration.id)
        .limit(MAX_LISTED_CELEBRATION_COUNT)
    )
    return group_celebrations(db.session.scalars(statement).all())


def group_celebrations(celebrations: Sequence[Celebration]) -> list[list[Celebration]]:
    """Return the groups in playing order. Each Payday is its own group, after the others."""
    paydays = [[item] for item in celebrations if item.kind is CelebrationKind.PAYDAY]
    others = [item for item in celebrations if item.kind is not CelebrationKind.PAYDAY]
    if len(others) > MAX_UNMERGED_COUNT:
        return [others, *paydays]
    return [[item] for item in others] + paydays


def _delete_celebrations(child: Child, condition: ColumnElement[bool]) -> bool:
    statement = delete(Celebration).where(Celebration.child_id == child.id, condition)
    deleted_ids = db.session.scalars(statement.returning(Celebration.id)).all()
    if deleted_ids:
        publish_change(child.family_id, "celebrations", child_id=child.id)
    return bool(deleted_ids)
