"""The `forkroll` command. Each command imports what it needs, to keep the others small."""

import asyncio
import gc
import json
import sys
from contextlib import ExitStack
from pathlib import Path
from typing import TYPE_CHECKING, Annotated

import typer

from forkroll.config import DatabaseSettings, Settings, load_settings
from forkroll.moderation.commands import accounts_app, reports_app

if TYPE_CHECKING:
    from fastapi import FastAPI

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(reports_app, name="reports")
app.add_typer(accounts_app, name="accounts")


def prepare_server_process() -> Settings:
    from forkroll.core.crash_reports import configure_crash_reports
    from forkroll.core.logs import configure_logging

    settings = load_settings(Settings)
    configure_logging()
    configure_crash_reports(settings.sentry_dsn)
    return settings


def check_file_storage(settings: Settings) -> None:
    """Exits if STORAGE_URL is unusable. It creates a missing directory, and contacts no bucket."""
    from obstore.exceptions import BaseError as StorageError

    from forkroll.core.storage import create_file_storage

    try:
        create_file_storage(settings.storage_url)
    except (OSError, StorageError) as error:
        sys.exit(f"STORAGE_URL is unusable: {str(error).splitlines()[0]}")


def create_production_app() -> "FastAPI":
    """Uvicorn calls this in each API process."""
    from forkroll.app import create_app
    from forkroll.dependencies import create_dependencies

    settings = prepare_server_process()
    api = create_app(settings, create_dependencies(settings))
    # Without this, each full collection scans the modules, models and routes, and stalls requests.
    gc.freeze()
    # One request allocates more objects than the default threshold of 700.
    gc.set_threshold(10_000)
    return api


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    from sqlalchemy.exc import OperationalError

    from forkroll.migrations import upgrade_database

    try:
        upgrade_database(load_settings(DatabaseSettings).database_url)
    except OperationalError as error:
        sys.exit(f"The database at DATABASE_URL failed: {error.orig}")


@app.command("import-places")
def import_places(
    files: Annotated[list[Path], typer.Argument(exists=True, dir_okay=False)],
    replace_area: Annotated[
        bool, typer.Option("--replace-area", help="Delete other places in the area of FILES.")
    ] = False,
    replace_bbox: Annotated[
        str | None, typer.Option(metavar="S,W,N,E", help="Delete other places in this box.")
    ] = None,
    replace: Annotated[
        bool, typer.Option("--replace", help="Delete other places everywhere.")
    ] = False,
    is_confirmed: Annotated[bool, typer.Option("--yes", help="Delete without asking.")] = False,
) -> None:
    """Add the restaurants in OpenStreetMap or Overture FILES to the catalog."""
    from forkroll.places.importing.command import run_import, select_region
    from forkroll.restaurants.facts.catalog import refresh_saved_facts

    region = select_region(replace_area=replace_area, replace_bbox=replace_bbox, replace=replace)
    settings = load_settings(DatabaseSettings)
    run_import(settings.database_url, files, region, is_confirmed=is_confirmed)
    changed_count = asyncio.run(refresh_saved_facts(settings.database_url))
    typer.echo(f"{changed_count} saved restaurants got new hours, contact details or diets")


@app.command("serve")
def serve_api(
    host: str = "127.0.0.1",
    port: int = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1, help="API processes.")] = 1,
    metrics_host: str = "127.0.0.1",
    metrics_port: Annotated[int | None, typer.Option(help="Turns on Prometheus metrics.")] = None,
) -> None:
    """Run the API."""
    from forkroll.core.serving import run_workers

    settings = prepare_server_process()
    check_file_storage(settings)
    with ExitStack() as stack:
        if metrics_port is not None:
            from forkroll.metrics import serve_metrics

            try:
                stack.enter_context(
                    serve_metrics(settings, metrics_host, metrics_port, worker_count)
                )
            except OSError as error:
                sys.exit(f"Cannot serve metrics on {metrics_host}:{metrics_port}: {error.strerror}")
        run_workers(f"{__name__}:{create_production_app.__name__}", host, port, worker_count)


@app.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run a Celery worker, which sends mail and notifications, closes polls and runs routines."""
    from forkroll.dependencies import create_dependencies
    from forkroll.worker import create_worker

    settings = prepare_server_process()
    check_file_storage(settings)
    worker = create_worker(settings, create_dependencies(settings))
    worker.start(["--quiet", "worker", f"--concurrency={concurrency}"])


@app.command("scheduler")
def run_scheduler() -> None:
    """Run the Celery scheduler, which requests the periodic jobs."""
    from forkroll.worker import create_scheduler

    create_scheduler(prepare_server_process()).start(["--quiet", "beat"])


@app.command("export-openapi")
def export_openapi(output_path: Path) -> None:
    """Write the OpenAPI document to OUTPUT_PATH."""
    from forkroll.app import create_api

    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n", encoding="utf-8")
