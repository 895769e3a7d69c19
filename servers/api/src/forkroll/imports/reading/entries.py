import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass, field

from forkroll.core.text import remove_unstorable_characters
from forkroll.imports.columns import Column

# Bounds the work on one value. No field keeps more than this.
MAX_VALUE_LENGTH = 5000
SEPARATORS_BY_COLUMN = {Column.NOTE: "\n", Column.TAGS: ","}


@dataclass
class ListEntry:
    """One row, feature, placemark or line of a file, as text that is not yet validated."""

    values: dict[Column, str] = field(default_factory=dict)
    list_name: str | None = None
    is_takeout: bool = False
    """Takeout also lists web pages, and gives a dropped pin a placeholder as its name."""
    is_shape: bool = False
    """A line or an area."""
    may_continue_previous: bool = False
    """A link directly under a name, which may be that name's link."""

    def get_value(self, column: Column) -> str:
        return self.values.get(column, "")

    def add_values(self, values: Iterable[tuple[Column | None, str]]) -> None:
        """Several notes or tags are joined. For another column, the first value holds."""
        for column, raw_text in values:
            if column is None:
                continue
            text = remove_unstorable_characters(raw_text.strip()[:MAX_VALUE_LENGTH])
            text = unicodedata.normalize("NFC", text).strip()
            if not text:
                continue
            if column not in self.values:
                self.values[column] = text
            elif separator := SEPARATORS_BY_COLUMN.get(column):
                self.values[column] = (self.values[column] + separator + text)[:MAX_VALUE_LENGTH]
