"""Converts a restaurant's price band, hours, contact details, diets and tip to and from text."""

import re
from collections.abc import Mapping

from pydantic import ValidationError

from forkroll.imports.columns import Column
from forkroll.restaurants.facts.schemas import UpdateFactsRequest

FACT_FIELDS = {
    Column.PRICE_BAND: "price_band",
    Column.HOURS: "hours",
    Column.PHONE: "phone",
    Column.WEBSITE: "website",
    Column.DIETS: "diets",
    Column.TIP: "tip",
}
_CURRENCY_SIGNS = re.compile(r"[$¥￥€£₩]{1,4}")


def _parse_value(column: Column, text: str) -> object:
    if column is Column.DIETS:
        return [diet.strip().lower() for diet in text.split(",")]
    if column is Column.PRICE_BAND and _CURRENCY_SIGNS.fullmatch(text):
        return len(text)
    return text


def parse_facts(texts: Mapping[Column, str]) -> tuple[UpdateFactsRequest, bool]:
    """Returns the valid facts, and whether every one was valid."""
    values = {
        field: _parse_value(column, texts[column])
        for column, field in FACT_FIELDS.items()
        if column in texts
    }
    valid_values = {field: value for field, value in values.items() if _is_valid(field, value)}
    return UpdateFactsRequest.model_validate(valid_values), valid_values == values


def _is_valid(field: str, value: object) -> bool:
    try:
        UpdateFactsRequest.model_validate({field: value})
    except ValidationError:
        return False
    return True


def format_facts(facts: UpdateFactsRequest) -> dict[Column, object]:
    values = {column: getattr(facts, field) for column, field in FACT_FIELDS.items()}
    return {**values, Column.DIETS: ", ".join(facts.diets or [])}
