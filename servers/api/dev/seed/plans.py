"""A plan that follows the last roll of one sample group."""

from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.models import User
from forkroll.chat.models import Message
from forkroll.cities.models import City
from forkroll.membership.models import Group
from forkroll.plans.models import Plan, Rsvp, RsvpStatus
from forkroll.restaurants.visits.models import ChoiceMethod
from forkroll.schemas.messages import MessageKind, MessageRestaurant

GROUP_NAME = "Friday Ramen Club"
# Each member's answer and number of companions. The first is the organizer.
ANSWERS = {
    "mei": (RsvpStatus.GOING, 1),
    "kenji": (RsvpStatus.GOING, 0),
    "yuna": (RsvpStatus.GOING, 0),
    "wei": (RsvpStatus.GOING, 0),
    "priya": (RsvpStatus.MAYBE, 0),
}


def find_next_dinner_time(time_zone: str) -> datetime:
    now = datetime.now(ZoneInfo(time_zone))
    dinner_time = now.replace(hour=19, minute=30, second=0, microsecond=0)
    return dinner_time if dinner_time > now else dinner_time + timedelta(days=1)


async def seed_plan(session: AsyncSession, group: Group, users: dict[str, User]) -> None:
    """Does nothing for another group than `GROUP_NAME`. The chat must be seeded first."""
    if group.name != GROUP_NAME:
        return
    picks = await session.scalars(
        select(Message)
        .where(Message.group_id == group.id, Message.kind == MessageKind.PICK)
        .order_by(Message.sequence_number)
    )
    pick = picks.all()[-1]
    city = await session.get_one(City, group.city_id)
    plan = Plan(
        group_id=group.id,
        organizer_id=users[next(iter(ANSWERS))].id,
        starts_at=find_next_dinner_time(city.time_zone),
        restaurant_id=MessageRestaurant.model_validate(pick.restaurant).id,
        choice_method=ChoiceMethod.DICE,
        note="Booked for 7 under Sato",
    )
    session.add(plan)
    await session.flush()
    pick.plan_id = plan.id
    session.add_all(
        Rsvp(
            plan_id=plan.id,
            user_id=users[key].id,
            status=status,
            companion_count=companion_count,
            created_at=pick.created_at + timedelta(seconds=index),
        )
        for index, (key, (status, companion_count)) in enumerate(ANSWERS.items())
    )
