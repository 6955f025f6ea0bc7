"""A parent's account: signing up, signing in and setting up the family."""

import uuid

from sqlalchemy import select

from pennyglow.accounts.devices import issue_tokens
from pennyglow.accounts.email_codes import consume_email_code
from pennyglow.accounts.errors import InvalidCredentialsError, InvalidEmailCodeError
from pennyglow.accounts.models import Device, EmailCodePurpose, Parent
from pennyglow.accounts.password_attempts import verify_password_attempt
from pennyglow.accounts.schemas import (
    FamilySetupRequest,
    ParentSummary,
    SignInRequest,
    SignInResponse,
    SignUpRequest,
)
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.families.service import create_child, create_family
from pennyglow.hashing import hash_password
from pennyglow.realtime.events import publish_change


def sign_up_parent(request: SignUpRequest) -> SignInResponse:
    consume_email_code(request.email, EmailCodePurpose.SIGN_UP, request.code)
    if find_parent(request.email):
        raise InvalidEmailCodeError("code predates the account that now has this address")
    parent = Parent(
        auth_subject=request.email,
        password_hash=hash_password(request.password),
        display_name=request.display_name,
    )
    return create_parent_device(parent, request.device_name)


def sign_in_parent(request: SignInRequest) -> SignInResponse:
    parent = find_parent(request.email)
    password_hash = parent.password_hash if parent else None
    is_match = verify_password_attempt(request.email, request.password, password_hash)
    if parent is None or not is_match:
        raise InvalidCredentialsError("email and password do not match an account")
    return create_parent_device(parent, request.device_name)


def create_parent_device(parent: Parent, device_name: str) -> SignInResponse:
    tokens = issue_tokens(Device(parent=parent, name=device_name))
    if parent.family_id:
        publish_change(parent.family_id, "devices")
    return SignInResponse(**tokens.model_dump(), parent=ParentSummary.model_validate(parent))


def set_up_family(parent: Parent, request: FamilySetupRequest) -> Family:
    """Create the parent's family. A retry returns the family that the first attempt created."""
    db.session.refresh(parent, with_for_update=True)
    if parent.family_id:
        return db.session.get_one(Family, parent.family_id)
    family = create_family(request.settings)
    parent.family_id = family.id
    for child_request in request.children:
        create_child(family, child_request)
    return family


def rename_parent(parent: Parent, display_name: str) -> None:
    parent.display_name = display_name
    if parent.family_id:
        publish_change(parent.family_id, "family")


def find_parent(email: str) -> Parent | None:
    return db.session.scalar(select(Parent).filter_by(auth_subject=email))


def list_parents(family_id: uuid.UUID) -> list[Parent]:
    statement = select(Parent).filter_by(family_id=family_id).order_by(Parent.created_at)
    return list(db.session.scalars(statement))
