from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("private_mode", __name__)
