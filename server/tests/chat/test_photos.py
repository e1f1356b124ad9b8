from io import BytesIO
from uuid import uuid4

from PIL import ExifTags, Image

from sahul.chat.models import ChatPhoto
from tests.chat.helpers import send_message, send_photo, upload_photo


async def test_a_photo_is_served_only_to_the_two_sides(factory, client, worker, seeker, thread_id):
    path = (await send_photo(worker, thread_id))["photoPath"]
    stranger = await factory.create_worker()

    clients = (worker.client, seeker.client, stranger.client, client)

    assert [(await each.get(path)).status_code for each in clients] == [200, 200, 404, 401]


async def test_a_photo_is_rotated_and_loses_its_location(worker, seeker, thread_id):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "N"}
    buffer = BytesIO()
    Image.new("RGB", (64, 48)).save(buffer, "JPEG", exif=exif)

    message = await send_photo(worker, thread_id, buffer.getvalue())

    served = Image.open(BytesIO((await seeker.client.get(message["photoPath"])).content))
    assert (served.size, dict(served.getexif())) == ((48, 64), {})


async def test_a_file_that_is_not_an_image_is_refused(worker, thread_id):
    response = await upload_photo(worker, thread_id, b"%PDF-1.7")

    assert (response.status_code, response.json()["code"]) == (422, "photo_invalid")


async def test_a_repeated_upload_keeps_one_photo(worker, thread_id, fetch_all):
    photo_id = uuid4()

    responses = [await upload_photo(worker, thread_id, photoId=str(photo_id)) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert [photo.id for photo in await fetch_all(ChatPhoto)] == [photo_id]


async def test_a_message_cannot_name_another_users_photo(worker, seeker, thread_id):
    photo_id = (await upload_photo(worker, thread_id)).json()["id"]

    assert (await send_message(seeker, thread_id, photoId=photo_id)).status_code == 404


async def test_only_a_photo_that_was_never_sent_expires(
    worker, thread_id, runtime, clock, run_tasks, fetch_all
):
    await send_photo(worker, thread_id)
    await upload_photo(worker, thread_id)
    photos = await fetch_all(ChatPhoto)
    clock.advance_time(days=2)

    await run_tasks()

    is_kept = {photo.is_sent: runtime.files.get_path(photo.path).exists() for photo in photos}
    assert is_kept == {True: True, False: False}
