from datetime import UTC, date, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from forkroll.routines.models import Routine, RoutineStatus
from forkroll.routines.schedule import claim_due_run, schedule_next_run

NEW_YORK = ZoneInfo("America/New_York")


def build_routine(now, zone=NEW_YORK, **values):
    defaults = {"weekdays": [0, 1, 2, 3, 4], "minute_of_day": 705, "skipped_dates": []}
    routine = Routine(status=RoutineStatus.ACTIVE, lead_minutes=15, **defaults | values)
    schedule_next_run(routine, zone, datetime.fromisoformat(now))
    return routine


@pytest.mark.parametrize(
    ("now", "values", "expected"),
    [
        pytest.param("2027-03-12T16:00Z", {}, "2027-03-12T16:45Z", id="later today"),
        pytest.param("2027-03-12T17:00Z", {}, "2027-03-15T15:45Z", id="after the spring change"),
        pytest.param("2027-11-05T17:00Z", {}, "2027-11-08T16:45Z", id="after the autumn change"),
        pytest.param(
            "2027-03-13T17:00Z",
            {"weekdays": [6], "minute_of_day": 150},
            "2027-03-14T07:30Z",
            id="a time in the gap moves forward",
        ),
        pytest.param(
            "2027-11-06T17:00Z",
            {"weekdays": [6], "minute_of_day": 90},
            "2027-11-07T05:30Z",
            id="a repeated time is the first",
        ),
        pytest.param(
            "2027-03-10T12:00Z",
            {"skipped_dates": [date(2027, 3, 10)]},
            "2027-03-11T16:45Z",
            id="a skipped date",
        ),
        pytest.param(
            "2027-03-10T12:00Z",
            {"last_run_on": date(2027, 3, 10)},
            "2027-03-11T16:45Z",
            id="a later time on the date of the last run",
        ),
    ],
)
def test_next_run_time(now, values, expected):
    assert build_routine(now, **values).next_run_at == datetime.fromisoformat(expected)


@pytest.mark.parametrize(
    ("now", "expected"),
    [
        pytest.param("2027-03-08T16:44Z", None, id="early"),
        pytest.param("2027-03-08T16:55Z", "2027-03-08T17:00Z", id="late, before the meal"),
        pytest.param("2027-03-08T17:01Z", None, id="after the meal"),
        pytest.param("2027-03-11T16:50Z", "2027-03-11T17:00Z", id="days late, before a meal"),
    ],
)
def test_meal_time_of_a_claim(now, expected):
    routine = build_routine("2027-03-08T12:00Z")

    meal_time = claim_due_run(routine, NEW_YORK, datetime.fromisoformat(now))

    assert meal_time == (expected and datetime.fromisoformat(expected))


@settings(max_examples=40, derandomize=True, deadline=None)
@given(
    zone=st.sampled_from(["America/New_York", "America/Nuuk", "Australia/Lord_Howe"]).map(ZoneInfo),
    start=st.sampled_from(["2027-03-13", "2027-03-26", "2027-04-02", "2027-10-29", "2027-11-05"]),
    minute=st.sampled_from([0, 90, 135, 705, 1410]),
)
def test_daily_routine_runs_once_a_day_across_clock_changes(zone, start, minute):
    routine = build_routine(f"{start}T06:00Z", zone, weekdays=list(range(7)), minute_of_day=minute)
    first_run_at = routine.next_run_at.astimezone(UTC)
    ticks = (first_run_at + timedelta(minutes=10 * index) for index in range(6 * (24 * 4 + 12)))

    run_dates = [routine.last_run_on for now in ticks if claim_due_run(routine, zone, now)]

    assert run_dates == [run_dates[0] + timedelta(days=offset) for offset in range(5)]
