"""The one error shape. A feature declares its errors as subclasses of ApiError."""

from collections.abc import Iterator
from typing import ClassVar

import structlog
from apiflask import APIFlask, HTTPError
from redis import RedisError
from sqlalchemy import exc

from pennyglow.api.schemas import Schema

HTTP_ERROR_CODES = {
    400: "invalid_request",
    404: "not_found",
    405: "not_found",
    413: "request_too_large",
    422: "invalid_request",
    429: "rate_limited",
}
RETRY_AFTER_SECONDS = 2
DEPENDENCY_ERRORS = (exc.OperationalError, exc.InterfaceError, exc.TimeoutError, RedisError)
"""A lost connection, an exhausted pool or a deadlock: the same request may succeed later."""

logger = structlog.get_logger()


class ErrorResponse(Schema):
    code: str
    message: str
    fields: dict[str, str]
    details: dict[str, str | int]


class ApiError(Exception):
    """A refusal. The app words it from code, and fills its text in from details."""

    code: ClassVar[str] = "internal_error"
    status: ClassVar[int] = 409

    def __init__(
        self,
        message: str,
        *,
        fields: dict[str, str] | None = None,
        details: dict[str, str | int] | None = None,
    ) -> None:
        super().__init__(message)
        self.response = ErrorResponse(
            code=self.code, message=message, fields=fields or {}, details=details or {}
        )


class UnauthenticatedError(ApiError):
    code = "unauthenticated"
    status = 401


class ForbiddenError(ApiError):
    code = "forbidden"
    status = 403


class SubscriptionLapsedError(ApiError):
    code = "subscription_lapsed"
    status = 402


class NotFoundError(ApiError):
    code = "not_found"
    status = 404


class RateLimitedError(ApiError):
    code = "rate_limited"
    status = 429


class ServiceUnavailableError(ApiError):
    """Has the code internal_error, which the app retries."""

    status = 503


class InvalidFieldError(ApiError):
    code = "invalid_request"
    status = 422

    def __init__(self, field_name: str, message: str) -> None:
        super().__init__(f"{field_name}: {message}", fields={field_name: message})


def list_error_codes() -> list[str]:
    return sorted({*HTTP_ERROR_CODES.values(), *_iterate_codes(ApiError)})


def _iterate_codes(error_class: type[ApiError]) -> Iterator[str]:
    yield error_class.code
    for subclass in error_class.__subclasses__():
        yield from _iterate_codes(subclass)


def convert_dependency_error(error: Exception) -> ServiceUnavailableError:
    logger.error("dependency_unavailable", error=repr(error))
    return ServiceUnavailableError("PostgreSQL or Redis is unavailable; repeat the request")


def register_error_handlers(app: APIFlask) -> None:
    app.register_error_handler(ApiError, _render_api_error)
    for error_class in DEPENDENCY_ERRORS:
        app.register_error_handler(error_class, _render_dependency_error)
    app.error_processor(_render_http_error)


def _render_api_error(error: ApiError) -> tuple[dict[str, object], int]:
    return error.response.model_dump(), error.status


def _render_dependency_error(error: Exception) -> tuple[dict[str, object], int, dict[str, str]]:
    body, status = _render_api_error(convert_dependency_error(error))
    return body, status, {"Retry-After": str(RETRY_AFTER_SECONDS)}


def _render_http_error(error: HTTPError) -> tuple[dict[str, object], int]:
    errors_by_location = error.detail if isinstance(error.detail, dict) else {}
    response = ErrorResponse(
        code=HTTP_ERROR_CODES.get(error.status_code, ApiError.code),
        message=error.message or "",
        fields={
            field_name: messages[0]
            for field_errors in errors_by_location.values()
            for field_name, messages in field_errors.items()
        },
        details={},
    )
    return response.model_dump(), error.status_code
