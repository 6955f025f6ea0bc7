"""Limits on password guessing that hold for any number of client addresses.

Sign-in is counted per email address, and confirmations inside the app per device, so that neither
a stranger nor a child with a shared tablet can lock a parent's own phone.
"""

import math
import uuid
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from pennyglow.accounts.errors import PasswordAttemptLimitError
from pennyglow.accounts.models import PasswordAttempt
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.hashing import hash_token, verify_password
from pennyglow.jobs.worker import register_periodic_job

MAX_ATTEMPT_COUNT = 10
WINDOW_DURATION = timedelta(minutes=30)

Subject = str | uuid.UUID  # An email address or a device id.


def verify_password_attempt(subject: Subject, password: str, password_hash: str | None) -> bool:
    """Compare password with password_hash, unless subject has no attempt left. Commits."""
    _count_attempt(subject)
    is_match = verify_password(password, password_hash)
    if is_match:
        clear_password_attempts(subject)
        db.session.commit()  # The request may still be refused for another reason.
    return is_match


def clear_password_attempts(subject: Subject) -> None:
    db.session.execute(delete(PasswordAttempt).filter_by(subject_hash=hash_token(str(subject))))


def _count_attempt(subject: Subject) -> None:
    """Count before the comparison, so that simultaneous requests get no extra attempts."""
    now = get_current_time()
    new_window = {"attempt_count": 1, "window_ends_at": now + WINDOW_DURATION}
    is_open = PasswordAttempt.window_ends_at > now
    attempt_count, window_ends_at = db.session.execute(
        insert(PasswordAttempt)
        .values(subject_hash=hash_token(str(subject)), **new_window)
        .on_conflict_do_update(
            index_elements=["subject_hash"],
            set_={
                "attempt_count": case((is_open, PasswordAttempt.attempt_count + 1), else_=1),
                "window_ends_at": case(
                    (is_open, PasswordAttempt.window_ends_at), else_=new_window["window_ends_at"]
                ),
            },
        )
        .returning(PasswordAttempt.attempt_count, PasswordAttempt.window_ends_at)
    ).one()
    db.session.commit()  # The count must outlast a refusal.
    if attempt_count > MAX_ATTEMPT_COUNT:
        raise PasswordAttemptLimitError(
            f"no password attempt is left until {window_ends_at}",
            details={"minutes": math.ceil((window_ends_at - now) / timedelta(minutes=1))},
        )


@register_periodic_job(timedelta(hours=1))
def delete_expired_password_attempts() -> None:
    is_expired = PasswordAttempt.window_ends_at <= get_current_time()
    db.session.execute(delete(PasswordAttempt).where(is_expired))
