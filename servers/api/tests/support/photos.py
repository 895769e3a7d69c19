from tests.support.clients import create_id, read_json


async def upload_photos(group, user, count=1, data=None):
    return [read_json(await group.post_photo(user, data))["photoKey"] for _ in range(count)]


async def post_album(group, user, photo_keys, **fields):
    path = f"{group.path}/messages/photo"
    return await user.post(path, clientMessageId=create_id(), photoKeys=photo_keys, **fields)


async def send_album(group, user, count, **fields):
    return read_json(
        await post_album(group, user, await upload_photos(group, user, count), **fields)
    )


async def download_photo(user, photo_key, **parameters):
    signature = (await user.fetch_json("/photo-access"))["signature"]
    return await user.get(f"/photos/{photo_key}", signature=signature, **parameters)


def list_keys(photos):
    return [photo["photoKey"] for photo in photos]
