"""Configuration read from environment variables. Secrets and addresses have no defaults."""

from pathlib import Path

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict
from sqlalchemy import URL, make_url

REDIS_SOCKET_OPTIONS = {"socket_timeout": 2, "socket_connect_timeout": 2}


class Settings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str
    redis_url: str
    secret_key: SecretStr = Field(min_length=32)
    media_directory: Path

    mail_server: str
    mail_sender: str
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: SecretStr | None = None

    trusted_proxy_count: int = Field(default=1, ge=0)
    bcrypt_rounds: int = Field(default=12, ge=4, le=31)
    authentication_rate_limit: str = "10/minute;60/hour"
    token_rate_limit: str = "120/minute"
    device_requests_per_minute: int = Field(default=600, ge=1)

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")

    @property
    def redis_namespace(self) -> str:
        """Prefix for Redis keys and channels, so that several databases can share one Redis."""
        return f"{self.sqlalchemy_url.database}:"
