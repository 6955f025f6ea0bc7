from sqlalchemy import select

from dev.demo import seed_demo_family
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.payday.status import get_family_payday_status


def test_demo_family_has_a_payday_to_run(app):
    seed_demo_family(app)

    assert get_family_payday_status(db.session.scalars(select(Family)).one()).is_due
