from collections import Counter

import pytest

from pennyglow.compass.classification import train
from pennyglow.compass.classification.corpus import (
    LabelledMessage,
    read_corpus,
    read_labelled_messages,
)
from pennyglow.compass.classification.data_files import MODEL_PATH
from pennyglow.compass.classification.model import load_model, save_model
from pennyglow.wellbeing.labels import RiskCategory, RiskLevel

CORPUS = read_corpus()
SAMPLE = CORPUS[::100]
UNSEEN_TEXTS = [message.text for message in CORPUS[7::1000]]


@pytest.fixture(scope="module")
def exported_model(tmp_path_factory):
    path = tmp_path_factory.mktemp("model") / "model.jsonl.gz"
    save_model(train.train_model(SAMPLE), path)
    return load_model(path)


@pytest.fixture(scope="module")
def fitted_estimators():
    return train.fit_estimators(SAMPLE)


def get_feature_indices(model, text):
    return model.get_feature_indices(train.extract_message_features(text))


def test_committed_model_was_trained_on_the_current_corpus():
    assert load_model(MODEL_PATH).training_digest == train.calculate_training_digest(CORPUS)


def test_exported_urgency_score_matches_scikit_learn(exported_model, fitted_estimators):
    vectorizer, estimators = fitted_estimators
    urgency = exported_model.heads["urgency"]["urgent"]

    scores = [
        urgency.calculate_score(get_feature_indices(exported_model, text)) for text in UNSEEN_TEXTS
    ]

    expected_scores = estimators["urgency"].decision_function(vectorizer.transform(UNSEEN_TEXTS))
    assert scores == pytest.approx(list(expected_scores), abs=0.01)


@pytest.mark.parametrize("head_name", ["risk", "mood"])
def test_exported_probabilities_match_scikit_learn(exported_model, fitted_estimators, head_name):
    vectorizer, estimators = fitted_estimators
    expected_rows = estimators[head_name].predict_proba(vectorizer.transform(UNSEEN_TEXTS))

    for text, expected_row in zip(UNSEEN_TEXTS, expected_rows, strict=True):
        indices = get_feature_indices(exported_model, text)
        probabilities = exported_model.predict_probabilities(head_name, indices)
        assert list(probabilities.values()) == pytest.approx(list(expected_row), abs=0.005)


def test_corpus_has_no_duplicate_message():
    counts = Counter(message.text.lower() for message in CORPUS)

    assert [text for text, count in counts.items() if count > 1] == []


def test_corpus_covers_every_category():
    counts = Counter(message.category for message in CORPUS)

    assert min(counts[category] for category in RiskCategory) >= 100


def test_commentary_section_is_harmless(tmp_path):
    path = tmp_path / "corpus.txt"
    path.write_text("[commentary]\nWhat a goal\n")

    expected_message = LabelledMessage("What a goal", RiskLevel.NONE, is_commentary=True)
    assert read_labelled_messages(path) == [expected_message]


def test_message_without_a_section_header_is_rejected(tmp_path):
    path = tmp_path / "corpus.txt"
    path.write_text("hello\n")

    with pytest.raises(ValueError, match="precedes the first section header"):
        read_labelled_messages(path)
