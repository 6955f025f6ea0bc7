import uuid
from typing import Protocol

import structlog

logger = structlog.get_logger()


class PushSender(Protocol):
    def send_notification(
        self, device_id: uuid.UUID, title: str, body: str, data: dict[str, str]
    ) -> None:
        """Send to the device's push token, or raise. Call it from a job, which retries it."""


class UnconfiguredPushSender:
    """Used until the operator adds a provider. Alerts still arrive by socket and email."""

    def send_notification(
        self, device_id: uuid.UUID, title: str, body: str, data: dict[str, str]
    ) -> None:
        logger.warning("push_provider_not_configured", device_id=str(device_id))
