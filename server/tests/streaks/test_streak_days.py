from tests.factories.streaks import create_streak
from tests.streaks.support import get_length_and_shields, record_chores, record_entry_today


def test_new_child_has_no_streak_and_one_shield(child):
    assert get_length_and_shields(child) == (0, 1)


def test_missed_day_uses_the_shield_and_keeps_the_streak(child, child_client, set_time):
    create_streak(child, 5)
    set_time("2027-01-13 08:00")

    summary = child_client.get(f"/children/{child.id}/streak").json["summary"]

    assert (summary["length"], summary["shieldCount"]) == (5, 0)
