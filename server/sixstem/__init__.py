"""Stem separation, chord and tempo analysis server of the Sixstem app."""
