"""The external systems that the API and the worker use. Tests and dev/ replace some of them."""

from dataclasses import dataclass

from obstore.store import ObjectStore
from sqlalchemy.ext.asyncio import AsyncEngine

from forkroll.config import Settings
from forkroll.core.database import create_engine
from forkroll.core.mail import Mailer, SmtpMailer
from forkroll.core.redis import RedisNamespace, create_redis
from forkroll.core.storage import create_file_storage
from forkroll.notifications.gateway import PushGateway, SocketPushGateway
from forkroll.places.catalog import CatalogPlaceProvider
from forkroll.places.provider import PlaceProvider


@dataclass(frozen=True)
class Dependencies:
    engine: AsyncEngine
    redis: RedisNamespace
    mailer: Mailer
    push_gateway: PushGateway
    place_provider: PlaceProvider
    file_storage: ObjectStore


def create_dependencies(settings: Settings) -> Dependencies:
    """Opens no connection, so the result can be created before the worker forks."""
    redis = create_redis(settings)
    return Dependencies(
        engine=create_engine(settings),
        redis=redis,
        mailer=SmtpMailer(settings.smtp_url),
        push_gateway=SocketPushGateway(redis),
        place_provider=CatalogPlaceProvider(),
        file_storage=create_file_storage(settings.storage_url),
    )
