import json

import pytest

from pennyglow.realtime.routes import MAX_FRAME_BYTES
from tests.robustness.invalid_values import INVALID_JSON_DOCUMENTS, INVALID_TEXTS, iterate_mutations
from tests.support import SOCKET_TIMEOUT_SECONDS, create_id, open_socket


def send_frame(socket, frame):
    """Return the error code of the answer, or None for another answer."""
    socket.send(frame)
    answer = json.loads(socket.recv(SOCKET_TIMEOUT_SECONDS), parse_constant=pytest.fail)
    return answer["data"]["code"] if answer["type"] == "error" else None


def test_invalid_document_is_an_invalid_request(server_address, child_client):
    with open_socket(server_address, child_client) as socket:
        codes = {send_frame(socket, document) for document in INVALID_JSON_DOCUMENTS}

    assert codes == {"invalid_request"}


def test_invalid_field_causes_no_internal_error(server_address, child_client):
    child_client.put("/compass/agreement")
    message_id = create_id()
    data = {"id": message_id, "text": "Hello", "recentTurns": [{"sender": "child", "text": "Hi"}]}
    frames = [
        *iterate_mutations({"type": "compass.send", "data": data}),
        *({"type": "compass.send", "data": data | {"sealedText": text}} for text in INVALID_TEXTS),
        {"type": "compass.send", "data": {"id": float("nan")}},
    ]

    with open_socket(server_address, child_client) as socket:
        for frame in frames:
            text = json.dumps(frame).replace(message_id, create_id())
            if len(text) <= MAX_FRAME_BYTES:
                assert send_frame(socket, text) != "internal_error", text[:500]
