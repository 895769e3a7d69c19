from uuid import UUID

from sqlalchemy import ARRAY, ForeignKey, Uuid
from sqlalchemy.orm import Mapped, mapped_column

from forkroll.chat.models import Message
from forkroll.core.database import Base


class Import(Base):
    """The restaurants that one import or copy saved, kept until it is undone."""

    __tablename__ = "imports"

    # The chat card, which names the importer and holds the idempotency key.
    message_id: Mapped[UUID] = mapped_column(
        ForeignKey(Message.id, ondelete="CASCADE"), primary_key=True
    )
    restaurant_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
