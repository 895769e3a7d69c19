"""Saved filters and routines. A group's response lists both, and the caller chooses a new id."""

from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from forkroll.filters.schemas import SavedFilterResponse, SaveFilterRequest
from forkroll.membership.access import MemberWriteAccess
from forkroll.routines import filters, service
from forkroll.routines.schemas import (
    RoutineResponse,
    SaveRoutineRequest,
    SetPausedRequest,
    SetSkippedRequest,
)

router = APIRouter(prefix="/groups/{groupId}", tags=["routines"])

FilterId = Annotated[UUID, Path(alias="filterId")]
RoutineId = Annotated[UUID, Path(alias="routineId")]


@router.put("/filters/{filterId}")
async def save_filter(
    access: MemberWriteAccess, filter_id: FilterId, body: SaveFilterRequest
) -> SavedFilterResponse:
    """Creates or replaces the filter."""
    return await filters.save_filter(access, filter_id, body)


@router.delete("/filters/{filterId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_filter(access: MemberWriteAccess, filter_id: FilterId) -> None:
    await filters.delete_filter(access, filter_id)


@router.put("/routines/{routineId}")
async def save_routine(
    access: MemberWriteAccess, routine_id: RoutineId, body: SaveRoutineRequest
) -> RoutineResponse:
    """Creates the routine, or edits it as its creator or the group's owner."""
    return await service.save_routine(access, routine_id, body)


@router.delete("/routines/{routineId}", status_code=status.HTTP_204_NO_CONTENT)
async def delete_routine(access: MemberWriteAccess, routine_id: RoutineId) -> None:
    await service.delete_routine(access, routine_id)


@router.put("/routines/{routineId}/pause")
async def set_routine_paused(
    access: MemberWriteAccess, routine_id: RoutineId, body: SetPausedRequest
) -> RoutineResponse:
    return await service.set_paused(access, routine_id, is_paused=body.is_paused)


@router.put("/routines/{routineId}/skips/{runDate}")
async def set_routine_skipped(
    access: MemberWriteAccess,
    routine_id: RoutineId,
    run_date: Annotated[date, Path(alias="runDate")],
    body: SetSkippedRequest,
) -> RoutineResponse:
    """`runDate` is a date in the group's city."""
    return await service.set_skipped(access, routine_id, run_date, is_skipped=body.is_skipped)
