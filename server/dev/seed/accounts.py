"""Signs the sample people up and creates their sites."""

from io import BytesIO

from PIL import Image, ImageDraw

from dev.seed.api import SeedApi
from dev.seed.people import SampleSeeker, SampleSite, SampleWorker
from sahul.core.types import PAISE_PER_RUPEE
from sahul.geo.service import get_pin_area

# About 600 m, so that a site is not exactly on its PIN code's point.
SITE_OFFSET_DEGREES = 0.004


def draw_id_card(name: str) -> bytes:
    card = Image.new("RGB", (860, 540), "#F4F6F9")
    draw = ImageDraw.Draw(card)
    draw.rectangle((0, 0, 860, 110), fill="#1D4ED8")
    draw.text((40, 32), "Sample identity card", fill="white", font_size=42)
    draw.rectangle((40, 160, 280, 480), fill="#D1D5DB")
    draw.ellipse((100, 210, 220, 330), fill="#6B7280")
    draw.pieslice((60, 350, 260, 610), 180, 360, fill="#6B7280")
    draw.text((330, 200), name, fill="#1A1D26", font_size=48)
    draw.text((330, 290), "XXXX XXXX 0000", fill="#4B5563", font_size=36)
    buffer = BytesIO()
    card.save(buffer, "JPEG")
    return buffer.getvalue()


async def create_worker(api: SeedApi, worker: SampleWorker) -> None:
    await api.create_account(worker.phone)
    profile = {
        "name": worker.name,
        "skill": worker.skill,
        "experienceYears": worker.experience_years,
        "dailyRate": worker.daily_rupees * PAISE_PER_RUPEE,
        "pinCode": worker.pin_code,
        "upiId": f"worker{worker.phone[-2:]}@sample",
    }
    await api.send_request(worker.phone, "PUT", "/me/worker-profile", profile)
    files = {"file": ("id.jpg", draw_id_card(worker.name))}
    await api.send_request(worker.phone, "PUT", "/me/id-photo", files=files)
    if worker.is_verified:
        await api.send_request(None, "POST", "/dev/verifications", {"phone": worker.phone})


async def create_seeker(api: SeedApi, seeker: SampleSeeker) -> None:
    await api.create_account(seeker.phone)
    profile = {"name": seeker.name, "orgName": seeker.org_name, "pinCode": seeker.pin_code}
    await api.send_request(seeker.phone, "PUT", "/me/seeker-profile", profile)


async def create_site(api: SeedApi, site: SampleSite) -> str:
    area = get_pin_area(site.pin_code)
    body = {
        "name": site.name,
        "address": site.address,
        "pinCode": site.pin_code,
        "lat": area.lat + SITE_OFFSET_DEGREES,
        "lng": area.lng - SITE_OFFSET_DEGREES,
    }
    return (await api.send_request(site.seeker.phone, "POST", "/sites", body))["id"]
