"""Everything that decides a Payday, loaded with one SQL statement."""

from dataclasses import asdict, dataclass
from datetime import date, datetime

from sqlalchemy import bindparam, select

from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.payday.models import PaydayExtras, PaydayLine, PaydayRun
from pennyglow.payday.payout import Payout, TokenRate, calculate_interest, calculate_payout
from pennyglow.payday.schemas import PaydayLineResponse
from pennyglow.payday.weeks import PaydayWeek, calculate_payday_week

LATEST_RUN_ID = (
    select(PaydayRun.id)
    .where(PaydayRun.family_id == bindparam("family_id"))
    .order_by(PaydayRun.week_of.desc())
    .limit(1)
    .correlate(None)
    .scalar_subquery()
)
STATE_QUERY = (
    select(PaydayRun, Child, PaydayExtras)
    .select_from(Family)
    .outerjoin(PaydayRun, PaydayRun.id == LATEST_RUN_ID)
    .outerjoin(Child, Child.family_id == Family.id)
    .outerjoin(PaydayExtras, PaydayExtras.child_id == Child.id)
    .where(Family.id == bindparam("family_id"))
    .order_by(Child.birth_year, Child.name, Child.id)
)


@dataclass(frozen=True)
class ChildState:
    child: Child
    payout: Payout
    extras_enabled_on: date | None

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
    rows = db.session.execute(STATE_QUERY, {"family_id": family.id}).all()
    latest_run = rows[0][0]
    today = family.today
    week = calculate_payday_week(
        today, family.payday_weekday, latest_run.week_of if latest_run else None
    )
    return PaydayState(
        week=week,
        is_payday=today == week.start,
        next_payday_at=week.get_end_time(family.zone),
        latest_run=latest_run,
        children=[
            _build_child_state(child, extras) for _run, child, extras in rows if child is not None
        ],
    )


def calculate_child_payout(child: Child, allowance: int, interest_basis_points: int) -> Payout:
    family = child.family
    return calculate_payout(
        child.tokens,
        TokenRate(family.rate_token_count, family.rate_amount),
        family.auto_save_percent,
        allowance=allowance,
        interest=calculate_interest(child.savings, interest_basis_points),
    )


def _build_child_state(child: Child, extras: PaydayExtras | None) -> ChildState:
    if extras is None:
        return ChildState(child, calculate_child_payout(child, 0, 0), None)
    payout = calculate_child_payout(child, extras.allowance, extras.interest_basis_points)
    return ChildState(child, payout, extras.enabled_on)
