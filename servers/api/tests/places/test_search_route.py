import logging

import pytest

from forkroll.core.logs import create_log_formatter
from tests.support.clients import fetch_status

pytestmark = pytest.mark.usefixtures("use_real_catalog")


@pytest.fixture
def search_from(server, group, member):
    def search_from(position):
        headers = {**member.headers, "Coarse-Position": position}
        return server.http.get(f"{group.path}/places?query=moss", headers=headers)

    return search_from


@pytest.mark.parametrize("position", ["35.66,139.7", "-33.87,-70", "0,180"])
async def test_coarse_position_is_accepted(search_from, position):
    assert await fetch_status(search_from(position)) == 200


@pytest.mark.parametrize("position", ["35.661,139.701", "95,139", "35,190", "nan,nan", "35"])
async def test_precise_or_invalid_position_is_refused(search_from, position):
    assert await fetch_status(search_from(position)) == 422


async def test_position_is_not_logged(search_from, caplog):
    caplog.set_level(logging.INFO, logger="forkroll")
    caplog.handler.setFormatter(create_log_formatter())
    await search_from("35.66,139.77")
    assert "search_places" in caplog.text
    assert "139.77" not in caplog.text
