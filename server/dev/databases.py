"""Creating and dropping development and test databases."""

import shutil

from flask import Flask
from flask_migrate import upgrade
from redis import Redis
from sqlalchemy import Connection, NullPool, create_engine, text

from dev.settings import get_data_directory
from pennyglow.migrations import register_migrations
from pennyglow.settings import Settings


def connect_to_server(settings: Settings) -> Connection:
    url = settings.sqlalchemy_url.set(database="postgres")
    return create_engine(url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect()


def create_database(app: Flask, settings: Settings) -> None:
    """Create the database if it does not exist, and migrate it."""
    name = settings.sqlalchemy_url.database
    with connect_to_server(settings) as connection:
        query = text("SELECT 1 FROM pg_database WHERE datname = :name")
        if not connection.scalar(query, {"name": name}):
            connection.execute(text(f'CREATE DATABASE "{name}"'))
    settings.media_directory.mkdir(parents=True, exist_ok=True)
    register_migrations(app)
    with app.app_context():
        upgrade()


def drop_database(settings: Settings) -> None:
    """Drop the database together with its Redis keys and its files."""
    with connect_to_server(settings) as connection:
        name = settings.sqlalchemy_url.database
        connection.execute(text(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)'))
    redis = Redis.from_url(settings.redis_url)
    for key in redis.scan_iter(f"*{settings.redis_namespace}*"):
        redis.delete(key)
    shutil.rmtree(get_data_directory(settings), ignore_errors=True)
