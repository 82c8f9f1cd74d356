import time

import pytest

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


def wait_until(predicate):
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not predicate():
        if time.monotonic() > deadline:
            pytest.fail(f"predicate is still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
