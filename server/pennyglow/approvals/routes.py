from pennyglow.api.blueprint import FeatureBlueprint

blueprint = FeatureBlueprint("approvals", __name__)
