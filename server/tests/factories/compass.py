from pennyglow.compass.conversations import continue_conversation
from pennyglow.compass.models import CompassMessage
from pennyglow.compass.replies.interface import MessageSender
from pennyglow.wellbeing.labels import MessageMood, RiskLevel
from tests.support import save_record


def create_compass_message(child, **overrides):
    defaults = {
        "sender": MessageSender.CHILD,
        "text": "we played tag",
        "risk_level": RiskLevel.NONE,
        "mood": MessageMood.NEUTRAL,
    }
    conversation = continue_conversation(child.id)
    return save_record(
        CompassMessage(child_id=child.id, conversation=conversation, **defaults | overrides)
    )


def create_compass_reply(child, **overrides):
    defaults = {"sender": MessageSender.COMPASS, "text": "Who won?", "mood": None}
    return create_compass_message(child, **defaults | overrides)
