"""Validates an entry's text, so that whatever the preview shows can be saved."""

from collections.abc import Sequence
from dataclasses import dataclass

from forkroll.core.text import clean_line, normalize_width
from forkroll.imports.columns import Column
from forkroll.imports.facts import FACT_FIELDS, parse_facts
from forkroll.imports.links import EntryLink
from forkroll.imports.reading.entries import ListEntry
from forkroll.imports.schemas import ImportRow, RowReason, RowStatus
from forkroll.places.cuisines import parse_cuisines
from forkroll.places.links.fields import clean_name
from forkroll.places.links.model import Coordinate, ParsedLink
from forkroll.places.references import PlaceReference
from forkroll.places.schemas import (
    MAX_ADDRESS_LENGTH,
    MAX_IDENTIFIER_LENGTH,
    MAX_LINK_TEXT_LENGTH,
    MAX_NAME_LENGTH,
    PlaceResponse,
)
from forkroll.restaurants.facts.schemas import RestaurantFacts
from forkroll.restaurants.identity.names import build_text_key
from forkroll.restaurants.notes import join_notes
from forkroll.restaurants.schemas import MAX_NOTE_LENGTH, MAX_TAG_COUNT, MAX_TAG_LENGTH, split_tags

# The `PlaceResponse` field of each column of one line, and its maximum length.
TEXT_FIELDS = {
    Column.NAME: ("name", MAX_NAME_LENGTH),
    Column.BRANCH: ("branch", MAX_NAME_LENGTH),
    Column.ADDRESS: ("address", MAX_ADDRESS_LENGTH),
    Column.AREA: ("area", MAX_NAME_LENGTH),
    Column.CUISINE: ("cuisine", MAX_NAME_LENGTH),
    Column.NAME_EN: ("name_en", MAX_NAME_LENGTH),
    Column.NAME_ZH: ("name_zh", MAX_NAME_LENGTH),
    Column.NAME_JA: ("name_ja", MAX_NAME_LENGTH),
    Column.LINK_ID: ("link_id", MAX_IDENTIFIER_LENGTH),
    Column.PLACE_ID: ("place_id", MAX_IDENTIFIER_LENGTH),
}


@dataclass
class RowDraft:
    """A row with only the file's own values, and what to look up for it."""

    row: ImportRow
    reference: PlaceReference


def _shorten_text(row: ImportRow, text: str, max_length: int) -> str:
    if len(text) <= max_length:
        return text
    row.is_incomplete = True
    return text[:max_length].rstrip()


def _parse_tags(row: ImportRow, text: str) -> list[str]:
    parts = (
        clean_line(tag) for line in normalize_width(text).splitlines() for tag in split_tags(line)
    )
    tags = list(dict.fromkeys(filter(None, parts)))
    valid_tags = [tag for tag in tags if len(tag) <= MAX_TAG_LENGTH][:MAX_TAG_COUNT]
    if valid_tags != tags:
        row.is_incomplete = True
    return valid_tags


def _parse_coordinate(row: ImportRow, entry: ListEntry) -> Coordinate | None:
    texts = [entry.get_value(column) for column in (Column.LAT, Column.LNG)]
    if not any(texts):
        return None
    try:
        # A spreadsheet writes a decimal comma in many languages.
        lat, lng = (float(text.replace(",", ".")) for text in texts)
    except ValueError:
        row.is_incomplete = True
        return None
    if abs(lat) <= 90 and abs(lng) <= 180:
        return None if (lat, lng) == (0, 0) else Coordinate(lat, lng)
    row.is_incomplete = True
    return None


def _add_facts(row: ImportRow, entry: ListEntry) -> None:
    texts = {column: text for column, text in entry.values.items() if column in FACT_FIELDS}
    if texts:
        facts, is_valid = parse_facts(texts)
        row.facts = RestaurantFacts.model_validate(facts)
        row.is_incomplete |= not is_valid


def _is_dropped_pin(link: ParsedLink | None) -> bool:
    return link is not None and link.service == "google" and not (link.name or link.link_id)


def _find_skip_reason(entry: ListEntry, link: EntryLink, place: PlaceResponse) -> RowReason | None:
    if entry.is_shape:
        return RowReason.SHAPE
    if link.failure is RowReason.LIST_LINK:
        return link.failure
    if link.place or place.lat is not None or place.address:
        return None
    if place.name is None:
        return link.failure or RowReason.NOT_A_PLACE
    is_web_page = link.url is not None and "maps" not in link.url.host + link.url.path[:5]
    if entry.is_takeout and link.failure is RowReason.NOT_A_PLACE and is_web_page:
        return link.failure
    return None


def _build_draft(entry: ListEntry, link: EntryLink) -> RowDraft:
    place = PlaceResponse(place_id=None, name=None)
    list_names = [entry.list_name] if entry.list_name else []
    row = ImportRow(place=place, note="", tags=[], status=RowStatus.READY, list_names=list_names)
    for column, (field, max_length) in TEXT_FIELDS.items():
        if text := clean_line(entry.get_value(column)):
            setattr(place, field, _shorten_text(row, text, max_length))
    if entry.is_takeout and place.name:
        place.name = None if _is_dropped_pin(link.place) else clean_name(place.name)
    if place.cuisine and not place.place_id:
        place.cuisine = next(iter(parse_cuisines([place.cuisine])), place.cuisine)
    if coordinate := _parse_coordinate(row, entry):
        place.lat, place.lng = coordinate
    if link.url and len(link.url.text) <= MAX_LINK_TEXT_LENGTH and (link.place or link.url.host):
        place.source_url = link.url.text
    row.note = _shorten_text(row, entry.get_value(Column.NOTE), MAX_NOTE_LENGTH)
    row.tags = _parse_tags(row, entry.get_value(Column.TAGS))
    _add_facts(row, entry)
    if reason := _find_skip_reason(entry, link, place):
        row.status, row.reason = RowStatus.SKIPPED, reason
        row.source_text = (link.url.text if link.url else row.note)[:MAX_NAME_LENGTH] or None
    reference = PlaceReference(
        name=place.name, address=place.address, coordinate=coordinate, link=link.place
    )
    return RowDraft(row, reference)


def merge_repeat(row: ImportRow, repeat: ImportRow) -> None:
    """The same place can be in several lists, each with its own note and tags."""
    row.note = _shorten_text(row, join_notes(row.note, repeat.note), MAX_NOTE_LENGTH)
    row.tags = _parse_tags(row, "\n".join(row.tags + repeat.tags))
    row.list_names = list(dict.fromkeys(row.list_names + repeat.list_names))


def _is_link_of(link: EntryLink, previous_entry: ListEntry) -> bool:
    if link.place is None or link.place.name is None:
        return True
    name = build_text_key(previous_entry.get_value(Column.NAME))
    link_name = build_text_key(link.place.name)
    return name in link_name or link_name in name


def build_drafts(entries: Sequence[ListEntry], links: Sequence[EntryLink]) -> list[RowDraft]:
    """A pasted link joins the name above it, unless the link names another place."""
    pairs: list[tuple[ListEntry, EntryLink]] = []
    for entry, link in zip(entries, links, strict=True):
        if entry.may_continue_previous and _is_link_of(link, pairs[-1][0]):
            pairs[-1] = pairs[-1][0], link
        else:
            pairs.append((entry, link))
    return [_build_draft(entry, link) for entry, link in pairs]
