"""Writes a group's list in the forms that an import reads back."""

import csv
import re
from collections.abc import Sequence
from html import escape
from io import StringIO
from typing import Any
from xml.etree.ElementTree import Element, SubElement, indent, tostring

from sqlalchemy import ColumnElement, Row

from forkroll.imports.columns import Column, escape_cell
from forkroll.imports.drafts import TEXT_FIELDS
from forkroll.imports.facts import FACT_FIELDS, format_facts
from forkroll.membership.access import GroupAccess
from forkroll.restaurants.facts.schemas import UpdateFactsRequest
from forkroll.restaurants.models import Restaurant
from forkroll.restaurants.queries import build_viewer_parameters, select_restaurant_rows
from forkroll.restaurants.schemas import PlaceInput, SaveRestaurantRequest

KML_NAMESPACE = "http://www.opengis.net/kml/2.2"
NUMBER_COLUMNS = {Column.LAT, Column.LNG}
# Without it, Excel reads the file in the system's legacy encoding.
BYTE_ORDER_MARK = "\ufeff"
_NOT_XML = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]")


def _collect_facts(row: Row[*tuple[Any, ...]], has_tip: bool) -> UpdateFactsRequest:
    """A fact that a member has cleared is set to None, so that the catalog does not refill it."""
    return UpdateFactsRequest.model_construct(
        **{
            name: getattr(row, name)
            for name in FACT_FIELDS.values()
            if (getattr(row, name) is not None or name in row.edited_facts)
            and (has_tip or name != "tip")
        }
    )


async def list_portable_rows(
    access: GroupAccess, *conditions: ColumnElement[bool], has_all_tips: bool = True
) -> list[SaveRestaurantRequest]:
    """Returns what would save the restaurants again, newest first, with the caller's notes."""
    result = await access.session.execute(
        select_restaurant_rows(*Restaurant.__table__.columns)
        .where(*conditions)
        .order_by(Restaurant.created_at.desc(), Restaurant.id),
        build_viewer_parameters(access),
    )
    # Not validated, because a rule may have changed since a value was saved.
    return [
        SaveRestaurantRequest.model_construct(
            place=PlaceInput.model_construct(
                **{name: getattr(row, name) for name in PlaceInput.model_fields}
            ),
            tags=row.tags,
            note=row.note or "",
            facts=_collect_facts(row, has_all_tips or row.added_by_id == access.user.id),
        )
        for row in result
    ]


def _format_values(row: SaveRestaurantRequest) -> dict[Column, str]:
    place = row.place
    values = {
        **{column: getattr(place, field) for column, (field, _) in TEXT_FIELDS.items()},
        **format_facts(row.facts or UpdateFactsRequest()),
        Column.TAGS: ", ".join(row.tags),
        Column.NOTE: row.note,
        Column.URL: place.source_url,
        Column.LAT: place.lat,
        Column.LNG: place.lng,
    }
    return {column: "" if values[column] is None else str(values[column]) for column in Column}


def write_csv(rows: Sequence[SaveRestaurantRequest]) -> str:
    output = StringIO()
    # Quotes keep a semicolon from starting a new cell where that is the list separator.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(Column)
    writer.writerows(
        (
            text if column in NUMBER_COLUMNS else escape_cell(text)
            for column, text in _format_values(row).items()
        )
        for row in rows
    )
    return BYTE_ORDER_MARK + output.getvalue()


def _add_placemark(document: Element, values: dict[Column, str]) -> None:
    placemark = SubElement(document, "Placemark")
    SubElement(placemark, "name").text = values.pop(Column.NAME)
    if address := values.pop(Column.ADDRESS):
        SubElement(placemark, "address").text = address
    if note := values[Column.NOTE]:
        # Map programs show a description as HTML.
        SubElement(placemark, "description").text = escape(note).replace("\n", "<br>")
    lat, lng = values.pop(Column.LAT), values.pop(Column.LNG)
    data = SubElement(placemark, "ExtendedData")
    for column, text in values.items():
        if text:
            SubElement(SubElement(data, "Data", name=column.value), "value").text = text
    if lat:
        SubElement(SubElement(placemark, "Point"), "coordinates").text = f"{lng},{lat}"


def write_kml(rows: Sequence[SaveRestaurantRequest], list_name: str) -> str:
    root = Element("kml", xmlns=KML_NAMESPACE)
    document = SubElement(root, "Document")
    SubElement(document, "name").text = list_name
    for row in rows:
        _add_placemark(document, _format_values(row))
    indent(root)
    return _NOT_XML.sub("", tostring(root, encoding="utf-8", xml_declaration=True).decode())
