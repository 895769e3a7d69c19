"""The commands that `npm run dev` runs. Each imports what it needs, so that it starts quickly."""

import shlex
import signal
import sys
from pathlib import Path

import typer
from watchfiles import PythonFilter, run_process

from dev.settings import DevelopmentSettings

SERVER_DIRECTORY = Path(__file__).parents[1]

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@app.command("prepare")
def prepare_environment(reset: bool = False) -> None:
    """Create, migrate and seed the database. With --reset, drop it first."""
    from dev.database import delete_data, prepare_database

    settings = DevelopmentSettings()
    if reset:
        delete_data(settings)
    prepare_database(settings)


@app.command("watch")
def run_with_reload(command: str) -> None:
    """Run another of these commands, and restart it when a Python file changes."""
    run_process(
        SERVER_DIRECTORY / "src",
        SERVER_DIRECTORY / "dev",
        target=shlex.join([sys.executable, "-m", "dev", command]),
        target_type="command",
        watch_filter=PythonFilter(),
    )


@app.command("api")
def start_api() -> None:
    from dev.processes import serve_api

    serve_api(DevelopmentSettings())


@app.command("worker")
def start_worker() -> None:
    from dev.processes import run_worker

    run_worker(DevelopmentSettings())


@app.command("scheduler")
def start_scheduler() -> None:
    from dev.processes import run_scheduler

    run_scheduler(DevelopmentSettings())


@app.command("inbox")
def start_inbox() -> None:
    from dev.inbox import serve_inbox

    serve_inbox()


if __name__ == "__main__":
    # Ctrl-C arrives from both the terminal and the parent. Python's own handler would print a
    # traceback for the second one.
    signal.signal(signal.SIGINT, signal.SIG_DFL)
    app()
