"""No sequence of requests tells a stranger whether an address has an account."""

import pytest

from forkroll.accounts.passwords import PASSWORD_CONTEXT
from tests.support.clients import fetch_error, fetch_response, read_json
from tests.support.mail import sign_up
from tests.support.server import create_email

CHOSEN_PASSWORD = "a stranger's password"


@pytest.fixture
async def emails(server, owner):
    """A registered and an unregistered address, each of which a stranger has signed up with."""
    emails = [owner.email, create_email()]
    for email in emails:
        await sign_up(server, email, password=CHOSEN_PASSWORD)
    return emails


@pytest.mark.parametrize(
    ("password", "expected_error"),
    [(CHOSEN_PASSWORD, (403, "email_not_verified")), ("a guess", (401, "invalid_credentials"))],
)
async def test_login_after_a_sign_up_gets_the_same_answer(server, emails, password, expected_error):
    errors = [await fetch_error(server.log_in(email, password)) for email in emails]

    assert errors == [expected_error] * 2


async def test_second_sign_up_replaces_the_first_alike(server, emails):
    for email in emails:
        await sign_up(server, email, password="the second password")

    errors = [await fetch_error(server.log_in(email, CHOSEN_PASSWORD)) for email in emails]

    assert errors == [(401, "invalid_credentials")] * 2


@pytest.mark.parametrize("password", [CHOSEN_PASSWORD, "a guess"])
async def test_refused_login_computes_as_many_hashes(server, emails, password, monkeypatch):
    verify = PASSWORD_CONTEXT.verify
    hash_counts = []

    def count_hash(secret, password_hash):
        hash_counts[-1] += 1
        return password_hash is not None and verify(secret, password_hash)

    monkeypatch.setattr(PASSWORD_CONTEXT, "verify", count_hash)
    for email in [*emails, create_email()]:
        hash_counts.append(0)
        await fetch_response(server.log_in(email, password))

    assert len(set(hash_counts)) == 1


async def test_real_password_still_signs_in(server, owner, emails):
    assert read_json(await server.log_in(owner.email))["user"]["id"] == owner.id
