"""Side effects that must happen only if the current database transaction commits."""

from collections.abc import Callable

import structlog
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from pennyglow.database import db

logger = structlog.get_logger()


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call callback after the commit. It must not use the session, and may be lost in a crash."""
    db.session.connection()  # Begins the transaction, so that a rollback discards the callback.
    db.session.info.setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_commit_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("commit_callbacks", []):
        try:
            callback()
        except Exception:
            # The write is durable, so the request must still succeed.
            logger.exception("commit_callback_failed")


@event.listens_for(Session, "after_soft_rollback")
def _discard_commit_callbacks(session: Session, _transaction: SessionTransaction) -> None:
    session.info.pop("commit_callbacks", None)
