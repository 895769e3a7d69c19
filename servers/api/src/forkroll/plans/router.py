from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Response

from forkroll.core.i18n import Language
from forkroll.membership.access import MemberAccess, MemberWriteAccess
from forkroll.plans import calendar, outcomes, queries, rsvps, service
from forkroll.plans.schemas import (
    CreatePlanRequest,
    PlanResponse,
    RecordOutcomeRequest,
    SetRsvpRequest,
)

router = APIRouter(prefix="/groups/{groupId}/plans", tags=["plans"])

PlanId = Annotated[UUID, Path(alias="planId")]


@router.post("")
async def create_plan(access: MemberWriteAccess, body: CreatePlanRequest) -> PlanResponse:
    """The caller becomes the organizer, with the answer Going."""
    return await service.create_plan(access, body)


@router.get("/{planId}")
async def get_plan(access: MemberAccess, plan_id: PlanId) -> PlanResponse:
    return await queries.get_plan(access, plan_id)


@router.put("/{planId}/rsvp")
async def set_rsvp(
    access: MemberWriteAccess, plan_id: PlanId, body: SetRsvpRequest
) -> PlanResponse:
    return await rsvps.set_rsvp(access, plan_id, body)


@router.put("/{planId}/outcome")
async def record_outcome(
    access: MemberWriteAccess, plan_id: PlanId, body: RecordOutcomeRequest
) -> PlanResponse:
    return await outcomes.record_outcome(access, plan_id, body)


@router.get(
    "/{planId}/calendar",
    response_class=Response,
    responses={200: {"content": {calendar.MEDIA_TYPE: {"schema": {"type": "string"}}}}},
)
async def export_plan(
    access: MemberAccess, plan_id: PlanId, language: Language = Language.EN
) -> Response:
    return Response(
        await calendar.export_plan(access, plan_id, language),
        media_type=calendar.MEDIA_TYPE,
        headers={"Content-Disposition": 'attachment; filename="plan.ics"'},
    )
