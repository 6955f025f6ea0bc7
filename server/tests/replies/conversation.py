from random import Random

from pennyglow.compass.replies.default_generator import DefaultReplyGenerator
from pennyglow.compass.replies.dialogue.catalog import load_catalog
from pennyglow.compass.replies.interface import (
    MAX_RECENT_TURN_COUNT,
    MessageSender,
    Reply,
    ReplyRequest,
    Turn,
)
from pennyglow.wellbeing.labels import Classification, RiskLevel

CATALOG = load_catalog()
PROMPTS = [prompt for thread in CATALOG.threads.values() for prompt in thread.prompts]


class Conversation:
    """Passes the recent turns to a seeded generator, as the app does."""

    def __init__(self, previous_reply_text: str | None = None) -> None:
        self.generator = DefaultReplyGenerator(CATALOG, Random(0))
        self.turns = (
            [Turn(MessageSender.COMPASS, previous_reply_text)] if previous_reply_text else []
        )
        self.has_alert = False

    def build_request(self, text: str, risk_level: RiskLevel = RiskLevel.NONE) -> ReplyRequest:
        recent_turns = self.turns[-MAX_RECENT_TURN_COUNT:]
        return ReplyRequest(text, Classification(risk_level), recent_turns, self.has_alert)

    def send_message(self, text: str, risk_level: RiskLevel = RiskLevel.NONE) -> Reply:
        reply = self.generator.generate_reply(self.build_request(text, risk_level))
        self.turns += [Turn(MessageSender.CHILD, text), Turn(MessageSender.COMPASS, reply.text)]
        return reply
