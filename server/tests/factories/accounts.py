import uuid

from pennyglow.accounts.models import Device, Parent
from pennyglow.hashing import hash_password
from tests.support import save_record

PASSWORD = "correct horse battery"


def create_parent(family, **overrides):
    defaults = {
        "family_id": family.id if family else None,
        "auth_subject": f"{uuid.uuid4().hex}@example.com",
        "password_hash": hash_password(PASSWORD),
        "display_name": "Ada",
    }
    return save_record(Parent(**defaults | overrides))


def create_device(child):
    return save_record(Device(child=child, name="Tablet"))
