import numpy as np
import pytest
import soundfile
import torch

from benchmarks.synthetic_songs import SAMPLE_RATE, mix_stems
from sixstem.analysis.analyzer import Analyzer
from sixstem.result_files import get_stem_path
from sixstem.stems import StemKind


@pytest.fixture(scope="session")
def analyzer(model_directory):
    torch.set_num_threads(1)
    return Analyzer(model_directory, thread_count=2)


@pytest.fixture
def write_mix(tmp_path):
    def write_file(samples, sample_rate=SAMPLE_RATE):
        path = tmp_path / "mix.wav"
        soundfile.write(path, samples, sample_rate, "FLOAT")
        return path

    return write_file


@pytest.fixture
def write_stems(tmp_path):
    """Write mono arrays as the six stereo stem files. The kinds not given are silent."""

    def write_files(stems, sample_rate=SAMPLE_RATE):
        silence = np.zeros_like(next(iter(stems.values())))
        paths = {kind: get_stem_path(tmp_path, kind) for kind in StemKind}
        for kind, path in paths.items():
            samples = stems.get(kind, silence)
            soundfile.write(path, np.column_stack([samples, samples]), sample_rate, "PCM_16")
        return paths

    return write_files


@pytest.fixture
def analyze_stems(analyzer, write_mix, write_stems, tmp_path):
    def run_analysis(stems):
        write_stems(stems)
        rhythm = analyzer.detect_rhythm(write_mix(mix_stems(stems)))
        return analyzer.decode_harmony(analyzer.predict_chords(tmp_path), rhythm)

    return run_analysis


@pytest.fixture(autouse=True)
def reject_step_failures(caplog):
    """Keep the empty result of a failed step from passing a test that expects no detection."""
    yield
    assert [record.message for record in caplog.get_records("call") if record.exc_info] == []
