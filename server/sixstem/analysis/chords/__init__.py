"""Chord recognition and key estimation."""
