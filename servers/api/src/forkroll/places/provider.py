from typing import Annotated, Protocol, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.schemas import PlaceResponse, PlaceSearchResponse


class PlaceProvider(Protocol):
    async def search_places(
        self, session: AsyncSession, query: str, city: City
    ) -> PlaceSearchResponse: ...

    async def resolve_link(self, session: AsyncSession, text: str, city: City) -> PlaceResponse:
        """Raises `UnreadableLinkError` or `LinkUnavailableError`.

        `session` holds no connection on entry, so an outbound request can come first.
        """
        ...


async def get_place_provider(connection: HTTPConnection) -> PlaceProvider:
    return cast(PlaceProvider, connection.app.state.dependencies.place_provider)


AppPlaceProvider = Annotated[PlaceProvider, Depends(get_place_provider)]
