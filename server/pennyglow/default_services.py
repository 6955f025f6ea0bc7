"""The production implementation of every interface. A push provider plugs in here."""

from pennyglow.compass.providers import create_compass_services
from pennyglow.media.storage import DirectoryMediaStorage, MediaStorage
from pennyglow.notifications.mail import Mailer, SmtpMailer
from pennyglow.notifications.push import PushSender, UnconfiguredPushSender
from pennyglow.services import Services
from pennyglow.settings import Settings
from pennyglow.subscriptions.providers import create_purchase_verifiers
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import PurchaseVerifiers
from pennyglow.wellbeing.snapshot_generator import DefaultSnapshotGenerator, SnapshotGenerator


def create_default_services(settings: Settings) -> Services:
    return {
        Mailer: SmtpMailer(),
        PushSender: UnconfiguredPushSender(),
        PurchaseVerifiers: create_purchase_verifiers(StoreSettings()),
        MediaStorage: DirectoryMediaStorage(settings.media_directory),
        SnapshotGenerator: DefaultSnapshotGenerator(),
        **create_compass_services(),
    }
