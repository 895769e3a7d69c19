"""The fictional place catalog."""

import csv
from functools import cache
from pathlib import Path

from forkroll.places.facts import select_diets
from forkroll.places.records import PlaceRecord

# Places take these in turn. Real catalogs also lack the hours of many places.
SAMPLE_HOURS = (
    "1100-2300;=;=;=;=;=;=",
    "off;1130-1400,1700-2200;=;=;=;=;=",
    None,
    "1700-2600;=;=;=;1700-2800;=;off",
    "0800-2100;=;=;=;=;0900-2200;=",
)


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
            hours=SAMPLE_HOURS[(row_number - 1) % len(SAMPLE_HOURS)],
            phone=None if row_number % 3 == 0 else f"555-01{row_number % 100:02}",
            website=None if row_number % 4 == 3 else f"https://place-{row_number}.example/",
            diets=select_diets(row["cuisine"].split(";")),
        )
        places_by_city.setdefault(row["city"], []).append(place)
    return places_by_city
