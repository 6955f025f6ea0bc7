import uuid
from datetime import date

from pennyglow.wellbeing.labels import RiskCategory
from pennyglow.wellbeing.models import Alert, AlertKind, Snapshot, SnapshotMood
from tests.factories.accounts import create_parent
from tests.support import save_record


def create_alert(child, **overrides):
    defaults = {
        "kind": AlertKind.URGENT_MESSAGE,
        "message_id": uuid.uuid4(),
        "excerpt": "some big kids said they will hurt me",
        "category": RiskCategory.BULLYING,
    }
    return save_record(Alert(family_id=child.family_id, child_id=child.id, **defaults | overrides))


def create_recipient(child):
    return create_parent(child.family)


def create_snapshot(child, **overrides):
    defaults = {
        "week_of": date(2027, 1, 4),
        "summary": "Talked to Compass on 2 days. The chats sounded calm.",
        "conversation_starter": "What made you laugh this week?",
        "mood": SnapshotMood.GOOD,
    }
    return save_record(Snapshot(child_id=child.id, **defaults | overrides))
