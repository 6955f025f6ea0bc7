"""Flask-Migrate is not part of create_app, since Alembic would add 7 MB to every API process."""

from pathlib import Path

from flask import Flask
from flask_migrate import Migrate

from pennyglow.database import db

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def register_migrations(app: Flask) -> None:
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
