"""When a routine runs. The app computes its reminders by the same rule."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import count
from zoneinfo import ZoneInfo

from forkroll.routines.models import Routine, RoutineStatus


def get_run_time(routine: Routine, day: date, zone: ZoneInfo) -> datetime:
    """As in RFC 5545, a repeated time is the first, and a skipped one moves forward by the gap."""
    return datetime.combine(day, time(*divmod(routine.minute_of_day, 60)), zone).astimezone(UTC)


def find_next_date(routine: Routine, zone: ZoneInfo, earliest: datetime) -> date:
    """Returns the date of the first occurrence at or after `earliest`."""
    # A daylight saving gap can move a run past midnight, so the day before also counts.
    first_day = earliest.astimezone(zone).date() - timedelta(days=1)
    return next(
        day
        for day in (first_day + timedelta(days=offset) for offset in count())
        if day.weekday() in routine.weekdays
        and day not in routine.skipped_dates
        and (routine.last_run_on is None or day > routine.last_run_on)
        and get_run_time(routine, day, zone) >= earliest
    )


def schedule_next_run(routine: Routine, zone: ZoneInfo, earliest: datetime) -> None:
    if routine.status is RoutineStatus.ACTIVE:
        routine.next_run_at = get_run_time(routine, find_next_date(routine, zone, earliest), zone)
    else:
        routine.next_run_at = None


def claim_due_run(routine: Routine, zone: ZoneInfo, now: datetime) -> datetime | None:
    """Advances the schedule past `now`, and returns the meal time of the run that is due, if any.

    After an outage, an occurrence whose meal has started is dropped.
    """
    if routine.next_run_at is None or routine.next_run_at > now:
        return None
    lead_time = timedelta(minutes=routine.lead_minutes)
    day = find_next_date(routine, zone, max(routine.next_run_at, now - lead_time))
    run_time = get_run_time(routine, day, zone)
    is_due = run_time <= now
    if is_due:
        routine.last_run_on = day
    schedule_next_run(routine, zone, now)
    return run_time + lead_time if is_due else None
