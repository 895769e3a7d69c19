"""Everything that the guest page shows about a meal. The template receives no model."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from babel.dates import format_date
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.models import User
from forkroll.cities.models import City
from forkroll.core.i18n import Language, translate_text
from forkroll.core.time_format import format_local_time
from forkroll.guests.directions import build_map_urls
from forkroll.guests.invitations import Invitation
from forkroll.guests.meals import Meal
from forkroll.guests.place_views import PlaceView, build_place_view
from forkroll.membership.models import Group
from forkroll.plans.models import PlanStatus
from forkroll.polls.models import Poll
from forkroll.polls.tally import select_option_counts
from forkroll.restaurants.models import Restaurant

MEAL_NAMES_BY_HOURS = {range(5, 11): "breakfast", range(11, 16): "lunch"}


@dataclass(frozen=True)
class PollView:
    id: UUID
    title: str | None
    deadline: str
    options: list[PlaceView]


@dataclass(frozen=True)
class MealView:
    sharer_name: str
    title: str
    start_time: str | None
    """None if the meal has no plan."""
    move_count: int
    place: PlaceView | None
    map_urls: dict[str, str]
    open_poll: PollView | None
    accepts_answers: bool
    state: str | None
    """A key of the `guest_state` texts, if the meal is not simply upcoming."""


def format_city_time(instant: datetime, city: City, language: Language) -> str:
    """Always names the city, because the server does not know the visitor's time zone."""
    return translate_text(
        language,
        "guest_page.city_time",
        time=format_local_time(instant, city.time_zone, language),
        city=getattr(city, f"name_{language}"),
    )


def build_title(meal: Meal, city: City, language: Language) -> str:
    if meal.plan is None:
        poll_title = meal.poll.title if meal.poll else None
        return poll_title or translate_text(language, "guest_page.poll_title")
    local_time = meal.plan.starts_at.astimezone(ZoneInfo(city.time_zone))
    meal_name = next(
        (name for hours, name in MEAL_NAMES_BY_HOURS.items() if local_time.hour in hours), "dinner"
    )
    weekday = format_date(local_time, "EEEE", locale=language.value)
    return translate_text(language, f"guest_page.{meal_name}", weekday=weekday)


def get_state(meal: Meal) -> str | None:
    if meal.plan and meal.plan.status is not PlanStatus.SCHEDULED:
        return "cancelled" if meal.plan.status is PlanStatus.CANCELLED else "over"
    if meal.restaurant_id:
        return None if meal.plan else "decided"
    if meal.poll is None:
        return "undecided"
    if meal.poll.closed_at:
        return "no_winner"
    return None if meal.open_poll else "counting"


async def load_poll_view(
    session: AsyncSession, poll: Poll, city: City, language: Language
) -> PollView:
    rows = await session.execute(select_option_counts(poll).add_columns(Restaurant))
    options = [
        build_place_view(
            row.Restaurant, city, language, is_ruled_out=row.is_vetoed or row.is_removed
        )
        for row in rows
    ]
    return PollView(poll.id, poll.title, format_city_time(poll.closes_at, city, language), options)


async def load_meal_view(
    session: AsyncSession, invitation: Invitation, language: Language
) -> MealView:
    link, meal = invitation.link, invitation.meal
    select_sharer_name = select(User.display_name).where(User.id == link.sharer_id)
    result = await session.execute(
        select(City, select_sharer_name.scalar_subquery())
        .join(Group)
        .where(Group.id == link.group_id)
    )
    city, sharer_name = result.one()
    restaurant = await session.get(Restaurant, meal.restaurant_id) if meal.restaurant_id else None
    poll = meal.open_poll
    return MealView(
        sharer_name=sharer_name,
        title=build_title(meal, city, language),
        start_time=format_city_time(meal.plan.starts_at, city, language) if meal.plan else None,
        move_count=meal.plan.move_count if meal.plan else 0,
        place=build_place_view(restaurant, city, language) if restaurant else None,
        map_urls=build_map_urls(restaurant, city) if restaurant else {},
        open_poll=await load_poll_view(session, poll, city, language) if poll else None,
        accepts_answers=meal.accepts_answers,
        state=get_state(meal),
    )
