from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("wellbeing", __name__)
