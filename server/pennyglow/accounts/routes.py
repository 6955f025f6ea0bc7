from pennyglow.accounts import devices, service
from pennyglow.accounts.access import require_password
from pennyglow.accounts.coparent_routes import blueprint as coparent_blueprint
from pennyglow.accounts.email_codes import request_email_code
from pennyglow.accounts.models import EmailCodePurpose
from pennyglow.accounts.pairing_routes import blueprint as pairing_blueprint
from pennyglow.accounts.schemas import (
    AccountRequest,
    EmailRequest,
    FamilySetupRequest,
    ParentSummary,
    PasswordRequest,
    RefreshRequest,
    SessionResponse,
    SignInRequest,
    SignInResponse,
    SignOutRequest,
    SignUpRequest,
    TokenResponse,
)
from pennyglow.accounts.security_routes import blueprint as security_blueprint
from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import (
    PARENT_ROLES,
    SIGNED_IN_ROLES,
    Role,
    get_current_parent,
    get_principal,
)
from pennyglow.api.rate_limits import limit_authentication_rate, limit_token_rate
from pennyglow.families.schemas import FamilyResponse

blueprint = FeatureBlueprint("accounts", __name__)
blueprint.register_blueprint(pairing_blueprint)
blueprint.register_blueprint(coparent_blueprint)
blueprint.register_blueprint(security_blueprint)


@blueprint.post("/auth/sign-up-code")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def request_sign_up_code(body: EmailRequest) -> None:
    request_email_code(body.email, EmailCodePurpose.SIGN_UP)


@blueprint.post("/auth/sign-up")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(SignInResponse, status_code=201)
def sign_up_parent(body: SignUpRequest) -> SignInResponse:
    return service.sign_up_parent(body)


@blueprint.post("/auth/sign-in")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(SignInRequest, arg_name="body")
@blueprint.output(SignInResponse)
def sign_in_parent(body: SignInRequest) -> SignInResponse:
    return service.sign_in_parent(body)


@blueprint.post("/auth/refresh")
@limit_token_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(RefreshRequest, arg_name="body")
@blueprint.output(TokenResponse)
def refresh_tokens(body: RefreshRequest) -> TokenResponse:
    return devices.rotate_tokens(body.refresh_token, body.device_secret)


@blueprint.post("/auth/sign-out")
@limit_token_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(SignOutRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def sign_out_device(body: SignOutRequest) -> None:
    devices.sign_out_device(body.token)


@blueprint.post("/auth/verify-password")
@limit_authentication_rate
@blueprint.allow_roles(*PARENT_ROLES, when_lapsed=True)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def verify_parent_password(body: PasswordRequest) -> None:
    require_password(body.password)


@blueprint.get("/session")
@blueprint.allow_roles(*SIGNED_IN_ROLES)
@blueprint.output(SessionResponse)
def get_session() -> SessionResponse:
    principal = get_principal()
    family = principal.family
    parents = service.list_parents(family.id) if family else []
    return SessionResponse(
        device_id=principal.device_id,
        email=principal.parent.auth_subject if principal.parent else None,
        family=FamilyResponse.model_validate(family) if family else None,
        parents=[ParentSummary.model_validate(parent) for parent in parents],
    )


@blueprint.post("/family")
@blueprint.allow_roles(Role.NEW_PARENT, Role.OWNER)
@blueprint.input(FamilySetupRequest, arg_name="body")
@blueprint.output(FamilyResponse, status_code=201)
def set_up_family(body: FamilySetupRequest) -> FamilyResponse:
    return FamilyResponse.model_validate(service.set_up_family(get_current_parent(), body))


@blueprint.put("/account")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.input(AccountRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def update_account(body: AccountRequest) -> None:
    service.rename_parent(get_current_parent(), body.display_name)
