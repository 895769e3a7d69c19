"""The export of one user's own data.

Every column that refers to a user is either the `user_column` of an entry in `SECTIONS`, or in
`EXEMPT_COLUMNS`. A test fails for any other.
"""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import Label, Select, select
from sqlalchemy.orm import InstrumentedAttribute

from forkroll.accounts.authentication import AuthenticatedUser
from forkroll.accounts.models import MailToken, QueuedMail, User, UserSession
from forkroll.accounts.schemas import AccountResponse, DataExportResponse
from forkroll.chat.models import Message, MessageReaction
from forkroll.config import Settings
from forkroll.core.unit_of_work import UnitOfWork
from forkroll.guests.models import GuestLink
from forkroll.membership.models import Bar, Group, JoinNotice, JoinRequest, Membership
from forkroll.notifications.models import DeviceToken, NotificationMail
from forkroll.photos.downloads import sign_photo_access
from forkroll.photos.models import Photo
from forkroll.plans.models import Plan, Rsvp
from forkroll.polls.models import Poll, PollVeto, PollVote
from forkroll.reports.models import Report
from forkroll.restaurants.models import PersonalNote, Restaurant
from forkroll.restaurants.reviews.models import Review
from forkroll.restaurants.visits.models import Visit, VisitAttendee
from forkroll.routines.models import Routine


@dataclass(frozen=True)
class ExportSection:
    """The rows of `statement` whose `user_column` is the user.

    Select only what the user wrote or did: a former member must not read a group's later content.
    """

    user_column: InstrumentedAttribute[Any]
    statement: Select[*tuple[Any, ...]]


def select_restaurant_name(restaurant_id: InstrumentedAttribute[Any]) -> Label[str]:
    return select(Restaurant.name).where(Restaurant.id == restaurant_id).label("restaurant_name")


