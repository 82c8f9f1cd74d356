"""Names of the files that the pipeline writes and the API serves."""

from pathlib import Path

from sixstem.stems import StemKind


def get_stem_path(result_directory: Path, kind: StemKind) -> Path:
    return result_directory / f"{kind}.wav"


def get_waveforms_path(result_directory: Path) -> Path:
    return result_directory / "waveforms.json"


def get_spectrogram_path(result_directory: Path) -> Path:
    return result_directory / "spectrogram.png"
