from datetime import timedelta
from io import BytesIO

import pytest
from pypdf import PdfReader

from sahul.core.translation import Language
from sahul.users.models import Skill
from tests.rewards.helpers import complete_booking, rate_booking


async def download_pages(worker, language="en"):
    response = await worker.client.get("/me/work-record.pdf", headers={"Accept-Language": language})
    assert response.headers["content-type"] == "application/pdf"
    return PdfReader(BytesIO(response.content)).pages


async def test_record_shows_days_skills_rating_and_level(factory, seeker, worker):
    booking = await complete_booking(factory, seeker, worker, ["present"] * 30 + ["half"])
    await complete_booking(factory, seeker, worker, ["present"] * 70, role="karigar")
    await rate_booking(seeker, booking, 5)

    [page] = await download_pages(worker)

    text = " ".join(page.extract_text().split())
    for expected in (
        "Meena Devi",
        "ID verified",
        "100 Verified days of work",
        "5.0 / 5",
        "Supervisor Level",
        "Days as Karigar 70",
        "Days as Helper 30.5",
    ):
        assert expected in text


async def test_record_shows_no_wages_and_no_phone_number(factory, seeker, worker):
    await complete_booking(factory, seeker, worker)

    [page] = await download_pages(worker)

    assert "800" not in page.extract_text()
    assert worker.phone not in page.extract_text()


async def test_record_of_an_unverified_worker_claims_no_verification(factory):
    [page] = await download_pages(await factory.create_worker(verification="pending"))

    assert "ID verified" not in page.extract_text()


@pytest.mark.parametrize("language", [Language.ENGLISH, Language.TAMIL])
async def test_longest_names_and_history_fit_one_page(factory, language):
    long_name = ("வெங்கடேஸ்வரன் " * 9)[:120]
    worker = await factory.create_worker(long_name)
    seeker = await factory.create_seeker(long_name)
    site = await factory.create_site(seeker, name="W" * 120)
    for index, role in enumerate([*Skill] * 2, start=1):
        start_date = factory.today - timedelta(weeks=index)
        job = await factory.create_job(seeker, site, role=role, start_date=start_date)
        await factory.create_booking(job, worker, ["present"])

    assert len(await download_pages(worker, language)) == 1
