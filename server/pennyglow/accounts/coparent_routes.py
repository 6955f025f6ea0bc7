import uuid

from pennyglow.accounts import coparents
from pennyglow.accounts.access import require_password
from pennyglow.accounts.schemas import (
    EmailRequest,
    InvitationSummary,
    ParentDetail,
    ParentListResponse,
    PasswordRequest,
    SignInResponse,
    SignUpRequest,
)
from pennyglow.accounts.service import list_parents
from pennyglow.api.blueprint import FeatureBlueprint
from pennyglow.api.principal import PARENT_ROLES, Role, get_current_family, get_current_parent
from pennyglow.api.rate_limits import limit_authentication_rate

blueprint = FeatureBlueprint("coparents", __name__)


@blueprint.get("/parents")
@blueprint.allow_roles(*PARENT_ROLES)
@blueprint.output(ParentListResponse)
def list_family_parents() -> ParentListResponse:
    family = get_current_family()
    return ParentListResponse(
        parents=[
            ParentDetail(
                id=parent.id,
                display_name=parent.display_name,
                role=parent.role,
                email=parent.auth_subject,
            )
            for parent in list_parents(family.id)
        ],
        invitations=[
            InvitationSummary.model_validate(invitation)
            for invitation in coparents.list_invitations(family)
        ],
    )


@blueprint.post("/invitations")
@limit_authentication_rate
@blueprint.allow_roles(Role.OWNER)
@blueprint.input(EmailRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def invite_coparent(body: EmailRequest) -> None:
    coparents.invite_coparent(get_current_family(), body.email)


@blueprint.delete("/invitations/<uuid:invitation_id>")
@blueprint.allow_roles(Role.OWNER, when_lapsed=True)
@blueprint.output({}, status_code=204)
def cancel_invitation(invitation_id: uuid.UUID) -> None:
    coparents.cancel_invitation(get_current_family(), invitation_id)


@blueprint.post("/auth/accept-invitation")
@limit_authentication_rate
@blueprint.allow_roles(Role.ANONYMOUS)
@blueprint.input(SignUpRequest, arg_name="body")
@blueprint.output(SignInResponse, status_code=201)
def accept_invitation(body: SignUpRequest) -> SignInResponse:
    return coparents.accept_invitation(body)


@blueprint.post("/coparents/<uuid:coparent_id>/removal")
@limit_authentication_rate
@blueprint.allow_roles(Role.OWNER, when_lapsed=True)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def remove_coparent(coparent_id: uuid.UUID, body: PasswordRequest) -> None:
    require_password(body.password)
    coparents.remove_coparent(get_current_family(), coparent_id)


@blueprint.post("/account/deletion")
@limit_authentication_rate
@blueprint.allow_roles(Role.COPARENT, when_lapsed=True)
@blueprint.input(PasswordRequest, arg_name="body")
@blueprint.output({}, status_code=204)
def delete_coparent_account(body: PasswordRequest) -> None:
    require_password(body.password)
    coparents.remove_coparent(get_current_family(), get_current_parent().id)
