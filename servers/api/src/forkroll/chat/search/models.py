from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base
from forkroll.membership.models import Group


class MessageSearchText(Base):
    """One row for each indexed message, so the highest number is how far the index reaches."""

    __tablename__ = "message_search_texts"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True
    )
    sequence_number: Mapped[int] = mapped_column(primary_key=True)
    text: Mapped[str]


class MessageTerm(Base):
    """The primary key lists a term's messages in order, so a page reads only its own rows."""

    __tablename__ = "message_terms"

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True
    )
    term: Mapped[str] = mapped_column(primary_key=True)
    sequence_number: Mapped[int] = mapped_column(primary_key=True)
