"""Creating, reading and handling alerts."""

import uuid
from datetime import timedelta
from typing import NamedTuple

from sqlalchemy import Select, case, delete, func, or_, select, update

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.api.pagination import fetch_page
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.realtime.events import publish_change, publish_event
from pennyglow.wellbeing.delivery import enqueue_alert_delivery
from pennyglow.wellbeing.labels import Classification, RiskCategory
from pennyglow.wellbeing.models import Alert, AlertKind
from pennyglow.wellbeing.schemas import (
    AlertPage,
    AlertResponse,
    AlertSummary,
    OpenAlerts,
    TalkRequest,
)

ALERT_RETENTION = timedelta(days=180)
TALK_REQUEST_INTERVAL = timedelta(minutes=10)
SUMMARY_ALERT_COUNT = 3


class AlertSource(NamedTuple):
    message_id: uuid.UUID
    conversation_id: uuid.UUID
    text: str | None
    sealed_text: str | None
    is_withheld: bool


def is_category_disclosable(classification: Classification) -> bool:
    """Whether a withheld alert may name the danger without pointing at the household."""
    if classification.category is RiskCategory.ABUSE:
        return False
    if classification.category in (RiskCategory.VIOLENCE, RiskCategory.GROOMING):
        return classification.is_danger_external
    return classification.is_life_at_risk or classification.is_danger_external


def create_urgent_alert(child: Child, source: AlertSource, classification: Classification) -> Alert:
    is_disclosable = is_category_disclosable(classification)
    alert = Alert(
        family_id=child.family_id,
        child_id=child.id,
        kind=AlertKind.URGENT_MESSAGE,
        message_id=source.message_id,
        conversation_id=source.conversation_id,
        excerpt=source.text,
        sealed_excerpt=source.sealed_text,
        category=classification.category if is_disclosable or not source.is_withheld else None,
        is_category_disclosable=is_disclosable,
    )
    _deliver_alert(alert)
    event_data = {"alertId": str(alert.id), "childId": str(child.id)}
    publish_event(child.family_id, "alert.created", event_data, child_ids=[])
    return alert


def create_talk_request(child: Child, request: TalkRequest) -> None:
    """Notify one parent, unless that parent has an open request from the last few minutes."""
    recipient = db.session.get(Parent, request.recipient_id)
    if recipient is None or recipient.family_id != child.family_id:
        raise NotFoundError(f"parent {request.recipient_id} does not exist")
    lock_child(child.id)
    if find_replayed_record(Alert, request.id, lambda row: row.child_id == child.id):
        return
    recent_request = (
        select(Alert.id)
        .filter_by(child_id=child.id, recipient_id=recipient.id, handled_at=None)
        .where(Alert.created_at > get_current_time() - TALK_REQUEST_INTERVAL)
    )
    if db.session.scalar(recent_request) is None:
        _deliver_alert(
            Alert(
                id=request.id,
                family_id=child.family_id,
                child_id=child.id,
                kind=AlertKind.TALK_REQUEST,
                recipient_id=recipient.id,
            )
        )


def _deliver_alert(alert: Alert) -> None:
    db.session.add(alert)
    db.session.flush()
    enqueue_alert_delivery(alert)
    publish_change(alert.family_id, "wellbeing", child_id=alert.child_id)


def withhold_excerpts(conversation_id: uuid.UUID) -> None:
    db.session.execute(
        update(Alert)
        .filter_by(conversation_id=conversation_id)
        .values(
            excerpt=None,
            sealed_excerpt=None,
            category=case((Alert.is_category_disclosable, Alert.category)),
        )
    )


def get_message_alert(message_id: uuid.UUID) -> Alert:
    return db.session.scalars(select(Alert).filter_by(message_id=message_id)).one()


def select_visible_alerts(parent: Parent) -> Select[Alert]:
    return select(Alert).where(
        Alert.family_id == parent.family_id,
        or_(Alert.recipient_id.is_(None), Alert.recipient_id == parent.id),
    )


def list_open_alerts(parent: Parent, limit: int) -> tuple[list[Alert], int]:
    """Return the newest open alerts, urgent messages first, and the count of all open ones."""
    rows = db.session.execute(
        select_visible_alerts(parent)
        .add_columns(func.count().over())
        .where(Alert.handled_at.is_(None))
        .order_by(Alert.kind == AlertKind.TALK_REQUEST, Alert.created_at.desc())
        .limit(limit)
    ).all()
    return [row[0] for row in rows], rows[0][1] if rows else 0


def summarize_open_alerts(parent: Parent) -> OpenAlerts:
    alerts, total_count = list_open_alerts(parent, SUMMARY_ALERT_COUNT)
    items = [AlertSummary.model_validate(alert) for alert in alerts]
    return OpenAlerts(items=items, total_count=total_count)


def get_alert_page(parent: Parent, cursor: str | None) -> AlertPage:
    alerts, next_cursor = fetch_page(
        select_visible_alerts(parent), Alert.created_at, Alert.id, cursor
    )
    items = [AlertResponse.model_validate(alert) for alert in alerts]
    return AlertPage(items=items, next_cursor=next_cursor)


def get_visible_alert(parent: Parent, alert_id: uuid.UUID) -> Alert:
    alert = db.session.scalar(select_visible_alerts(parent).where(Alert.id == alert_id))
    if alert is None:
        raise NotFoundError(f"alert {alert_id} does not exist")
    return alert


def mark_alert_handled(parent: Parent, alert_id: uuid.UUID) -> Alert:
    """Record who handled the alert. The first of two parents stands."""
    alert = get_visible_alert(parent, alert_id)
    db.session.refresh(alert, with_for_update=True)
    if alert.handled_at is None:
        alert.handled_at, alert.handled_by_id = get_current_time(), parent.id
    publish_change(alert.family_id, "wellbeing", child_id=alert.child_id)
    return alert


@register_periodic_job(timedelta(hours=1))
def delete_expired_alerts() -> None:
    db.session.execute(delete(Alert).where(Alert.created_at < get_current_time() - ALERT_RETENTION))
