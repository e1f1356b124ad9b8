import asyncio
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_INPUT_PIXELS = 50_000_000
MAX_OUTPUT_SIZE = (1600, 1600)
JPEG_QUALITY = 80

# A decoded photo takes up to 200 MB, so few are decoded at once.
_executor = ThreadPoolExecutor(max_workers=2, thread_name_prefix="photo")


class NotAnImageError(Exception):
    """The data is not a complete JPEG, PNG or WebP image."""


class ImageTooLargeError(Exception):
    """The image has more than MAX_INPUT_PIXELS pixels."""


async def reencode_photo(data: bytes) -> bytes:
    """Return `data` as an upright JPEG within MAX_OUTPUT_SIZE, with no metadata."""
    return await asyncio.get_running_loop().run_in_executor(_executor, _reencode_photo, data)


def _reencode_photo(data: bytes) -> bytes:
    try:
        photo = _decode_photo(data)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(str(error)) from error
    except (OSError, SyntaxError, ValueError) as error:
        raise NotAnImageError(f"data is not one of {ACCEPTED_FORMATS}") from error

    # A new canvas carries none of the original's metadata, and turns transparency white.
    canvas = Image.new("RGB", photo.size, "white")
    canvas.paste(photo, mask=photo)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def _decode_photo(data: bytes) -> Image.Image:
    with Image.open(BytesIO(data), formats=ACCEPTED_FORMATS) as image:
        if image.width * image.height > MAX_INPUT_PIXELS:
            raise ImageTooLargeError(f"size {image.size} exceeds {MAX_INPUT_PIXELS} pixels")
        # Lets the JPEG decoder skip the detail that resizing would discard.
        image.draft("RGB", MAX_OUTPUT_SIZE)
        ImageOps.exif_transpose(image, in_place=True)
        photo = image.convert("RGBA")
    photo.thumbnail(MAX_OUTPUT_SIZE)
    return photo
