"""Validates an upload and re-encodes it."""

import struct
from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image

from forkroll.core.errors import ErrorCode, UnprocessableError

MAX_UPLOAD_SIDE_PIXELS = 8192
STORED_SIZE_PIXELS = (1600, 1600)
STORED_JPEG_QUALITY = 80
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


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    width: int
    height: int


def build_dimensions_error() -> UnprocessableError:
    return UnprocessableError(
        ErrorCode.PHOTO_DIMENSIONS_INVALID,
        f"The photo's width and height must be at most {MAX_UPLOAD_SIDE_PIXELS} pixels, "
        "and at least 1 pixel after scaling",
    )


def read_transposition(image: Image.Image) -> Image.Transpose | None:
    """Returns None if the image is upright or its EXIF data is unreadable."""
    try:
        orientation = image.getexif().get(ExifTags.Base.Orientation, 1)
    except (IndexError, SyntaxError, ValueError, struct.error):
        return None
    return TRANSPOSITIONS_BY_ORIENTATION.get(orientation)


def reencode_jpeg(upload: BinaryIO) -> EncodedImage:
    """Returns the image upright and with no metadata except its color profile."""
    try:
        with Image.open(upload, formats=["JPEG"]) as source:
            if max(source.size) > MAX_UPLOAD_SIDE_PIXELS:
                raise build_dimensions_error()
            source.thumbnail(STORED_SIZE_PIXELS)
            if 0 in source.size:
                raise build_dimensions_error()
            color_profile = source.info.get("icc_profile") if source.mode == "RGB" else None
            transposition = read_transposition(source)
            image = source.convert("RGB")
    except Image.DecompressionBombError as error:
        raise build_dimensions_error() from error
    except OSError as error:
        raise UnprocessableError(
            ErrorCode.PHOTO_NOT_JPEG, "The file is not a complete JPEG image"
        ) from error

    if transposition is not None:
        image = image.transpose(transposition)
    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=STORED_JPEG_QUALITY, icc_profile=color_profile)
    return EncodedImage(output.getvalue(), image.width, image.height)
