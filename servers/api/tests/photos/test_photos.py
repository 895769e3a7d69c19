from io import BytesIO

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from PIL import ExifTags, Image, ImageOps

from forkroll.core.jobs import Job
from forkroll.photos import downloads
from forkroll.photos.images import reencode_jpeg
from forkroll.photos.service import MAX_UPLOAD_BYTES
from tests.support.clients import (
    create_id,
    encode_image,
    fetch_error,
    fetch_response,
    fetch_status,
    read_error,
    read_json,
)


@pytest.fixture
async def message(group, owner):
    return await group.send_photo(owner)


async def sign_url(user, message):
    access = await user.fetch_json("/photo-access")
    return f"/photos/{message['photos'][0]['photoKey']}?signature={access['signature']}"


async def is_stored(server, photo):
    await server.run_job(Job.DELETE_EXPIRED_PHOTOS)
    paths = [item["path"] for item in await server.dependencies.file_storage.list().collect_async()]
    return any(photo["photoKey"] in path for path in paths)


async def test_member_downloads_the_photo(server, group, member, message):
    response = await server.http.get(await sign_url(member, message))

    size = Image.open(BytesIO(response.content), formats=["JPEG"]).size
    assert size == (message["photos"][0]["width"], message["photos"][0]["height"]) == (40, 30)


async def test_stored_photo_has_no_metadata(server, group, member):
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 38.0, 48.0)}
    upload = encode_image(exif=exif, xmp=b"<gps>35.6</gps>", comment="At home")
    message = await group.send_photo(member, upload)

    response = await server.http.get(await sign_url(member, message))

    assert {"exif", "xmp", "comment"} <= set(Image.open(BytesIO(upload)).info)
    assert {"exif", "xmp", "comment"}.isdisjoint(Image.open(BytesIO(response.content)).info)


@pytest.mark.parametrize("orientation", range(1, 9))
def test_photo_is_stored_upright(orientation):
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 16, 16))
    exif = image.getexif()
    exif[ExifTags.Base.Orientation] = orientation
    upload = BytesIO()
    image.save(upload, "JPEG", exif=exif)
    expected = ImageOps.exif_transpose(Image.open(upload))

    stored = Image.open(BytesIO(reencode_jpeg(upload).data))

    assert stored.size == expected.size
    assert stored.convert("1", dither=0).getbbox() == expected.convert("1", dither=0).getbbox()


def build_camera_exif():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.Base.Make] = "Camera"
    exif[ExifTags.Base.XResolution] = 72.0
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 38.0, 48.0)}
    return exif.tobytes()


CAMERA_EXIF = build_camera_exif()


@pytest.mark.filterwarnings("ignore::UserWarning")
@settings(max_examples=500)
@given(st.dictionaries(st.integers(6, len(CAMERA_EXIF) - 1), st.integers(0, 255), max_size=3))
def test_photo_with_corrupt_exif_is_accepted(bytes_by_offset):
    exif = bytes(bytes_by_offset.get(offset, byte) for offset, byte in enumerate(CAMERA_EXIF))

    stored = reencode_jpeg(BytesIO(encode_image(exif=exif, dpi=(72, 72))))

    assert {stored.width, stored.height} == {40, 30}


async def test_large_photo_is_scaled_to_1600_pixels(group, member):
    photo = read_json(await group.post_photo(member, encode_image((3200, 2400))))

    assert (photo["width"], photo["height"]) == (1600, 1200)


@pytest.mark.parametrize(
    ("data", "expected_error"),
    [
        (b"", (422, "photo_not_jpeg")),
        (encode_image(image_format="PNG"), (422, "photo_not_jpeg")),
        (encode_image((400, 300))[:-800], (422, "photo_not_jpeg")),
        (encode_image((9000, 8)), (422, "photo_dimensions_invalid")),
        (encode_image((8000, 1)), (422, "photo_dimensions_invalid")),
        (encode_image().ljust(MAX_UPLOAD_BYTES + 1), (413, "photo_too_large")),
    ],
    ids=["empty", "PNG", "truncated", "too wide", "scales to no height", "one byte too large"],
)
async def test_invalid_upload_is_refused(group, member, data, expected_error):
    assert await fetch_error(group.post_photo(member, data)) == expected_error


async def test_upload_of_exactly_5_megabytes_is_accepted(group, member):
    response = await group.post_photo(member, encode_image().ljust(MAX_UPLOAD_BYTES))

    assert response.status_code == 201


async def test_retry_returns_the_original_photo_message(group, owner, message):
    photo_key = message["photos"][0]["photoKey"]

    retry = await group.attach_photo(owner, photo_key, message["clientMessageId"])

    assert read_json(retry) == message


async def test_photo_belongs_to_one_message(group, owner, message):
    response = await fetch_response(
        group.attach_photo(owner, message["photos"][0]["photoKey"], create_id())
    )

    assert read_error(response) == (404, "photo_not_found")


async def test_url_stops_working_for_a_removed_member(server, group, member, message):
    url = await sign_url(member, message)

    await group.remove_member(member)

    assert await fetch_status(server.http.get(url)) == 404


async def test_url_stops_working_after_sign_out(server, group, member, message):
    url = await sign_url(member, message)

    await member.post("/auth/logout")

    assert await fetch_status(server.http.get(url)) == 404


async def test_url_stops_working_when_the_session_expires(server, group, member, message):
    url = await sign_url(member, message)

    await server.execute_sql(
        "UPDATE user_sessions SET expires_at = now() WHERE user_id = :id", id=member.id
    )

    assert await fetch_status(server.http.get(url)) == 404


async def test_url_expires(server, group, member, message, monkeypatch):
    url = await sign_url(member, message)

    monkeypatch.setattr(downloads, "SIGNATURE_LIFETIME_SECONDS", -1)

    assert await fetch_status(server.http.get(url)) == 404


async def test_altered_signature_is_refused(server, group, member, message):
    url = (await sign_url(member, message)).replace("signature=", "signature=A")

    assert await fetch_status(server.http.get(url)) == 404


async def test_signature_of_a_non_member_is_refused(server, non_member, message):
    url = await sign_url(non_member, message)

    assert await fetch_status(server.http.get(url)) == 404


async def test_attached_photo_is_kept(server, message):
    assert await is_stored(server, message["photos"][0])


async def test_deleting_the_message_erases_the_file(server, group, owner, message):
    await owner.delete(f"{group.path}/messages/{message['id']}")

    assert not await is_stored(server, message["photos"][0])


async def test_deleting_the_group_erases_its_files(server, group, owner, message):
    await owner.delete(group.path)

    assert not await is_stored(server, message["photos"][0])


async def test_unattached_upload_is_erased_when_it_expires(server, group, member):
    photo = read_json(await group.post_photo(member))
    assert await is_stored(server, photo)

    await server.execute_sql("UPDATE photos SET expires_at = expires_at - interval '1 day'")

    assert not await is_stored(server, photo)
