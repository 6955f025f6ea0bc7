"""A family's subscription status, which follows only from purchases that a store has confirmed."""

import math
import uuid
from collections.abc import Callable
from datetime import timedelta

from sqlalchemy import func, select, update

from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Family, SubscriptionStatus
from pennyglow.families.service import lock_family
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.realtime.events import publish_change
from pennyglow.services import get_service
from pennyglow.subscriptions.errors import (
    InactivePurchaseError,
    InvalidPurchaseError,
    PurchaseInUseError,
    StoreUnavailableError,
)
from pennyglow.subscriptions.models import Purchase
from pennyglow.subscriptions.schemas import PurchaseRequest, PurchaseSummary, SubscriptionResponse
from pennyglow.subscriptions.verification import PurchaseVerifiers, VerifiedPurchase

MIN_CHECK_INTERVAL = timedelta(minutes=15)
MAX_CHECK_INTERVAL = timedelta(days=1)  # Bounds how long a refund goes unnoticed.
RECOVERY_PERIOD = timedelta(days=90)  # A store may still collect a failed or paused payment.

ResubscriptionListener = Callable[[Family], None]

_resubscription_listeners: list[ResubscriptionListener] = []


def register_resubscription_listener(listener: ResubscriptionListener) -> ResubscriptionListener:
    """Call listener just before a lapsed family becomes active: locked, with lapsed_at set."""
    _resubscription_listeners.append(listener)
    return listener


def get_subscription(family: Family) -> SubscriptionResponse:
    purchase = _find_active_purchase(family)
    remaining_trial = family.trial_ends_at - get_current_time()
    return SubscriptionResponse(
        status=SubscriptionStatus.LAPSED if family.is_lapsed else family.subscription_status,
        trial_days_left=max(0, math.ceil(remaining_trial / timedelta(days=1))),
        purchase=PurchaseSummary.model_validate(purchase) if purchase else None,
        deletion_scheduled_at=family.deletion_scheduled_at,
        configured_stores=list(get_service(PurchaseVerifiers).by_store),
    )


def record_purchase(family: Family, request: PurchaseRequest) -> None:
    """Verify a new, restored or resubmitted purchase and attach it to family."""
    db.session.commit()  # Returns the connection to the pool while the store answers.
    verified = get_service(PurchaseVerifiers).verify_purchase(request.store, request.reference)
    if not verified.is_active:
        raise InactivePurchaseError(f"subscription is not paid; it expires {verified.expires_at}")
    lock_family(family)
    # Two families that submit one purchase at the same time have no row to lock yet.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(verified.reference))))
    purchase = db.session.scalar(
        select(Purchase).filter_by(store=request.store, reference=verified.reference)
    ) or Purchase(store=request.store, reference=verified.reference, family_id=family.id)
    if (_find_buyer_id(verified) or purchase.family_id) != family.id:
        raise PurchaseInUseError("purchase belongs to another family")

    previous_family_id, purchase.family_id = purchase.family_id, family.id
    _apply_verification(purchase, verified)
    _update_status(family)
    if previous_family_id != family.id:  # The App Store reuses the reference for a new purchase.
        previous_family = db.session.get_one(Family, previous_family_id)
        lock_family(previous_family)
        _update_status(previous_family)


@register_periodic_job(MIN_CHECK_INTERVAL)
def enqueue_purchase_checks() -> None:
    now = get_current_time()
    statement = update(Purchase).where(Purchase.check_at <= now).returning(Purchase.id)
    for purchase_id in db.session.scalars(statement.values(check_at=now + MIN_CHECK_INTERVAL)):
        enqueue_job(check_purchase, purchase_id)


@register_job
def check_purchase(purchase_id: uuid.UUID) -> None:
    purchase = db.session.get(Purchase, purchase_id)
    if purchase is None:
        return
    lock_family(purchase.family)
    db.session.refresh(purchase)
    try:
        verified = get_service(PurchaseVerifiers).verify_purchase(
            purchase.store, purchase.reference
        )
    except StoreUnavailableError:
        return  # The status stands, and check_at is already set for the next attempt.
    except InvalidPurchaseError:
        verified = VerifiedPurchase(
            reference=purchase.reference,
            product_id=purchase.product_id,
            is_active=purchase.is_active and purchase.expires_at > get_current_time(),
            will_renew=False,
            expires_at=purchase.expires_at,
            account_token=None,
        )
    _apply_verification(purchase, verified)
    _update_status(purchase.family)


def _find_buyer_id(verified: VerifiedPurchase) -> uuid.UUID | None:
    """Return the family that the purchase was made for, unless that family has been deleted."""
    try:
        family_id = uuid.UUID(verified.account_token or "")
    except ValueError:
        return None
    return db.session.scalar(select(Family.id).filter_by(id=family_id))


def _find_active_purchase(family: Family) -> Purchase | None:
    statement = select(Purchase).filter_by(family_id=family.id, is_active=True)
    return db.session.scalar(statement.order_by(Purchase.expires_at.desc()).limit(1))


def _apply_verification(purchase: Purchase, verified: VerifiedPurchase) -> None:
    now = get_current_time()
    for name in ("product_id", "is_active", "will_renew", "expires_at"):
        setattr(purchase, name, getattr(verified, name))
    db.session.add(purchase)
    if db.session.is_modified(purchase):
        publish_change(purchase.family_id, "family")
    if verified.is_active:
        purchase.check_at = min(verified.expires_at, now + MAX_CHECK_INTERVAL)
    elif now < verified.expires_at + RECOVERY_PERIOD:
        purchase.check_at = now + MAX_CHECK_INTERVAL
    else:
        purchase.check_at = None


def _update_status(family: Family) -> None:
    """Derive the status of family, which the caller has locked, from its purchases."""
    has_active_purchase = _find_active_purchase(family) is not None
    if has_active_purchase == (family.subscription_status is SubscriptionStatus.ACTIVE):
        return
    now = get_current_time()
    if has_active_purchase:
        if family.is_lapsed:
            for listener in _resubscription_listeners:
                listener(family)
        family.subscription_status = SubscriptionStatus.ACTIVE
        family.subscription_ended_at = family.deletion_scheduled_at = None
    elif now < family.trial_ends_at:
        family.subscription_status = SubscriptionStatus.TRIAL
    else:
        # The lapse is never backdated: the family could write until this moment.
        family.subscription_status = SubscriptionStatus.LAPSED
        family.subscription_ended_at = now
    publish_change(family.id, "family")
