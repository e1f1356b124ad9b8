"""Nearest-neighbour search on `Job.position`, whose distances are chords in meters."""

from math import asin, cos, radians, sin
from typing import Any

from sqlalchemy import ColumnElement, Double, func
from sqlalchemy.dialects.postgresql import array

from sahul.geo.distance import EARTH_RADIUS_METERS
from sahul.jobs.models import Job

Number = ColumnElement[float] | float


def convert_to_cartesian(lat: float, lng: float) -> tuple[float, float, float]:
    parallel_radius = EARTH_RADIUS_METERS * cos(radians(lat))
    return (
        parallel_radius * cos(radians(lng)),
        parallel_radius * sin(radians(lng)),
        EARTH_RADIUS_METERS * sin(radians(lat)),
    )


def convert_arc_to_chord(meters: float) -> float:
    return 2 * EARTH_RADIUS_METERS * sin(meters / (2 * EARTH_RADIUS_METERS))


def convert_chord_to_arc(meters: float) -> float:
    return 2 * EARTH_RADIUS_METERS * asin(meters / (2 * EARTH_RADIUS_METERS))


def build_point(x: Number, y: Number, z: Number) -> ColumnElement[Any]:
    return func.cube(array([x, y, z], type_=Double))


def build_chord(origin: ColumnElement[Any]) -> ColumnElement[float]:
    return Job.position.op("<->", return_type=Double)(origin)


def match_within(origin: ColumnElement[Any], max_chord: Number) -> ColumnElement[bool]:
    # The enclosing box is an index condition, so it ends the scan where few jobs are in range.
    is_in_box = Job.position.bool_op("<@")(func.cube_enlarge(origin, max_chord, 3))
    return is_in_box & (build_chord(origin) <= max_chord)
