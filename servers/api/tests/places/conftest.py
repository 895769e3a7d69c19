import pytest

from forkroll.cities.models import City
from forkroll.places.records import PlaceRecord
from forkroll.places.store import store_places
from harness.cities import TOKYO_ID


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
