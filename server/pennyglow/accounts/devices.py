"""Issuing, rotating and revoking the tokens of a device."""

import secrets

from flask_jwt_extended import create_access_token
from sqlalchemy import or_, select

from pennyglow.accounts.errors import DeviceRemovedError
from pennyglow.accounts.models import Device
from pennyglow.accounts.schemas import TokenResponse
from pennyglow.api.errors import UnauthenticatedError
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
    is_match = or_(
        Device.refresh_token_hash == token_hash, Device.previous_refresh_token_hash == token_hash
    )
    device = db.session.scalar(select(Device).where(is_match).with_for_update())
    if device is None:
        if device_secret:
            lock_paired_device(device_secret)
        raise UnauthenticatedError("refresh token is unknown or revoked")
    device.previous_refresh_token_hash = token_hash
    return issue_tokens(device)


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
