from uuid import UUID

from forkroll.core.schemas import Schema


class ExcludedUserResponse(Schema):
    """A blocked or barred user."""

    user_id: UUID
    display_name: str
