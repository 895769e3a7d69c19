"""Reads every file, then writes the catalog in one transaction."""

from collections import Counter
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryFile

from rich.progress import Progress
from sqlalchemy import ARRAY, NullPool, Text, any_, create_engine, delete, literal, text

from forkroll.core.database import build_driver_url
from forkroll.places.importing.formats import read_file_timestamp, read_place_file
from forkroll.places.importing.items import PlaceFileError
from forkroll.places.importing.regions import ObsoletePlaces, Region, find_obsolete_places
from forkroll.places.importing.spool import FileReport, RecordSpool
from forkroll.places.models import Place
from forkroll.places.store import StoreOutcome, store_places


@dataclass(frozen=True)
class ImportReport:
    files: list[FileReport]
    outcome_counts: Counter[StoreOutcome]
    deleted_count: int

    def format_counts(self) -> str:
        totals = ", ".join(f"{self.outcome_counts[outcome]} {outcome}" for outcome in StoreOutcome)
        lines = [file.format_counts() for file in self.files]
        return "\n".join([*lines, f"{totals}, {self.deleted_count} deleted"])


def import_places(
    database_url: str,
    paths: Sequence[Path],
    progress: Progress,
    region: Region | None,
    confirm_deletion: Callable[[ObsoletePlaces], None],
) -> ImportReport:
    """Deletes the places in `region` that the files lack. Raises `PlaceFileError` before any write.

    `confirm_deletion` can raise to refuse a deletion outside the files' area, or of more places
    than the files have.
    """
    engine = create_engine(build_driver_url(database_url), poolclass=NullPool)
    with engine.connect() as connection, TemporaryFile() as spool_file:
        spool = RecordSpool(spool_file)
        file_reports = []
        for path in paths:
            items = progress.track(read_place_file(path), description=f"Reading {path.name}")
            file_reports.append(spool.add_file(path, read_file_timestamp(path), items))
        place_ids = spool.collect_place_ids()
        if not place_ids:
            raise PlaceFileError("The files have landmarks but no restaurant, cafe or bar")
        obsolete = ObsoletePlaces()
        if region:
            with connection.begin():
                obsolete = find_obsolete_places(connection, region, spool.area, place_ids)
        if obsolete.outside_count or len(obsolete.place_ids) > len(place_ids):
            confirm_deletion(obsolete)
        with connection.begin():
            # Excludes another import, and no reader.
            connection.execute(text("LOCK TABLE places IN SHARE ROW EXCLUSIVE MODE"))
            is_obsolete = Place.place_id == any_(literal(obsolete.place_ids, ARRAY(Text)))
            deleted_count = connection.execute(delete(Place).where(is_obsolete)).rowcount
            records = progress.track(
                spool.read_records(), len(place_ids), description="Writing the catalog"
            )
            outcome_counts = store_places(connection, records)
        # Search reads terms from the index alone only on pages that VACUUM has marked.
        connection.execution_options(isolation_level="AUTOCOMMIT")
        connection.execute(text("VACUUM ANALYZE places, place_terms"))
    return ImportReport(file_reports, outcome_counts, deleted_count)
