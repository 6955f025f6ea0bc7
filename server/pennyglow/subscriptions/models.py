import enum
from datetime import datetime

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.database import Base, FamilyId, PrimaryKey
from pennyglow.families.models import Family


class Store(enum.StrEnum):
    APP_STORE = "app_store"
    GOOGLE_PLAY = "google_play"


class Purchase(Base):
    """A subscription as its store last reported it. A family may have several over time."""

    __tablename__ = "purchase"
    __table_args__ = (UniqueConstraint("store", "reference"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    store: Mapped[Store]
    reference: Mapped[str]  # Apple's original transaction id, or Google's purchase token.
    product_id: Mapped[str]
    is_active: Mapped[bool]
    will_renew: Mapped[bool]
    expires_at: Mapped[datetime]
    check_at: Mapped[datetime | None] = mapped_column(index=True)

    family: Mapped[Family] = relationship()
