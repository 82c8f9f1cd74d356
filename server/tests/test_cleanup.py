import os
from datetime import UTC, datetime, timedelta
from uuid import uuid4

from sqlalchemy import insert, select

from sixstem.cleanup import delete_stale_data
from sixstem.diagnostics.models import DiagnosticsRecord
from sixstem.jobs.models import Job
from tests.support.database import expire_job


def create_job_directory(settings, name):
    directory = settings.storage_directory / "jobs" / name
    directory.mkdir(parents=True)
    return directory


def backdate_directory(directory):
    os.utime(directory, (0, 0))


def select_column(engine, column):
    with engine.connect() as connection:
        return connection.scalars(select(column)).all()


def test_expired_job_is_deleted_with_its_files(done_job_id, engine, settings, list_stored_paths):
    expire_job(engine, done_job_id)

    delete_stale_data(engine, settings)

    assert select_column(engine, Job.id) == []
    assert list_stored_paths() == []


def test_unexpired_job_is_kept(device, done_job_id, engine, settings):
    backdate_directory(settings.storage_directory / "jobs" / done_job_id)

    delete_stale_data(engine, settings)

    assert device.send_request("GET", f"/jobs/{done_job_id}/stems/bass").status_code == 200


def test_orphaned_directory_is_deleted(engine, settings):
    directory = create_job_directory(settings, str(uuid4()))
    backdate_directory(directory)

    delete_stale_data(engine, settings)

    assert not directory.exists()


def test_directory_of_upload_in_progress_is_kept(engine, settings):
    directory = create_job_directory(settings, str(uuid4()))

    delete_stale_data(engine, settings)

    assert directory.exists()


def test_directory_not_named_after_job_is_kept(engine, settings):
    directory = create_job_directory(settings, "lost+found")
    backdate_directory(directory)

    delete_stale_data(engine, settings)

    assert directory.exists()


def test_diagnostics_older_than_30_days_are_deleted(engine, settings):
    with engine.begin() as connection:
        for age_days in (29, 31):
            statement = insert(DiagnosticsRecord).values(
                name=f"age_{age_days}",
                app_version="1.0.0",
                platform="ios",
                values={},
                created_at=datetime.now(UTC) - timedelta(days=age_days),
            )
            connection.execute(statement)

    delete_stale_data(engine, settings)

    assert select_column(engine, DiagnosticsRecord.name) == ["age_29"]
