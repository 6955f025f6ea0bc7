import enum
import uuid
from datetime import datetime

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.compass.replies.interface import CompassActivity, MessageSender
from pennyglow.database import Base, ChildId, CreatedAt, PrimaryKey
from pennyglow.wellbeing.labels import ConversationTopic, MessageMood, RiskLevel


class ReportReason(enum.StrEnum):
    UPSETTING = "upsetting"
    WRONG = "wrong"
    CONFUSING = "confusing"


class CompassAgreement(Base):
    """The child has read the first-use notice and agreed to it."""

    __tablename__ = "compass_agreement"

    child_id: Mapped[ChildId] = mapped_column(primary_key=True)
    created_at: Mapped[CreatedAt]


class Conversation(Base):
    """A run of one child's messages without a long pause. Withholding applies to all of it."""

    __tablename__ = "compass_conversation"
    __table_args__ = (Index(None, "child_id", "last_message_at"),)

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    last_message_at: Mapped[datetime] = mapped_column(index=True)
    break_due_at: Mapped[datetime]
    has_alert: Mapped[bool] = mapped_column(default=False)
    has_shared_excerpt: Mapped[bool] = mapped_column(default=False)
    is_withheld: Mapped[bool] = mapped_column(default=False)


class CompassMessage(Base):
    """A row without text, from a withheld conversation or a keyless device, only deduplicates."""

    __tablename__ = "compass_message"
    __table_args__ = (
        CheckConstraint("num_nonnulls(text, sealed_text) <= 1", name="one_text"),
        Index(None, "child_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    child_id: Mapped[ChildId]
    conversation_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("compass_conversation.id", ondelete="CASCADE"), index=True
    )
    sender: Mapped[MessageSender]
    text: Mapped[str | None]
    sealed_text: Mapped[str | None]
    risk_level: Mapped[RiskLevel]  # A reply has the level of the message that it answers.
    is_classification_pending: Mapped[bool] = mapped_column(default=False)
    mood: Mapped[MessageMood | None]
    topic: Mapped[ConversationTopic | None]
    activity: Mapped[CompassActivity | None]
    is_break_suggested: Mapped[bool] = mapped_column(default=False)
    report_reason: Mapped[ReportReason | None]
    created_at: Mapped[CreatedAt] = mapped_column(index=True)

    conversation: Mapped[Conversation] = relationship()

    @property
    def reply_id(self) -> uuid.UUID:
        """The id of the reply to this message, which is the same for every attempt."""
        return uuid.uuid5(self.id, "reply")
