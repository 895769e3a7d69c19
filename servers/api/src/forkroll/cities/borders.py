"""Finds the country of a point from its time zone, whose boundaries follow national borders."""

from functools import cache
from importlib.resources import files

from tzfpy import get_tz

# Zones that also cover a country which `zone.tab` lists under another zone, or not at all.
_FURTHER_COUNTRY_CODES = {"Asia/Bangkok": ("VN",), "Europe/Belgrade": ("XK",)}


@cache
def _load_country_codes_by_zone() -> dict[str, tuple[str, ...]]:
    table = files("tzdata").joinpath("zoneinfo/zone.tab").read_text(encoding="utf-8")
    rows = (line.split("\t") for line in table.splitlines() if not line.startswith("#"))
    return {zone: (code, *_FURTHER_COUNTRY_CODES.get(zone, ())) for code, _, zone, *_ in rows}


def list_country_codes(lat: float, lng: float) -> tuple[str, ...]:
    """Returns the countries or territories that the point can be in, and none on the high seas."""
    return _load_country_codes_by_zone().get(get_tz(lng, lat), ())
