"""Read-only views of Payday."""

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from pennyglow.api.pagination import fetch_page
from pennyglow.chores.decisions import count_pending_completions
from pennyglow.chores.tokens import has_unpaid_tokens
from pennyglow.families.models import Child, Family
from pennyglow.payday.models import PaydayRun
from pennyglow.payday.schemas import (
    ChildPaydayStatus,
    FamilyPaydayStatus,
    PaydayLineResponse,
    PaydayPreview,
    PaydayRunPage,
    PaydayRunResponse,
)
from pennyglow.payday.state import PaydayState, load_payday_state


def get_child_payday_status(child: Child) -> ChildPaydayStatus:
    state = load_payday_state(child.family)
    child_state = next(item for item in state.children if item.child.id == child.id)
    paid_line = child_state.latest_line if state.week.has_run else None
    return ChildPaydayStatus(
        is_payday=state.is_payday,
        next_payday_at=state.next_payday_at,
        token_count=child_state.payout.token_count,
        token_amount=child_state.payout.token_amount,
        unpaid_total=0 if state.week.has_run else child_state.payout.total,
        paid_line=PaydayLineResponse.model_validate(paid_line) if paid_line else None,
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
    runs, next_cursor = fetch_page(
        statement.options(selectinload(PaydayRun.lines)), PaydayRun.created_at, PaydayRun.id, cursor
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
