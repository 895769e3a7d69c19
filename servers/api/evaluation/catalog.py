"""What the evaluations of search and link matching share."""

import os
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from pathlib import Path
from typing import TypeVar

import typer
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import create_scratch_database
from forkroll.cities.models import City
from forkroll.config import Settings
from forkroll.core.database import create_engine
from forkroll.places.importing.command import run_import

PLACE_FILE_SUFFIXES = {".pbf", ".osm", ".xml", ".gz", ".bz2", ".json", ".geojson", ".parquet"}

CaseType = TypeVar("CaseType", bound=BaseModel)


def resolve_path(path: Path) -> Path:
    # npm runs scripts in the workspace root, and sets INIT_CWD to the caller's directory.
    return Path(os.environ.get("INIT_CWD", ".")) / path


def load_cases(path: Path, case_class: type[CaseType]) -> list[CaseType]:
    try:
        lines = path.read_text("utf-8-sig").split("\n")
        return [case_class.model_validate_json(line) for line in lines if line.strip()]
    except (OSError, ValueError) as error:
        raise typer.BadParameter(f"cannot read {path}: {error}") from error


@contextmanager
def import_catalog(directory: Path) -> Iterator[Settings]:
    """Yields the settings of a scratch database with the place files of `directory`."""
    paths = sorted(path for path in directory.iterdir() if path.suffix in PLACE_FILE_SUFFIXES)
    if not paths:
        raise typer.BadParameter(f"{directory} has no place file")
    with create_scratch_database() as settings:
        run_import(settings.database_url, paths)
        yield settings


@asynccontextmanager
async def open_session(settings: Settings) -> AsyncIterator[AsyncSession]:
    engine = create_engine(settings)
    try:
        async with AsyncSession(engine) as session:
            yield session
    finally:
        await engine.dispose()


async def require_city(session: AsyncSession, name: str) -> City:
    cities = select(City).where(City.name_en == name).order_by(City.population.desc())
    city = await session.scalar(cities.limit(1))
    if city is None:
        raise typer.BadParameter(f"no city has the English name {name!r}")
    return city


def get_source_id(place_id: str | None) -> str | None:
    """Returns `node/1` for `osm:node/1`."""
    return place_id and place_id.partition(":")[2]
