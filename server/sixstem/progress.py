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
