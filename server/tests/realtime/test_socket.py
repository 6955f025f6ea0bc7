import json

import pytest
from websockets.exceptions import ConnectionClosed, InvalidStatus

from pennyglow.database import db
from pennyglow.realtime.events import publish_event
from tests.factories.families import create_child, create_family
from tests.support import SOCKET_TIMEOUT_SECONDS, open_socket, receive_event


def receive_next_event_type(socket, family):
    """Publish a sentinel to the whole family; it arrives first unless another event precedes it."""
    publish_event(family.id, "sentinel", {}, child_ids=None)
    db.session.commit()
    return json.loads(socket.recv(SOCKET_TIMEOUT_SECONDS))["type"]


def test_ping_is_answered(server_address, child_client):
    with open_socket(server_address, child_client) as socket:
        socket.send(json.dumps({"type": "ping"}))

        assert receive_event(socket, "pong") == {}


def test_invalid_token_fails_the_handshake(server_address, anonymous_client):
    anonymous_client.access_token = "not.a.token"

    with pytest.raises(InvalidStatus) as refusal, open_socket(server_address, anonymous_client):
        pass

    assert refusal.value.response.status_code == 401


def test_sign_out_closes_the_socket(server_address, parent_client):
    with open_socket(server_address, parent_client) as socket:
        parent_client.sign_out()

        with pytest.raises(ConnectionClosed):
            receive_event(socket, "pong")


def test_event_reaches_the_addressed_child(server_address, family, child, child_client):
    with open_socket(server_address, child_client) as socket:
        publish_event(family.id, "example", {}, child_ids=[child.id])

        assert receive_next_event_type(socket, family) == "example"


def test_event_does_not_reach_a_sibling(server_address, family, child_client):
    sibling = create_child(family, name="Theo")
    with open_socket(server_address, child_client) as socket:
        publish_event(family.id, "example", {}, child_ids=[sibling.id])

        assert receive_next_event_type(socket, family) == "sentinel"


def test_event_does_not_reach_another_family(server_address, family, parent_client):
    with open_socket(server_address, parent_client) as socket:
        publish_event(create_family().id, "example", {}, child_ids=None)

        assert receive_next_event_type(socket, family) == "sentinel"


def test_event_of_rolled_back_transaction_is_not_sent(server_address, family, parent_client):
    with open_socket(server_address, parent_client) as socket:
        publish_event(family.id, "example", {}, child_ids=None)
        db.session.rollback()

        assert receive_next_event_type(socket, family) == "sentinel"


@pytest.mark.parametrize(
    "frame",
    ["", "{", "[]", '{"type": 1}', '{"type": "unknown"}', b"\xff", "[" * 5000],
    ids=range(7),
)
def test_invalid_frame_gets_an_error_event(server_address, child_client, frame):
    with open_socket(server_address, child_client) as socket:
        socket.send(frame)

        assert receive_event(socket, "error")["code"] == "invalid_request"
