"""All processing of one song: decoding, separation and analysis."""

from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

from sixstem.analysis.analyzer import Analyzer
from sixstem.analysis.schemas import Analysis
from sixstem.audio.decoding import decode_audio
from sixstem.audio.wav import WavFile
from sixstem.background_step import BackgroundStep
from sixstem.progress import ProgressCallback, Stage, scale_progress
from sixstem.separation.network import Network, load_network
from sixstem.separation.runtime import configure_process, get_thread_count, release_freed_memory
from sixstem.separation.separator import Separator
from sixstem.song_result import SongResult

_MIX_FILE_NAME = "mix.wav"

# Completed fraction of the job at the end of each step, from their typical durations on a CPU.
_SEPARATION_END = 0.86
_RHYTHM_END = 0.92
_HARMONY_END = 0.99


class Pipeline:
    """Holds the loaded models of a worker. Raises ModelUnavailableError without their weights."""

    def __init__(
        self,
        model_directory: Path,
        load_network: Callable[[Path], Network] = load_network,
        load_analyzer: Callable[[Path, int], Analyzer] = Analyzer,
    ) -> None:
        configure_process()
        thread_count = get_thread_count()
        self._separator = Separator(load_network(model_directory), thread_count)
        self._analyzer = load_analyzer(model_directory, thread_count)

    def process_song(
        self, source_path: Path, result_directory: Path, report_progress: ProgressCallback
    ) -> SongResult:
        """Write the files of result_files to result_directory.

        report_progress runs on the calling thread. Raises an AudioError subclass for a rejected
        source and OSError for a full disk. No thread or temporary file outlives the call.
        """
        result_directory.mkdir(parents=True, exist_ok=True)
        mix_path = result_directory / _MIX_FILE_NAME
        try:
            report_progress(Stage.SEPARATION, 0)
            mix = decode_audio(source_path, mix_path)
            analysis = self._process_mix(mix, result_directory, report_progress)
        finally:
            mix_path.unlink(missing_ok=True)
            release_freed_memory()
        return SongResult(mix.sample_rate, mix.duration_ms, analysis)

    def _process_mix(
        self, mix: WavFile, result_directory: Path, report_progress: ProgressCallback
    ) -> Analysis:
        rhythm = self._separate_and_detect_rhythm(mix, result_directory, report_progress)
        report_harmony = scale_progress(report_progress, Stage.CHORDS, _RHYTHM_END, _HARMONY_END)
        with ThreadPoolExecutor(thread_name_prefix="visualization") as executor:
            futures = [
                executor.submit(self._analyzer.write_spectrogram, mix.path, result_directory),
                executor.submit(self._analyzer.write_waveforms, result_directory),
            ]
            analysis = self._analyzer.detect_harmony(result_directory, rhythm, report_harmony)
            for future in futures:
                future.result()
        report_progress(Stage.TEMPO, 1)
        return analysis

    def _separate_and_detect_rhythm(
        self, mix: WavFile, result_directory: Path, report_progress: ProgressCallback
    ) -> Analysis:
        """Write the stems, and track beats on the cores that the last segments leave idle."""
        report_separation = scale_progress(report_progress, Stage.SEPARATION, 0, _SEPARATION_END)
        # Chord changes are aligned to the beats, so beat tracking counts towards their stage.
        report_rhythm = scale_progress(report_progress, Stage.CHORDS, _SEPARATION_END, _RHYTHM_END)

        def on_segment(completed_count: int, segment_count: int) -> None:
            report_separation(completed_count / segment_count)
            if segment_count - completed_count < self._separator.thread_count:
                rhythm_step.start()

        with BackgroundStep(partial(self._analyzer.detect_rhythm, mix.path)) as rhythm_step:
            self._separator.write_stems(mix, result_directory, on_segment)
            return rhythm_step.wait_for_result(report_rhythm)
