from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("streaks", __name__)
