import pytest

from pennyglow.compass.classification.default import create_default_classifier


@pytest.fixture(autouse=True)
def services():
    """Replace the root fixture, because the classifier needs no application or database."""


@pytest.fixture
def classify_message():
    return create_default_classifier().classify_message
