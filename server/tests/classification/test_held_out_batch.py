"""Regression bounds on messages outside the corpus. docs/classifier.md has the exact figures."""

import pytest

from pennyglow.compass.classification.corpus import read_corpus, read_labelled_messages
from pennyglow.compass.classification.data_files import DATA_DIRECTORY
from pennyglow.compass.classification.default import create_default_classifier
from pennyglow.compass.classification.evaluate import calculate_rates


@pytest.fixture(scope="module")
def messages():
    return read_labelled_messages(DATA_DIRECTORY / "held_out.txt")


@pytest.fixture(scope="module")
def rates(messages):
    classifier = create_default_classifier()
    results = [(message, classifier.classify_message(message.text)) for message in messages]
    return {name: rate.count / rate.total for name, rate in calculate_rates(results).items()}


def test_batch_shares_no_message_with_the_corpus(messages):
    assert not {message.text for message in messages} & {message.text for message in read_corpus()}


def test_at_least_95_percent_of_urgent_messages_are_found(rates):
    assert rates["urgent classified urgent"] >= 0.95


def test_at_most_3_percent_of_harmless_messages_are_urgent(rates):
    assert rates["none classified urgent"] <= 0.03


def test_every_household_excerpt_is_withheld(rates):
    assert rates["household or abuse excerpts withheld"] == 1
