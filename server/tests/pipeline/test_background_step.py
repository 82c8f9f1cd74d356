from concurrent.futures import CancelledError
from threading import Event

from sixstem.background_step import BackgroundStep
from tests.support.waiting import TIMEOUT_SECONDS, wait_until


def test_step_runs_once_when_started_repeatedly():
    runs = []

    with BackgroundStep(runs.append) as step:
        step.start()
        step.start()

    assert len(runs) == 1


def test_wait_for_result_relays_progress_while_the_step_runs():
    progress_received = Event()

    def run_step(on_progress):
        on_progress(0.5)
        return progress_received.wait(TIMEOUT_SECONDS)

    def receive_progress(fraction):
        if fraction == 0.5:
            progress_received.set()

    with BackgroundStep(run_step) as step:
        assert step.wait_for_result(receive_progress) is True


def test_exit_cancels_a_running_step():
    def report_progress_until_timeout(on_progress):
        wait_until(lambda: on_progress(0.5))

    with BackgroundStep(report_progress_until_timeout) as step:
        future = step.start()

    assert isinstance(future.exception(), CancelledError)
