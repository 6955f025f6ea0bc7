import enum
from datetime import date

from sqlalchemy import CheckConstraint, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, composite, mapped_column

from pennyglow.database import Base, ChildId, FamilyId, PrimaryKey
from pennyglow.streaks.rules import DayFacts, StreakState


class Exemption(enum.StrEnum):
    REST_DAY = "rest_day"
    LAPSED = "lapsed"
    TIME_ZONE_CHANGE = "time_zone_change"


class StreakDay(Base):
    """A child's facts for one date, and the state derived from them and all earlier dates.

    A child's rows have consecutive dates.
    """

    __tablename__ = "streak_day"

    child_id: Mapped[ChildId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    approved_count: Mapped[int] = mapped_column(default=0)
    pending_count: Mapped[int] = mapped_column(default=0)
    has_memory_entry: Mapped[bool] = mapped_column(default=False)
    is_paused: Mapped[bool]
    exemption: Mapped[Exemption | None]
    is_closed: Mapped[bool]
    state: Mapped[StreakState] = composite(
        mapped_column("status"),
        mapped_column("length"),
        mapped_column("best_length"),
        mapped_column("shield_count"),
    )

    @property
    def facts(self) -> DayFacts:
        return DayFacts(
            is_active=self.approved_count > 0 or self.has_memory_entry,
            is_pending=self.pending_count > 0,
            is_exempt=self.is_paused or self.exemption is not None,
            is_closed=self.is_closed,
        )


Index("ix_streak_day_open", StreakDay.child_id, postgresql_where=~StreakDay.is_closed)


class FamilyStreakDay(Base):
    """The Family Streak at the end of one date, derived from the children's StreakDay rows."""

    __tablename__ = "family_streak_day"

    family_id: Mapped[FamilyId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    length: Mapped[int]


class StreakMilestone(Base):
    """The latest date on which a child's streak was celebrated for reaching length."""

    __tablename__ = "streak_milestone"
    __table_args__ = (UniqueConstraint("child_id", "length"),)

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    length: Mapped[int]
    celebrated_on: Mapped[date]


class StreakPause(Base):
    __tablename__ = "streak_pause"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="ordered_dates"),
        Index(None, "child_id", "end_date"),
    )

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    start_date: Mapped[date]
    end_date: Mapped[date]  # Inclusive.
