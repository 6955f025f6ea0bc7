from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("subscriptions", __name__)
