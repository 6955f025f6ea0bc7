"""Changing a parent's password, with the current one or with an emailed code."""

import uuid

from pennyglow.accounts import emails
from pennyglow.accounts.devices import remove_devices
from pennyglow.accounts.email_codes import consume_reset_code
from pennyglow.accounts.errors import InvalidEmailCodeError
from pennyglow.accounts.models import Parent
from pennyglow.accounts.password_attempts import clear_password_attempts
from pennyglow.accounts.schemas import PasswordResetRequest, SignInResponse
from pennyglow.accounts.service import create_parent_device, find_parent
from pennyglow.database import db
from pennyglow.hashing import hash_password
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.notifications.mail import Mailer
from pennyglow.services import get_service


def reset_password(request: PasswordResetRequest) -> SignInResponse:
    consume_reset_code(request.email, request.code)
    parent = find_parent(request.email)
    if parent is None:
        raise InvalidEmailCodeError("account was deleted after the code was sent")
    replace_password(parent, request.password, current_device_id=None)
    return create_parent_device(parent, request.device_name)


def replace_password(parent: Parent, password: str, current_device_id: uuid.UUID | None) -> None:
    parent.password_hash = hash_password(password)
    clear_password_attempts(parent.auth_subject)
    remove_devices(parent, excluded_device_id=current_device_id)
    enqueue_job(send_password_change_notice, parent.id)


@register_job
def send_password_change_notice(parent_id: uuid.UUID) -> None:
    if parent := db.session.get(Parent, parent_id):
        get_service(Mailer).send_email(parent.auth_subject, *emails.PASSWORD_CHANGED)
