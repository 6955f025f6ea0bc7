"""Keeps the derived columns equal to the pure rules, reading only from the changed date on."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date, timedelta

from sqlalchemy import and_, bindparam, select

from pennyglow.database import db, is_in_array
from pennyglow.families.models import Child, Family
from pennyglow.streaks.milestones import update_milestones
from pennyglow.streaks.models import FamilyStreakDay, StreakDay
from pennyglow.streaks.rules import StreakState, apply_family_day, iterate_states

ONE_DAY = timedelta(days=1)

WINDOW_QUERY = (
    select(Child.family_id, Child.id, StreakDay, FamilyStreakDay)
    .select_from(Child)
    .outerjoin(StreakDay, and_(StreakDay.child_id == Child.id, StreakDay.day >= bindparam("day")))
    .outerjoin(
        FamilyStreakDay,
        and_(
            FamilyStreakDay.family_id == Child.family_id,
            FamilyStreakDay.day == StreakDay.day,
            FamilyStreakDay.day >= bindparam("day"),
        ),
    )
    .where(is_in_array(Child.family_id, "family_ids"))
    .order_by(StreakDay.day)
    .execution_options(populate_existing=True)
)


@dataclass
class StreakWindow:
    """A locked family's rows from the day before first_date on, in date order."""

    family_id: uuid.UUID
    first_date: date
    days_by_child_id: dict[uuid.UUID, dict[date, StreakDay]] = field(default_factory=dict)
    family_days: dict[date, FamilyStreakDay] = field(default_factory=dict)

    def is_current(self, today: date) -> bool:
        """Whether each child has rows for first_date and today, and no open row before today."""
        return all(
            self.first_date in days
            and today in days
            and all(row.is_closed for day, row in days.items() if day < today)
            for days in self.days_by_child_id.values()
        )

    def recalculate_states(self) -> None:
        """Rederive each child's states and the Family Streak from first_date on."""
        states_by_date: defaultdict[date, list[StreakState]] = defaultdict(list)
        for days in self.days_by_child_id.values():
            rows = list(days.values())
            initial_state = (
                rows.pop(0).state if self.first_date - ONE_DAY in days else StreakState()
            )
            states = iterate_states(initial_state, [row.facts for row in rows])
            for row, state in zip(rows, states, strict=True):
                if row.state != state:
                    row.state = state
                states_by_date[row.day].append(state)
        self._recalculate_family_days(states_by_date)

    def recalculate_with_milestones(self, child: Child) -> None:
        """Apply a change to child's facts, and celebrate or withdraw its milestones."""
        last_row = next(reversed(self.days_by_child_id[child.id].values()))
        previous_length = last_row.state.length
        self.recalculate_states()
        update_milestones(child, previous_length, last_row.state.length)

    def _recalculate_family_days(self, states_by_date: dict[date, list[StreakState]]) -> None:
        previous_row = self.family_days.get(self.first_date - ONE_DAY)
        length = previous_row.length if previous_row else 0
        for day in sorted(states_by_date):
            length = apply_family_day(length, states_by_date[day])
            row = self.family_days.get(day)
            if row is None:
                db.session.add(FamilyStreakDay(family_id=self.family_id, day=day, length=length))
            elif row.length != length:
                row.length = length


def load_windows(families: Sequence[Family], first_date: date) -> list[StreakWindow]:
    """One SQL statement."""
    windows = {family.id: StreakWindow(family.id, first_date) for family in families}
    parameters = {"family_ids": list(windows), "day": first_date - ONE_DAY}
    for family_id, child_id, row, family_row in db.session.execute(WINDOW_QUERY, parameters):
        window = windows[family_id]
        days = window.days_by_child_id.setdefault(child_id, {})
        if row:
            days[row.day] = row
        if family_row:
            window.family_days[family_row.day] = family_row
    return list(windows.values())


def load_window(family: Family, first_date: date) -> StreakWindow:
    return load_windows([family], first_date)[0]
