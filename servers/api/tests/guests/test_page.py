import logging
from datetime import UTC, datetime

import pytest
from icalendar import Calendar

from forkroll.cities.models import City
from forkroll.guests.directions import build_map_urls
from forkroll.guests.place_views import CUISINES_BY_KEY
from forkroll.places.cuisines import KEYS_BY_LABEL
from forkroll.restaurants.models import Restaurant
from tests.support.guests import GuestBrowser, list_guests, read_preview_tags, share_meal
from tests.support.plans import set_start_time

# 19:30 on a Friday in Tokyo.
FRIDAY_EVENING = datetime(2100, 1, 15, 10, 30, tzinfo=UTC).isoformat()


@pytest.mark.parametrize(
    ("language", "heading"),
    [
        ("fr,en;q=0.5", "Kenji invites you Friday dinner Fri, Jan 15, 7:30 PM, Tokyo time"),
        ("zh-CN", "Kenji 邀请你 星期五的晚餐 1月15日周五 19:30（东京时间）"),
        ("ja", "Kenjiさんからのお誘い 金曜日のディナー 1月15日(金) 19:30（東京時間）"),
    ],
)
async def test_page_is_in_the_visitor_language(server, group, browser, language, heading):
    await set_start_time(server, group, FRIDAY_EVENING)

    assert heading in await GuestBrowser(server, browser.token, language).read_page()


async def test_preview_tags_describe_the_plan(server, group, browser):
    await set_start_time(server, group, FRIDAY_EVENING)

    tags = read_preview_tags(await browser.open_page())

    assert tags["title"] == "Kenji invites you: Friday dinner"
    assert tags["description"].endswith("Tokyo time · Forno Piccolo")


async def test_preview_image_is_served(server, browser):
    image_url = read_preview_tags(await browser.open_page())["image"]

    image = await server.http.get(image_url.removeprefix(server.settings.public_url))

    assert image.content.startswith(b"\x89PNG")


async def test_crawler_gets_the_sharer_language(server, owner, meal_path):
    token = await share_meal(owner, meal_path, language="ja")

    assert "お誘い" in read_preview_tags(await server.http.get(f"/meal/{token}"))["title"]


async def test_get_request_changes_nothing(browser, group, owner, meal_path):
    revision = (await group.find_card(owner))["revision"]
    await browser.open_page()

    await browser.request("GET", f"/guest/{browser.token}?name=Tom&status=going")

    assert (await group.find_card(owner))["revision"] == revision
    assert await list_guests(owner, meal_path) == []


@pytest.mark.parametrize("path", ["/meal/{}", "/guest/{}/calendar.ics"])
async def test_nothing_else_of_the_group_is_shown(server, browser, group, member, restaurant, path):
    restaurant_path = group.build_restaurant_path(restaurant)
    await member.put(f"{restaurant_path}/note", text="private note")
    await member.put(f"{restaurant_path}/review", rating=2, comment="private review")
    await member.patch(f"{restaurant_path}/facts", tip="private tip")
    await group.send_text(member, "private message")
    await GuestBrowser(server, browser.token).submit_answer(name="Priya")

    page = await browser.request("GET", path.format(browser.token))

    assert "Forno Piccolo" in page.text
    hidden_texts = ["private", "Mei", "Priya", "Ramen Club", group.id, member.id]
    assert [text for text in hidden_texts if text in page.text] == []


async def test_names_stay_text(browser, member):
    await member.patch("/account", displayName='"><i>{0}')
    await browser.submit_answer(name='"><i>{name}')

    assert "<i>" not in (await browser.open_page()).text
    text = await browser.read_page()
    assert '"><i>{0} invites you' in text
    assert 'going, "><i>{name}.' in text


@pytest.mark.parametrize("path", ["/meal/{}", "/guest/{}/calendar.ics"])
async def test_token_is_neither_cached_nor_forwarded(browser, path):
    headers = (await browser.request("GET", path.format(browser.token))).headers

    assert (headers["Cache-Control"], headers["Referrer-Policy"]) == ("no-store", "no-referrer")


async def test_cookie_is_hidden_from_scripts_and_other_sites(browser):
    attributes = (await browser.open_page()).headers["Set-Cookie"].split("; ")

    assert {"HttpOnly", "Secure", "SameSite=lax"} <= set(attributes)


async def test_logs_hold_no_token(browser, member, caplog):
    caplog.set_level(logging.INFO, logger="forkroll")
    await browser.submit_answer()
    await member.get(f"/guest-links/{browser.token}")

    log = repr([vars(record) for record in caplog.records if record.name.startswith("forkroll")])

    assert "submit_guest_answer" in log
    assert browser.token not in log


async def test_calendar_has_the_start_time(server, group, browser):
    await set_start_time(server, group, FRIDAY_EVENING)

    response = await browser.request("GET", f"/guest/{browser.token}/calendar.ics")

    [event] = Calendar.from_ical(response.content).events
    assert event.start.isoformat() == FRIDAY_EVENING


def test_directions_in_mainland_china_use_its_datum():
    restaurant = Restaurant(name="南翔", lat=31.177428, lng=121.527211)

    urls = build_map_urls(restaurant, City(country_code="CN"))

    assert "position=121.5315" in urls["amap"]


@pytest.mark.parametrize(
    ("country_code", "lat", "lng", "expected"),
    [("CN", 22.28, 114.16, "ll=22.280000%2C114.160000"), ("HK", 22.56, 114.06, "ll=22.557")],
    ids=["Hong Kong pin of a Shenzhen group", "Shenzhen pin of a Hong Kong group"],
)
def test_datum_of_directions_follows_the_pin(country_code, lat, lng, expected):
    restaurant = Restaurant(name="南翔", lat=lat, lng=lng)

    urls = build_map_urls(restaurant, City(country_code=country_code))

    assert expected in urls["apple"]


def test_directions_without_a_pin_search_by_name():
    urls = build_map_urls(Restaurant(name="A&B"), City(name_en="Tokyo", name_zh="东京"))

    assert urls["google"].endswith("query=A%26B%2C%20Tokyo")


def test_every_cuisine_has_labels():
    unlabelled_keys = {"restaurant", "halal", "kosher", "gluten_free"}

    assert set(CUISINES_BY_KEY) == set(KEYS_BY_LABEL.values()) - unlabelled_keys
