"""Each run has its own PostgreSQL database, emptied after each test. Requests really commit."""

import os
import shutil
import threading

import pytest
import time_machine
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text
from werkzeug.serving import make_server

from dev.databases import create_database, drop_database
from dev.notifications import ConsoleMailer, FakePushSender
from dev.purchases import create_fake_purchase_services
from dev.settings import create_dev_settings
from pennyglow.app import create_app
from pennyglow.database import db
from pennyglow.default_services import create_default_services
from pennyglow.notifications.mail import Mailer
from pennyglow.notifications.push import PushSender
from tests.factories.accounts import create_parent
from tests.factories.families import create_child, create_family
from tests.support import ApiClient, parse_time

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def settings():
    return create_dev_settings(f"pennyglow_test_{os.getpid()}")


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings, create_default_services(settings))
    create_database(app, settings)
    yield app
    drop_database(settings)


@pytest.fixture(autouse=True)
def services(app, settings, monkeypatch):
    """This test's implementations. Assign services[Interface] to replace one."""
    services = {
        **app.extensions["services"],
        **create_fake_purchase_services(),
        Mailer: ConsoleMailer(),
        PushSender: FakePushSender(),
    }
    monkeypatch.setitem(app.extensions, "services", services)
    with app.app_context():
        yield services
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text(";".join(f'DELETE FROM "{table.name}"' for table in tables)))
        db.session.commit()
    shutil.rmtree(settings.media_directory)
    settings.media_directory.mkdir()


@pytest.fixture(autouse=True)
def set_time():
    """Start on Monday 11 January 2027 at noon UTC. set_time("2027-01-15 09:00") moves the clock."""
    with time_machine.travel(parse_time("2027-01-11 12:00")) as traveller:
        yield lambda local_time, zone="Europe/London": traveller.move_to(
            parse_time(local_time, zone)
        )


@pytest.fixture(scope="session")
def server_address(app):
    """host:port of the app on a real listening socket, for WebSocket tests."""
    server = make_server("127.0.0.1", 0, app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield f"127.0.0.1:{server.server_port}"
    server.shutdown()


@pytest.fixture
def mailer(services):
    return services[Mailer]


@pytest.fixture
def push_sender(services):
    return services[PushSender]


@pytest.fixture
def family():
    return create_family()


@pytest.fixture
def parent(family):
    return create_parent(family)


@pytest.fixture
def child(family):
    return create_child(family)


@pytest.fixture
def anonymous_client():
    return ApiClient()


@pytest.fixture
def parent_client(parent):
    return ApiClient(parent)


@pytest.fixture
def child_client(child):
    return ApiClient(child)
