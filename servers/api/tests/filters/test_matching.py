"""The app's `utils/filters/matching.test.ts` runs the same cases."""

import json
from datetime import date, datetime
from pathlib import Path

import pytest
from pydantic.alias_generators import to_snake

from forkroll.cities.models import City
from forkroll.filters.matching import matches_criteria
from forkroll.filters.schemas import FilterCriteria
from forkroll.restaurants.models import Restaurant
from tests.support.routines import EMPTY_CRITERIA

TABLE = json.loads(Path(__file__).with_name("cases.json").read_text(encoding="utf-8"))


def matches_case(fields, case):
    columns = {to_snake(name): value for name, value in fields.items()}
    visit_date = columns.pop("last_visited_on", None)
    return matches_criteria(
        Restaurant(**columns),
        visit_date and date.fromisoformat(visit_date),
        FilterCriteria.model_validate(EMPTY_CRITERIA | case["criteria"]),
        City(time_zone=TABLE["timeZone"], country_code="JP"),
        datetime.fromisoformat(case.get("mealTime", TABLE["mealTime"])),
    )


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["title"])
def test_shared_case(case):
    names = [name for name, fields in TABLE["restaurants"].items() if matches_case(fields, case)]

    assert names == case["expected"]
