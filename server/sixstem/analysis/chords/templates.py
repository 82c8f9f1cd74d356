"""Agreement between the sounding notes and the notes of each chord.

The networks find the root reliably, but simplify rare qualities such as aug and sus2 to maj.
"""

import librosa
import numpy as np

from sixstem.analysis.chords.vocabulary import CHORDS, MAJOR_TRIAD, MINOR_TRIAD, Chord
from sixstem.analysis.constant_q import BINS_PER_OCTAVE
from sixstem.analysis.signals import FloatArray

# C3 to B6. Below it, the bass note would outweigh the other notes.
_OCTAVES = slice(2, 6)

# Only a close match earns a score, so that dense or ambiguous audio is left to the networks.
_MIN_CORRELATION = 0.75
_LOG_PROBABILITY_PER_CORRELATION = 20

_TEMPLATES = np.array([np.isin(range(12), chord.pitch_classes) for chord in CHORDS], np.float32)


def calculate_chroma(cqt: FloatArray) -> FloatArray:
    """Fold (frame, bin) magnitudes into compressed (frame, pitch class) magnitudes."""
    semitones = cqt[:, :: BINS_PER_OCTAVE // 12].reshape(len(cqt), -1, 12)
    chroma: FloatArray = np.sqrt(semitones[:, _OCTAVES].sum(axis=1))
    return chroma


def score_templates(chroma: FloatArray) -> FloatArray:
    """Return the log probability per frame that each row of chroma adds to each of CHORDS."""
    correlations = _standardize_rows(chroma) @ _standardize_rows(_TEMPLATES).T
    return _LOG_PROBABILITY_PER_CORRELATION * np.maximum(correlations - _MIN_CORRELATION, 0)


def is_refinement(candidate: Chord, chord: Chord) -> bool:
    """Return whether a template may replace chord with candidate.

    It cannot choose between major and minor: the overtones of any one note form a major triad.
    """
    triads = {candidate.quality.triad_degrees, chord.quality.triad_degrees}
    has_same_root = candidate.root_pitch_class == chord.root_pitch_class
    return has_same_root and triads != {MAJOR_TRIAD, MINOR_TRIAD}


def _standardize_rows(rows: FloatArray) -> FloatArray:
    return librosa.util.normalize(rows - rows.mean(axis=1, keepdims=True), norm=2, axis=1)
