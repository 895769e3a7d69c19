from fastapi import APIRouter

from forkroll.membership.access import MemberWriteAccess
from forkroll.restaurants.facts import service
from forkroll.restaurants.facts.schemas import UpdateFactsRequest
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.schemas import RestaurantResponse

router = APIRouter(prefix="/groups/{groupId}/restaurants/{restaurantId}", tags=["restaurants"])


@router.patch("/facts")
async def update_facts(
    access: MemberWriteAccess, restaurant_id: RestaurantId, body: UpdateFactsRequest
) -> RestaurantResponse:
    return await service.update_facts(access, restaurant_id, body)
