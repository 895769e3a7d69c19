import pytest

from evaluation.links import create_redirect_client
from forkroll.places.links.resolver import resolve_link


@pytest.fixture
def resolve_text():
    async def resolve_text(text, *locations):
        async with create_redirect_client(locations) as client:
            return await resolve_link(text, client)

    return resolve_text
