"""Reading and storing a guest's name, RSVP and votes."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.changes.models import EntityType
from forkroll.changes.recording import record_change
from forkroll.core.text import clean_line, remove_unstorable_characters
from forkroll.guests.invitations import Invitation, hash_browser_key
from forkroll.guests.meals import Meal
from forkroll.guests.models import IS_PRESENT, Guest
from forkroll.guests.schemas import AnswerForm
from forkroll.guests.service import MAX_GUESTS_PER_MEAL
from forkroll.membership.access import GroupContext
from forkroll.plans.models import Rsvp
from forkroll.plans.rsvps import store_rsvp
from forkroll.plans.schemas import SetRsvpRequest
from forkroll.polls.models import GuestVote, Poll

MAX_NAME_LENGTH = 30


class Problem(StrEnum):
    """Why an answer was not stored whole. Each value is a key of the `guest_problem` texts."""

    NAME_MISSING = auto()
    NAME_TOO_LONG = auto()
    STATUS_MISSING = auto()
    VOTES_MISSING = auto()
    COOKIE_MISSING = auto()
    MEAL_CLOSED = auto()
    MEAL_FULL = auto()
    PLAN_MOVED = auto()
    # The only problem with which the name and the RSVP are stored.
    POLL_CLOSED = auto()


def clean_name(typed_name: str) -> str:
    return clean_line(remove_unstorable_characters(typed_name))


async def load_answer(session: AsyncSession, meal: Meal, guest: Guest) -> AnswerForm:
    answer = AnswerForm(name=guest.name)
    if rsvp := await session.get(Rsvp, guest.id):
        answer.status = rsvp.status
    if meal.poll:
        select_votes = select(GuestVote.restaurant_id).filter_by(
            poll_id=meal.poll.id, guest_id=guest.id
        )
        answer.restaurant_ids = list(await session.scalars(select_votes))
    return answer


async def is_meal_full(session: AsyncSession, meal: Meal) -> bool:
    result = await session.execute(select(func.count()).where(Guest.meal_id == meal.id, IS_PRESENT))
    return result.scalar_one() >= MAX_GUESTS_PER_MEAL


def find_form_problem(invitation: Invitation, form: AnswerForm) -> Problem | None:
    plan, poll = invitation.meal.plan, invitation.meal.poll
    if plan and form.move_count != plan.move_count:
        return Problem.PLAN_MOVED
    if not (name := clean_name(form.name)):
        return Problem.NAME_MISSING
    if len(name) > MAX_NAME_LENGTH:
        return Problem.NAME_TOO_LONG
    if plan:
        return Problem.STATUS_MISSING if form.status is None else None
    # A guest who has voted can withdraw every vote.
    if poll and invitation.guest is None and not list_valid_votes(poll, form):
        return Problem.VOTES_MISSING
    return None


def list_valid_votes(poll: Poll, form: AnswerForm) -> list[UUID]:
    return [option_id for option_id in poll.restaurant_ids if option_id in form.restaurant_ids]


async def store_votes(group: GroupContext, poll: Poll, guest: Guest, form: AnswerForm) -> None:
    key = {"poll_id": poll.id, "guest_id": guest.id}
    await group.session.execute(delete(GuestVote).filter_by(**key))
    group.session.add_all(
        GuestVote(restaurant_id=restaurant_id, **key)
        for restaurant_id in list_valid_votes(poll, form)
    )
    await record_change(group, EntityType.POLL, poll.id)


async def store_answer(
    group: GroupContext, invitation: Invitation, browser_key: str, form: AnswerForm
) -> Problem | None:
    """`invitation` must have been read under the group's lock."""
    meal = invitation.meal
    if not meal.accepts_answers:
        return Problem.MEAL_CLOSED
    if invitation.guest is None and await is_meal_full(group.session, meal):
        return Problem.MEAL_FULL
    if problem := find_form_problem(invitation, form):
        return problem

    guest = invitation.guest or Guest(
        group_id=group.group_id, meal_id=meal.id, key_hash=hash_browser_key(meal.id, browser_key)
    )
    guest.name = clean_name(form.name)
    group.session.add(guest)
    await group.session.flush()
    if meal.plan and form.status:
        rsvp = await group.session.get(Rsvp, guest.id) or Rsvp(id=guest.id, plan_id=meal.plan.id)
        rsvp.guest_name = guest.name
        request = SetRsvpRequest(status=form.status, move_count=form.move_count)
        await store_rsvp(group, meal.plan, rsvp, request)
    if meal.open_poll and meal.open_poll.id == form.poll_id:
        await store_votes(group, meal.open_poll, guest, form)
    elif form.restaurant_ids:
        return Problem.POLL_CLOSED
    return None
