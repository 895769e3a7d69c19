from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base
from forkroll.membership.models import Group


class EntityType(StrEnum):
    GROUP = auto()
    MEMBER = auto()
    MESSAGE = auto()
    PHOTO = auto()
    """Recorded only for a deletion, after which each app erases its cached copy."""
    PLAN = auto()
    POLL = auto()
    RESTAURANT = auto()
    USER = auto()
    """The display name of a current or former member."""


class Change(Base):
    """The revision at which an entity last changed. It names no actor and no time."""

    __tablename__ = "changes"
    __table_args__ = (Index(None, "group_id", "revision"),)

    group_id: Mapped[UUID] = mapped_column(
        ForeignKey(Group.id, ondelete="CASCADE"), primary_key=True
    )
    entity_type: Mapped[EntityType] = mapped_column(primary_key=True)
    entity_id: Mapped[UUID] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
