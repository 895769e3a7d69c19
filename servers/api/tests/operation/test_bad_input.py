"""No input causes a 5xx response or a response outside the OpenAPI document."""

import asyncio
import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from forkroll.app import MAX_BODY_BYTES, create_api
from harness.cities import TOKYO_ID
from tests.support.clients import create_id, fetch_response, fetch_status, read_error, read_json

SCHEMA = schemathesis.openapi.from_dict(create_api().openapi())
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# Routes that take free text, with the field that receives it.
TEXT_FIELDS = [
    ("POST", "/auth/signup", "displayName"),
    ("POST", "/auth/signup", "password"),
    ("POST", "/auth/login", "email"),
    ("PUT", "/device", "locale"),
    ("PATCH", "{group}", "name"),
    ("POST", "{group}/messages", "text"),
    ("POST", "{group}/join-request", "inviteCode"),
    ("POST", "{group}/places/resolve-link", "text"),
    ("POST", "{group}/polls", "title"),
    ("PATCH", "{restaurant}", "address"),
    ("PUT", "{restaurant}/note", "text"),
    ("PUT", "{restaurant}/review", "comment"),
]


@pytest.fixture
async def known_ids(group, owner, member, non_member):
    restaurant_ids = await group.save_restaurants(owner, 2)
    poll_id = read_json(await group.post_poll(owner, restaurant_ids))["pollId"]
    return {
        "groupId": group.id,
        "cityId": TOKYO_ID,
        "userId": member.id,
        "requestId": (await group.request_to_join(non_member)).rpartition("/")[2],
        "restaurantId": restaurant_ids[0],
        "messageId": (await group.send_text(owner))["id"],
        "pollId": poll_id,
        "mealId": poll_id,
    }


@pytest.mark.usefixtures("use_real_catalog")
@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_gets_a_documented_response(server, owner, known_ids, operation):
    @given(
        case=operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    @hypothesis_settings(max_examples=25, suppress_health_check=list(HealthCheck))
    def check_response(case):
        # Real ids take the request past the access checks, to the code under test.
        for parameters in (case.path_parameters, case.query):
            parameters.update({name: known_ids[name] for name in parameters if name in known_ids})
        case.call_and_validate(str(server.http.base_url), headers=owner.headers, checks=CHECKS)

    # The server needs this thread's event loop.
    await asyncio.to_thread(check_response)


async def send_raw_json(user, method, path, content):
    headers = {**user.headers, "Content-Type": "application/json"}
    return await fetch_response(
        user.server.http.request(method, path, content=content, headers=headers)
    )


@pytest.mark.parametrize("text", ["before\x00after", "before\ud800after"], ids=["NUL", "surrogate"])
@pytest.mark.parametrize(("method", "path", "field"), TEXT_FIELDS)
async def test_unstorable_text_is_refused(group, owner, restaurant, method, path, field, text):
    path = path.format(group=group.path, restaurant=group.build_restaurant_path(restaurant))

    response = await send_raw_json(owner, method, path, json.dumps({field: text}))

    assert field in [error["field"] for error in response.json()["fields"]]


@pytest.mark.parametrize("path", ["/cities", "/group-search", "/invites/a%00b"])
async def test_nul_in_a_url_is_refused(owner, path):
    response = await fetch_response(owner.get(path, query="a\x00b", cityId=TOKYO_ID))

    assert read_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    "content",
    ["[" * 50_000, '{"a":' * 10_000, b"\xff\xfe\x00", '{"text": NaN}', "9" * 10_000, ""],
    ids=["nested arrays", "nested objects", "not UTF-8", "NaN", "huge number", "empty"],
)
async def test_malformed_body_is_refused(group, owner, content):
    response = await send_raw_json(owner, "POST", f"{group.path}/messages", content)

    assert (response.is_client_error, response.json()["code"]) == (True, "invalid_request")


@pytest.mark.parametrize("number", ["NaN", "Infinity", "1e999"])
async def test_coordinate_must_be_finite(owner, number):
    response = await fetch_response(
        send_raw_json(owner, "POST", "/cities/nearest", f'{{"lat": {number}, "lng": 0}}')
    )

    assert read_error(response) == (422, "invalid_request")


async def test_oversized_body_is_refused(group, owner):
    assert await fetch_status(group.post_text(owner, "x" * MAX_BODY_BYTES, create_id())) == 413
