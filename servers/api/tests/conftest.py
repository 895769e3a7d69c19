"""Each pytest process has its own database and Redis prefix, and each test its own users."""

from dataclasses import replace

import httpx
import pytest
from hypothesis import HealthCheck
from hypothesis import settings as hypothesis_settings
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import create_scratch_database, delete_redis_keys
from forkroll.accounts.passwords import PASSWORD_CONTEXT
from forkroll.core import database
from forkroll.core.rate_limits import RateLimiter
from forkroll.dependencies import create_dependencies
from forkroll.places.catalog import CatalogPlaceProvider
from harness.waiting import TIMEOUT_SECONDS
from tests.support.clients import create_id
from tests.support.fakes import FakeMailer, FakePlaceProvider, RecordingPushGateway
from tests.support.server import start_server
from tests.support.smtp import SmtpInbox, start_smtp_server

hypothesis_settings.register_profile(
    "seeded",
    derandomize=True,
    database=None,
    # Both measure elapsed time, and would fail on a loaded machine.
    deadline=None,
    suppress_health_check=[HealthCheck.too_slow],
)
hypothesis_settings.load_profile("seeded")
PASSWORD_CONTEXT.update(bcrypt_sha256__rounds=4)
# On a loaded machine, a test can hold a lock for longer than the production timeout.
database.LOCK_TIMEOUT_SECONDS = TIMEOUT_SECONDS


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_scratch_database(
        public_url="https://forkroll.example",
        storage_url=tmp_path_factory.mktemp("storage").as_uri(),
        rate_limit_multiplier=1000,
    ) as settings:
        yield settings
        delete_redis_keys(settings)


@pytest.fixture(scope="session")
async def dependencies(settings):
    dependencies = create_dependencies(settings)
    yield replace(
        dependencies,
        mailer=FakeMailer(),
        push_gateway=RecordingPushGateway(dependencies.push_gateway),
        place_provider=FakePlaceProvider(),
    )
    await dependencies.engine.dispose()


@pytest.fixture
async def session(dependencies):
    """A database session that is rolled back after the test."""
    async with AsyncSession(dependencies.engine, expire_on_commit=False) as session:
        yield session


@pytest.fixture(scope="session")
async def running_server(settings, dependencies):
    async with start_server(settings, dependencies) as server:
        yield server


@pytest.fixture
async def server(running_server):
    yield running_server
    await running_server.close_sockets()


@pytest.fixture(scope="session")
def smtp_inbox():
    inbox = SmtpInbox()
    with start_smtp_server(inbox) as controller:
        inbox.port = controller.port
        yield inbox


@pytest.fixture
def use_real_catalog(server):
    """Replaces the fake `PlaceProvider`. Every short link gets a 404 from a mock transport."""
    provider = CatalogPlaceProvider(httpx.MockTransport(lambda request: httpx.Response(404)))
    server.app.state.dependencies = replace(server.dependencies, place_provider=provider)
    yield
    server.app.state.dependencies = server.dependencies


@pytest.fixture
def use_production_limits(server):
    redis = server.dependencies.redis
    own_namespace = replace(redis, prefix=redis.build_key(create_id()))
    test_limiter = server.app.state.rate_limiter
    server.app.state.rate_limiter = RateLimiter(own_namespace, multiplier=1)
    yield
    server.app.state.rate_limiter = test_limiter


@pytest.fixture
async def owner(server):
    return await server.create_user("Mei")


@pytest.fixture
async def member(server):
    return await server.create_user("Kenji")


@pytest.fixture
async def non_member(server):
    return await server.create_user("Sora")


@pytest.fixture
async def group(owner, member):
    """A group in Tokyo with `owner` and `member`. Its one message says that `member` joined."""
    group = await owner.create_group()
    await group.add_member(member)
    return group


@pytest.fixture
async def restaurant(group, member):
    """A restaurant that `member` saved."""
    return await group.save_restaurant(member, "Forno Piccolo")
