"""Encrypting existing Compass text for Private Mode.

A message and its alert's excerpt hold the same text, bound to the message's id, so that one
envelope seals both. The excerpt can outlive the message.
"""

import uuid
from typing import NamedTuple

from sqlalchemy import ColumnElement, CompoundSelect, func, select, union, update

from pennyglow.compass.models import CompassMessage
from pennyglow.database import db
from pennyglow.families.models import Child, Family
from pennyglow.wellbeing.models import Alert


class PlaintextMessage(NamedTuple):
    id: uuid.UUID
    text: str


def _select_plaintext_messages(
    family: Family, *message_filters: ColumnElement[bool]
) -> CompoundSelect[uuid.UUID, str | None]:
    return union(
        select(CompassMessage.id, CompassMessage.text)
        .join(Child)
        .where(Child.family_id == family.id, CompassMessage.text.is_not(None), *message_filters),
        select(Alert.message_id, Alert.excerpt).where(
            Alert.family_id == family.id, Alert.excerpt.is_not(None)
        ),
    )


def list_plaintext_messages(family: Family, limit: int) -> list[PlaintextMessage]:
    """Return text for a parent's device, without conversations that the server has yet to classify.

    Such a conversation may be a disclosure, and sealing it would stop the classification's retries.
    """
    pending_conversation_ids = (
        select(CompassMessage.conversation_id)
        .join(Child)
        .where(
            Child.family_id == family.id,
            CompassMessage.is_classification_pending,
            CompassMessage.text.is_not(None),
        )
        .correlate(None)
    )
    statement = _select_plaintext_messages(
        family, CompassMessage.conversation_id.not_in(pending_conversation_ids)
    )
    rows = db.session.execute(statement.limit(limit))
    return [PlaintextMessage(message_id, text) for message_id, text in rows if text]


def count_plaintext_messages(family: Family) -> int:
    statement = select(func.count()).select_from(_select_plaintext_messages(family).subquery())
    return db.session.execute(statement).scalar_one()


def seal_message(family: Family, message_id: uuid.UUID, sealed_text: str) -> None:
    """Replace the message's plaintext and excerpt. Text erased in the meantime stays erased."""
    db.session.execute(
        update(CompassMessage)
        .where(
            CompassMessage.id == message_id,
            CompassMessage.child_id.in_(select(Child.id).filter_by(family_id=family.id)),
            CompassMessage.text.is_not(None),
        )
        .values(text=None, sealed_text=sealed_text, topic=None)
    )
    db.session.execute(
        update(Alert)
        .filter_by(message_id=message_id, family_id=family.id)
        .where(Alert.excerpt.is_not(None))
        .values(excerpt=None, sealed_excerpt=sealed_text)
    )
