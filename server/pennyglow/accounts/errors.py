from pennyglow.api.errors import ApiError


class InvalidCredentialsError(ApiError):
    code = "invalid_credentials"
    status = 400


class InvalidPasswordError(ApiError):
    code = "invalid_password"
    status = 400


class InvalidEmailCodeError(ApiError):
    code = "invalid_email_code"
    status = 400


class InvalidPairingError(ApiError):
    code = "invalid_pairing"
    status = 400


class InvalidPinError(ApiError):
    code = "invalid_pin"
    status = 400


class ProfileLockedError(ApiError):
    code = "profile_locked"
    status = 423


class DeviceRemovedError(ApiError):
    code = "device_removed"
    status = 410


class ConsentRequiredError(ApiError):
    code = "consent_required"


class EmailCodeLimitError(ApiError):
    code = "email_code_limit_reached"
    status = 429


class PasswordAttemptLimitError(ApiError):
    code = "password_attempt_limit_reached"
    status = 429


class CoparentLimitError(ApiError):
    code = "coparent_limit_reached"


class AlreadyInFamilyError(ApiError):
    code = "already_in_family"
