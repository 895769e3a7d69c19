"""Reduces OpenStreetMap's `opening_hours` syntax to the weekly form of `places/hours.py`."""

import re
from collections import Counter, defaultdict
from collections.abc import Iterator
from datetime import UTC, date, datetime, time, timedelta
from functools import lru_cache

from opening_hours import OpeningHours, State, validate

from forkroll.cities.holidays import list_holidays
from forkroll.core.text import collapse_whitespace, normalize_width
from forkroll.places.hours import (
    DAYS_PER_WEEK,
    MAX_SHIFTS_PER_DAY,
    MINUTES_PER_DAY,
    DayHours,
    Shift,
    format_hours,
)

SAMPLE_DAY_COUNT = 52 * DAYS_PER_WEEK
# A New Year closure leaves a weekday's hours known. A season or "third Monday" does not.
MIN_USUAL_SHARE = 0.9

_DAY = timedelta(days=1)
_MINUTE = timedelta(minutes=1)
_RANGE_DASH = re.compile(r"[~〜‐‑–—−]")
_DAY_NAME = "(?:Mo|Tu|We|Th|Fr|Sa|Su|PH)"
# With the space, `Sa, Su 09:00-21:00` is two rules, and Saturday is open all day.
_SPACED_DAY_LIST = re.compile(rf"(?<={_DAY_NAME}) ?, (?={_DAY_NAME})")
_EXPLICIT_ALL_DAY = re.compile(r"24/7|\b0?0:00 ?- ?(24|0?0):00|(\d\d:\d\d) ?- ?\2")
# The library substitutes a fixed time for an open end and for a solar event.
_INEXACT_TIME = re.compile(r":\d\d\+|sunrise|sunset|dawn|dusk")


def _list_intervals(
    expression: str, country_code: str | None, first_day: date
) -> Iterator[tuple[datetime, datetime, bool]]:
    """Yields `(start, end, is_known)` for each interval that is not closed."""
    first_midnight = datetime.combine(first_day, time())
    # The margins keep the sampled days' intervals whole.
    for start, end, state, comment in OpeningHours(expression, country=country_code).intervals(
        first_midnight - _DAY, first_midnight + (SAMPLE_DAY_COUNT + 2) * _DAY
    ):
        if state != State.CLOSED and end is not None:
            # The library reads a comment without times, such as "by appointment", as open.
            yield start, end, state == State.OPEN and not (comment and end - start >= _DAY)


def _list_whole_intervals(
    expression: str, country_code: str | None, first_day: date
) -> Iterator[tuple[datetime, datetime, bool]]:
    """Keeps the hours after midnight with the day on which their shift starts.

    By the specification, `Fr 18:00-02:00; Sa off` closes at midnight. Its author means 02:00, so
    an overnight shift ends when the last rule that starts it does.
    """
    ends_by_start = {
        start: end
        for rule in filter(validate, expression.split(";"))
        for start, end, _ in _list_intervals(rule, country_code, first_day)
    }
    overnight_ends = {
        end for start, end in ends_by_start.items() if start.time() > end.time() > time()
    }
    for start, end, is_known in _list_intervals(expression, country_code, first_day):
        if start.time() == time() and start not in ends_by_start and end in overnight_ends:
            continue
        own_end = ends_by_start.get(start, end)
        are_overnight = all(
            value.date() > start.date() and value - start < _DAY for value in (end, own_end)
        )
        yield start, own_end if are_overnight else end, is_known


def _evaluate_days(
    expression: str, country_code: str | None, first_day: date
) -> dict[date, DayHours]:
    days: dict[date, DayHours] = defaultdict(tuple)
    for start, end, is_known in _list_whole_intervals(expression, country_code, first_day):
        while start < end:
            midnight = datetime.combine(start.date(), time())
            shift_end = end if is_known and end - start < _DAY else min(end, midnight + _DAY)
            shift = Shift((start - midnight) // _MINUTE, (shift_end - midnight) // _MINUTE)
            shifts = days[start.date()]
            days[start.date()] = (*shifts, shift) if is_known and shifts is not None else None
            start = shift_end
    return days


def _find_usual_hours(samples: list[DayHours]) -> DayHours:
    [(shifts, count)] = Counter(samples).most_common(1)
    is_usual = count >= MIN_USUAL_SHARE * len(samples)
    return shifts if is_usual and len(shifts or ()) <= MAX_SHIFTS_PER_DAY else None


@lru_cache(maxsize=16_384)
def convert_opening_hours(value: str, country_code: str) -> str | None:
    """Samples the coming year. Returns None if `value` is invalid or gives no usual hours."""
    expression = _RANGE_DASH.sub("-", collapse_whitespace(normalize_width(value))).strip("; ")
    expression = _SPACED_DAY_LIST.sub(",", expression)
    if _INEXACT_TIME.search(expression) or not validate(expression):
        return None
    first_day = datetime.now(UTC).date()
    dates = [first_day + offset * _DAY for offset in range(SAMPLE_DAY_COUNT)]
    # Without a country, no day is a public holiday.
    hours = _evaluate_days(expression, None, first_day)
    if not any(hours.values()):
        # `Su off` states a closed day, and nothing about the others.
        hours = _evaluate_days(f"24/7 unknown; {expression}", None, first_day)
    days = [
        _find_usual_hours([hours[day] for day in dates if day.weekday() == weekday])
        for weekday in range(DAYS_PER_WEEK)
    ]
    if all(day == () for day in days):
        return None
    holidays = list_holidays(country_code, first_day, SAMPLE_DAY_COUNT)
    if "PH" in expression and holidays:
        holiday_hours = _evaluate_days(expression, country_code, first_day)
        days.append(_find_usual_hours([holiday_hours[day] for day in holidays]))
    if not _EXPLICIT_ALL_DAY.search(expression):
        # `Mo-Sa` names the open days. By the specification, it means 24 hours.
        days = [None if day == (Shift(0, MINUTES_PER_DAY),) else day for day in days]
    return format_hours(days)
