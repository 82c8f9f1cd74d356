"""An analyzer that needs no models. Like the real one, each step requires its input files."""

from sixstem.analysis.schemas import Analysis
from sixstem.result_files import get_spectrogram_path, get_stem_path, get_waveforms_path
from sixstem.stems import StemKind


def assert_stems_exist(result_directory):
    assert all(get_stem_path(result_directory, kind).exists() for kind in StemKind)


class FakeAnalyzer:
    def detect_rhythm(self, mix_path, on_progress):
        assert mix_path.exists()
        on_progress(1)
        return Analysis(bpm=120)

    def predict_chords(self, result_directory, on_progress):
        assert_stems_exist(result_directory)
        on_progress(1)

    def decode_harmony(self, frames, rhythm):
        return rhythm.model_copy(update={"key": "A minor"})

    def write_spectrogram(self, mix_path, result_directory):
        assert mix_path.exists()
        get_spectrogram_path(result_directory).touch()

    def write_waveforms(self, result_directory):
        assert_stems_exist(result_directory)
        get_waveforms_path(result_directory).touch()
