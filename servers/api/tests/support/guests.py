import re
from html import unescape
from http.cookies import SimpleCookie

from tests.support.clients import fetch_response, read_json


def build_meal_path(plan_or_poll_path):
    return re.sub("/(plans|polls)/", "/meals/", plan_or_poll_path)


async def share_meal(user, meal_path, **body):
    """Returns the token of the user's link."""
    return read_json(await user.put(f"{meal_path}/guest-link", **body))["url"].rpartition("/")[2]


async def list_guests(user, meal_path):
    return (await user.fetch_json(f"{meal_path}/guests"))["guests"]


async def add_guest(user, meal_path):
    """Returns the id of a new guest who is going."""
    await GuestBrowser(user.server, await share_meal(user, meal_path)).submit_answer()
    return (await list_guests(user, meal_path))[-1]["id"]


def read_preview_tags(page):
    tags = re.findall(r'<meta property="og:(\w+)" content="([^"]*)"', page.text)
    return {name: unescape(content) for name, content in tags}


def read_text(page):
    """Returns the visible text of `page`."""
    body = page.text.partition("<body>")[2]
    return " ".join(unescape(re.sub("<[^>]*>", "", body)).split())


class GuestBrowser:
    """Keeps its cookie and the hidden fields of the last page. It raises on no status."""

    def __init__(self, server, token, language="en-US"):
        self.server = server
        self.token = token
        self.headers = {"Accept-Language": language}
        self.hidden_fields = None

    async def request(self, method, path, **options):
        response = await fetch_response(
            self.server.http.request(method, path, headers=self.headers, **options)
        )
        for name, cookie in SimpleCookie(response.headers.get("Set-Cookie", "")).items():
            self.headers["Cookie"] = f"{name}={cookie.value}"
        return response

    async def open_page(self):
        page = await self.request("GET", f"/meal/{self.token}")
        self.hidden_fields = dict(
            re.findall(r'type="hidden" name="(\w+)" value="(.*?)"', page.text)
        )
        return page

    async def read_page(self):
        return read_text(await self.open_page())

    async def submit_answer(self, **fields):
        if self.hidden_fields is None:
            await self.open_page()
        data = {**self.hidden_fields, "name": "Tom", "status": "going", **fields}
        return await self.request("POST", f"/meal/{self.token}", data=data)
