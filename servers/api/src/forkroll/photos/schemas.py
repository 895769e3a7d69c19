from datetime import datetime

from forkroll.core.schemas import Schema


class PhotoAccessResponse(Schema):
    """Signs the caller's photo URLs in one group: `/photos/{photoKey}?signature={signature}`."""

    signature: str
    expires_at: datetime
