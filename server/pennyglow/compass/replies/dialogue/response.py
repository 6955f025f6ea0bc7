"""What a handler decides, before the next prompt is added."""

from dataclasses import dataclass

from pennyglow.compass.replies.dialogue.catalog import Intent, Thread
from pennyglow.compass.replies.dialogue.context import Context
from pennyglow.compass.replies.dialogue.routing import get_current_thread, route_intent
from pennyglow.compass.replies.interface import CompassActivity


@dataclass(frozen=True)
class Response:
    """statement answers the message. follow_up, or else a prompt of thread, comes after it."""

    statement: str
    thread: Thread | None = None
    activity: CompassActivity | None = None
    suggestions: tuple[str, ...] = ()
    follow_up: str = ""

    @property
    def needs_prompt(self) -> bool:
        return not self.follow_up and not self.statement.endswith("?")


def continue_thread(context: Context, statement: str) -> Response:
    if context.thread.is_series and context.pending_prompt and context.pending_prompt.choices:
        return Response(statement, suggestions=context.thread.suggestions)
    return Response(statement, get_current_thread(context))


def answer_intent(context: Context, intent: Intent) -> Response:
    statement = context.select_text(intent.replies)
    return Response(statement, route_intent(context, intent), intent.activity, intent.suggestions)


def get_menu(context: Context) -> tuple[str, ...]:
    is_serious = context.thread.is_difficult or context.message.is_watch or context.follows_alert
    return () if is_serious else context.catalog.phrases["menu"]
