from pennyglow.services import Services
from pennyglow.settings import Settings
from pennyglow.subscriptions.app_store import AppStoreVerifier
from pennyglow.subscriptions.google_play import GooglePlayVerifier
from pennyglow.subscriptions.models import Store
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import PurchaseVerifier, PurchaseVerifiers


def create_subscriptions_services(settings: Settings) -> Services:
    return {PurchaseVerifiers: create_purchase_verifiers(StoreSettings())}


def create_purchase_verifiers(settings: StoreSettings) -> PurchaseVerifiers:
    verifiers: dict[Store, PurchaseVerifier] = {}
    if key_file := settings.app_store_key_file:
        verifiers[Store.APP_STORE] = AppStoreVerifier(settings, key_file.read_text())
    if key_file := settings.google_play_key_file:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(settings, key_file.read_text())
    return PurchaseVerifiers(verifiers)
