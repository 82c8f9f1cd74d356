import errno
import threading
from itertools import groupby

import pytest

from sixstem.analysis.schemas import Analysis
from sixstem.audio.errors import UnsupportedFormatError
from sixstem.progress import Stage
from sixstem.song_result import SongResult
from sixstem.stems import StemKind
from tests.audio.signals import create_noise, write_audio

SEGMENT_COUNT = 3


class JobCancelledError(Exception):
    pass


def ignore_progress(stage, fraction):
    pass


def cancel_after_first_segment(stage, fraction):
    if fraction > 0:
        raise JobCancelledError


@pytest.fixture
def source_path(tmp_path):
    return write_audio(tmp_path / "song.wav", create_noise(16))


@pytest.fixture
def progress_reports(pipeline, source_path, result_directory):
    """The (stage, fraction, thread) of each progress report of a complete job."""
    reports = []
    pipeline.process_song(
        source_path,
        result_directory,
        lambda stage, fraction: reports.append((stage, fraction, threading.current_thread())),
    )
    return reports


def test_process_song_returns_format_and_analysis(pipeline, source_path, result_directory):
    result = pipeline.process_song(source_path, result_directory, ignore_progress)

    assert result == SongResult(44_100, 16_000, Analysis(bpm=120, key="A minor"))


def test_process_song_leaves_only_result_files(pipeline, source_path, result_directory):
    pipeline.process_song(source_path, result_directory, ignore_progress)

    expected_names = {"waveforms.json", "spectrogram.png", *(f"{kind}.wav" for kind in StemKind)}
    assert {path.name for path in result_directory.iterdir()} == expected_names


def test_progress_rises_monotonically_from_0_to_1(progress_reports):
    fractions = [fraction for _, fraction, _ in progress_reports]

    assert fractions == sorted(fractions)
    assert (fractions[0], fractions[-1]) == (0, 1)


def test_stages_are_reported_in_order(progress_reports):
    stages = [stage for stage, _ in groupby(stage for stage, _, _ in progress_reports)]

    assert stages == [Stage.SEPARATION, Stage.CHORDS, Stage.TEMPO]


def test_progress_advances_with_every_segment(progress_reports):
    fractions = {fraction for stage, fraction, _ in progress_reports if stage == Stage.SEPARATION}

    assert len(fractions - {0}) == SEGMENT_COUNT


def test_progress_is_reported_on_the_calling_thread(progress_reports):
    assert {thread for _, _, thread in progress_reports} == {threading.current_thread()}


def test_cancellation_leaves_no_files(pipeline, source_path, result_directory):
    with pytest.raises(JobCancelledError):
        pipeline.process_song(source_path, result_directory, cancel_after_first_segment)

    assert list(result_directory.iterdir()) == []


def test_cancellation_leaves_no_threads(pipeline, source_path, result_directory):
    initial_threads = set(threading.enumerate())

    with pytest.raises(JobCancelledError):
        pipeline.process_song(source_path, result_directory, cancel_after_first_segment)

    assert set(threading.enumerate()) <= initial_threads


def test_rejected_source_raises_audio_error(pipeline, source_path, result_directory):
    source_path.write_text("not audio")

    with pytest.raises(UnsupportedFormatError):
        pipeline.process_song(source_path, result_directory, ignore_progress)


@pytest.mark.parametrize("step_name", ["detect_rhythm", "write_spectrogram", "write_waveforms"])
def test_full_disk_on_another_thread_propagates(
    pipeline, analyzer, source_path, result_directory, step_name
):
    def raise_disk_full(*_):
        raise OSError(errno.ENOSPC, "No space left on device")

    setattr(analyzer, step_name, raise_disk_full)

    with pytest.raises(OSError, match="No space left"):
        pipeline.process_song(source_path, result_directory, ignore_progress)
