import uuid

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from pennyglow.database import Base, ChildId, CreatedAt, PrimaryKey


class DataExport(Base):
    """Records that a parent exported a child's data. The archive itself is never stored."""

    __tablename__ = "data_export"

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId] = mapped_column(index=True)
    parent_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="SET NULL"), index=True
    )
    is_seen: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
