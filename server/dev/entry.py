"""Development entry point: the production app with stand-ins for mail, pushes and the stores."""

from celery import Celery
from flask_cors import CORS

from dev.notifications import ConsoleMailer, FakePushSender
from dev.purchases import create_fake_purchase_services
from dev.settings import create_dev_settings, get_data_directory
from pennyglow.app import create_app
from pennyglow.default_services import create_default_services
from pennyglow.migrations import register_migrations
from pennyglow.notifications.mail import Mailer
from pennyglow.notifications.push import PushSender

settings = create_dev_settings()
app = create_app(
    settings,
    {
        **create_default_services(settings),
        **create_fake_purchase_services(),
        Mailer: ConsoleMailer(get_data_directory(settings) / "mail.jsonl"),
        PushSender: FakePushSender(get_data_directory(settings) / "pushes.jsonl"),
    },
)
register_migrations(app)
CORS(app, origins=r"http://(localhost|127\.0\.0\.1):\d+$", expose_headers=["Changed-Topics"])
celery: Celery = app.extensions["services"][Celery]
