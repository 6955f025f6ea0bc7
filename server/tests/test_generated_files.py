import subprocess
import sys
from pathlib import Path

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from pennyglow.database import db

SERVER_DIRECTORY = Path(__file__).parent.parent


def test_openapi_file_is_current():
    command = [sys.executable, "-m", "pennyglow.openapi"]
    generated_text = subprocess.check_output(command, cwd=SERVER_DIRECTORY, text=True)

    is_current = (SERVER_DIRECTORY / "openapi.json").read_text() == generated_text

    assert is_current, "openapi.json is stale; run `npm run api:generate`"


def test_migrations_match_models():
    assert compare_metadata(MigrationContext.configure(db.session.connection()), db.metadata) == []
