import enum
from datetime import date, datetime
from zoneinfo import ZoneInfo

from babel.numbers import get_currency_precision
from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.clock import get_current_time
from pennyglow.database import Amount, Base, CreatedAt, FamilyId, PrimaryKey


class SubscriptionStatus(enum.StrEnum):
    TRIAL = "trial"
    ACTIVE = "active"
    LAPSED = "lapsed"


class Avatar(enum.StrEnum):
    FOX = "fox"
    FROG = "frog"
    OWL = "owl"
    RABBIT = "rabbit"
    BEAR = "bear"
    CAT = "cat"
    PANDA = "panda"
    PENGUIN = "penguin"


class Family(Base):
    __tablename__ = "family"

    id: Mapped[PrimaryKey]
    name: Mapped[str]
    time_zone: Mapped[str]
    country: Mapped[str]
    currency: Mapped[str]
    is_currency_locked: Mapped[bool] = mapped_column(default=False)
    payday_weekday: Mapped[int]  # 0 is Monday, as in date.weekday().
    auto_save_percent: Mapped[int]
    rate_token_count: Mapped[int]
    rate_amount: Mapped[Amount]
    subscription_status: Mapped[SubscriptionStatus] = mapped_column(
        default=SubscriptionStatus.TRIAL
    )
    trial_ends_at: Mapped[datetime]
    subscription_ended_at: Mapped[datetime | None]
    deletion_scheduled_at: Mapped[datetime | None]
    deletion_warning_count: Mapped[int] = mapped_column(default=0)
    consented_at: Mapped[datetime | None]
    private_mode: Mapped[bool] = mapped_column(default=False)
    private_key_id: Mapped[str | None]
    created_at: Mapped[CreatedAt]

    children: Mapped[list["Child"]] = relationship(
        back_populates="family",
        order_by="(Child.birth_year, Child.name, Child.id)",
        passive_deletes="all",
    )

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)

    @property
    def today(self) -> date:
        return get_current_time().astimezone(self.zone).date()

    @property
    def currency_decimals(self) -> int:
        return get_currency_precision(self.currency)

    @property
    def lapsed_at(self) -> datetime | None:
        """When the family became read-only. A trial lapses by the clock, without a job."""
        if self.subscription_status is SubscriptionStatus.ACTIVE:
            return None
        access_ends_at = self.subscription_ended_at or self.trial_ends_at
        return access_ends_at if access_ends_at <= get_current_time() else None

    @property
    def is_lapsed(self) -> bool:
        return self.lapsed_at is not None


class Child(Base):
    __tablename__ = "child"
    __table_args__ = (
        CheckConstraint("tokens >= 0 AND everyday >= 0 AND savings >= 0", name="not_negative"),
    )

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId] = mapped_column(index=True)
    name: Mapped[str]
    birth_year: Mapped[int]
    avatar: Mapped[Avatar]
    pin_hash: Mapped[str]
    is_compass_enabled: Mapped[bool] = mapped_column(default=True)
    tokens: Mapped[int] = mapped_column(default=0)
    everyday: Mapped[Amount] = mapped_column(default=0)
    savings: Mapped[Amount] = mapped_column(default=0)
    lifetime_earned: Mapped[Amount] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]

    family: Mapped[Family] = relationship(back_populates="children")
