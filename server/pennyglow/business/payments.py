"""A child reports a payment, and only a parent turns it into money."""

from pennyglow.accounts.models import Parent
from pennyglow.bank.models import Account, TransactionType
from pennyglow.bank.service import lock_accounts, record_transaction
from pennyglow.business.errors import InvoiceStateError
from pennyglow.business.invoices import require_state
from pennyglow.business.models import BookingState, Business, Invoice, InvoiceState, ReviewState
from pennyglow.business.records import (
    lock_record,
    publish_business_change,
    record_decision,
    verify_repeated_decision,
)
from pennyglow.business.schemas import BusinessDecisionRequest
from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child


def report_payment(invoice: Invoice) -> None:
    child = lock_record(invoice)
    if invoice.payment_state in (ReviewState.PENDING, ReviewState.APPROVED):
        return
    require_state(invoice, InvoiceState.SENT)
    invoice.payment_state = ReviewState.PENDING
    invoice.payment_reported_at = get_current_time()
    invoice.decided_by_id = None
    invoice.note = None
    publish_business_change(child)


def decide_payment(invoice: Invoice, parent: Parent, decision: BusinessDecisionRequest) -> None:
    """Confirm or reject the child's pending report."""
    child = _lock_invoice(invoice, is_credited=decision.is_approved)
    if invoice.payment_state is None:
        raise InvoiceStateError(f"invoice {invoice.id} has no payment report")
    if invoice.payment_state is not ReviewState.PENDING:
        verify_repeated_decision(invoice, invoice.payment_state, parent, decision)
        return
    if decision.is_approved:
        _credit_invoice(invoice, child, decision.note or None)
    else:
        invoice.payment_state = ReviewState.REJECTED
    record_decision("payment", invoice, parent, decision)


def mark_invoice_paid(invoice: Invoice, parent: Parent) -> None:
    """Credit a sent invoice with or without a report, as when the customer paid the parent."""
    decision = BusinessDecisionRequest(is_approved=True)
    child = _lock_invoice(invoice, is_credited=True)
    if invoice.state is InvoiceState.PAID:
        verify_repeated_decision(invoice, ReviewState.APPROVED, parent, decision)
        return
    require_state(invoice, InvoiceState.SENT)
    _credit_invoice(invoice, child, note=None)
    record_decision("payment", invoice, parent, decision)


def _lock_invoice(invoice: Invoice, *, is_credited: bool) -> Child:
    if is_credited:
        lock_accounts(db.session.get_one(Child, invoice.child_id))
    return lock_record(invoice)


def _credit_invoice(invoice: Invoice, child: Child, note: str | None) -> None:
    booking = invoice.booking
    record_transaction(
        child, TransactionType.INVOICE, Account.EVERYDAY, invoice.total, note=booking.service
    )
    invoice.state = InvoiceState.PAID
    invoice.payment_state = ReviewState.APPROVED
    invoice.paid_at = get_current_time()
    booking.state = BookingState.DONE
    db.session.get_one(Business, child.id).earned_amount += invoice.total
    create_celebration(
        child,
        CelebrationKind.PAID_JOB,
        source_id=invoice.id,
        title=booking.service,
        note=note,
        amount=invoice.total,
    )
