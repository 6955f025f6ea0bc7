"""Prints the OpenAPI document. Connects to nothing."""

import json
from pathlib import Path

from pydantic import SecretStr

from pennyglow.app import create_app
from pennyglow.settings import Settings


def render_specification() -> str:
    unused_settings = Settings(
        database_url="postgresql:///unused",
        redis_url="redis://unused.invalid",
        secret_key=SecretStr("0" * 32),
        media_directory=Path(),
        mail_server="unused.invalid",
        mail_sender="unused",
    )
    return json.dumps(create_app(unused_settings, {}).spec, indent=2, sort_keys=True) + "\n"


if __name__ == "__main__":
    print(render_specification(), end="")
