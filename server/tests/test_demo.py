from sqlalchemy import select

from dev.demo import seed_demo_family
from pennyglow.business.models import Booking, BookingState
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.payday.status import get_family_payday_status


def test_demo_family_has_a_payday_to_run(app):
    seed_demo_family(app)

    assert get_family_payday_status(db.session.scalars(select(Family)).one()).is_due


def test_demo_business_has_requested_approved_and_done_bookings(app):
    seed_demo_family(app)

    expected_states = {BookingState.REQUESTED, BookingState.APPROVED, BookingState.DONE}
    assert set(db.session.scalars(select(Booking.state))) == expected_states
