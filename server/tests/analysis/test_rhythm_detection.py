"""Beat tracking with the real network."""

import mir_eval
import numpy as np
import pytest

from benchmarks.beat_accuracy import measure_grid_error_ms, score_clip
from benchmarks.synthetic_songs import SAMPLE_RATE, create_beat_times, mix_stems, synthesize_stems
from sixstem.analysis.schemas import Analysis

TOLERANCE_MS = 30


@pytest.fixture
def detect_rhythm(analyzer, write_mix):
    def detect_song_rhythm(beat_times, gain=1, **options):
        mix = gain * mix_stems(synthesize_stems(beat_times, **options))
        return analyzer.detect_rhythm(write_mix(mix))

    return detect_song_rhythm


@pytest.mark.parametrize("bpm", [65, 120.5, 180])
def test_grid_stays_within_20_ms_for_4_minutes(analyzer, bpm):
    assert measure_grid_error_ms(analyzer, bpm) < 20


@pytest.mark.parametrize("beats_per_bar", [3, 4])
def test_downbeats_follow_meter(detect_rhythm, beats_per_bar):
    beat_times = create_beat_times(bpm=140, duration_seconds=14)

    rhythm = detect_rhythm(beat_times, beats_per_bar=beats_per_bar)

    expected_times_ms = 1000 * beat_times[::beats_per_bar]
    assert rhythm.downbeat_times_ms == pytest.approx(expected_times_ms, abs=TOLERANCE_MS)


def test_pickup_beat_is_not_downbeat(detect_rhythm):
    beat_times = create_beat_times(bpm=110, duration_seconds=14)

    rhythm = detect_rhythm(beat_times, pickup_beat_count=1)

    assert rhythm.downbeat_times_ms == pytest.approx(1000 * beat_times[1::4], abs=TOLERANCE_MS)


def test_beats_follow_tempo_ramp(detect_rhythm):
    beat_times = np.cumsum(60 / np.linspace(90, 140, 48))

    rhythm = detect_rhythm(beat_times)

    assert rhythm.beat_times_ms == pytest.approx(1000 * beat_times, abs=TOLERANCE_MS)


def test_grid_starts_after_leading_silence(detect_rhythm):
    rhythm = detect_rhythm(create_beat_times(bpm=120, duration_seconds=12, first_time=1.1))

    assert rhythm.beat_offset_ms == pytest.approx(1100, abs=TOLERANCE_MS)


def test_quiet_recording_has_beats(detect_rhythm):
    beat_times = create_beat_times(bpm=100, duration_seconds=12)

    rhythm = detect_rhythm(beat_times, gain=0.01)

    assert mir_eval.beat.f_measure(beat_times, np.divide(rhythm.beat_times_ms, 1000)) > 0.95


@pytest.mark.parametrize("frequency", [82.4, 440, 1000])
def test_steady_tone_has_no_tempo(analyzer, write_mix, frequency):
    tone = 0.5 * np.sin(2 * np.pi * frequency * np.arange(10 * SAMPLE_RATE) / SAMPLE_RATE)

    assert analyzer.detect_rhythm(write_mix(tone)) == Analysis()


def test_beats_of_recording_match_annotation(analyzer, audio_directory):
    scores = score_clip(analyzer, audio_directory / "beats" / "MusicDelta_CoolJazz.mp3")

    assert min(scores) > 0.9
