"""A restaurant as a guest sees it: public facts, and nothing that members wrote about it."""

import csv
from dataclasses import dataclass
from importlib.resources import files
from uuid import UUID

from babel.numbers import get_territory_currencies

from forkroll.cities.models import City
from forkroll.core.i18n import Language
from forkroll.restaurants.appearances import Appearance, get_appearance
from forkroll.restaurants.models import Restaurant

CUISINE_TABLE = files("forkroll.guests").joinpath("cuisines.csv").read_text(encoding="utf-8")
CUISINES_BY_KEY = {row["key"]: row for row in csv.DictReader(CUISINE_TABLE.splitlines())}
SYMBOLS_BY_CURRENCY = {
    "CNY": "¥",
    "EUR": "€",
    "GBP": "£",
    "ILS": "₪",
    "INR": "₹",
    "JPY": "¥",
    "KRW": "₩",
    "PHP": "₱",
    "THB": "฿",
    "TRY": "₺",
    "VND": "₫",
}


@dataclass(frozen=True)
class PlaceView:
    id: UUID
    name: str
    appearance: Appearance
    details: str
    """The cuisine, area and price band."""
    address: str | None
    is_ruled_out: bool


def format_price_band(price_band: int | None, country_code: str) -> str:
    currency = next(iter(get_territory_currencies(country_code)), "")
    return SYMBOLS_BY_CURRENCY.get(currency, "$") * (price_band or 0)


def build_place_view(
    restaurant: Restaurant, city: City, language: Language, *, is_ruled_out: bool = False
) -> PlaceView:
    keys = [restaurant.cuisine or "", *restaurant.tags]
    cuisine = next((CUISINES_BY_KEY[key] for key in keys if key in CUISINES_BY_KEY), {})
    area = (restaurant.area_en if language is Language.EN else None) or restaurant.area
    price = format_price_band(restaurant.price_band, city.country_code)
    return PlaceView(
        id=restaurant.id,
        name=restaurant.full_name,
        appearance=get_appearance(restaurant.cuisine, restaurant.tags),
        details=" · ".join(filter(None, [cuisine.get(language), area, price])),
        address=restaurant.address,
        is_ruled_out=is_ruled_out,
    )
