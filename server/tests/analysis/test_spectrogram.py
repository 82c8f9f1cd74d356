import librosa
import numpy as np
import pytest
from scipy.signal import find_peaks

from sixstem.analysis.signals import MonoSignal
from sixstem.analysis.spectrogram import render_spectrogram

SAMPLE_RATE = 16_000


@pytest.fixture
def render_levels(write_mix):
    """Return the (row from the bottom, column) palette indices, which rise with the level."""

    def render_samples(samples):
        return np.array(render_spectrogram(MonoSignal([write_mix(samples, SAMPLE_RATE)])))[::-1]

    return render_samples


def synthesize_tone(note, duration_seconds):
    return 0.3 * librosa.tone(librosa.note_to_hz(note), sr=SAMPLE_RATE, duration=duration_seconds)


def get_row(note):
    return 3 * (librosa.note_to_midi(note) - librosa.note_to_midi("C1"))


@pytest.mark.parametrize("notes", [("E2", "F2"), ("A4", "Bb4"), ("C7", "C#7")])
def test_adjacent_semitones_have_separate_rows(render_levels, notes):
    levels = render_levels(sum(synthesize_tone(note, 4) for note in notes))

    peak_rows, _ = find_peaks(levels.mean(axis=1), prominence=50)
    assert peak_rows.tolist() == [get_row(note) for note in notes]


def test_time_axis_is_linear(render_levels):
    silence = np.zeros(50 * SAMPLE_RATE)

    levels = render_levels(np.concatenate([silence, silence, synthesize_tone("A4", 50), silence]))

    bright_columns = np.flatnonzero(levels[get_row("A4")] > 128)
    assert bright_columns[[0, -1]] / levels.shape[1] == pytest.approx([0.5, 0.75], abs=0.001)


def test_width_of_longest_song_fits_texture_limit(render_levels):
    levels = render_levels(np.zeros(15 * 60 * SAMPLE_RATE, dtype=np.float32))

    assert 3500 < levels.shape[1] <= 4096


@pytest.mark.parametrize("sample_count", [0, 1, SAMPLE_RATE])
def test_silence_has_background_color(render_levels, sample_count):
    assert render_levels(np.zeros(sample_count)).max() == 0
