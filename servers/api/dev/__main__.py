"""The commands that `npm run dev` runs."""

from collections.abc import Callable
from pathlib import Path

import typer
from watchfiles import PythonFilter, run_process

from dev.database import delete_data, prepare_database
from dev.inbox import serve_inbox
from dev.processes import run_scheduler, run_worker, serve_api
from dev.seed.users import PASSWORD, TEST_LOGINS, build_email
from dev.settings import ADDRESSES, DevelopmentSettings
from forkroll.config import Settings

SERVER_DIRECTORY = Path(__file__).parents[1]

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


def run_with_reload(target: Callable[[Settings], None]) -> None:
    run_process(
        SERVER_DIRECTORY / "src",
        SERVER_DIRECTORY / "dev",
        target=target,
        args=(DevelopmentSettings(),),
        watch_filter=PythonFilter(),
    )


@app.command("prepare")
def prepare_environment(reset: bool = False) -> None:
    """Create, migrate and seed the database. With --reset, drop it first."""
    settings = DevelopmentSettings()
    if reset:
        delete_data(settings)
    prepare_database(settings)
    print(f"\nApp preview  {ADDRESSES.preview_url}")
    print(f"API          {ADDRESSES.api_url}")
    print(f"Mail inbox   {ADDRESSES.inbox_url}")
    print(f"\nTest logins, with the password {PASSWORD}")
    for key, description in TEST_LOGINS.items():
        print(f"  {build_email(key):<19}{description}")
    print()


@app.command("api")
def start_api() -> None:
    run_with_reload(serve_api)


@app.command("worker")
def start_worker() -> None:
    run_with_reload(run_worker)


@app.command("scheduler")
def start_scheduler() -> None:
    run_scheduler(DevelopmentSettings())


@app.command("inbox")
def start_inbox() -> None:
    serve_inbox()


if __name__ == "__main__":
    app()
