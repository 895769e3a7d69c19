from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.accounts.models import User
from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.membership.models import Group
from forkroll.schemas.messages import MessageKind, PickDecision, SystemMessageType


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("group_id", "sequence_number"),
        UniqueConstraint("sender_id", "group_id", "client_message_id"),
        Index(None, "group_id", "created_at"),
        Index(
            "ix_messages_picks",
            "group_id",
            "sequence_number",
            postgresql_where=text("kind = 'pick'"),
        ),
        Index(None, "subject_id", postgresql_where=text("subject_id IS NOT NULL")),
        Index(None, "reply_to_id", postgresql_where=text("reply_to_id IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"))
    # Within a group, `sequence_number` has no gaps and `created_at` strictly increases with it.
    sequence_number: Mapped[int]
    created_at: Mapped[datetime]
    # Null after account deletion, and for the result of a poll that reached its deadline.
    sender_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    client_message_id: Mapped[UUID | None]
    kind: Mapped[MessageKind]
    system_type: Mapped[SystemMessageType | None]
    # The member whom a system message is about.
    subject_id: Mapped[UUID | None] = mapped_column(ForeignKey(User.id, ondelete="SET NULL"))
    text: Mapped[str | None]
    mentions: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    # The quote is read from this message each time, so that its deletion leaves no copy.
    reply_to_id: Mapped[UUID | None]
    has_map_link: Mapped[bool] = mapped_column(default=False)
    # A `MessagePhoto` for each photo, which `albums.py` keeps current.
    photos: Mapped[list[dict[str, Any]] | None] = mapped_column(JSONB(none_as_null=True))
    # `MessageRestaurant` as it was when the message was posted.
    restaurant: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    place_import: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    poll_id: Mapped[UUID | None]
    plan_id: Mapped[UUID | None]
    plan_time: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    routine_name: Mapped[str | None]
    pick_decision: Mapped[PickDecision | None]
    is_deleted: Mapped[bool] = mapped_column(default=False)


class MessageReaction(Base):
    __tablename__ = "message_reactions"

    message_id: Mapped[UUID] = mapped_column(
        ForeignKey(Message.id, ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(User.id, ondelete="CASCADE"), primary_key=True, index=True
    )
    emoji: Mapped[str] = mapped_column(primary_key=True)
    created_at: Mapped[CreationTime]
