from uuid import UUID

from pydantic import BaseModel, Field

from forkroll.core.i18n import Language
from forkroll.core.schemas import Schema
from forkroll.plans.models import RsvpStatus
from forkroll.polls.schemas import MAX_OPTION_COUNT


class CreateGuestLinkRequest(Schema):
    language: Language = Language.EN
    """The language of the link's preview in a messenger."""


class GuestLinkResponse(Schema):
    url: str


class GuestLinkTargetResponse(Schema):
    """Either `planId` or `pollId` is set."""

    group_id: UUID
    plan_id: UUID | None
    poll_id: UUID | None


class GuestResponse(Schema):
    id: UUID
    """Also the guest's id in a plan's `invitees`."""
    name: str


class GuestListResponse(Schema):
    guests: list[GuestResponse]
    max_guest_count: int
    can_share: bool
    can_revoke: bool
    """A link exists that the caller's revocation would end."""
    can_manage: bool
    """The caller can remove guests, and revokes every member's link."""


class AnswerForm(BaseModel):
    """The guest page's form. `answers.py` checks what a visitor can get wrong."""

    name: str = ""
    status: RsvpStatus | None = None
    restaurant_ids: list[UUID] = Field(default_factory=list, max_length=MAX_OPTION_COUNT)
    move_count: int = 0
    """The plan's value when the page was rendered."""
    poll_id: UUID | None = None
    """The poll whose options the page showed."""
