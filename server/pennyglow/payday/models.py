import uuid
from datetime import date

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.bank.models import HandOverMethod
from pennyglow.database import Amount, Base, ChildId, CreatedAt, FamilyId, PrimaryKey


class PaydayRun(Base):
    __tablename__ = "payday_run"
    __table_args__ = (
        UniqueConstraint("family_id", "week_of"),
        Index(None, "family_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    week_of: Mapped[date]
    method: Mapped[HandOverMethod]
    ran_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[CreatedAt]

    lines: Mapped[list["PaydayLine"]] = relationship(passive_deletes="all")

    @property
    def total(self) -> int:
        return sum(line.total for line in self.lines)


class PaydayLine(Base):
    """One child's share of a run. The columns mirror payout.Payout."""

    __tablename__ = "payday_line"

    run_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("payday_run.id", ondelete="CASCADE"), primary_key=True
    )
    child_id: Mapped[ChildId] = mapped_column(primary_key=True, index=True)
    token_count: Mapped[int]
    allowance: Mapped[Amount]
    gross: Mapped[Amount]
    saved: Mapped[Amount]
    net: Mapped[Amount]
    interest: Mapped[Amount]

    @property
    def total(self) -> int:
        return self.gross + self.interest


class PaydayExtras(Base):
    """A child's allowance and interest. The row exists only while either is above 0."""

    __tablename__ = "payday_extras"

    child_id: Mapped[ChildId] = mapped_column(primary_key=True)
    allowance: Mapped[Amount]
    interest_basis_points: Mapped[int]
    enabled_on: Mapped[date]
