"""The `q` parameter that Google Maps and geo URIs share."""

import re

from forkroll.places.links.fields import PlaceFields
from forkroll.places.links.positions import PAIR_PATTERN, Datum, parse_position

_PAIR = rf"(?P<pair>{PAIR_PATTERN})"
_FORMS = (
    re.compile(rf"(?:loc: ?)?{_PAIR} ?(?:\((?P<name>.*)\))?"),
    re.compile(rf"(?P<name>.*)@ ?{_PAIR}"),
)


def parse_labelled_pin(query: str, datum: Datum) -> PlaceFields | None:
    """Parses "lat,lng", "lat,lng(NAME)" or "NAME@lat,lng"."""
    for form in _FORMS:
        if match := form.fullmatch(query.strip()):
            return PlaceFields(match["name"] or "", position=parse_position(match["pair"], datum))
    return None
