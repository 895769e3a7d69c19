"""Validates an upload and re-encodes it, within a fixed budget of memory and threads."""

import asyncio
import mmap
import os
import struct
import sys
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

import blurhash
from PIL import ExifTags, Image

from forkroll.core.errors import ErrorCode, UnavailableError, UnprocessableError

MAX_UPLOAD_SIDE_PIXELS = 8192
# A sample is one channel of one pixel. Decoding a progressive JPEG buffers every sample, even for
# a reduced output, so the largest photo needs 400 MB.
MAX_SAMPLE_COUNT = 3 * MAX_UPLOAD_SIDE_PIXELS**2
MAX_SMALL_SAMPLE_COUNT = 3 * 2048**2
DECODER_BYTES_PER_SAMPLE = 2
# The decoder passes over the whole image for each scan. Encoders write about ten.
MAX_SCAN_COUNT = 200
START_OF_SCAN_MARKER = b"\xff\xda"
LARGE_IMAGE_NICENESS = 10
STORED_SIZE_PIXELS = (1600, 1600)
STORED_JPEG_QUALITY = 80
# Fills a chat bubble at a pixel ratio of 3. The long side bounds a panorama.
THUMBNAIL_SHORT_SIDE_PIXELS = 480
THUMBNAIL_LONG_SIDE_PIXELS = 960
THUMBNAIL_JPEG_QUALITY = 70
BLURHASH_COMPONENT_COUNTS = (3, 3)
BLURHASH_SAMPLE_SIDE_PIXELS = 16
# `ImageOps.exif_transpose` also serializes the other tags again, which raises on a malformed one.
TRANSPOSITIONS_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def lower_thread_priority() -> None:
    """Lets other requests go first on busy cores. Niceness is per thread only on Linux."""
    if sys.platform == "linux":
        os.nice(LARGE_IMAGE_NICENESS)


# One thread each bounds the memory, and leaves the default executor to password hashing. The app
# scales its photos before it uploads them, so they never wait for a large image.
SMALL_IMAGE_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="small-images")
LARGE_IMAGE_EXECUTOR = ThreadPoolExecutor(
    max_workers=1, thread_name_prefix="large-images", initializer=lower_thread_priority
)


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    width: int
    height: int
    thumbnail_data: bytes
    blurhash: str


def build_dimensions_error() -> UnprocessableError:
    return UnprocessableError(
        ErrorCode.PHOTO_DIMENSIONS_INVALID,
        f"The photo's width and height must be at most {MAX_UPLOAD_SIDE_PIXELS} pixels, "
        f"and at least 1 pixel after scaling, with at most {MAX_SAMPLE_COUNT} samples",
    )


def build_not_jpeg_error() -> UnprocessableError:
    return UnprocessableError(
        ErrorCode.PHOTO_NOT_JPEG,
        f"The file is not a complete JPEG image of at most {MAX_SCAN_COUNT} scans",
    )


def validate_jpeg(upload: BinaryIO) -> int:
    """Checks the limits without decoding the image, and returns its number of samples."""
    upload.seek(0)
    if upload.read().count(START_OF_SCAN_MARKER) > MAX_SCAN_COUNT:
        raise build_not_jpeg_error()
    try:
        with Image.open(upload, formats=["JPEG"]) as source:
            sample_count = source.width * source.height * len(source.getbands())
    except Image.DecompressionBombError as error:
        raise build_dimensions_error() from error
    except OSError as error:
        raise build_not_jpeg_error() from error
    if max(source.size) > MAX_UPLOAD_SIDE_PIXELS or sample_count > MAX_SAMPLE_COUNT:
        raise build_dimensions_error()
    return sample_count


def can_allocate_memory(byte_count: int) -> bool:
    try:
        mmap.mmap(-1, byte_count, flags=mmap.MAP_PRIVATE).close()
    except OSError:
        return False
    return True


def read_transposition(image: Image.Image) -> Image.Transpose | None:
    """Returns None if the image is upright or its EXIF data is unreadable."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, ValueError, struct.error):
        return None
    return TRANSPOSITIONS_BY_ORIENTATION.get(orientation)


def decode_jpeg(upload: BinaryIO) -> tuple[Image.Image, bytes | None]:
    """Returns the image, upright and scaled, and its color profile."""
    with Image.open(upload, formats=["JPEG"]) as source:
        # With a gap of 1, the decoder itself reduces the image as far as it can.
        source.thumbnail(STORED_SIZE_PIXELS, reducing_gap=1)
        if 0 in source.size:
            raise build_dimensions_error()
        color_profile = source.info.get("icc_profile") if source.mode == "RGB" else None
        transposition = read_transposition(source)
        image = source.convert("RGB")
    return image if transposition is None else image.transpose(transposition), color_profile


def encode_jpeg(image: Image.Image, quality: int, color_profile: bytes | None) -> bytes:
    output = BytesIO()
    image.save(output, "JPEG", quality=quality, icc_profile=color_profile)
    return output.getvalue()


def create_thumbnail(image: Image.Image) -> Image.Image:
    scale = min(
        1,
        THUMBNAIL_SHORT_SIDE_PIXELS / min(image.size),
        THUMBNAIL_LONG_SIDE_PIXELS / max(image.size),
    )
    width, height = (max(1, round(side * scale)) for side in image.size)
    return image.resize((width, height), reducing_gap=1)


def encode_blurhash(image: Image.Image) -> str:
    side = BLURHASH_SAMPLE_SIDE_PIXELS
    sample = image.resize((side, side), Image.Resampling.BOX)
    rows = [[sample.getpixel((x, y)) for x in range(side)] for y in range(side)]
    return str(blurhash.encode(rows, *BLURHASH_COMPONENT_COUNTS))


def reencode_jpeg(upload: BinaryIO) -> EncodedImage:
    """Returns the image and its thumbnail, upright and with no metadata but the color profile."""
    decoder_bytes = validate_jpeg(upload) * DECODER_BYTES_PER_SAMPLE
    try:
        image, color_profile = decode_jpeg(upload)
    except (OSError, MemoryError) as error:
        # Pillow reports a failed allocation in libjpeg as a broken data stream.
        if isinstance(error, OSError) and can_allocate_memory(decoder_bytes):
            raise build_not_jpeg_error() from error
        raise UnavailableError(
            ErrorCode.SERVICE_UNAVAILABLE, "The server lacks the memory to decode the photo"
        ) from error

    image.info.clear()
    thumbnail = create_thumbnail(image)
    return EncodedImage(
        data=encode_jpeg(image, STORED_JPEG_QUALITY, color_profile),
        width=image.width,
        height=image.height,
        thumbnail_data=encode_jpeg(thumbnail, THUMBNAIL_JPEG_QUALITY, color_profile),
        blurhash=encode_blurhash(thumbnail),
    )


async def process_upload(upload: BinaryIO) -> EncodedImage:
    """Runs `reencode_jpeg` in the executor for the image's size."""
    loop = asyncio.get_running_loop()
    sample_count = await loop.run_in_executor(SMALL_IMAGE_EXECUTOR, validate_jpeg, upload)
    is_small = sample_count <= MAX_SMALL_SAMPLE_COUNT
    executor = SMALL_IMAGE_EXECUTOR if is_small else LARGE_IMAGE_EXECUTOR
    return await loop.run_in_executor(executor, reencode_jpeg, upload)
