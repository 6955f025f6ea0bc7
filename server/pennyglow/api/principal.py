"""The authenticated caller of a request or socket."""

import enum
import uuid
from contextlib import suppress
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import cache

import jwt
from flask import current_app, g
from sqlalchemy import bindparam, func, select
from sqlalchemy.orm.attributes import set_committed_value

from pennyglow.accounts.models import Device, Parent
from pennyglow.api.errors import ForbiddenError, NotFoundError, UnauthenticatedError
from pennyglow.database import db
from pennyglow.families.models import Child, Family


class Role(enum.StrEnum):
    ANONYMOUS = "anonymous"
    NEW_PARENT = "new_parent"  # Signed in, but not yet in a family.
    OWNER = "owner"
    COPARENT = "coparent"
    CHILD = "child"


PARENT_ROLES = (Role.OWNER, Role.COPARENT)
FAMILY_ROLES = (*PARENT_ROLES, Role.CHILD)
SIGNED_IN_ROLES = (*FAMILY_ROLES, Role.NEW_PARENT)


@dataclass(frozen=True)
class Principal:
    device_id: uuid.UUID
    expires_at: datetime
    family: Family | None
    parent: Parent | None
    child: Child | None

    @property
    def role(self) -> Role:
        if self.parent is None:
            return Role.CHILD
        return Role(self.parent.role) if self.family else Role.NEW_PARENT


PRINCIPAL_QUERY = (
    select(Family, Parent, Child)
    .select_from(Device)
    .outerjoin(Parent, Parent.id == Device.parent_id)
    .outerjoin(Child, Child.id == Device.child_id)
    .outerjoin(Family, Family.id == func.coalesce(Parent.family_id, Child.family_id))
    .where(Device.id == bindparam("device_id"), Device.token_version == bindparam("token_version"))
)


_create_key = cache(jwt.Key.from_secret)


def authenticate_token(access_token: str) -> Principal:
    """Load the caller in one query, which also makes a revocation take effect at once."""
    try:
        # Flask-JWT-Extended's decode_token parses a token three times.
        config = current_app.config
        key = _create_key(config["SECRET_KEY"], config["JWT_ALGORITHM"])
        claims = jwt.decode(access_token, key, options={"require": ["exp", "sub", "version"]})
    except jwt.PyJWTError as error:
        raise UnauthenticatedError("access token is missing, malformed or expired") from error
    device_id = uuid.UUID(claims["sub"])
    parameters = {"device_id": device_id, "token_version": claims["version"]}
    row = db.session.execute(PRINCIPAL_QUERY, parameters).one_or_none()
    if row is None:
        raise UnauthenticatedError(f"tokens of device {device_id} are revoked")
    family, parent, child = row
    if child:
        set_committed_value(child, "family", family)  # Spares the lazy loader on most requests.
    return Principal(device_id, datetime.fromtimestamp(claims["exp"], UTC), family, parent, child)


def get_principal() -> Principal:
    principal: Principal = g.principal
    return principal


def get_current_family() -> Family:
    family = get_principal().family
    if family is None:
        raise ForbiddenError("caller has no family")
    return family


def get_current_parent() -> Parent:
    parent = get_principal().parent
    if parent is None:
        raise ForbiddenError("caller is not a parent")
    return parent


def get_current_child() -> Child:
    child = get_principal().child
    if child is None:
        raise ForbiddenError("caller is not a child")
    return child


def get_accessible_child(child_id: uuid.UUID) -> Child:
    """Return the child if the caller is that child or a parent in that child's family."""
    child = get_principal().child or db.session.get(Child, child_id)
    if child is None or child.id != child_id or child.family_id != get_current_family().id:
        raise NotFoundError(f"child {child_id} does not exist")
    return child


def get_record_owner(child_id: uuid.UUID | None, record_name: str) -> Child:
    """Return the child who owns a record. child_id is None if the record does not exist.

    The error is the same for a missing record as for another child's, and omits child_id.
    """
    if child_id:
        with suppress(NotFoundError):
            return get_accessible_child(child_id)
    raise NotFoundError(f"{record_name} does not exist")
