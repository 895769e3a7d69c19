from fastapi import APIRouter, Depends

from forkroll.accounts.authentication import require_user
from forkroll.cities import service
from forkroll.cities.schemas import CityResponse
from forkroll.cities.table import locate_city
from forkroll.core.schemas import Coordinate, SearchQuery

router = APIRouter(prefix="/cities", tags=["cities"], dependencies=[Depends(require_user)])


@router.get("")
async def search_cities(query: SearchQuery = "") -> list[CityResponse]:
    return [CityResponse.model_validate(city) for city in service.search_cities(query)]


@router.post("/nearest")
async def find_nearest_city(body: Coordinate) -> CityResponse:
    """The coordinate is in the body, so that no access log records it."""
    return CityResponse.model_validate(locate_city(body.lat, body.lng))
