"""A child's profile on a device: pairing with a code, and unlocking with the PIN."""

import math
import secrets
from datetime import timedelta

from sqlalchemy import delete, or_, select
from sqlalchemy.dialects.postgresql import insert

from pennyglow.accounts.consent import require_consent
from pennyglow.accounts.devices import issue_tokens, lock_devices, lock_paired_device, revoke_tokens
from pennyglow.accounts.errors import (
    InvalidPairingError,
    InvalidPinError,
    ProfileLockedError,
)
from pennyglow.accounts.models import Device, PairingCode
from pennyglow.accounts.schemas import (
    PairingClaimRequest,
    PairingClaimResponse,
    PairingCodeResponse,
    TokenResponse,
    UnlockRequest,
)
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.families.schemas import ChildSummary
from pennyglow.families.service import lock_child
from pennyglow.hashing import generate_six_digit_code, hash_password, hash_token, verify_password
from pennyglow.realtime.events import publish_change, publish_event

CODE_LIFETIME = timedelta(minutes=10)
LOCKOUT_DURATION = timedelta(minutes=15)
MAX_PIN_FAILURE_COUNT = 5


def create_pairing_code(child: Child) -> PairingCodeResponse:
    require_consent(child.family)
    lock_child(child.id)
    now = get_current_time()
    is_obsolete = or_(PairingCode.child_id == child.id, PairingCode.expires_at <= now)
    db.session.execute(delete(PairingCode).where(is_obsolete))
    expires_at = now + CODE_LIFETIME
    while True:  # Repeats only if another child's live code has the same digits.
        code = generate_six_digit_code()
        statement = insert(PairingCode).values(
            child_id=child.id, code_hash=hash_token(code), expires_at=expires_at
        )
        if db.session.scalar(statement.on_conflict_do_nothing().returning(PairingCode.child_id)):
            return PairingCodeResponse(code=code, expires_at=expires_at)


def claim_pairing_code(request: PairingClaimRequest) -> PairingClaimResponse:
    pairing_code = db.session.scalar(
        select(PairingCode)
        .filter_by(code_hash=hash_token(request.code))
        .where(PairingCode.expires_at > get_current_time())
        .where(PairingCode.failure_count < MAX_PIN_FAILURE_COUNT)
        .with_for_update()
    )
    is_match = verify_password(request.pin, pairing_code.child.pin_hash if pairing_code else None)
    if pairing_code is None or not is_match:
        if pairing_code:
            pairing_code.failure_count += 1
            db.session.commit()  # The count must outlast the refusal.
        raise InvalidPairingError("code and pin do not match a live pairing code")

    child = pairing_code.child
    require_consent(child.family)
    db.session.delete(pairing_code)
    device_secret = secrets.token_urlsafe(32)
    device = Device(child=child, name=request.device_name, secret_hash=hash_token(device_secret))
    tokens = issue_tokens(device)
    publish_change(child.family_id, "devices", child_id=child.id)
    publish_event(child.family_id, "device.paired", {"childId": child.id}, child_ids=[])
    return PairingClaimResponse(
        **tokens.model_dump(),
        device_secret=device_secret,
        child=ChildSummary.model_validate(child),
        country=child.family.country,
    )


def unlock_profile(request: UnlockRequest) -> TokenResponse:
    device, child = lock_paired_device(request.device_secret)
    require_consent(child.family)
    _require_no_lockout(device)
    if not verify_password(request.pin, child.pin_hash):
        _record_pin_failure(device)
        _require_no_lockout(device)
        raise InvalidPinError(f"pin does not match on device {device.id}")
    device.pin_failure_count = 0
    device.previous_refresh_token_hash = None
    return issue_tokens(device)


def reset_pin(child: Child, pin: str) -> None:
    """Replace the PIN. Each paired profile stays on its device and asks for the new one."""
    child.pin_hash = hash_password(pin)
    for device in lock_devices(child):
        device.pin_failure_count = 0
        device.locked_until = None
        revoke_tokens(device)


def _require_no_lockout(device: Device) -> None:
    now = get_current_time()
    if device.locked_until and device.locked_until > now:
        remaining_minutes = math.ceil((device.locked_until - now) / timedelta(minutes=1))
        raise ProfileLockedError(
            f"device {device.id} is locked until {device.locked_until}",
            details={"minutes": remaining_minutes},
        )


def _record_pin_failure(device: Device) -> None:
    device.pin_failure_count += 1
    if device.pin_failure_count >= MAX_PIN_FAILURE_COUNT:
        device.pin_failure_count = 0
        device.locked_until = get_current_time() + LOCKOUT_DURATION
    db.session.commit()  # The count must outlast the refusal.
