from itertools import chain
from random import Random

import blurhash

from dev.seed.catalog import load_places_by_city

PLACE_COUNT = 500
MAX_COMPRESSED_BYTES = 60_000


def build_row(random, places):
    """Recombines the sample places, so that no row repeats another."""
    first, second, third = random.sample(places, 3)
    return {
        "place": {
            "name": f"{first.name} {second.area} {random.randrange(1000)}",
            "address": f"{third.address} {random.randrange(100)}-{random.randrange(100)}",
            "area": second.area,
            "cuisine": first.cuisines[0],
            "lat": round(35.6 + random.random() / 10, 6),
            "lng": round(139.7 + random.random() / 10, 6),
        }
    }


def create_blurhash(random):
    pixels = [[list(random.randbytes(3)) for _ in range(4)] for _ in range(4)]
    return blurhash.encode(pixels, 3, 3)


async def test_list_of_500_places_with_covers_is_under_60_kilobytes(server, group, owner):
    random, places = Random(1), list(chain(*load_places_by_city().values()))
    await group.import_rows(owner, [build_row(random, places) for _ in range(PLACE_COUNT)])
    await server.execute_sql(
        "INSERT INTO photos (key, group_id, restaurant_id, width, height, blurhash) "
        "SELECT gen_random_uuid(), group_id, id, 4, 3, "
        "(CAST(:hashes AS text[]))[row_number() OVER ()] FROM restaurants WHERE group_id = :id",
        id=group.id,
        hashes=[create_blurhash(random) for _ in range(PLACE_COUNT)],
    )

    response = await owner.get(f"{group.path}/restaurants")

    assert len([item["cover"]["blurhash"] for item in response.json()]) == PLACE_COUNT
    assert response.num_bytes_downloaded < MAX_COMPRESSED_BYTES
