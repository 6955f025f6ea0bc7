from pennyglow.celebrations.models import Celebration, CelebrationKind
from tests.support import save_record


def create_celebration(child, **overrides):
    defaults = {"kind": CelebrationKind.APPROVAL, "title": "Feed the cat", "token_count": 10}
    return save_record(Celebration(child_id=child.id, **defaults | overrides))
