"""Reads pasted lines: names, links, and the name, address and link that a map app shares."""

import re
from collections.abc import Iterator
from io import StringIO

from forkroll.core.text import clean_line
from forkroll.imports.columns import Column
from forkroll.imports.limits import MAX_LINE_COUNT, enforce_row_limit
from forkroll.imports.reading.entries import MAX_VALUE_LENGTH, ListEntry
from forkroll.places.links.addresses import is_address_line, split_at_address
from forkroll.places.links.extraction import find_urls

# A number needs punctuation and no digit after it: "21 Club" and "2.5 Cafe" are names.
_LIST_MARKER = re.compile(
    r"^(?:[-*+–—](?: |$)|[•・·●○◦▪■□☐☑✓✔①-⑳]|[(（]?\d{1,4}[.)）．、](?!\d))\s*(?:\[[ xX]\] )?"
)
_NAME_SEPARATORS = " \u3000:：-–—|,，([（<"
_PHONE_NUMBER = re.compile(r"(?:(?:TEL|Tel|電話|电话)[:：]? ?)?[+(0][-+() \d]{8,}")


def _read_line(line: str) -> Iterator[ListEntry]:
    """A line can hold several links, each after its name."""
    links = [(found.text_before, found.url.text) for found in find_urls(line)]
    for text, url in links or [(line, "")]:
        label = text.strip(_NAME_SEPARATORS) if url else text
        name, address = split_at_address(label)
        if not name:
            name, address = label, ""
        entry = ListEntry()
        entry.add_values([(Column.NAME, name), (Column.ADDRESS, address), (Column.URL, url)])
        yield entry


def read_lines(text: str) -> Iterator[ListEntry]:
    enforce_row_limit(text.count("\n"), MAX_LINE_COUNT)
    # The entry that the next line can add an address or a link to.
    open_entry: ListEntry | None = None
    for raw_line in StringIO(text):
        line, marker_count = _LIST_MARKER.subn("", clean_line(raw_line[:MAX_VALUE_LENGTH]))
        if marker_count or not line:
            open_entry = None
        if not line or _PHONE_NUMBER.fullmatch(line):
            continue
        for entry in _read_line(line):
            has_link = Column.URL in entry.values
            is_address = (
                not has_link and Column.ADDRESS not in entry.values and is_address_line(line)
            )
            if open_entry and is_address and Column.ADDRESS not in open_entry.values:
                open_entry.add_values([(Column.ADDRESS, line)])
                continue
            entry.may_continue_previous = open_entry is not None and Column.NAME not in entry.values
            open_entry = None if has_link else entry
            yield entry
