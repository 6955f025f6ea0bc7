import uuid
from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, Field

from pennyglow.accounts.models import ParentRole
from pennyglow.api.schemas import (
    EmailAddress,
    NewPassword,
    Password,
    Pin,
    RequestSchema,
    Schema,
    SixDigitCode,
    limit_text,
    remove_separators,
)
from pennyglow.families.models import Avatar
from pennyglow.families.schemas import (
    MAX_CHILD_COUNT,
    ChildSummary,
    FamilyResponse,
    FamilySettingsRequest,
    NewChildRequest,
)

DeviceName = Annotated[str, limit_text(100)]
DisplayName = Annotated[str, limit_text(40)]
OpaqueToken = Annotated[str, Field(min_length=1, max_length=200)]
ResetCode = Annotated[
    str,
    Field(pattern=r"^[0-9]{12}$", examples=["482193750264"]),
    BeforeValidator(remove_separators),
]


class EmailRequest(RequestSchema):
    email: EmailAddress


class SignUpRequest(EmailRequest):
    code: SixDigitCode
    display_name: DisplayName
    password: NewPassword
    device_name: DeviceName


class SignInRequest(EmailRequest):
    password: Password
    device_name: DeviceName


class PasswordRequest(RequestSchema):
    password: Password


class PasswordResetRequest(EmailRequest):
    code: ResetCode
    password: NewPassword
    device_name: DeviceName


class PasswordChangeRequest(PasswordRequest):
    new_password: NewPassword


class AccountRequest(RequestSchema):
    display_name: DisplayName


class PinRequest(RequestSchema):
    pin: Pin


class RefreshRequest(RequestSchema):
    refresh_token: OpaqueToken
    device_secret: OpaqueToken | None = None


class SignOutRequest(RequestSchema):
    token: OpaqueToken  # A refresh token or a device secret.


class FamilySetupRequest(RequestSchema):
    settings: FamilySettingsRequest
    children: Annotated[list[NewChildRequest], Field(min_length=1, max_length=MAX_CHILD_COUNT)]


class ConsentRequest(RequestSchema):
    code: SixDigitCode


class PairingCodeRequest(RequestSchema):
    child_id: uuid.UUID


class PairingClaimRequest(RequestSchema):
    code: SixDigitCode
    pin: Pin
    device_name: DeviceName = "Phone"


class UnlockRequest(RequestSchema):
    device_secret: OpaqueToken
    pin: Pin


class TokenResponse(Schema):
    access_token: str
    refresh_token: str


class ParentSummary(Schema):
    id: uuid.UUID
    display_name: str
    role: ParentRole


class SignInResponse(TokenResponse):
    parent: ParentSummary


class PairingCodeResponse(Schema):
    code: str
    expires_at: datetime


class PairingClaimResponse(TokenResponse):
    device_secret: str
    child: ChildSummary
    country: str


class SessionResponse(Schema):
    device_id: uuid.UUID
    email: str | None
    family: FamilyResponse | None
    parents: list[ParentSummary]


class DeviceSummary(Schema):
    id: uuid.UUID
    name: str
    paired_at: datetime
    user_name: str
    avatar: Avatar | None  # None for a parent.


class DeviceListResponse(Schema):
    devices: list[DeviceSummary]


class InvitationSummary(Schema):
    id: uuid.UUID
    email: str
    expires_at: datetime


class ParentDetail(ParentSummary):
    email: str


class ParentListResponse(Schema):
    parents: list[ParentDetail]
    invitations: list[InvitationSummary]
