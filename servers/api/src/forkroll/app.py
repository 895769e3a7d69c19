"""Assembles the API."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version
from typing import Any
from weakref import WeakValueDictionary

from fastapi import FastAPI
from fastapi.middleware.gzip import GZipMiddleware
from fastapi.routing import APIRoute
from pydantic.alias_generators import to_camel

from forkroll.accounts.pages import router as account_pages_router
from forkroll.accounts.router import router as accounts_router
from forkroll.app_links import router as app_links_router
from forkroll.chat.router import photo_deletion_router
from forkroll.chat.router import router as chat_router
from forkroll.cities.router import router as cities_router
from forkroll.config import Settings
from forkroll.core.error_handlers import register_error_handlers
from forkroll.core.errors import ErrorResponse
from forkroll.core.jobs import create_celery, create_job_batcher
from forkroll.core.rate_limits import RateLimiter
from forkroll.core.request_log import RequestLogMiddleware
from forkroll.core.unit_of_work import UnitOfWorkFactory
from forkroll.dependencies import Dependencies
from forkroll.feed.router import router as feed_router
from forkroll.groups.invite_page import router as invite_page_router
from forkroll.groups.joining_router import router as joining_router
from forkroll.groups.router import router as groups_router
from forkroll.guests.pages import router as guest_pages_router
from forkroll.guests.router import router as guests_router
from forkroll.health import router as health_router
from forkroll.imports.router import router as imports_router
from forkroll.link_preview import router as link_preview_router
from forkroll.moderation.router import router as moderation_router
from forkroll.notifications.router import router as notifications_router
from forkroll.photos.router import router as photos_router
from forkroll.picks.router import router as picks_router
from forkroll.places.router import router as places_router
from forkroll.plans.router import router as plans_router
from forkroll.polls.router import router as polls_router
from forkroll.realtime.heartbeats import create_heartbeat_batcher
from forkroll.realtime.hub import SocketHub
from forkroll.realtime.router import router as realtime_router
from forkroll.reports.router import router as reports_router
from forkroll.restaurants.facts.router import router as facts_router
from forkroll.restaurants.gallery.router import router as gallery_router
from forkroll.restaurants.reviews.router import router as reviews_router
from forkroll.restaurants.router import router as restaurants_router
from forkroll.restaurants.router import saved_places_router
from forkroll.restaurants.visits.router import router as visits_router
from forkroll.routines.router import router as routines_router
from forkroll.workflows.account_router import router as account_workflows_router
from forkroll.workflows.group_router import router as group_workflows_router
from forkroll.workflows.plan_router import router as plan_workflows_router

MAX_BODY_BYTES = 128 * 1024
# Higher levels take several times as long, and save a few percent.
GZIP_LEVEL = 5
ROUTERS = (
    chat_router,
    feed_router,
    restaurants_router,
    facts_router,
    saved_places_router,
    imports_router,
    groups_router,
    group_workflows_router,
    joining_router,
    invite_page_router,
    guests_router,
    guest_pages_router,
    link_preview_router,
    places_router,
    reviews_router,
    visits_router,
    picks_router,
    polls_router,
    plans_router,
    plan_workflows_router,
    routines_router,
    photos_router,
    moderation_router,
    reports_router,
    photo_deletion_router,
    gallery_router,
    notifications_router,
    realtime_router,
    accounts_router,
    account_workflows_router,
    account_pages_router,
    cities_router,
    app_links_router,
    health_router,
)


def build_operation_id(route: APIRoute) -> str:
    return to_camel(route.name)


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    tasks = [
        asyncio.create_task(app.state.socket_hub.forward_events_forever()),
        asyncio.create_task(app.state.heartbeat_batcher.run_forever()),
        asyncio.create_task(app.state.job_batcher.run_forever()),
    ]
    yield
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    await app.state.dependencies.engine.dispose()
    await app.state.dependencies.redis.client.aclose()


def create_api() -> FastAPI:
    """Returns the routes without their dependencies, which is enough for the OpenAPI document."""
    error_response: dict[str, Any] = {"model": ErrorResponse, "description": "Error"}
    # Starlette refuses an oversized Content-Length in plain text.
    too_large_response = {**error_response, "content": {"text/plain": {}}}
    api = FastAPI(
        title="Forkroll",
        version=version("forkroll"),
        docs=None,
        lifespan=run_background_tasks,
        generate_unique_id_function=build_operation_id,
        responses={413: too_large_response, "4XX": error_response, "5XX": error_response},
        max_body_size=MAX_BODY_BYTES,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_error_handlers(api)
    api.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    api.add_middleware(RequestLogMiddleware)
    for router in ROUTERS:
        api.include_router(router)
    return api


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    app = create_api()
    job_batcher = create_job_batcher(create_celery(settings), dependencies.redis)
    app.state.settings = settings
    app.state.dependencies = dependencies
    app.state.job_batcher = job_batcher
    app.state.group_write_queues = WeakValueDictionary()
    app.state.socket_hub = SocketHub(dependencies.redis)
    app.state.rate_limiter = RateLimiter(dependencies.redis, settings.rate_limit_multiplier)
    app.state.work_factory = UnitOfWorkFactory(
        dependencies.engine, dependencies.redis, job_batcher.add_item
    )
    app.state.heartbeat_batcher = create_heartbeat_batcher(app.state.work_factory)
    return app
