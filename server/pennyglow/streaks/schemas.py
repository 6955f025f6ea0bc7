import uuid
from datetime import date
from typing import Annotated, Literal

from pydantic import Field

from pennyglow.api.schemas import RequestSchema, Schema
from pennyglow.streaks.rules import DayStatus


class StreakDaySummary(Schema):
    date: date
    status: DayStatus


class StreakNotice(Schema):
    """A shield or a reset in the past week, with no active day after it."""

    kind: Literal["shield_used", "reset"]
    date: date
    length: Annotated[int, Field(description="The streak that was kept or that ended")]


class StreakSummary(Schema):
    today: date
    length: int
    best_length: int
    shield_count: int
    days_until_shield: Annotated[int | None, Field(description="Null at the shield limit")]
    reached_milestone_count: int
    next_milestone: int | None
    is_paused: bool
    week: Annotated[list[StreakDaySummary], Field(description="Monday to Sunday")]
    notice: StreakNotice | None
    family_length: int


class StreakPauseResponse(Schema):
    id: uuid.UUID
    start_date: date
    end_date: date


class PauseStartDates(Schema):
    earliest: date
    latest: date


class StreakDetails(Schema):
    summary: StreakSummary
    milestones: list[int]
    max_shield_count: int
    first_date: date
    month_days: Annotated[list[StreakDaySummary], Field(description="The month's days to today")]
    pauses: Annotated[list[StreakPauseResponse], Field(description="Current and planned pauses")]
    pause_start_dates: PauseStartDates


class StreakQuery(RequestSchema):
    month: Annotated[str, Field(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")] | None = None


class StreakPauseRequest(RequestSchema):
    id: uuid.UUID
    start_date: date
    day_count: Annotated[int, Field(ge=1, le=30)]
