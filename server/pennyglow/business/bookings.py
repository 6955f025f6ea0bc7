from datetime import date, timedelta

from sqlalchemy import func, select

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import InvalidFieldError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.business.cards import get_card
from pennyglow.business.errors import BookingClosedError, BookingInvoicedError, BookingLimitError
from pennyglow.business.models import Booking, BookingState, ReviewState
from pennyglow.business.records import (
    lock_record,
    publish_business_change,
    record_decision,
    verify_repeated_decision,
)
from pennyglow.business.schemas import BookingRequest, BusinessDecisionRequest
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child

MAX_REQUESTED_COUNT = 20
MAX_DAYS_AHEAD = 365


def request_booking(child: Child, request: BookingRequest) -> Booking:
    if booking := find_replayed_record(Booking, request.id, lambda row: row.child_id == child.id):
        return booking
    _validate_date(request.date, child.family.today)
    lock_child(child.id)
    get_card(child)
    if _count_requested_bookings(child) >= MAX_REQUESTED_COUNT:
        raise BookingLimitError(
            f"child already has {MAX_REQUESTED_COUNT} requested bookings",
            details={"limit": MAX_REQUESTED_COUNT},
        )
    booking = Booking(**request.model_dump(), child_id=child.id)
    db.session.add(booking)
    db.session.flush()
    publish_business_change(child)
    return booking


def decide_booking(booking: Booking, parent: Parent, decision: BusinessDecisionRequest) -> None:
    lock_record(booking)
    if booking.state is BookingState.CANCELLED:
        raise BookingClosedError(f"booking {booking.id} is cancelled")
    if booking.state is not BookingState.REQUESTED:
        is_declined = booking.state is BookingState.DECLINED
        review_state = ReviewState.REJECTED if is_declined else ReviewState.APPROVED
        verify_repeated_decision(booking, review_state, parent, decision)
        return
    booking.state = BookingState.APPROVED if decision.is_approved else BookingState.DECLINED
    record_decision("booking", booking, parent, decision)


def cancel_booking(booking: Booking) -> None:
    child = lock_record(booking)
    if booking.state in (BookingState.DECLINED, BookingState.DONE):
        raise BookingClosedError(f"booking {booking.id} is {booking.state}")
    require_no_invoice(booking)
    booking.state = BookingState.CANCELLED
    publish_business_change(child)


def require_no_invoice(booking: Booking) -> None:
    if booking.invoice is not None:
        raise BookingInvoicedError(f"booking {booking.id} has invoice {booking.invoice.id}")


def _validate_date(booking_date: date, today: date) -> None:
    latest_date = today + timedelta(days=MAX_DAYS_AHEAD)
    if not today <= booking_date <= latest_date:
        raise InvalidFieldError("date", f"must be from {today} to {latest_date}")


def _count_requested_bookings(child: Child) -> int:
    statement = select(func.count()).where(
        Booking.child_id == child.id, Booking.state == BookingState.REQUESTED
    )
    return db.session.execute(statement).scalar_one()
