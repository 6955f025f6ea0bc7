"""Issuing, rotating and revoking the tokens of a device."""

import secrets
import uuid

from flask_jwt_extended import create_access_token
from sqlalchemy import ColumnElement, Select, or_, select, union_all
from sqlalchemy.orm import joinedload

from pennyglow.accounts.errors import DeviceRemovedError
from pennyglow.accounts.models import Device, Parent, ParentRole
from pennyglow.accounts.schemas import DeviceSummary, TokenResponse
from pennyglow.api.errors import NotFoundError, UnauthenticatedError
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.hashing import hash_token
from pennyglow.realtime.events import publish_change, publish_device_revocation


def issue_tokens(device: Device) -> TokenResponse:
    refresh_token = secrets.token_urlsafe(32)
    device.refresh_token_hash = hash_token(refresh_token)
    db.session.add(device)
    db.session.flush()
    access_token = create_access_token(
        str(device.id), additional_claims={"version": device.token_version}
    )
    return TokenResponse(access_token=access_token, refresh_token=refresh_token)


def rotate_tokens(refresh_token: str, device_secret: str | None) -> TokenResponse:
    """Exchange refresh_token, which stays valid until its successor is used.

    device_secret lets a refusal tell a child's device whether its profile still exists.
    """
    token_hash = hash_token(refresh_token)
    is_match = _match_refresh_token(token_hash)
    device = db.session.scalar(select(Device).where(is_match).with_for_update())
    if device is None:
        if device_secret:
            lock_paired_device(device_secret)
        raise UnauthenticatedError("refresh token is unknown or revoked")
    device.previous_refresh_token_hash = token_hash
    return issue_tokens(device)


def sign_out_device(token: str) -> None:
    """Remove the device whose refresh token or device secret is token, if it still exists."""
    token_hash = hash_token(token)
    is_match = or_(_match_refresh_token(token_hash), Device.secret_hash == token_hash)
    if device := db.session.scalar(select(Device).where(is_match).with_for_update()):
        remove_device(device)


def lock_paired_device(device_secret: str) -> tuple[Device, Child]:
    device = db.session.scalar(
        select(Device).filter_by(secret_hash=hash_token(device_secret)).with_for_update()
    )
    if device is None or device.child is None:
        raise DeviceRemovedError("device secret is unknown")
    return device, device.child


def revoke_tokens(device: Device) -> None:
    """End the device's tokens and sockets. A child's profile can still be unlocked with the PIN."""
    device.token_version += 1
    device.refresh_token_hash = device.previous_refresh_token_hash = None
    user = device.parent or device.child
    if user and user.family_id:
        publish_device_revocation(user.family_id, device.id)
        publish_change(user.family_id, "devices")


def remove_device(device: Device) -> None:
    revoke_tokens(device)
    db.session.delete(device)


def lock_devices(user: Parent | Child) -> list[Device]:
    user_id_column = Device.child_id if isinstance(user, Child) else Device.parent_id
    statement = select(Device).where(user_id_column == user.id).order_by(Device.id)
    return list(db.session.scalars(statement.with_for_update()))


def remove_devices(user: Parent | Child, *, excluded_device_id: uuid.UUID | None = None) -> None:
    for device in lock_devices(user):
        if device.id != excluded_device_id:
            remove_device(device)


def list_managed_devices(parent: Parent) -> list[DeviceSummary]:
    statement = _select_managed_devices(parent).order_by(Device.paired_at.desc())
    statement = statement.options(joinedload(Device.parent), joinedload(Device.child))
    return [
        DeviceSummary(
            id=device.id,
            name=device.name,
            paired_at=device.paired_at,
            user_name=device.user_name,
            avatar=device.child.avatar if device.child else None,
        )
        for device in db.session.scalars(statement)
    ]


def remove_managed_device(parent: Parent, device_id: uuid.UUID) -> None:
    statement = _select_managed_devices(parent).where(Device.id == device_id)
    device = db.session.scalar(statement.with_for_update())
    if device is None:
        raise NotFoundError(f"device {device_id} does not exist")
    remove_device(device)


def _match_refresh_token(token_hash: str) -> ColumnElement[bool]:
    return or_(
        Device.refresh_token_hash == token_hash, Device.previous_refresh_token_hash == token_hash
    )


def _select_managed_devices(parent: Parent) -> Select[Device]:
    """The owner manages every device of the family; a co-parent, their own and the children's."""
    parent_ids = select(Parent.id).filter_by(family_id=parent.family_id)
    if parent.role is ParentRole.COPARENT:
        parent_ids = parent_ids.filter_by(id=parent.id)
    child_ids = select(Child.id).filter_by(family_id=parent.family_id)
    device_ids = union_all(
        select(Device.id).where(Device.parent_id.in_(parent_ids)),
        select(Device.id).where(Device.child_id.in_(child_ids)),
    )
    return select(Device).where(Device.id.in_(device_ids))
