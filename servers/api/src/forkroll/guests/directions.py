"""Links that show a restaurant in a maps app, or on its website without the app."""

from urllib.parse import quote, urlencode

from forkroll.cities.models import City
from forkroll.places.links.datums import convert_wgs84_to_gcj02
from forkroll.places.links.model import Coordinate
from forkroll.places.links.regions import find_region
from forkroll.restaurants.models import Restaurant


def build_url(base_url: str, **parameters: str) -> str:
    return f"{base_url}?{urlencode(parameters, quote_via=quote)}"


def build_map_urls(restaurant: Restaurant, city: City) -> dict[str, str]:
    """Returns the URLs by app. In mainland China, Google is blocked and maps use GCJ-02."""
    name = restaurant.full_name
    if restaurant.lat is None or restaurant.lng is None:
        is_mainland = city.country_code == "CN"
        query = f"{name}, {restaurant.address or city.name_en}"
        apple_url = build_url("https://maps.apple.com/", q=query)
        amap_url = build_url("https://uri.amap.com/search", keyword=name, city=city.name_zh)
    else:
        coordinate = Coordinate(restaurant.lat, restaurant.lng)
        is_mainland = find_region(coordinate) == "mainland"
        lat, lng = convert_wgs84_to_gcj02(coordinate) if is_mainland else coordinate
        query = f"{lat:.6f},{lng:.6f}"
        apple_url = build_url("https://maps.apple.com/", ll=query, q=name)
        position = f"{lng:.6f},{lat:.6f}"
        amap_url = build_url("https://uri.amap.com/marker", position=position, name=name)
    if is_mainland:
        return {"amap": amap_url, "apple": apple_url}
    google_url = build_url("https://www.google.com/maps/search/", api="1", query=query)
    return {"google": google_url, "apple": apple_url}
