import uuid

from apiflask import FileSchema
from flask import Response, request

from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    FAMILY_ROLES,
    Role,
    get_current_child,
    get_current_family,
    get_principal,
)
from pennyglow.media import service
from pennyglow.media.images import MAX_FILE_BYTES
from pennyglow.media.schemas import PhotoSummary, PhotoUploadRequest
from pennyglow.media.storage import ImageVariant

MULTIPART_OVERHEAD_BYTES = 4096

blueprint = FeatureBlueprint("media", __name__)


@blueprint.before_request
def raise_body_limit() -> None:
    request.max_content_length = MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/media")
# A lapsed family still syncs items dated before the lapse, and those can have a photo.
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.input(PhotoUploadRequest, location="form_and_files", arg_name="body")
@blueprint.output(PhotoSummary, status_code=201)
def upload_photo(body: PhotoUploadRequest) -> PhotoSummary:
    return PhotoSummary.model_validate(service.store_photo(get_current_child(), body))


@blueprint.get("/media/<uuid:photo_id>")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(photo_id: uuid.UUID) -> Response:
    return _send_image(photo_id, ImageVariant.FULL)


@blueprint.get("/media/<uuid:photo_id>/thumbnail")
@blueprint.allow_roles(*FAMILY_ROLES)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo_thumbnail(photo_id: uuid.UUID) -> Response:
    return _send_image(photo_id, ImageVariant.THUMBNAIL)


def _send_image(photo_id: uuid.UUID, variant: ImageVariant) -> Response:
    photo = service.get_visible_photo(photo_id, get_current_family().id, get_principal().child)
    with service.open_photo(photo, variant) as file:
        # An HTTP cache on a shared device would serve a parent's copy to a child.
        headers = {"X-Content-Type-Options": "nosniff"}
        return Response(file.read(), mimetype="image/jpeg", headers=headers)
