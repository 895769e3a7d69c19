"""Stops callers from each waiting for the same unresponsive service."""

import time
from collections.abc import Iterator
from contextlib import contextmanager

COOLDOWN_SECONDS = 1


class CircuitBreaker:
    """After a call raises `timeout_error`, later calls raise it at once.

    After `COOLDOWN_SECONDS`, one trial call at a time passes, until a call succeeds.
    """

    def __init__(self, timeout_error: type[Exception]) -> None:
        self._timeout_error = timeout_error
        self._cooldown_end_time: float | None = None
        self._is_trial_running = False

    @contextmanager
    def guard_call(self) -> Iterator[None]:
        is_trial = self._cooldown_end_time is not None
        if self._cooldown_end_time is not None:
            if self._is_trial_running or time.monotonic() < self._cooldown_end_time:
                raise self._timeout_error("The circuit is open after a timeout")
            self._is_trial_running = True
        try:
            yield
        except self._timeout_error:
            self._cooldown_end_time = time.monotonic() + COOLDOWN_SECONDS
            raise
        else:
            self._cooldown_end_time = None
        finally:
            if is_trial:
                self._is_trial_running = False
