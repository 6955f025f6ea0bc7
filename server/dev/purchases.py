from pennyglow.services import Services


def create_fake_purchase_services() -> Services:
    return {}
