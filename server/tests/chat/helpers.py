from tests.fixtures.factory import create_jpeg


async def open_thread(worker, job):
    response = await worker.client.post("/threads", json={"jobId": str(job.id)})
    return response.json()["id"]


async def send_message(sender, thread_id, body="Hello", **fields):
    return await sender.client.post(f"/threads/{thread_id}/messages", json={"body": body, **fields})


async def upload_photo(sender, thread_id, data=None, **params):
    files = {"file": ("photo.jpg", data or create_jpeg(), "image/jpeg")}
    return await sender.client.post(f"/threads/{thread_id}/photos", files=files, params=params)


async def send_photo(sender, thread_id, data=None):
    photo_id = (await upload_photo(sender, thread_id, data)).json()["id"]
    return (await send_message(sender, thread_id, "", photoId=photo_id)).json()


async def list_messages(user, thread_id):
    """Return the first page, oldest first."""
    response = await user.client.get(f"/threads/{thread_id}/messages")
    return response.json()["items"][::-1]


async def get_thread(user, thread_id):
    return (await user.client.get(f"/threads/{thread_id}")).json()
