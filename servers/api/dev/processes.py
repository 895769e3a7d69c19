"""The API, worker and scheduler, with the additions that development needs."""

import re
import warnings
from dataclasses import replace

from celery.exceptions import SecurityWarning
from fastapi import APIRouter
from fastapi.middleware.cors import CORSMiddleware

from dev.panel_router import router as panel_router
from dev.push_gateway import LoggingPushGateway
from dev.settings import ADDRESSES
from forkroll.app import create_app
from forkroll.config import Settings
from forkroll.core.serving import create_server
from forkroll.dependencies import Dependencies, create_dependencies
from forkroll.worker import create_scheduler, create_worker
from harness.addresses import LOOPBACK_HOST


def create_development_dependencies(settings: Settings) -> Dependencies:
    dependencies = create_dependencies(settings)
    return replace(dependencies, push_gateway=LoggingPushGateway(dependencies.push_gateway))


def serve_api(settings: Settings, *extra_routers: APIRouter) -> None:
    app = create_app(settings, create_development_dependencies(settings))
    for router in (panel_router, *extra_routers):
        app.include_router(router, include_in_schema=False)
    preview_hosts = "|".join(map(re.escape, ("localhost", LOOPBACK_HOST, ADDRESSES.dev_host)))
    # As the outermost layer, it also adds the headers to responses for unhandled exceptions.
    app_with_cors = CORSMiddleware(
        app,
        allow_origin_regex=rf"http://({preview_hosts}):\d+",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    host = LOOPBACK_HOST if ADDRESSES.dev_host == LOOPBACK_HOST else "0.0.0.0"
    create_server(app_with_cors, host, ADDRESSES.dev_port).run()


def run_worker(settings: Settings) -> None:
    worker = create_worker(settings, create_development_dependencies(settings))
    # Containers and CI run as root.
    warnings.simplefilter("ignore", SecurityWarning)
    worker.conf.worker_redirect_stdouts = False
    # The default pool forks, which is unreliable on macOS.
    worker.start(["--quiet", "worker", "--pool=solo"])


def run_scheduler(settings: Settings) -> None:
    create_scheduler(settings).start(["--quiet", "beat"])
