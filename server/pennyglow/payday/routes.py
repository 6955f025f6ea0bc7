from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("payday", __name__)
