import uuid

import pytest

from pennyglow.database import db
from pennyglow.media.errors import PhotoUnavailableError
from pennyglow.media.jobs import delete_orphaned_files, delete_unattached_photos
from pennyglow.media.models import PhotoContext
from pennyglow.media.service import attach_photo, delete_child_files, delete_photo, reject_photo
from pennyglow.media.storage import ImageVariant, MediaStorage
from tests.factories.families import create_child
from tests.factories.media import create_photo, list_media_files
from tests.support import dump_database, run_due_jobs


def list_stored_photo_ids(settings):
    return {uuid.UUID(path.name.partition(".")[0]) for path in list_media_files(settings)}


@pytest.mark.parametrize("remove_photo", [reject_photo, delete_photo])
def test_files_are_deleted_after_the_commit(remove_photo, child, settings):
    remove_photo(create_photo(child))

    run_due_jobs()

    assert list_media_files(settings) == []


@pytest.mark.parametrize("remove_photo", [reject_photo, delete_photo])
def test_files_survive_a_rollback(remove_photo, child, settings):
    photo = create_photo(child)
    remove_photo(photo)

    db.session.rollback()
    run_due_jobs()

    assert list_stored_photo_ids(settings) == {photo.id}


def test_deletion_job_keeps_files_that_were_uploaded_again(child, settings):
    photo_id = uuid.uuid4()
    delete_photo(create_photo(child, id=photo_id))
    db.session.commit()
    create_photo(child, id=photo_id)

    run_due_jobs()

    assert list_stored_photo_ids(settings) == {photo_id}


def test_deleting_a_child_keeps_only_files_of_sibling(family, child, settings):
    create_photo(child)
    sibling_photo = create_photo(create_child(family, name="Theo"))

    delete_child_files(child.id)
    db.session.delete(child)
    run_due_jobs()

    assert list_stored_photo_ids(settings) == {sibling_photo.id}


def test_only_day_old_unattached_upload_expires(child, settings, set_time):
    create_photo(child)
    attached_photo = attach_photo(child, create_photo(child).id, PhotoContext.CHORE)
    set_time("2027-01-12 12:01")
    recent_photo = create_photo(child)

    delete_unattached_photos()
    run_due_jobs()

    assert list_stored_photo_ids(settings) == {attached_photo.id, recent_photo.id}
    assert len(dump_database()["photo"]) == 2


def test_file_without_row_is_deleted(child, settings, services):
    photo = create_photo(child)
    services[MediaStorage].write_photo(child.id, uuid.uuid4(), {ImageVariant.FULL: b"partial"})

    delete_orphaned_files()
    run_due_jobs()

    assert list_stored_photo_ids(settings) == {photo.id}


def test_directory_of_child_unknown_to_the_database_is_kept(settings, services):
    photo_id = uuid.uuid4()
    services[MediaStorage].write_photo(uuid.uuid4(), photo_id, {ImageVariant.FULL: b"image"})

    delete_orphaned_files()
    run_due_jobs()

    assert list_stored_photo_ids(settings) == {photo_id}


def test_photo_attaches_to_one_record_only(child):
    photo = attach_photo(child, create_photo(child).id, PhotoContext.CHORE)
    db.session.commit()

    with pytest.raises(PhotoUnavailableError):
        attach_photo(child, photo.id, PhotoContext.CHORE)


def test_photo_attaches_only_in_its_context(child):
    with pytest.raises(PhotoUnavailableError):
        attach_photo(child, create_photo(child).id, PhotoContext.MEMORY)
