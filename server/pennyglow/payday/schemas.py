import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import Field

from pennyglow.api.schemas import MAX_AMOUNT, RequestSchema, Schema
from pennyglow.bank.models import HandOverMethod
from pennyglow.families.schemas import MAX_CHILD_COUNT


class ConfirmedLine(RequestSchema):
    child_id: uuid.UUID
    token_count: int
    gross: int
    saved: int
    interest: int


class RunPaydayRequest(RequestSchema):
    id: uuid.UUID
    method: HandOverMethod
    lines: Annotated[
        list[ConfirmedLine],
        Field(max_length=MAX_CHILD_COUNT, description="The lines that the preview showed"),
    ]


class PaydayExtrasRequest(RequestSchema):
    allowance: Annotated[int, Field(ge=0, le=MAX_AMOUNT)]
    interest_basis_points: Annotated[int, Field(ge=0, le=1000, description="100 is 1% a week")]


class PaydayExtrasResponse(Schema):
    allowance: int
    interest_basis_points: int
    savings: int


class PaydayLineResponse(Schema):
    child_id: uuid.UUID
    token_count: int
    allowance: int
    gross: int
    saved: int
    net: int
    interest: int
    total: int


class PaydayRunResponse(Schema):
    id: uuid.UUID
    week_of: date
    method: HandOverMethod
    created_at: datetime
    total: int
    lines: list[PaydayLineResponse]


class PaydayRunPage(Schema):
    items: list[PaydayRunResponse]
    next_cursor: str | None


class PaydayPreview(Schema):
    has_run: bool
    next_payday_at: datetime
    total: int
    lines: list[PaydayLineResponse]
    pending_chore_count: int
    last_method: HandOverMethod | None


class FamilyPaydayStatus(Schema):
    is_payday: bool
    is_due: bool
    has_run: bool
    next_payday_at: datetime
    total: int


class ChildPaydayStatus(Schema):
    is_payday: bool
    next_payday_at: datetime
    token_count: int
    token_amount: int
    unpaid_total: int
    paid_line: PaydayLineResponse | None = Field(description="This week's line, once it has run")
