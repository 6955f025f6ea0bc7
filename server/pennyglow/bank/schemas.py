import uuid
from datetime import date, datetime
from typing import Annotated

from pydantic import Field, field_validator

from pennyglow.api.schemas import MAX_AMOUNT, PositiveAmount, RequestSchema, Schema, limit_text
from pennyglow.bank.models import Account, GoalIcon, GoalKind, HandOverMethod, TransactionType

MAX_GOAL_COUNT = 20

TransactionNote = Annotated[str, limit_text(80)]


class TransferRequest(RequestSchema):
    id: uuid.UUID
    to_account: Account
    amount: PositiveAmount


class SpendRequest(RequestSchema):
    id: uuid.UUID
    account: Account = Account.EVERYDAY
    amount: PositiveAmount
    note: TransactionNote


class GiftRequest(RequestSchema):
    id: uuid.UUID
    account: Account
    amount: PositiveAmount
    sender: Annotated[str, limit_text(40)]


class AdjustmentRequest(RequestSchema):
    id: uuid.UUID
    account: Account
    amount: Annotated[int, Field(ge=-MAX_AMOUNT, le=MAX_AMOUNT, description="Negative to debit")]
    note: TransactionNote

    @field_validator("amount")
    @classmethod
    def reject_zero(cls, amount: int) -> int:
        if amount == 0:
            raise ValueError("amount must not be 0")
        return amount


class GoalRequest(RequestSchema):
    name: Annotated[str, limit_text(40)]
    icon: GoalIcon
    target: PositiveAmount


class NewGoalRequest(GoalRequest):
    id: uuid.UUID
    kind: GoalKind = GoalKind.PERSONAL


class GoalPositionRequest(RequestSchema):
    index: Annotated[int, Field(ge=0, lt=MAX_GOAL_COUNT)]


class GoalPurchaseRequest(RequestSchema):
    id: uuid.UUID
    amount: PositiveAmount


class TransactionResponse(Schema):
    id: uuid.UUID
    type: TransactionType
    account: Account
    amount: int
    note: str | None
    method: HandOverMethod | None
    created_at: datetime


class GoalResponse(Schema):
    id: uuid.UUID
    name: str
    icon: GoalIcon
    kind: GoalKind
    target: int
    saved: int
    remaining_payday_count: int | None


class SavingsPoint(Schema):
    week_start: date
    balance: int


class BankSummary(Schema):
    everyday: int
    savings: int
    lifetime_earned: int
    goals: list[GoalResponse]
    savings_history: list[SavingsPoint]


class BankPage(Schema):
    summary: BankSummary | None = Field(description="Present on the first page only")
    items: list[TransactionResponse]
    next_cursor: str | None
