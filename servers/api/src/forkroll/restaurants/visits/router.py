from datetime import date, datetime, timedelta, timezone
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query
from pydantic import AfterValidator

from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.restaurants.queries import RestaurantId
from forkroll.restaurants.schemas import RestaurantResponse
from forkroll.restaurants.visits import history, service
from forkroll.restaurants.visits.models import ChoiceMethod
from forkroll.restaurants.visits.schemas import EditAttendeesRequest, HistoryResponse

router = APIRouter(prefix="/groups/{groupId}", tags=["visits"])

VISITS_PATH = "/restaurants/{restaurantId}/visits"
EASTERNMOST_TIME_ZONE = timezone(timedelta(hours=14))


def reject_future_date(visited_on: date) -> date:
    """`visited_on` is the user's local date, in a time zone that the server does not know."""
    if visited_on > datetime.now(EASTERNMOST_TIME_ZONE).date():
        raise ValueError("visitedOn is in the future")
    return visited_on


VisitedOn = Annotated[date, Path(alias="visitedOn"), AfterValidator(reject_future_date)]
RecordingId = Annotated[UUID | None, Query(alias="recordingId")]


@router.get("/history")
async def list_history(access: MemberAccess, before: date | None = None) -> HistoryResponse:
    """Returns a page of the group's visits before that day, newest first."""
    return await history.list_history(access, before)


@router.get(VISITS_PATH)
async def list_visits(access: MemberAccess, restaurant_id: RestaurantId) -> list[date]:
    """Returns the dates of the latest 100 visits, newest first."""
    return await service.list_visits(access, restaurant_id)


@router.put(VISITS_PATH + "/{visitedOn}")
async def record_visit(
    access: MemberWriteAccess,
    restaurant_id: RestaurantId,
    visited_on: VisitedOn,
    recording_id: RecordingId = None,
    choice_method: Annotated[ChoiceMethod | None, Query(alias="choiceMethod")] = None,
) -> RestaurantResponse:
    return await service.record_visit(
        access, restaurant_id, visited_on, recording_id, choice_method
    )


@router.patch(VISITS_PATH + "/{visitedOn}/attendees", status_code=204)
async def edit_attendees(
    access: MemberWriteAccess,
    restaurant_id: RestaurantId,
    visited_on: VisitedOn,
    body: EditAttendeesRequest,
) -> None:
    await service.edit_attendees(access, restaurant_id, visited_on, body)


@router.delete(VISITS_PATH + "/{visitedOn}")
async def delete_visit(
    access: MemberWriteAccess,
    restaurant_id: RestaurantId,
    visited_on: VisitedOn,
    recording_id: RecordingId = None,
) -> RestaurantResponse:
    """With the random `recordingId` of an earlier PUT, undoes only that request."""
    return await service.delete_visit(access, restaurant_id, visited_on, recording_id)
