"""Anonymous diagnostics events."""
