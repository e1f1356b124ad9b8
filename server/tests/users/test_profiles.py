import pytest

from sahul.users.models import User, WorkerProfile

WORKER_PROFILE = {
    "name": "Meena Devi",
    "skill": "helper",
    "experienceYears": 3,
    "dailyRate": 80_000,
    "pinCode": "411001",
}


@pytest.fixture
async def new_user(factory):
    return await factory.create_user()


async def save_worker_profile(user, **fields):
    return await user.client.put("/me/worker-profile", json=WORKER_PROFILE | fields)


async def test_first_worker_profile_sets_the_role_and_the_position_of_the_pin_code(new_user):
    me = (await save_worker_profile(new_user)).json()

    assert (me["role"], me["workerProfile"]["verification"]) == ("worker", "pending")
    assert (me["lat"], me["lng"]) == pytest.approx((18.52, 73.87), abs=0.05)


async def test_seeker_is_shown_by_company_name(new_user):
    body = {"name": "Vikram Patil", "orgName": "Patil Builders", "pinCode": "411001"}

    me = (await new_user.client.put("/me/seeker-profile", json=body)).json()

    assert (me["role"], me["displayName"]) == ("seeker", "Patil Builders")


async def test_seeker_with_a_blank_company_is_shown_by_name(new_user):
    body = {"name": "Anita Deshmukh", "orgName": " ", "pinCode": "411001"}

    me = (await new_user.client.put("/me/seeker-profile", json=body)).json()

    assert me["displayName"] == "Anita Deshmukh"


async def test_role_is_chosen_once(seeker):
    response = await save_worker_profile(seeker)

    assert (response.status_code, response.json()["code"]) == (403, "role_already_chosen")


async def test_typed_input_gives_the_same_profile_as_clean_input(new_user):
    clean_account = (await save_worker_profile(new_user)).json()

    response = await save_worker_profile(
        new_user, name="  Meena \u00a0 Devi\n", pinCode="४११ ००१", dailyRate="८०,०००"
    )

    assert response.json() == clean_account


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("pinCode", "999999", "PIN not recognised"),
        ("pinCode", "4110", "PIN not recognised"),
        ("name", " \u200b ", "Please fill this in."),
        ("name", "a" * 121, "Use at most 120 characters."),
        ("name", "a\x00b", "This text has a character that cannot be saved. Please type it again."),
        ("dailyRate", 9_900, "Enter a daily rate from ₹100 to ₹20,000."),
        ("dailyRate", 2_000_100, "Enter a daily rate from ₹100 to ₹20,000."),
        ("dailyRate", 80_050, "Enter the rate in whole rupees."),
        ("experienceYears", 61, "Enter 60 or less."),
        ("upiId", "meena", "Enter a UPI ID such as name@bank."),
    ],
)
async def test_bad_field_gets_its_message_and_stores_nothing(
    new_user, fetch_all, field, value, expected_message
):
    response = await save_worker_profile(new_user, **{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_message})
    assert await fetch_all(WorkerProfile) == []


async def test_changing_the_name_returns_a_verified_worker_to_pending(worker):
    me = (await save_worker_profile(worker, name="Meena Kumari")).json()

    assert me["workerProfile"]["verification"] == "pending"


async def test_moving_to_another_pin_code_keeps_the_verification(worker):
    me = (await save_worker_profile(worker, pinCode="400001")).json()

    assert (me["pinCode"], me["workerProfile"]["verification"]) == ("400001", "verified")


async def test_omitted_upi_id_is_kept(worker):
    await save_worker_profile(worker, upiId=" Meena@OKbank ")

    me = (await save_worker_profile(worker)).json()

    assert me["workerProfile"]["upiId"] == "meena@okbank"


async def test_push_token_belongs_to_the_last_user_who_registered_it(worker, seeker, fetch_all):
    for user in (worker, seeker):
        await user.client.put("/me/push-token", json={"token": "phone-1", "platform": "android"})

    assert [user.id for user in await fetch_all(User, User.push_token == "phone-1")] == [seeker.id]


async def test_sign_out_removes_the_push_token(factory, fetch_all):
    worker = await factory.create_worker(push_token="phone-1")

    await worker.client.post("/auth/sign-out")

    assert await fetch_all(User, User.push_token == "phone-1") == []


async def test_changing_the_language_keeps_the_muted_categories(worker):
    await worker.client.patch("/me", json={"mutedCategories": ["chat"]})

    me = (await worker.client.patch("/me", json={"language": "ta"})).json()

    assert (me["language"], me["mutedCategories"]) == ("ta", ["chat"])
