from uuid import uuid4

import pytest

from sahul.geo.service import get_pin_area
from sahul.sites.models import Site

SITE = {"name": "Riverside Towers", "address": "12 Station Road", "pinCode": "411001"}
POSITION = {"lat": 18.53, "lng": 73.87}


async def test_a_site_without_coordinates_sits_unconfirmed_on_its_pin_point(seeker):
    response = await seeker.client.post("/sites", json=SITE)

    site, area = response.json(), get_pin_area("411001")
    assert response.status_code == 201
    assert (site["lat"], site["lng"], site["isPositionConfirmed"]) == (area.lat, area.lng, False)


async def test_coordinates_confirm_the_position(seeker):
    site = (await seeker.client.post("/sites", json=SITE | POSITION)).json()

    assert (site["lat"], site["lng"], site["isPositionConfirmed"]) == (18.53, 73.87, True)


@pytest.mark.parametrize(
    ("change", "field"),
    [
        ({"name": "  "}, "name"),
        ({"address": ""}, "address"),
        ({"pinCode": "000000"}, "pinCode"),
        ({"lat": 18.53}, "lng"),
    ],
)
async def test_bad_input_names_its_field_and_stores_nothing(seeker, fetch_all, change, field):
    response = await seeker.client.post("/sites", json=SITE | change)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [field]
    assert await fetch_all(Site) == []


async def test_a_retry_returns_the_same_site(seeker):
    body = SITE | {"id": str(uuid4())}

    first = await seeker.client.post("/sites", json=body)
    second = await seeker.client.post("/sites", json=body)

    assert second.json() == first.json()
    assert len((await seeker.client.get("/sites")).json()["items"]) == 1


async def test_the_id_of_another_seekers_site_is_a_conflict(factory, seeker):
    site = await factory.create_site(await factory.create_seeker())

    response = await seeker.client.post("/sites", json=SITE | {"id": str(site.id)})

    assert response.status_code == 409


async def test_a_worker_cannot_create_a_site(worker):
    assert (await worker.client.post("/sites", json=SITE)).status_code == 403
