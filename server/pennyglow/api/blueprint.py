"""A blueprint whose routes declare who may call them and run as one transaction."""

from collections.abc import Callable
from functools import wraps
from typing import Any

from apiflask import APIBlueprint
from flask import Response, g, request
from pydantic import BaseModel

from pennyglow.api.errors import ForbiddenError, SubscriptionLapsedError
from pennyglow.api.principal import Role, authenticate_token
from pennyglow.api.rate_limits import DeviceRateLimiter
from pennyglow.database import begin_autocommit, db
from pennyglow.services import get_service

View = Callable[..., Any]


class FeatureBlueprint(APIBlueprint):
    def allow_roles(
        self, *roles: Role, when_lapsed: bool = False, autocommit: bool = False
    ) -> Callable[[View], View]:
        """Authorize the caller, run the view and commit. Goes directly below the route decorator.

        A lapsed family may use GET routes, and other routes only if when_lapsed is true.
        autocommit is for a frequent read; see begin_autocommit.
        """
        is_public = Role.ANONYMOUS in roles

        def decorate_view(view: View) -> View:
            @wraps(view)
            def run_view(**arguments: Any) -> Any:
                if autocommit:
                    begin_autocommit()
                if not is_public:
                    _authorize_request(roles, when_lapsed)
                response = view(**arguments)
                db.session.commit()
                return response

            add_documentation = self.doc(
                operation_id=view.__name__,
                security=None if is_public else "bearer",
                extensions={
                    "x-roles": [role.value for role in roles],
                    "x-allowed-when-lapsed": when_lapsed or is_public,
                },
            )
            return add_documentation(run_view)

        return decorate_view

    def output(  # type: ignore[override]  # The options are passed on unchanged.
        self, schema: Any, status_code: int = 200, *args: Any, **options: Any
    ) -> Callable[[View], View]:
        """APIFlask's decorator, with a model encoded by pydantic, which is faster than jsonify."""
        add_output = super().output(schema, status_code, *args, **options)

        def decorate_view(view: View) -> View:
            @wraps(view)
            def encode_result(**arguments: Any) -> Any:
                result = view(**arguments)
                if not isinstance(result, BaseModel):
                    return result
                body = result.model_dump_json(by_alias=True)
                return Response(body, status_code, content_type="application/json")

            return add_output(encode_result)

        return decorate_view


def _authorize_request(roles: tuple[Role, ...], when_lapsed: bool) -> None:
    principal = authenticate_token(request.headers.get("Authorization", "").removeprefix("Bearer "))
    get_service(DeviceRateLimiter).count_request(principal.device_id)
    if principal.role not in roles:
        raise ForbiddenError(f"role {principal.role} may not call {request.endpoint}")
    is_write = request.method not in ("GET", "HEAD")
    if is_write and not when_lapsed and principal.family and principal.family.is_lapsed:
        raise SubscriptionLapsedError(f"family {principal.family.id} is read-only")
    g.principal = principal
