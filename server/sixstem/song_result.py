"""The pipeline's return value, importable without the model libraries."""

from dataclasses import dataclass

from sixstem.analysis.schemas import Analysis


@dataclass(frozen=True)
class SongResult:
    sample_rate: int
    duration_ms: int
    analysis: Analysis
