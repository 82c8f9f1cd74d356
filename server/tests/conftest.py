"""Fixtures for the data that the repository does not contain."""

import os
from pathlib import Path

import pytest

from sixstem.weights import WEIGHT_FILES

pytest_plugins = ["tests.support.service_fixtures"]


@pytest.fixture(scope="session")
def model_directory():
    directory = Path(os.environ.get("MODEL_DIRECTORY", ""))
    missing_names = [file.name for file in WEIGHT_FILES if not (directory / file.name).exists()]
    if missing_names:
        pytest.skip(f"MODEL_DIRECTORY does not contain {', '.join(missing_names)}")
    return directory


@pytest.fixture(scope="session")
def audio_directory():
    if "AUDIO_DIRECTORY" not in os.environ:
        pytest.skip("AUDIO_DIRECTORY is not set")
    return Path(os.environ["AUDIO_DIRECTORY"])
