"""The stored states equal the pure rules for any order in which facts arrive."""

from collections import defaultdict
from datetime import date, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st
from sqlalchemy import select

from pennyglow.database import db
from pennyglow.streaks.days import close_family_days
from pennyglow.streaks.models import FamilyStreakDay
from pennyglow.streaks.recalculation import load_window
from pennyglow.streaks.rules import DayFacts, StreakState, apply_family_day, iterate_states
from pennyglow.streaks.service import record_chore_facts
from tests.factories.families import create_child, create_family

DATES = [date(2027, 1, 11) + timedelta(days=offset) for offset in range(12)]

# A write is (child index, date, approved count, pending count). A later one replaces an earlier.
WRITES = st.lists(
    st.tuples(
        st.integers(0, 1), st.sampled_from(DATES), st.sampled_from([1, 1, 0]), st.integers(0, 1)
    ),
    min_size=10,
    max_size=30,
)


@settings(max_examples=15)
@given(writes=WRITES)
def test_stored_states_equal_the_pure_rules_for_any_write_order(set_time, writes):
    set_time(f"{DATES[0]} 12:00")
    family = create_family()
    children = [create_child(family), create_child(family, name="Theo")]
    counts = defaultdict(lambda: (0, 0))
    for child_index, day, approved_count, pending_count in writes:
        set_time(f"{max(day, family.today)} 12:00")
        record_chore_facts(
            children[child_index], day, approved_count=approved_count, pending_count=pending_count
        )
        counts[child_index, day] = (approved_count > 0, pending_count > 0)
    set_time(f"{DATES[-1]} 12:00")
    close_family_days(children[0].family)
    db.session.commit()

    expected_states = [
        list(
            iterate_states(
                StreakState(),
                [DayFacts(*counts[index, day], is_closed=day < DATES[-1]) for day in DATES],
            )
        )
        for index in range(len(children))
    ]
    expected_family_lengths = [0]
    for states in zip(*expected_states, strict=True):
        expected_family_lengths.append(apply_family_day(expected_family_lengths[-1], states))
    family_lengths = db.session.scalars(
        select(FamilyStreakDay.length).filter_by(family_id=family.id).order_by(FamilyStreakDay.day)
    ).all()
    stored_days = load_window(family, DATES[0]).days_by_child_id
    assert [
        [row.state for row in stored_days[child.id].values()] for child in children
    ] == expected_states
    assert family_lengths == expected_family_lengths[1:]
