from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("bank", __name__)
