"""Progress reporting between the pipeline and its caller."""

from collections.abc import Callable
from enum import StrEnum


class Stage(StrEnum):
    SEPARATION = "separation"
    CHORDS = "chords"
    TEMPO = "tempo"


ProgressCallback = Callable[[Stage, float], None]
"""Receives the current stage and the completed fraction of the whole job, in [0, 1].

An exception raised by the callback aborts the job and propagates to the caller.
"""

FractionCallback = Callable[[float], None]
"""Receives the completed fraction of one step, in [0, 1]."""


def scale_progress(
    report_progress: ProgressCallback, stage: Stage, start: float, end: float
) -> FractionCallback:
    """Return the callback of a step that spans the fractions start to end of the whole job."""
    return lambda fraction: report_progress(stage, min(end, start + fraction * (end - start)))
