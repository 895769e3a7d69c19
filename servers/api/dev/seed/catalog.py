"""The fictional place catalog."""

import csv
from functools import cache
from pathlib import Path

from forkroll.places.records import PlaceRecord


@cache
def load_places_by_city() -> dict[str, list[PlaceRecord]]:
    lines = Path(__file__).with_name("catalog.csv").read_text(encoding="utf-8").splitlines()
    places_by_city: dict[str, list[PlaceRecord]] = {}
    for row_number, row in enumerate(csv.DictReader(lines), start=1):
        place = PlaceRecord(
            place_id=f"sample:{row_number}",
            name=row["name"],
            name_en=row["english_name"] or None,
            cuisines=tuple(row["cuisine"].split(";")),
            area=row["area"],
            address=row["address"],
            lat=float(row["lat"]),
            lng=float(row["lng"]),
        )
        places_by_city.setdefault(row["city"], []).append(place)
    return places_by_city
