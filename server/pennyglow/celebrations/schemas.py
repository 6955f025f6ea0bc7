import uuid
from typing import Annotated

from pydantic import Field

from pennyglow.api.schemas import RequestSchema, Schema
from pennyglow.celebrations.models import CelebrationKind

MAX_LISTED_CELEBRATION_COUNT = 500


class CelebrationResponse(Schema):
    id: uuid.UUID
    kind: CelebrationKind
    title: str | None
    note: str | None
    token_count: int | None
    amount: int | None
    saved_amount: int | None
    streak_length: int | None


class CelebrationGroup(Schema):
    """Celebrations that play as one. A group of several is a merged celebration."""

    celebrations: list[CelebrationResponse]


class UnseenCelebrationsResponse(Schema):
    groups: list[CelebrationGroup]


class SeenCelebrationsRequest(RequestSchema):
    celebration_ids: Annotated[
        list[uuid.UUID], Field(min_length=1, max_length=MAX_LISTED_CELEBRATION_COUNT)
    ]
