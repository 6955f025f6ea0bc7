"""Bonus tokens, and which earned tokens a Payday has paid."""

import uuid
from datetime import date

from sqlalchemy import exists, select, update

from pennyglow.api.idempotency import find_replayed_record
from pennyglow.celebrations.models import CelebrationKind
from pennyglow.celebrations.service import create_celebration
from pennyglow.chores.models import Bonus, Completion, CompletionState
from pennyglow.chores.schemas import BonusRequest
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import add_tokens

IS_COMPLETION_UNPAID = (Completion.state == CompletionState.APPROVED) & ~Completion.is_paid


def award_bonus(child: Child, request: BonusRequest) -> Bonus:
    if bonus := find_replayed_record(Bonus, request.id, lambda row: row.child_id == child.id):
        return bonus
    add_tokens(child.id, request.tokens)
    bonus = Bonus(**request.model_dump(), child_id=child.id, date=child.family.today)
    db.session.add(bonus)
    create_celebration(
        child, CelebrationKind.BONUS, source_id=bonus.id, note=bonus.note, token_count=bonus.tokens
    )
    return bonus


def mark_tokens_paid(child_id: uuid.UUID) -> None:
    """Record that a Payday paid the child's tokens, which ends undo. Needs the child's lock."""
    db.session.execute(
        update(Completion)
        .where(Completion.child_id == child_id, IS_COMPLETION_UNPAID)
        .values(is_paid=True)
    )
    db.session.execute(
        update(Bonus).where(Bonus.child_id == child_id, ~Bonus.is_paid).values(is_paid=True)
    )


def has_unpaid_tokens(family_id: uuid.UUID, earned_by: date) -> bool:
    """Whether an unpaid approval or bonus in the family is dated earned_by or earlier."""
    child_ids = select(Child.id).where(Child.family_id == family_id)
    has_completion = exists().where(
        Completion.child_id.in_(child_ids), IS_COMPLETION_UNPAID, Completion.date <= earned_by
    )
    has_bonus = exists().where(
        Bonus.child_id.in_(child_ids), ~Bonus.is_paid, Bonus.date <= earned_by
    )
    return db.session.execute(select(has_completion | has_bonus)).scalar_one()
