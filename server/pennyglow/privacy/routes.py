from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("privacy", __name__)
