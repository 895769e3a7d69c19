"""The options and the terminal output of `forkroll import-places`."""

from collections.abc import Sequence
from contextlib import suppress
from pathlib import Path

import typer
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TextColumn, TimeElapsedColumn
from sqlalchemy.exc import OperationalError, ProgrammingError

from forkroll.places.importing.importer import import_places
from forkroll.places.importing.items import PlaceFileError
from forkroll.places.importing.regions import ObsoletePlaces, Region


def _parse_bbox(text: str) -> Region:
    with suppress(ValueError):
        south, west, north, east = map(float, text.split(","))
        if -90 <= south < north <= 90 and -180 <= west < east <= 180:
            return Region(south, west, north, east)
    raise typer.BadParameter(
        f"{text!r} is not south,west,north,east in degrees", param_hint="--replace-bbox"
    )


def select_region(*, replace_area: bool, replace_bbox: str | None, replace: bool) -> Region | None:
    if replace_area + (replace_bbox is not None) + replace > 1:
        raise typer.BadParameter("give only one of --replace-area, --replace-bbox and --replace")
    if replace_bbox is not None:
        return _parse_bbox(replace_bbox)
    return Region(is_limited_to_files=replace_area) if replace_area or replace else None


def run_import(
    database_url: str,
    paths: Sequence[Path],
    region: Region | None = None,
    *,
    is_confirmed: bool = False,
) -> None:
    progress = Progress(
        TextColumn("{task.description}", markup=False),
        BarColumn(),
        MofNCompleteColumn(),
        TimeElapsedColumn(),
        console=Console(stderr=True),
        transient=True,
    )

    def confirm_deletion(obsolete: ObsoletePlaces) -> None:
        if is_confirmed:
            return
        progress.stop()
        typer.confirm(
            f"This deletes {len(obsolete.place_ids)} places, {obsolete.outside_count} of them "
            "outside the area of the files. Continue (or pass --yes)?",
            abort=True,
            err=True,
        )
        progress.start()

    try:
        with progress:
            report = import_places(database_url, paths, progress, region, confirm_deletion)
    except PlaceFileError as error:
        typer.echo(f"{error}\nThe catalog is unchanged.", err=True)
        raise typer.Exit(1) from error
    except (OperationalError, ProgrammingError) as error:
        typer.echo(f"{error.orig}\nCheck DATABASE_URL and run `forkroll migrate`.", err=True)
        raise typer.Exit(1) from error
    typer.echo(report.format_counts())
