from pennyglow.subscriptions.app_store import AppStoreVerifier
from pennyglow.subscriptions.google_play import GooglePlayVerifier
from pennyglow.subscriptions.models import Store
from pennyglow.subscriptions.settings import StoreSettings
from pennyglow.subscriptions.verification import PurchaseVerifier, PurchaseVerifiers


def create_purchase_verifiers(settings: StoreSettings) -> PurchaseVerifiers:
    verifiers: dict[Store, PurchaseVerifier] = {}
    key_file, root_file = settings.app_store_key_file, settings.app_store_root_certificate_file
    if key_file and root_file:
        verifiers[Store.APP_STORE] = AppStoreVerifier(
            settings, key_file.read_text(), root_file.read_bytes()
        )
    if key_file := settings.google_play_key_file:
        verifiers[Store.GOOGLE_PLAY] = GooglePlayVerifier(settings, key_file.read_text())
    return PurchaseVerifiers(verifiers)
