"""Trains the model from the corpus and writes data/model.json.gz.

The server never imports this module, which keeps scikit-learn out of its memory.
"""

import hashlib
import json
from array import array
from collections.abc import Sequence
from typing import Any

import numpy as np
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.naive_bayes import MultinomialNB

from pennyglow.compass.classification.corpus import LabelledMessage, read_corpus
from pennyglow.compass.classification.data_files import MODEL_PATH
from pennyglow.compass.classification.features import extract_features, prepare_text
from pennyglow.compass.classification.interface import RiskLevel
from pennyglow.compass.classification.model import LinearFunction, Model, save_model

INVERSE_REGULARIZATION = 0.25
MIN_MESSAGES_PER_FEATURE = 2
MIN_LOG_COUNT_RATIO = 0.2


def extract_message_features(text: str) -> list[str]:
    return sorted(set().union(*extract_features(prepare_text(text))))


def get_head_labels(message: LabelledMessage) -> dict[str, str | None]:
    """Return each head's label for message. A head does not train on a None label."""
    return {
        "urgency": RiskLevel.URGENT if message.risk_level is RiskLevel.URGENT else RiskLevel.NONE,
        "risk": message.category or message.risk_level,
        "mood": message.mood,
    }


def calculate_training_digest(messages: Sequence[LabelledMessage]) -> str:
    """Hash the training inputs, so that a test detects a model that is out of date."""
    examples = [(extract_message_features(item.text), get_head_labels(item)) for item in messages]
    inputs = [INVERSE_REGULARIZATION, MIN_MESSAGES_PER_FEATURE, MIN_LOG_COUNT_RATIO, examples]
    return hashlib.sha256(json.dumps(inputs).encode()).hexdigest()


def fit_estimators(messages: Sequence[LabelledMessage]) -> tuple[Any, dict[str, Any]]:
    """Return the fitted vectorizer and the fitted estimator of each head."""
    vectorizer = CountVectorizer(analyzer=extract_message_features, min_df=MIN_MESSAGES_PER_FEATURE)
    matrix = vectorizer.fit_transform(message.text for message in messages)
    labels_by_message = [get_head_labels(message) for message in messages]
    estimators = {}
    for head_name in labels_by_message[0]:
        labels_by_row = {
            row: str(labels[head_name])
            for row, labels in enumerate(labels_by_message)
            if labels[head_name]
        }
        estimators[head_name] = _fit_estimator(
            matrix[list(labels_by_row)], np.array(list(labels_by_row.values()))
        )
    return vectorizer, estimators


def _fit_estimator(matrix: Any, labels: Any) -> Any:
    """Fit on features scaled by their naive Bayes log-count ratio, which penalizes the weight of
    an uninformative feature more. The scale is folded into coef_, so inference does not need it.
    """
    log_probabilities = MultinomialNB().fit(matrix, labels).feature_log_prob_
    scales = np.sqrt(np.ptp(log_probabilities, axis=0) + MIN_LOG_COUNT_RATIO)
    estimator = LogisticRegression(C=INVERSE_REGULARIZATION, max_iter=1000)
    estimator.fit(matrix.multiply(scales).tocsr(), labels)
    estimator.coef_ *= scales
    return estimator


def train_model(messages: Sequence[LabelledMessage]) -> Model:
    vectorizer, estimators = fit_estimators(messages)
    features = vectorizer.get_feature_names_out()
    return Model(
        training_digest=calculate_training_digest(messages),
        indices_by_feature={feature: index for index, feature in enumerate(features)},
        heads={name: _export_estimator(estimator) for name, estimator in estimators.items()},
    )


def _export_estimator(estimator: Any) -> dict[str, LinearFunction]:
    """A binary estimator has one function, which gives the log-odds of its last class."""
    labels = estimator.classes_[-len(estimator.coef_) :]
    return {
        str(label): LinearFunction(round(float(intercept), 4), array("f", weights))
        for label, intercept, weights in zip(
            labels, estimator.intercept_, estimator.coef_, strict=True
        )
    }


def main() -> None:
    messages = read_corpus()
    model = train_model(messages)
    save_model(model, MODEL_PATH)
    print(f"Trained {len(model.indices_by_feature)} features on {len(messages)} messages")


if __name__ == "__main__":
    main()
