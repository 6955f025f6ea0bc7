import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from pennyglow.database import Base, PrimaryKey


class OutboxJob(Base):
    """A job that has not yet succeeded. The row is the record; Celery carries only its id."""

    __tablename__ = "outbox_job"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    arguments: Mapped[list[str]] = mapped_column(JSONB)
    child_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("child.id", ondelete="CASCADE"), index=True
    )
    run_at: Mapped[datetime] = mapped_column(index=True)
    failure_count: Mapped[int] = mapped_column(default=0)
