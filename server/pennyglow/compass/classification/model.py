"""Inference with the exported linear models. Uses the standard library only."""

import base64
import gzip
import json
import math
import struct
from array import array
from collections.abc import Collection, Iterable
from dataclasses import dataclass
from pathlib import Path

from pennyglow.compass.classification.vocabulary import Vocabulary


@dataclass(frozen=True)
class LinearFunction:
    intercept: float
    weights: "array[float]"

    def sum_weights(self, feature_indices: Iterable[int]) -> float:
        weights = self.weights
        return sum([weights[index] for index in feature_indices])

    def calculate_score(self, feature_indices: Iterable[int]) -> float:
        return self.intercept + self.sum_weights(feature_indices)


@dataclass(frozen=True)
class Model:
    """heads maps a task to the linear function of each of its labels."""

    training_digest: str
    vocabulary: Vocabulary
    indices_by_feature: dict[str, int]
    heads: dict[str, dict[str, LinearFunction]]

    def get_feature_indices(self, features: Iterable[str]) -> set[int]:
        return {index for index in map(self.indices_by_feature.get, features) if index is not None}

    def predict_probabilities(
        self, head_name: str, feature_indices: Collection[int]
    ) -> dict[str, float]:
        """Return the softmax over the labels of head_name."""
        scores = {
            label: function.calculate_score(feature_indices)
            for label, function in self.heads[head_name].items()
        }
        max_score = max(scores.values())
        exponentials = {label: math.exp(score - max_score) for label, score in scores.items()}
        total = sum(exponentials.values())
        return {label: exponential / total for label, exponential in exponentials.items()}


def save_model(model: Model, path: Path) -> None:
    """Write gzipped JSON Lines: a header, then one line for each label of each head.

    Each weight vector is base64 of little-endian 16-bit floats.
    """
    header = {
        "training_digest": model.training_digest,
        "vocabulary": model.vocabulary.words,
        "features": list(model.indices_by_feature),
    }
    functions = [
        [head_name, label, function.intercept, _encode_weights(function.weights)]
        for head_name, head in model.heads.items()
        for label, function in head.items()
    ]
    lines = "\n".join(json.dumps(record) for record in [header, *functions])
    path.write_bytes(gzip.compress(lines.encode(), mtime=0))


def load_model(path: Path) -> Model:
    """Read one line at a time, since the process would keep the memory of a whole document."""
    with gzip.open(path) as lines:
        header = json.loads(next(lines))
        indices_by_feature = {feature: index for index, feature in enumerate(header["features"])}
        heads: dict[str, dict[str, LinearFunction]] = {}
        for head_name, label, intercept, weights in map(json.loads, lines):
            function = LinearFunction(intercept, _decode_weights(weights))
            heads.setdefault(head_name, {})[label] = function
    vocabulary = Vocabulary(header["vocabulary"])
    return Model(header["training_digest"], vocabulary, indices_by_feature, heads)


def _encode_weights(weights: "array[float]") -> str:
    return base64.b64encode(struct.pack(f"<{len(weights)}e", *weights)).decode()


def _decode_weights(encoded_weights: str) -> "array[float]":
    data = base64.b64decode(encoded_weights)
    return array("f", struct.unpack(f"<{len(data) // 2}e", data))
