import numpy as np
import pytest
from PIL import Image

from benchmarks.synthetic_songs import SAMPLE_RATE
from sixstem.analysis.schemas import Analysis, Waveforms
from sixstem.analysis.waveforms import EMPTY_WAVEFORMS
from sixstem.result_files import get_spectrogram_path, get_stem_path, get_waveforms_path
from sixstem.stems import StemKind


class CancelledError(Exception):
    pass


@pytest.fixture
def corrupt_path(tmp_path):
    path = get_stem_path(tmp_path, StemKind.BASS)
    path.write_bytes(b"not audio")
    return path


def pop_logged_failures(caplog):
    step_names = [record.args[0] for record in caplog.records if record.exc_info]
    caplog.clear()
    return step_names


@pytest.mark.parametrize("sample_count", [0, 1, 200, SAMPLE_RATE // 3])
def test_very_short_clip_has_empty_analysis(analyze_stems, sample_count):
    tone = 0.5 * np.sin(np.arange(sample_count) / 10)

    assert analyze_stems({StemKind.PIANO: tone}) == Analysis()


def test_silence_has_empty_analysis(analyze_stems):
    assert analyze_stems({StemKind.PIANO: np.zeros(5 * SAMPLE_RATE)}) == Analysis()


def test_rhythm_failure_is_logged_and_gives_no_tempo(analyzer, corrupt_path, caplog):
    rhythm = analyzer.detect_rhythm(corrupt_path)

    assert rhythm == Analysis()
    assert pop_logged_failures(caplog) == ["rhythm"]


def test_chord_prediction_failure_is_logged_and_keeps_rhythm(analyzer, corrupt_path, caplog):
    rhythm = Analysis(bpm=120, beat_offset_ms=0, beat_times_ms=[0, 500])

    analysis = analyzer.decode_harmony(analyzer.predict_chords(corrupt_path.parent), rhythm)

    assert analysis == rhythm
    assert pop_logged_failures(caplog) == ["chords"]


def test_spectrogram_failure_is_logged_and_writes_png(analyzer, corrupt_path, tmp_path, caplog):
    analyzer.write_spectrogram(corrupt_path, tmp_path)

    with Image.open(get_spectrogram_path(tmp_path)) as image:
        assert image.format == "PNG"
    assert pop_logged_failures(caplog) == ["spectrogram"]


def test_waveforms_failure_is_logged_and_writes_empty_waveforms(analyzer, corrupt_path, caplog):
    analyzer.write_waveforms(corrupt_path.parent)

    document = get_waveforms_path(corrupt_path.parent).read_text()
    assert Waveforms.model_validate_json(document) == EMPTY_WAVEFORMS
    assert pop_logged_failures(caplog) == ["waveforms"]


def test_write_error_propagates(analyzer, write_mix, tmp_path):
    with pytest.raises(FileNotFoundError):
        analyzer.write_spectrogram(write_mix(np.zeros(100)), tmp_path / "missing")


def test_progress_callback_exception_propagates(analyzer, write_mix):
    def cancel_job(fraction):
        raise CancelledError

    with pytest.raises(CancelledError):
        analyzer.detect_rhythm(write_mix(np.zeros(SAMPLE_RATE)), cancel_job)
