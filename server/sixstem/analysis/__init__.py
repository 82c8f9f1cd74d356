"""Chord, key, beat, waveform and spectrogram analysis."""
