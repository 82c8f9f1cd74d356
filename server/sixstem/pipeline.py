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
_CHORDS_END = 0.96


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
        analyzer = self._analyzer
        report_separation = scale_progress(report_progress, Stage.SEPARATION, 0, _SEPARATION_END)
        report_chords = scale_progress(report_progress, Stage.CHORDS, _SEPARATION_END, _CHORDS_END)
        report_tempo = scale_progress(report_progress, Stage.TEMPO, _CHORDS_END, 1)

        def on_segment(completed_count: int, segment_count: int) -> None:
            report_separation(completed_count / segment_count)
            # Beat tracking starts on the cores that the last segments leave idle.
            if segment_count - completed_count < self._separator.thread_count:
                rhythm_step.start()

        with (
            BackgroundStep(partial(analyzer.detect_rhythm, mix.path)) as rhythm_step,
            ThreadPoolExecutor(thread_name_prefix="visualization") as executor,
        ):
            self._separator.write_stems(mix, result_directory, on_segment)
            futures = [
                executor.submit(analyzer.write_spectrogram, mix.path, result_directory),
                executor.submit(analyzer.write_waveforms, result_directory),
            ]
            chord_frames = analyzer.predict_chords(result_directory, report_chords)
            rhythm = rhythm_step.wait_for_result(report_tempo)
            for future in futures:
                future.result()
        return analyzer.decode_harmony(chord_frames, rhythm)
