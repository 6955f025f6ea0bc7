import enum
import uuid
from datetime import datetime
from typing import cast

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from pennyglow.clock import get_current_time
from pennyglow.database import Base, ChildId, CreatedAt, FamilyId, PrimaryKey
from pennyglow.families.models import Child, Family


class ParentRole(enum.StrEnum):
    OWNER = "owner"
    COPARENT = "coparent"


class EmailCodePurpose(enum.StrEnum):
    SIGN_UP = "sign_up"
    CONSENT = "consent"
    PASSWORD_RESET = "password_reset"
    INVITATION = "invitation"


class Parent(Base):
    __tablename__ = "parent"

    id: Mapped[PrimaryKey]
    family_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("family.id", ondelete="CASCADE"), index=True
    )
    auth_subject: Mapped[str] = mapped_column(unique=True)  # The lowercase email address.
    password_hash: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[ParentRole] = mapped_column(default=ParentRole.OWNER)
    created_at: Mapped[CreatedAt]


class Device(Base):
    """One person's sign-in on one phone. A shared phone has a row for each profile."""

    __tablename__ = "device"
    __table_args__ = (CheckConstraint("num_nonnulls(parent_id, child_id) = 1", name="one_user"),)

    id: Mapped[PrimaryKey]
    parent_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("parent.id", ondelete="CASCADE"), index=True
    )
    child_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("child.id", ondelete="CASCADE"), index=True
    )
    name: Mapped[str]
    push_token: Mapped[str | None] = mapped_column(index=True)
    token_version: Mapped[int] = mapped_column(default=0)  # Incremented to revoke access tokens.
    refresh_token_hash: Mapped[str | None] = mapped_column(index=True)
    previous_refresh_token_hash: Mapped[str | None] = mapped_column(index=True)
    # With the PIN, the device secret obtains new tokens for a child's profile.
    secret_hash: Mapped[str | None] = mapped_column(unique=True)
    pin_failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    paired_at: Mapped[CreatedAt]

    parent: Mapped[Parent | None] = relationship()
    child: Mapped[Child | None] = relationship()

    @property
    def user_name(self) -> str:
        return self.child.name if self.child else cast(Parent, self.parent).display_name


class Invitation(Base):
    __tablename__ = "invitation"
    __table_args__ = (UniqueConstraint("family_id", "email"),)

    id: Mapped[PrimaryKey]
    family_id: Mapped[FamilyId]
    email: Mapped[str]
    expires_at: Mapped[datetime]

    family: Mapped[Family] = relationship()


class EmailCode(Base):
    """The latest code for an address and purpose. The window's counts outlast each code."""

    __tablename__ = "email_code"
    __table_args__ = (UniqueConstraint("email", "purpose"),)

    id: Mapped[PrimaryKey]
    email: Mapped[str]
    purpose: Mapped[EmailCodePurpose]
    code_hash: Mapped[str | None]  # Set when the code is mailed. A reset code has none.
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]
    invitation_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey("invitation.id", ondelete="SET NULL"), index=True
    )
    window_ends_at: Mapped[datetime] = mapped_column(default=get_current_time)
    window_request_count: Mapped[int] = mapped_column(default=0)
    window_failure_count: Mapped[int] = mapped_column(default=0)

    invitation: Mapped[Invitation | None] = relationship()


class PasswordAttempt(Base):
    """The attempts since the last success, for one email address or one device."""

    __tablename__ = "password_attempt"

    subject_hash: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    window_ends_at: Mapped[datetime]


class PairingCode(Base):
    __tablename__ = "pairing_code"

    child_id: Mapped[ChildId] = mapped_column(primary_key=True)
    code_hash: Mapped[str] = mapped_column(unique=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime]

    child: Mapped[Child] = relationship()
