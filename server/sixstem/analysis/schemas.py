"""Results of the analysis steps."""

from pydantic import Field

from sixstem.schemas import Schema
from sixstem.stems import StemKind


class ChordEvent(Schema):
    start_ms: int
    end_ms: int
    symbol: str = Field(description="Chart symbol.", examples=["Bbm7", "D/F#"])
    root: str = Field(description="Note name of the root.", examples=["Bb"])
    quality: str = Field(description="Harte shorthand.", examples=["min7"])


class Analysis(Schema):
    """Harmony and rhythm of a song. The defaults mean that nothing was detected."""

    chords: list[ChordEvent] = Field(
        default=[], description="Sorted and disjoint. Intervals with no chord are omitted."
    )
    key: str | None = Field(default=None, examples=["A minor", "Bb major"])
    bpm: float | None = None
    beat_offset_ms: int | None = Field(default=None, description="First beat of the steady grid.")
    beat_times_ms: list[int] = Field(default=[])
    downbeat_times_ms: list[int] = Field(default=[], description="A subset of beatTimesMs.")


class Waveforms(Schema):
    """Peak amplitudes as base64, one unsigned byte per interval.

    The scale is linear and shared by all waveforms: 255 is the largest peak among them.
    """

    peaks_per_second: int
    mix: str
    stems: dict[StemKind, str]
