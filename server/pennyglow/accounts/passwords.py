"""Changing a parent's password, with the current one or with an emailed code."""

import uuid

from pennyglow.accounts import emails
from pennyglow.accounts.devices import remove_devices
from pennyglow.accounts.email_codes import consume_email_code
from pennyglow.accounts.errors import InvalidEmailCodeError
from pennyglow.accounts.models import EmailCodePurpose, Parent
from pennyglow.accounts.schemas import PasswordChangeRequest, PasswordResetRequest, SignInResponse
from pennyglow.accounts.service import create_parent_device, find_parent, require_password
from pennyglow.database import db
from pennyglow.hashing import hash_password
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.notifications.mail import Mailer
from pennyglow.services import get_service


def reset_password(request: PasswordResetRequest) -> SignInResponse:
    consume_email_code(request.email, EmailCodePurpose.PASSWORD_RESET, request.code)
    parent = find_parent(request.email)
    if parent is None:
        raise InvalidEmailCodeError("account was deleted after the code was sent")
    _replace_password(parent, request.password, current_device_id=None)
    return create_parent_device(parent, request.device_name)


def change_password(parent: Parent, request: PasswordChangeRequest, device_id: uuid.UUID) -> None:
    require_password(parent, request.password)
    _replace_password(parent, request.new_password, current_device_id=device_id)


def _replace_password(parent: Parent, password: str, current_device_id: uuid.UUID | None) -> None:
    parent.password_hash = hash_password(password)
    remove_devices(parent, excluded_device_id=current_device_id)
    enqueue_job(send_password_change_notice, parent.id)


@register_job
def send_password_change_notice(parent_id: uuid.UUID) -> None:
    if parent := db.session.get(Parent, parent_id):
        get_service(Mailer).send_email(parent.auth_subject, *emails.PASSWORD_CHANGED)
