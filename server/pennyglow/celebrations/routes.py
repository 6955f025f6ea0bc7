from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("celebrations", __name__)
