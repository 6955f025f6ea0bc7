import pytest

from pennyglow.media.models import PhotoState
from tests.factories.accounts import create_parent
from tests.factories.families import create_child, create_family
from tests.factories.media import create_photo, list_media_files
from tests.support import ApiClient, record_statements


@pytest.fixture(params=["", "/thumbnail"])
def load_photo(request):
    return lambda client, photo: client.get(f"/media/{photo.id}{request.param}")


def test_parent_loads_pending_photo(load_photo, parent_client, child):
    response = load_photo(parent_client, create_photo(child))

    assert (response.status_code, response.mimetype) == (200, "image/jpeg")


def test_child_cannot_load_own_pending_photo(load_photo, child_client, child):
    assert load_photo(child_client, create_photo(child)).status_code == 404


def test_child_loads_own_approved_photo(load_photo, child_client, child):
    photo = create_photo(child, state=PhotoState.APPROVED)

    assert load_photo(child_client, photo).status_code == 200


def test_child_cannot_load_approved_photo_of_sibling(load_photo, child_client, family):
    photo = create_photo(create_child(family, name="Theo"), state=PhotoState.APPROVED)

    assert load_photo(child_client, photo).status_code == 404


def test_parent_of_another_family_cannot_load_approved_photo(load_photo, child):
    client = ApiClient(create_parent(create_family(name="The Parks")))

    assert load_photo(client, create_photo(child, state=PhotoState.APPROVED)).status_code == 404


def test_rejected_photo_is_hidden_before_its_files_are_deleted(load_photo, parent_client, child):
    photo = create_photo(child, state=PhotoState.REJECTED)

    assert load_photo(parent_client, photo).status_code == 404


def test_photo_with_missing_file_is_not_found(load_photo, parent_client, child, settings):
    photo = create_photo(child)
    for path in list_media_files(settings):
        path.unlink()

    assert load_photo(parent_client, photo).status_code == 404


def test_response_may_not_enter_an_http_cache(load_photo, parent_client, child):
    assert load_photo(parent_client, create_photo(child)).headers["Cache-Control"] == "no-store"


def test_loading_takes_two_statements(parent_client, child):
    path = f"/media/{create_photo(child).id}"

    with record_statements() as statements:
        parent_client.get(path)

    assert len(statements) == 2
