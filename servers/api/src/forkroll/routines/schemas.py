from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import SINGLE_LINE, Schema, Text
from forkroll.routines.models import RoutineAction, RoutineStatus


class SaveRoutineRequest(Schema):
    name: Annotated[Text, Field(min_length=1, max_length=30), SINGLE_LINE]
    action: RoutineAction
    filter_id: UUID | None
    """Null draws from every saved restaurant."""
    weekdays: Annotated[list[Annotated[int, Field(ge=0, le=6)]], Field(min_length=1, max_length=7)]
    """0 is Monday."""
    minute_of_day: Annotated[int, Field(ge=0, le=24 * 60 - 1)]
    """When it runs, in minutes after midnight in the group's city."""
    lead_minutes: Annotated[int, Field(ge=10, le=8 * 60)]
    """From the run to the meal."""


class SetPausedRequest(Schema):
    is_paused: bool


class SetSkippedRequest(Schema):
    is_skipped: bool


class RoutineResponse(SaveRoutineRequest):
    id: UUID
    creator_id: UUID | None
    status: RoutineStatus
    skipped_dates: list[date]
    last_run_on: date | None
    """It runs again on a later date only, also after its time is edited."""
    last_plan_id: UUID | None
