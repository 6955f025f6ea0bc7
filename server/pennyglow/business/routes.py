from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("business", __name__)
