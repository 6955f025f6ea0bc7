"""The business records that wait for a parent, for the Approval Queue."""

from datetime import datetime

from sqlalchemy import ColumnElement, ScalarSelect, and_, func, select

from pennyglow.business.models import (
    Booking,
    BookingState,
    BusinessCard,
    Invoice,
    InvoiceState,
    ReviewedRecord,
    ReviewState,
)
from pennyglow.business.schemas import BusinessApproval, BusinessApprovalKind
from pennyglow.database import db
from pennyglow.families.models import Child, Family

PENDING_CONDITIONS: dict[BusinessApprovalKind, tuple[type[ReviewedRecord], ColumnElement[bool]]] = {
    "booking": (Booking, Booking.state == BookingState.REQUESTED),
    "card": (BusinessCard, BusinessCard.state == ReviewState.PENDING),
    "payment": (
        Invoice,
        and_(Invoice.state == InvoiceState.SENT, Invoice.payment_state == ReviewState.PENDING),
    ),
}


def list_pending_approvals(family: Family) -> list[BusinessApproval]:
    """Return the family's undecided bookings, cards and payment reports, oldest first."""
    approvals = [
        _build_approval(kind, record)
        for kind, (model, is_pending) in PENDING_CONDITIONS.items()
        for record in db.session.scalars(
            select(model).where(is_pending, _match_family(model, family))
        )
    ]
    return sorted(approvals, key=lambda approval: (approval.created_at, approval.id))


def build_pending_counts(family: Family) -> dict[BusinessApprovalKind, ScalarSelect[int]]:
    """Return a count subquery for each kind, for the caller to embed in one statement."""
    return {
        kind: select(func.count())
        .select_from(model)
        .where(is_pending, _match_family(model, family))
        .scalar_subquery()
        for kind, (model, is_pending) in PENDING_CONDITIONS.items()
    }


def _match_family(model: type[ReviewedRecord], family: Family) -> ColumnElement[bool]:
    return model.child_id.in_(select(Child.id).where(Child.family_id == family.id))


def _build_approval(kind: BusinessApprovalKind, record: ReviewedRecord) -> BusinessApproval:
    return BusinessApproval.model_validate(
        {
            "id": record.id,
            "kind": kind,
            "child_id": record.child_id,
            "created_at": _get_submission_time(record),
            **dict.fromkeys(PENDING_CONDITIONS),
            kind: record,
        }
    )


def _get_submission_time(record: ReviewedRecord) -> datetime:
    if isinstance(record, Invoice) and record.payment_reported_at:
        return record.payment_reported_at
    return record.created_at
