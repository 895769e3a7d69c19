"""Keeps the newest version of each place on disk, until every landmark has been read."""

import pickle
from collections import Counter
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import IO, NamedTuple

from forkroll.places.importing.items import Landmark, PlaceFileError, SkipReason, SourceItem
from forkroll.places.importing.landmarks import LandmarkIndex
from forkroll.places.importing.osm_xml import Deletion
from forkroll.places.importing.regions import FileArea
from forkroll.places.records import PlaceRecord


@dataclass
class FileReport:
    path: Path
    place_count: int = 0
    skip_counts: Counter[str] = field(default_factory=Counter)

    def format_counts(self) -> str:
        skipped = ", ".join(f"{count} {reason}" for reason, count in self.skip_counts.items())
        return f"{self.path}: {self.place_count} places" + (skipped and f"; skipped: {skipped}")


class _Entry(NamedTuple):
    version: int | None
    file_timestamp: str | None
    report: FileReport
    offset: int | None
    """Of the record in the spool file, or None for a deletion."""

    def is_older(self, other: "_Entry") -> bool:
        if self.version and other.version and self.version != other.version:
            return self.version < other.version
        if self.file_timestamp and other.file_timestamp:
            return self.file_timestamp < other.file_timestamp
        return False


class RecordSpool:
    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._landmarks = LandmarkIndex()
        self._entries: dict[str, _Entry] = {}
        self.area = FileArea()

    def add_file(
        self, path: Path, timestamp: str | None, items: Iterable[SourceItem | Deletion]
    ) -> FileReport:
        """Of two versions that are equally new, the later one wins. It can change a report."""
        report = FileReport(path)
        has_usable_item = False
        for item in items:
            has_usable_item |= not isinstance(item, SkipReason)
            if isinstance(item, Landmark):
                self._landmarks.add_landmark(item)
            elif isinstance(item, SkipReason):
                report.skip_counts[item] += 1
            elif isinstance(item, Deletion):
                report.skip_counts["marked as deleted"] += 1
                self._add_entry(item.place_id, _Entry(item.version, timestamp, report, None))
            else:
                report.place_count += 1
                self.area.add_point(path, item.lat, item.lng)
                entry = _Entry(item.version, timestamp, report, self._file.tell())
                pickle.dump(item, self._file)
                self._add_entry(item.place_id, entry)
        if not has_usable_item:
            raise PlaceFileError(
                f"{report.format_counts()}; expected named restaurants, cafes or bars with "
                "coordinates (from Overpass, request JSON with `out center`)"
            )
        return report

    def _add_entry(self, place_id: str, entry: _Entry) -> None:
        previous = self._entries.get(place_id)
        winner, loser = (
            (previous, entry) if previous and entry.is_older(previous) else (entry, previous)
        )
        self._entries[place_id] = winner
        if loser and loser.offset is not None:
            loser.report.place_count -= 1
            loser.report.skip_counts[SkipReason.DUPLICATE] += 1

    def collect_place_ids(self) -> set[str]:
        return {place_id for place_id, entry in self._entries.items() if entry.offset is not None}

    def read_records(self) -> Iterator[PlaceRecord]:
        for entry in self._entries.values():
            if entry.offset is not None:
                self._file.seek(entry.offset)
                yield self._landmarks.complete_record(pickle.load(self._file))
