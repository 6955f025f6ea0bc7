from pennyglow.services import Services
from pennyglow.settings import Settings


def create_compass_services(settings: Settings) -> Services:
    return {}
