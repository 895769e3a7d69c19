"""Runs the nginx configuration of docs/deployment.md, with only its addresses and paths changed."""

import re
import shutil
import ssl
from pathlib import Path

import httpx
import pytest

from forkroll.core.rate_limits import MAILS_PER_CLIENT
from forkroll.photos.service import MAX_UPLOAD_BYTES
from harness.processes import ApiProcess, ManagedProcess, find_free_port
from harness.waiting import TIMEOUT_SECONDS, wait_for_port
from tests.support.certificates import create_certificate
from tests.support.clients import encode_image
from tests.support.server import create_email

GUIDE_PATH = Path(__file__).parents[4] / "docs/deployment.md"
MAIN_CONFIGURATION = """
    daemon off;
    master_process off;
    pid nginx.pid;
    events {}
    http {
        access_log default-access.log;
        client_body_temp_path body;
        proxy_temp_path proxy;
        fastcgi_temp_path fastcgi;
        scgi_temp_path scgi;
        uwsgi_temp_path uwsgi;
        include site.conf;
    }
"""

pytestmark = pytest.mark.skipif(shutil.which("nginx") is None, reason="nginx is not installed")


class Proxy(ManagedProcess):
    def __init__(self, directory, api_port):
        self.directory = directory
        self.port = find_free_port()
        certificate_path, key_path = create_certificate(directory)
        self.ssl_context = ssl.create_default_context(cafile=certificate_path)
        [site] = re.findall(r"```nginx\n(.*?)```", GUIDE_PATH.read_text(), re.DOTALL)
        for documented, replacement in {
            "listen 443": f"listen 127.0.0.1:{self.port}",
            "listen [::]:443 ssl;": "",
            "127.0.0.1:8000": f"127.0.0.1:{api_port}",
            "/etc/ssl/forkroll/fullchain.pem": certificate_path,
            "/etc/ssl/forkroll/privkey.pem": key_path,
            "/var/log/nginx": directory,
        }.items():
            assert documented in site
            site = site.replace(documented, str(replacement))
        (directory / "site.conf").write_text(site)
        (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
        command = ["nginx", "-p", str(directory), "-c", "nginx.conf", "-e", "default-error.log"]
        super().__init__(command, directory / "output.log")

    def create_client(self, local_address="127.0.0.1"):
        return httpx.AsyncClient(
            base_url=f"https://127.0.0.1:{self.port}",
            transport=httpx.AsyncHTTPTransport(self.ssl_context, local_address=local_address),
            timeout=TIMEOUT_SECONDS,
        )

    def read_logs(self):
        return "".join(path.read_text() for path in self.directory.glob("*.log"))


@pytest.fixture(scope="module")
async def proxy(settings, tmp_path_factory):
    limited_settings = settings.model_copy(update={"rate_limit_multiplier": 1})
    with (
        ApiProcess(limited_settings, tmp_path_factory.mktemp("api")) as api,
        Proxy(tmp_path_factory.mktemp("nginx"), api.port) as proxy,
    ):
        await api.wait_until_ready()
        await wait_for_port(proxy.port)
        yield proxy


async def request_reset_mails(proxy, local_address, count, headers=None):
    """Returns the status of the last request."""
    async with proxy.create_client(local_address) as client:
        for _ in range(count):
            body = {"email": create_email(), "language": "en"}
            response = await client.post("/auth/forgot-password", json=body, headers=headers)
    return response.status_code


async def test_each_client_has_its_own_rate_limit(proxy):
    assert await request_reset_mails(proxy, "127.0.0.2", MAILS_PER_CLIENT.max_count + 1) == 429

    assert await request_reset_mails(proxy, "127.0.0.3", 1) == 204


async def test_clients_own_forwarded_header_is_ignored(proxy):
    await request_reset_mails(proxy, "127.0.0.4", MAILS_PER_CLIENT.max_count)

    assert await request_reset_mails(proxy, "127.0.0.4", 1, {"X-Forwarded-For": "192.0.2.1"}) == 429


async def test_socket_is_upgraded(server, proxy, owner):
    connection = await server.open_connection(
        f"wss://127.0.0.1:{proxy.port}/socket",
        ssl=proxy.ssl_context,
        additional_headers=owner.headers,
    )

    assert "heartbeat" in await connection.recv()


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_UPLOAD_BYTES, 201), (MAX_UPLOAD_BYTES * 10, 413)]
)
async def test_api_decides_the_body_limit(proxy, group, member, byte_count, expected_status):
    files = {"file": ("photo.jpg", encode_image().ljust(byte_count), "image/jpeg")}

    async with proxy.create_client() as client:
        response = await client.post(f"{group.path}/photos", files=files, headers=member.headers)

    assert response.status_code == expected_status
    assert "nginx" not in response.text


async def test_logs_hold_no_url_even_when_the_api_is_down(tmp_path):
    with Proxy(tmp_path, api_port=find_free_port()) as proxy:
        await wait_for_port(proxy.port)
        async with proxy.create_client() as client:
            await client.get("/join/K7PM2XQ4?token=K7PM2XQ4", headers={"Referer": "/K7PM2XQ4"})

    assert " 502 " in proxy.read_logs()
    assert "K7PM2XQ4" not in proxy.read_logs()
