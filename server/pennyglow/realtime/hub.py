"""The open sockets of one process, and the Redis subscription that feeds them."""

import json
import threading
import time
import uuid
from dataclasses import dataclass, field
from queue import SimpleQueue
from typing import Any

import structlog
from redis import Redis

from pennyglow.realtime.events import DEVICE_REVOKED, Event

RESUBSCRIBE_DELAY_SECONDS = 1
MAX_SOCKETS_PER_DEVICE = 5

logger = structlog.get_logger()


@dataclass(eq=False)
class Connection:
    family_id: uuid.UUID
    device_id: uuid.UUID
    child_id: uuid.UUID | None
    # A queue per socket keeps a slow client from delaying the others. None closes the socket.
    outgoing_frames: SimpleQueue[str | None] = field(default_factory=SimpleQueue)

    def send_event(self, event_type: str, data: dict[str, Any]) -> None:
        self.outgoing_frames.put(json.dumps({"type": event_type, "data": data}))

    def close(self) -> None:
        self.outgoing_frames.put(None)

    def is_recipient(self, event: Event) -> bool:
        if self.device_id == event.excluded_device_id:
            return False
        if self.child_id is None:
            return event.to_parents
        return event.child_ids is None or self.child_id in event.child_ids


class SocketHub:
    def __init__(self, redis: Redis, channel: str) -> None:
        self._redis = redis
        self._channel = channel
        self._connections: dict[uuid.UUID, list[Connection]] = {}
        self._lock = threading.Lock()
        self._subscribed = threading.Event()
        self._listener = threading.Thread(target=self._run_listener, daemon=True)
        self._is_started = False

    def wait_until_subscribed(self, timeout_seconds: float) -> None:
        """Start the listener on first use, so that workers and commands never run one."""
        with self._lock:
            if not self._is_started:
                self._is_started = True
                self._listener.start()
        self._subscribed.wait(timeout_seconds)

    def add_connection(self, connection: Connection) -> None:
        """Add connection, and close the device's oldest sockets beyond MAX_SOCKETS_PER_DEVICE."""
        with self._lock:
            connections = self._connections.setdefault(connection.family_id, [])
            connections.append(connection)
            same_device = [item for item in connections if item.device_id == connection.device_id]
            for oldest_connection in same_device[:-MAX_SOCKETS_PER_DEVICE]:
                oldest_connection.close()

    def remove_connection(self, connection: Connection) -> None:
        with self._lock:
            self._connections[connection.family_id].remove(connection)
            if not self._connections[connection.family_id]:
                del self._connections[connection.family_id]

    def _run_listener(self) -> None:
        while True:
            try:
                self._relay_events()
            except Exception as error:
                # The sockets stay open until Redis returns, so that a child can reach Compass.
                logger.warning("event_subscription_lost", error=repr(error))
                self._subscribed.clear()
                time.sleep(RESUBSCRIBE_DELAY_SECONDS)

    def _relay_events(self) -> None:
        with self._redis.pubsub() as subscription:  # type: ignore[no-untyped-call]
            subscription.subscribe(self._channel)
            while True:
                message = subscription.get_message(timeout=30)
                if message and message["type"] == "subscribe":
                    self._close_connections()
                    self._subscribed.set()
                elif message and message["type"] == "message":
                    self._deliver_event(Event.model_validate_json(message["data"]))

    def _deliver_event(self, event: Event) -> None:
        with self._lock:
            for connection in self._connections.get(event.family_id, []):
                if event.type == DEVICE_REVOKED:
                    if str(connection.device_id) == event.data["deviceId"]:
                        connection.close()
                elif connection.is_recipient(event):
                    connection.send_event(event.type, event.data)

    def _close_connections(self) -> None:
        """Events published while unsubscribed are lost; a reconnecting app refetches its data."""
        with self._lock:
            for connections in self._connections.values():
                for connection in connections:
                    connection.close()
