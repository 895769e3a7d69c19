"""A plan as an iCalendar file (RFC 5545)."""

import re
from datetime import UTC, timedelta
from uuid import UUID

from icalendar import Calendar, Event

from forkroll.core.i18n import Language, translate_text
from forkroll.membership.access import GroupAccess
from forkroll.plans.models import Plan, PlanStatus
from forkroll.plans.publishing import find_plan_restaurant
from forkroll.plans.queries import require_plan
from forkroll.restaurants.models import Restaurant

MEDIA_TYPE = "text/calendar"
MEAL_DURATION = timedelta(hours=2)


def build_calendar(
    plan: Plan, restaurant: Restaurant | None, language: Language, *, include_note: bool
) -> bytes:
    """A later file of the same plan has the same UID and a higher SEQUENCE, so it replaces this.

    Times are in UTC, which needs no VTIMEZONE. The file names no group and no member.
    """
    event = Event()
    event.add("uid", str(plan.id))
    event.add("sequence", plan.sequence_number)
    event.add("dtstamp", plan.updated_at.astimezone(UTC))
    event.add("dtstart", plan.starts_at.astimezone(UTC))
    event.add("dtend", plan.starts_at.astimezone(UTC) + MEAL_DURATION)
    event.add("status", "CANCELLED" if plan.status is PlanStatus.CANCELLED else "CONFIRMED")
    if restaurant is None:
        event.add("summary", translate_text(language, "plan_calendar.undecided_title"))
    else:
        name = restaurant.full_name
        event.add("summary", name)
        event.add("location", ", ".join(filter(None, [name, restaurant.address])))
        if restaurant.lat is not None and restaurant.lng is not None:
            event.add("geo", (restaurant.lat, restaurant.lng))
    if include_note and plan.note:
        event.add("description", remove_control_characters(plan.note))

    calendar = Calendar()
    calendar.add("prodid", "-//Forkroll//Plans//EN")
    calendar.add("version", "2.0")
    calendar.add_component(event)
    return bytes(calendar.to_ical())


def remove_control_characters(text: str) -> str:
    """A TEXT value allows no control character except a tab and an escaped line break."""
    return re.sub(r"[\x00-\x08\x0b-\x1f\x7f]", "", text)


async def export_plan(access: GroupAccess, plan_id: UUID, language: Language) -> bytes:
    plan = await require_plan(access, plan_id)
    restaurant = await find_plan_restaurant(access, plan)
    return build_calendar(plan, restaurant, language, include_note=True)
