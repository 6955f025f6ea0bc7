from pennyglow.services import Services
from pennyglow.settings import Settings


def create_subscriptions_services(settings: Settings) -> Services:
    return {}
