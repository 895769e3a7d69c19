"""Scores link parsing on a JSON Lines case file, with no network access."""

import asyncio
import json
import os
import re
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from typing import TypedDict

import httpx
import typer

from forkroll.core.geo import compute_distance_meters
from forkroll.places.links.model import LinkUnavailableError, ParsedLink, UnreadableLinkError
from forkroll.places.links.resolver import resolve_link

TOLERANCE_METERS = 5
_SHORT_LINK_PATH = re.compile(r"[\w./~-]+(?:\?[\w=&%.~-]+)?", re.ASCII)


class ExpectedPlace(TypedDict):
    name: str | None
    address: str | None
    lat: float | None
    lng: float | None
    external_id: str | None


@dataclass(frozen=True)
class Case:
    id: str
    input: str
    redirects: list[str]
    expected: ExpectedPlace | None


def load_cases(path: Path) -> list[Case]:
    lines = path.read_text("utf-8-sig").split("\n")
    rows = [json.loads(line) for line in lines if line.strip()]
    return [
        Case(row["id"], row["input"], row.get("redirects") or [], row["expected"]) for row in rows
    ]


def create_redirect_client(locations: Sequence[str]) -> httpx.AsyncClient:
    """Answers requests with `locations` in order, then with 200; a URL with prose gets 404."""
    remaining = iter(locations)

    def handle_request(request: httpx.Request) -> httpx.Response:
        if not _SHORT_LINK_PATH.fullmatch(request.url.raw_path.decode()):
            return httpx.Response(404)
        location = next(remaining, None)
        if location is None:
            return httpx.Response(200)
        return httpx.Response(302, headers=[(b"Location", location.encode())])

    return httpx.AsyncClient(transport=httpx.MockTransport(handle_request))


async def find_differences(case: Case) -> list[str]:
    try:
        async with create_redirect_client(case.redirects) as client:
            link = await resolve_link(case.input, client)
    except UnreadableLinkError as error:
        return [] if case.expected is None else [f"refused: {error}"]
    except LinkUnavailableError as error:
        return [f"unavailable: {error}"]
    if case.expected is None:
        return [f"expected a refusal, got {link}"]

    differences = [
        f"{field}: expected {expected!r}, got {getattr(link, field)!r}"
        for field, expected in case.expected.items()
        if field in ("name", "address", "external_id") and getattr(link, field) != expected
    ]
    lat, lng = case.expected["lat"], case.expected["lng"]
    if not _is_at_coordinate(link, lat, lng):
        differences.append(f"coordinate: expected {lat}, {lng}, got {link.lat}, {link.lng}")
    return differences


def _is_at_coordinate(link: ParsedLink, lat: float | None, lng: float | None) -> bool:
    if lat is None or lng is None or link.lat is None or link.lng is None:
        return (link.lat, link.lng) == (lat, lng)
    return compute_distance_meters(link.lat, link.lng, lat, lng) <= TOLERANCE_METERS


def evaluate_links(file: Path) -> None:
    """Score link parsing on FILE; exit with status 1 if a case fails."""
    # npm runs scripts in the workspace root, and sets INIT_CWD to the caller's directory.
    path = Path(os.environ.get("INIT_CWD", ".")) / file
    try:
        cases = load_cases(path)
    except (OSError, ValueError, KeyError, TypeError) as error:
        raise typer.BadParameter(f"cannot read cases from {path}: {error!r}") from error
    failure_count = 0
    for case in cases:
        if differences := asyncio.run(find_differences(case)):
            failure_count += 1
            print(f"FAIL {case.id}: {'; '.join(differences)}")
    print(f"{len(cases) - failure_count} passed, {failure_count} failed")
    raise typer.Exit(1 if failure_count else 0)


if __name__ == "__main__":
    typer.run(evaluate_links)
