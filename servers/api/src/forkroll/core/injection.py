"""FastAPI dependencies for the objects that `create_app` stores in `app.state`."""

from collections.abc import AsyncIterator
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from obstore.store import ObjectStore

from forkroll.config import Settings
from forkroll.core.rate_limits import RateLimiter
from forkroll.core.unit_of_work import UnitOfWork, UnitOfWorkFactory


async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_rate_limiter(connection: HTTPConnection) -> RateLimiter:
    return cast(RateLimiter, connection.app.state.rate_limiter)


async def get_file_storage(connection: HTTPConnection) -> ObjectStore:
    return cast(ObjectStore, connection.app.state.dependencies.file_storage)


async def get_work_factory(connection: HTTPConnection) -> UnitOfWorkFactory:
    return cast(UnitOfWorkFactory, connection.app.state.work_factory)


async def begin_work(connection: HTTPConnection) -> AsyncIterator[UnitOfWork]:
    work_factory = await get_work_factory(connection)
    async with work_factory.begin() as work:
        yield work


async def get_client_address(connection: HTTPConnection) -> str:
    """Uvicorn has already applied `X-Forwarded-For` if a trusted proxy sent it."""
    host = connection.client.host if connection.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    # An IPv6 client can use any address of its /64 network.
    return str(address.ipv4_mapped or IPv6Network((address, 64), strict=False))


AppSettings = Annotated[Settings, Depends(get_settings)]
FileStorage = Annotated[ObjectStore, Depends(get_file_storage)]
Limiter = Annotated[RateLimiter, Depends(get_rate_limiter)]
WorkFactory = Annotated[UnitOfWorkFactory, Depends(get_work_factory)]
ClientAddress = Annotated[str, Depends(get_client_address)]
# The function scope commits before the response starts, so a success response means durable.
Work = Annotated[UnitOfWork, Depends(begin_work, scope="function")]
