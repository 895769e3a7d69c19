"""Validates an upload and re-encodes it."""

from dataclasses import dataclass
from io import BytesIO
from typing import BinaryIO

from PIL import Image, ImageOps

from forkroll.core.errors import ErrorCode, UnprocessableError

MAX_UPLOAD_SIDE_PIXELS = 8192
STORED_SIZE_PIXELS = (1600, 1600)
STORED_JPEG_QUALITY = 80


@dataclass(frozen=True)
class EncodedImage:
    data: bytes
    width: int
    height: int


def build_dimensions_error() -> UnprocessableError:
    return UnprocessableError(
        ErrorCode.PHOTO_DIMENSIONS_INVALID,
        f"The photo's width and height must be at most {MAX_UPLOAD_SIDE_PIXELS} pixels",
    )


def reencode_jpeg(upload: BinaryIO) -> EncodedImage:
    """Returns the image upright and with no metadata except its color profile."""
    try:
        with Image.open(upload, formats=["JPEG"]) as source:
            if max(source.size) > MAX_UPLOAD_SIDE_PIXELS:
                raise build_dimensions_error()
            source.thumbnail(STORED_SIZE_PIXELS)
            color_profile = source.info.get("icc_profile") if source.mode == "RGB" else None
            image = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise build_dimensions_error() from error
    except OSError as error:
        raise UnprocessableError(
            ErrorCode.PHOTO_NOT_JPEG, "The file is not a complete JPEG image"
        ) from error

    image.info.clear()
    output = BytesIO()
    image.save(output, "JPEG", quality=STORED_JPEG_QUALITY, icc_profile=color_profile)
    return EncodedImage(output.getvalue(), image.width, image.height)
