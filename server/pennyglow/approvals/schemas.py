from pennyglow.api.schemas import Schema
from pennyglow.business.schemas import BusinessApproval
from pennyglow.chores.schemas import CompletionResponse
from pennyglow.memories.schemas import PhotoApproval


class ApprovalQueueResponse(Schema):
    completions: list[CompletionResponse]
    photos: list[PhotoApproval]
    business_items: list[BusinessApproval]


class ApprovalCounts(Schema):
    chore_count: int
    photo_count: int
    booking_count: int
    card_count: int
    payment_count: int


class DecisionPage(Schema):
    decisions: list[CompletionResponse]
    next_cursor: str | None
