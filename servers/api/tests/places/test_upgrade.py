"""Data that the first release stored, after the migrations."""

import psycopg
import pytest

from dev.database import create_scratch_database
from evaluation.catalog import open_session
from forkroll.cities.models import City
from forkroll.migrations import upgrade_database
from forkroll.places.catalog import CatalogPlaceProvider
from harness.cities import TOKYO_ID

# What the first release computed for the place below.
SIGNATURE = 1730649171331915780
RELEASED_ROWS = f"""
    INSERT INTO users (id, email, password_hash, is_verified, display_name, language,
        notify_activity, notify_requests, notify_messages, auto_city)
    VALUES (gen_random_uuid(), 'mei@example.com', '', true, 'Mei', 'system',
        true, true, true, true);

    INSERT INTO groups (id, name, search_name, city_id, owner_id, invite_code, is_searchable)
    SELECT gen_random_uuid(), 'Lunch', 'lunch', '{TOKYO_ID}', id, 'K7PM2XQ4', true FROM users;

    INSERT INTO restaurants
        (id, group_id, city_id, name, search_name, place_id, link_id, tags)
    SELECT gen_random_uuid(), id, city_id, saved.name, saved.name, place_id, link_id, '{{}}'
    FROM groups, (VALUES
        ('feature id', 'link:google:0x6018:0xff', 'google:0x6018:0xff'),
        ('catalog', 'osm:node/1', 'google:0x6018:0xffffffffffffffff'),
        ('saved as cid', 'link:google:16', 'google:16'),
        ('saved again', 'link:google:0x6018:0x10', 'google:0x6018:0x10')
    ) AS saved (name, place_id, link_id);

    INSERT INTO places (row_id, place_id, city_id, name, area, lat, lng, search_names, search_text)
    VALUES (1, 'osm:node/1', '{TOKYO_ID}', 'Moss', '道玄坂', 35.66, 139.7, '{{moss}}',
        'moss 道玄坂 #cafe#');

    INSERT INTO place_terms (city_id, place_row_id, signature, term)
    VALUES ('{TOKYO_ID}', 1, {SIGNATURE}, unnest(ARRAY['^moss', 'moss', '道玄坂', '#cafe#']));
"""


@pytest.fixture(scope="module")
def upgraded_settings():
    with create_scratch_database(revision="0003") as settings:
        with psycopg.connect(settings.database_url) as connection:
            connection.execute(RELEASED_ROWS)
        upgrade_database(settings.database_url)
        yield settings


@pytest.mark.parametrize(
    ("name", "expected_ids"),
    [
        ("feature id", ("link:google:255", "google:255")),
        ("catalog", ("osm:node/1", f"google:{2**64 - 1}")),
        ("saved again", ("link:google:0x6018:0x10", "google:16")),
    ],
)
def test_feature_id_becomes_the_cid(upgraded_settings, name, expected_ids):
    with psycopg.connect(upgraded_settings.database_url) as connection:
        rows = connection.execute(
            "SELECT place_id, link_id FROM restaurants WHERE name = %s", [name]
        )
        assert rows.fetchone() == expected_ids


@pytest.mark.parametrize("query", ["moss", "mosz", "moss 道玄坂", "cafe", "Brasserie Moss Shibuya"])
async def test_released_catalog_is_searched(upgraded_settings, query):
    async with open_session(upgraded_settings) as session:
        tokyo = await session.get_one(City, TOKYO_ID)
        response = await CatalogPlaceProvider().search_places(session, query, tokyo)
    assert [(place.name, place.area_en) for place in response.places] == [("Moss", "Dogenzaka")]
