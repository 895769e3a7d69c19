"""Weekly opening hours, in a compact form that the app evaluates offline.

Seven fields between semicolons are Monday to Sunday, and an optional eighth is public holidays.
A field is `off`, `?` (unknown), `=` (as the previous field), or shifts such as
`1130-1400,1800-2600`. A shift belongs to the day on which it starts, and can end after 2400.
"""

import re
from collections.abc import Sequence
from datetime import date, datetime, timedelta
from enum import StrEnum, auto
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

from forkroll.cities.holidays import list_holidays
from forkroll.cities.models import City

DAYS_PER_WEEK = 7
MINUTES_PER_DAY = 24 * 60
MAX_SHIFTS_PER_DAY = 4

_SHIFT = re.compile(r"(\d\d)([0-5]\d)-(\d\d)([0-5]\d)", re.ASCII)


class Shift(NamedTuple):
    """Minutes after midnight."""

    start: int
    end: int


DayHours = tuple[Shift, ...] | None
"""Empty if closed, and None if unknown."""


class OpeningState(StrEnum):
    OPEN = auto()
    CLOSED = auto()
    UNKNOWN = auto()


def _parse_shift(text: str) -> Shift:
    if match := _SHIFT.fullmatch(text):
        shift = Shift(int(match[1]) * 60 + int(match[2]), int(match[3]) * 60 + int(match[4]))
        if shift.start < MINUTES_PER_DAY and 0 < shift.end - shift.start <= MINUTES_PER_DAY:
            return shift
    raise ValueError(f"{text!r} is not a shift HHMM-HHMM of at most 24 hours")


def _parse_day(field: str) -> DayHours:
    if field in ("?", "off"):
        return None if field == "?" else ()
    shifts = tuple(map(_parse_shift, field.split(",")))
    if len(shifts) > MAX_SHIFTS_PER_DAY:
        raise ValueError(f"{field!r} has more than {MAX_SHIFTS_PER_DAY} shifts")
    if any(later.start < earlier.end for earlier, later in pairwise(shifts)):
        raise ValueError(f"the shifts {field!r} overlap or are out of order")
    return shifts


def parse_hours(text: str) -> list[DayHours]:
    """Raises `ValueError` if `text` is not in the compact form."""
    days: list[DayHours] = []
    for field in text.split(";"):
        days.append(days[-1] if field == "=" and days else _parse_day(field))
    if len(days) not in (DAYS_PER_WEEK, DAYS_PER_WEEK + 1):
        raise ValueError(f"hours has {len(days)} fields; expected 7, or 8 with public holidays")
    return days


def _format_day(day: DayHours) -> str:
    if day is None:
        return "?"
    shifts = ("-".join(f"{minute // 60:02}{minute % 60:02}" for minute in shift) for shift in day)
    return ",".join(shifts) or "off"


def format_hours(days: Sequence[DayHours]) -> str | None:
    """Returns None if every day is unknown."""
    if all(day is None for day in days):
        return None
    return ";".join(
        "=" if index and day == days[index - 1] else _format_day(day)
        for index, day in enumerate(days)
    )


def _get_day_hours(days: list[DayHours], country_code: str, day: date) -> DayHours:
    is_holiday = len(days) > DAYS_PER_WEEK and list_holidays(country_code, day, 1)
    return days[DAYS_PER_WEEK if is_holiday else day.weekday()]


def get_opening_state(hours: str | None, city: City, instant: datetime) -> OpeningState:
    """Evaluates `hours` in the time zone of `city`. The app's `getOpeningState` agrees with it."""
    if hours is None:
        return OpeningState.UNKNOWN
    days = parse_hours(hours)
    local_time = instant.astimezone(ZoneInfo(city.time_zone))
    minute = local_time.hour * 60 + local_time.minute
    today = _get_day_hours(days, city.country_code, local_time.date())
    yesterday = _get_day_hours(days, city.country_code, local_time.date() - timedelta(days=1))
    if any(shift.start <= minute < shift.end for shift in today or ()) or any(
        minute + MINUTES_PER_DAY < shift.end for shift in yesterday or ()
    ):
        return OpeningState.OPEN
    return OpeningState.UNKNOWN if today is None else OpeningState.CLOSED
