"""Pushes and emails to parents. Their text is neutral: no name, no excerpt and no category."""

import uuid

from sqlalchemy import select, update

from pennyglow.accounts.models import Device, Parent
from pennyglow.database import db
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.notifications.mail import Mailer
from pennyglow.notifications.push import PushSender
from pennyglow.services import get_service
from pennyglow.wellbeing.models import Alert, AlertKind

ALERT_TITLES = {
    AlertKind.URGENT_MESSAGE: "Your child may need you",
    AlertKind.TALK_REQUEST: "Your child would like to talk",
}
ALERT_PUSH_BODY = "Open Pennyglow to see how to help."
ALERT_EMAIL_BODY = (
    "Please open Pennyglow now and go to Wellbeing, where you’ll find the alert and how to help."
    "\n\nFor your child’s privacy, we never put details in an email. If you think anyone is in "
    "danger right now, call your local emergency number."
)


def register_push_token(device_id: uuid.UUID, token: str) -> None:
    """Store token on one device row only, so that a phone gets only its latest parent's pushes."""
    db.session.execute(update(Device).filter_by(push_token=token).values(push_token=None))
    db.session.execute(update(Device).filter_by(id=device_id).values(push_token=token))


def enqueue_alert_delivery(alert: Alert) -> None:
    """Enqueue one job per address and device, so that a failure repeats no other delivery."""
    parent_ids = select(Parent.id).filter_by(family_id=alert.family_id)
    if alert.recipient_id:
        parent_ids = parent_ids.filter_by(id=alert.recipient_id)
    device_ids = select(Device.id).where(
        Device.parent_id.in_(parent_ids), Device.push_token.is_not(None)
    )
    for device_id in db.session.scalars(device_ids).all():
        enqueue_job(send_alert_push, alert.id, device_id, child_id=alert.child_id)
    for parent_id in db.session.scalars(parent_ids).all():
        enqueue_job(send_alert_email, alert.id, parent_id, child_id=alert.child_id)


@register_job
def send_alert_push(alert_id: uuid.UUID, device_id: uuid.UUID) -> None:
    alert, device = db.session.get(Alert, alert_id), db.session.get(Device, device_id)
    if alert and device and device.push_token:
        data = {"alertId": str(alert.id), "parentId": str(device.parent_id)}
        title = ALERT_TITLES[alert.kind]
        get_service(PushSender).send_notification(device.id, title, ALERT_PUSH_BODY, data)


@register_job
def send_alert_email(alert_id: uuid.UUID, parent_id: uuid.UUID) -> None:
    alert, parent = db.session.get(Alert, alert_id), db.session.get(Parent, parent_id)
    if alert and parent and parent.family_id == alert.family_id:
        subject = f"Pennyglow: {ALERT_TITLES[alert.kind].lower()}"
        get_service(Mailer).send_email(parent.auth_subject, subject, ALERT_EMAIL_BODY)
