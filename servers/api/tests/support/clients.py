"""Shorthands for calling the API as a user.

Every request raises on an error status. A test that expects one passes the request to
`fetch_error`, `fetch_status` or `fetch_response`.
"""

import asyncio
from io import BytesIO
from uuid import uuid4

import httpx
from PIL import Image

from forkroll.accounts.authentication import decode_session_id
from harness.cities import TOKYO_ID

PASSWORD = "correct horse battery"


def create_id():
    return str(uuid4())


async def raise_for_error_status(response):
    if response.is_error:
        await response.aread()
        request = response.request
        message = f"{request.method} {request.url.path}: {response.status_code} {response.text}"
        raise httpx.HTTPStatusError(message, request=request, response=response)


async def fetch_response(request):
    """Awaits `request` and returns its response, whatever the status."""
    try:
        return await request
    except httpx.HTTPStatusError as error:
        return error.response


async def fetch_responses(*requests):
    """Sends `requests` concurrently."""
    return await asyncio.gather(*map(fetch_response, requests))


async def fetch_status(request):
    return (await fetch_response(request)).status_code


async def fetch_error(request):
    return read_error(await fetch_response(request))


def read_json(response):
    return response.json() if response.content else None


def read_error(response):
    return response.status_code, response.json()["code"]


def encode_image(size=(40, 30), image_format="JPEG", **options):
    output = BytesIO()
    Image.new("RGB", size, "orange").save(output, image_format, **options)
    return output.getvalue()


class UserClient:
    def __init__(self, server, login):
        self.server = server
        self.id = login["user"]["id"]
        self.email = login["user"]["email"]
        self.access_token = login["accessToken"]
        self.session_id = decode_session_id(server.settings.secret_key, self.access_token)
        self.headers = {"Authorization": f"Bearer {self.access_token}"}

    async def request(self, method, path, **options):
        return await self.server.http.request(method, path, headers=self.headers, **options)

    async def get(self, path, **params):
        return await self.request("GET", path, params=params)

    async def post(self, path, **body):
        return await self.request("POST", path, json=body)

    async def put(self, path, **body):
        return await self.request("PUT", path, json=body)

    async def patch(self, path, **body):
        return await self.request("PATCH", path, json=body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def fetch_json(self, path, **params):
        return read_json(await self.get(path, **params))

    async def post_group(self, name="Friday Ramen Club", **body):
        body = {"clientGroupId": create_id(), "cityId": TOKYO_ID, **body}
        return await self.post("/groups", name=name, **body)

    async def create_group(self, name="Friday Ramen Club", **body):
        return GroupClient(read_json(await self.post_group(name, **body))["id"], self)

    async def delete_account(self, password=PASSWORD):
        return await self.post("/account/deletion", password=password)

    async def register_device(self, token=None, locale="en-US"):
        token = token or create_id()
        await self.put("/device", token=token, platform="ios", locale=locale)
        return token


class GroupClient:
    def __init__(self, group_id, owner):
        self.id = group_id
        self.owner = owner
        self.path = f"/groups/{group_id}"

    async def find_card(self, user):
        groups = (await user.fetch_json("/groups"))["groups"]
        return next((group for group in groups if group["id"] == self.id), None)

    async def request_to_join(self, user):
        """Returns the path of the pending request."""
        await user.post(f"{self.path}/join-request")
        requests = await self.owner.fetch_json(f"{self.path}/join-requests")
        [request_id] = [request["id"] for request in requests if request["userId"] == user.id]
        return f"{self.path}/join-requests/{request_id}"

    async def add_member(self, user):
        await self.owner.post(f"{await self.request_to_join(user)}/approve")

    async def remove_member(self, user):
        await self.owner.delete(f"{self.path}/members/{user.id}")

    async def list_member_ids(self):
        return [member["userId"] for member in await self.owner.fetch_json(f"{self.path}/members")]

    async def post_link(self, user, text):
        return await user.post(f"{self.path}/places/resolve-link", text=text)

    async def post_restaurant(self, user, name, *, tags=(), note="", **place):
        return await user.post(
            f"{self.path}/restaurants", place={"name": name, **place}, tags=tags, note=note
        )

    async def save_restaurant(self, user, name, **options):
        return read_json(await self.post_restaurant(user, name, **options))

    async def save_restaurants(self, user, count):
        return [
            (await self.save_restaurant(user, f"Diner {index}"))["id"] for index in range(count)
        ]

    async def preview_import(self, user, data, file_name="list.txt"):
        files = {"file": (file_name, data.encode() if isinstance(data, str) else data)}
        return (await user.request("POST", f"{self.path}/imports/preview", files=files)).json()

    async def import_rows(self, user, rows, client_message_id=None):
        body = {"rows": rows, "clientMessageId": client_message_id or create_id()}
        return (await user.post(f"{self.path}/imports", **body)).json()

    async def list_restaurants(self, user):
        return await user.fetch_json(f"{self.path}/restaurants")

    def build_restaurant_path(self, restaurant):
        return f"{self.path}/restaurants/{restaurant['id']}"

    async def post_text(self, user, text="Ramen tonight?", client_message_id=None):
        return await user.post(
            f"{self.path}/messages", text=text, clientMessageId=client_message_id or create_id()
        )

    async def send_text(self, user, text="Ramen tonight?", client_message_id=None):
        return read_json(await self.post_text(user, text, client_message_id))

    async def list_messages(self, user):
        return (await user.fetch_json(f"{self.path}/messages"))["messages"]

    async def post_photo(self, user, data=None):
        files = {"file": ("photo.jpg", encode_image() if data is None else data, "image/jpeg")}
        return await user.request("POST", f"{self.path}/photos", files=files)

    async def attach_photo(self, user, photo_key, client_message_id=None):
        return await user.post(
            f"{self.path}/messages/photo",
            photoKeys=[photo_key],
            clientMessageId=client_message_id or create_id(),
        )

    async def send_photo(self, user, data=None):
        photo = read_json(await self.post_photo(user, data))
        return read_json(await self.attach_photo(user, photo["photoKey"]))

    async def post_pick(self, user, **body):
        return await user.post(f"{self.path}/picks", **{"clientMessageId": create_id(), **body})

    async def pick_restaurant(self, user, **body):
        return read_json(await self.post_pick(user, **body))

    async def post_poll(self, user, restaurant_ids, **body):
        body = {"clientMessageId": create_id(), "restaurantIds": restaurant_ids, **body}
        return await user.post(f"{self.path}/polls", **body)

    async def create_poll(self, user, restaurant_ids):
        """Returns the path of the poll."""
        message = read_json(await self.post_poll(user, restaurant_ids))
        return f"{self.path}/polls/{message['pollId']}"
