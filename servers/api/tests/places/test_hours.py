from datetime import datetime

import pytest

from forkroll.cities.models import City
from forkroll.places.hours import get_opening_state, parse_hours

TOKYO = City(country_code="JP", time_zone="Asia/Tokyo")
NEW_YORK = City(country_code="US", time_zone="America/New_York")
SPLIT_SHIFTS = "1130-1400,1800-2600;=;=;=;=;off;?"


@pytest.mark.parametrize(
    ("hours", "instant", "expected"),
    [
        pytest.param(SPLIT_SHIFTS, "2026-03-06T11:30+09:00", "open", id="opening minute"),
        pytest.param(SPLIT_SHIFTS, "2026-03-06T14:00+09:00", "closed", id="closing minute"),
        pytest.param(SPLIT_SHIFTS, "2026-03-06T03:00Z", "open", id="another time zone"),
        pytest.param(SPLIT_SHIFTS, "2026-03-07T01:59+09:00", "open", id="past midnight"),
        pytest.param(SPLIT_SHIFTS, "2026-03-07T12:00+09:00", "closed", id="closed day"),
        pytest.param(SPLIT_SHIFTS, "2026-03-08T12:00+09:00", "unknown", id="unknown day"),
        pytest.param(None, "2026-03-08T12:00+09:00", "unknown", id="no hours"),
        pytest.param("0000-2400;=;=;=;=;=;=", "2026-03-08T00:00+09:00", "open", id="24/7"),
        pytest.param("0900-1700;=;=;=;=;=;=;off", "2026-02-11T12:00+09:00", "closed", id="holiday"),
    ],
)
def test_state_at_an_instant(hours, instant, expected):
    assert get_opening_state(hours, TOKYO, datetime.fromisoformat(instant)) == expected


def test_state_follows_daylight_saving_time():
    instants = map(datetime.fromisoformat, ["2026-03-07T13:30Z", "2026-03-08T13:30Z"])
    states = [get_opening_state("0900-1700;=;=;=;=;=;=", NEW_YORK, instant) for instant in instants]
    assert states == ["closed", "open"]


@pytest.mark.parametrize(
    "text",
    [
        "",
        "off;=",
        "=;=;=;=;=;=;=",
        "1800-0200;=;=;=;=;=;=",
        "0900-3400;=;=;=;=;=;=",
        "0960-1000;=;=;=;=;=;=",
        "0900-1500,1400-2000;=;=;=;=;=;=",
    ],
)
def test_malformed_hours_are_refused(text):
    with pytest.raises(ValueError, match=r"shift|fields"):
        parse_hours(text)
