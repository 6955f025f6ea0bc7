"""Everything that decides a Payday, loaded with one SQL statement."""

from dataclasses import asdict, dataclass
from datetime import date, datetime, time

from sqlalchemy import and_, select
from sqlalchemy.orm import aliased

from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.payday.models import PaydayExtras, PaydayLine, PaydayRun
from pennyglow.payday.payout import Payout, TokenRate, calculate_interest, calculate_payout
from pennyglow.payday.schemas import PaydayLineResponse
from pennyglow.payday.weeks import PaydayWeek, calculate_payday_week


@dataclass(frozen=True)
class ChildState:
    child: Child
    payout: Payout
    extras_enabled_on: date | None
    latest_line: PaydayLine | None

    def build_line(self) -> PaydayLine:
        return PaydayLine(child_id=self.child.id, **asdict(self.payout))


@dataclass(frozen=True)
class PaydayState:
    week: PaydayWeek
    is_payday: bool
    next_payday_at: datetime
    latest_run: PaydayRun | None
    children: list[ChildState]

    @property
    def payable_children(self) -> list[ChildState]:
        return [state for state in self.children if not state.payout.is_empty]

    @property
    def total(self) -> int:
        return sum(state.payout.total for state in self.children)

    def build_preview_lines(self) -> list[PaydayLineResponse]:
        return [
            PaydayLineResponse.model_validate(state.build_line()) for state in self.payable_children
        ]


def load_payday_state(family: Family) -> PaydayState:
    family_run = aliased(PaydayRun)
    latest_run_id = (
        select(family_run.id)
        .where(family_run.family_id == family.id)
        .order_by(family_run.week_of.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = db.session.execute(
        select(PaydayRun, Child, PaydayExtras, PaydayLine)
        .select_from(Family)
        .outerjoin(PaydayRun, PaydayRun.id == latest_run_id)
        .outerjoin(Child, Child.family_id == Family.id)
        .outerjoin(PaydayExtras, PaydayExtras.child_id == Child.id)
        .outerjoin(
            PaydayLine, and_(PaydayLine.run_id == PaydayRun.id, PaydayLine.child_id == Child.id)
        )
        .where(Family.id == family.id)
        .order_by(Child.birth_year, Child.name, Child.id)
    ).all()
    latest_run = rows[0][0]
    today = family.today
    week = calculate_payday_week(
        today, family.payday_weekday, latest_run.week_of if latest_run else None
    )
    return PaydayState(
        week=week,
        is_payday=today == week.start,
        next_payday_at=datetime.combine(week.next_start, time(), family.zone),
        latest_run=latest_run,
        children=[
            _build_child_state(family, child, extras, line)
            for _run, child, extras, line in rows
            if child is not None
        ],
    )


def _build_child_state(
    family: Family, child: Child, extras: PaydayExtras | None, latest_line: PaydayLine | None
) -> ChildState:
    payout = calculate_payout(
        child.tokens,
        TokenRate(family.rate_token_count, family.rate_amount),
        family.auto_save_percent,
        allowance=extras.allowance if extras else 0,
        interest=calculate_interest(child.savings, extras.interest_basis_points) if extras else 0,
    )
    return ChildState(child, payout, extras.enabled_on if extras else None, latest_line)
