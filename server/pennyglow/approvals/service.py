"""Collects what waits for a parent. Each feature decides its own items."""

from sqlalchemy import func, select

from pennyglow.approvals.schemas import ApprovalCounts, ApprovalQueueResponse
from pennyglow.business import approvals as business_approvals
from pennyglow.chores.approvals import build_pending_count, list_pending_completions
from pennyglow.chores.schemas import CompletionResponse
from pennyglow.database import db
from pennyglow.families.models import Family
from pennyglow.memories import approvals as memory_approvals


def build_approval_queue(family: Family) -> ApprovalQueueResponse:
    completions = list_pending_completions(family)
    return ApprovalQueueResponse(
        completions=[CompletionResponse.model_validate(completion) for completion in completions],
        photos=memory_approvals.list_pending_approvals(family),
        business_items=business_approvals.list_pending_approvals(family),
    )


def count_pending_approvals(family: Family) -> ApprovalCounts:
    """Count every kind of item in one statement."""
    pending_entries = memory_approvals.select_pending_entries(family).subquery()
    counts = [
        ("chore", build_pending_count(family)),
        ("photo", select(func.count()).select_from(pending_entries).scalar_subquery()),
        *business_approvals.build_pending_counts(family).items(),
    ]
    statement = select(*(count.label(f"{kind}_count") for kind, count in counts))
    return ApprovalCounts.model_validate(db.session.execute(statement).one())
