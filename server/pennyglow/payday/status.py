"""Read-only views of Payday."""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import and_, bindparam, select
from sqlalchemy.orm import selectinload

from pennyglow.api.pagination import CARD_PAGE_SIZE, fetch_page
from pennyglow.chores.approvals import count_pending_completions
from pennyglow.chores.tokens import has_unpaid_tokens
from pennyglow.families.models import Child, Family
from pennyglow.payday.models import PaydayExtras, PaydayLine, PaydayRun
from pennyglow.payday.payout import Payout
from pennyglow.payday.schemas import (
    ChildPaydayStatus,
    FamilyPaydayStatus,
    PaydayLineResponse,
    PaydayPreview,
    PaydayRunPage,
    PaydayRunResponse,
)
from pennyglow.payday.state import (
    LATEST_RUN_ID,
    PaydayState,
    calculate_child_payout,
    load_payday_state,
)
from pennyglow.payday.weeks import calculate_payday_week

CHILD_STATUS_QUERY = (
    select(
        PaydayRun.week_of,
        PaydayExtras.allowance.label("weekly_allowance"),
        PaydayExtras.interest_basis_points,
        PaydayLine.token_count,
        PaydayLine.allowance,
        PaydayLine.gross,
        PaydayLine.saved,
        PaydayLine.net,
        PaydayLine.interest,
    )
    .select_from(Family)
    .outerjoin(PaydayRun, PaydayRun.id == LATEST_RUN_ID)
    .outerjoin(PaydayExtras, PaydayExtras.child_id == bindparam("child_id"))
    .outerjoin(
        PaydayLine,
        and_(PaydayLine.run_id == PaydayRun.id, PaydayLine.child_id == bindparam("child_id")),
    )
    .where(Family.id == bindparam("family_id"))
)


def build_child_payday_status(child: Child, row: Sequence[Any]) -> ChildPaydayStatus:
    """row holds the columns of CHILD_STATUS_QUERY."""
    family, today = child.family, child.family.today
    latest_run_week, allowance, interest_basis_points, *line_values = row
    week = calculate_payday_week(today, family.payday_weekday, latest_run_week)
    payout = calculate_child_payout(child, allowance or 0, interest_basis_points or 0)
    paid_line = None
    if week.has_run and None not in line_values:
        paid = Payout(*line_values)
        paid_line = PaydayLineResponse(child_id=child.id, total=paid.total, **vars(paid))
    return ChildPaydayStatus(
        is_payday=today == week.start,
        next_payday_at=week.get_end_time(family.zone),
        token_count=payout.token_count,
        token_amount=payout.token_amount,
        unpaid_total=0 if week.has_run else payout.total,
        paid_line=paid_line,
    )


def get_family_payday_status(family: Family) -> FamilyPaydayStatus:
    state = load_payday_state(family)
    return FamilyPaydayStatus(
        is_payday=state.is_payday,
        is_due=not state.week.has_run and (state.is_payday or _is_overdue(family, state)),
        has_run=state.week.has_run,
        next_payday_at=state.next_payday_at,
        total=state.total,
    )


def get_payday_preview(family: Family) -> PaydayPreview:
    state = load_payday_state(family)
    return PaydayPreview(
        has_run=state.week.has_run,
        next_payday_at=state.next_payday_at,
        total=state.total,
        lines=state.build_preview_lines(),
        pending_chore_count=count_pending_completions(family),
        last_method=state.latest_run.method if state.latest_run else None,
    )


def list_payday_runs(family: Family, cursor: str | None) -> PaydayRunPage:
    statement = select(PaydayRun).where(PaydayRun.family_id == family.id)
    statement = statement.options(selectinload(PaydayRun.lines))
    runs, next_cursor = fetch_page(
        statement, PaydayRun.created_at, PaydayRun.id, cursor, CARD_PAGE_SIZE
    )
    return PaydayRunPage(
        items=[PaydayRunResponse.model_validate(run) for run in runs], next_cursor=next_cursor
    )


def _is_overdue(family: Family, state: PaydayState) -> bool:
    """Return whether something that was owed on the week's first day is still unpaid."""
    if not state.payable_children:
        return False
    are_extras_owed = any(
        item.extras_enabled_on and item.extras_enabled_on <= state.week.start
        for item in state.payable_children
        if item.payout.allowance or item.payout.interest
    )
    return are_extras_owed or has_unpaid_tokens(family.id, state.week.start)
