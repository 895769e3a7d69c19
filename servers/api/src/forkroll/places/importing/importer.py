"""Reads every file, then writes the catalog in one transaction."""

import pickle
from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from pathlib import Path
from tempfile import TemporaryFile
from typing import IO

from rich.progress import Progress
from sqlalchemy import NullPool, create_engine, delete, text

from forkroll.core.database import build_driver_url
from forkroll.places.importing.formats import read_place_file
from forkroll.places.importing.items import Landmark, PlaceFileError, SkipReason
from forkroll.places.importing.landmarks import LandmarkIndex
from forkroll.places.models import Place
from forkroll.places.records import PlaceRecord
from forkroll.places.store import StoreOutcome, store_places


@dataclass
class FileReport:
    path: Path
    place_count: int = 0
    skip_counts: Counter[SkipReason] = field(default_factory=Counter)

    def format_counts(self) -> str:
        skipped = ", ".join(f"{count} {reason}" for reason, count in self.skip_counts.items())
        return f"{self.path}: {self.place_count} places" + (skipped and f"; skipped: {skipped}")


@dataclass(frozen=True)
class ImportReport:
    files: list[FileReport]
    outcome_counts: Counter[StoreOutcome]

    def format_counts(self) -> str:
        totals = ", ".join(f"{self.outcome_counts[outcome]} {outcome}" for outcome in StoreOutcome)
        return "\n".join([*(file.format_counts() for file in self.files), totals])


class _RecordSpool:
    """Keeps records on disk until every landmark that can describe them has been read."""

    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._landmarks = LandmarkIndex()
        self.place_ids: set[str] = set()

    def add_file(self, path: Path, progress: Progress) -> FileReport:
        report = FileReport(path)
        has_usable_item = False
        for item in progress.track(read_place_file(path), description=f"Reading {path.name}"):
            has_usable_item |= not isinstance(item, SkipReason)
            if isinstance(item, Landmark):
                self._landmarks.add_landmark(item)
            elif isinstance(item, SkipReason):
                report.skip_counts[item] += 1
            elif item.place_id in self.place_ids:
                report.skip_counts[SkipReason.DUPLICATE] += 1
            else:
                self.place_ids.add(item.place_id)
                pickle.dump(item, self._file)
                report.place_count += 1
        if not has_usable_item:
            raise PlaceFileError(
                f"{report.format_counts()}; expected named restaurants, cafes or bars with "
                "coordinates (from Overpass, request JSON with `out center`)"
            )
        return report

    def read_records(self) -> Iterator[PlaceRecord]:
        self._file.seek(0)
        for _ in range(len(self.place_ids)):
            yield self._landmarks.complete_record(pickle.load(self._file))


def import_places(
    database_url: str, paths: Sequence[Path], progress: Progress, *, replace: bool = False
) -> ImportReport:
    """Raises `PlaceFileError` before any write. `replace` first deletes the whole catalog."""
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection, TemporaryFile() as spool_file:
        spool = _RecordSpool(spool_file)
        file_reports = [spool.add_file(path, progress) for path in paths]
        if not spool.place_ids:
            raise PlaceFileError("The files have landmarks but no restaurant, cafe or bar")
        with connection.begin():
            # Excludes another import, and no reader.
            connection.execute(text("LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE"))
            if replace:
                connection.execute(delete(Place))
            records = progress.track(
                spool.read_records(), len(spool.place_ids), description="Writing the catalog"
            )
            outcome_counts = store_places(connection, records)
        # Search reads terms from the index alone only on pages that VACUUM has marked.
        connection.execution_options(isolation_level="AUTOCOMMIT")
        connection.execute(text("VACUUM ANALYZE places, place_terms"))
    return ImportReport(file_reports, outcome_counts)
