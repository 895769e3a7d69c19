"""Scores catalog matching on map links, with no network access."""

import asyncio
from collections import Counter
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
from forkroll.places.links.resolver import parse_link
from forkroll.places.references import PlaceReference
from forkroll.places.resolving import resolve_references


class Case(BaseModel):
    city: str
    title: str | None = None
    url: str
    expected_source_id: str | None
    """Null if the place is not in the catalog, so that any match is wrong."""


async def count_outcomes(settings: Settings, cases: list[Case]) -> Counter[str]:
    counts: Counter[str] = Counter()
    async with open_session(settings) as session:
        for case in cases:
            reference = PlaceReference(name=case.title, link=parse_link(case.url))
            city = await require_city(session, case.city)
            [place] = await resolve_references(session, [reference], city)
            source_id = get_source_id(place.place_id)
            if source_id == case.expected_source_id:
                counts["correct"] += 1
                continue
            outcome = "wrong" if source_id else "missed"
            counts[outcome] += 1
            suggestions = [get_source_id(other.place_id) for other in place.suggestions]
            print(f"{outcome.upper()} {place.name!r}: got {source_id}, suggested {suggestions}")
    return counts


def evaluate_matches(
    file: Path,
    places: Annotated[
        Path | None, typer.Option(help="The directory of place files; by default, that of FILE.")
    ] = None,
) -> None:
    """Score link matching on FILE; exit with status 1 if a link is missed or matched wrongly."""
    cases = load_cases(resolve_path(file), Case)
    with import_catalog(resolve_path(places or file.parent)) as settings:
        counts = asyncio.run(count_outcomes(settings, cases))
    print(f"{counts['correct']} correct, {counts['missed']} missed, {counts['wrong']} wrong")
    raise typer.Exit(0 if counts["correct"] == len(cases) else 1)


if __name__ == "__main__":
    typer.run(evaluate_matches)
