import json
from contextlib import ExitStack

import pytest
from websockets import ConnectionClosed

from pennyglow.api.rate_limits import DeviceRateLimiter
from pennyglow.realtime.hub import MAX_SOCKETS_PER_DEVICE
from pennyglow.realtime.routes import CLOSE_TRY_AGAIN
from tests.faults.processes import wait_until
from tests.support import open_socket, receive_event

REQUESTS_PER_MINUTE = 3


@pytest.fixture
def low_limit(services):
    services[DeviceRateLimiter] = DeviceRateLimiter(REQUESTS_PER_MINUTE)


@pytest.fixture
def limited_client(low_limit, child_client):
    for _ in range(REQUESTS_PER_MINUTE):
        assert child_client.get("/session").status_code == 200
    return child_client


def test_request_above_the_limit_is_refused(limited_client):
    response = limited_client.get("/session")

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_limit_does_not_affect_another_device(limited_client, parent_client):
    assert parent_client.get("/session").status_code == 200


def test_limit_resets_in_the_next_minute(limited_client, set_time):
    set_time("2027-01-11 12:01")

    assert limited_client.get("/session").status_code == 200


def test_frame_above_the_limit_closes_the_socket(low_limit, server_address, child_client):
    with open_socket(server_address, child_client) as socket:
        for _ in range(REQUESTS_PER_MINUTE - 1):  # The handshake counts as one.
            socket.send(json.dumps({"type": "ping"}))
            receive_event(socket, "pong")

        socket.send(json.dumps({"type": "ping"}))

        close_frame = wait_until(lambda: socket.protocol.close_rcvd, "the socket closes")
        assert close_frame.code == CLOSE_TRY_AGAIN


def test_socket_above_the_limit_closes_the_oldest(server_address, child_client):
    with ExitStack() as stack:
        sockets = [
            stack.enter_context(open_socket(server_address, child_client))
            for _ in range(MAX_SOCKETS_PER_DEVICE + 1)
        ]

        with pytest.raises(ConnectionClosed):
            receive_event(sockets[0], "pong")
