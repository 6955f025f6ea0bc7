from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("chores", __name__)
