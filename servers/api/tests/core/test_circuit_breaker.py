from contextlib import suppress

import pytest

from forkroll.core import circuit_breaker
from forkroll.core.circuit_breaker import CircuitBreaker


def is_call_admitted(breaker, error=None):
    is_admitted = False
    with suppress(OSError), breaker.guard_call():
        is_admitted = True
        if error:
            raise error
    return is_admitted


@pytest.fixture
def breaker():
    return CircuitBreaker(TimeoutError)


@pytest.fixture
def cooled_breaker(breaker, monkeypatch):
    monkeypatch.setattr(circuit_breaker, "COOLDOWN_SECONDS", 0)
    is_call_admitted(breaker, TimeoutError)
    return breaker


def test_timeout_refuses_later_calls(breaker, monkeypatch):
    monkeypatch.setattr(circuit_breaker, "COOLDOWN_SECONDS", 3600)

    is_call_admitted(breaker, TimeoutError)

    assert not is_call_admitted(breaker)


def test_other_error_refuses_no_call(breaker):
    is_call_admitted(breaker, ConnectionError)

    with breaker.guard_call():
        assert is_call_admitted(breaker)


def test_one_trial_runs_at_a_time(cooled_breaker):
    with cooled_breaker.guard_call():
        assert not is_call_admitted(cooled_breaker)


def test_failed_trial_allows_another(cooled_breaker):
    is_call_admitted(cooled_breaker, ConnectionError)

    assert is_call_admitted(cooled_breaker)


def test_successful_trial_admits_concurrent_calls(cooled_breaker):
    is_call_admitted(cooled_breaker)

    with cooled_breaker.guard_call():
        assert is_call_admitted(cooled_breaker)
