"""Reads KML, as Google My Maps, Google Earth and Forkroll write it."""

import re
from collections.abc import Iterator
from io import StringIO
from xml.etree.ElementTree import Element, ParseError

from defusedxml import DefusedXmlException
from defusedxml.ElementTree import iterparse
from inscriptis import get_text

from forkroll.core.errors import ErrorCode, UnprocessableError
from forkroll.imports.columns import Column, find_column
from forkroll.imports.limits import (
    MAX_ELEMENT_COUNT,
    MAX_ELEMENT_DEPTH,
    build_damage_error,
    build_depth_error,
    enforce_row_limit,
)
from forkroll.imports.reading.entries import MAX_VALUE_LENGTH, ListEntry

_HTML_TAG = re.compile(r"</?[a-zA-Z][^<>]*>")
_SHAPE_TAGS = ("LineString", "Polygon", "Track")


def _read_description(placemark: Element) -> str:
    """A description is HTML or plain text, and only plain text keeps its line breaks."""
    description = placemark.findtext("{*}description", "")[:MAX_VALUE_LENGTH]
    return get_text(description) if _HTML_TAG.search(description) else description


def _read_placemark(placemark: Element) -> ListEntry:
    entry = ListEntry()
    coordinates = placemark.findtext(".//{*}Point/{*}coordinates", "").split(",")
    entry.add_values(zip([Column.LNG, Column.LAT], coordinates, strict=False))
    has_shape = any(placemark.find(f".//{{*}}{tag}") is not None for tag in _SHAPE_TAGS)
    entry.is_shape = has_shape and not entry.values
    entry.add_values([(Column.NAME, placemark.findtext("{*}name", ""))])
    entry.add_values(
        (find_column(data.get("name", "")), data.findtext("{*}value") or data.text or "")
        for data in [*placemark.iterfind(".//{*}Data"), *placemark.iterfind(".//{*}SimpleData")]
    )
    entry.add_values([(Column.ADDRESS, placemark.findtext("{*}address", ""))])
    # With a data table, the description only repeats the table's fields.
    if not entry.values.keys() & {Column.NOTE, Column.PLACE_ID}:
        entry.add_values([(Column.NOTE, _read_description(placemark))])
    return entry


def _parse_elements(text: str) -> Iterator[tuple[str, Element]]:
    """Yields each complete element with its local name."""
    depth = 0
    try:
        for event, element in iterparse(StringIO(text), events=("start", "end")):
            name = element.tag.rpartition("}")[2]
            depth += 1 if event == "start" else -1
            if depth > MAX_ELEMENT_DEPTH:
                raise build_depth_error()
            if event == "end":
                yield name, element
            elif depth == 1 and name != "kml":
                raise UnprocessableError(ErrorCode.IMPORT_UNSUPPORTED, "The XML file is not KML")
    except (ParseError, DefusedXmlException) as error:
        raise build_damage_error("XML", error) from error


def read_kml(text: str) -> Iterator[ListEntry]:
    names = set()
    for count, (name, element) in enumerate(_parse_elements(text), start=1):
        enforce_row_limit(count, MAX_ELEMENT_COUNT)
        names.add(name)
        if name == "Placemark":
            yield _read_placemark(element)
            element.clear()
    if "NetworkLink" in names and "Placemark" not in names:
        raise UnprocessableError(
            ErrorCode.IMPORT_NETWORK_LINK, "The KML file holds only a link to an online map"
        )
