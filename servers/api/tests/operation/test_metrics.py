"""`forkroll serve` as an operator runs it, with one process and with several."""

import os
import signal
from datetime import timedelta

import httpx
import pytest
from prometheus_client.parser import text_string_to_metric_families
from websockets.exceptions import ConnectionClosed

from forkroll.core.jobs import Job
from harness.processes import ApiProcess, find_free_port
from harness.waiting import TIMEOUT_SECONDS, wait_until

AGE_METRIC = "forkroll_oldest_due_age_seconds"


class MonitoredApi(ApiProcess):
    def __init__(self, settings, log_directory, worker_count):
        self.metrics_port = find_free_port()
        options = (f"--workers={worker_count}", f"--metrics-port={self.metrics_port}")
        super().__init__(settings, log_directory, *options)

    async def fetch_metrics(self):
        return (await send_get(f"http://127.0.0.1:{self.metrics_port}/metrics")).text

    async def fetch_value(self, name, **labels):
        families = text_string_to_metric_families(await self.fetch_metrics())
        samples = [sample for family in families for sample in family.samples]
        return sum(s.value for s in samples if (s.name, s.labels) == (name, labels))

    async def wait_for_value(self, expected_value, name, **labels):
        async def has_value():
            return await self.fetch_value(name, **labels) == expected_value

        await wait_until(has_value, interval_seconds=0.1)


async def send_get(url):
    """Each call opens a new connection, which any worker can accept."""
    async with httpx.AsyncClient(trust_env=False, timeout=TIMEOUT_SECONDS) as http:
        return await http.get(url)


async def connect_socket(server, api, user):
    async def is_connected():
        """A worker that is still starting closes the socket."""
        connection = await server.open_connection(api.socket_url, additional_headers=user.headers)
        try:
            return bool(await connection.recv())
        except ConnectionClosed:
            return False

    await wait_until(is_connected)


@pytest.fixture(scope="module", params=[1, 2], ids=["one worker", "two workers"])
async def api(request, settings, tmp_path_factory):
    with MonitoredApi(settings, tmp_path_factory.mktemp("logs"), request.param) as api:
        await api.wait_until_ready()
        yield api


async def test_api_port_serves_no_metrics(api):
    assert (await send_get(f"{api.url}/metrics")).status_code == 404


async def test_requests_of_every_worker_are_counted(api):
    for _ in range(10):
        await send_get(f"{api.url}/health/live")

    await api.wait_for_value(10, "forkroll_requests_total", route="check_liveness", status="204")

    name = "forkroll_request_duration_seconds_count"
    assert await api.fetch_value(name, route="check_liveness") == 10


async def test_metrics_hold_no_part_of_a_url(api):
    for path in ("/join/K7PM2XQ4", "/K7PM2XQ4"):
        await send_get(api.url + path)

    assert "K7PM2XQ4" not in await api.fetch_metrics()


async def test_open_sockets_are_counted(server, api, owner):
    for _ in range(3):
        await connect_socket(server, api, owner)
    await api.wait_for_value(3, "forkroll_open_sockets")

    await server.close_sockets()

    await api.wait_for_value(0, "forkroll_open_sockets")


@pytest.mark.parametrize(
    ("queue", "table", "job"),
    [
        ("mail", "queued_mails", Job.DELIVER_MAIL),
        ("notification", "queued_notifications", Job.DELIVER_NOTIFICATIONS),
    ],
)
async def test_age_of_the_oldest_due_row_is_reported(server, api, group, owner, queue, table, job):
    await owner.post("/auth/forgot-password", email=owner.email, language="en")
    await server.execute_sql(
        f"UPDATE {table} SET created_at = created_at - :age", age=timedelta(hours=1)
    )
    assert await api.fetch_value(AGE_METRIC, queue=queue) >= 3600

    await server.run_job(job)

    assert await api.fetch_value(AGE_METRIC, queue=queue) == 0


async def test_killed_worker_is_replaced_and_its_sockets_are_not_counted(server, owner, tmp_path):
    with MonitoredApi(server.settings, tmp_path, worker_count=2) as api:
        await api.wait_until_ready()
        await connect_socket(server, api, owner)

        for process_id in api.list_child_ids():
            os.kill(process_id, signal.SIGKILL)
        await api.wait_until_ready()

        await api.wait_for_value(0, "forkroll_open_sockets")
