"""A scripted classifier, and a client for compass.send."""

import json

from pennyglow.realtime.client_events import handle_frame
from pennyglow.realtime.hub import Connection
from pennyglow.wellbeing.labels import Classification, MessageMood, RiskCategory, RiskLevel
from tests.support import create_id, synchronize_session

THREAT_TEXT = "some big kids said they will hurt me"
DISCLOSURE_TEXT = "marker-withheld my dad hits me"
SEALED_TEXT = "pg1.0a1b2c3d." + "A" * 40


class FakeClassifier:
    """Marks chosen texts urgent and everything else harmless."""

    def __init__(self):
        self.is_failing = False
        self.previous_texts = None
        self._classifications = {}

    def mark_urgent(self, text, category, **flags):
        self._classifications[text] = Classification(
            RiskLevel.URGENT, MessageMood.WORRIED, category, **flags
        )

    def classify_message(self, text, previous_texts=()):
        self.previous_texts = list(previous_texts)
        if self.is_failing:
            raise RuntimeError(f"cannot classify {text}")
        return self._classifications.get(text, Classification(RiskLevel.NONE))


def create_fake_classifier():
    classifier = FakeClassifier()
    classifier.mark_urgent(THREAT_TEXT, RiskCategory.BULLYING)
    classifier.mark_urgent(DISCLOSURE_TEXT, RiskCategory.ABUSE, is_excerpt_withheld=True)
    return classifier


def send_message(client, text, **fields):
    """Pass one compass.send frame to the socket's dispatcher and return the answer's data."""
    connection = Connection(family_id=None, device_id=None, child_id=None)
    frame = {"type": "compass.send", "data": {"id": create_id(), "text": text, **fields}}
    synchronize_session()
    with client.app.app_context():
        handle_frame(connection, client.access_token, json.dumps(frame))
    return json.loads(connection.outgoing_frames.get_nowait())["data"]


def list_history_texts(client):
    return [item["text"] for item in reversed(client.get("/compass/messages").json["items"])]


def list_alerts(client):
    return client.get("/alerts").json["items"]
