import pytest

from sixstem.pipeline import Pipeline
from tests.pipeline.fake_analyzer import FakeAnalyzer
from tests.separation.stem_files import create_fake_network


@pytest.fixture
def analyzer():
    return FakeAnalyzer()


@pytest.fixture
def pipeline(tmp_path, analyzer):
    """A pipeline with fake models."""
    return Pipeline(tmp_path, lambda _: create_fake_network(), lambda *_: analyzer)


@pytest.fixture
def result_directory(tmp_path):
    return tmp_path / "results"
