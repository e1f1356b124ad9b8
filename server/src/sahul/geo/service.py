"""Geocoding from the bundled table of India's PIN codes, held in memory."""

import csv
from bisect import bisect_left, bisect_right
from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from math import cos, degrees, radians
from operator import attrgetter

from sahul.core.errors import NotFoundError
from sahul.geo.distance import EARTH_RADIUS_METERS, calculate_distance_meters

NEAREST_PIN_RADIUS_METERS = 150_000


@dataclass(frozen=True, slots=True)
class PinArea:
    pin_code: str
    locality: str
    district: str
    state: str
    lat: float
    lng: float


@cache
def load_pin_areas() -> dict[str, PinArea]:
    with (files("sahul.geo") / "pin_codes.csv").open(encoding="utf-8") as table:
        return {
            row["pin_code"]: PinArea(
                row["pin_code"],
                row["locality"],
                row["district"],
                row["state"],
                float(row["lat"]),
                float(row["lng"]),
            )
            for row in csv.DictReader(table)
        }


@cache
def _sort_areas_by_latitude() -> list[PinArea]:
    return sorted(load_pin_areas().values(), key=attrgetter("lat"))


def get_pin_area(pin_code: str) -> PinArea:
    area = load_pin_areas().get(pin_code)
    if area is None:
        raise NotFoundError("pin_not_recognised", field="pinCode")
    return area


def find_pin_distances(lat: float, lng: float, radius_meters: float) -> dict[str, float]:
    """Return the distance in meters of each PIN code within `radius_meters` of a point."""
    lat_margin = degrees(radius_meters / EARTH_RADIUS_METERS)
    lng_margin = lat_margin / cos(radians(min(89, abs(lat) + lat_margin)))
    areas = _sort_areas_by_latitude()
    start_index = bisect_left(areas, lat - lat_margin, key=attrgetter("lat"))
    end_index = bisect_right(areas, lat + lat_margin, key=attrgetter("lat"))
    distances = {
        area.pin_code: calculate_distance_meters(lat, lng, area.lat, area.lng)
        for area in areas[start_index:end_index]
        if abs(area.lng - lng) <= lng_margin
    }
    return {pin_code: meters for pin_code, meters in distances.items() if meters <= radius_meters}


def find_nearest_pin_area(lat: float, lng: float) -> PinArea:
    distances = find_pin_distances(lat, lng, NEAREST_PIN_RADIUS_METERS)
    if not distances:
        raise NotFoundError("no_pin_nearby")
    return get_pin_area(min(distances, key=distances.__getitem__))
