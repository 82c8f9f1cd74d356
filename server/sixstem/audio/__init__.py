"""Audio probing, decoding and WAV output."""
