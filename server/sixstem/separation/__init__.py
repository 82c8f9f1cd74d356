"""Six-stem source separation."""
