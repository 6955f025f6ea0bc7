"""Routes for passwords, PINs and the list of devices."""

import uuid

from pennyglow.accounts import devices, pairing, passwords
from pennyglow.accounts.access import require_password
from pennyglow.accounts.email_codes import request_reset_code
from pennyglow.accounts.schemas import (
    DeviceListResponse,
    EmailRequest,
    PasswordChangeRequest,
    PasswordResetRequest,
    PinRequest,
    SignInResponse,
)
from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_parent,
    get_principal,
)
from pennyglow.api.rate_limits import limit_authentication_rate

blueprint = FeatureBlueprint("security", __name__)


@blueprint.post("/auth/password-reset-code")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_password_reset_code(body: EmailRequest) -> None:
    request_reset_code(body.email)


@blueprint.post("/auth/password-reset")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(PasswordResetRequest, arg_name="body")
@blueprint.output(SignInResponse)
def reset_password(body: PasswordResetRequest) -> SignInResponse:
    return passwords.reset_password(body)


@blueprint.put("/account/password")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PasswordChangeRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def change_password(body: PasswordChangeRequest) -> None:
    require_password(body.password)
    passwords.replace_password(get_current_parent(), body.new_password, get_principal().device_id)


@blueprint.put("/children/<uuid:child_id>/pin")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PinRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def reset_pin(child_id: uuid.UUID, body: PinRequest) -> None:
    pairing.reset_pin(get_accessible_child(child_id), body.pin)


@blueprint.get("/devices")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(DeviceListResponse)
def list_devices() -> DeviceListResponse:
    return DeviceListResponse(devices=devices.list_managed_devices(get_current_parent()))


@blueprint.delete("/devices/<uuid:device_id>")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.output({}, status_code=204)
def remove_device(device_id: uuid.UUID) -> None:
    devices.remove_managed_device(get_current_parent(), device_id)
