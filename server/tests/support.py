"""Helpers shared by the tests."""

import json
import re
import threading
import uuid
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import datetime
from functools import partialmethod
from zoneinfo import ZoneInfo

from flask import current_app, has_app_context
from flask_jwt_extended import create_access_token
from sqlalchemy import event, select
from websockets.sync.client import connect

from pennyglow.accounts.models import Device
from pennyglow.database import db
from pennyglow.families.models import Child
from pennyglow.hashing import hash_token
from pennyglow.jobs.outbox import list_due_job_ids, run_job

SOCKET_TIMEOUT_SECONDS = 10


def parse_time(local_time, zone="UTC"):
    return datetime.fromisoformat(local_time).replace(tzinfo=ZoneInfo(zone)).timestamp()


def create_id():
    return str(uuid.uuid4())


def save_record(record):
    db.session.add(record)
    db.session.commit()
    return record


def synchronize_session():
    """Commit the test's own changes, and make its objects reload on their next use."""
    if has_app_context():
        db.session.commit()
        db.session.expire_all()


class ApiClient:
    """Calls the API from a new device of user, a Parent or Child. Its token never expires."""

    def __init__(self, user=None):
        self.app = current_app._get_current_object()
        self.access_token = None
        if user is not None:
            owner = {"child": user} if isinstance(user, Child) else {"parent": user}
            self.refresh_token = create_id()
            token_hash = hash_token(self.refresh_token)
            self.device = save_record(
                Device(name="Test phone", refresh_token_hash=token_hash, **owner)
            )
            self.access_token = create_access_token(
                str(self.device.id),
                additional_claims={"version": 0, "iat": 0, "nbf": 0, "exp": 2**32},
            )

    def send_request(self, method, path, **options):
        if self.access_token:
            options["headers"] = {"Authorization": f"Bearer {self.access_token}"}
        synchronize_session()
        with self.app.app_context():
            return self.app.test_client().open(path, method=method, **options)

    def sign_out(self):
        return self.post("/auth/sign-out", json={"token": self.refresh_token})

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    put = partialmethod(send_request, "PUT")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")


def run_concurrently(*calls):
    """Start the calls together, each on its own connection. They must not read ORM objects."""
    synchronize_session()
    barrier = threading.Barrier(len(calls))

    def run_call(call):
        barrier.wait()
        return call()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def run_due_jobs():
    synchronize_session()
    while job_ids := list_due_job_ids():
        for job_id in job_ids:
            with current_app.app_context():
                run_job(job_id)
    synchronize_session()


def read_emailed_code(mailer):
    run_due_jobs()
    return re.search(r"\b\d{6}\b", mailer.messages[-1]["body"]).group()


def dump_database():
    """Return every row of every table as text, by table name."""
    synchronize_session()
    return {
        table.name: sorted(str(row) for row in db.session.execute(select(table)))
        for table in db.metadata.sorted_tables
    }


@contextmanager
def record_statements():
    """Collect the SQL statements executed inside the block."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)


@contextmanager
def open_socket(server_address, client):
    subprotocols = ["pennyglow", client.access_token]
    with connect(
        f"ws://{server_address}/socket", subprotocols=subprotocols, close_timeout=0.1
    ) as socket:
        receive_event(socket, "ready")
        yield socket


def receive_event(socket, event_type):
    """Return the data of the next event of event_type, skipping others."""
    while True:
        frame = json.loads(socket.recv(SOCKET_TIMEOUT_SECONDS))
        if frame["type"] == event_type:
            return frame["data"]
