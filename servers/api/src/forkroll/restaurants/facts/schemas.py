from typing import Annotated

from pydantic import AfterValidator, Field

from forkroll.core.schemas import SINGLE_LINE, Schema, Text
from forkroll.places.facts import (
    MAX_PHONE_LENGTH,
    MAX_WEBSITE_LENGTH,
    Diet,
    parse_phone,
    parse_website,
    select_diets,
)
from forkroll.places.hours import format_hours, parse_hours

MAX_HOURS_LENGTH = 400
MAX_TIP_LENGTH = 140


def require_phone(text: str) -> str | None:
    if text and parse_phone(text) is None:
        raise ValueError("phone is not one number of 5 to 17 digits")
    return parse_phone(text)


def require_website(text: str) -> str | None:
    """Other members open this URL, so it cannot have another scheme."""
    if text and parse_website(text) is None:
        raise ValueError("website is not an http or https URL")
    return parse_website(text)


PriceBand = Annotated[int, Field(ge=1, le=4)]
Hours = Annotated[
    Text,
    Field(max_length=MAX_HOURS_LENGTH),
    AfterValidator(lambda text: format_hours(parse_hours(text))),
]
Phone = Annotated[
    Text, Field(max_length=MAX_PHONE_LENGTH), SINGLE_LINE, AfterValidator(require_phone)
]
Website = Annotated[
    Text, Field(max_length=MAX_WEBSITE_LENGTH), SINGLE_LINE, AfterValidator(require_website)
]
Diets = Annotated[
    list[Diet], Field(max_length=len(Diet)), AfterValidator(lambda diets: list(select_diets(diets)))
]
Tip = Annotated[Text, Field(max_length=MAX_TIP_LENGTH), SINGLE_LINE]


class UpdateFactsRequest(Schema):
    """A field that is absent keeps its value. Null or an empty value clears it."""

    price_band: PriceBand | None = None
    hours: Hours | None = None
    """As in `RestaurantResponse`."""
    phone: Phone | None = None
    website: Website | None = None
    diets: Diets | None = None
    tip: Tip | None = None
    """Only the saver can write it."""


class RestaurantFacts(Schema):
    price_band: int | None = None
    """From 1, the cheapest, to 4."""
    hours: str | None = None
    """Monday to Sunday, then optionally public holidays, between semicolons.

    A day is `off`, `?` (unknown), `=` (as the previous one), or shifts in the city's time zone
    such as `1130-1400,1800-2600`.
    """
    phone: str | None = None
    website: str | None = None
    diets: list[Diet] | None = None
    tip: str | None = None
    """The saver's advice, which every member sees."""
