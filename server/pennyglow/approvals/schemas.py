from pennyglow.api.schemas import Schema
from pennyglow.chores.schemas import CompletionResponse


class ApprovalQueueResponse(Schema):
    completions: list[CompletionResponse]


class DecisionPage(Schema):
    decisions: list[CompletionResponse]
    next_cursor: str | None
