import asyncio
import re
from datetime import datetime
from io import BytesIO

import pytest
from pypdf import PdfReader
from sqlalchemy import update

from sahul.core.clock import INDIA
from sahul.payments.erasure import erase_user_data
from sahul.payments.models import ReceiptCounter
from sahul.users.models import User
from tests.payments.helpers import create_payment, get_json, pay_and_confirm, send_outcome


async def get_receipt(actor, payment):
    return await get_json(actor, f"/payments/{payment['id']}/receipt")


async def get_public_page(client, actor, payment):
    return await client.get((await get_receipt(actor, payment))["verificationUrl"])


async def read_pdf(actor, payment, language="en"):
    response = await actor.client.get(
        f"/payments/{payment['id']}/receipt.pdf", headers={"Accept-Language": language}
    )
    assert response.headers["content-type"] == "application/pdf"
    (page,) = PdfReader(BytesIO(response.content)).pages
    return page


async def test_concurrent_payments_get_consecutive_numbers(factory, client, seeker, job):
    payments = []
    for _ in range(6):
        booking = await factory.create_booking(job, await factory.create_worker(), ["present"])
        payments.append(await create_payment(seeker, booking))

    await asyncio.gather(*(send_outcome(client, payment, "succeed") for payment in payments))

    numbers = [item["receiptNo"] for item in (await get_json(seeker, "/payments"))["items"]]
    assert sorted(numbers) == [f"RCPT-20270301-0000{number}" for number in range(1, 7)]


async def test_the_counter_widens_and_restarts_at_midnight_in_india(
    factory, seeker, worker, booking, clock
):
    await factory.insert_row(ReceiptCounter, date=factory.today, last_number=99_999)
    first = await pay_and_confirm(seeker, worker, booking, amount=100)
    clock.set_time(datetime(2027, 3, 2, 0, 5, tzinfo=INDIA))
    second = await pay_and_confirm(seeker, worker, booking, amount=100)

    assert first["receiptNo"] == "RCPT-20270301-100000"
    assert second["receiptNo"] == "RCPT-20270302-00001"


async def test_a_receipt_keeps_the_figures_of_its_moment(seeker, worker, booking):
    payment = await pay_and_confirm(seeker, worker, booking, amount=100_000)
    await pay_and_confirm(seeker, worker, booking)

    receipt = await get_receipt(worker, payment)

    assert (receipt["amountDue"], receipt["presentDays"], receipt["halfDays"]) == (260_000, 4, 1)


async def test_an_erased_name_reads_former_user(runtime, client, seeker, worker, booking):
    payment = await pay_and_confirm(seeker, worker, booking)
    async with runtime.open_context() as context:
        await context.session.execute(update(User).where(User.id == worker.id).values(name=None))

    assert (await get_receipt(seeker, payment))["workerName"] == "Former user"
    assert "Former user" in (await get_public_page(client, seeker, payment)).text


async def test_a_pending_payment_has_no_receipt(seeker, booking):
    payment = await create_payment(seeker, booking)

    assert (await seeker.client.get(f"/payments/{payment['id']}/receipt")).status_code == 404


async def test_the_public_page_shows_first_names_only(client, seeker, worker, booking):
    payment = await pay_and_confirm(seeker, worker, booking)

    page = (await get_public_page(client, worker, payment)).text

    assert "₹3,600" in page
    assert re.findall("<dd>(.*)</dd>", page) == [
        payment["receiptNo"],
        "1 Mar 2027",
        "Meena",
        "Vikram",
    ]


async def test_the_public_page_keeps_a_name_as_text(factory, client, seeker, job):
    worker = await factory.create_worker(name="<b>Meena</b>")
    booking = await factory.create_booking(job, worker, ["present"])

    page = await get_public_page(client, worker, await pay_and_confirm(seeker, worker, booking))

    assert "&lt;b&gt;Meena" in page.text


async def test_a_refunded_receipt_says_so(client, seeker, booking):
    payment = await create_payment(seeker, booking)
    await send_outcome(client, payment, "succeed")
    await send_outcome(client, payment, "refund")

    assert "no longer valid" in (await get_public_page(client, seeker, payment)).text
    assert "no longer valid" in (await read_pdf(seeker, payment)).extract_text()


@pytest.mark.parametrize("token", ["unknown", "%00"])
async def test_an_unknown_token_gets_a_page_that_says_so(client, token):
    response = await client.get(f"/r/{token}")

    assert response.status_code == 404
    assert "No such receipt" in response.text


async def test_the_pdf_shows_the_sign_the_grouping_and_a_bold_conjunct(factory, seeker, job):
    worker = await factory.create_worker(name="लक्ष्मी")
    booking = await factory.create_booking(job, worker, ["present"], rate_per_day=2_000_000)
    payment = await pay_and_confirm(seeker, worker, booking, amount=12_345_650, allowAdvance=True)

    page = await read_pdf(worker, payment)

    assert "₹1,23,456.50" in page.extract_text()
    assert "लक्ष्मी" in page.extract_text()
    fonts = {font["/BaseFont"]: font for font in page["/Resources"]["/Font"].values()}
    (font,) = (font for name, font in fonts.items() if name.endswith("DevanagariBold"))
    # The font maps a glyph back to its letters, so this finds the one glyph of क्ष्.
    assert b"<0915094D0937094D>" in font["/ToUnicode"].get_data()


async def test_the_pdf_is_in_the_readers_language(seeker, worker, booking):
    payment = await pay_and_confirm(seeker, worker, booking)

    assert "नकद" in (await read_pdf(worker, payment, language="hi")).extract_text()


async def test_erasing_a_seeker_removes_the_site_name_and_keeps_the_amount(
    runtime, seeker, worker, booking
):
    payment = await pay_and_confirm(seeker, worker, booking)
    async with runtime.open_context() as context:
        await erase_user_data(context, seeker.id)

    receipt = await get_receipt(worker, payment)

    assert (receipt["siteName"], receipt["amount"]) == ("—", 360_000)
