"""Trains the model from the corpus and writes data/model.jsonl.gz.

The server never imports this module, which keeps scikit-learn out of its memory.
"""

import hashlib
import json
from array import array
from collections import Counter
from collections.abc import Sequence
from dataclasses import asdict, dataclass
from typing import Any

import numpy as np
from sklearn.feature_extraction.text import CountVectorizer
from sklearn.linear_model import LogisticRegression
from sklearn.naive_bayes import MultinomialNB

from pennyglow.compass.classification.assessment import COMMENTARY_LABEL, WATCH_FALSE_ALERT_COST
from pennyglow.compass.classification.corpus import LabelledMessage, read_corpus
from pennyglow.compass.classification.data_files import MODEL_PATH
from pennyglow.compass.classification.features import extract_features, prepare_text
from pennyglow.compass.classification.model import LinearFunction, Model, save_model
from pennyglow.compass.classification.vocabulary import Vocabulary
from pennyglow.wellbeing.labels import RiskLevel


@dataclass(frozen=True)
class Hyperparameters:
    inverse_regularization: float = 0.4
    # Bounds the model's memory. Keeping every feature is no more accurate.
    max_feature_count: int = 55_000
    min_messages_per_feature: int = 2
    min_messages_per_numerous_feature: int = 4
    min_log_count_ratio: float = 0.2
    log_count_ratio_exponent: float = 0.75
    # Features of NUMEROUS_FEATURE_KINDS are correlated, so each counts for less.
    numerous_feature_scale: float = 0.55
    watch_urgency_weight: float = WATCH_FALSE_ALERT_COST


HYPERPARAMETERS = Hyperparameters()
NUMEROUS_FEATURE_KINDS = ("characters ", "skipgram ", "class_trigram ", "concept_trigram ")


def extract_message_features(text: str) -> list[str]:
    return sorted(set().union(*extract_features(prepare_text(text))))


def get_head_labels(message: LabelledMessage) -> dict[str, str | None]:
    """Return each head's label for message. A head does not train on a None label."""
    return {
        "urgency": RiskLevel.URGENT if message.risk_level is RiskLevel.URGENT else RiskLevel.NONE,
        "risk": message.category or message.risk_level,
        "mood": message.mood,
        "register": COMMENTARY_LABEL if message.is_commentary else "chat",
    }


def calculate_training_digest(messages: Sequence[LabelledMessage]) -> str:
    """Hash the training inputs, so that a test detects a model that is out of date."""
    examples = [(extract_message_features(item.text), get_head_labels(item)) for item in messages]
    return hashlib.sha256(json.dumps([asdict(HYPERPARAMETERS), examples]).encode()).hexdigest()


def fit_estimators(messages: Sequence[LabelledMessage]) -> tuple[Any, dict[str, Any]]:
    """Return the vectorizer of the selected features and the fitted estimator of each head."""
    vectorizer = CountVectorizer(analyzer=extract_message_features)
    matrix = vectorizer.fit_transform(message.text for message in messages)
    features = vectorizer.get_feature_names_out()
    columns = _select_columns(matrix, features, messages)
    estimators = {
        head_name: _fit_head(head_name, matrix[:, columns], features[columns], messages)
        for head_name in get_head_labels(messages[0])
    }
    selected_vectorizer = CountVectorizer(
        analyzer=extract_message_features, vocabulary=features[columns], lowercase=False
    )
    return selected_vectorizer, estimators


def _select_columns(matrix: Any, features: Any, messages: Sequence[LabelledMessage]) -> Any:
    """Return the columns of the frequent features that contribute most to the urgency score."""
    message_counts = matrix.getnnz(axis=0)
    columns = np.flatnonzero(message_counts >= np.vectorize(_get_min_count)(features))
    estimator = _fit_head("urgency", matrix[:, columns], features[columns], messages)
    contributions = np.abs(estimator.coef_[0]) * np.sqrt(message_counts[columns])
    return np.sort(columns[np.argsort(-contributions)[: HYPERPARAMETERS.max_feature_count]])


def _fit_head(
    head_name: str, matrix: Any, features: Any, messages: Sequence[LabelledMessage]
) -> Any:
    labels = np.array([str(get_head_labels(item)[head_name] or "") for item in messages])
    sample_weights = np.array([_get_sample_weight(item, head_name) for item in messages])
    is_numerous = [feature.startswith(NUMEROUS_FEATURE_KINDS) for feature in features]
    feature_scales = np.where(is_numerous, HYPERPARAMETERS.numerous_feature_scale, 1)
    rows = np.flatnonzero(labels)
    return _fit_estimator(matrix[rows], labels[rows], sample_weights[rows], feature_scales)


def _get_min_count(feature: str) -> int:
    if feature.startswith(NUMEROUS_FEATURE_KINDS):
        return HYPERPARAMETERS.min_messages_per_numerous_feature
    return HYPERPARAMETERS.min_messages_per_feature


def _get_sample_weight(message: LabelledMessage, head_name: str) -> float:
    is_discounted = head_name == "urgency" and message.risk_level is RiskLevel.WATCH
    return HYPERPARAMETERS.watch_urgency_weight if is_discounted else 1


def _fit_estimator(matrix: Any, labels: Any, sample_weights: Any, feature_scales: Any) -> Any:
    """Fit on features scaled by their naive Bayes log-count ratio.

    Scaling regularizes an uninformative feature more. The scales are folded into coef_, so
    inference reads unscaled features.
    """
    log_probabilities = MultinomialNB().fit(matrix, labels).feature_log_prob_
    ratios = np.ptp(log_probabilities, axis=0) + HYPERPARAMETERS.min_log_count_ratio
    scales = feature_scales * ratios**HYPERPARAMETERS.log_count_ratio_exponent
    estimator = LogisticRegression(C=HYPERPARAMETERS.inverse_regularization, max_iter=1000)
    estimator.fit(matrix.multiply(scales).tocsr(), labels, sample_weights)
    estimator.coef_ *= scales
    return estimator


def train_model(messages: Sequence[LabelledMessage]) -> Model:
    vectorizer, estimators = fit_estimators(messages)
    features = vectorizer.get_feature_names_out()
    word_counts = Counter(word for item in messages for word in prepare_text(item.text).split())
    return Model(
        training_digest=calculate_training_digest(messages),
        vocabulary=Vocabulary([word for word, _ in word_counts.most_common()]),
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
