"""File deletion, which runs as jobs so that it survives a crash after the commit."""

import uuid
from datetime import timedelta

from sqlalchemy import delete, select

from pennyglow.api.idempotency import find_replayed_record
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.jobs.outbox import enqueue_job, register_job
from pennyglow.jobs.worker import register_periodic_job
from pennyglow.media.models import Photo, PhotoState
from pennyglow.media.storage import MediaStorage
from pennyglow.services import get_service

UNATTACHED_PHOTO_LIFETIME = timedelta(days=1)


@register_job
def delete_photo_files(child_id: uuid.UUID, photo_id: uuid.UUID) -> None:
    # This waits for an upload of photo_id that is in progress, whose files must then be kept.
    photo = find_replayed_record(Photo, photo_id, lambda _: True)
    if photo is None or photo.child_id != child_id or photo.state is PhotoState.REJECTED:
        get_service(MediaStorage).delete_photo(child_id, photo_id)


@register_job
def delete_child_directory(child_id: uuid.UUID) -> None:
    get_service(MediaStorage).delete_child(child_id)


@register_periodic_job(timedelta(hours=1))
def delete_unattached_photos() -> None:
    expired_at = get_current_time() - UNATTACHED_PHOTO_LIFETIME
    statement = delete(Photo).where(Photo.attached_at.is_(None), Photo.created_at < expired_at)
    for child_id, photo_id in db.session.execute(statement.returning(Photo.child_id, Photo.id)):
        enqueue_job(delete_photo_files, child_id, photo_id, child_id=child_id)


@register_periodic_job(timedelta(hours=12))
def delete_orphaned_files() -> None:
    """Remove the files of uploads whose process died between the write and the commit."""
    for child_id, stored_ids in get_service(MediaStorage).iterate_photo_ids():
        recorded_ids = set(db.session.scalars(select(Photo.id).filter_by(child_id=child_id)))
        # A directory without any row suggests a wrong DATABASE_URL as much as a crash.
        if recorded_ids:
            for photo_id in stored_ids - recorded_ids:
                enqueue_job(delete_photo_files, child_id, photo_id)
