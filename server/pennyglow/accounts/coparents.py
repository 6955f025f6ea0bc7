"""Inviting, admitting and removing co-parents."""

import uuid
from datetime import timedelta

from sqlalchemy import select

from pennyglow.accounts.devices import remove_devices
from pennyglow.accounts.email_codes import consume_email_code, request_email_code
from pennyglow.accounts.errors import (
    AlreadyInFamilyError,
    CoparentLimitError,
    InvalidEmailCodeError,
)
from pennyglow.accounts.models import EmailCodePurpose, Invitation, Parent, ParentRole
from pennyglow.accounts.schemas import SignInResponse, SignUpRequest
from pennyglow.accounts.service import create_parent_device, find_parent, list_parents
from pennyglow.api.errors import NotFoundError
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.families.service import lock_family
from pennyglow.hashing import hash_password
from pennyglow.realtime.events import publish_change

INVITATION_LIFETIME = timedelta(days=7)
MAX_COPARENT_COUNT = 3


def invite_coparent(family: Family, email: str) -> None:
    """Send an invitation, or renew the family's invitation to email with a new code."""
    lock_family(family)
    parents = list_parents(family.id)
    if any(parent.auth_subject == email for parent in parents):
        raise AlreadyInFamilyError(f"address belongs to a parent of family {family.id}")
    other_invitation_count = sum(row.email != email for row in list_invitations(family))
    if len(parents) - 1 + other_invitation_count >= MAX_COPARENT_COUNT:
        raise CoparentLimitError(
            f"family already has {MAX_COPARENT_COUNT} co-parents and invitations",
            details={"limit": MAX_COPARENT_COUNT},
        )
    invitation = db.session.scalar(
        select(Invitation).filter_by(family_id=family.id, email=email)
    ) or Invitation(family_id=family.id, email=email)
    invitation.expires_at = get_current_time() + INVITATION_LIFETIME
    db.session.add(invitation)
    request_email_code(email, EmailCodePurpose.INVITATION, invitation)
    publish_change(family.id, "family")


def list_invitations(family: Family) -> list[Invitation]:
    statement = select(Invitation).filter_by(family_id=family.id).order_by(Invitation.email)
    return list(db.session.scalars(statement.where(Invitation.expires_at > get_current_time())))


def cancel_invitation(family: Family, invitation_id: uuid.UUID) -> None:
    invitation = db.session.get(Invitation, invitation_id, with_for_update=True)
    if invitation is None or invitation.family_id != family.id:
        raise NotFoundError(f"invitation {invitation_id} does not exist")
    db.session.delete(invitation)
    publish_change(family.id, "family")


def accept_invitation(request: SignUpRequest) -> SignInResponse:
    """Create the co-parent's account. The code also takes over an account that has no family."""
    email_code = consume_email_code(request.email, EmailCodePurpose.INVITATION, request.code)
    invitation = email_code.invitation
    parent = find_parent(request.email)
    if invitation is None or (parent and parent.family_id):
        raise InvalidEmailCodeError("invitation was cancelled, or the address has a family")
    if parent:
        remove_devices(parent)
    else:
        parent = Parent(auth_subject=request.email)
    parent.family_id = invitation.family_id
    parent.role = ParentRole.COPARENT
    parent.display_name = request.display_name
    parent.password_hash = hash_password(request.password)
    db.session.delete(invitation)
    publish_change(invitation.family_id, "family")
    return create_parent_device(parent, request.device_name)


def remove_coparent(family: Family, coparent_id: uuid.UUID) -> None:
    """Delete the co-parent's account. Their decisions stay in the history, without their name."""
    coparent = db.session.get(Parent, coparent_id, with_for_update=True)
    if not coparent or coparent.family_id != family.id or coparent.role is ParentRole.OWNER:
        raise NotFoundError(f"co-parent {coparent_id} does not exist")
    remove_devices(coparent)
    db.session.delete(coparent)
    publish_change(family.id, "family")
