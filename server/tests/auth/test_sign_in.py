import re

import pytest

from sahul.adapters.sms import SmsError
from sahul.auth.models import OtpChallenge
from tests.fixtures.app import create_client

PHONE = "9876543210"


async def request_code(client, phone=PHONE):
    response = await client.post("/auth/otp/request", json={"phone": phone})
    assert response.status_code == 200, response.text
    inbox = await client.get("/dev/sms", params={"phone": phone})
    return re.search("[0-9]{6}", inbox.json()["items"][0]["text"])[0]


async def submit_code(client, code, phone=PHONE):
    return await client.post("/auth/otp/verify", json={"phone": phone, "code": code})


async def submit_wrong_code(client, code):
    return await submit_code(client, f"{(int(code) + 1) % 1_000_000:06d}")


async def test_correct_code_signs_in_a_new_user_without_a_role(app, client):
    body = (await submit_code(client, await request_code(client))).json()

    me = (await create_client(app, body["token"]).get("/me")).json()
    assert me == body["user"]
    assert (me["phone"], me["role"]) == (PHONE, None)


@pytest.mark.parametrize(
    "typed_phone",
    ["+91 98765-43210", "919876543210", "098765 43210", "९८७६५४३२१०", "\u202a+91 ৯৮৭৬৫৪৩২১০\u202c"],
)
async def test_typed_forms_of_a_number_reach_the_same_account(client, typed_phone):
    response = await submit_code(client, await request_code(client, typed_phone))

    assert response.json()["user"]["phone"] == PHONE


@pytest.mark.parametrize("phone", ["5876543210", "987654321", "98765432101", "", "98765abcde"])
async def test_invalid_number_gets_a_field_message(client, phone):
    response = await client.post("/auth/otp/request", json={"phone": phone})

    assert response.status_code == 422
    assert "10-digit" in response.json()["fields"]["phone"]


async def test_code_works_once(client):
    code = await request_code(client)
    await submit_code(client, code)

    assert (await submit_code(client, code)).json()["code"] == "otp_expired"


async def test_code_expires_after_ten_minutes(client, clock):
    code = await request_code(client)
    clock.advance_time(minutes=10)

    assert (await submit_code(client, code)).json()["code"] == "otp_expired"


async def test_neither_code_nor_number_is_stored_in_clear(client, fetch_all):
    code = await request_code(client)

    [challenge] = await fetch_all(OtpChallenge)
    assert challenge.code_digest != code
    assert PHONE not in challenge.phone_digest


async def test_five_wrong_tries_lock_out_even_the_correct_code(client):
    code = await request_code(client)
    for _ in range(5):
        await submit_wrong_code(client, code)

    response = await submit_code(client, code)

    assert response.status_code == 429
    assert response.json()["message"] == "Too many wrong tries. Try again in 15 minutes."


async def test_lock_ends_after_fifteen_minutes(client, clock):
    code = await request_code(client)
    for _ in range(5):
        await submit_wrong_code(client, code)
    clock.advance_time(minutes=15)

    assert (await submit_code(client, await request_code(client))).status_code == 200


async def test_resend_keeps_the_count_of_wrong_tries_and_the_newest_code_works(client, clock):
    first_try = await submit_wrong_code(client, await request_code(client))
    clock.advance_time(seconds=30)
    newest_code = await request_code(client)
    second_try = await submit_wrong_code(client, newest_code)

    assert first_try.json()["message"] == "Wrong code. 4 tries left."
    assert second_try.json()["message"] == "Wrong code. 3 tries left."
    assert (await submit_code(client, newest_code)).status_code == 200


async def test_resend_within_thirty_seconds_is_refused(client, clock):
    await request_code(client)
    clock.advance_time(seconds=29)

    response = await client.post("/auth/otp/request", json={"phone": PHONE})

    assert (response.status_code, response.json()["code"]) == (429, "otp_resend_too_soon")


async def test_sixth_code_within_an_hour_is_refused(client, clock):
    for _ in range(5):
        await request_code(client)
        clock.advance_time(minutes=1)

    response = await client.post("/auth/otp/request", json={"phone": PHONE})

    assert (response.status_code, response.json()["code"]) == (429, "otp_request_limit")


async def test_known_and_unknown_numbers_get_the_same_answer(client, worker):
    known = await client.post("/auth/otp/request", json={"phone": worker.phone})
    unknown = await client.post("/auth/otp/request", json={"phone": PHONE})

    assert (known.status_code, known.json()) == (unknown.status_code, unknown.json())


async def test_sms_outage_is_reported(client, runtime, monkeypatch):
    async def fail_to_send(*_):
        raise SmsError("gateway answered 503")

    monkeypatch.setattr(runtime.adapters.sms, "send_sms", fail_to_send)

    response = await client.post("/auth/otp/request", json={"phone": PHONE})

    assert (response.status_code, response.json()["code"]) == (503, "sms_unavailable")


async def test_sms_is_in_the_language_of_the_request(client, runtime):
    await client.post(
        "/auth/otp/request", json={"phone": PHONE}, headers={"Accept-Language": "hi-IN,en;q=0.8"}
    )

    assert "साहुल कोड" in runtime.adapters.sms.messages[0].text


async def test_session_expires_after_ninety_days(app, client, clock):
    token = (await submit_code(client, await request_code(client))).json()["token"]
    clock.advance_time(days=90)

    assert (await create_client(app, token).get("/me")).status_code == 401


async def test_sign_out_revokes_the_session(worker):
    await worker.client.post("/auth/sign-out")

    assert (await worker.client.get("/me")).status_code == 401


async def test_altered_token_is_refused(app, worker):
    assert (await create_client(app, f"{worker.token}A").get("/me")).status_code == 401
