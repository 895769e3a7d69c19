"""Uvicorn's configuration, for production, development and tests alike."""

from typing import Any

import uvicorn
from starlette.types import ASGIApp

UVICORN_OPTIONS: dict[str, Any] = {
    # Uvicorn's access log holds query strings, and with them mail tokens and signatures.
    "access_log": False,
    "log_config": None,
    "server_header": False,
    # Longer than a proxy's usual 60, so that it never reuses a connection which is being closed.
    "timeout_keep_alive": 75,
    "timeout_graceful_shutdown": 15,
    "ws_max_size": 4 * 1024,
    # Compression more than doubles the memory of an idle socket.
    "ws_per_message_deflate": False,
}


def create_server(app: ASGIApp, host: str, port: int) -> uvicorn.Server:
    return uvicorn.Server(uvicorn.Config(app, host=host, port=port, **UVICORN_OPTIONS))


def run_workers(factory_path: str, host: str, port: int, worker_count: int) -> None:
    """Each worker imports and calls `factory_path`. A single worker runs in this process."""
    uvicorn.run(
        factory_path, factory=True, host=host, port=port, workers=worker_count, **UVICORN_OPTIONS
    )
