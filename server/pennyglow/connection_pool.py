"""Pings a pooled connection that has been idle, where pool_pre_ping would ping on every request.

A connection that breaks within MAX_UNCHECKED_IDLE_SECONDS of its last use fails one request with
503, as it would if it broke during that request.
"""

import time

import psycopg
from sqlalchemy import QueuePool, event
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry, PoolProxiedConnection

MAX_UNCHECKED_IDLE_SECONDS = 0.1


class IdleCheckingPool(QueuePool):
    """A QueuePool with the two listeners below."""


@event.listens_for(IdleCheckingPool, "checkin")
def _record_idle_start(_connection: object, entry: ConnectionPoolEntry) -> None:
    entry.info["idle_start_time"] = time.monotonic()


@event.listens_for(IdleCheckingPool, "checkout")
def _ping_idle_connection(
    connection: psycopg.Connection, entry: ConnectionPoolEntry, _proxy: PoolProxiedConnection
) -> None:
    """InvalidatePoolError makes the pool replace all of its connections and repeat the checkout."""
    now = time.monotonic()
    if now - entry.info.get("idle_start_time", now) <= MAX_UNCHECKED_IDLE_SECONDS:
        return
    try:
        connection.autocommit = True
        connection.execute("SELECT 1")
        connection.autocommit = False
    except psycopg.OperationalError as error:
        raise InvalidatePoolError("idle connection is closed") from error
