import uuid
from typing import Any

from flask import Response, send_file

import pennyglow.privacy.retention  # noqa: F401  Registers the retention jobs.
from pennyglow.accounts.access import require_password
from pennyglow.accounts.schemas import PasswordRequest
from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_child,
    get_current_family,
    get_current_parent,
)
from pennyglow.api.rate_limits import limit_authentication_rate
from pennyglow.privacy import deletion, exports
from pennyglow.privacy.schemas import UnseenExportResponse

ARCHIVE_SCHEMA: dict[str, Any] = {"type": "string", "format": "binary"}

blueprint = FeatureBlueprint("privacy", __name__)


@blueprint.post("/children/<uuid:child_id>/export")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output(ARCHIVE_SCHEMA, content_type="application/zip", schema_name="ExportArchive")
def export_child(child_id: uuid.UUID, body: PasswordRequest) -> Response:
    require_password(body.password)
    archive_file = exports.export_child(get_accessible_child(child_id), get_current_parent())
    return send_file(archive_file, mimetype="application/zip")


@blueprint.get("/exports/unseen")
@blueprint.allow_roles(Role.CHILD)
@blueprint.output(UnseenExportResponse)
def get_unseen_export() -> UnseenExportResponse:
    return UnseenExportResponse(export=exports.find_unseen_export(get_current_child()))


@blueprint.post("/exports/seen")
@blueprint.allow_roles(Role.CHILD, when_lapsed=True)
@blueprint.output({}, status_code=204)
def mark_exports_seen() -> None:
    exports.mark_exports_seen(get_current_child())


@blueprint.post("/children/<uuid:child_id>/deletion")
@limit_authentication_rate
@blueprint.allow_roles(Role.OWNER, when_lapsed=True)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def delete_child(child_id: uuid.UUID, body: PasswordRequest) -> None:
    require_password(body.password)
    deletion.delete_child(get_accessible_child(child_id))


@blueprint.post("/family/deletion")
@limit_authentication_rate
@blueprint.allow_roles(Role.OWNER, when_lapsed=True)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def delete_family(body: PasswordRequest) -> None:
    require_password(body.password)
    deletion.delete_family(get_current_family())
