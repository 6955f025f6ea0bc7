import uuid

from apiflask.fields import UploadFile

from pennyglow.api.schemas import RequestSchema, Schema
from pennyglow.media.models import PhotoContext, PhotoState


class PhotoUploadRequest(RequestSchema):
    id: uuid.UUID
    context: PhotoContext
    file: UploadFile


class PhotoSummary(Schema):
    id: uuid.UUID
    state: PhotoState
