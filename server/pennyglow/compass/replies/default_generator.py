"""The reply generator that runs inside the server."""

from pennyglow.compass.classification.interface import MessageMood
from pennyglow.compass.replies.interface import (
    CompassActivity,
    Reply,
    ReplyGenerator,
    ReplyRequest,
)

REPLIES_BY_MOOD = {
    MessageMood.HAPPY: Reply(
        "That sounds like a good moment. What was the best bit?",
        activity=CompassActivity.SAVE_MEMORY,
    ),
    MessageMood.NEUTRAL: Reply(
        "Tell me more. What happened next?", quick_replies=("It was good", "It was tricky")
    ),
    MessageMood.SAD: Reply("That sounds hard. Do you want to say more about it?"),
    MessageMood.WORRIED: Reply(
        "That’s a big worry to carry. Want to try something that can help?",
        activity=CompassActivity.WORRY_PLAN,
    ),
    MessageMood.ANGRY: Reply(
        "It’s OK to feel cross. Slow breaths can help.", activity=CompassActivity.BREATHING
    ),
}


class DefaultReplyGenerator:
    def generate_reply(self, request: ReplyRequest) -> Reply:
        return REPLIES_BY_MOOD[request.classification.mood]


def create_default_reply_generator() -> ReplyGenerator:
    return DefaultReplyGenerator()
