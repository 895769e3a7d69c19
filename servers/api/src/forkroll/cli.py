"""The `forkroll` command. Each command imports what it needs, to keep the others small."""

import asyncio
import json
import sys
from pathlib import Path
from typing import Annotated, TypeVar

import typer
from pydantic import ValidationError

from forkroll.config import DatabaseSettings, Settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Exits with the name of each environment variable that is missing or invalid."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        sys.exit("\n".join(["Invalid environment variables:", *lines]))


def prepare_server_process() -> Settings:
    from forkroll.core.crash_reports import configure_crash_reports
    from forkroll.core.logs import configure_logging

    settings = load_settings(Settings)
    configure_logging()
    configure_crash_reports(settings.sentry_dsn)
    return settings


@app.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the newest schema."""
    from forkroll.migrations import upgrade_database

    upgrade_database(load_settings(DatabaseSettings).database_url)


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
def serve_api(host: str = "127.0.0.1", port: int = 8000) -> None:
    """Run one API process."""
    from forkroll.app import create_app, serve_app
    from forkroll.dependencies import create_dependencies

    settings = prepare_server_process()
    serve_app(create_app(settings, create_dependencies(settings)), host, port)


@app.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run a Celery worker, which delivers mail and notifications and closes polls."""
    from forkroll.dependencies import create_dependencies
    from forkroll.worker import create_worker

    settings = prepare_server_process()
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
