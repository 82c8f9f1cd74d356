"""Chord recognition with the real networks."""

import librosa
import numpy as np
import pytest
import soundfile
import soxr

from benchmarks.chord_accuracy import CHORD_METRICS, score_chords
from benchmarks.synthetic_songs import SAMPLE_RATE, mix_stems, synthesize_stems
from sixstem.analysis.schemas import Analysis
from sixstem.stems import StemKind

VOICINGS = {
    "C": "C2 C4 E4 G4",
    "Am": "A1 A3 C4 E4",
    "F": "F2 A3 C4 F4",
    "Fm": "F2 Ab3 C4 F4",
    "G": "G2 B3 D4 G4",
    "E": "E2 G#3 B3 E4",
    "Em": "E2 G3 B3 E4",
    "Bb": "Bb1 Bb3 D4 F4",
    "D/F#": "F#2 A3 D4 F#4",
    "Cmaj7": "C2 C3 G3 B3 E4",
    "Dm7": "D2 D3 A3 C4 F4",
    "G7": "G2 G3 B3 D4 F4",
    "Bdim": "B1 B3 D4 F4",
    "Bm7b5": "B1 A3 B3 D4 F4",
    "Caug": "C2 C4 E4 G#4",
    "Gsus4": "G2 G3 C4 D4",
    "Csus2": "C2 C4 D4 G4",
}
PROGRESSION = ["C", "Am", "F", "G", "C"]


def synthesize_progression(symbols, beats_per_chord=4, **options):
    """Play each chord at 120 bpm, from 0.5 s."""
    beat_times = 0.5 + 0.5 * np.arange(beats_per_chord * len(symbols))
    voicings = [VOICINGS[symbol] for symbol in symbols]
    return synthesize_stems(beat_times, voicings, beats_per_bar=beats_per_chord, **options)


def synthesize_sines(notes):
    frequencies = librosa.note_to_hz(notes)
    return 0.2 * sum(librosa.tone(hz, sr=SAMPLE_RATE, duration=8) for hz in frequencies)


def get_symbols(analysis):
    return [chord.symbol for chord in analysis.chords]


@pytest.mark.parametrize(
    "symbols",
    [
        pytest.param(PROGRESSION, id="triads"),
        pytest.param(["Cmaj7", "Dm7", "G7", "C"], id="sevenths"),
        pytest.param(["C", "F", "Bdim", "C"], id="diminished"),
        pytest.param(["Am", "Bm7b5", "E", "Am"], id="half-diminished"),
        pytest.param(["C", "Caug", "F", "G"], id="augmented"),
        pytest.param(["Csus2", "F", "Gsus4", "G"], id="suspended"),
        pytest.param(["G", "D/F#", "Em", "C"], id="inversion"),
        pytest.param(["F", "Bb", "C", "F"], id="flat key"),
        pytest.param(["C", "E", "F", "Fm", "C"], id="outside the key"),
    ],
)
def test_progression_is_recognized(analyze_stems, symbols):
    assert get_symbols(analyze_stems(synthesize_progression(symbols))) == symbols


def test_two_chords_per_bar_are_recognized(analyze_stems):
    symbols = ["C", "Am", "F", "G"] * 2

    analysis = analyze_stems(synthesize_progression(symbols, beats_per_chord=2))

    assert get_symbols(analysis) == symbols


def test_key_is_derived_from_chords(analyze_stems):
    assert analyze_stems(synthesize_progression(["Am", "F", "E", "Am"])).key == "A minor"


def test_chords_start_on_their_bars(analyze_stems):
    analysis = analyze_stems(synthesize_progression(PROGRESSION))

    start_times_ms = [chord.start_ms for chord in analysis.chords]
    assert start_times_ms == pytest.approx([500, 2500, 4500, 6500, 8500], abs=30)


def test_changes_are_within_100_ms_without_beats(analyzer, write_stems, tmp_path):
    write_stems(synthesize_progression(PROGRESSION))

    analysis = analyzer.decode_harmony(analyzer.predict_chords(tmp_path), Analysis())

    start_times_ms = [chord.start_ms for chord in analysis.chords]
    assert start_times_ms == pytest.approx([500, 2500, 4500, 6500, 8500], abs=100)


@pytest.mark.parametrize("detune_cents", [-40, 40])
def test_detuned_recording_has_same_chords(analyze_stems, detune_cents):
    stems = synthesize_progression(PROGRESSION, detune_cents=detune_cents)

    assert get_symbols(analyze_stems(stems)) == PROGRESSION


def test_pause_has_no_chord(analyze_stems):
    stems = synthesize_progression(["C", "G", "G", "G", "F", "C"])
    for samples in stems.values():
        samples[round(2.5 * SAMPLE_RATE) : round(8.5 * SAMPLE_RATE)] = 0

    first_chord, second_chord, _ = analyze_stems(stems).chords

    assert (first_chord.end_ms, second_chord.start_ms) == pytest.approx((2500, 8500), abs=300)


def test_drums_alone_have_no_chords(analyze_stems):
    drums = synthesize_progression(PROGRESSION)[StemKind.DRUMS]

    analysis = analyze_stems({StemKind.DRUMS: 0.97 * drums, StemKind.BASS: 0.03 * drums})

    assert (analysis.chords, analysis.key) == ([], None)


def test_pitched_leakage_has_no_chords(analyze_stems):
    mix = mix_stems(synthesize_progression(PROGRESSION))

    assert analyze_stems({StemKind.VOCALS: 0.5 * mix, StemKind.OTHER: 0.01 * mix}).chords == []


def test_pure_tone_has_no_chords(analyze_stems):
    assert analyze_stems({StemKind.OTHER: synthesize_sines(["B5"])}).chords == []


def test_sustained_sine_triad_is_recognized(analyze_stems):
    analysis = analyze_stems({StemKind.OTHER: synthesize_sines(["C4", "E4", "G4"])})

    assert get_symbols(analysis) == ["C"]


def test_noise_has_no_chords(analyze_stems):
    noise = 0.1 * np.random.default_rng(0).standard_normal(8 * SAMPLE_RATE)

    assert analyze_stems({StemKind.OTHER: noise}).chords == []


def test_chords_of_recording_match_lead_sheet(analyze_stems, audio_directory):
    path = audio_directory / "chords" / "01_Rock2-142-D_comp.mp3"
    guitar = soxr.resample(*soundfile.read(path), SAMPLE_RATE)

    analysis = analyze_stems({StemKind.GUITAR: guitar})

    scores = score_chords(analysis.chords, path.with_suffix(".lab"))
    assert scores[CHORD_METRICS.index("majmin")] > 0.95
