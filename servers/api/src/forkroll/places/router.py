from typing import Annotated

from fastapi import APIRouter, Header, Query

from forkroll.cities.models import City
from forkroll.core.errors import ErrorCode, UnavailableError, UnprocessableError
from forkroll.core.injection import Limiter
from forkroll.core.rate_limits import LINK_LOOKUPS_PER_USER
from forkroll.core.schemas import SearchQuery
from forkroll.membership.access import MemberAccess
from forkroll.places.captions.drafts import build_draft
from forkroll.places.links.model import (
    Coordinate,
    LinkUnavailableError,
    ListLinkError,
    UnreadableLinkError,
)
from forkroll.places.provider import AppPlaceProvider
from forkroll.places.schemas import (
    MAX_SEARCH_OFFSET,
    PlaceDraftResponse,
    PlaceSearchResponse,
    ResolvedPlace,
    ResolveLinkRequest,
)

router = APIRouter(prefix="/groups/{groupId}/places", tags=["places"])

CoarsePosition = Annotated[
    str | None,
    Header(
        alias="Coarse-Position",
        pattern=r"^-?[0-8]?[0-9](\.[0-9]{1,2})?,-?(1[0-7][0-9]|[0-9]{1,2}|180)(\.[0-9]{1,2})?$",
        description="`lat,lng` with at most two decimals. Access logs record URLs, not headers.",
    ),
]


@router.get("")
async def search_places(
    access: MemberAccess,
    place_provider: AppPlaceProvider,
    query: SearchQuery,
    offset: Annotated[int, Query(ge=0, le=MAX_SEARCH_OFFSET)] = 0,
    coarse_position: CoarsePosition = None,
) -> PlaceSearchResponse:
    city = await access.session.get_one(City, access.city_id)
    position = Coordinate(*map(float, coarse_position.split(","))) if coarse_position else None
    return await place_provider.search_places(access.session, query, city, position, offset)


@router.post("/resolve-link")
async def resolve_link(
    access: MemberAccess,
    place_provider: AppPlaceProvider,
    limiter: Limiter,
    body: ResolveLinkRequest,
) -> ResolvedPlace:
    await limiter.enforce_limit(LINK_LOOKUPS_PER_USER, access.user.id)
    city = await access.session.get_one(City, access.city_id)
    await access.work.commit()
    try:
        return await place_provider.resolve_link(access.session, body.text, city)
    except ListLinkError as error:
        raise UnprocessableError(ErrorCode.LINK_IS_LIST, "The link is to a list") from error
    except UnreadableLinkError as error:
        raise UnprocessableError(ErrorCode.LINK_UNREADABLE, "Couldn't read this link.") from error
    except LinkUnavailableError as error:
        raise UnavailableError(
            ErrorCode.LINK_UNAVAILABLE, "The host of the short link did not respond"
        ) from error


@router.post("/draft")
async def draft_place(
    access: MemberAccess, place_provider: AppPlaceProvider, body: ResolveLinkRequest
) -> PlaceDraftResponse:
    """Reads what it can from text that `resolveLink` refused."""
    city = await access.session.get_one(City, access.city_id)
    return await build_draft(access.session, place_provider, body.text, city)
