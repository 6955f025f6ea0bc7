from pennyglow.accounts.access import require_password
from pennyglow.accounts.schemas import PasswordRequest
from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import PARENT_ROLES, get_current_family
from pennyglow.api.rate_limits import limit_authentication_rate
from pennyglow.private_mode import service
from pennyglow.private_mode.schemas import (
    EnableRequest,
    PlaintextBatchResponse,
    PrivateModeProgress,
    ReplaceKeyRequest,
    SealedBatchRequest,
)

blueprint = FeatureBlueprint("private_mode", __name__, url_prefix="/private-mode")


@blueprint.get("")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(PrivateModeProgress)
def get_private_mode_progress() -> PrivateModeProgress:
    return PrivateModeProgress(
        plaintext_count=service.count_plaintext_records(get_current_family())
    )


@blueprint.post("/enable")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(EnableRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def enable_private_mode(body: EnableRequest) -> None:
    service.enable_private_mode(get_current_family(), body.key_id)


@blueprint.post("/replace-key")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(ReplaceKeyRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def replace_family_key(body: ReplaceKeyRequest) -> None:
    require_password(body.password)
    service.replace_key(get_current_family(), body.key_id)


@blueprint.post("/disable")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def disable_private_mode(body: PasswordRequest) -> None:
    require_password(body.password)
    service.disable_private_mode(get_current_family())


@blueprint.get("/plaintext")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(PlaintextBatchResponse)
def list_plaintext_records() -> PlaintextBatchResponse:
    return PlaintextBatchResponse(records=service.list_plaintext_records(get_current_family()))


@blueprint.post("/sealed")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(SealedBatchRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def store_sealed_records(body: SealedBatchRequest) -> None:
    service.store_sealed_records(get_current_family(), body.records)
