from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("memories", __name__)
