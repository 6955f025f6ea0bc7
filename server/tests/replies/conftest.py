import pytest

from tests.replies.conversation import Conversation


@pytest.fixture(autouse=True)
def services():
    """Replaces the root fixture, since reply generation needs no database."""


@pytest.fixture
def conversation():
    return Conversation()
