from pennyglow.media.storage import DirectoryMediaStorage, MediaStorage
from pennyglow.services import Services
from pennyglow.settings import Settings


def create_media_services(settings: Settings) -> Services:
    return {MediaStorage: DirectoryMediaStorage(settings.media_directory)}
