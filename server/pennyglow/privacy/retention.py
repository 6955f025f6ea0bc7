"""Deletes a family 90 days after it lapses, with four warning emails first."""

import uuid
from datetime import datetime, timedelta

from babel.dates import format_date
from sqlalchemy import delete, func, select, update

from pennyglow.accounts.models import Parent
from pennyglow.accounts.service import list_parents
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Family, SubscriptionStatus
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.notifications.mail import Mailer
from pennyglow.privacy.deletion import delete_family
from pennyglow.realtime.events import publish_change
from pennyglow.services import get_service
from pennyglow.subscriptions.verification import PurchaseVerifiers

RETENTION_PERIOD = timedelta(days=90)
WARNING_LEAD_TIMES = [timedelta(days=day_count) for day_count in (90, 30, 7, 1)]
MIN_NOTICE_PERIOD = timedelta(hours=23)

WARNING_SUBJECT = "Your Pennyglow family will be deleted on {date}"
WARNING_BODY = (
    "Your free trial or subscription has ended, so Pennyglow is read-only for your family.\n\n"
    "On {date} we will delete your accounts and everything stored about your children, including "
    "their balances, photos and Memory Jars. That can’t be undone.\n\n"
    "To keep it all, open Settings and subscribe. To save a copy, open Settings, then Privacy and "
    "data, and export each child’s data."
)


@register_periodic_job(timedelta(minutes=15))
def enqueue_retention_jobs() -> None:
    if not get_service(PurchaseVerifiers).by_store:
        # No family can pay. The full period and its warnings start again once one can.
        statement = update(Family).where(Family.deletion_scheduled_at.is_not(None))
        db.session.execute(statement.values(deletion_scheduled_at=None))
        return
    access_ends_at = func.coalesce(Family.subscription_ended_at, Family.trial_ends_at)
    candidates = select(Family).where(
        Family.subscription_status != SubscriptionStatus.ACTIVE,
        access_ends_at <= get_current_time(),
    )
    for family in db.session.scalars(candidates):
        scheduled_at = family.deletion_scheduled_at
        if (
            scheduled_at is None
            or scheduled_at <= get_current_time()
            or _count_due_warnings(scheduled_at) > family.deletion_warning_count
        ):
            enqueue_job(apply_retention, family.id)


@register_job
def apply_retention(family_id: uuid.UUID) -> None:
    family = db.session.get(Family, family_id, with_for_update={"key_share": True})
    if family is None or not family.is_lapsed:
        return
    now = get_current_time()
    if family.deletion_scheduled_at is None:
        family.subscription_status = SubscriptionStatus.LAPSED
        family.deletion_scheduled_at = now + RETENTION_PERIOD
        family.deletion_warning_count = 0
        publish_change(family.id, "family")

    due_count = _count_due_warnings(family.deletion_scheduled_at)
    if due_count > family.deletion_warning_count:
        family.deletion_warning_count = due_count
        # After an outage, the family still gets the full notice of the last warning.
        if family.deletion_scheduled_at - now < MIN_NOTICE_PERIOD:
            family.deletion_scheduled_at = now + WARNING_LEAD_TIMES[-1]
        for parent in list_parents(family.id):
            enqueue_job(send_deletion_warning, parent.id)
    elif family.deletion_scheduled_at <= now:
        delete_family(family)


def _count_due_warnings(deletion_scheduled_at: datetime) -> int:
    remaining_time = deletion_scheduled_at - get_current_time()
    return sum(remaining_time <= lead_time for lead_time in WARNING_LEAD_TIMES)


@register_job
def send_deletion_warning(parent_id: uuid.UUID) -> None:
    parent = db.session.get(Parent, parent_id)
    if parent is None:
        return
    family = db.session.get_one(Family, parent.family_id)
    if family.deletion_scheduled_at:
        local_date = family.deletion_scheduled_at.astimezone(family.zone).date()
        date = format_date(local_date, "long", locale="en_GB")
        get_service(Mailer).send_email(
            parent.auth_subject, WARNING_SUBJECT.format(date=date), WARNING_BODY.format(date=date)
        )


@register_periodic_job(timedelta(hours=1))
def delete_abandoned_accounts() -> None:
    """Delete accounts that never set up a family. They hold only a name and an address."""
    is_expired = Parent.created_at <= get_current_time() - RETENTION_PERIOD
    db.session.execute(delete(Parent).where(Parent.family_id.is_(None), is_expired))
