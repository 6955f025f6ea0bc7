from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("media", __name__)
