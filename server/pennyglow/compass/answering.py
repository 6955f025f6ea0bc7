"""Answering a child's message: classification, storage, the alert and the reply."""

import uuid
from datetime import timedelta

from pennyglow.api.idempotency import find_replayed_record
from pennyglow.compass import conversations
from pennyglow.compass.assessment import classify_text, draft_reply
from pennyglow.compass.availability import require_compass_available
from pennyglow.compass.models import CompassMessage
from pennyglow.compass.replies.fixed_replies import Disclosure, create_urgent_reply
from pennyglow.compass.replies.interface import MessageSender, Reply, Turn
from pennyglow.compass.schemas import CompassMessageResponse, CompassReplyEvent, CompassSendEvent
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.sealed_text import is_plaintext_allowed
from pennyglow.families.service import lock_child
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.realtime.events import publish_change
from pennyglow.wellbeing import alerts
from pennyglow.wellbeing.labels import Classification, RiskCategory, RiskLevel

CLASSIFICATION_RETRY_DELAY = timedelta(seconds=2)
REPLY_TIME_OFFSET = timedelta(microseconds=1)  # Sorts a reply directly after its message.


class ClassificationFailedError(Exception):
    """Makes the outbox retry the job."""


def answer_message(child: Child, event: CompassSendEvent) -> CompassReplyEvent:
    """Answer event. Repeating its id stores nothing twice and creates no second alert."""
    conversation = conversations.find_conversation(child.id, event.previous_message_id)
    turns = [Turn(turn.sender, turn.text) for turn in event.recent_turns]
    replayed_message = db.session.get(CompassMessage, event.id)
    is_replay = replayed_message is not None
    if conversation and not turns:
        turns = conversations.list_stored_turns(conversation, before_message=replayed_message)

    classification = classify_text(event.text, turns)
    if classification and classification.risk_level is not RiskLevel.URGENT and not is_replay:
        require_compass_available(child)
    db.session.commit()  # Nothing is written yet; a slow generator must not hold a connection.
    has_alert = conversation is not None and conversation.has_alert
    draft = draft_reply(event.text, classification, turns, follows_urgent_message=has_alert)

    may_store_plaintext = _lock_transcript(child)
    message = find_replayed_record(
        CompassMessage,
        event.id,
        lambda row: row.child_id == child.id and row.sender is MessageSender.CHILD,
    )
    if message is None:
        message = _create_message(child, event, classification, may_store_plaintext)
    reply_message, reply = _record_answer(child, message, classification, draft)
    return CompassReplyEvent(
        message_id=message.id,
        reply=CompassMessageResponse.model_validate(reply_message).model_copy(
            update={"text": reply.text, "sealed_text": None, "activity": reply.activity}
        ),
        quick_replies=list(reply.quick_replies),
        needs_resend=message.is_classification_pending,
        needs_sealing=message.sealed_text is not None,
    )


@register_job
def retry_classification(child_id: uuid.UUID, message_id: uuid.UUID) -> None:
    """Classify a stored plaintext message again. Only the device can resend any other."""
    child = db.session.get_one(Child, child_id)
    _lock_transcript(child)
    message = db.session.get(CompassMessage, message_id)
    if message is None or message.text is None or not message.is_classification_pending:
        return
    turns = conversations.list_stored_turns(message.conversation, before_message=message)
    classification = classify_text(message.text, turns)
    if classification is None:
        raise ClassificationFailedError(f"classifier failed for message {message_id}")
    has_alert = message.conversation.has_alert
    draft = draft_reply(message.text, classification, turns, follows_urgent_message=has_alert)
    _record_answer(child, message, classification, draft)


def _lock_transcript(child: Child) -> bool:
    """Serialize the child's Compass writes, and return whether plaintext may be stored."""
    may_store_plaintext = is_plaintext_allowed(child.family)
    lock_child(child.id)
    db.session.expire_all()  # Rows read before the lock may have changed.
    return may_store_plaintext


