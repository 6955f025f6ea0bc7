from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("compass", __name__)
