"""Retried requests. The client generates the id of the record that a request creates."""

import uuid
from collections.abc import Callable
from typing import TypeVar

from sqlalchemy import func, select

from pennyglow.api.errors import NotFoundError
from pennyglow.database import Base, db

Record = TypeVar("Record", bound=Base)


def find_replayed_record(
    model: type[Record], record_id: uuid.UUID, is_owned: Callable[[Record], bool]
) -> Record | None:
    """Return the record that an earlier attempt of this request created, if there was one.

    Concurrent attempts with the same record_id wait here until the first one has finished.
    """
    lock_key = int.from_bytes(record_id.bytes[:8], signed=True)
    db.session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    record = db.session.get(model, record_id)
    if record is not None and not is_owned(record):
        raise NotFoundError(f"{model.__name__} {record_id} does not exist")
    return record
