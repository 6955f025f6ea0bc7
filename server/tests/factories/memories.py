from pennyglow.clock import get_current_time
from pennyglow.media.models import PhotoContext
from pennyglow.memories.models import MemoryEntry, MemoryKind
from tests.factories.media import create_photo
from tests.support import create_id, save_record

SEALED_TEXT = "pg1.0a1b2c3d." + "Q" * 60


def create_memory(child, **overrides):
    """An entry with a pending photo, unless overrides has photo=None."""
    defaults = {
        "child_id": child.id,
        "kind": MemoryKind.GRATITUDE,
        "text": "Gran taught me to make pancakes",
        "date": child.family.today,
    }
    if "photo" not in overrides:
        defaults["photo"] = create_photo(
            child, context=PhotoContext.MEMORY, attached_at=get_current_time()
        )
    return save_record(MemoryEntry(**defaults | overrides))


def post_memory(client, **overrides):
    body = {"id": create_id(), "kind": "moment", "date": "2027-01-11", "text": "I scored a goal"}
    return client.post("/memories", json=body | overrides)
