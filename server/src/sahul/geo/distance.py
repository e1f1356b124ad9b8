"""Distances on a spherical Earth."""

from math import asin, cos, radians, sin, sqrt

EARTH_RADIUS_METERS = 6_371_000


def calculate_distance_meters(lat1: float, lng1: float, lat2: float, lng2: float) -> float:
    haversine = (
        sin(radians(lat2 - lat1) / 2) ** 2
        + cos(radians(lat1)) * cos(radians(lat2)) * sin(radians(lng2 - lng1) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_METERS * asin(min(1, sqrt(haversine)))
