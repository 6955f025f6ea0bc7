from functools import partial

import pytest

from pennyglow.business.bookings import MAX_REQUESTED_COUNT
from pennyglow.business.models import BookingState
from tests.factories.accounts import create_parent
from tests.factories.business import create_booking, create_business_card, create_invoice
from tests.support import ApiClient, create_id, run_concurrently


def request_booking(client, **overrides):
    body = {
        "id": create_id(),
        "customerLabel": "Auntie Jo",
        "service": "Dog walk",
        "date": "2027-01-16",
        "price": 600,
    }
    return client.post("/bookings", json=body | overrides)


def decide_booking(client, booking_id, **decision):
    return client.post(f"/bookings/{booking_id}/decision", json=decision)


def list_bookings(client, child):
    return client.get(f"/children/{child.id}/business").json["bookings"]


def test_new_booking_is_requested(child_client, child):
    create_business_card(child)

    assert request_booking(child_client).json["state"] == "requested"


def test_booking_needs_business(child_client):
    assert request_booking(child_client).json["code"] == "business_missing"


def test_retried_request_creates_one_booking(child_client, child):
    create_business_card(child)
    booking_id = create_id()

    run_concurrently(*[partial(request_booking, child_client, id=booking_id)] * 2)

    assert len(list_bookings(child_client, child)) == 1


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("date", "2027-01-10"), ("date", "2028-01-12"), ("price", 0), ("customerLabel", "")],
)
def test_invalid_field_is_rejected(child_client, child, field_name, value):
    create_business_card(child)

    assert list(request_booking(child_client, **{field_name: value}).json["fields"]) == [field_name]


def test_today_follows_family_time_zone(child_client, family, child, set_time):
    family.time_zone = "America/Los_Angeles"
    create_business_card(child)
    set_time("2027-01-11 23:00", "America/Los_Angeles")

    assert request_booking(child_client, date="2027-01-11").status_code == 201


def test_requested_bookings_are_limited(child_client, child):
    for _ in range(MAX_REQUESTED_COUNT):
        create_booking(child)

    assert request_booking(child_client).json["code"] == "booking_limit_reached"


def test_declined_booking_shows_note(parent_client, child_client, child):
    decide_booking(parent_client, create_booking(child).id, isApproved=False, note="Too far")

    [booking] = list_bookings(child_client, child)
    assert (booking["state"], booking["note"]) == ("declined", "Too far")


def test_retried_decision_succeeds(parent_client, child):
    booking_id = create_booking(child).id
    decide_booking(parent_client, booking_id, isApproved=True)

    assert decide_booking(parent_client, booking_id, isApproved=True).status_code == 204


def test_first_of_simultaneous_decisions_stands(parent_client, family, child):
    booking = create_booking(child)
    coparent_client = ApiClient(create_parent(family, display_name="Sam", role="coparent"))

    approval, rejection = run_concurrently(
        partial(decide_booking, parent_client, booking.id, isApproved=True),
        partial(decide_booking, coparent_client, booking.id, isApproved=False),
    )

    refusal, expected_details = {
        BookingState.APPROVED: (rejection, {"name": "Ada", "state": "approved"}),
        BookingState.DECLINED: (approval, {"name": "Sam", "state": "rejected"}),
    }[booking.state]
    assert sorted([approval.status_code, rejection.status_code]) == [204, 409]
    assert refusal.json["details"] == expected_details


def test_cancelled_booking_cannot_be_approved(parent_client, child_client, child):
    booking_id = create_booking(child).id
    child_client.post(f"/bookings/{booking_id}/cancel")

    response = decide_booking(parent_client, booking_id, isApproved=True)

    assert response.json["code"] == "booking_closed"


def test_invoiced_booking_cannot_be_cancelled(child_client, child):
    response = child_client.post(f"/bookings/{create_invoice(child).booking_id}/cancel")

    assert response.json["code"] == "booking_invoiced"


def test_done_booking_cannot_be_cancelled(child_client, child):
    booking = create_booking(child, state=BookingState.DONE)

    assert child_client.post(f"/bookings/{booking.id}/cancel").json["code"] == "booking_closed"
