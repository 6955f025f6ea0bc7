"""Locking and notification shared by the writes to cards, bookings and invoices."""

import uuid
from typing import TypeVar

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import NotFoundError
from pennyglow.business.models import ReviewedRecord, ReviewState
from pennyglow.business.schemas import BusinessApprovalKind, BusinessDecisionRequest
from pennyglow.database import db
from pennyglow.decisions import create_already_decided_error, publish_decision
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child
from pennyglow.realtime.events import publish_change

Record = TypeVar("Record", bound=ReviewedRecord)


def get_record(model: type[Record], record_id: uuid.UUID) -> Record:
    record = db.session.get(model, record_id, populate_existing=True)
    if record is None:
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    return record


def lock_record(record: ReviewedRecord) -> Child:
    """Reload record under its child's lock, which serializes every write to that business."""
    child = lock_child(record.child_id)
    get_record(type(record), record.id)
    return child


def publish_business_change(child: Child) -> None:
    publish_change(child.family_id, "business", "approvals", child_id=child.id)


def record_decision(
    kind: BusinessApprovalKind,
    record: ReviewedRecord,
    parent: Parent,
    decision: BusinessDecisionRequest,
) -> None:
    record.decided_by_id = parent.id
    record.note = decision.note or None
    child = db.session.get_one(Child, record.child_id)
    publish_decision(child, kind, record.id, get_review_state(decision))
    publish_business_change(child)


def get_review_state(decision: BusinessDecisionRequest) -> ReviewState:
    return ReviewState.APPROVED if decision.is_approved else ReviewState.REJECTED


def verify_repeated_decision(
    record: ReviewedRecord, state: ReviewState, parent: Parent, decision: BusinessDecisionRequest
) -> None:
    """Accept parent's retry of the decision that put record in state, and refuse any other."""
    if record.decided_by_id == parent.id and state is get_review_state(decision):
        return
    raise create_already_decided_error(record.id, state, record.decided_by_id)
