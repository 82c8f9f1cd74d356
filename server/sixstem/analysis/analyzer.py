"""The analysis steps of a job."""

import logging
from collections.abc import Callable
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import TypeVar

import numpy as np
import soundfile

from sixstem.analysis.chords.boundaries import split_into_spans
from sixstem.analysis.chords.decoding import decode_chords
from sixstem.analysis.chords.key import estimate_key
from sixstem.analysis.chords.network import ChordNetwork
from sixstem.analysis.chords.recognition import ChordFrames, predict_chord_frames
from sixstem.analysis.chords.spelling import create_chord_event, format_key
from sixstem.analysis.rhythm.beats import decode_rhythm
from sixstem.analysis.rhythm.network import BeatNetwork
from sixstem.analysis.schemas import Analysis
from sixstem.analysis.signals import SAMPLE_RATE, MonoSignal
from sixstem.analysis.spectrogram import render_empty_spectrogram, render_spectrogram
from sixstem.analysis.waveforms import EMPTY_WAVEFORMS, calculate_waveforms
from sixstem.analysis.windows import WindowRunner, ignore_progress
from sixstem.progress import FractionCallback
from sixstem.result_files import get_spectrogram_path, get_stem_path, get_waveforms_path
from sixstem.stems import StemKind

logger = logging.getLogger(__name__)

Result = TypeVar("Result")

# Each thread holds one window. With more threads than a short song has windows, peak memory
# would grow with the duration.
_MAX_THREAD_COUNT = 4


class Analyzer:
    """Holds the loaded models of a worker. Its methods may run concurrently.

    A step that fails logs the exception and produces its empty result, so that the job still
    delivers the stems. Only OSError and an exception of on_progress propagate. on_progress
    receives the completed fraction of the step, on the calling thread.
    """

    def __init__(self, model_directory: Path, thread_count: int) -> None:
        self._beat_network = BeatNetwork(model_directory)
        self._chord_network = ChordNetwork()
        self._thread_count = min(thread_count, _MAX_THREAD_COUNT)
        self._warm_up()

    def detect_rhythm(
        self, mix_path: Path, on_progress: FractionCallback = ignore_progress
    ) -> Analysis:
        """Return the tempo, grid, beats and downbeats of the mix."""

        def detect(runner: WindowRunner) -> Analysis:
            signal = MonoSignal([mix_path])
            return decode_rhythm(self._beat_network.predict_probabilities(signal, runner))

        return self._run_step("rhythm", detect, Analysis(), on_progress)

    def predict_chords(
        self, result_directory: Path, on_progress: FractionCallback = ignore_progress
    ) -> ChordFrames | None:
        """Run the chord networks on the stems in result_directory, for decode_harmony."""
        stem_paths = _get_stem_paths(result_directory)
        predict = partial(predict_chord_frames, self._chord_network, stem_paths)
        return self._run_step("chords", predict, None, on_progress)

    def decode_harmony(self, frames: ChordFrames | None, rhythm: Analysis) -> Analysis:
        """Return rhythm with the key and the chords added. The chords change on its beats."""

        def decode(_: WindowRunner) -> Analysis:
            if frames is None:
                return rhythm
            spans = split_into_spans(rhythm, frames.duration_ms)
            segments = decode_chords(frames.probabilities, frames.chroma, spans)
            if not segments:
                return rhythm
            key = estimate_key(segments)
            chords = [create_chord_event(segment, key) for segment in segments]
            return rhythm.model_copy(update={"chords": chords, "key": format_key(key)})

        return self._run_step("harmony", decode, rhythm)

    def write_spectrogram(self, mix_path: Path, result_directory: Path) -> None:
        image = self._run_step(
            "spectrogram",
            lambda _: render_spectrogram(MonoSignal([mix_path])),
            render_empty_spectrogram(),
        )
        image.save(get_spectrogram_path(result_directory))

    def write_waveforms(self, result_directory: Path) -> None:
        waveforms = self._run_step(
            "waveforms",
            lambda _: calculate_waveforms(_get_stem_paths(result_directory)),
            EMPTY_WAVEFORMS,
        )
        get_waveforms_path(result_directory).write_text(waveforms.model_dump_json())

    def _run_step(
        self,
        step_name: str,
        step: Callable[[WindowRunner], Result],
        empty_result: Result,
        on_progress: FractionCallback = ignore_progress,
    ) -> Result:
        is_in_callback = False

        def report_progress(fraction: float) -> None:
            nonlocal is_in_callback
            is_in_callback = True
            on_progress(fraction)
            is_in_callback = False

        try:
            return step(WindowRunner(self._thread_count, report_progress))
        except Exception as error:
            if is_in_callback or isinstance(error, OSError):
                raise
            logger.exception("Analysis step %r failed; its result is empty", step_name)
            return empty_result

    def _warm_up(self) -> None:
        """Recognize a tone, since librosa compiles or loads its Numba functions on first use."""
        with TemporaryDirectory() as directory:
            path = Path(directory) / "tone.wav"
            soundfile.write(path, np.sin(np.arange(2 * SAMPLE_RATE) / 8), SAMPLE_RATE)
            stem_paths = dict.fromkeys(StemKind, path)
            frames = predict_chord_frames(self._chord_network, stem_paths, WindowRunner())
        self.decode_harmony(frames, Analysis())


def _get_stem_paths(result_directory: Path) -> dict[StemKind, Path]:
    return {kind: get_stem_path(result_directory, kind) for kind in StemKind}
