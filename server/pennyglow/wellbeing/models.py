import enum
import uuid
from datetime import date, datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from pennyglow.database import Base, ChildId, CreatedAt, FamilyId, PrimaryKey
from pennyglow.wellbeing.labels import RiskCategory


class AlertKind(enum.StrEnum):
    URGENT_MESSAGE = "urgent_message"
    TALK_REQUEST = "talk_request"


class SnapshotMood(enum.StrEnum):
    LOW = "low"
    MIXED = "mixed"
    GOOD = "good"


class Alert(Base):
    """An alert is open until handled_at is set."""

    __tablename__ = "alert"
    __table_args__ = (
        CheckConstraint("num_nonnulls(excerpt, sealed_excerpt) <= 1", name="one_excerpt"),
        Index(None, "family_id", "created_at", "id"),
        Index("ix_alert_open", "family_id", postgresql_where=text("handled_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    child_id: Mapped[ChildId] = mapped_column(index=True)
    kind: Mapped[AlertKind]
    # Only this parent sees a talk request. None addresses every parent.
    recipient_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="CASCADE"), index=True
    )
    # Not foreign keys: an alert outlives its message and conversation.
    message_id: Mapped[uuid.UUID | None] = mapped_column(unique=True)
    conversation_id: Mapped[uuid.UUID | None] = mapped_column(index=True)
    excerpt: Mapped[str | None]
    sealed_excerpt: Mapped[str | None]  # The message's envelope, bound to message_id.
    category: Mapped[RiskCategory | None]
    is_category_disclosable: Mapped[bool] = mapped_column(default=False)
    handled_at: Mapped[datetime | None]
    handled_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    @property
    def has_excerpt(self) -> bool:
        return self.excerpt is not None or self.sealed_excerpt is not None


class Snapshot(Base):
    __tablename__ = "snapshot"
    __table_args__ = (UniqueConstraint("child_id", "week_of"),)

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    week_of: Mapped[date] = mapped_column(index=True)  # The week's Monday.
    summary: Mapped[str]
    conversation_starter: Mapped[str]
    mood: Mapped[SnapshotMood | None]
