"""Nearest-neighbour search on `Job.position`, whose distances are chords in meters."""

from math import asin, cos, radians, sin
from typing import Any

from sqlalchemy import ColumnElement, Double, and_, false, func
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


def match_within(
    origin: ColumnElement[Any], max_chord: Number, *conditions: ColumnElement[bool]
) -> ColumnElement[bool]:
    """Match the jobs in range that meet `conditions`, for a query ordered by `build_chord`."""
    # The enclosing box is an index condition, so it ends the scan where few jobs are in range.
    is_in_box = Job.position.bool_op("<@")(func.cube_enlarge(origin, max_chord, 3))
    # PostgreSQL estimates any box at 0.1% of the rows. With the other conditions it would expect
    # too few rows to need the index's order, and sort a whole metro; coalesce hides them from it.
    is_match = and_(build_chord(origin) <= max_chord, *conditions)
    return is_in_box & func.coalesce(is_match, false())
