"""Reads the tables of cases that the app's tests also run."""

import json
from pathlib import Path

import pytest

CASES_DIRECTORY = Path(__file__).parents[2] / "test" / "cases"


def parametrize_cases(file_name):
    cases = json.loads((CASES_DIRECTORY / file_name).read_text())
    return pytest.mark.parametrize("case", cases, ids=[case["name"] for case in cases])
