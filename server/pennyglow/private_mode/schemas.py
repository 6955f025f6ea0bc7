import uuid
from typing import Annotated, Literal

from pydantic import Field

from pennyglow.accounts.schemas import PasswordRequest
from pennyglow.api.schemas import RequestSchema, Schema
from pennyglow.families.sealed_text import SealedText

# 40 envelopes of the greatest length stay within the limit on a request body.
BATCH_SIZE = 40

RecordKind = Literal["memory", "message"]


class EnableRequest(RequestSchema):
    key_id: Annotated[str, Field(pattern="^[0-9a-f]{8}$", examples=["0a0b0c0d"])]


class ReplaceKeyRequest(EnableRequest, PasswordRequest):
    pass


class SealedRecord(RequestSchema):
    id: uuid.UUID
    kind: RecordKind
    sealed_text: SealedText


class SealedBatchRequest(RequestSchema):
    records: Annotated[list[SealedRecord], Field(max_length=BATCH_SIZE)]


class PlaintextRecord(Schema):
    id: uuid.UUID
    kind: RecordKind
    text: str


class PlaintextBatchResponse(Schema):
    records: list[PlaintextRecord]


class PrivateModeProgress(Schema):
    plaintext_count: int
