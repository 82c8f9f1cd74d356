import pytest

from sixstem.jobs.pipeline_loader import PipelineLoader
from sixstem.weights import ModelUnavailableError
from tests.support.fake_pipeline import FakePipeline


def create_pipeline(model_directory):
    if not model_directory.exists():
        raise ModelUnavailableError("weights are missing")
    return FakePipeline()


@pytest.fixture
def loader(settings):
    return PipelineLoader(create_pipeline, settings)


def test_pipeline_is_created_once(loader, settings):
    settings.model_directory.mkdir()

    assert loader.load_pipeline() is loader.load_pipeline()


def test_repeated_preload_failures_log_one_line(loader, settings, caplog):
    settings.model_retry_interval_seconds = 0

    loader.preload_pipeline()
    loader.preload_pipeline()

    assert caplog.messages == ["weights are missing"]


def test_preload_does_not_retry_within_retry_interval(loader, settings):
    loader.preload_pipeline()
    settings.model_directory.mkdir()

    loader.preload_pipeline()

    assert not loader.is_loaded


def test_load_retries_within_retry_interval(loader, settings):
    loader.preload_pipeline()
    settings.model_directory.mkdir()

    loader.load_pipeline()

    assert loader.is_loaded
