"""Store credentials, read from environment variables. A store without its key file is off."""

from typing import Self

from pydantic import FilePath, model_validator
from pydantic_settings import BaseSettings, SettingsConfigDict


class StoreSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    accept_test_purchases: bool = False  # Sandbox and licence testers' purchases cost nothing.

    app_store_key_file: FilePath | None = None
    app_store_key_id: str = ""
    app_store_issuer_id: str = ""
    app_store_root_certificate_file: FilePath | None = None
    app_store_bundle_id: str = "app.pennyglow"
    app_store_url: str = "https://api.storekit.apple.com"
    app_store_sandbox_url: str = "https://api.storekit-sandbox.apple.com"

    google_play_key_file: FilePath | None = None
    google_play_package_name: str = "app.pennyglow"
    google_play_url: str = "https://androidpublisher.googleapis.com"

    @model_validator(mode="after")
    def validate_app_store_credentials(self) -> Self:
        values = (
            self.app_store_key_file,
            self.app_store_key_id,
            self.app_store_issuer_id,
            self.app_store_root_certificate_file,
        )
        if any(values) and not all(values):
            raise ValueError(
                "APP_STORE_KEY_FILE, APP_STORE_KEY_ID, APP_STORE_ISSUER_ID and "
                "APP_STORE_ROOT_CERTIFICATE_FILE must be set together"
            )
        return self
