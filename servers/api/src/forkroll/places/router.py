from fastapi import APIRouter

from forkroll.cities.models import City
from forkroll.core.errors import ErrorCode, UnavailableError, UnprocessableError
from forkroll.core.injection import Limiter
from forkroll.core.rate_limits import LINK_LOOKUPS_PER_USER
from forkroll.core.schemas import SearchQuery
from forkroll.membership.access import MemberAccess
from forkroll.places.links.model import LinkUnavailableError, UnreadableLinkError
from forkroll.places.provider import AppPlaceProvider
from forkroll.places.schemas import PlaceSearchResponse, ResolvedPlace, ResolveLinkRequest

router = APIRouter(prefix="/groups/{groupId}/places", tags=["places"])


@router.get("")
async def search_places(
    access: MemberAccess, place_provider: AppPlaceProvider, query: SearchQuery
) -> PlaceSearchResponse:
    city = await access.session.get_one(City, access.city_id)
    return await place_provider.search_places(access.session, query, city)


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
    except UnreadableLinkError as error:
        raise UnprocessableError(ErrorCode.LINK_UNREADABLE, "Couldn't read this link.") from error
    except LinkUnavailableError as error:
        raise UnavailableError(
            ErrorCode.LINK_UNAVAILABLE, "The host of the short link did not respond"
        ) from error
