import re

import httpx

from tests.support.clients import PASSWORD

MAKE_MAIL_DUE = """
    WITH retries AS (UPDATE row_failures SET retry_at = now() WHERE retry_at IS NOT NULL)
    UPDATE queued_mails SET next_attempt_at = now()
"""


def read_link(mail):
    return httpx.URL(re.search(r"https://\S+", mail.get_body("plain").get_content())[0])


async def open_link(server, mail, method="GET"):
    link = read_link(mail)
    return await server.http.request(method, link.path, params=link.params)


async def submit_link_form(server, mail, **fields):
    link = read_link(mail)
    return await server.http.post(link.path, params=link.params, data={**link.params, **fields})


async def sign_up(server, email, **overrides):
    body = {"email": email, "password": PASSWORD, "displayName": "Mei", "language": "en"}
    return await server.http.post("/auth/signup", json={**body, **overrides})


async def request_mail(server, path, email):
    return await server.http.post(path, json={"email": email, "language": "en"})
