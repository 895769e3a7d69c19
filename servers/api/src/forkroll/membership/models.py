from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.cities.models import City
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.schemas.join_requests import JoinNoticeReason, JoinRequestSource, JoinRequestStatus


class Group(Base):
    __tablename__ = "groups"
    __table_args__ = (Index(None, "city_id", "search_name"),)

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    search_name: Mapped[str]
    city_id: Mapped[UUID] = mapped_column(ForeignKey(City.id))
    owner_id: Mapped[UUID] = mapped_column(ForeignKey(User.id), index=True)
    # The idempotency key of the request that created the group.
    client_group_id: Mapped[UUID | None]
    invite_code: Mapped[str] = mapped_column(unique=True)
    is_searchable: Mapped[bool] = mapped_column(default=True)
    can_members_invite: Mapped[bool] = mapped_column(server_default="false")
    # Counts the changes that members can see. Only `changes/recording.py` writes it.
    revision: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[CreationTime]


class Membership(Base):
    """A member's role is not stored here: it follows from `Group.owner_id`."""

    __tablename__ = "memberships"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    last_read_at: Mapped[CreationTime]
    joined_at: Mapped[CreationTime]
    muted_until: Mapped[datetime | None]


class JoinRequest(Base):
    __tablename__ = "join_requests"
    __table_args__ = (
        Index(
            None, "group_id", "user_id", unique=True, postgresql_where=text("status = 'pending'")
        ),
    )

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    status: Mapped[JoinRequestStatus] = mapped_column(default=JoinRequestStatus.PENDING)
    source: Mapped[JoinRequestSource]
    created_at: Mapped[CreationTime]
    decided_at: Mapped[datetime | None]


IS_PENDING = JoinRequest.status == JoinRequestStatus.PENDING


class JoinNotice(Base):
    """Why a join request ended. It outlives the group, until the requester dismisses it."""

    __tablename__ = "join_notices"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey(User.id, ondelete="CASCADE"), index=True)
    group_id: Mapped[UUID]
    group_name: Mapped[str]
    reason: Mapped[JoinNoticeReason]
    created_at: Mapped[CreationTime]


class Bar(Base):
    """A user who cannot ask to join the group, until its owner deletes this row."""

    __tablename__ = "bars"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[CreationTime]
