import enum
import uuid

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from pennyglow.database import Amount, Base, ChildId, CreatedAt, PrimaryKey


class CelebrationKind(enum.StrEnum):
    APPROVAL = "approval"
    BONUS = "bonus"
    GIFT = "gift"
    PAID_JOB = "paid_job"
    GOAL = "goal"
    MILESTONE = "milestone"
    PAYDAY = "payday"


class Celebration(Base):
    """A celebration that the child has not seen. Marking it seen deletes the row."""

    __tablename__ = "celebration"
    __table_args__ = (Index(None, "child_id", "created_at"),)

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    kind: Mapped[CelebrationKind]
    source_id: Mapped[uuid.UUID | None]  # The record that caused it, in any table.
    title: Mapped[str | None]
    note: Mapped[str | None]
    token_count: Mapped[int | None]
    amount: Mapped[Amount | None]
    saved_amount: Mapped[Amount | None]
    streak_length: Mapped[int | None]
    created_at: Mapped[CreatedAt]
