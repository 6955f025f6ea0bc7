"""Grouping messages into conversations, and erasing a withheld one."""

import uuid
from datetime import timedelta

from sqlalchemy import ColumnElement, select, update

from pennyglow.clock import get_current_time
from pennyglow.compass.models import CompassMessage, Conversation
from pennyglow.compass.replies.interface import MAX_RECENT_TURN_COUNT, Turn
from pennyglow.database import db
from pennyglow.wellbeing.alerts import withhold_excerpts

CONVERSATION_TIMEOUT = timedelta(minutes=30)
BREAK_INTERVAL = timedelta(minutes=60)


def build_open_filter() -> ColumnElement[bool]:
    """Match the conversations that a new message would join, and could therefore withhold."""
    return Conversation.last_message_at > get_current_time() - CONVERSATION_TIMEOUT


def find_open_conversation(child_id: uuid.UUID) -> Conversation | None:
    return db.session.scalar(
        select(Conversation)
        .filter_by(child_id=child_id)
        .where(build_open_filter())
        .order_by(Conversation.last_message_at.desc())
        .limit(1)
        .execution_options(populate_existing=True)
    )


def find_conversation(
    child_id: uuid.UUID, previous_message_id: uuid.UUID | None
) -> Conversation | None:
    """Return the conversation that a new message joins.

    A message that was delayed on the device joins that of previous_message_id even after its
    timeout, so that withholding covers both. Of two candidates, a withheld one is preferred.
    """
    previous_message = previous_message_id and db.session.get(CompassMessage, previous_message_id)
    candidates = [
        previous_message.conversation if previous_message else None,
        find_open_conversation(child_id),
    ]
    return max(
        (item for item in candidates if item and item.child_id == child_id),
        key=lambda conversation: conversation.is_withheld,
        default=None,
    )


def continue_conversation(
    child_id: uuid.UUID, previous_message_id: uuid.UUID | None = None
) -> Conversation:
    """Add a new message's time to its conversation. The caller holds the child's lock."""
    current_time = get_current_time()
    conversation = find_conversation(child_id, previous_message_id)
    if conversation is None or conversation.last_message_at <= current_time - CONVERSATION_TIMEOUT:
        conversation = conversation or Conversation(child_id=child_id)
        conversation.break_due_at = current_time + BREAK_INTERVAL
    conversation.last_message_at = current_time
    db.session.add(conversation)
    return conversation


def claim_due_break(conversation: Conversation) -> bool:
    """Return whether a break is due, and if so schedule the next one."""
    is_due = conversation.break_due_at <= get_current_time()
    if is_due:
        conversation.break_due_at = get_current_time() + BREAK_INTERVAL
    return is_due


def list_stored_turns(
    conversation: Conversation, before_message: CompassMessage | None = None
) -> list[Turn]:
    """Return the latest turns that are stored as plaintext, oldest first."""
    statement = select(CompassMessage.sender, CompassMessage.text).filter_by(
        conversation_id=conversation.id
    )
    if before_message:
        statement = statement.where(CompassMessage.created_at < before_message.created_at)
    statement = statement.order_by(CompassMessage.created_at.desc()).limit(MAX_RECENT_TURN_COUNT)
    return [Turn(sender, text) for sender, text in db.session.execute(statement) if text][::-1]


def withhold_conversation(conversation: Conversation) -> None:
    """Erase the conversation's text, labels and excerpts. Its later turns are never stored."""
    conversation.is_withheld = True
    db.session.execute(
        update(CompassMessage)
        .filter_by(conversation_id=conversation.id)
        .values(text=None, sealed_text=None, mood=None, topic=None, activity=None)
    )
    withhold_excerpts(conversation.id)
