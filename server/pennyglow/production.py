"""Production entry point: `app` for gunicorn and flask, `celery` for the worker and scheduler."""

from celery import Celery

from pennyglow.app import create_app
from pennyglow.default_services import create_default_services
from pennyglow.settings import Settings

settings = Settings()
app = create_app(settings, create_default_services(settings))
celery: Celery = app.extensions["services"][Celery]
