import io
import json

import pytest
from sqlalchemy import exc

from pennyglow.accounts import service


@pytest.fixture
def fail_session_route(monkeypatch):
    def set_error(error):
        def raise_error(*_):
            raise error

        monkeypatch.setattr(service, "list_parents", raise_error)

    return set_error


def test_exhausted_pool_is_a_retryable_error(fail_session_route, parent_client):
    fail_session_route(exc.TimeoutError("pool limit reached"))

    response = parent_client.get("/session")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


def test_unhandled_error_is_logged_with_the_request_id(
    app, fail_session_route, parent_client, monkeypatch
):
    output = io.StringIO()
    monkeypatch.setattr(app.logger.handlers[0], "stream", output)
    fail_session_route(KeyError("missing_key"))

    response = parent_client.get("/session")

    entry = json.loads(output.getvalue())
    assert entry["request_id"] == response.headers["X-Request-Id"]
    assert "missing_key" in entry["exception"]
