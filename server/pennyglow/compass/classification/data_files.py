"""Locations of the classifier's data files."""

import tomllib
from pathlib import Path
from typing import Any

DATA_DIRECTORY = Path(__file__).parent / "data"
CORPUS_DIRECTORY = DATA_DIRECTORY / "corpus"
MODEL_PATH = DATA_DIRECTORY / "model.jsonl.gz"


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((DATA_DIRECTORY / file_name).read_text(encoding="utf-8"))
