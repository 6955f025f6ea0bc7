"""Checks PostgreSQL and Redis, then creates and migrates the database.

--reset drops it first, and --demo adds the demo family.
"""

import sys

from redis import Redis, RedisError
from sqlalchemy.exc import OperationalError

from dev.databases import connect_to_server, create_database, drop_database
from dev.demo import seed_demo_family
from dev.entry import app, settings


def check_prerequisites() -> None:
    try:
        connect_to_server(settings).close()
    except OperationalError:
        sys.exit(f"Cannot connect to {settings.sqlalchemy_url}. Start it or set DATABASE_URL.")
    try:
        Redis.from_url(settings.redis_url).ping()
    except RedisError:
        sys.exit("Cannot connect to Redis. Start it or set REDIS_URL.")


if __name__ == "__main__":
    check_prerequisites()
    if "--reset" in sys.argv:
        drop_database(settings)
    create_database(app, settings)
    if "--demo" in sys.argv:
        seed_demo_family(app)
