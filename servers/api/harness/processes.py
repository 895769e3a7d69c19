"""Runs the production commands as separate processes, for tests, benchmarks and fault runs."""

import os
import signal
import socket
import subprocess
import sys
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager, suppress
from pathlib import Path
from typing import Self

from forkroll.config import Settings
from harness.addresses import LOOPBACK_HOST
from harness.waiting import wait_for_url

STOP_TIMEOUT_SECONDS = 30
FORKROLL_PATH = str(Path(sys.executable).with_name("forkroll"))


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


def send_signal(process_ids: Sequence[int], signal_number: signal.Signals) -> None:
    for process_id in process_ids:
        with suppress(ProcessLookupError):
            os.kill(process_id, signal_number)


class ManagedProcess:
    """A child process that can be killed and started again. `with` starts and stops it."""

    def __init__(
        self,
        command: Sequence[str],
        log_path: Path,
        environment: Mapping[str, str] | None = None,
        user: str | None = None,
    ) -> None:
        self.log_path = log_path
        self._command = command
        self._environment = {**os.environ, **(environment or {})}
        self._user = user

    def start(self) -> None:
        with self.log_path.open("a") as log:
            self.process = subprocess.Popen(
                self._command,
                env=self._environment,
                user=self._user,
                stdout=log,
                stderr=log,
                start_new_session=True,
            )

    def kill(self) -> None:
        with suppress(ProcessLookupError):
            os.killpg(self.process.pid, signal.SIGKILL)
        self.process.wait()

    def read_rss_kibibytes(self) -> int:
        return int(subprocess.check_output(["ps", "-o", "rss=", "-p", str(self.process.pid)]))

    def list_child_ids(self) -> list[int]:
        command = ["pgrep", "-P", str(self.process.pid)]
        return list(map(int, subprocess.run(command, capture_output=True).stdout.split()))

    @contextmanager
    def pause(self) -> Iterator[None]:
        """Also stops the children, which in PostgreSQL have process groups of their own."""
        self.process.send_signal(signal.SIGSTOP)
        process_ids = [self.process.pid, *self.list_child_ids()]
        try:
            send_signal(process_ids, signal.SIGSTOP)
            yield
        finally:
            send_signal(process_ids, signal.SIGCONT)

    def __enter__(self) -> Self:
        self.start()
        return self

    def __exit__(self, *exc_info: object) -> None:
        self.process.terminate()
        with suppress(subprocess.TimeoutExpired):
            self.process.wait(STOP_TIMEOUT_SECONDS)
        self.kill()


def build_environment(settings: Settings) -> dict[str, str]:
    values = {
        **settings.model_dump(exclude_none=True),
        "secret_key": settings.secret_key.get_secret_value(),
    }
    return {name.upper(): str(value) for name, value in values.items()}


def create_command_process(settings: Settings, log_directory: Path, command: str) -> ManagedProcess:
    log_path = log_directory / f"{command}.log"
    return ManagedProcess([FORKROLL_PATH, command], log_path, build_environment(settings))


class ApiProcess(ManagedProcess):
    def __init__(self, settings: Settings, log_directory: Path, *options: str) -> None:
        self.port = find_free_port()
        self.url = f"http://{LOOPBACK_HOST}:{self.port}"
        self.socket_url = f"ws://{LOOPBACK_HOST}:{self.port}/socket"
        super().__init__(
            [FORKROLL_PATH, "serve", f"--port={self.port}", *options],
            log_directory / f"api-{self.port}.log",
            build_environment(settings),
        )

    async def wait_until_ready(self) -> None:
        await wait_for_url(f"{self.url}/health/ready")
