"""The order of features that docs/architecture.md gives."""

import re
from pathlib import Path

import pytest

import pennyglow

FEATURES = [
    "families",
    "accounts",
    "subscriptions",
    "celebrations",
    "media",
    "bank",
    "streaks",
    "chores",
    "memories",
    "business",
    "payday",
    "approvals",
    "wellbeing",
    "compass",
    "home",
    "privacy",
    "private_mode",
]
IMPORT_PATTERN = re.compile(r"^\s*(?:from|import) pennyglow\.(\w+)", re.MULTILINE)


@pytest.mark.parametrize("feature", FEATURES)
def test_feature_imports_no_later_feature(feature):
    paths = Path(pennyglow.__file__).with_name(feature).rglob("*.py")

    imported_names = {name for path in paths for name in IMPORT_PATTERN.findall(path.read_text())}

    assert imported_names.isdisjoint(FEATURES[FEATURES.index(feature) + 1 :])
