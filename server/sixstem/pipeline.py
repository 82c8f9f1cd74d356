"""All processing of one song: decoding, separation and analysis."""

from pathlib import Path

import joblib
import torch

from sixstem.analysis.schemas import Analysis
from sixstem.audio.decoding import decode_audio
from sixstem.progress import ProgressCallback, Stage
from sixstem.separation.network import load_network
from sixstem.separation.separator import Separator
from sixstem.song_result import SongResult


class Pipeline:
    def __init__(self, model_directory: Path) -> None:
        thread_count = joblib.cpu_count()
        torch.set_num_threads(1)
        self._separator = Separator(load_network(model_directory, thread_count), thread_count)

    def process_song(
        self, source_path: Path, result_directory: Path, report_progress: ProgressCallback
    ) -> SongResult:
        result_directory.mkdir(parents=True, exist_ok=True)
        mix_path = result_directory / "mix.wav"
        try:
            report_progress(Stage.SEPARATION, 0)
            mix = decode_audio(source_path, mix_path)
            self._separator.write_stems(
                mix,
                result_directory,
                lambda count, total: report_progress(Stage.SEPARATION, count / total),
            )
        finally:
            mix_path.unlink(missing_ok=True)
        return SongResult(mix.sample_rate, mix.duration_ms, Analysis())
