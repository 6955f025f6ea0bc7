"""Deleting a child or a family. Foreign keys cascade to every row; a job deletes the files."""

from sqlalchemy import delete

from pennyglow.accounts.devices import remove_devices
from pennyglow.accounts.models import EmailCode
from pennyglow.accounts.service import list_parents
from pennyglow.database import db
from pennyglow.families.listeners import notify_child_deleted
from pennyglow.families.models import Child, Family
from pennyglow.families.service import lock_child, lock_family
from pennyglow.media.service import delete_child_files
from pennyglow.realtime.events import publish_change
from pennyglow.streaks.days import close_family_days


def delete_child(child: Child) -> None:
    family = child.family
    close_family_days(family)  # Siblings take over this child's turns, from today only.
    _remove_devices_and_files(child)
    db.session.execute(delete(Child).filter_by(id=child.id))
    db.session.expire(family, ["children"])
    notify_child_deleted(family)
    publish_change(family.id, "family")


def delete_family(family: Family) -> None:
    lock_family(family)
    for child in family.children:
        _remove_devices_and_files(child)
    for parent in list_parents(family.id):
        remove_devices(parent)
        db.session.execute(delete(EmailCode).filter_by(email=parent.auth_subject))
    # The children go first, so that deleting a parent has no history left to update.
    db.session.execute(delete(Child).filter_by(family_id=family.id))
    db.session.execute(delete(Family).filter_by(id=family.id))


def _remove_devices_and_files(child: Child) -> None:
    remove_devices(lock_child(child.id))
    delete_child_files(child.id)
