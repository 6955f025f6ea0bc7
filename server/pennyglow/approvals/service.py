"""Collects what waits for a parent. Each feature decides its own items."""

from pennyglow.approvals.schemas import ApprovalQueueResponse
from pennyglow.chores.decisions import list_pending_completions
from pennyglow.families.models import Family


def build_approval_queue(family: Family) -> ApprovalQueueResponse:
    return ApprovalQueueResponse.model_validate({"completions": list_pending_completions(family)})
