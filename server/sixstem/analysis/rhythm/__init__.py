"""Beats, downbeats and the steady grid."""
