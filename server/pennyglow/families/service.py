import uuid
from datetime import timedelta

from sqlalchemy import select

from pennyglow.api.errors import ApiError, InvalidFieldError, NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.listeners import notify_time_zone_changed
from pennyglow.families.models import Child, Family
from pennyglow.families.schemas import (
    MAX_CHILD_COUNT,
    ChildProfileRequest,
    FamilySettingsRequest,
    NewChildRequest,
)
from pennyglow.hashing import hash_password
from pennyglow.realtime.events import publish_change

TRIAL_DURATION = timedelta(days=7)
MIN_AGE = 7
MAX_AGE = 16


class ChildLimitError(ApiError):
    code = "child_limit_reached"


class CurrencyLockedError(ApiError):
    code = "currency_locked"


def create_family(settings: FamilySettingsRequest) -> Family:
    family = Family(**settings.model_dump(), trial_ends_at=get_current_time() + TRIAL_DURATION)
    db.session.add(family)
    db.session.flush()
    return family


def update_family(family: Family, settings: FamilySettingsRequest) -> None:
    lock_family(family)
    if family.is_currency_locked and settings.currency != family.currency:
        raise CurrencyLockedError(f"family {family.id} has transactions in {family.currency}")
    previous_time_zone, previous_today = family.time_zone, family.today
    for name, value in settings:
        setattr(family, name, value)
    if family.time_zone != previous_time_zone:
        notify_time_zone_changed(family, previous_today)
    publish_change(family.id, "family")


def create_child(family: Family, request: NewChildRequest) -> Child:
    if child := find_replayed_record(Child, request.id, lambda row: row.family_id == family.id):
        return child
    validate_birth_year(family, request.birth_year)
    lock_family(family)
    if len(family.children) >= MAX_CHILD_COUNT:
        raise ChildLimitError(
            f"family already has {MAX_CHILD_COUNT} children", details={"limit": MAX_CHILD_COUNT}
        )
    child = Child(**request.model_dump(exclude={"pin"}), pin_hash=hash_password(request.pin))
    family.children.append(child)
    db.session.flush()
    publish_change(family.id, "family")
    return child


def update_child(child: Child, request: ChildProfileRequest) -> None:
    if request.birth_year != child.birth_year:
        validate_birth_year(child.family, request.birth_year)
    child.name, child.birth_year, child.avatar = request.name, request.birth_year, request.avatar
    publish_change(child.family_id, "family")


def set_compass_access(child: Child, is_enabled: bool) -> None:
    child.is_compass_enabled = is_enabled
    publish_change(child.family_id, "family", child_id=child.id)


def validate_birth_year(family: Family, birth_year: int) -> None:
    earliest_year, latest_year = family.today.year - MAX_AGE, family.today.year - MIN_AGE
    if not earliest_year <= birth_year <= latest_year:
        raise InvalidFieldError("birthYear", f"must be from {earliest_year} to {latest_year}")


def lock_family(family: Family) -> None:
    """Lock and reload the family's row. A transaction that needs both locks takes this first."""
    db.session.flush()
    db.session.refresh(family, with_for_update={"key_share": True})


def lock_child(child_id: uuid.UUID) -> Child:
    """Lock and reload a child's row. Every token and money write starts here."""
    child = db.session.scalar(
        select(Child)
        .where(Child.id == child_id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    if child is None:
        raise NotFoundError(f"child {child_id} does not exist")
    return child


def add_tokens(child_id: uuid.UUID, token_count: int) -> Child:
    """Change a child's unpaid tokens by token_count, which may be negative."""
    child = lock_child(child_id)
    child.tokens += token_count
    publish_change(child.family_id, "payday", child_id=child.id)
    return child


def lock_currency(family: Family) -> None:
    """Called with each transaction: stored amounts would change meaning with the currency."""
    if not family.is_currency_locked:
        family.is_currency_locked = True
        publish_change(family.id, "family")
