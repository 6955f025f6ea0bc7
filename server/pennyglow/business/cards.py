from sqlalchemy import select

from pennyglow.accounts.models import Parent
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.business.errors import BusinessMissingError
from pennyglow.business.models import Business, BusinessCard, ReviewState
from pennyglow.business.records import (
    get_review_state,
    lock_record,
    publish_business_change,
    record_decision,
    verify_repeated_decision,
)
from pennyglow.business.schemas import BusinessCardRequest, BusinessDecisionRequest
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child
from pennyglow.media.models import PhotoContext
from pennyglow.media.service import approve_photo, attach_photo, delete_photo, reject_photo


def find_card(child: Child) -> BusinessCard | None:
    return db.session.scalar(select(BusinessCard).filter_by(child_id=child.id))


def get_card(child: Child) -> BusinessCard:
    card = find_card(child)
    if card is None:
        raise BusinessMissingError(f"child {child.id} has no business")
    return card


def submit_card(child: Child, request: BusinessCardRequest) -> BusinessCard:
    """Replace child's card and its image with a pending one. The first card starts the business."""
    if card := find_replayed_record(BusinessCard, request.id, lambda row: row.child_id == child.id):
        return card
    lock_child(child.id)
    attach_photo(child, request.photo_id, PhotoContext.BUSINESS)
    if previous_card := find_card(child):
        delete_photo(previous_card.photo)
        db.session.delete(previous_card)
        db.session.flush()
    else:
        db.session.add(Business(child_id=child.id))
    card = BusinessCard(**request.model_dump(), child_id=child.id)
    db.session.add(card)
    db.session.flush()
    publish_business_change(child)
    return card


def decide_card(card: BusinessCard, parent: Parent, decision: BusinessDecisionRequest) -> None:
    lock_record(card)
    if card.state is not ReviewState.PENDING:
        verify_repeated_decision(card, card.state, parent, decision)
        return
    card.state = get_review_state(decision)
    if decision.is_approved:
        approve_photo(card.photo)
    else:
        reject_photo(card.photo)
    record_decision("card", card, parent, decision)
