from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import MULTILINE, Schema, Text
from forkroll.reports.models import ReportReason, ReportTargetType


class CreateReportRequest(Schema):
    target_type: ReportTargetType
    target_id: UUID
    """A photo's key, a review's handle, a tip's restaurant id, or the id of anything else."""
    restaurant_id: UUID | None = None
    """Required for a review."""
    reason: ReportReason
    details: Annotated[Text, Field(max_length=500), MULTILINE] = ""
