from sqlalchemy import func, select

from dev.demo import seed_demo_family
from pennyglow.database import db
from pennyglow.payday.models import PaydayRun


def test_demo_family_has_four_paydays(app):
    seed_demo_family(app)

    assert db.session.scalar(select(func.count()).select_from(PaydayRun)) == 4
