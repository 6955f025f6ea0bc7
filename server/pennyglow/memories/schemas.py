import datetime
import uuid
from typing import Annotated, Self

from pydantic import model_validator

from pennyglow.api.schemas import RequestSchema, Schema, limit_text
from pennyglow.families.sealed_text import SealedText
from pennyglow.media.schemas import PhotoSummary
from pennyglow.memories.models import MemoryKind

MAX_TEXT_LENGTH = 500


class NewMemoryRequest(RequestSchema):
    id: uuid.UUID
    kind: MemoryKind
    date: datetime.date
    text: Annotated[str, limit_text(MAX_TEXT_LENGTH)] | None = None
    sealed_text: SealedText | None = None
    photo_id: uuid.UUID | None = None

    @model_validator(mode="after")
    def require_one_text_form(self) -> Self:
        if (self.text is None) == (self.sealed_text is None):
            raise ValueError("exactly one of text and sealedText is required")
        return self


class RandomMemoryQuery(RequestSchema):
    excluded_id: uuid.UUID | None = None


class MemoryResponse(Schema):
    id: uuid.UUID
    kind: MemoryKind
    date: datetime.date
    text: str | None
    sealed_text: str | None
    photo: PhotoSummary | None
    photo_note: str | None


class MemoryPage(Schema):
    items: list[MemoryResponse]
    next_cursor: str | None
    total_count: int | None  # Only the first page has it.


class PhotoApproval(Schema):
    """An entry's photo as a parent sees it, without the entry's text. id is the entry's."""

    id: uuid.UUID
    child_id: uuid.UUID
    date: datetime.date
    created_at: datetime.datetime
    photo: PhotoSummary
