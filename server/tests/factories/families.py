from datetime import timedelta

from pennyglow.clock import get_current_time
from pennyglow.families.models import Avatar, Child, Family
from pennyglow.hashing import hash_password
from tests.support import save_record

PIN = "4821"


def create_family(**overrides):
    """A consenting family whose trial outlasts any test."""
    defaults = {
        "name": "The Okafors",
        "time_zone": "Europe/London",
        "country": "GB",
        "currency": "GBP",
        "payday_weekday": 4,
        "auto_save_percent": 10,
        "rate_token_count": 10,
        "rate_amount": 100,
        "trial_ends_at": get_current_time() + timedelta(days=3650),
        "consented_at": get_current_time(),
    }
    return save_record(Family(**defaults | overrides))


def lapse_family(family):
    family.trial_ends_at = get_current_time()
    save_record(family)


def create_child(family, **overrides):
    defaults = {"name": "Maya", "birth_year": 2018, "avatar": Avatar.FOX}
    return save_record(Child(family=family, pin_hash=hash_password(PIN), **defaults | overrides))
