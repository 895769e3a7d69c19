"""Imports a directory's place files into a scratch database and scores its search queries."""

import asyncio
import os
from pathlib import Path

import typer
from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.database import create_scratch_database
from forkroll.cities.models import City
from forkroll.config import Settings
from forkroll.core.database import create_engine
from forkroll.places.catalog import CatalogPlaceProvider
from forkroll.places.importing.command import run_import

QUERY_FILE_NAME = "search_queries.jsonl"
PLACE_FILE_SUFFIXES = {".pbf", ".osm", ".xml", ".gz", ".bz2", ".json", ".geojson", ".parquet"}
SCORED_RESULT_COUNT = 5


class Case(BaseModel):
    city: str
    query: str
    kind: str
    expected_source_ids: list[str]


async def count_failures(settings: Settings, cases: list[Case]) -> int:
    provider = CatalogPlaceProvider()
    engine = create_engine(settings)
    failure_count = 0
    async with AsyncSession(engine) as session:
        for case in cases:
            select_cities = select(City).where(City.name_en == case.city)
            city = await session.scalar(select_cities.order_by(City.population.desc()).limit(1))
            places = []
            if city:
                response = await provider.search_places(session, case.query, city)
                places = response.places[:SCORED_RESULT_COUNT]
            source_ids = {str(place.place_id).partition(":")[2] for place in places}
            if source_ids.isdisjoint(case.expected_source_ids):
                failure_count += 1
                found = [place.name for place in places] if city else "an unknown city"
                print(f"FAIL {case.kind} {case.query!r} in {case.city}: got {found}")
    await engine.dispose()
    return failure_count


def evaluate_search(directory: Path) -> None:
    """Score search on the files in DIRECTORY; exit with status 1 if a query fails."""
    # npm runs scripts in the workspace root, and sets INIT_CWD to the caller's directory.
    directory = Path(os.environ.get("INIT_CWD", ".")) / directory
    try:
        lines = (directory / QUERY_FILE_NAME).read_text("utf-8-sig").split("\n")
        cases = [Case.model_validate_json(line) for line in lines if line.strip()]
    except (OSError, ValueError) as error:
        raise typer.BadParameter(f"cannot read {directory / QUERY_FILE_NAME}: {error}") from error
    paths = sorted(path for path in directory.iterdir() if path.suffix in PLACE_FILE_SUFFIXES)
    with create_scratch_database() as settings:
        run_import(settings.database_url, paths, replace=False)
        failure_count = asyncio.run(count_failures(settings, cases))
    print(f"{len(cases) - failure_count} passed, {failure_count} failed")
    raise typer.Exit(1 if failure_count else 0)


if __name__ == "__main__":
    typer.run(evaluate_search)
