from datetime import date, datetime
from io import BytesIO

import pytest
from openpyxl import load_workbook
from sqlalchemy import update

from sahul.bookings.models import Booking
from tests.payments.helpers import create_payment, pay_and_confirm

PERIOD = {"startDate": "2027-02-26", "endDate": "2027-03-01"}


@pytest.fixture
async def job(factory, seeker):
    return await factory.create_job(seeker, start_date=date(2027, 2, 25), rate_per_day=75_500)


@pytest.fixture
async def booking(factory, job, worker):
    return await factory.create_booking(job, worker, ["present", "present", "half", "absent"])


async def download_workbook(seeker, site_id, name):
    response = await seeker.client.get(f"/sites/{site_id}/{name}.xlsx", params=PERIOD)
    assert response.status_code == 200, response.text
    return load_workbook(BytesIO(response.content))


def read_rows(sheet):
    return list(sheet.iter_rows(min_row=5, values_only=True))


async def test_the_muster_roll_has_a_column_for_each_day_of_the_period(
    factory, seeker, job, booking
):
    await factory.create_booking(job, await factory.create_worker(name="Arjun"))

    workbook = await download_workbook(seeker, job.site_id, "muster-roll")

    assert read_rows(workbook["Muster roll"]) == [
        ("Arjun", "Helper", 0, None, None, None, None),
        ("Meena Devi", "Helper", 1.5, 1, 0.5, 0, None),
        ("Total", None, 1.5, 1, 0.5, 0, 0),
    ]


async def test_the_wage_register_lists_wages_and_their_receipts(seeker, worker, job, booking):
    paid = await pay_and_confirm(seeker, worker, booking, amount=50_000)
    await create_payment(seeker, booking, method="upi", amount=10_000)

    workbook = await download_workbook(seeker, job.site_id, "wage-register")

    wage_row, _ = read_rows(workbook["Wage register"])
    payment_row, _ = read_rows(workbook["Payments"])
    assert wage_row == ("Meena Devi", "Helper", 755, 1, 1, 1132.5, 500, 100, 1387.5, 0)
    assert payment_row[2:] == (datetime.fromisoformat("2027-03-01"), 500, "Cash", paid["receiptNo"])


async def test_past_days_stay_with_their_site_after_a_reassignment(
    factory, runtime, seeker, job, booking
):
    new_site = await factory.create_site(seeker)
    async with runtime.open_context() as context:
        await context.session.execute(update(Booking).values(site_id=new_site.id))

    old_roll = await download_workbook(seeker, job.site_id, "muster-roll")
    new_roll = await download_workbook(seeker, new_site.id, "muster-roll")

    assert [read_rows(roll.active)[0][2] for roll in (old_roll, new_roll)] == [1.5, 0]


@pytest.mark.parametrize("name", ["muster-roll", "wage-register"])
async def test_names_that_start_like_a_formula_stay_text(factory, seeker, name):
    site = await factory.create_site(seeker, name="=2+2")
    job = await factory.create_job(seeker, site)
    await factory.create_booking(job, await factory.create_worker(name="=1+1"), ["present"])

    sheet = (await download_workbook(seeker, site.id, name)).active

    assert (sheet["A5"].value, sheet["A5"].data_type, sheet["A2"].data_type) == ("=1+1", "s", "s")


@pytest.mark.parametrize("end_date", ["2027-02-25", "2027-12-31"])
async def test_a_reversed_or_overlong_period_is_refused(seeker, job, end_date):
    response = await seeker.client.get(
        f"/sites/{job.site_id}/muster-roll.xlsx", params=PERIOD | {"endDate": end_date}
    )

    assert response.json()["fields"] == {"endDate": "Choose a period of 1 to 92 days."}


async def test_only_the_sites_seeker_gets_its_registers(factory, worker, job):
    path = f"/sites/{job.site_id}/wage-register.xlsx"
    other_seeker = await factory.create_seeker()

    assert (await worker.client.get(path, params=PERIOD)).status_code == 403
    assert (await other_seeker.client.get(path, params=PERIOD)).status_code == 404
