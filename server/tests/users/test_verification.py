from sahul.users.models import RejectionReason, WorkerProfile
from sahul.users.verification import reject_worker
from tests.fixtures.factory import create_jpeg


async def upload_id_photo(worker, data=None):
    return await worker.client.put(
        "/me/id-photo", files={"file": ("id.jpg", data or create_jpeg())}
    )


async def test_new_photo_returns_a_verified_worker_to_pending(worker):
    profile = (await upload_id_photo(worker)).json()["workerProfile"]

    assert (profile["verification"], profile["hasIdPhoto"]) == ("pending", True)


async def test_rejection_shows_its_reason(worker, runtime):
    async with runtime.open_context() as context:
        await reject_worker(context, worker.id, RejectionReason.UNREADABLE)

    profile = (await worker.client.get("/me")).json()["workerProfile"]

    assert (profile["verification"], profile["rejectionReason"]) == ("rejected", "unreadable")


async def test_rejected_worker_can_send_a_new_photo(factory):
    worker = await factory.create_worker(verification="rejected", rejection_reason="unreadable")

    profile = (await upload_id_photo(worker)).json()["workerProfile"]

    assert (profile["verification"], profile["rejectionReason"]) == ("pending", None)


async def test_replaced_photo_is_deleted_from_disk(worker, runtime, fetch_all):
    await upload_id_photo(worker)
    [profile] = await fetch_all(WorkerProfile)
    first_path = runtime.files.get_path(profile.id_photo_path)
    assert first_path.exists()

    await upload_id_photo(worker)
    await runtime.wait_for_background_tasks()

    assert not first_path.exists()


async def test_file_that_is_not_an_image_changes_nothing(worker):
    response = await upload_id_photo(worker, b"%PDF-1.7")

    assert response.json()["fields"] == {"file": "This file is not a photo. Choose a photo."}
    assert (await worker.client.get("/me")).json()["workerProfile"]["verification"] == "verified"
