"""What a handler decides, before the next prompt is added."""

from dataclasses import dataclass

from pennyglow.compass.replies.dialogue.catalog import Thread
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.routing import get_current_thread
from pennyglow.compass.replies.interface import CompassActivity


@dataclass(frozen=True)
class Response:
    """statement answers the message. thread, if set, supplies the prompt that follows it."""

    statement: str
    thread: Thread | None = None
    activity: CompassActivity | None = None
    suggestions: tuple[str, ...] = ()
    has_prompt: bool = True


def continue_thread(context: Context, statement: str) -> Response:
    if context.thread.is_series and context.pending_prompt and context.pending_prompt.choices:
        return Response(statement, suggestions=context.thread.suggestions)
    return Response(statement, get_current_thread(context))
