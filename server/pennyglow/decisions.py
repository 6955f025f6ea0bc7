"""What a parent's decisions on chores, photos and business records have in common."""

import uuid
from typing import Annotated

from pennyglow.accounts.models import Parent
from pennyglow.api.errors import ApiError
from pennyglow.api.schemas import RequestSchema, limit_text
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.realtime.events import publish_event

REMOVED_PARENT_NAME = "A parent"


class DecisionRequest(RequestSchema):
    note: Annotated[str, limit_text(200, min_length=0)] = ""


class AlreadyDecidedError(ApiError):
    """details holds the deciding parent's name and the state, "approved" or "rejected"."""

    code = "already_decided"


def create_already_decided_error(
    record_id: uuid.UUID, state: str, decider_id: uuid.UUID | None
) -> AlreadyDecidedError:
    decider = db.session.get(Parent, decider_id) if decider_id else None
    return AlreadyDecidedError(
        f"record {record_id} is already {state}",
        details={"name": decider.display_name if decider else REMOVED_PARENT_NAME, "state": state},
    )


def publish_decision(child: Child, kind: str, record_id: uuid.UUID, state: str) -> None:
    data = {"kind": kind, "id": str(record_id), "state": state}
    publish_event(child.family_id, "approval.decided", data, child_ids=[child.id])
