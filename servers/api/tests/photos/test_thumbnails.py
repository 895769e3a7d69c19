from io import BytesIO

import blurhash
import pytest
from PIL import ExifTags, Image

from forkroll.core.jobs import Job
from forkroll.photos.images import reencode_jpeg
from forkroll.photos.schemas import PhotoSize
from forkroll.photos.service import build_storage_path
from forkroll.workflows import thumbnails
from tests.support.clients import encode_image
from tests.support.photos import download_photo


async def fetch_thumbnail_size(user, photo_key):
    response = await download_photo(user, photo_key, size="thumbnail")
    return Image.open(BytesIO(response.content)).size


@pytest.fixture
async def released_key(server, group, member):
    """The key of a photo that has no thumbnail, as release 0.1.0 stored it."""
    [photo] = (await group.send_photo(member, encode_image((1600, 1200))))["photos"]
    key = photo["photoKey"]
    await server.execute_sql("UPDATE photos SET blurhash = NULL WHERE key = :key", key=key)
    server.dependencies.file_storage.delete(build_storage_path(key, PhotoSize.THUMBNAIL))
    return key


@pytest.mark.parametrize(
    ("size", "expected"),
    [
        ((1600, 1200), (640, 480)),
        ((900, 1600), (480, 853)),
        ((1600, 200), (960, 120)),
        ((1600, 1), (960, 1)),
        ((40, 30), (40, 30)),
    ],
)
async def test_thumbnail_size(group, member, size, expected):
    [photo] = (await group.send_photo(member, encode_image(size)))["photos"]

    assert await fetch_thumbnail_size(member, photo["photoKey"]) == expected


def test_thumbnail_has_no_metadata():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (35.0, 38.0, 48.0)}
    upload = encode_image((1600, 1200), exif=exif, xmp=b"<gps>35.6</gps>", comment="At home")

    thumbnail = Image.open(BytesIO(reencode_jpeg(BytesIO(upload)).thumbnail_data))

    assert {"exif", "xmp", "comment"}.isdisjoint(thumbnail.info)


def test_placeholder_has_the_colors_of_the_photo():
    image, upload = Image.new("RGB", (400, 300), "blue"), BytesIO()
    image.paste("red", (0, 0, 400, 150))
    image.save(upload, "JPEG")

    rows = blurhash.decode(reencode_jpeg(upload).blurhash, 8, 8)

    (top_red, _, top_blue), (bottom_red, _, bottom_blue) = rows[1][4], rows[6][4]
    assert top_red > top_blue
    assert bottom_blue > bottom_red


async def test_photo_is_shown_before_its_thumbnail_exists(member, released_key):
    assert await fetch_thumbnail_size(member, released_key) == (1600, 1200)


async def test_job_makes_the_missing_thumbnail(server, member, released_key):
    await server.run_job(Job.CREATE_THUMBNAILS)

    assert await fetch_thumbnail_size(member, released_key) == (640, 480)


async def test_deletion_during_the_job_leaves_no_file(
    server, group, member, released_key, monkeypatch
):
    process_upload = thumbnails.process_upload

    async def delete_and_process(upload):
        await member.delete(f"{group.path}/photos/{released_key}")
        await server.run_job(Job.DELETE_EXPIRED_PHOTOS)
        return await process_upload(upload)

    monkeypatch.setattr(thumbnails, "process_upload", delete_and_process)

    await server.run_job(Job.CREATE_THUMBNAILS)

    files = await server.dependencies.file_storage.list().collect_async()
    assert [file for file in files if released_key in file["path"]] == []
