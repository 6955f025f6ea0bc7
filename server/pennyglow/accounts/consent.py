"""Verifiable parental consent: an emailed code, and a confirmation one day later."""

import uuid
from datetime import timedelta

from pennyglow.accounts import emails
from pennyglow.accounts.devices import lock_devices, revoke_tokens
from pennyglow.accounts.email_codes import consume_email_code
from pennyglow.accounts.errors import ConsentRequiredError
from pennyglow.accounts.models import EmailCodePurpose, Parent
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.notifications.mail import Mailer
from pennyglow.realtime.events import publish_change
from pennyglow.services import get_service

CONFIRMATION_DELAY = timedelta(hours=24)


def record_consent(family: Family, parent: Parent, code: str) -> None:
    if family.consented_at:
        return
    consume_email_code(parent.auth_subject, EmailCodePurpose.CONSENT, code)
    family.consented_at = get_current_time()
    enqueue_job(send_consent_confirmation, parent.id, delay=CONFIRMATION_DELAY)
    publish_change(family.id, "family")


def withdraw_consent(family: Family) -> None:
    """Sign the children out. Pairing and unlocking are refused until a parent consents again."""
    family.consented_at = None
    for child in family.children:
        for device in lock_devices(child):
            device.push_token = None
            revoke_tokens(device)
    publish_change(family.id, "family")


def require_consent(family: Family) -> None:
    if family.consented_at is None:
        raise ConsentRequiredError(f"family {family.id} has no parental consent")


@register_job
def send_consent_confirmation(parent_id: uuid.UUID) -> None:
    parent = db.session.get(Parent, parent_id)
    if parent and db.session.get_one(Family, parent.family_id).consented_at:
        get_service(Mailer).send_email(parent.auth_subject, *emails.CONSENT_CONFIRMATION)
