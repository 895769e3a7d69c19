from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.core.database import Base, CreationTime, UuidPrimaryKey
from forkroll.membership.models import Group


class SavedFilter(Base):
    """It belongs to the group, and does not name who saved it."""

    __tablename__ = "saved_filters"

    id: Mapped[UuidPrimaryKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey(Group.id, ondelete="CASCADE"), index=True)
    name: Mapped[str]
    # A `FilterCriteria`.
    criteria: Mapped[dict[str, Any]] = mapped_column(JSONB)
    created_at: Mapped[CreationTime]
