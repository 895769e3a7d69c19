from dataclasses import dataclass


@dataclass(frozen=True, kw_only=True)
class PlaceRecord:
    """A place as a data source describes it, before it has a city and search terms."""

    place_id: str
    """`osm:node/1` or `overture:<id>`; the same in every database."""
    name: str
    lat: float
    lng: float
    name_en: str | None = None
    name_zh: str | None = None
    name_ja: str | None = None
    aliases: tuple[str, ...] = ()
    """Further names that search finds and no screen shows."""
    branch: str | None = None
    address: str | None = None
    area: str | None = None
    landmark: str | None = None
    """The nearest station, or else the street."""
    landmark_en: str | None = None
    """Only if `landmark` is not in Latin letters."""
    cuisines: tuple[str, ...] = ()
    """Keys in the style of OpenStreetMap's `cuisine` tag; the first one is shown."""
    hours: str | None = None
    """In the form of `hours.py`."""
    phone: str | None = None
    website: str | None = None
    diets: tuple[str, ...] = ()
    """Values of `facts.Diet`."""
    version: int | None = None
    """The source's revision of the place, if the file has it."""
