"""Reads GeoJSON, including both layouts of Takeout's `Saved Places.json`."""

import json
from collections.abc import Iterator

from forkroll.core.errors import ErrorCode, UnprocessableError
from forkroll.imports.columns import Column, find_column
from forkroll.imports.limits import build_damage_error, build_depth_error
from forkroll.imports.reading.entries import ListEntry

TAKEOUT_URL_KEYS = {"Google Maps URL", "google_maps_url"}
# Google's own remark, such as "No location information is available for this saved place".
TAKEOUT_REMARK_KEY = "Comment"


def _get_object(parent: object, *keys: str) -> dict[str, object]:
    """Returns the first of `keys` that holds an object, or an empty one."""
    children = (parent.get(key) for key in keys) if isinstance(parent, dict) else ()
    return next((child for child in children if isinstance(child, dict)), {})


def _format_value(value: object) -> str:
    if isinstance(value, list):
        return ",".join(item for item in value if isinstance(item, str))
    return str(value) if isinstance(value, str | int | float) else ""


def _read_feature(feature: object) -> ListEntry:
    properties, geometry = _get_object(feature, "properties"), _get_object(feature, "geometry")
    entry = ListEntry(is_takeout=not TAKEOUT_URL_KEYS.isdisjoint(properties))
    match geometry.get("coordinates"):
        case [list(), *_]:
            entry.is_shape = True
        case [lng, lat, *_]:
            entry.add_values([(Column.LAT, _format_value(lat)), (Column.LNG, _format_value(lng))])
    # The location comes first, because the older layout's `Title` can be an address.
    for fields in (_get_object(properties, "location", "Location"), properties):
        entry.add_values(
            (find_column(key), _format_value(value))
            for key, value in fields.items()
            if not (entry.is_takeout and key == TAKEOUT_REMARK_KEY)
        )
    return entry


def read_geojson(text: str) -> Iterator[ListEntry]:
    try:
        document = json.loads(text)
    except RecursionError as error:
        raise build_depth_error() from error
    except ValueError as error:
        raise build_damage_error("JSON", error) from error
    match document:
        case {"features": list(features)}:
            return map(_read_feature, features)
        case {"geometry": _}:
            return iter([_read_feature(document)])
    raise UnprocessableError(ErrorCode.IMPORT_UNSUPPORTED, "The JSON file has no GeoJSON features")
