from pennyglow.services import Services
from pennyglow.settings import Settings


def create_wellbeing_services(settings: Settings) -> Services:
    return {}
