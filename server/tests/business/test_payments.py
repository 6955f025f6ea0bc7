from functools import partial

import pytest
from sqlalchemy import select

from pennyglow.business.models import BookingState, InvoiceState
from pennyglow.celebrations.models import Celebration, CelebrationKind
from pennyglow.database import db
from tests.factories.accounts import create_parent
from tests.factories.business import create_invoice, create_reported_invoice
from tests.support import ApiClient, run_concurrently


def decide_payment(client, invoice_id, **decision):
    return client.post(f"/invoices/{invoice_id}/payment-decision", json=decision)


@pytest.fixture
def invoice(child):
    return create_reported_invoice(child)


@pytest.fixture
def coparent_client(family):
    return ApiClient(create_parent(family, display_name="Sam", role="coparent"))


def test_report_credits_nothing(child_client, child):
    invoice = create_invoice(child)

    child_client.post(f"/invoices/{invoice.id}/payment-report")

    assert (invoice.state, invoice.payment_state, child.everyday) == ("sent", "pending", 0)


@pytest.mark.parametrize("action", ["payment", "payment-decision"])
def test_child_cannot_mark_invoice_paid(child_client, child, invoice, action):
    response = child_client.post(f"/invoices/{invoice.id}/{action}", json={"isApproved": True})

    assert (response.status_code, invoice.state, child.everyday) == (403, "sent", 0)


def test_confirmation_credits_everyday_without_auto_save(parent_client, child, invoice):
    decide_payment(parent_client, invoice.id, isApproved=True)

    assert (child.everyday, child.savings, child.lifetime_earned) == (500, 0, 500)


def test_confirmation_marks_invoice_paid_and_booking_done(parent_client, invoice):
    decide_payment(parent_client, invoice.id, isApproved=True)

    assert (invoice.state, invoice.booking.state) == (InvoiceState.PAID, BookingState.DONE)


def test_confirmation_creates_celebration(parent_client, invoice):
    decide_payment(parent_client, invoice.id, isApproved=True)

    celebration = db.session.scalars(select(Celebration)).one()
    assert (celebration.kind, celebration.amount) == (CelebrationKind.PAID_JOB, 500)


def test_repeated_confirmation_credits_once(parent_client, child, invoice):
    responses = [decide_payment(parent_client, invoice.id, isApproved=True) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert child.everyday == 500


def test_simultaneous_confirmations_credit_once(parent_client, coparent_client, child, invoice):
    responses = run_concurrently(
        partial(decide_payment, parent_client, invoice.id, isApproved=True),
        partial(coparent_client.post, f"/invoices/{invoice.id}/payment"),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert child.everyday == 500


def test_rejection_stands_against_later_confirmation(parent_client, coparent_client, invoice):
    decide_payment(coparent_client, invoice.id, isApproved=False)

    response = decide_payment(parent_client, invoice.id, isApproved=True)

    assert response.json["details"] == {"name": "Sam", "state": "rejected"}


def test_rejected_payment_can_be_reported_again(parent_client, child_client, invoice):
    decide_payment(parent_client, invoice.id, isApproved=False, note="Not yet")

    child_client.post(f"/invoices/{invoice.id}/payment-report")

    assert (invoice.payment_state, invoice.note) == ("pending", None)


def test_parent_marks_unreported_invoice_paid(parent_client, child):
    parent_client.post(f"/invoices/{create_invoice(child).id}/payment")

    assert child.everyday == 500


@pytest.mark.parametrize("state", [InvoiceState.DRAFT, InvoiceState.VOID])
def test_only_sent_invoice_can_be_paid(parent_client, child, state):
    response = parent_client.post(f"/invoices/{create_invoice(child, state=state).id}/payment")

    assert response.json["code"] == "invoice_state_changed"


def test_draft_cannot_be_reported(child_client, child):
    invoice = create_invoice(child, state=InvoiceState.DRAFT)

    assert child_client.post(f"/invoices/{invoice.id}/payment-report").status_code == 409


def test_report_on_voided_invoice_cannot_be_confirmed(parent_client, child_client, child, invoice):
    child_client.post(f"/invoices/{invoice.id}/void")

    response = decide_payment(parent_client, invoice.id, isApproved=True)

    assert (response.status_code, child.everyday) == (409, 0)
