"""The production implementation of every interface. A push provider plugs in here."""

from pennyglow.compass.providers import create_compass_services
from pennyglow.media.providers import create_media_services
from pennyglow.notifications.mail import Mailer, SmtpMailer
from pennyglow.notifications.push import PushSender, UnconfiguredPushSender
from pennyglow.services import Services
from pennyglow.settings import Settings
from pennyglow.subscriptions.providers import create_subscriptions_services
from pennyglow.wellbeing.providers import create_wellbeing_services


def create_default_services(settings: Settings) -> Services:
    return {
        Mailer: SmtpMailer(),
        PushSender: UnconfiguredPushSender(),
        **create_subscriptions_services(settings),
        **create_media_services(settings),
        **create_wellbeing_services(settings),
        **create_compass_services(settings),
    }
