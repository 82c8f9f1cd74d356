"""Entry point of the worker: celery --app sixstem.worker worker --beat."""

from pathlib import Path

from sixstem.jobs.pipeline_loader import SongPipeline
from sixstem.worker_app import create_worker_app


def create_pipeline(model_directory: Path) -> SongPipeline:
    # Imported here, so that the supervisor and beat processes do not load torch.
    from sixstem.pipeline import Pipeline

    return Pipeline(model_directory)


app = create_worker_app(__name__, create_pipeline)
