"""What has happened so far today in the sample marketplace."""

from dev.seed.api import SeedApi
from dev.seed.people import (
    IMRAN,
    KOTHRUD,
    LAKSHMI,
    MEENA,
    PATIL,
    RAMESH,
    RIVERSIDE,
    SURESH,
    VIJAY,
    SampleSite,
)
from dev.seed.work import Bookings

CONVERSATION = [
    (PATIL, "कल सुबह 8 बजे गेट नंबर 2 पर आ जाइए।"),
    (RAMESH, "ठीक है। औज़ार लाने हैं?"),
    (PATIL, "नहीं, सब साइट पर मिलेगा।"),
]
PROGRESS_UPDATES = [
    (RIVERSIDE, 58, "Sixth floor slab cast."),
    (RIVERSIDE, 64, "Brickwork finished up to the third floor."),
    (KOTHRUD, 22, "Footings done. Columns start this week."),
]


async def record_today(api: SeedApi, site_ids: dict[SampleSite, str], bookings: Bookings) -> None:
    marks = [
        {
            "bookingId": bookings[worker]["id"],
            "date": api.get_date(0),
            "mark": "present",
            "markedAt": api.get_time(0, 9),
        }
        for worker in (SURESH, IMRAN, LAKSHMI)
    ]
    await api.send_request(PATIL.phone, "PUT", "/attendance", {"marks": marks})

    cash_payment = {"bookingId": bookings[MEENA]["id"], "method": "cash", "amount": 100_000}
    await api.send_request(PATIL.phone, "POST", "/payments", cash_payment)

    for site, percent, note in PROGRESS_UPDATES:
        path = f"/sites/{site_ids[site]}/progress-updates"
        await api.send_request(PATIL.phone, "POST", path, {"note": note, "pct": percent})

    body = {"jobId": bookings[RAMESH]["jobId"]}
    thread = await api.send_request(RAMESH.phone, "POST", "/threads", body)
    for sender, text in CONVERSATION:
        path = f"/threads/{thread['id']}/messages"
        await api.send_request(sender.phone, "POST", path, {"body": text})

    await api.send_request(VIJAY.phone, "PUT", "/me/availability", {"available": False})

    question = {"subject": "Payment by UPI", "body": "How do I change my UPI ID?"}
    await api.send_request(MEENA.phone, "POST", "/tickets", question)
