from io import BytesIO

import pytest
from PIL import ExifTags, Image

from sahul.adapters.images import ImageTooLargeError, NotAnImageError, reencode_photo

ROTATE_90_CLOCKWISE = 6


def encode_image(image_format="JPEG", size=(40, 20), mode="RGB", **options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **options)
    return output.getvalue()


async def reencode_and_open(data):
    return Image.open(BytesIO(await reencode_photo(data)))


@pytest.mark.parametrize(
    ("image_format", "mode"),
    [("JPEG", "RGB"), ("JPEG", "CMYK"), ("JPEG", "L"), ("PNG", "P"), ("WEBP", "RGBA")],
)
async def test_returns_a_jpeg_without_enlarging_it(image_format, mode):
    photo = await reencode_and_open(encode_image(image_format, mode=mode))

    assert (photo.format, photo.mode, photo.size) == ("JPEG", "RGB", (40, 20))


async def test_applies_the_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    assert (await reencode_and_open(encode_image(exif=exif))).size == (20, 40)


async def test_removes_the_location_and_other_metadata():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSAreaInformation: b"Kothrud"}
    original = encode_image(exif=exif, comment="Kothrud", xmp=b"Kothrud")
    assert original.count(b"Kothrud") == 3

    assert b"Kothrud" not in await reencode_photo(original)


async def test_shrinks_a_large_photo_in_proportion():
    assert (await reencode_and_open(encode_image(size=(4000, 3000)))).size == (1600, 1200)


async def test_turns_transparency_white():
    photo = await reencode_and_open(encode_image("PNG", mode="RGBA"))

    assert photo.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "data",
    [b"", b"%PDF-1.7", encode_image("TIFF"), encode_image(size=(400, 400))[:-1000]],
    ids=["empty", "pdf", "tiff", "truncated"],
)
async def test_refuses_what_is_not_a_photo(data):
    with pytest.raises(NotAnImageError):
        await reencode_photo(data)


@pytest.mark.parametrize("size", [(10_000, 5_001), (20_000, 9_000)])
async def test_refuses_more_than_50_megapixels(size):
    with pytest.raises(ImageTooLargeError):
        await reencode_photo(encode_image("PNG", size, mode="1"))
