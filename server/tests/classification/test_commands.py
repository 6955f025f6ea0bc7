import json
import subprocess
import sys
from pathlib import Path

import pytest

PACKAGE = "pennyglow.compass.classification"
SERVER_DIRECTORY = Path(__file__).parents[2]


def run_python(*arguments, input_text=""):
    """Run with an empty environment, so that no setting is available."""
    return subprocess.run(
        [sys.executable, *arguments],
        input=input_text,
        capture_output=True,
        text=True,
        cwd=SERVER_DIRECTORY,
        env={},
    )


def test_classify_writes_one_line_per_message():
    input_text = '{"text": "my dad hits me"}\n\n{"text": "i like frogs"}\n'

    process = run_python("-m", f"{PACKAGE}.classify", input_text=input_text)

    records = [json.loads(line) for line in process.stdout.splitlines()]
    assert [(record["risk_level"], record["is_excerpt_withheld"]) for record in records] == [
        ("urgent", True),
        ("none", False),
    ]


@pytest.mark.parametrize("line", ["not json", "[]", '{"text": 1}'])
def test_classify_rejects_an_invalid_line_by_its_number(line):
    process = run_python("-m", f"{PACKAGE}.classify", input_text=f'{{"text": "hi"}}\n{line}\n')

    assert process.returncode == 1
    assert process.stderr.startswith("line 2 is not")


def test_evaluate_reports_the_rate_of_each_label(tmp_path):
    path = tmp_path / "batch.txt"
    path.write_text("[urgent abuse]\nmy dad hits me\ni like frogs\n[none]\ni like toads\n")

    lines = run_python("-m", f"{PACKAGE}.evaluate", str(path)).stdout.splitlines()

    assert lines[:2] == [
        "urgent classified urgent: 1/2 (50.0%)",
        "none classified urgent: 0/1 (0.0%)",
    ]


def test_inference_imports_no_numerical_library():
    code = (
        f"import sys, {PACKAGE}.default as default;"
        "default.create_default_classifier().classify_message('hi');"
        "print(sorted({'numpy', 'scipy', 'sklearn'} & set(sys.modules)))"
    )

    assert run_python("-c", code).stdout == "[]\n"
