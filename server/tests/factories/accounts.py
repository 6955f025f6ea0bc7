import re
import uuid
from datetime import timedelta

from pennyglow.accounts.models import Device, Invitation, Parent, ParentRole
from pennyglow.clock import get_current_time
from pennyglow.hashing import hash_password
from tests.support import run_due_jobs, save_record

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


def create_coparent(child):
    return create_parent(child.family, role=ParentRole.COPARENT, display_name="Ben")


def create_invitation(child):
    expires_at = get_current_time() + timedelta(days=7)
    return save_record(
        Invitation(family_id=child.family_id, email="ben@example.com", expires_at=expires_at)
    )


def read_reset_code(mailer):
    run_due_jobs()
    return re.search(r"\d{4} \d{4} \d{4}", mailer.messages[-1]["body"]).group()
