import datetime as dt
import enum
import uuid
from typing import Annotated

from pydantic import Field

from pennyglow.api.schemas import RequestSchema, Schema, limit_text
from pennyglow.chores.models import ChoreIcon, CompletionState, Recurrence, Sharing, TimeOfDay
from pennyglow.families.schemas import MAX_CHILD_COUNT

MAX_LISTED_COMPLETION_COUNT = 100

TokenValue = Annotated[int, Field(ge=1, le=500)]


class ChoreRequest(RequestSchema):
    title: Annotated[str, limit_text(60)]
    tokens: TokenValue
    child_ids: Annotated[list[uuid.UUID], Field(min_length=1, max_length=MAX_CHILD_COUNT)]
    icon: ChoreIcon = ChoreIcon.STAR
    recurrence: Recurrence = Recurrence.DAILY
    weekdays: Annotated[
        list[Annotated[int, Field(ge=0, le=6)]],
        Field(max_length=7, description="For weekly and fortnightly. 0 is Monday"),
    ] = []  # noqa: RUF012 (pydantic copies the default)
    day_of_month: Annotated[int, Field(ge=1, le=31, description="For monthly")] = 1
    cycle_start_date: Annotated[
        dt.date | None,
        Field(description="For fortnightly: the first day of a due week. Defaults to today"),
    ] = None
    sharing: Sharing = Sharing.EVERYONE
    time_of_day: TimeOfDay = TimeOfDay.ANY_TIME
    is_photo_required: bool = False


class NewChoreRequest(ChoreRequest):
    id: uuid.UUID


class ChoreSummary(Schema):
    id: uuid.UUID
    title: str
    icon: ChoreIcon
    tokens: int
    recurrence: Recurrence
    sharing: Sharing
    time_of_day: TimeOfDay
    is_photo_required: bool


class ChoreDetails(ChoreSummary):
    child_ids: list[uuid.UUID]
    weekdays: list[int]
    day_of_month: int
    cycle_start_date: dt.date


class ChoreResponse(ChoreDetails):
    next_due_date: dt.date
    next_child_ids: list[uuid.UUID]


class ChoreListResponse(Schema):
    chores: list[ChoreResponse]


class OccurrenceState(enum.StrEnum):
    OPEN = "open"
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    TAKEN = "taken"  # A sibling did it, and only one child can.


class ChoreOccurrence(Schema):
    """One chore on one date, for one child."""

    chore: ChoreSummary
    date: dt.date
    state: OccurrenceState
    completion_id: uuid.UUID | None
    photo_id: uuid.UUID | None
    note: str | None
    retry_until: dt.datetime | None
    taken_by_child_id: uuid.UUID | None


class UpcomingChore(Schema):
    chore: ChoreSummary
    dates: list[dt.date]


class ChoreAgenda(Schema):
    """Today's occurrences, earlier pending or rejected ones, and the due dates for offline use."""

    occurrences: list[ChoreOccurrence]
    upcoming: list[UpcomingChore]


class ChoreProgress(Schema):
    done_count: int
    total_count: int


class OccurrenceListResponse(Schema):
    occurrences: list[ChoreOccurrence]


class MarkDoneRequest(RequestSchema):
    id: uuid.UUID
    chore_id: uuid.UUID
    date: dt.date


class CompletionRequest(MarkDoneRequest):
    photo_id: uuid.UUID | None = None


class BulkApprovalRequest(RequestSchema):
    completion_ids: Annotated[
        list[uuid.UUID], Field(min_length=1, max_length=MAX_LISTED_COMPLETION_COUNT)
    ]


class BulkApprovalResponse(Schema):
    approved_count: int


class CompletionResponse(Schema):
    id: uuid.UUID
    chore_id: uuid.UUID
    child_id: uuid.UUID
    date: dt.date
    title: str
    tokens: int
    photo_id: uuid.UUID | None
    state: CompletionState
    note: str | None
    decided_by: uuid.UUID | None
    decided_at: dt.datetime | None
    is_paid: bool
    can_undo: bool
    created_at: dt.datetime


class BonusRequest(RequestSchema):
    id: uuid.UUID
    tokens: TokenValue
    note: Annotated[str, limit_text(200)]


class BonusResponse(Schema):
    id: uuid.UUID
    tokens: int
    note: str
