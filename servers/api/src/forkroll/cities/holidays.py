"""Public holidays, on which opening hours can differ. The calendar is the `opening_hours` one."""

from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache

# The type stubs omit the exception classes.
from opening_hours import OpeningHours, State, UnknownCountryError  # type: ignore[attr-defined]

UPCOMING_DAY_COUNT = 90


@lru_cache(maxsize=1024)
def list_holidays(country_code: str, first_day: date, day_count: int) -> tuple[date, ...]:
    """Returns nothing for a country that has no calendar."""
    try:
        calendar = OpeningHours("PH", country=country_code)
    except UnknownCountryError:
        return ()
    days = (first_day + timedelta(days=offset) for offset in range(day_count))
    return tuple(
        day for day in days if calendar.state(datetime.combine(day, time(12)))[0] == State.OPEN
    )


def list_upcoming_holidays(country_code: str) -> tuple[date, ...]:
    """Starts two days ago, because yesterday's hours can still run in a western time zone."""
    first_day = datetime.now(UTC).date() - timedelta(days=2)
    return list_holidays(country_code, first_day, UPCOMING_DAY_COUNT)
