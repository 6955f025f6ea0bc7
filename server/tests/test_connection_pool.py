from sqlalchemy import func, select

from dev.databases import connect_to_server
from pennyglow import connection_pool
from pennyglow.database import db

TERMINATION_TIMEOUT_MS = 5000


def test_closed_idle_connection_is_replaced_before_use(settings, monkeypatch):
    monkeypatch.setattr(connection_pool, "MAX_UNCHECKED_IDLE_SECONDS", 0)
    closed_process_id = db.session.scalar(select(func.pg_backend_pid()))
    db.session.commit()
    with connect_to_server(settings) as connection:
        termination = func.pg_terminate_backend(closed_process_id, TERMINATION_TIMEOUT_MS)
        connection.execute(select(termination))

    assert db.session.scalar(select(func.pg_backend_pid())) != closed_process_id
