"""The WebSocket endpoint. The handshake offers two subprotocols: "pennyglow" and the token."""

import contextlib
import threading

from apiflask import APIBlueprint
from flask import current_app, g, request
from flask_sock import Sock
from simple_websocket import ConnectionClosed, Server

from pennyglow.api.errors import RateLimitedError
from pennyglow.api.principal import authenticate_token, get_principal
from pennyglow.api.rate_limits import DeviceRateLimiter
from pennyglow.clock import get_current_time
from pennyglow.database import db
from pennyglow.realtime.client_events import handle_frame
from pennyglow.realtime.hub import Connection, SocketHub
from pennyglow.services import get_service

SUBPROTOCOL = "pennyglow"
MAX_FRAME_BYTES = 32_768
CLOSE_TRY_AGAIN = 1013
SUBSCRIBE_TIMEOUT_SECONDS = 2

blueprint = APIBlueprint("realtime", __name__, enable_openapi=False)


def get_access_token() -> str:
    return request.headers.get("Sec-WebSocket-Protocol", "").rpartition(",")[2].strip()


@blueprint.before_request
def authenticate_handshake() -> None:
    g.principal = authenticate_token(get_access_token())
    get_service(DeviceRateLimiter).count_request(g.principal.device_id)
    db.session.close()  # An open socket must not hold a database connection.


def serve_socket(socket: Server) -> None:
    access_token, principal = get_access_token(), get_principal()
    if principal.family is None:
        socket.close(CLOSE_TRY_AGAIN)
        return

    hub = get_service(SocketHub)
    hub.wait_until_subscribed(SUBSCRIBE_TIMEOUT_SECONDS)
    child_id = principal.child.id if principal.child else None
    connection = Connection(principal.family.id, principal.device_id, child_id)
    sender = threading.Thread(target=_send_frames, args=(socket, connection), daemon=True)
    sender.start()
    hub.add_connection(connection)
    try:
        connection.send_event("ready", {})
        while (
            remaining_seconds := (principal.expires_at - get_current_time()).total_seconds()
        ) > 0:
            if (frame := socket.receive(remaining_seconds)) is not None:
                get_service(DeviceRateLimiter).count_request(principal.device_id)
                with current_app.app_context():
                    handle_frame(connection, access_token, frame)
    except RateLimitedError:
        socket.close(CLOSE_TRY_AGAIN)
    finally:
        hub.remove_connection(connection)
        connection.close()
        sender.join()


def _send_frames(socket: Server, connection: Connection) -> None:
    with contextlib.suppress(ConnectionClosed, OSError):
        while (frame := connection.outgoing_frames.get()) is not None:
            socket.send(frame)
        socket.close()


Sock().route("/socket", bp=blueprint)(serve_socket)
