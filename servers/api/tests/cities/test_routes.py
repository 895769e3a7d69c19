import pytest

from harness.cities import TOKYO_ID
from tests.support.clients import fetch_status, read_json


async def test_search_gives_the_city_in_three_languages(owner):
    city = (await owner.fetch_json("/cities", query="東京"))[0]
    assert (city["id"], city["nameEn"], city["nameZh"], city["nameJa"]) == (
        TOKYO_ID,
        "Tokyo",
        "东京",
        "東京",
    )


async def test_nearest_city_can_hold_a_group(owner):
    city = read_json(await owner.post("/cities/nearest", lat=40.6782, lng=-73.9442))
    group = read_json(await owner.post_group(cityId=city["id"]))
    assert group["city"]["nameEn"] == "New York"


async def test_latitude_out_of_range_is_refused(owner):
    assert await fetch_status(owner.post("/cities/nearest", lat=139.7, lng=35.6)) == 422


@pytest.mark.parametrize(("method", "path"), [("GET", "/cities"), ("POST", "/cities/nearest")])
async def test_routes_require_sign_in(server, method, path):
    assert await fetch_status(server.http.request(method, path)) == 401


async def test_group_has_the_time_zone_of_its_city(owner):
    assert read_json(await owner.post_group())["city"]["timeZone"] == "Asia/Tokyo"
