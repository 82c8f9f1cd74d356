"""Job routes, persistence and background tasks."""
