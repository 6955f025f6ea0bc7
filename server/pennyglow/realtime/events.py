"""Server events, published through Redis to every API process once the transaction commits."""

import uuid
from collections.abc import Mapping
from typing import Any, Literal

from flask import Response, g
from pydantic import BaseModel
from redis import Redis

from pennyglow.services import get_service
from pennyglow.settings import Settings
from pennyglow.transactions import run_after_commit

Topic = Literal[
    "approvals",
    "bank",
    "business",
    "celebrations",
    "chores",
    "compass",
    "devices",
    "family",
    "memories",
    "payday",
    "privacy",
    "streaks",
    "wellbeing",
]
"""A kind of data. Each query in the app lists the topics after whose change it refetches."""

DEVICE_REVOKED = "device.revoked"


class Event(BaseModel):
    family_id: uuid.UUID
    type: str
    data: dict[str, Any]
    to_parents: bool = True
    child_ids: list[uuid.UUID] | None = None  # None addresses every child in the family.
    excluded_device_id: uuid.UUID | None = None


def get_event_channel(settings: Settings) -> str:
    return f"{settings.redis_namespace}events"


def publish_event(
    family_id: uuid.UUID,
    event_type: str,
    data: Mapping[str, Any],
    *,
    child_ids: list[uuid.UUID] | None,
    to_parents: bool = True,
) -> None:
    """Send a named event. data holds ids and labels, never text that a child wrote."""
    _publish_after_commit(
        Event(
            family_id=family_id,
            type=event_type,
            data=dict(data),
            child_ids=child_ids,
            to_parents=to_parents,
        )
    )


def publish_change(
    family_id: uuid.UUID, *topics: Topic, child_id: uuid.UUID | None = None, to_parents: bool = True
) -> None:
    """Make child_id's devices (default: every child's), and parents' if to_parents, refetch topics.

    The calling device learns of the change from the Changed-Topics response header instead.
    """
    g.setdefault("changed_topics", set()).update(topics)
    principal = g.get("principal")
    _publish_after_commit(
        Event(
            family_id=family_id,
            type="data.changed",
            data={"topics": topics},
            child_ids=[child_id] if child_id else None,
            to_parents=to_parents,
            excluded_device_id=principal.device_id if principal else None,
        )
    )


def publish_device_revocation(family_id: uuid.UUID, device_id: uuid.UUID) -> None:
    publish_event(family_id, DEVICE_REVOKED, {"deviceId": str(device_id)}, child_ids=None)


def add_changed_topics_header(response: Response) -> Response:
    if topics := g.get("changed_topics"):
        response.headers["Changed-Topics"] = ",".join(sorted(topics))
    return response


def _publish_after_commit(event: Event) -> None:
    redis = get_service(Redis)
    channel = get_event_channel(get_service(Settings))
    run_after_commit(lambda: redis.publish(channel, event.model_dump_json()))
