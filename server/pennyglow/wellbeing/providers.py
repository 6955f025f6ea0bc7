from pennyglow.services import Services
from pennyglow.settings import Settings
from pennyglow.wellbeing.snapshot_generator import DefaultSnapshotGenerator, SnapshotGenerator


def create_wellbeing_services(settings: Settings) -> Services:
    return {SnapshotGenerator: DefaultSnapshotGenerator()}
