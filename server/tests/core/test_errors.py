from sahul.core.types import MAX_PHOTO_BODY_BYTES


async def test_unknown_route_gets_the_error_envelope(client):
    response = await client.get("/no-such-route")

    assert response.json() == {"code": "not_found", "message": "We could not find this."}


async def test_oversized_json_is_refused_with_the_limit(client):
    response = await client.post("/auth/otp/request", json={"phone": "9" * 1_100_000})

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_oversized_photo_is_refused_with_the_limit(worker):
    files = {"file": ("id.jpg", bytes(MAX_PHOTO_BODY_BYTES))}

    response = await worker.client.put("/me/id-photo", files=files)

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


async def test_photo_may_exceed_the_json_limit(worker):
    response = await worker.client.put("/me/id-photo", files={"file": ("id.jpg", bytes(2_000_000))})

    assert response.json()["code"] == "photo_invalid"


async def test_deeply_nested_json_is_refused(client):
    response = await client.post(
        "/auth/otp/request", content="[" * 100_000, headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (400, "request_invalid")


async def test_error_message_follows_accept_language(client):
    response = await client.get("/pin-codes/999999", headers={"Accept-Language": "hi"})

    assert response.json()["message"] == "यह पिन कोड नहीं मिला"
