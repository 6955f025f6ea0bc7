"""Keeps the derived columns equal to the pure rules, reading only from the changed date on."""

from collections import defaultdict
from datetime import date, timedelta

from sqlalchemy import delete, insert, select

from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.streaks.milestones import update_milestones
from pennyglow.streaks.models import FamilyStreakDay, StreakDay
from pennyglow.streaks.rules import StreakState, apply_family_day, iterate_states

ONE_DAY = timedelta(days=1)


def list_days(child: Child, first_date: date) -> list[StreakDay]:
    statement = (
        select(StreakDay)
        .where(StreakDay.child_id == child.id, StreakDay.day >= first_date)
        .order_by(StreakDay.day)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(statement))


def recalculate_child(child: Child, first_date: date) -> tuple[int, int]:
    """Rederive the states from first_date on. Return the streak's previous and new length."""
    rows = list_days(child, first_date - ONE_DAY)
    previous_length = rows[-1].state.length
    initial_state = rows.pop(0).state if rows[0].day < first_date else StreakState()
    states = iterate_states(initial_state, [row.facts for row in rows])
    for row, state in zip(rows, states, strict=True):
        row.state = state
    return previous_length, rows[-1].state.length


def recalculate_family(family: Family, first_date: date) -> None:
    """Rederive the Family Streak from first_date on. The children's states must be current."""
    states_by_date: defaultdict[date, list[StreakState]] = defaultdict(list)
    for day, state in db.session.execute(
        select(StreakDay.day, StreakDay.state)
        .join(Child)
        .where(Child.family_id == family.id, StreakDay.day >= first_date)
    ):
        states_by_date[day].append(state)

    is_in_family = FamilyStreakDay.family_id == family.id
    db.session.execute(
        delete(FamilyStreakDay).where(is_in_family, FamilyStreakDay.day >= first_date)
    )
    latest_length = db.session.scalar(
        select(FamilyStreakDay.length)
        .where(is_in_family)
        .order_by(FamilyStreakDay.day.desc())
        .limit(1)
    )
    length = latest_length or 0
    new_rows = []
    for day in sorted(states_by_date):
        length = apply_family_day(length, states_by_date[day])
        new_rows.append({"family_id": family.id, "day": day, "length": length})
    if new_rows:
        db.session.execute(insert(FamilyStreakDay), new_rows)


def recalculate_streaks(child: Child, first_date: date) -> None:
    """Apply a change to child's facts on or after first_date, with its milestones."""
    previous_length, length = recalculate_child(child, first_date)
    recalculate_family(child.family, first_date)
    update_milestones(child, previous_length, length)
