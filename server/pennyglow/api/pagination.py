"""Keyset pagination, newest first, so that a page costs the same at any depth."""

import base64
import uuid
from datetime import datetime
from typing import Annotated, Any, TypeVar

from pydantic import Field
from sqlalchemy import Select, tuple_
from sqlalchemy.orm import InstrumentedAttribute

from pennyglow.api.errors import InvalidFieldError
from pennyglow.api.schemas import RequestSchema
from pennyglow.database import Base, db

PAGE_SIZE = 30
CARD_PAGE_SIZE = 10  # For tall cards, of which a screen shows about four.

Record = TypeVar("Record", bound=Base)


class PageQuery(RequestSchema):
    cursor: Annotated[str, Field(max_length=200)] | None = None


def fetch_page(
    statement: Select[Record],
    time_column: InstrumentedAttribute[Any],
    id_column: InstrumentedAttribute[uuid.UUID],
    cursor: str | None,
    page_size: int = PAGE_SIZE,
) -> tuple[list[Record], str | None]:
    """Return one page of records and the cursor of the next page, or None after the last."""
    if cursor:
        statement = statement.where(tuple_(time_column, id_column) < _decode_cursor(cursor))
    statement = statement.order_by(time_column.desc(), id_column.desc()).limit(page_size + 1)
    records = list(db.session.scalars(statement))
    if len(records) <= page_size:
        return records, None
    last_record = records[page_size - 1]
    position = f"{getattr(last_record, time_column.key)}|{getattr(last_record, id_column.key)}"
    return records[:page_size], base64.urlsafe_b64encode(position.encode()).decode()


def _decode_cursor(cursor: str) -> tuple[datetime, uuid.UUID]:
    try:
        timestamp, record_id = base64.urlsafe_b64decode(cursor).decode().split("|")
        return datetime.fromisoformat(timestamp), uuid.UUID(record_id)
    except ValueError as error:
        raise InvalidFieldError("cursor", "cursor is malformed") from error
