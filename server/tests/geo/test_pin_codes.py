import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from sahul.geo.distance import calculate_distance_meters
from sahul.geo.service import find_pin_distances, load_pin_areas


@pytest.mark.parametrize("typed_pin_code", ["411001", "411 001", "४११००१"])
async def test_pin_code_resolves_to_its_district(client, typed_pin_code):
    area = (await client.get(f"/pin-codes/{typed_pin_code}")).json()

    assert (area["pinCode"], area["district"], area["state"]) == ("411001", "Pune", "Maharashtra")


async def test_unknown_pin_code_is_not_recognised(client):
    response = await client.get("/pin-codes/999999")

    assert (response.status_code, response.json()["message"]) == (404, "PIN not recognised")


async def test_position_in_leh_suggests_its_pin_code(client):
    response = await client.get("/pin-codes/nearest", params={"lat": 34.164, "lng": 77.585})

    assert response.json()["pinCode"] == "194101"


async def test_position_outside_india_suggests_nothing(client):
    response = await client.get("/pin-codes/nearest", params={"lat": 90, "lng": 0})

    assert response.json()["code"] == "no_pin_nearby"


@settings(max_examples=20)
@given(center=st.sampled_from(list(load_pin_areas().values())), radius=st.integers(0, 50_000))
def test_pin_codes_in_range_equal_a_scan_of_the_whole_table(center, radius):
    expected_pin_codes = {
        area.pin_code
        for area in load_pin_areas().values()
        if calculate_distance_meters(center.lat, center.lng, area.lat, area.lng) <= radius
    }

    assert set(find_pin_distances(center.lat, center.lng, radius)) == expected_pin_codes
