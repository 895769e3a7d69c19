"""The declarative base, shared column types and the engine."""

import enum
import uuid
from collections.abc import Mapping
from datetime import datetime
from typing import Annotated, Any, ClassVar

from sqlalchemy import (
    URL,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Result,
    Row,
    Text,
    event,
    exc,
    func,
    make_url,
)
from sqlalchemy.engine import ExceptionContext
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, create_async_engine
from sqlalchemy.orm import DeclarativeBase, mapped_column

from forkroll.config import DatabaseSettings
from forkroll.core.stall_detection import StallDetector

CONNECT_TIMEOUT_SECONDS = 2
LOCK_TIMEOUT_SECONDS = 2
POOL_TIMEOUT_SECONDS = 4

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
CreationTime = Annotated[datetime, mapped_column(server_default=func.now())]


def list_enum_values(enum_class: type[enum.Enum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "pk": "pk_%(table_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.StrEnum: Enum(
            enum.StrEnum, native_enum=False, length=32, values_callable=list_enum_values
        ),
    }


def build_driver_url(database_url: str) -> URL:
    """Selects psycopg, which serves both synchronous and asynchronous engines."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def convert_disconnection(context: ExceptionContext) -> Exception | None:
    """Reports a session that the server ended as an outage, whichever error class psycopg chose."""
    if context.is_disconnect and isinstance(context.sqlalchemy_exception, exc.InternalError):
        return exc.OperationalError(None, None, context.original_exception)
    return None


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_driver_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        connect_args={
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": f"-c timezone=UTC -c lock_timeout={LOCK_TIMEOUT_SECONDS}s",
        },
        # Parameters hold notes and message text, which must not reach exception messages.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "handle_error", convert_disconnection)
    StallDetector(engine.url, CONNECT_TIMEOUT_SECONDS).attach_to_engine(engine)
    return engine


async def execute_prebuilt(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> Result[*tuple[Any, ...]]:
    """Runs a prebuilt statement of a hot path without the ORM's overhead or its autoflush."""
    return await session.run_sync(
        lambda sync_session: sync_session.connection().execute(statement, parameters)
    )


async def fetch_row(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object]
) -> Row[*tuple[Any, ...]] | None:
    return (await execute_prebuilt(session, statement, parameters)).first()
