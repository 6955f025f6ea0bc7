"""Single-use codes sent by email.

For six-digit codes, requests and failures are also counted per address and purpose over a
window, so that asking for new codes, from any number of clients, yields no more guesses. A stranger
can use up such a limit, so a password reset has none: its code is too long to guess instead.
"""

import hmac
import math
import uuid
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pennyglow.accounts import emails
from pennyglow.accounts.errors import EmailCodeLimitError, InvalidEmailCodeError
from pennyglow.accounts.models import EmailCode, EmailCodePurpose, Invitation, Parent
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.hashing import generate_six_digit_code, hash_token
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.notifications.mail import Mailer
from pennyglow.services import get_service

CODE_LIFETIME = timedelta(minutes=30)
MAX_FAILURE_COUNT = 5
WINDOW_DURATION = timedelta(hours=24)
MAX_WINDOW_REQUEST_COUNT = 8
MAX_WINDOW_FAILURE_COUNT = 10
RESET_CODE_LENGTH = 12
MAX_RESET_EMAIL_COUNT = 3


def request_email_code(
    email: str, purpose: EmailCodePurpose, invitation: Invitation | None = None
) -> None:
    """Replace any earlier code. Does the same work whether or not email has an account."""
    email_code = _lock_or_create_email_code(email, purpose)
    _count_request(email_code)
    email_code.id = uuid.uuid4()  # The job of an earlier request then finds no row.
    email_code.code_hash = None
    email_code.failure_count = 0
    email_code.invitation = invitation
    email_code.expires_at = (
        invitation.expires_at if invitation else get_current_time() + CODE_LIFETIME
    )
    enqueue_job(send_email_code, email_code.id)


def request_reset_code(email: str) -> None:
    """Mail the address's live code, or a new one. No request is refused or ends a live code."""
    email_code = _lock_or_create_email_code(email, EmailCodePurpose.PASSWORD_RESET)
    now = get_current_time()
    if email_code.expires_at <= now:
        email_code.id = uuid.uuid4()
        email_code.expires_at = email_code.window_ends_at = now + CODE_LIFETIME
        email_code.window_request_count = 0
    if email_code.window_request_count < MAX_RESET_EMAIL_COUNT:
        email_code.window_request_count += 1
        enqueue_job(send_email_code, email_code.id)


def _derive_reset_code(email_code: EmailCode) -> str:
    """A keyed hash of the row's random id, so that it can be mailed again without being stored."""
    number = int(hash_token(f"password reset {email_code.id}"), 16)
    return str(number % 10**RESET_CODE_LENGTH).zfill(RESET_CODE_LENGTH)


def _lock_or_create_email_code(email: str, purpose: EmailCodePurpose) -> EmailCode:
    return db.session.scalars(
        insert(EmailCode)
        .values(email=email, purpose=purpose, expires_at=get_current_time())
        .on_conflict_do_update(index_elements=["email", "purpose"], set_={"email": email})
        .returning(EmailCode)
    ).one()


def _count_request(email_code: EmailCode) -> None:
    now = get_current_time()
    if email_code.window_ends_at <= now:
        email_code.window_ends_at = now + WINDOW_DURATION
        email_code.window_request_count = email_code.window_failure_count = 0
    if (
        email_code.window_request_count >= MAX_WINDOW_REQUEST_COUNT
        or email_code.window_failure_count >= MAX_WINDOW_FAILURE_COUNT
    ):
        raise EmailCodeLimitError(
            f"address accepts no {email_code.purpose} code until {email_code.window_ends_at}",
            details={"count": math.ceil((email_code.window_ends_at - now) / timedelta(hours=1))},
        )
    email_code.window_request_count += 1


@register_job
def send_email_code(email_code_id: uuid.UUID) -> None:
    email_code = db.session.get(EmailCode, email_code_id, with_for_update=True)
    if email_code and (message := _create_message(email_code)):
        get_service(Mailer).send_email(email_code.email, *message)


def _create_message(email_code: EmailCode) -> tuple[str, str] | None:
    """Return the subject and body, generating a code only if the address can use one."""
    parent = db.session.scalar(select(Parent).filter_by(auth_subject=email_code.email))
    match email_code.purpose:
        case EmailCodePurpose.SIGN_UP if parent:
            return emails.EXISTING_ACCOUNT
        case EmailCodePurpose.PASSWORD_RESET:
            return emails.render_reset_email(_derive_reset_code(email_code)) if parent else None
        case EmailCodePurpose.INVITATION if email_code.invitation is None:
            return None
        case EmailCodePurpose.INVITATION if parent and parent.family_id:
            return emails.EXISTING_FAMILY
    code = generate_six_digit_code()
    email_code.code_hash = hash_token(code)
    if email_code.invitation:
        return emails.render_invitation_email(email_code.invitation.family.name, code)
    return emails.render_code_email(email_code.purpose, code)


def consume_email_code(email: str, purpose: EmailCodePurpose, code: str) -> EmailCode:
    email_code = db.session.scalar(
        select(EmailCode)
        .filter_by(email=email, purpose=purpose)
        .where(EmailCode.expires_at > get_current_time())
        .where(EmailCode.failure_count < MAX_FAILURE_COUNT)
        .where(EmailCode.window_failure_count < MAX_WINDOW_FAILURE_COUNT)
        .with_for_update()
    )
    if email_code and hmac.compare_digest(email_code.code_hash or "", hash_token(code)):
        db.session.delete(email_code)
        return email_code
    if email_code:
        email_code.failure_count += 1
        email_code.window_failure_count += 1
        db.session.commit()  # The counts must outlast the refusal.
    raise InvalidEmailCodeError("code is incorrect, used or expired")


def consume_reset_code(email: str, code: str) -> None:
    email_code = db.session.scalar(
        select(EmailCode)
        .filter_by(email=email, purpose=EmailCodePurpose.PASSWORD_RESET)
        .where(EmailCode.expires_at > get_current_time())
        .with_for_update()
    )
    if email_code is None or not hmac.compare_digest(_derive_reset_code(email_code), code):
        raise InvalidEmailCodeError("code is incorrect, used or expired")
    db.session.delete(email_code)


@register_periodic_job(timedelta(hours=1))
def delete_expired_email_codes() -> None:
    now = get_current_time()
    db.session.execute(delete(Invitation).where(Invitation.expires_at <= now))
    db.session.execute(
        delete(EmailCode).where(EmailCode.expires_at <= now, EmailCode.window_ends_at <= now)
    )
