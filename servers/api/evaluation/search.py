"""Imports a directory's place files into a scratch database and scores search queries."""

import asyncio
from pathlib import Path
from typing import Annotated

import typer
from pydantic import BaseModel

from evaluation.catalog import (
    get_source_id,
    import_catalog,
    load_cases,
    open_session,
    require_city,
    resolve_path,
)
from forkroll.config import Settings
from forkroll.places.catalog import CatalogPlaceProvider

QUERY_FILE_PATTERN = "*queries.jsonl"
SCORED_RESULT_COUNT = 5


class Case(BaseModel):
    city: str
    query: str
    kind: str
    expected_source_ids: list[str]


async def count_failures(settings: Settings, cases: list[Case]) -> int:
    provider = CatalogPlaceProvider()
    failure_count = 0
    async with open_session(settings) as session:
        for case in cases:
            city = await require_city(session, case.city)
            response = await provider.search_places(session, case.query, city)
            places = response.places[:SCORED_RESULT_COUNT]
            source_ids = {get_source_id(place.place_id) for place in places}
            if source_ids.isdisjoint(case.expected_source_ids):
                failure_count += 1
                names = [place.name for place in places]
                print(f"FAIL {case.kind} {case.query!r} in {case.city}: got {names}")
    return failure_count


def evaluate_search(
    directory: Path,
    queries: Annotated[
        list[Path] | None,
        typer.Option(help=f"A query file; by default, {QUERY_FILE_PATTERN} in DIRECTORY."),
    ] = None,
) -> None:
    """Score search on the files in DIRECTORY; exit with status 1 if a query fails."""
    directory = resolve_path(directory)
    paths = list(map(resolve_path, queries or [])) or sorted(directory.glob(QUERY_FILE_PATTERN))
    if not paths:
        raise typer.BadParameter(f"{directory} has no file named {QUERY_FILE_PATTERN}")
    cases_by_path = {path: load_cases(path, Case) for path in paths}
    has_failure = False
    with import_catalog(directory) as settings:
        for path, cases in cases_by_path.items():
            failure_count = asyncio.run(count_failures(settings, cases))
            print(f"{path.name}: {len(cases) - failure_count} passed, {failure_count} failed")
            has_failure |= failure_count > 0
    raise typer.Exit(1 if has_failure else 0)


if __name__ == "__main__":
    typer.run(evaluate_search)
