import enum
from datetime import datetime

from sqlalchemy import Index, text
from sqlalchemy.orm import Mapped, mapped_column

from pennyglow.database import Base, ChildId, CreatedAt, PrimaryKey


class PhotoState(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class PhotoContext(enum.StrEnum):
    CHORE = "chore"
    MEMORY = "memory"
    BUSINESS = "business"


class Photo(Base):
    """An uploaded image. Its files are stored under child_id and id; a rejected one has none."""

    __tablename__ = "photo"
    __table_args__ = (
        Index("ix_photo_unattached", "created_at", postgresql_where=text("attached_at IS NULL")),
        Index("ix_photo_child_id_state", "child_id", "state"),
    )

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    context: Mapped[PhotoContext]
    state: Mapped[PhotoState] = mapped_column(default=PhotoState.PENDING)
    attached_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
