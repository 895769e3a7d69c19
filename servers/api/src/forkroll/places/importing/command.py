"""The terminal output of `forkroll import-places`."""

from collections.abc import Sequence
from pathlib import Path

import typer
from rich.console import Console
from rich.progress import BarColumn, MofNCompleteColumn, Progress, TextColumn, TimeElapsedColumn
from sqlalchemy.exc import OperationalError, ProgrammingError

from forkroll.places.importing.importer import import_places
from forkroll.places.importing.items import PlaceFileError


def run_import(database_url: str, paths: Sequence[Path], *, replace: bool) -> None:
    progress = Progress(
        TextColumn("{task.description}", markup=False),
        BarColumn(),
        MofNCompleteColumn(),
        TimeElapsedColumn(),
        console=Console(stderr=True),
        transient=True,
    )
    try:
        with progress:
            report = import_places(database_url, paths, progress, replace=replace)
    except PlaceFileError as error:
        typer.echo(f"{error}\nThe catalog is unchanged.", err=True)
        raise typer.Exit(1) from error
    except (OperationalError, ProgrammingError) as error:
        typer.echo(f"{error.orig}\nCheck DATABASE_URL and run `forkroll migrate`.", err=True)
        raise typer.Exit(1) from error
    typer.echo(report.format_counts())
