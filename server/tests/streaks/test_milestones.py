from pennyglow.celebrations.service import list_unseen_groups, mark_celebrations_seen
from tests.factories.streaks import create_streak
from tests.streaks.support import read_summary, record_chores


def list_celebrations(child):
    return [celebration for group in list_unseen_groups(child) for celebration in group]


def list_celebrated_lengths(child):
    return [celebration.streak_length for celebration in list_celebrations(child)]


def mark_all_seen(child):
    mark_celebrations_seen(child, [celebration.id for celebration in list_celebrations(child)])


def reach_three_days(child):
    for day in ("2027-01-09", "2027-01-10", "2027-01-11"):
        record_chores(child, day, approved_count=1)


def test_each_milestone_is_celebrated(child):
    create_streak(child, 8)

    assert list_celebrated_lengths(child) == [3, 7]


def test_undo_withdraws_an_unseen_milestone(child):
    reach_three_days(child)

    record_chores(child, "2027-01-11", pending_count=1)

    assert list_celebrated_lengths(child) == []


def test_withdrawn_milestone_is_celebrated_when_reached_again(child):
    reach_three_days(child)
    record_chores(child, "2027-01-11", pending_count=1)

    record_chores(child, "2027-01-11", approved_count=1)

    assert list_celebrated_lengths(child) == [3]


def test_seen_milestone_is_not_repeated_in_the_same_streak(child):
    reach_three_days(child)
    mark_all_seen(child)
    record_chores(child, "2027-01-11", pending_count=1)

    record_chores(child, "2027-01-11", approved_count=1)

    assert list_celebrated_lengths(child) == []


def test_new_streak_celebrates_the_milestone_again(child, set_time):
    create_streak(child, 3)
    mark_all_seen(child)
    set_time("2027-01-20 12:00")

    create_streak(child, 3)

    assert list_celebrated_lengths(child) == [3]


def test_reset_keeps_an_unseen_milestone(child, set_time):
    create_streak(child, 3)
    set_time("2027-01-20 12:00")

    read_summary(child)

    assert list_celebrated_lengths(child) == [3]
