from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from pennyglow.services import get_service
from pennyglow.settings import Settings

limiter = Limiter(get_remote_address)

limit_authentication_rate = limiter.limit(lambda: get_service(Settings).authentication_rate_limit)
"""Decorator for routes that check a secret or send mail. Counts per route and client address."""
