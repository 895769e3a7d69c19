"""Tells what importing a file would save, and saves nothing."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor

from forkroll.cities.models import City
from forkroll.cities.schemas import CityResponse
from forkroll.cities.table import NEIGHBOR_RADIUS_METERS
from forkroll.core.geo import compute_distance_meters
from forkroll.imports.drafts import RowDraft, build_drafts, merge_repeat
from forkroll.imports.links import read_links
from forkroll.imports.reading.files import read_file
from forkroll.imports.schemas import ImportPreviewResponse, ImportRow, RowReason, RowStatus
from forkroll.membership.access import GroupAccess
from forkroll.places.provider import PlaceProvider
from forkroll.places.references import PlaceReference
from forkroll.places.schemas import PlaceResponse, ResolvedPlace
from forkroll.restaurants.duplicates import Candidates, load_candidates
from forkroll.restaurants.identity.comparison import Likelihood, PlaceDescription
from forkroll.restaurants.identity.index import Match, PlaceIndex
from forkroll.restaurants.identity.match_keys import collect_searched_keys
from forkroll.restaurants.service import count_free_slots

# One file at a time, because parsing the largest takes a few hundred megabytes.
READER = ThreadPoolExecutor(max_workers=1, thread_name_prefix="list-reader")
# The lookup has already taken these from the file, or replaced them with the catalog's.
RESOLVED_FIELDS = {"name", "address", "lat", "lng"}


def _merge_place(own_place: PlaceResponse, resolved_place: ResolvedPlace) -> PlaceResponse:
    own_values = {
        name: value
        for name, value in own_place
        if value is not None and name not in RESOLVED_FIELDS
    }
    return PlaceResponse(**dict(resolved_place) | own_values)


def _find_other_city(reference: PlaceReference, city: City) -> CityResponse | None:
    """A suburb is not another city, although the city table lists it."""
    coordinate = reference.best_coordinate
    if coordinate is None:
        return None
    if compute_distance_meters(*coordinate, city.lat, city.lng) <= NEIGHBOR_RADIUS_METERS:
        return None
    located_city = reference.locate_city()
    is_other_city = located_city is not None and located_city.id != city.id
    return CityResponse.model_validate(located_city) if is_other_city else None


def _is_likely_repeat(row: ImportRow, earlier: Match[RowDraft]) -> bool:
    """Two rows that have different ids, as those of an export do, are two places."""
    earlier_row = earlier.item.row
    have_ids = row.place.place_id is not None and earlier_row.place.place_id is not None
    return earlier.likelihood is Likelihood.LIKELY and not have_ids and earlier_row.city is None


def _classify_rows(drafts: Sequence[RowDraft], candidates: Candidates, city: City) -> None:
    earlier_rows: PlaceIndex[RowDraft] = PlaceIndex()
    for draft in drafts:
        row = draft.row
        description = PlaceDescription.from_attributes(row.place)
        saved = candidates.saved.find_match(description)
        earlier = earlier_rows.find_match(description)
        row.city = _find_other_city(draft.reference, city)
        if saved and saved.likelihood is Likelihood.CERTAIN:
            row.status, row.reason = RowStatus.ALREADY_SAVED, RowReason.SAVED
        elif earlier and earlier.likelihood is Likelihood.CERTAIN:
            row.status, row.reason = RowStatus.SKIPPED, RowReason.REPEAT
            merge_repeat(earlier.item.row, row)
        elif row.city:
            row.status = RowStatus.OTHER_CITY
        elif row.place.name is None:
            row.status = RowStatus.NEEDS_NAME
        elif saved:
            row.status, row.reason = RowStatus.ALREADY_SAVED, RowReason.LIKELY_SAVED
        elif earlier and _is_likely_repeat(row, earlier):
            row.status, row.reason = RowStatus.SKIPPED, RowReason.LIKELY_REPEAT
        row.restaurant_id = saved.item if saved else None
        if row.reason is not RowReason.REPEAT:
            earlier_rows.add_place(draft, description)


async def preview_import(
    access: GroupAccess, provider: PlaceProvider, data: bytes, file_name: str
) -> ImportPreviewResponse:
    city = await access.session.get_one(City, access.city_id)
    # Frees the connection while the file is read and its short links are followed.
    await access.work.commit()
    entries = await asyncio.get_running_loop().run_in_executor(READER, read_file, data, file_name)
    drafts = await asyncio.to_thread(build_drafts, entries, await read_links(provider, entries))

    place_drafts = [draft for draft in drafts if draft.row.status is not RowStatus.SKIPPED]
    # An exported row stays as it is, so that importing an export gives the same list.
    unresolved_drafts = [draft for draft in place_drafts if draft.row.place.place_id is None]
    references = [draft.reference for draft in unresolved_drafts]
    resolved_places = await provider.resolve_references(access.session, references, city)
    for draft, resolved_place in zip(unresolved_drafts, resolved_places, strict=True):
        draft.row.place = _merge_place(draft.row.place, resolved_place)

    places = [draft.row.place for draft in place_drafts]
    searched_keys = await asyncio.to_thread(collect_searched_keys, places)
    candidates = await load_candidates(access, searched_keys)
    free_slot_count = await count_free_slots(access)
    await access.work.commit()
    await asyncio.to_thread(_classify_rows, place_drafts, candidates, city)
    return ImportPreviewResponse(
        rows=[draft.row for draft in drafts], free_slot_count=free_slot_count
    )
