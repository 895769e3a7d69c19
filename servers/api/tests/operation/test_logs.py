import json
import logging

import httpx
import pytest
import sentry_sdk
from sentry_sdk.transport import Transport

from forkroll.chat import service as chat_service
from forkroll.core.crash_reports import configure_crash_reports
from forkroll.core.logs import create_log_formatter
from harness.waiting import TIMEOUT_SECONDS, wait_until
from tests.support.clients import PASSWORD, create_id, fetch_error, fetch_response, fetch_status


class RecordingTransport(Transport):
    def __init__(self):
        super().__init__()
        self.events = []

    def capture_envelope(self, envelope):
        self.events.extend(item.payload.json for item in envelope.items)


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, logger="forkroll")
    caplog.handler.setFormatter(create_log_formatter())
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


@pytest.fixture
def crash_reports():
    configure_crash_reports("http://key@127.0.0.1:9/1")
    transport = sentry_sdk.get_client().transport = RecordingTransport()
    yield transport.events
    sentry_sdk.get_global_scope().set_client(None)


@pytest.fixture
def cause_crash(server, group, member, monkeypatch, caplog):
    """Sends a message whose handling raises an exception that quotes the text."""

    def raise_with_text(text):
        raise ValueError(text)

    async def has_logged_error():
        return any(record.exc_info for record in caplog.records)

    async def cause_crash(text):
        monkeypatch.setattr(chat_service, "contains_map_link", raise_with_text)
        # The server closes this connection after the crash, so it is not the shared one.
        async with httpx.AsyncClient(
            base_url=server.http.base_url, timeout=TIMEOUT_SECONDS, trust_env=False
        ) as http:
            body = {"text": text, "clientMessageId": create_id()}
            response = await http.post(f"{group.path}/messages", json=body, headers=member.headers)
        await wait_until(has_logged_error)
        return response

    return cause_crash


async def test_request_is_logged_with_its_id(owner, read_log):
    request_id = (await owner.get("/groups")).headers["X-Request-ID"]

    [entry] = [entry for entry in read_log() if entry.get("request_id") == request_id]

    assert (entry["fields"]["route"], entry["fields"]["status"]) == ("list_groups", 200)


async def test_logs_hold_no_private_input(server, group, member, read_log):
    secret = create_id()
    await server.log_in(member.email)
    await fetch_response(server.http.get("/auth/verify", params={"token": secret}))
    await fetch_response(member.get(f"/invites/{secret}"))
    await member.post("/cities/nearest", lat=35.654321, lng=139.7)
    await group.save_restaurant(member, "Koharu", note=secret)
    await group.send_text(member, secret)

    log = json.dumps(read_log())

    assert "send_text" in log
    private_values = [secret, member.email, member.access_token, PASSWORD, "35.654321"]
    assert [value for value in private_values if value in log] == []


async def test_crash_gets_a_json_error(cause_crash):
    assert await fetch_error(cause_crash("Ramen?")) == (500, "internal_error")


async def test_crash_log_has_the_stack_without_the_message(cause_crash, read_log):
    secret = create_id()
    await cause_crash(secret)

    [entry] = [entry for entry in read_log() if "exception" in entry]

    assert "raise_with_text" in entry["exception"]["stack"][-1]
    assert secret not in json.dumps(entry)


async def test_crash_report_holds_no_private_input(member, cause_crash, crash_reports):
    secret = create_id()
    await cause_crash(secret)

    [report] = crash_reports

    assert report["exception"]["values"][-1]["type"] == "ValueError"
    assert [value for value in (secret, member.access_token) if value in repr(report)] == []


async def test_refused_request_is_not_reported(group, non_member, crash_reports):
    assert await fetch_status(group.post_text(non_member)) == 404
    assert crash_reports == []


def test_crash_reports_are_off_without_a_dsn():
    configure_crash_reports(None)

    assert not sentry_sdk.get_client().is_active()
