"""Reads for the business screens."""

from sqlalchemy import func, select
from sqlalchemy.orm import joinedload

from pennyglow.api.pagination import CARD_PAGE_SIZE, fetch_page
from pennyglow.bank.models import GoalKind
from pennyglow.bank.summary import list_goal_responses
from pennyglow.business.models import Booking, Business, BusinessCard, Invoice, InvoiceState
from pennyglow.business.schemas import (
    BookingResponse,
    BusinessCardResponse,
    BusinessPage,
    BusinessSummary,
    InvoicePage,
    InvoiceResponse,
)
from pennyglow.database import db
from pennyglow.families.models import Child


def find_business_summary(child: Child) -> BusinessSummary | None:
    unpaid_amount = select(func.coalesce(func.sum(Invoice.total), 0)).where(
        Invoice.child_id == child.id, Invoice.state == InvoiceState.SENT
    )
    row = db.session.execute(
        select(Business, BusinessCard, unpaid_amount.scalar_subquery())
        .join(BusinessCard, BusinessCard.child_id == Business.child_id)
        .where(Business.child_id == child.id)
    ).one_or_none()
    if row is None:
        return None
    business, card, unpaid_total = row
    return BusinessSummary(
        card=BusinessCardResponse.model_validate(card),
        earned_amount=business.earned_amount,
        unpaid_amount=unpaid_total,
        goals=list_goal_responses(child, GoalKind.BUSINESS),
    )


def get_business_page(child: Child, cursor: str | None) -> BusinessPage:
    statement = select(Booking).filter_by(child_id=child.id).options(joinedload(Booking.invoice))
    bookings, next_cursor = fetch_page(
        statement, Booking.created_at, Booking.id, cursor, CARD_PAGE_SIZE
    )
    return BusinessPage(
        business=find_business_summary(child),
        bookings=[BookingResponse.model_validate(booking) for booking in bookings],
        next_cursor=next_cursor,
    )


def get_invoice_page(child: Child, cursor: str | None) -> InvoicePage:
    statement = select(Invoice).filter_by(child_id=child.id)
    invoices, next_cursor = fetch_page(
        statement, Invoice.created_at, Invoice.id, cursor, CARD_PAGE_SIZE
    )
    return InvoicePage(
        invoices=[InvoiceResponse.model_validate(invoice) for invoice in invoices],
        next_cursor=next_cursor,
    )
