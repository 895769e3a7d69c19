"""The SQL condition for a block. `moderation/blocking.py` changes blocks."""

from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, cast, false, func

from forkroll.accounts.models import User


def build_block_condition(
    user_id: SQLColumnExpression[UUID | None] | UUID | None,
) -> ColumnElement[bool]:
    """True if the statement's `User` row has blocked `user_id`, and false if that is null."""
    return func.coalesce(cast(user_id, Uuid) == any_(User.blocked_user_ids), false())