def _create_message(
    child: Child,
    event: CompassSendEvent,
    classification: Classification | None,
    may_store_plaintext: bool,
) -> CompassMessage:
    conversation = conversations.continue_conversation(child.id, event.previous_message_id)
    message = CompassMessage(
        id=event.id,
        child_id=child.id,
        conversation=conversation,
        sender=MessageSender.CHILD,
        risk_level=RiskLevel.WATCH,
        is_classification_pending=True,
    )
    # Withheld text is never inserted, so that it does not reach the write-ahead log either.
    if not conversation.is_withheld and not (classification and _is_withheld(classification)):
        message.sealed_text = event.sealed_text
        message.text = event.text if may_store_plaintext and not event.sealed_text else None
    db.session.add(message)
    db.session.flush()
    if classification is None and message.text:
        enqueue_job(
            retry_classification,
            child.id,
            message.id,
            delay=CLASSIFICATION_RETRY_DELAY,
            child_id=child.id,
        )
    return message


def _is_withheld(classification: Classification) -> bool:
    return classification.is_excerpt_withheld or classification.category is RiskCategory.ABUSE


def _record_answer(
    child: Child, message: CompassMessage, classification: Classification | None, draft: Reply
) -> tuple[CompassMessage, Reply]:
    """Apply a first classification and store the reply. A replay gets the stored reply."""
    was_pending = message.is_classification_pending
    if was_pending and classification:
        _apply_classification(child, message, classification, draft)
    reply = draft
    if message.risk_level is RiskLevel.URGENT:
        # A replay can fail or differ in its classification, and must still report the alert.
        reply = _create_reply_for_alert(
            message, classification.category if classification else None
        )

    reply_message = db.session.get(CompassMessage, message.reply_id)
    if reply_message and not was_pending:
        if reply_message.text and reply_message.text != reply.text:
            reply = Reply(reply_message.text, activity=reply_message.activity)
        return reply_message, reply
    publish_change(child.family_id, "compass", child_id=child.id, to_parents=False)
    return _store_reply(message, reply_message, reply), reply


def _apply_classification(
    child: Child, message: CompassMessage, classification: Classification, draft: Reply
) -> None:
    conversation = message.conversation
    if message.text and child.family.private_mode:
        publish_change(child.family_id, "privacy")  # A parent's device can now finish sealing.
    if _is_withheld(classification):
        conversations.withhold_conversation(conversation)
    message.is_classification_pending = False
    message.risk_level = classification.risk_level
    message.mood = None if conversation.is_withheld else classification.mood
    message.topic = draft.topic if message.text else None
    if classification.risk_level is RiskLevel.URGENT:
        source = alerts.AlertSource(
            message.id, conversation.id, message.text, message.sealed_text, conversation.is_withheld
        )
        alert = alerts.create_urgent_alert(child, source, classification)
        conversation.has_alert = True
        conversation.has_shared_excerpt |= alert.has_excerpt


def _create_reply_for_alert(message: CompassMessage, category: RiskCategory | None) -> Reply:
    alert = alerts.get_message_alert(message.id)
    disclosure = Disclosure.CATEGORY if alert.category else Disclosure.NOTHING
    conversation = message.conversation
    return create_urgent_reply(
        category or alert.category,
        Disclosure.EXCERPT if alert.has_excerpt else disclosure,
        has_erased_excerpt=conversation.is_withheld and conversation.has_shared_excerpt,
    )


def _store_reply(
    message: CompassMessage, previous_reply: CompassMessage | None, reply: Reply
) -> CompassMessage:
    """Store reply in the form of its message. The device seals the reply to a sealed message."""
    reply_message = previous_reply or CompassMessage(
        id=message.reply_id,
        child_id=message.child_id,
        conversation_id=message.conversation_id,
        sender=MessageSender.COMPASS,
        is_break_suggested=message.risk_level is RiskLevel.NONE
        and conversations.claim_due_break(message.conversation),
        created_at=message.created_at + REPLY_TIME_OFFSET,
    )
    reply_message.risk_level = message.risk_level
    reply_message.text = reply.text if message.text else None
    reply_message.sealed_text = None
    reply_message.activity = None if message.conversation.is_withheld else reply.activity
    db.session.add(reply_message)
    db.session.flush()
    return reply_message
