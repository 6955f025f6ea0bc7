"""Settings for development and tests. DATABASE_URL names the server; each use has its database."""

import os
import tempfile
from pathlib import Path

from pydantic import SecretStr
from sqlalchemy import make_url

from pennyglow.settings import Settings

DEFAULT_DATABASE_URL = "postgresql://localhost/pennyglow_dev"
DEFAULT_REDIS_URL = "redis://localhost:6379"


def create_dev_settings(database_name: str | None = None) -> Settings:
    """database_name, or else DEV_DATABASE_NAME, replaces the database in DATABASE_URL."""
    url = make_url(os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL))
    url = url.set(database=database_name or os.environ.get("DEV_DATABASE_NAME") or url.database)
    return Settings(
        database_url=url.render_as_string(hide_password=False),
        redis_url=os.environ.get("REDIS_URL", DEFAULT_REDIS_URL),
        secret_key=SecretStr("development-only-secret-key-0123456789"),
        media_directory=Path(tempfile.gettempdir(), str(url.database), "media"),
        mail_server="localhost",
        mail_sender="Pennyglow <hello@pennyglow.example>",
        mail_use_tls=False,
        trusted_proxy_count=0,
        bcrypt_rounds=4,
        authentication_rate_limit="10000/minute",
        token_rate_limit="1000000/minute",
        device_requests_per_minute=100_000,
    )


def get_data_directory(settings: Settings) -> Path:
    """The temporary directory that holds the media files and the mail and push logs."""
    return settings.media_directory.parent
