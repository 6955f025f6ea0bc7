"""Dispatch of the frames that the app sends: {"type": ..., "data": {...}}."""

from collections.abc import Callable
from typing import Any

import structlog
from flask import g
from pydantic import BaseModel, ValidationError

from pennyglow.api.errors import (
    DEPENDENCY_ERRORS,
    ApiError,
    InvalidFieldError,
    convert_dependency_error,
)
from pennyglow.api.principal import authenticate_token
from pennyglow.database import db
from pennyglow.realtime.hub import Connection

ClientEventHandler = Callable[[dict[str, Any]], tuple[str, dict[str, Any]]]
"""Takes a frame's data and returns the type and data of the answer, sent after the commit."""

logger = structlog.get_logger()
_handlers: dict[str, ClientEventHandler] = {}


class ClientFrame(BaseModel):
    type: str
    data: dict[str, Any] = {}


def register_client_event(event_type: str) -> Callable[[ClientEventHandler], ClientEventHandler]:
    """Register a handler. Like a view, it runs as one transaction and can read the principal."""
    return lambda handler: _handlers.setdefault(event_type, handler)


def handle_frame(connection: Connection, access_token: str, raw_frame: str | bytes) -> None:
    """Answer one frame. A refusal is an error event that echoes the frame's data.id."""
    frame = ClientFrame(type="")
    try:
        frame = ClientFrame.model_validate_json(raw_frame)
        connection.send_event(*_run_handler(frame, access_token))
    except Exception as error:
        response = _convert_error(error).response.model_dump()
        frame_id = frame.data.get("id")
        response["id"] = frame_id if isinstance(frame_id, str) else None
        connection.send_event("error", response)


def _run_handler(frame: ClientFrame, access_token: str) -> tuple[str, dict[str, Any]]:
    if frame.type == "ping":
        return "pong", {}
    if frame.type not in _handlers:
        raise InvalidFieldError("type", "unknown event type")
    g.principal = authenticate_token(access_token)
    answer = _handlers[frame.type](frame.data)
    db.session.commit()
    return answer


def _convert_error(error: Exception) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        first_error = error.errors()[0]
        return InvalidFieldError(".".join(map(str, first_error["loc"])), first_error["msg"])
    if isinstance(error, DEPENDENCY_ERRORS):
        return convert_dependency_error(error)
    logger.exception("client_event_failed")
    return ApiError("client event handler failed")
