import pytest

from tests.support.clients import fetch_error, fetch_status, read_json
from tests.support.photos import download_photo, list_keys, post_album, send_album, upload_photos


async def fetch_last_message(group, user):
    return (await group.list_messages(user))[-1]


async def test_album_keeps_the_requested_order(group, member):
    photo_keys = (await upload_photos(group, member, 10))[::-1]

    await post_album(group, member, photo_keys)

    assert list_keys((await fetch_last_message(group, member))["photos"]) == photo_keys


@pytest.mark.parametrize(("caption", "expected"), [(" 柚子塩\n", "柚子塩"), ("\u200b ", None)])
async def test_caption_is_trimmed(group, member, caption, expected):
    assert (await send_album(group, member, 1, caption=caption))["text"] == expected


@pytest.mark.parametrize("count", [0, 11])
async def test_album_has_1_to_10_photos(group, member, count):
    assert await fetch_status(send_album(group, member, count)) == 422


async def test_repeated_key_is_one_photo(group, member):
    photo_keys = await upload_photos(group, member)

    message = read_json(await post_album(group, member, photo_keys * 2))

    assert list_keys(message["photos"]) == photo_keys


async def test_refused_album_leaves_its_uploads_usable(group, owner, member):
    photo_keys = await upload_photos(group, member)
    refusal = post_album(group, member, photo_keys + await upload_photos(group, owner))
    assert await fetch_error(refusal) == (404, "photo_not_found")

    assert await fetch_status(post_album(group, member, photo_keys)) == 200


async def test_deleting_one_photo_keeps_the_others(group, member):
    first, second, third = list_keys((await send_album(group, member, 3))["photos"])

    await member.delete(f"{group.path}/photos/{second}")

    assert list_keys((await fetch_last_message(group, member))["photos"]) == [first, third]


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_deleted_photo_cannot_be_downloaded(group, member, size):
    photo_key, _ = list_keys((await send_album(group, member, 2))["photos"])

    await member.delete(f"{group.path}/photos/{photo_key}")

    assert await fetch_status(download_photo(member, photo_key, size=size)) == 404


async def test_deleting_the_last_photo_deletes_the_message(group, member):
    [photo_key] = list_keys((await send_album(group, member, 1, caption="Secret"))["photos"])

    await member.delete(f"{group.path}/photos/{photo_key}")

    message = await fetch_last_message(group, member)
    assert (message["isDeleted"], message["photos"], message["text"]) == (True, None, None)


async def test_feed_names_the_photos_of_a_deleted_message(group, owner, member):
    message = await send_album(group, member, 2)

    await member.delete(f"{group.path}/messages/{message['id']}")

    changes = await owner.fetch_json(f"{group.path}/changes", after=0)
    assert changes["entities"]["photos"]["removedIds"] == sorted(list_keys(message["photos"]))
