from functools import partial

import pytest

from pennyglow.api.schemas import MAX_AMOUNT
from pennyglow.business.models import BookingState, InvoiceState
from tests.factories.business import create_booking, create_business_card, create_invoice
from tests.factories.families import create_child
from tests.support import create_id, run_concurrently

ITEM = {"description": "Car wash", "quantity": 2, "unitPrice": 250}


def post_invoice(client, booking_id, **overrides):
    body = {"id": create_id(), "bookingId": str(booking_id), "items": [ITEM]}
    return client.post("/invoices", json=body | overrides)


@pytest.fixture
def booking_id(child):
    return create_booking(child, state=BookingState.APPROVED).id


@pytest.mark.parametrize("state", sorted(set(BookingState) - {BookingState.APPROVED}))
def test_invoice_needs_approved_booking(child_client, child, state):
    response = post_invoice(child_client, create_booking(child, state=state).id)

    assert response.json["code"] == "booking_not_approved"


def test_booking_of_sibling_cannot_be_invoiced(child_client, family):
    booking = create_booking(create_child(family, name="Theo"), state=BookingState.APPROVED)

    assert post_invoice(child_client, booking.id).status_code == 404


def test_server_computes_total(child_client, booking_id):
    items = [ITEM, {"description": "Wax", "quantity": 3, "unitPrice": 99}]

    assert post_invoice(child_client, booking_id, items=items, total=1).json["total"] == 797


@pytest.mark.parametrize(
    "items",
    [
        [],
        [ITEM] * 21,
        [ITEM | {"quantity": 0}],
        [ITEM | {"quantity": -1}],
        [ITEM | {"unitPrice": 0}],
        [ITEM | {"description": "a\x00"}],
        [ITEM | {"unitPrice": MAX_AMOUNT}],
    ],
)
def test_invalid_items_are_rejected(child_client, booking_id, items):
    assert post_invoice(child_client, booking_id, items=items).status_code == 422


def test_twenty_items_are_accepted(child_client, booking_id):
    assert post_invoice(child_client, booking_id, items=[ITEM] * 20).status_code == 201


def test_simultaneous_invoices_get_distinct_increasing_numbers(child_client, child):
    booking_ids = [create_booking(child, state=BookingState.APPROVED).id for _ in range(6)]

    run_concurrently(*[partial(post_invoice, child_client, value) for value in booking_ids])

    invoices = child_client.get(f"/children/{child.id}/invoices").json["invoices"]
    assert [invoice["number"] for invoice in invoices] == [6, 5, 4, 3, 2, 1]


def test_each_business_has_its_own_numbers(child_client, family, booking_id):
    create_invoice(create_child(family, name="Theo"))

    assert post_invoice(child_client, booking_id).json["number"] == 1


def test_retried_creation_keeps_number(child_client, booking_id):
    invoice_id = create_id()
    post_invoice(child_client, booking_id, id=invoice_id)

    assert post_invoice(child_client, booking_id, id=invoice_id).json["number"] == 1


def test_booking_gets_one_of_two_simultaneous_invoices(child_client, booking_id):
    responses = run_concurrently(*[partial(post_invoice, child_client, booking_id)] * 2)

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_number_of_void_invoice_is_not_reused(child_client, child):
    invoice = create_invoice(child)
    child_client.post(f"/invoices/{invoice.id}/void")

    assert post_invoice(child_client, invoice.booking_id).json["number"] == 2


def test_editing_draft_updates_total(child_client, child):
    invoice = create_invoice(child, state=InvoiceState.DRAFT)

    child_client.put(f"/invoices/{invoice.id}", json={"items": [ITEM] * 3})

    assert invoice.total == 1500


def test_sent_invoice_cannot_be_edited(child_client, child):
    invoice = create_invoice(child, state=InvoiceState.DRAFT)
    child_client.post(f"/invoices/{invoice.id}/send")

    response = child_client.put(f"/invoices/{invoice.id}", json={"items": [ITEM]})

    assert response.json["code"] == "invoice_state_changed"


def test_sent_invoice_keeps_business_name_after_card_edit(child_client, child):
    card = create_business_card(child, name="First name")
    invoice = create_invoice(child, state=InvoiceState.DRAFT)
    child_client.post(f"/invoices/{invoice.id}/send")

    card.name = "Second name"

    assert child_client.get(f"/invoices/{invoice.id}").json["businessName"] == "First name"


@pytest.mark.parametrize(
    ("state", "action"), [(InvoiceState.VOID, "send"), (InvoiceState.PAID, "void")]
)
def test_final_state_cannot_be_left(child_client, child, state, action):
    response = child_client.post(f"/invoices/{create_invoice(child, state=state).id}/{action}")

    assert response.json["code"] == "invoice_state_changed"
