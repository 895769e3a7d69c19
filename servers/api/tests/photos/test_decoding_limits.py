import subprocess
import sys
import threading
from io import BytesIO

import pytest
from PIL import Image

from forkroll.photos import images
from tests.support.clients import encode_image, fetch_error

START_OF_SCAN = b"\xff\xda"
# The cap leaves 100 MB, and the coefficients of a 6000x6000 progressive JPEG need twice that.
REENCODE_UNDER_MEMORY_CAP = """
import io, resource, sys
from pathlib import Path
from forkroll.core.errors import ApiError
from forkroll.photos.images import reencode_jpeg

upload = io.BytesIO(sys.stdin.buffer.read())
used_bytes = int(Path("/proc/self/statm").read_text().split()[0]) * resource.getpagesize()
resource.setrlimit(resource.RLIMIT_AS, (used_bytes + 100_000_000,) * 2)
try:
    reencode_jpeg(upload)
except ApiError as error:
    print(error.body.code, end="")
"""


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux enforces RLIMIT_AS")
def test_lack_of_memory_is_not_blamed_on_the_file():
    upload = encode_image((6000, 6000), progressive=True, subsampling=0)

    output = subprocess.check_output(
        [sys.executable, "-c", REENCODE_UNDER_MEMORY_CAP], input=upload
    )

    assert output == b"service_unavailable"


async def test_photo_with_hundreds_of_scans_is_refused(group, member):
    upload = encode_image(progressive=True)
    last_scan = upload[upload.rindex(START_OF_SCAN) : -2]

    request = group.post_photo(member, upload[:-2] + last_scan * 500 + upload[-2:])

    assert await fetch_error(request) == (422, "photo_not_jpeg")


async def test_four_channel_photo_of_the_largest_size_is_refused(group, member):
    output = BytesIO()
    Image.new("CMYK", (16, 16)).save(output, "JPEG")
    # The frame header holds the precision, the height and the width.
    upload = output.getvalue().replace(b"\x08\x00\x10\x00\x10", b"\x08\x20\x00\x20\x00")

    assert await fetch_error(group.post_photo(member, upload)) == (422, "photo_dimensions_invalid")


async def test_ordinary_photo_does_not_wait_for_a_large_one(group, member):
    is_released = threading.Event()
    images.LARGE_IMAGE_EXECUTOR.submit(is_released.wait)

    try:
        response = await group.post_photo(member, encode_image((1600, 1600)))
    finally:
        is_released.set()

    assert response.status_code == 201
