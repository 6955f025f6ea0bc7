from pennyglow.business.cards import find_card
from pennyglow.business.models import (
    Booking,
    BookingState,
    Business,
    BusinessCard,
    CardColor,
    CardIcon,
    Invoice,
    InvoiceState,
    ReviewState,
)
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.media.models import PhotoContext
from tests.factories.media import create_photo
from tests.support import save_record


def create_business_card(child, **overrides):
    """A business with a pending card."""
    photo = create_photo(child, context=PhotoContext.BUSINESS, attached_at=get_current_time())
    defaults = {
        "name": "Sparkle Wash",
        "tagline": "Shiny cars, happy neighbours",
        "color": CardColor.OCEAN,
        "icon": CardIcon.CAR,
    }
    save_record(Business(child_id=child.id))
    return save_record(BusinessCard(child_id=child.id, photo=photo, **defaults | overrides))


def create_booking(child, **overrides):
    """A requested booking. A child without a business gets one with an approved card."""
    if find_card(child) is None:
        create_business_card(child, state=ReviewState.APPROVED)
    defaults = {
        "customer_label": "Next door",
        "service": "Car wash",
        "date": child.family.today,
        "price": 500,
    }
    return save_record(Booking(child_id=child.id, **defaults | overrides))


def create_invoice(child, **overrides):
    """A sent invoice for 500 on an approved booking."""
    booking = create_booking(child, state=BookingState.APPROVED)
    business = db.session.get_one(Business, child.id)
    business.last_invoice_number += 1
    defaults = {
        "number": business.last_invoice_number,
        "business_name": "Sparkle Wash",
        "tagline": "",
        "color": CardColor.OCEAN,
        "items": [{"description": "Car wash", "quantity": 1, "unit_price": 500}],
        "total": 500,
        "state": InvoiceState.SENT,
    }
    return save_record(Invoice(child_id=child.id, booking=booking, **defaults | overrides))


def create_reported_invoice(child):
    return create_invoice(
        child, payment_state=ReviewState.PENDING, payment_reported_at=get_current_time()
    )
