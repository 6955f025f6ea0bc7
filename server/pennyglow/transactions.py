"""Side effects that must happen only if the current database transaction commits."""

import time
from collections.abc import Callable

import structlog
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from pennyglow.database import db

CALLBACK_TIMEOUT_SECONDS = 1

logger = structlog.get_logger()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call callback after the commit. It must not use the session, and may be lost in a crash."""
    db.session.connection()  # Begins the transaction, so that a rollback discards the callback.
    db.session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    deadline = time.monotonic() + CALLBACK_TIMEOUT_SECONDS
    for callback in session.info.pop("commit_callbacks", []):
        try:
            callback()
        except Exception as error:
            # The write is durable, so the request must still succeed.
            logger.error("commit_callback_failed", error=repr(error))
            # While Redis is unresponsive, each further callback would wait for its own timeout.
            if time.monotonic() > deadline:
                return


@event.listens_for(Session, "after_soft_rollback")
def _discard_commit_callbacks(session: Session, _transaction: SessionTransaction) -> None:
    session.info.pop("commit_callbacks", None)
