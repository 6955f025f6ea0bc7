import datetime
import enum
import uuid

import sqlalchemy
from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.database import Base, ChildId, CreatedAt, PrimaryKey
from pennyglow.media.models import Photo


class MemoryKind(enum.StrEnum):
    GRATITUDE = "gratitude"
    MOMENT = "moment"


class MemoryEntry(Base):
    __tablename__ = "memory_entry"
    __table_args__ = (
        CheckConstraint("(text IS NULL) <> (sealed_text IS NULL)", name="one_text_form"),
        Index("ix_memory_entry_child_id_created_at", "child_id", "created_at", "id"),
        Index(
            "ix_memory_entry_photo_decided_by",
            "photo_decided_by",
            postgresql_where=sqlalchemy.text("photo_decided_by IS NOT NULL"),
        ),
    )

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    kind: Mapped[MemoryKind]
    text: Mapped[str | None]
    sealed_text: Mapped[str | None]
    date: Mapped[datetime.date]
    photo_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("photo.id", ondelete="SET NULL"), unique=True
    )
    photo_note: Mapped[str | None]
    photo_decided_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="SET NULL")
    )
    created_at: Mapped[CreatedAt]

    photo: Mapped[Photo | None] = relationship(lazy="joined")
