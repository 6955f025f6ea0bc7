import threading
import time
import uuid
from collections import Counter

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from pennyglow.api.errors import RateLimitedError
from pennyglow.services import get_service
from pennyglow.settings import Settings

limiter = Limiter(get_remote_address)

limit_authentication_rate = limiter.limit(lambda: get_service(Settings).authentication_rate_limit)
"""Decorator for routes that check a secret or send mail. Counts per route and client address."""

limit_token_rate = limiter.limit(lambda: get_service(Settings).token_rate_limit)
"""Decorator for routes that take a device's stored token. Many devices may share one address."""


class DeviceRateLimiter:
    """Counts requests and socket frames per clock minute, in this process to save a round trip."""

    def __init__(self, requests_per_minute: int) -> None:
        self._limit = requests_per_minute
        self._lock = threading.Lock()
        self._minute = 0
        self._counts: Counter[uuid.UUID] = Counter()

    def count_request(self, device_id: uuid.UUID) -> None:
        """Raise RateLimitedError if the request exceeds the device's limit."""
        minute = int(time.time() // 60)
        with self._lock:
            if minute != self._minute:
                self._minute, self._counts = minute, Counter()
            self._counts[device_id] += 1
            if self._counts[device_id] > self._limit:
                raise RateLimitedError(f"device exceeds {self._limit} requests per minute")
