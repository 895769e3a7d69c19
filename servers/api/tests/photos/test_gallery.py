from io import BytesIO

import blurhash
import pytest
from PIL import Image

from forkroll.restaurants.gallery import service
from tests.support.clients import fetch_error, fetch_status, read_json
from tests.support.photos import download_photo, list_keys, send_album, upload_photos

VISITED_ON = "2024-05-01"


@pytest.fixture
async def path(group, owner):
    return group.build_restaurant_path(await group.save_restaurant(owner, "Koharu"))


@pytest.fixture
def add_photos(group, path):
    async def add_photos(user, count=1, **fields):
        photo_keys = await upload_photos(group, user, count)
        await user.post(f"{path}/photos", photoKeys=photo_keys, **fields)
        return photo_keys

    return add_photos


@pytest.fixture
async def message(group, owner, member, path):
    """`member` sent it, and `owner` added its photo to the restaurant."""
    message = await send_album(group, member, 1, caption="Yuzu")
    await owner.post(f"{path}/photos", photoKeys=list_keys(message["photos"]))
    return message


async def fetch_cover_key(group):
    [restaurant] = await group.list_restaurants(group.owner)
    return (restaurant["cover"] or {}).get("photoKey")


async def test_gallery_is_newest_first(owner, member, path, add_photos):
    photo_keys = await add_photos(member, 3)

    assert list_keys(await owner.fetch_json(f"{path}/photos")) == photo_keys[::-1]


async def test_photo_names_its_author_and_caption(owner, member, path, add_photos):
    await add_photos(member, caption="Yuzu")

    [photo] = await owner.fetch_json(f"{path}/photos")

    assert (photo["authorId"], photo["caption"]) == (member.id, "Yuzu")


async def test_another_member_downloads_the_photo(owner, member, add_photos):
    [photo_key] = await add_photos(member)

    assert await fetch_status(download_photo(owner, photo_key)) == 200


async def test_retry_adds_no_second_photo(member, path, add_photos):
    photo_keys = await add_photos(member)

    await member.post(f"{path}/photos", photoKeys=photo_keys)

    assert list_keys(await member.fetch_json(f"{path}/photos")) == photo_keys


async def test_photo_of_another_group_is_refused(owner, path):
    message = await send_album(await owner.create_group(), owner, 1)

    request = owner.post(f"{path}/photos", photoKeys=list_keys(message["photos"]))

    assert await fetch_error(request) == (404, "photo_not_found")


async def test_full_gallery_refuses_a_photo(member, add_photos, monkeypatch):
    monkeypatch.setattr(service, "MAX_GALLERY_SIZE", 2)
    await add_photos(member, 2)

    assert await fetch_error(add_photos(member)) == (409, "photo_limit_reached")


async def test_oldest_photo_is_the_cover(group, member, add_photos):
    photo_keys = await add_photos(member, 2)

    assert await fetch_cover_key(group) == photo_keys[0]


async def test_placeholder_of_the_cover_has_its_color(group, member, path):
    jpeg = BytesIO()
    Image.new("RGB", (40, 30), (200, 40, 10)).save(jpeg, "JPEG")
    photo_keys = await upload_photos(group, member, data=jpeg.getvalue())

    restaurant = read_json(await member.post(f"{path}/photos", photoKeys=photo_keys))

    [[color]] = blurhash.decode(restaurant["cover"]["blurhash"], 1, 1)
    assert color == pytest.approx([200, 40, 10], abs=4)


async def test_latest_choice_is_the_cover(group, owner, member, path, add_photos):
    _, second, third = await add_photos(member, 3)

    await member.put(f"{path}/cover", photoKey=second)
    await owner.put(f"{path}/cover", photoKey=third)

    assert await fetch_cover_key(group) == third


async def test_cover_must_be_in_the_gallery(group, owner, path):
    [photo] = (await send_album(group, owner, 1))["photos"]

    assert await fetch_status(owner.put(f"{path}/cover", photoKey=photo["photoKey"])) == 404


async def test_deleted_cover_is_replaced(group, member, add_photos):
    first, second = await add_photos(member, 2)

    await member.delete(f"{group.path}/photos/{first}")

    assert await fetch_cover_key(group) == second


async def test_chat_photo_keeps_its_author_and_caption(owner, member, path, message):
    [photo] = await owner.fetch_json(f"{path}/photos")

    assert (photo["authorId"], photo["caption"], photo["isInChat"]) == (member.id, "Yuzu", True)


async def test_message_names_the_restaurant_of_its_photo(group, member, path, message):
    [photo] = (await group.list_messages(member))[-1]["photos"]

    assert path.endswith(photo["restaurantId"])


async def test_deleting_the_message_removes_the_cover_through_the_feed(group, member, message):
    revision = (await member.fetch_json(f"{group.path}/changes", after=0))["group"]["revision"]

    await member.delete(f"{group.path}/messages/{message['id']}")

    changes = await member.fetch_json(f"{group.path}/changes", after=revision)
    [restaurant] = changes["entities"]["restaurants"]["updated"]
    assert restaurant["cover"] is None


async def test_chat_photo_moves_to_another_restaurant(group, owner, path, message):
    other_path = group.build_restaurant_path(await group.save_restaurant(owner, "Shiosai"))

    await owner.post(f"{other_path}/photos", photoKeys=list_keys(message["photos"]))

    assert await owner.fetch_json(f"{path}/photos") == []


async def test_detached_photo_stays_in_the_chat(group, owner, path, message):
    await owner.delete(f"{path}/photos/{message['photos'][0]['photoKey']}")

    assert (await group.list_messages(owner))[-1] == message


async def test_photo_outside_the_chat_cannot_be_detached(owner, member, path, add_photos):
    [photo_key] = await add_photos(member)

    assert await fetch_status(owner.delete(f"{path}/photos/{photo_key}")) == 404


async def test_photo_is_added_to_a_visit(member, path, add_photos):
    await member.put(f"{path}/visits/{VISITED_ON}")

    await add_photos(member, visitedOn=VISITED_ON)

    assert [photo["visitedOn"] for photo in await member.fetch_json(f"{path}/photos")] == [
        VISITED_ON
    ]


async def test_photo_of_a_deleted_visit_stays_in_the_gallery(member, path, add_photos):
    await member.put(f"{path}/visits/{VISITED_ON}")
    await add_photos(member, visitedOn=VISITED_ON)

    await member.delete(f"{path}/visits/{VISITED_ON}")

    assert [photo["visitedOn"] for photo in await member.fetch_json(f"{path}/photos")] == [None]


async def test_restored_restaurant_keeps_its_cover(group, owner, path, add_photos):
    [photo_key] = await add_photos(owner)

    await owner.delete(path)
    await owner.post(f"{path}/restore")

    assert await fetch_cover_key(group) == photo_key


async def test_photo_of_a_deleted_account_has_no_author(owner, member, path, add_photos):
    await add_photos(member)

    await member.delete_account()

    [photo] = await owner.fetch_json(f"{path}/photos")
    assert (photo["authorId"], photo["authorName"]) == (None, None)
