import uuid

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import ApiError, NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.bank.models import Account, TransactionType
from pennyglow.bank.service import record_transaction
from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration
from pennyglow.chores.tokens import mark_tokens_paid
from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.families.service import add_tokens, lock_child, lock_family
from pennyglow.payday.models import PaydayExtras, PaydayRun
from pennyglow.payday.payout import Payout, calculate_saved_amount
from pennyglow.payday.schemas import (
    ConfirmedLine,
    PaydayExtrasRequest,
    PaydayExtrasResponse,
    PaydayLineResponse,
    RunPaydayRequest,
)
from pennyglow.payday.state import PaydayState, load_payday_state
from pennyglow.realtime.events import publish_change, publish_event


class PaydayAlreadyRanError(ApiError):
    code = "payday_already_ran"


class NothingToPayError(ApiError):
    code = "nothing_to_pay"


class PreviewChangedError(ApiError):
    code = "payday_preview_changed"


def run_payday(family: Family, parent: Parent, request: RunPaydayRequest) -> PaydayRun:
    if run := find_replayed_record(PaydayRun, request.id, lambda row: row.family_id == family.id):
        return run
    lock_family(family)
    for child_id in sorted(child.id for child in family.children):
        lock_child(child_id)
    state = load_payday_state(family)
    _validate_run(state, request.lines)
    run = PaydayRun(
        id=request.id,
        family_id=family.id,
        week_of=state.week.start,
        method=request.method,
        ran_by=parent.id,
        lines=[item.build_line() for item in state.payable_children],
    )
    db.session.add(run)
    for item in state.payable_children:
        _pay_child(item.child, item.payout, run)
    publish_change(family.id, "payday", "approvals")
    publish_event(family.id, "payday.ran", {"runId": str(run.id)}, child_ids=None)
    return run


def get_payday_extras(child: Child) -> PaydayExtrasResponse:
    extras = db.session.get(PaydayExtras, child.id)
    return PaydayExtrasResponse(
        allowance=extras.allowance if extras else 0,
        interest_basis_points=extras.interest_basis_points if extras else 0,
        savings=child.savings,
    )


def update_payday_extras(child: Child, request: PaydayExtrasRequest) -> None:
    lock_child(child.id)
    extras = db.session.get(PaydayExtras, child.id)
    if request.allowance or request.interest_basis_points:
        extras = extras or PaydayExtras(child_id=child.id, enabled_on=child.family.today)
        extras.allowance = request.allowance
        extras.interest_basis_points = request.interest_basis_points
        db.session.add(extras)
    elif extras:
        db.session.delete(extras)
    publish_change(child.family_id, "payday", child_id=child.id)


def _validate_run(state: PaydayState, confirmed_lines: list[ConfirmedLine]) -> None:
    if state.week.has_run:
        raise PaydayAlreadyRanError(f"week {state.week.start} already has a run")
    child_ids = {item.child.id for item in state.children}
    if unknown_ids := {line.child_id for line in confirmed_lines} - child_ids:
        raise NotFoundError(f"child {unknown_ids.pop()} does not exist")
    if not state.payable_children:
        raise NothingToPayError("no child has tokens, an allowance or interest")
    expected_amounts = sorted(map(_get_confirmed_amounts, state.build_preview_lines()))
    if sorted(map(_get_confirmed_amounts, confirmed_lines)) != expected_amounts:
        raise PreviewChangedError("lines differ from the current preview")


def _get_confirmed_amounts(
    line: ConfirmedLine | PaydayLineResponse,
) -> tuple[uuid.UUID, int, int, int, int]:
    return line.child_id, line.token_count, line.gross, line.saved, line.interest


def _pay_child(child: Child, payout: Payout, run: PaydayRun) -> None:
    create_celebration(
        child,
        CelebrationKind.PAYDAY,
        source_id=run.id,
        token_count=payout.token_count,
        amount=payout.total,
        saved_amount=payout.saved + payout.interest,
    )
    token_saved = calculate_saved_amount(payout.token_amount, child.family.auto_save_percent)
    token_net = payout.token_amount - token_saved
    for transaction_type, account, amount in (
        (TransactionType.INTEREST, Account.SAVINGS, payout.interest),
        (TransactionType.AUTOSAVE, Account.SAVINGS, payout.saved),
        (TransactionType.ALLOWANCE, Account.EVERYDAY, payout.net - token_net),
        (TransactionType.PAYDAY, Account.EVERYDAY, token_net),
    ):
        if amount:
            record_transaction(child, transaction_type, account, amount, method=run.method)
    add_tokens(child.id, -payout.token_count)
    mark_tokens_paid(child.id)
