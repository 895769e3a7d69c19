from collections.abc import Sequence
from typing import Annotated, Protocol, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.cities.models import City
from forkroll.places.links.model import Coordinate, ParsedLink
from forkroll.places.references import PlaceReference
from forkroll.places.schemas import PlaceSearchResponse, ResolvedPlace


class PlaceProvider(Protocol):
    async def search_places(
        self,
        session: AsyncSession,
        query: str,
        city: City,
        position: Coordinate | None,
        offset: int,
    ) -> PlaceSearchResponse:
        """`position` is the user's. It only orders the results, and is never stored or logged."""
        ...

    async def resolve_link(self, session: AsyncSession, text: str, city: City) -> ResolvedPlace:
        """Raises `UnreadableLinkError` or `LinkUnavailableError`.

        `session` holds no connection on entry, so an outbound request can come first.
        """
        ...

    async def read_link(self, text: str) -> ParsedLink:
        """The part of `resolve_link` that needs no catalog. It raises the same errors."""
        ...

    async def resolve_references(
        self, session: AsyncSession, references: Sequence[PlaceReference], city: City
    ) -> list[ResolvedPlace]:
        """Returns one place for each reference, and makes no outbound request."""
        ...


async def get_place_provider(connection: HTTPConnection) -> PlaceProvider:
    return cast(PlaceProvider, connection.app.state.dependencies.place_provider)


AppPlaceProvider = Annotated[PlaceProvider, Depends(get_place_provider)]
