from uuid import UUID

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import delete

from sahul.geo.distance import calculate_distance_meters
from sahul.geo.service import get_pin_area
from sahul.users.models import Skill, User, WorkerProfile

# From the center of Pune to beyond the largest radius.
PIN_CODES = ["411001", "411002", "411014", "411038", "412207", "410501", "400001"]

profiles = st.fixed_dictionaries(
    {
        "skill": st.sampled_from(Skill),
        "pin_code": st.sampled_from([*PIN_CODES, None]),
        "m_rating": st.sampled_from([0, 1, 3.5, 4, 13 / 3, 4.5, 5]),
        "is_priority": st.booleans(),
        "available": st.booleans(),
        "verification": st.sampled_from(["verified", "verified", "verified", "pending"]),
    }
)
searches = st.fixed_dictionaries(
    {
        "radiusKm": st.sampled_from([50, 25, 10, 5]),
        "minRating": st.sampled_from([0, 0, 4, 4.5]),
        "availableOnly": st.booleans(),
        "limit": st.integers(1, 6),
    },
    optional={"skill": st.sampled_from([skill.value for skill in Skill])},
)


def rank_by_formula(profiles_by_id, search):
    center = get_pin_area("411001")
    keys = []
    for user_id, profile in profiles_by_id.items():
        if profile["pin_code"] is None or profile["verification"] != "verified":
            continue
        area = get_pin_area(profile["pin_code"])
        distance_km = calculate_distance_meters(center.lat, center.lng, area.lat, area.lng) / 1000
        rating, radius_km = profile["m_rating"], search["radiusKm"]
        if distance_km > radius_km or rating < search["minRating"]:
            continue
        if search["availableOnly"] and not profile["available"]:
            continue
        is_match = profile["skill"] == search.get("skill")
        score = 0.5 * is_match + 0.3 * (1 - distance_km / radius_km) + 0.2 * rating / 5
        keys.append((is_match, profile["is_priority"], score, user_id))
    return [str(key[-1]) for key in sorted(keys, reverse=True)]


async def replace_workers(factory, profiles_by_id):
    async with factory.runtime.open_context() as context:
        await context.session.execute(delete(WorkerProfile))
        await context.session.execute(delete(User).where(User.role == "worker"))
        context.session.add_all(
            User(id=user_id, role="worker", name="Meena", language="en", created_at=factory.now)
            for user_id in profiles_by_id
        )
        await context.session.flush()
        context.session.add_all(
            WorkerProfile(user_id=user_id, experience_years=1, daily_rate=80_000, **profile)
            for user_id, profile in profiles_by_id.items()
        )


async def fetch_all_pages(seeker, search):
    page = (await seeker.client.get("/workers", params=search)).json()
    workers = page["items"]
    while cursor := page["nextCursor"]:
        page = (await seeker.client.get("/workers", params=search | {"cursor": cursor})).json()
        workers += page["items"]
    return workers


@given(worker_profiles=st.lists(profiles, min_size=20, max_size=50), search=searches)
async def test_order_and_paging_equal_the_formula(factory, seeker, worker_profiles, search):
    profiles_by_id = {UUID(int=index): profile for index, profile in enumerate(worker_profiles)}
    await replace_workers(factory, profiles_by_id)

    workers = await fetch_all_pages(seeker, search)

    assert [worker["id"] for worker in workers] == rank_by_formula(profiles_by_id, search)


async def test_a_search_can_center_on_a_site(factory, seeker, worker):
    site = await factory.create_site(seeker, "400001")
    await factory.create_worker("Imran Ansari", "400001")

    workers = await fetch_all_pages(seeker, {"siteId": str(site.id)})

    assert [(found["name"], found["distanceKm"]) for found in workers] == [("Imran Ansari", 0)]


async def test_a_search_can_center_on_a_pin_code(factory, seeker, worker):
    await factory.create_worker("Imran Ansari", "400001")

    workers = await fetch_all_pages(seeker, {"pinCode": "४०० ००१"})

    assert [found["name"] for found in workers] == ["Imran Ansari"]


@pytest.mark.parametrize(
    "parameters", [{"radiusKm": 0}, {"minRating": "nan"}, {"pinCode": "000000"}, {"cursor": "x"}]
)
async def test_a_bad_filter_is_refused_by_name(seeker, parameters):
    response = await seeker.client.get("/workers", params=parameters)

    assert response.json()["fields"].keys() == parameters.keys()


async def test_a_worker_cannot_search_workers(worker):
    assert (await worker.client.get("/workers")).status_code == 403
