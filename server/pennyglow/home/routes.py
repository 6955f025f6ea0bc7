from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("home", __name__)
