from typing import Annotated
from uuid import UUID

from pydantic import Field

from forkroll.core.schemas import Schema, Text
from forkroll.notifications.models import DevicePlatform


class RegisterDeviceRequest(Schema):
    token: Annotated[Text, Field(min_length=16, max_length=512)]
    platform: DevicePlatform
    locale: Annotated[Text, Field(max_length=200)]
    """The device's locales, separated by commas, most preferred first."""


class AcknowledgeNotificationsRequest(Schema):
    notification_ids: Annotated[list[UUID], Field(max_length=500)]
