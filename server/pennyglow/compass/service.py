"""Reading a child's transcript, and the writes that do not go through the socket."""

import uuid
from datetime import timedelta

import structlog
from sqlalchemy import Select, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from pennyglow.api.errors import NotFoundError
from pennyglow.api.pagination import fetch_page
from pennyglow.clock import get_current_time
from pennyglow.compass.availability import has_agreed
from pennyglow.compass.conversations import build_open_filter
from pennyglow.compass.models import CompassAgreement, CompassMessage, Conversation, ReportReason
from pennyglow.compass.replies.interface import MessageSender
from pennyglow.compass.schemas import CompassHistoryPage, CompassMessageResponse
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.service import lock_child
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.realtime.events import publish_change
from pennyglow.wellbeing.labels import RiskLevel

MESSAGE_RETENTION = timedelta(days=30)

logger = structlog.get_logger()


def select_stored_messages(child: Child) -> Select[CompassMessage]:
    return select(CompassMessage).where(
        CompassMessage.child_id == child.id,
        func.num_nonnulls(CompassMessage.text, CompassMessage.sealed_text) == 1,
    )


def get_history_page(child: Child, cursor: str | None) -> CompassHistoryPage:
    messages, next_cursor = fetch_page(
        select_stored_messages(child), CompassMessage.created_at, CompassMessage.id, cursor
    )
    return CompassHistoryPage(
        has_agreed=has_agreed(child),
        items=[CompassMessageResponse.model_validate(message) for message in messages],
        next_cursor=next_cursor,
    )


def list_exportable_messages(child: Child) -> list[CompassMessage]:
    """Return the stored turns, oldest first, without conversations that may yet be withheld.

    Those have an unclassified message, or are still open after a watch or urgent one.
    """
    excluded_conversation_ids = (
        select(CompassMessage.conversation_id)
        .join(Conversation)
        .where(
            CompassMessage.child_id == child.id,
            CompassMessage.is_classification_pending
            | (build_open_filter() & (CompassMessage.risk_level != RiskLevel.NONE)),
        )
    )
    statement = select_stored_messages(child).where(
        CompassMessage.conversation_id.not_in(excluded_conversation_ids)
    )
    return list(db.session.scalars(statement.order_by(CompassMessage.created_at)))


def record_agreement(child: Child) -> None:
    db.session.execute(insert(CompassAgreement).values(child_id=child.id).on_conflict_do_nothing())
    publish_change(child.family_id, "compass", child_id=child.id)


def store_sealed_reply(child: Child, reply_id: uuid.UUID, sealed_text: str) -> None:
    """Store the device's ciphertext of a reply, unless the conversation is withheld by now."""
    lock_child(child.id)
    reply = _get_reply(child, reply_id)
    if not reply.conversation.is_withheld:
        reply.text, reply.sealed_text = None, sealed_text


def report_reply(child: Child, reply_id: uuid.UUID, reason: ReportReason) -> None:
    _get_reply(child, reply_id).report_reason = reason
    logger.warning("compass_reply_reported", message_id=str(reply_id), reason=reason)


def _get_reply(child: Child, reply_id: uuid.UUID) -> CompassMessage:
    reply = db.session.get(CompassMessage, reply_id)
    if reply is None or reply.child_id != child.id or reply.sender is not MessageSender.COMPASS:
        raise NotFoundError(f"reply {reply_id} does not exist")
    return reply


@register_periodic_job(timedelta(hours=1))
def delete_expired_messages() -> None:
    cutoff_time = get_current_time() - MESSAGE_RETENTION
    db.session.execute(delete(CompassMessage).where(CompassMessage.created_at < cutoff_time))
    db.session.execute(delete(Conversation).where(Conversation.last_message_at < cutoff_time))
