"""Mail goes to exactly the address that was entered."""

from email.message import EmailMessage

import pytest
from hypothesis import assume, given
from hypothesis import strategies as st
from pydantic import TypeAdapter, ValidationError

from forkroll.accounts.schemas import Email
from forkroll.core.jobs import Job
from tests.support.clients import fetch_response
from tests.support.mail import sign_up
from tests.support.server import create_email

ENCODED_ADDRESSES = ["=?utf-8?q?=0a?=@example.com", "=?utf-8?q?other?=@example.com"]
LOCAL_PARTS = st.lists(
    st.sampled_from(["=?utf-8?q?", "=?utf-8?b?", "＝？", "?=", "=0a", "YQ==", *"a.+=?'%!/"]),
    min_size=1,
    max_size=5,
).map("".join)


@pytest.mark.parametrize("email", [*ENCODED_ADDRESSES, "＝？utf-8?q?other?=@example.com"])
async def test_address_with_an_encoded_word_is_refused(server, email):
    response = await fetch_response(sign_up(server, email))

    assert response.status_code == 422
    assert response.json()["fields"] == [{"field": "email", "code": "invalid_email"}]


@given(LOCAL_PARTS)
def test_accepted_address_is_unchanged_in_a_header(local_part):
    try:
        email = TypeAdapter(Email).validate_python(f"{local_part}@example.com")
    except ValidationError:
        assume(False)
    message = EmailMessage()

    message["To"] = email

    assert [address.addr_spec for address in message["To"].addresses] == [email]


@pytest.mark.parametrize("stored_email", ENCODED_ADDRESSES)
async def test_address_stored_by_an_earlier_release_gets_no_mail(server, stored_email):
    await server.run_job(Job.DELIVER_MAIL)
    email = create_email()
    await sign_up(server, email)
    await server.execute_sql(
        "UPDATE users SET email = :new WHERE email = :old", new=stored_email, old=email
    )
    sent_count = len(server.dependencies.mailer.messages)

    await server.run_job(Job.DELIVER_MAIL)

    assert len(server.dependencies.mailer.messages) == sent_count
