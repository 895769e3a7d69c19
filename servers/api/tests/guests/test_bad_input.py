"""No input to a guest route causes a 5xx response or a JSON body in the browser."""

import asyncio

import pytest
import schemathesis
from fastapi import FastAPI
from hypothesis import HealthCheck, given
from hypothesis import settings as hypothesis_settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error

from forkroll.guests import pages
from tests.support.guests import GuestBrowser, build_meal_path, share_meal
from tests.support.plans import create_plan


def list_operations():
    """The API's document leaves pages out, so this builds one from the same endpoints."""
    api = FastAPI()
    for route in pages.router.routes:
        api.add_api_route(route.path, route.endpoint, methods=route.methods - {"HEAD"})
    schema = schemathesis.openapi.from_dict(api.openapi())
    return [result.ok() for result in schema.get_all_operations()]


@pytest.mark.parametrize("has_real_token", [True, False])
@pytest.mark.parametrize("operation", list_operations(), ids=lambda operation: operation.label)
async def test_generated_request_gets_a_page(
    server, group, owner, option_ids, operation, has_real_token
):
    plan_path = await create_plan(group, owner)
    await group.post_poll(owner, option_ids, planId=plan_path.rpartition("/")[2])
    browser = GuestBrowser(server, await share_meal(owner, build_meal_path(plan_path)))
    await browser.open_page()

    @given(
        case=operation.as_strategy(GenerationMode.POSITIVE)
        | operation.as_strategy(GenerationMode.NEGATIVE)
    )
    @hypothesis_settings(max_examples=40, suppress_health_check=list(HealthCheck))
    def check_response(case):
        if has_real_token:
            case.path_parameters["token"] = browser.token
        response = case.call_and_validate(
            str(server.http.base_url), headers=browser.headers, checks=[not_a_server_error]
        )
        if has_real_token:
            assert response.headers["content-type"][0].startswith("text/")

    # The server needs this thread's event loop.
    await asyncio.to_thread(check_response)


@pytest.mark.parametrize("token", ["%00", "%ff", "a" * 2000])
async def test_malformed_token_is_an_unknown_link(server, token):
    assert "This link doesn't work" in await GuestBrowser(server, token).read_page()
