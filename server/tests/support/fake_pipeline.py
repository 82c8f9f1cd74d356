"""A pipeline that needs no models."""

from sixstem.analysis.schemas import Analysis, ChordEvent, Waveforms
from sixstem.result_files import get_spectrogram_path, get_stem_path, get_waveforms_path
from sixstem.song_result import SongResult
from sixstem.stems import StemKind

ANALYSIS = Analysis(
    chords=[ChordEvent(start_ms=0, end_ms=2000, symbol="Bbm7", root="Bb", quality="min7")],
    key="Bb minor",
    bpm=120.0,
    beat_offset_ms=250,
    beat_times_ms=[250, 750],
    downbeat_times_ms=[250],
)
WAVEFORMS = Waveforms(peaks_per_second=10, mix="AP8=", stems=dict.fromkeys(StemKind, "AP8="))


class FakePipeline:
    """Writes placeholder result files, then calls on_process(report_progress)."""

    def __init__(self, on_process=lambda report_progress: None):
        self._on_process = on_process

    def process_song(self, source_path, result_directory, report_progress):
        result_directory.mkdir(parents=True)
        for kind in StemKind:
            get_stem_path(result_directory, kind).write_text(f"{kind} samples")
        get_waveforms_path(result_directory).write_text(WAVEFORMS.model_dump_json())
        get_spectrogram_path(result_directory).write_text("spectrogram pixels")
        self._on_process(report_progress)
        return SongResult(sample_rate=44100, duration_ms=2000, analysis=ANALYSIS)


def create_failing_pipeline(error):
    def raise_error(_):
        raise error

    return FakePipeline(raise_error)
