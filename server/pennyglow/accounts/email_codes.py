"""Single-use six-digit codes sent by email."""

import hmac
import uuid
from datetime import timedelta

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from pennyglow.accounts import emails
from pennyglow.accounts.errors import InvalidEmailCodeError
from pennyglow.accounts.models import EmailCode, EmailCodePurpose, Parent
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.hashing import generate_six_digit_code, hash_token
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.notifications.mail import Mailer
from pennyglow.services import get_service

CODE_LIFETIME = timedelta(minutes=30)
MAX_FAILURE_COUNT = 5


def request_email_code(email: str, purpose: EmailCodePurpose) -> None:
    """Replace any earlier code. Does the same work whether or not email has an account."""
    values = {
        "id": uuid.uuid4(),
        "code_hash": None,
        "failure_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    email_code_id = db.session.execute(
        insert(EmailCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(index_elements=["email", "purpose"], set_=values)
        .returning(EmailCode.id)
    ).scalar_one()
    enqueue_job(send_email_code, email_code_id)


@register_job
def send_email_code(email_code_id: uuid.UUID) -> None:
    email_code = db.session.get(EmailCode, email_code_id, with_for_update=True)
    if email_code is None:
        return
    has_account = db.session.scalar(select(Parent.id).filter_by(auth_subject=email_code.email))
    if email_code.purpose is EmailCodePurpose.SIGN_UP and has_account:
        subject, body = emails.EXISTING_ACCOUNT
    else:
        code = generate_six_digit_code()
        email_code.code_hash = hash_token(code)
        subject, body = emails.render_code_email(email_code.purpose, code)
    get_service(Mailer).send_email(email_code.email, subject, body)


def consume_email_code(email: str, purpose: EmailCodePurpose, code: str) -> None:
    email_code = db.session.scalar(
        select(EmailCode)
        .filter_by(email=email, purpose=purpose)
        .where(EmailCode.expires_at > get_current_time())
        .where(EmailCode.failure_count < MAX_FAILURE_COUNT)
        .with_for_update()
    )
    if email_code and hmac.compare_digest(email_code.code_hash or "", hash_token(code)):
        db.session.delete(email_code)
        return
    if email_code:
        email_code.failure_count += 1
        db.session.commit()  # The count must outlast the refusal.
    raise InvalidEmailCodeError("code is incorrect, used or expired")


@register_periodic_job(timedelta(hours=1))
def delete_expired_email_codes() -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time()))
