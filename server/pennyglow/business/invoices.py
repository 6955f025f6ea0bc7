from pennyglow.api.errors import NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.business.bookings import require_no_invoice
from pennyglow.business.cards import get_card
from pennyglow.business.errors import BookingNotApprovedError, InvoiceStateError
from pennyglow.business.models import (
    Booking,
    BookingState,
    Business,
    Invoice,
    InvoiceState,
    StoredInvoiceItem,
)
from pennyglow.business.records import get_record, lock_record, publish_business_change
from pennyglow.business.schemas import InvoiceItemRequest, NewInvoiceRequest, calculate_total
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child


def create_invoice(child: Child, request: NewInvoiceRequest) -> Invoice:
    if invoice := find_replayed_record(Invoice, request.id, lambda row: row.child_id == child.id):
        return invoice
    lock_child(child.id)
    booking = get_record(Booking, request.booking_id)
    if booking.child_id != child.id:
        raise NotFoundError(f"Booking {booking.id} does not exist")
    require_no_invoice(booking)
    if booking.state is not BookingState.APPROVED:
        raise BookingNotApprovedError(f"booking {booking.id} is {booking.state}")

    business = db.session.get_one(Business, child.id)
    business.last_invoice_number += 1
    invoice = Invoice(
        id=request.id, child_id=child.id, booking=booking, number=business.last_invoice_number
    )
    _set_items(invoice, request.items)
    _copy_card_design(invoice, child)
    db.session.add(invoice)
    db.session.flush()
    publish_business_change(child)
    return invoice


def update_invoice(invoice: Invoice, items: list[InvoiceItemRequest]) -> None:
    child = lock_record(invoice)
    require_state(invoice, InvoiceState.DRAFT)
    _set_items(invoice, items)
    _copy_card_design(invoice, child)
    publish_business_change(child)


def send_invoice(invoice: Invoice) -> None:
    """Make a draft immutable and shareable by a parent. Nothing is transmitted."""
    child = lock_record(invoice)
    if invoice.state is InvoiceState.SENT:
        return
    require_state(invoice, InvoiceState.DRAFT)
    _copy_card_design(invoice, child)
    invoice.state = InvoiceState.SENT
    invoice.sent_at = get_current_time()
    publish_business_change(child)


def void_invoice(invoice: Invoice) -> None:
    child = lock_record(invoice)
    require_state(invoice, InvoiceState.DRAFT, InvoiceState.SENT, InvoiceState.VOID)
    invoice.state = InvoiceState.VOID
    invoice.payment_state = None
    invoice.note = None
    publish_business_change(child)


def require_state(invoice: Invoice, *allowed_states: InvoiceState) -> None:
    if invoice.state not in allowed_states:
        raise InvoiceStateError(
            f"invoice {invoice.id} is {invoice.state}, expected {' or '.join(allowed_states)}"
        )


def _set_items(invoice: Invoice, items: list[InvoiceItemRequest]) -> None:
    invoice.items = [
        StoredInvoiceItem(
            description=item.description, quantity=item.quantity, unit_price=item.unit_price
        )
        for item in items
    ]
    invoice.total = calculate_total(items)


def _copy_card_design(invoice: Invoice, child: Child) -> None:
    card = get_card(child)
    invoice.business_name, invoice.tagline, invoice.color = card.name, card.tagline, card.color
