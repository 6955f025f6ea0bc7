import enum
from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from pennyglow.database import Amount, Base, ChildId, CreatedAt, PrimaryKey


class Account(enum.StrEnum):
    """Each value is the name of the Child column that holds the account's balance."""

    EVERYDAY = "everyday"
    SAVINGS = "savings"


class TransactionType(enum.StrEnum):
    PAYDAY = "payday"
    AUTOSAVE = "autosave"
    ALLOWANCE = "allowance"
    INTEREST = "interest"
    GIFT = "gift"
    INVOICE = "invoice"
    TRANSFER = "transfer"
    SPEND = "spend"
    ADJUSTMENT = "adjustment"


PAYDAY_TYPES = (
    TransactionType.PAYDAY,
    TransactionType.AUTOSAVE,
    TransactionType.ALLOWANCE,
    TransactionType.INTEREST,
)
EARNING_TYPES = (*PAYDAY_TYPES, TransactionType.GIFT, TransactionType.INVOICE)


class HandOverMethod(enum.StrEnum):
    CASH = "cash"
    TRANSFER = "transfer"
    JAR = "jar"


class GoalKind(enum.StrEnum):
    PERSONAL = "personal"
    BUSINESS = "business"


class GoalIcon(enum.StrEnum):
    STAR = "star"
    BIKE = "bike"
    GAME = "game"
    TOY = "toy"
    BOOK = "book"
    MUSIC = "music"
    CLOTHES = "clothes"
    ART = "art"
    PET = "pet"
    TRIP = "trip"
    GIFT = "gift"
    TOOLS = "tools"


class Transaction(Base):
    """An append-only ledger entry. amount is negative for a debit."""

    __tablename__ = "bank_transaction"
    __table_args__ = (
        CheckConstraint("amount <> 0", name="not_zero"),
        Index(None, "child_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    type: Mapped[TransactionType]
    account: Mapped[Account]
    amount: Mapped[Amount]
    note: Mapped[str | None]
    method: Mapped[HandOverMethod | None]
    created_at: Mapped[CreatedAt]


class Goal(Base):
    """A savings target. The saved amount is derived from the Savings balance and position."""

    __tablename__ = "goal"
    __table_args__ = (CheckConstraint("target > 0", name="positive_target"),)

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId] = mapped_column(index=True)
    name: Mapped[str]
    icon: Mapped[GoalIcon]
    kind: Mapped[GoalKind]
    target: Mapped[Amount]
    position: Mapped[int]
    achieved_at: Mapped[datetime | None]
    purchased_at: Mapped[datetime | None]
    created_at: Mapped[CreatedAt]
