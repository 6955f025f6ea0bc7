from pennyglow.accounts import consent, pairing
from pennyglow.accounts.email_codes import request_email_code
from pennyglow.accounts.models import EmailCodePurpose
from pennyglow.accounts.schemas import (
    ConsentRequest,
    PairingClaimRequest,
    PairingClaimResponse,
    PairingCodeRequest,
    PairingCodeResponse,
    TokenResponse,
    UnlockRequest,
)
from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    Role,
    get_accessible_child,
    get_current_family,
    get_current_parent,
)
from pennyglow.api.rate_limits import limit_authentication_rate, limit_token_rate

blueprint = FeatureBlueprint("pairing", __name__)


@blueprint.post("/consent/code")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.output({}, status_code=204)
def request_consent_code() -> None:
    request_email_code(get_current_parent().auth_subject, EmailCodePurpose.CONSENT)


@blueprint.post("/consent")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(ConsentRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def record_consent(body: ConsentRequest) -> None:
    consent.record_consent(get_current_family(), get_current_parent(), body.code)


@blueprint.delete("/consent")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.output({}, status_code=204)
def withdraw_consent() -> None:
    consent.withdraw_consent(get_current_family())


@blueprint.post("/pair/code")
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PairingCodeRequest, arg_name="body")
@blueprint.output(PairingCodeResponse, status_code=201)
def create_pairing_code(body: PairingCodeRequest) -> PairingCodeResponse:
    return pairing.create_pairing_code(get_accessible_child(body.child_id))


@blueprint.post("/pair/claim")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(PairingClaimRequest, arg_name="body")
@blueprint.output(PairingClaimResponse, status_code=201)
def claim_pairing_code(body: PairingClaimRequest) -> PairingClaimResponse:
    return pairing.claim_pairing_code(body)


@blueprint.post("/pair/unlock")
@limit_token_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(UnlockRequest, arg_name="body")
@blueprint.output(TokenResponse)
def unlock_profile(body: UnlockRequest) -> TokenResponse:
    return pairing.unlock_profile(body)
