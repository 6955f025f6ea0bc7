import datetime as dt
import enum
import uuid

from sqlalchemy import ARRAY, ForeignKey, Index, SmallInteger, Uuid, func, select, text
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from pennyglow.database import Base, ChildId, CreatedAt, FamilyId, PrimaryKey
from pennyglow.media.models import Photo


class Recurrence(enum.StrEnum):
    ONCE = "once"
    DAILY = "daily"
    WEEKLY = "weekly"
    FORTNIGHTLY = "fortnightly"
    MONTHLY = "monthly"


class Sharing(enum.StrEnum):
    EVERYONE = "everyone"
    ROTATION = "rotation"
    FIRST_COME = "first_come"


class TimeOfDay(enum.StrEnum):
    MORNING = "morning"
    AFTERNOON = "afternoon"
    EVENING = "evening"
    ANY_TIME = "any_time"


class ChoreIcon(enum.StrEnum):
    STAR = "star"
    BED = "bed"
    DISHES = "dishes"
    PET = "pet"
    BOOK = "book"
    HOMEWORK = "homework"
    LAUNDRY = "laundry"
    BIN = "bin"
    RECYCLING = "recycling"
    PLANT = "plant"
    CLEANING = "cleaning"
    TOYS = "toys"
    COOKING = "cooking"
    BATH = "bath"
    BAG = "bag"
    MUSIC = "music"
    CAR = "car"
    SHOPPING = "shopping"


class CompletionState(enum.StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"


class ChoreAssignment(Base):
    __tablename__ = "chore_assignment"

    chore_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("chore.id", ondelete="CASCADE"), primary_key=True
    )
    child_id: Mapped[ChildId] = mapped_column(primary_key=True, index=True)
    position: Mapped[int]  # The order of a rotation.


class Chore(Base):
    __tablename__ = "chore"
    __table_args__ = (Index(None, "family_id", "is_active"),)

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    family_id: Mapped[FamilyId]
    title: Mapped[str]
    icon: Mapped[ChoreIcon]
    tokens: Mapped[int]
    recurrence: Mapped[Recurrence]
    weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))  # 0 is Monday.
    day_of_month: Mapped[int]
    cycle_start_date: Mapped[dt.date]  # The first day of any week in which FORTNIGHTLY is due.
    start_date: Mapped[dt.date]
    sharing: Mapped[Sharing]
    time_of_day: Mapped[TimeOfDay]
    is_photo_required: Mapped[bool]
    is_active: Mapped[bool] = mapped_column(default=True)  # False if archived, or ONCE and done.
    archived_on: Mapped[dt.date | None]
    created_at: Mapped[CreatedAt]

    child_ids: Mapped[list[uuid.UUID]] = column_property(
        func.array(
            select(ChoreAssignment.child_id)
            .where(ChoreAssignment.chore_id == id)
            .order_by(ChoreAssignment.position)
            .correlate_except(ChoreAssignment)
            .scalar_subquery(),
            type_=ARRAY(Uuid),
        )
    )


class Completion(Base):
    __tablename__ = "completion"
    __table_args__ = (
        Index(
            "uq_completion_occurrence",
            "chore_id",
            "child_id",
            "date",
            unique=True,
            postgresql_where=text("state <> 'rejected'"),
        ),
        Index(None, "chore_id", "date"),
        Index(None, "child_id", "date"),
        # A pending completion has no decided_at, so this index also serves the Approval Queue.
        Index(None, "family_id", "decided_at", "id"),
        Index(
            "ix_completion_unpaid",
            "child_id",
            postgresql_where=text("state = 'approved' AND NOT is_paid"),
        ),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    child_id: Mapped[ChildId]
    chore_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("chore.id", ondelete="CASCADE"))
    date: Mapped[dt.date]
    title: Mapped[str]
    tokens: Mapped[int]
    photo_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("photo.id", ondelete="SET NULL"), index=True
    )
    had_photo: Mapped[bool] = mapped_column(default=False)  # Outlives a rejected, deleted photo.
    state: Mapped[CompletionState] = mapped_column(default=CompletionState.PENDING)
    note: Mapped[str | None]
    decided_by: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="SET NULL"), index=True
    )
    decided_at: Mapped[dt.datetime | None]
    is_marked_by_parent: Mapped[bool] = mapped_column(default=False)
    is_superseded: Mapped[bool] = mapped_column(default=False)  # Rejected, then done again.
    is_paid: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]

    chore: Mapped[Chore] = relationship()
    photo: Mapped[Photo | None] = relationship()

    @property
    def can_undo(self) -> bool:
        if self.state is CompletionState.REJECTED:
            return not (self.had_photo or self.is_superseded)
        return self.state is CompletionState.APPROVED and not self.is_paid


class Bonus(Base):
    __tablename__ = "bonus"
    __table_args__ = (Index(None, "child_id", "is_paid"),)

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    date: Mapped[dt.date]
    tokens: Mapped[int]
    note: Mapped[str]
    is_paid: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
