import pytest

RATE = {"skill": "helper", "ratePerDay": "1,000", "effectiveDate": "2027-03-01", "reason": "Order"}


async def get_reference_rate(seeker):
    return (await seeker.client.get("/wage-guide?role=helper")).json()["referenceRate"]


async def test_new_rate_reaches_the_job_form_and_the_audit_log(console, seeker):
    await console.submit_form("/wage-rates", **RATE)

    assert await get_reference_rate(seeker) == 100_000
    assert "Helper: ₹565 → ₹1,000 from 1 Mar 2027" in (await console.get("/audit")).text


@pytest.mark.parametrize(
    "fields", [{"ratePerDay": "99"}, {"ratePerDay": "600.50"}, {"effectiveDate": "2027-03-02"}]
)
async def test_invalid_rate_is_refused(console, seeker, fields):
    response = await console.submit_form("/wage-rates", **RATE | fields)

    assert response.is_client_error
    assert await get_reference_rate(seeker) == 56_500
