from pennyglow.api.errors import ApiError


class InvalidImageError(ApiError):
    code = "invalid_image"
    status = 422


class ImageTooLargeError(ApiError):
    code = "image_too_large"
    status = 413


class PhotoUnavailableError(ApiError):
    code = "photo_unavailable"


class UploadLimitError(ApiError):
    code = "upload_limit_reached"
    status = 429


class StorageUnavailableError(ApiError):
    code = "storage_unavailable"
    status = 503
