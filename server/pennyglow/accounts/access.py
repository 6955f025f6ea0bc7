from pennyglow.accounts.errors import InvalidPasswordError
from pennyglow.accounts.password_attempts import verify_password_attempt
from pennyglow.api.principal import get_current_parent, get_principal


def require_password(password: str) -> None:
    """Refuse unless password is the calling parent's. Commits, so it precedes every write."""
    parent = get_current_parent()
    if not verify_password_attempt(get_principal().device_id, password, parent.password_hash):
        raise InvalidPasswordError(f"password of parent {parent.id} does not match")
