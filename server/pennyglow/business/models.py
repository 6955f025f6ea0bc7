import enum
import uuid
from datetime import date, datetime
from typing import TypedDict

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.database import Amount, Base, ChildId, CreatedAt, PrimaryKey
from pennyglow.media.models import Photo


class CardColor(enum.StrEnum):
    OCEAN = "ocean"
    FOREST = "forest"
    PLUM = "plum"
    BRICK = "brick"
    MIDNIGHT = "midnight"
    BERRY = "berry"
    SUNSHINE = "sunshine"
    TANGERINE = "tangerine"
    ROSE = "rose"
    LILAC = "lilac"
    SKY = "sky"
    MINT = "mint"


class CardIcon(enum.StrEnum):
    STAR = "star"
    CAR = "car"
    PET = "pet"
    PLANT = "plant"
    CAKE = "cake"
    DRINK = "drink"
    ART = "art"
    CRAFT = "craft"
    BOOK = "book"
    COMPUTER = "computer"
    BIKE = "bike"
    MUSIC = "music"


class ReviewState(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class BookingState(enum.StrEnum):
    REQUESTED = "requested"
    APPROVED = "approved"
    DECLINED = "declined"
    CANCELLED = "cancelled"
    DONE = "done"


class InvoiceState(enum.StrEnum):
    DRAFT = "draft"
    SENT = "sent"
    PAID = "paid"
    VOID = "void"


class StoredInvoiceItem(TypedDict):
    description: str
    quantity: int
    unit_price: int


class ReviewedRecord(Base):
    """A child's record on which a parent decides."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    note: Mapped[str | None]
    decided_by_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt]


class BusinessCard(ReviewedRecord):
    """The current design. An edit replaces the row, so a decision applies to one design only."""

    __tablename__ = "business_card"
    __table_args__ = (UniqueConstraint("child_id"),)

    name: Mapped[str]
    tagline: Mapped[str]
    color: Mapped[CardColor]
    icon: Mapped[CardIcon]
    photo_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("photo.id", ondelete="CASCADE"), index=True
    )
    state: Mapped[ReviewState] = mapped_column(default=ReviewState.PENDING)

    photo: Mapped[Photo] = relationship()


class Business(Base):
    """A child's running totals, stored so that reading them costs the same with any history."""

    __tablename__ = "business"

    child_id: Mapped[ChildId] = mapped_column(primary_key=True)
    last_invoice_number: Mapped[int] = mapped_column(default=0)
    earned_amount: Mapped[Amount] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]


class Booking(ReviewedRecord):
    __tablename__ = "booking"
    __table_args__ = (
        CheckConstraint("price > 0", name="positive_price"),
        Index(None, "child_id", "created_at", "id"),
        Index("ix_booking_requested", "child_id", postgresql_where=text("state = 'requested'")),
    )

    customer_label: Mapped[str]
    service: Mapped[str]
    date: Mapped[date]
    price: Mapped[Amount]
    state: Mapped[BookingState] = mapped_column(default=BookingState.REQUESTED)

    invoice: Mapped["Invoice | None"] = relationship(
        primaryjoin="and_(Invoice.booking_id == Booking.id, Invoice.state != 'void')",
        viewonly=True,
    )


class Invoice(ReviewedRecord):
    """payment_state, note and decided_by_id describe the review of the latest payment report."""

    __tablename__ = "invoice"
    __table_args__ = (
        CheckConstraint("total > 0", name="positive_total"),
        UniqueConstraint("child_id", "number"),
        Index(None, "child_id", "created_at", "id"),
        Index("ix_invoice_sent", "child_id", postgresql_where=text("state = 'sent'")),
        Index(
            "ix_invoice_not_void",
            "booking_id",
            unique=True,
            postgresql_where=text("state <> 'void'"),
        ),
    )

    booking_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("booking.id", ondelete="CASCADE"), index=True
    )
    number: Mapped[int]
    # Copied from the card, so that a later edit leaves a sent invoice unchanged.
    business_name: Mapped[str]
    tagline: Mapped[str]
    color: Mapped[CardColor]
    items: Mapped[list[StoredInvoiceItem]] = mapped_column(JSONB)
    total: Mapped[Amount]
    state: Mapped[InvoiceState] = mapped_column(default=InvoiceState.DRAFT)
    payment_state: Mapped[ReviewState | None]
    sent_at: Mapped[datetime | None]
    payment_reported_at: Mapped[datetime | None]
    paid_at: Mapped[datetime | None]

    booking: Mapped[Booking] = relationship(lazy="joined", innerjoin=True)
