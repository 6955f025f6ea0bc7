import uuid
from typing import BinaryIO

import structlog
from sqlalchemy import func, select

from pennyglow.api.errors import NotFoundError
from pennyglow.api.idempotency import find_replayed_record
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.jobs.outbox import enqueue_job
from pennyglow.media.errors import PhotoUnavailableError, StorageUnavailableError, UploadLimitError
from pennyglow.media.images import MAX_FILE_BYTES, PHOTO_ENCODING, PRINT_ENCODING, convert_image
from pennyglow.media.jobs import delete_child_directory, delete_photo_files
from pennyglow.media.models import Photo, PhotoContext, PhotoState
from pennyglow.media.schemas import PhotoUploadRequest
from pennyglow.media.storage import ImageVariant, MediaStorage
from pennyglow.services import get_service

MAX_UNATTACHED_PHOTO_COUNT = 50

logger = structlog.get_logger()


def store_photo(child: Child, request: PhotoUploadRequest) -> Photo:
    if photo := find_replayed_record(Photo, request.id, lambda row: row.child_id == child.id):
        return photo
    if _count_unattached_photos(child) >= MAX_UNATTACHED_PHOTO_COUNT:
        raise UploadLimitError(f"child has {MAX_UNATTACHED_PHOTO_COUNT} unattached photos")
    encoding = PRINT_ENCODING if request.context is PhotoContext.BUSINESS else PHOTO_ENCODING
    images = convert_image(request.file.read(MAX_FILE_BYTES + 1), encoding)

    photo = Photo(id=request.id, child_id=child.id, context=request.context)
    db.session.add(photo)
    # The foreign key locks the child's row, so that deleting the child waits for the files.
    db.session.flush()
    try:
        get_service(MediaStorage).write_photo(child.id, photo.id, images)
    except OSError as error:
        logger.exception("photo_write_failed")
        raise StorageUnavailableError(f"photo {photo.id} could not be stored") from error
    return photo


def attach_photo(child: Child, photo_id: uuid.UUID, context: PhotoContext) -> Photo:
    """Claim an upload for one record. An upload that is never attached is deleted after a day."""
    photo = db.session.get(Photo, photo_id, with_for_update=True, populate_existing=True)
    if photo is None or photo.child_id != child.id:
        raise NotFoundError(f"photo {photo_id} does not exist")
    if photo.attached_at is not None or photo.context is not context:
        raise PhotoUnavailableError(f"photo {photo_id} is not an unattached {context} photo")
    photo.attached_at = get_current_time()
    return photo


def approve_photo(photo: Photo) -> None:
    photo.state = PhotoState.APPROVED


def reopen_photo(photo: Photo) -> None:
    """Undo an approval, which hides the photo from the child again."""
    photo.state = PhotoState.PENDING


def reject_photo(photo: Photo) -> None:
    """Keep the row as a record of the decision, and delete the files after the commit."""
    photo.state = PhotoState.REJECTED
    enqueue_job(delete_photo_files, photo.child_id, photo.id, child_id=photo.child_id)


def delete_photo(photo: Photo) -> None:
    """Delete the row, and the files after the commit."""
    db.session.delete(photo)
    enqueue_job(delete_photo_files, photo.child_id, photo.id, child_id=photo.child_id)


def delete_child_files(child_id: uuid.UUID) -> None:
    """Delete all of a child's files after the commit of the transaction that deletes the child."""
    enqueue_job(delete_child_directory, child_id)


def list_stored_photos(child: Child) -> list[Photo]:
    """Return the child's photos that have files, oldest first."""
    statement = select(Photo).where(Photo.child_id == child.id, Photo.state != PhotoState.REJECTED)
    return list(db.session.scalars(statement.order_by(Photo.created_at, Photo.id)))


def get_visible_photo(photo_id: uuid.UUID, family_id: uuid.UUID, viewer: Child | None) -> Photo:
    """Return a photo that viewer, or a parent in the family if viewer is None, may load."""
    statement = select(Photo).where(Photo.id == photo_id)
    if viewer:
        statement = statement.filter_by(child_id=viewer.id, state=PhotoState.APPROVED)
    else:
        statement = statement.join(Child).where(
            Child.family_id == family_id, Photo.state != PhotoState.REJECTED
        )
    photo = db.session.scalar(statement)
    if photo is None:
        raise NotFoundError(f"photo {photo_id} does not exist")
    return photo


def open_photo(photo: Photo, variant: ImageVariant = ImageVariant.FULL) -> BinaryIO:
    """Open the photo's JPEG file. The caller closes it."""
    try:
        return get_service(MediaStorage).open_image(photo.child_id, photo.id, variant)
    except FileNotFoundError as error:
        raise NotFoundError(f"photo {photo.id} has no {variant} file") from error


def _count_unattached_photos(child: Child) -> int:
    statement = select(func.count()).where(
        Photo.child_id == child.id, Photo.state == PhotoState.PENDING, Photo.attached_at.is_(None)
    )
    return db.session.execute(statement).scalar_one()
