import pytest
from fastapi.requests import HTTPConnection

from forkroll.core.injection import get_client_address


async def read_address(host):
    return await get_client_address(HTTPConnection({"type": "http", "client": (host, 0)}))


@pytest.mark.parametrize(
    ("first_host", "second_host", "is_same_client"),
    [
        ("2001:db8:0:1::1", "2001:db8:0:1:ffff::2", True),
        ("2001:db8:0:1::1", "2001:db8:0:2::1", False),
        ("::ffff:192.0.2.1", "192.0.2.1", True),
        ("::ffff:192.0.2.1", "::ffff:192.0.2.2", False),
    ],
)
async def test_ipv6_client_is_identified_by_its_network(first_host, second_host, is_same_client):
    addresses = [await read_address(first_host), await read_address(second_host)]

    assert (addresses[0] == addresses[1]) is is_same_client
