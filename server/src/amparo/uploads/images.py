"""Checks an uploaded image and re-encodes it as an upright JPEG without metadata."""

import asyncio
import struct
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO
from typing import BinaryIO

from PIL import ExifTags, Image

from amparo.errors import ApiError

MAX_PIXEL_COUNT = 4096 * 4096
JPEG_QUALITY = 85

# ImageOps.exif_transpose also rewrites the EXIF block, which raises on any malformed tag.
TRANSPOSITIONS_BY_ORIENTATION: dict[object, Image.Transpose] = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}

# One thread for each process: a decoded image takes up to 64 MB, and reads need the CPU.
image_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="images")


class InvalidPhotoError(ApiError):
    status = 415
    code = "invalid_photo"


class TooManyPixelsError(ApiError):
    status = 413
    code = "too_many_pixels"

    def __init__(self) -> None:
        super().__init__(f"Image exceeds {MAX_PIXEL_COUNT} pixels")


def read_orientation(image: Image.Image) -> object:
    """Return None for a malformed EXIF block, since the pixels are still usable."""
    try:
        return image.getexif().get(ExifTags.Base.Orientation)
    except (IndexError, SyntaxError, struct.error):
        return None


def convert_to_jpeg_mode(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":  # A plain conversion clips 16-bit grey to white.
        return image.point(lambda level: level / 256).convert("L")
    if image.has_transparency_data:
        overlay = image if image.mode == "RGBA" else image.convert("RGBA")
        background = Image.new("RGB", image.size, "white")
        background.paste(overlay, mask=overlay)
        return background
    return image if image.mode in ("RGB", "L") else image.convert("RGB")


def encode_clean_jpeg(source: BinaryIO) -> bytes:
    output = BytesIO()
    try:
        with Image.open(source, formats=["JPEG", "PNG"]) as image:
            if image.width * image.height > MAX_PIXEL_COUNT:
                raise TooManyPixelsError
            image.load()
            orientation = read_orientation(image)
            clean_image = convert_to_jpeg_mode(image)
            if orientation in TRANSPOSITIONS_BY_ORIENTATION:
                clean_image = clean_image.transpose(TRANSPOSITIONS_BY_ORIENTATION[orientation])
            clean_image.info.clear()
            clean_image.save(output, "JPEG", quality=JPEG_QUALITY)
    except Image.DecompressionBombError as error:
        raise TooManyPixelsError from error
    except (OSError, SyntaxError, ValueError) as error:  # Pillow's errors for damaged data.
        raise InvalidPhotoError("File is not a complete JPEG or PNG image") from error
    return output.getvalue()


async def sanitize_photo(source: BinaryIO) -> bytes:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(image_executor, encode_clean_jpeg, source)
