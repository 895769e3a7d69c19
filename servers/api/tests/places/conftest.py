import pytest

from forkroll.cities.models import City
from forkroll.places.catalog import CatalogPlaceProvider
from forkroll.places.records import PlaceRecord
from forkroll.places.store import store_places
from harness.cities import TOKYO_ID

PROVIDER = CatalogPlaceProvider()


@pytest.fixture
async def tokyo(session):
    return await session.get_one(City, TOKYO_ID)


@pytest.fixture
def add_places(session):
    """Stores `osm:node/1`, `osm:node/2` and so on, by default in Shibuya, until the rollback."""

    async def add_places(*places):
        records = [
            PlaceRecord(**{"place_id": f"osm:node/{number}", "lat": 35.66, "lng": 139.7, **fields})
            for number, fields in enumerate(places, start=1)
        ]
        return await session.run_sync(store_places, records)

    return add_places


@pytest.fixture
def search_places(session, tokyo):
    async def search_places(query, city=tokyo, **options):
        return await PROVIDER.search_places(session, query, city, **options)

    return search_places


@pytest.fixture
def search_names(search_places):
    async def search_names(query, **options):
        return [place.name for place in (await search_places(query, **options)).places]

    return search_names