SECTIONS = {
    "memberships": ExportSection(
        Membership.user_id,
        select(
            Membership.group_id,
            Group.name,
            Membership.joined_at,
            Membership.last_read_at,
            Membership.muted_until,
        )
        .join(Group)
        .order_by(Membership.joined_at),
    ),
    "ownedGroups": ExportSection(
        Group.owner_id, select(Group.id, Group.name, Group.created_at).order_by(Group.created_at)
    ),
    "joinRequests": ExportSection(
        JoinRequest.user_id,
        select(
            JoinRequest.group_id, JoinRequest.status, JoinRequest.created_at, JoinRequest.decided_at
        ).order_by(JoinRequest.created_at),
    ),
    "guestLinks": ExportSection(
        GuestLink.sharer_id,
        select(GuestLink.group_id, GuestLink.meal_id, GuestLink.created_at).order_by(
            GuestLink.created_at
        ),
    ),
    "joinNotices": ExportSection(
        JoinNotice.user_id,
        select(JoinNotice.group_name, JoinNotice.reason, JoinNotice.created_at).order_by(
            JoinNotice.created_at
        ),
    ),
    "restaurants": ExportSection(
        Restaurant.added_by_id,
        select(
            Restaurant.id,
            Restaurant.group_id,
            Restaurant.name,
            Restaurant.address,
            Restaurant.lat,
            Restaurant.lng,
            Restaurant.source_url,
            Restaurant.tip,
            Restaurant.created_at,
        ).order_by(Restaurant.created_at),
    ),
    "notes": ExportSection(
        PersonalNote.user_id,
        select(
            PersonalNote.restaurant_id,
            select_restaurant_name(PersonalNote.restaurant_id),
            PersonalNote.text,
            PersonalNote.updated_at,
        ).order_by(PersonalNote.updated_at),
    ),
    "reviews": ExportSection(
        Review.author_id,
        select(
            Review.restaurant_id,
            select_restaurant_name(Review.restaurant_id),
            Review.rating,
            Review.comment,
            Review.updated_at,
        ).order_by(Review.updated_at),
    ),
    "messages": ExportSection(
        Message.sender_id,
        select(
            Message.group_id, Message.kind, Message.system_type, Message.text, Message.created_at
        )
        .where(~Message.is_deleted)
        .order_by(Message.created_at),
    ),
    "reactions": ExportSection(
        MessageReaction.user_id,
        select(Message.group_id, MessageReaction.emoji, MessageReaction.created_at)
        .join_from(MessageReaction, Message)
        .order_by(MessageReaction.created_at),
    ),
    "photos": ExportSection(
        Photo.uploader_id,
        select(
            Photo.key,
            Photo.group_id,
            Photo.restaurant_id,
            Photo.caption,
            Photo.created_at,
            Photo.width,
            Photo.height,
        ).where(Photo.expires_at.is_(None), Photo.group_id.is_not(None)),
    ),
    "polls": ExportSection(
        Poll.creator_id,
        select(Poll.id, Poll.group_id, Poll.title, Poll.closes_at).order_by(Poll.closes_at),
    ),
    "votes": ExportSection(
        PollVote.user_id, select(PollVote.poll_id, select_restaurant_name(PollVote.restaurant_id))
    ),
    "vetoes": ExportSection(
        PollVeto.user_id, select(PollVeto.poll_id, select_restaurant_name(PollVeto.restaurant_id))
    ),
    "plans": ExportSection(
        Plan.organizer_id,
        # The owner can edit a plan, which a former member must not see.
        select(Plan.id, Plan.group_id, Plan.starts_at, Plan.note)
        .join(
            Membership,
            (Membership.group_id == Plan.group_id) & (Membership.user_id == Plan.organizer_id),
        )
        .order_by(Plan.starts_at),
    ),
    "routines": ExportSection(
        Routine.creator_id,
        # Others can edit every other column, which a former member must not see.
        select(Routine.id, Routine.group_id, Routine.created_at).order_by(Routine.created_at),
    ),
    "rsvps": ExportSection(
        Rsvp.user_id,
        select(Rsvp.plan_id, Rsvp.status, Rsvp.companion_count).order_by(Rsvp.created_at),
    ),
    "visits": ExportSection(
        VisitAttendee.user_id,
        select(Visit.visited_on, select_restaurant_name(Visit.restaurant_id))
        .join_from(VisitAttendee, Visit)
        .order_by(Visit.visited_on),
    ),
    "reports": ExportSection(
        Report.reporter_id,
        select(
            Report.group_id, Report.target_type, Report.reason, Report.details, Report.created_at
        ).order_by(Report.created_at),
    ),
    "sessions": ExportSection(UserSession.user_id, select(UserSession.expires_at)),
    "devices": ExportSection(
        DeviceToken.user_id,
        select(DeviceToken.platform, DeviceToken.locale, DeviceToken.updated_at),
    ),
}
EXEMPT_COLUMNS = (
    # Short-lived credentials and delivery state.
    MailToken.user_id,
    QueuedMail.user_id,
    NotificationMail.user_id,
    # Another member's action, such as an approval. Its result is in "memberships".
    Message.subject_id,
    # Listing bars would tell them from blocks, which are never revealed.
    Bar.user_id,
    # A report about the user could identify its reporter.
    Report.author_id,
)


async def export_data(
    work: UnitOfWork, settings: Settings, user: AuthenticatedUser
) -> DataExportResponse:
    account = AccountResponse.model_validate(await work.session.get_one(User, user.id))
    records = {}
    for name, section in SECTIONS.items():
        rows = await work.session.execute(section.statement.where(section.user_column == user.id))
        keys = [to_camel(key) for key in rows.keys()]  # noqa: SIM118
        records[name] = [dict(zip(keys, row, strict=True)) for row in rows]
    signature = sign_photo_access(settings, user.session_id).signature
    for photo in records["photos"]:
        photo["url"] = f"{settings.public_url}/photos/{photo['key']}?signature={signature}"
    return DataExportResponse(exported_at=datetime.now(UTC), account=account, records=records)
