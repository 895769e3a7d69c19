"""What a notification mail says. It never holds chat text or a plan's note."""

from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from forkroll.accounts.blocks import build_block_condition
from forkroll.accounts.models import User
from forkroll.chat.models import Message
from forkroll.chat.muting import describe_mute
from forkroll.chat.queries import find_messages, select_display_name
from forkroll.cities.models import City
from forkroll.core.i18n import Language, translate_text
from forkroll.core.time_format import format_local_time
from forkroll.membership.models import IS_PENDING, Group, JoinNotice, JoinRequest, Membership
from forkroll.notification_queue.models import NotificationType
from forkroll.notifications.models import NotificationMail
from forkroll.notifications.text import describe_message
from forkroll.plans.calendar import build_calendar
from forkroll.plans.models import Plan
from forkroll.restaurants.models import Restaurant
from forkroll.schemas.messages import PlanMessage


@dataclass(frozen=True)
class MailContent:
    subject_key: str
    text: str
    calendar: bytes | None = None


async def describe_plan(
    session: AsyncSession, mail: NotificationMail, group: Group, language: Language
) -> MailContent | None:
    is_unread = exists().where(
        Membership.group_id == mail.group_id,
        Membership.user_id == mail.user_id,
        Membership.last_read_at < Message.created_at,
    )
    is_blocked = exists().where(User.id == mail.user_id, build_block_condition(Message.sender_id))
    messages = await find_messages(session, Message.id == mail.message_id, is_unread, ~is_blocked)
    plan = await session.get(Plan, mail.plan_id)
    if not messages or plan is None or plan.starts_at <= datetime.now(UTC):
        return None
    [message] = messages
    restaurant = await session.get(Restaurant, plan.restaurant_id) if plan.restaurant_id else None
    calendar = build_calendar(plan, restaurant, language, include_note=False)
    text = describe_message(message, language)
    if isinstance(message, PlanMessage):
        return MailContent(message.system_type, text, calendar)
    # The text of a pick has no time.
    city = await session.get_one(City, group.city_id)
    time = format_local_time(plan.starts_at, city.time_zone, language)
    return MailContent("plan_decided", f"{text}\n{time}", calendar)


async def describe_pending_request(
    session: AsyncSession, mail: NotificationMail, group: Group, language: Language
) -> MailContent | None:
    """Names the newest pending request, because the one that scheduled `mail` can be settled."""
    requester_name = await session.scalar(
        select(select_display_name(JoinRequest.user_id))
        .where(JoinRequest.group_id == group.id, IS_PENDING)
        .order_by(JoinRequest.created_at.desc())
        .limit(1)
    )
    if requester_name is None or group.owner_id != mail.user_id:
        return None
    membership = await session.get_one(Membership, (group.id, mail.user_id))
    if describe_mute(membership.muted_until):
        return None
    text = translate_text(language, f"notification.{mail.type}", requester=requester_name)
    return MailContent(mail.type, text)


async def describe_decision(
    session: AsyncSession, mail: NotificationMail, language: Language
) -> MailContent | None:
    """An approval is current while its membership exists, and a rejection while its notice does."""
    table = Membership if mail.type is NotificationType.REQUEST_APPROVED else JoinNotice
    is_current = exists().where(table.group_id == mail.group_id, table.user_id == mail.user_id)
    if not await session.scalar(select(is_current)):
        return None
    return MailContent(mail.type, translate_text(language, f"notification.{mail.type}"))


async def describe_mail(
    session: AsyncSession, mail: NotificationMail, group: Group, language: Language
) -> MailContent | None:
    """Returns None if the news has been read or is out of date."""
    if mail.plan_id is not None:
        return await describe_plan(session, mail, group, language)
    if mail.type is NotificationType.REQUEST_NEW:
        return await describe_pending_request(session, mail, group, language)
    return await describe_decision(session, mail, language)
