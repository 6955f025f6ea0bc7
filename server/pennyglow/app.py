"""The application factory."""

from datetime import timedelta

from apiflask import APIFlask
from celery import Celery
from flask import Response
from flask_jwt_extended import JWTManager
from flask_mail import Mail
from redis import Redis
from werkzeug.middleware.proxy_fix import ProxyFix

from pennyglow.api.errors import register_error_handlers
from pennyglow.api.rate_limits import DeviceRateLimiter, limiter
from pennyglow.api.schemas import JsonProvider
from pennyglow.blueprints import BLUEPRINTS
from pennyglow.database import db
from pennyglow.jobs.worker import create_celery
from pennyglow.realtime.events import add_changed_topics_header, get_event_channel
from pennyglow.realtime.hub import SocketHub
from pennyglow.realtime.routes import MAX_FRAME_BYTES, SUBPROTOCOL
from pennyglow.request_logging import configure_logging
from pennyglow.services import Services
from pennyglow.settings import REDIS_SOCKET_OPTIONS, Settings
from pennyglow.specification import finalize_specification

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
MAX_BODY_BYTES = 262_144
REDIS_HEALTH_CHECK_INTERVAL_SECONDS = 25


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask(__name__, title="Pennyglow", version="1", docs_path=None, spec_path=None)
    app.config.update(_create_flask_config(settings))
    app.json = JsonProvider(app)
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]

    configure_logging(app)
    register_error_handlers(app)
    app.spec_processor(finalize_specification)
    app.after_request(add_changed_topics_header)
    app.after_request(_forbid_caching)
    db.init_app(app)
    limiter.init_app(app)
    JWTManager(app)
    Mail(app)
    for blueprint in BLUEPRINTS:
        app.register_blueprint(blueprint)

    redis = Redis.from_url(
        settings.redis_url,
        health_check_interval=REDIS_HEALTH_CHECK_INTERVAL_SECONDS,
        **REDIS_SOCKET_OPTIONS,
    )
    app.extensions["services"] = {
        Settings: settings,
        Redis: redis,
        Celery: create_celery(app, settings),
        SocketHub: SocketHub(redis, get_event_channel(settings)),
        DeviceRateLimiter: DeviceRateLimiter(settings.device_requests_per_minute),
        **services,
    }
    return app


def _forbid_caching(response: Response) -> Response:
    """iOS keeps responses in a disk cache that would outlast sign-out."""
    response.headers["Cache-Control"] = "no-store"
    return response


def _create_flask_config(settings: Settings) -> dict[str, object]:
    return {
        "OPENAPI_VERSION": "3.1.0",
        "SECURITY_SCHEMES": {"bearer": {"type": "http", "scheme": "bearer"}},
        "MAX_CONTENT_LENGTH": MAX_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": settings.sqlalchemy_url,
        "SQLALCHEMY_ENGINE_OPTIONS": {
            # An outage is answered with 503 before the app's own timeout of 15 seconds.
            "pool_timeout": 10,
            "connect_args": {"connect_timeout": 5, "tcp_user_timeout": 10_000},
        },
        "SECRET_KEY": settings.secret_key.get_secret_value(),
        "JWT_ACCESS_TOKEN_EXPIRES": ACCESS_TOKEN_LIFETIME,
        # Omits two unused claims, since decoding a token costs time for each character.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "JWT_ENCODE_NBF": False,
        "RATELIMIT_STORAGE_URI": settings.redis_url,
        "RATELIMIT_STORAGE_OPTIONS": REDIS_SOCKET_OPTIONS,
        "RATELIMIT_KEY_PREFIX": settings.redis_namespace,
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        "MAIL_SERVER": settings.mail_server,
        "MAIL_PORT": settings.mail_port,
        "MAIL_USE_TLS": settings.mail_use_tls,
        "MAIL_USERNAME": settings.mail_username,
        "MAIL_PASSWORD": settings.mail_password and settings.mail_password.get_secret_value(),
        "MAIL_DEFAULT_SENDER": settings.mail_sender,
        "SOCK_SERVER_OPTIONS": {
            "subprotocols": [SUBPROTOCOL],
            "max_message_size": MAX_FRAME_BYTES,
            "ping_interval": 25,
            # The token is not a cookie, so another site cannot make a browser send it.
            "cors_allowed_origins": ["*"],
        },
    }
