"""The API's client and Celery accept the same `rediss://` certificates."""

import pytest
from kombu.exceptions import OperationalError
from redis import RedisError

from forkroll.core.jobs import create_celery
from forkroll.core.redis import create_redis
from harness.processes import ManagedProcess, find_free_port
from harness.waiting import wait_for_port
from tests.support.certificates import create_certificate

UNVERIFIED_URLS = pytest.mark.parametrize(
    "url",
    ["rediss://127.0.0.1:{port}", "rediss://localhost:{port}?ssl_ca_certs={certificate_path}"],
    ids=["unknown issuer", "other host name"],
)


@pytest.fixture(scope="module")
async def build_settings(settings, tmp_path_factory):
    """Starts a Redis server whose self-signed certificate names 127.0.0.1."""
    directory = tmp_path_factory.mktemp("redis")
    certificate_path, key_path = create_certificate(directory)
    port = find_free_port()
    command = [
        *("redis-server", "--bind", "127.0.0.1", "--port", "0", "--save", ""),
        *("--tls-port", str(port), "--tls-auth-clients", "no"),
        *("--tls-cert-file", str(certificate_path), "--tls-key-file", str(key_path)),
    ]
    with ManagedProcess(command, directory / "redis.log"):
        await wait_for_port(port)
        yield lambda url: settings.model_copy(
            update={"redis_url": url.format(port=port, certificate_path=certificate_path)}
        )


def connect_to_broker(settings):
    with create_celery(settings).connection_for_write() as connection:
        return connection.ensure_connection(max_retries=0).connected


@UNVERIFIED_URLS
def test_celery_refuses_an_unverified_certificate(build_settings, url):
    with pytest.raises(OperationalError, match="certificate verify failed"):
        connect_to_broker(build_settings(url))


@UNVERIFIED_URLS
async def test_api_refuses_an_unverified_certificate(build_settings, url):
    with pytest.raises(RedisError, match="certificate verify failed"):
        await create_redis(build_settings(url)).client.ping()


def test_celery_accepts_a_private_certificate_authority(build_settings):
    url = "rediss://127.0.0.1:{port}?ssl_ca_certs={certificate_path}"

    assert connect_to_broker(build_settings(url))
