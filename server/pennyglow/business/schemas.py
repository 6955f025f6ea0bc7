import uuid
from datetime import date, datetime
from typing import Annotated, Literal

from pydantic import Field, field_validator

from pennyglow.api.schemas import MAX_AMOUNT, PositiveAmount, RequestSchema, Schema, limit_text
from pennyglow.bank.schemas import GoalResponse
from pennyglow.business.models import BookingState, CardColor, CardIcon, InvoiceState, ReviewState
from pennyglow.decisions import DecisionRequest

MAX_ITEM_COUNT = 20

BusinessApprovalKind = Literal["booking", "card", "payment"]


class BusinessCardRequest(RequestSchema):
    id: uuid.UUID
    photo_id: uuid.UUID
    name: Annotated[str, limit_text(40)]
    tagline: Annotated[str, limit_text(60, min_length=0)]
    color: CardColor
    icon: CardIcon


class BookingRequest(RequestSchema):
    id: uuid.UUID
    customer_label: Annotated[str, limit_text(40)]
    service: Annotated[str, limit_text(60)]
    date: date
    price: PositiveAmount


class InvoiceItemRequest(RequestSchema):
    description: Annotated[str, limit_text(60)]
    quantity: Annotated[int, Field(ge=1, le=999)]
    unit_price: PositiveAmount


def calculate_total(items: list[InvoiceItemRequest]) -> int:
    return sum(item.quantity * item.unit_price for item in items)


class InvoiceItemsRequest(RequestSchema):
    items: Annotated[list[InvoiceItemRequest], Field(min_length=1, max_length=MAX_ITEM_COUNT)]

    @field_validator("items")
    @classmethod
    def validate_total(cls, items: list[InvoiceItemRequest]) -> list[InvoiceItemRequest]:
        if calculate_total(items) > MAX_AMOUNT:
            raise ValueError(f"total exceeds {MAX_AMOUNT}")
        return items


class NewInvoiceRequest(InvoiceItemsRequest):
    id: uuid.UUID
    booking_id: uuid.UUID


class BusinessDecisionRequest(DecisionRequest):
    is_approved: bool


class BusinessCardResponse(Schema):
    id: uuid.UUID
    name: str
    tagline: str
    color: CardColor
    icon: CardIcon
    photo_id: uuid.UUID
    state: ReviewState
    note: str | None


class BookingSummary(Schema):
    id: uuid.UUID
    customer_label: str
    service: str
    date: date
    price: int
    state: BookingState
    note: str | None


class InvoiceSummary(Schema):
    id: uuid.UUID
    number: int
    total: int
    state: InvoiceState
    payment_state: ReviewState | None


class BookingResponse(BookingSummary):
    invoice: InvoiceSummary | None = Field(description="The invoice that is not void")


class InvoiceItem(Schema):
    description: str
    quantity: int
    unit_price: int


class InvoiceResponse(InvoiceSummary):
    child_id: uuid.UUID
    business_name: str
    tagline: str
    color: CardColor
    booking: BookingSummary
    items: list[InvoiceItem]
    note: str | None
    created_at: datetime
    sent_at: datetime | None
    paid_at: datetime | None


class InvoicePage(Schema):
    invoices: list[InvoiceResponse]
    next_cursor: str | None


class BusinessSummary(Schema):
    card: BusinessCardResponse
    earned_amount: int
    unpaid_amount: int
    goals: list[GoalResponse]


class BusinessPage(Schema):
    business: BusinessSummary | None
    bookings: list[BookingResponse]
    next_cursor: str | None


class BusinessApproval(Schema):
    """A pending decision. Only the field that matches kind is not null."""

    id: uuid.UUID
    kind: BusinessApprovalKind
    child_id: uuid.UUID
    created_at: datetime
    booking: BookingSummary | None
    card: BusinessCardResponse | None
    payment: InvoiceResponse | None
