"""Download and verification of the model weights."""

from dataclasses import dataclass
from pathlib import Path

import pooch

_BEAT_THIS_URL = (
    "https://raw.githubusercontent.com/danigb/beat-this-rs/"
    "e82b5de28962663be047adca84781edae566504f/models"
)


@dataclass(frozen=True)
class WeightFile:
    name: str
    base_url: str
    sha256: str

    @property
    def url(self) -> str:
        return f"{self.base_url}/{self.name}"


SEPARATION_WEIGHTS = WeightFile(
    name="5c90dfd2-34c22ccb.th",
    base_url="https://dl.fbaipublicfiles.com/demucs/hybrid_transformer",
    sha256="34c22ccb381c6f9fdbf324f04e1e2fe21aaaf293f5ded163a162697ff9a02ddd",
)
BEAT_WEIGHTS = WeightFile(
    name="beat_this_small.onnx",
    base_url=_BEAT_THIS_URL,
    sha256="a5f8d39d989f31859454ba27afe61c5317ca95e4d9373e6853e5361b8937172f",
)
MEL_WEIGHTS = WeightFile(
    name="mel_spectrogram.onnx",
    base_url=_BEAT_THIS_URL,
    sha256="fdd59e65c515331308e4c8841edf99972deca646bdf6197744c2a5b7755e3de9",
)
WEIGHT_FILES = (SEPARATION_WEIGHTS, BEAT_WEIGHTS, MEL_WEIGHTS)


class ModelUnavailableError(Exception):
    """A weight file is missing or has the wrong hash, and its download failed."""


def fetch_weight_file(weight_file: WeightFile, model_directory: Path) -> Path:
    """Return the verified file in model_directory, downloading it first if necessary."""
    try:
        path = pooch.retrieve(
            weight_file.url,
            known_hash=f"sha256:{weight_file.sha256}",
            fname=weight_file.name,
            path=model_directory,
            progressbar=True,
        )
    except (OSError, ValueError) as error:
        # Every retry would otherwise repeat pooch's "Downloading" line.
        pooch.get_logger().disabled = True
        file_names = ", ".join(file.name for file in WEIGHT_FILES)
        raise ModelUnavailableError(
            f"Download of {weight_file.url} failed: put {file_names} in {model_directory} "
            "(MODEL_DIRECTORY)"
        ) from error
    return Path(path)
