from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, computed_field

from sahul.core.schemas import Schema
from sahul.core.types import Latitude, Line, Longitude, OptionalText, Text, TypedNumber
from sahul.geo.schemas import PinCode
from sahul.geo.service import get_pin_area


class SiteRequest(Schema):
    id: UUID | None = None
    name: Line
    address: Text
    pin_code: PinCode
    lat: Latitude | None = Field(default=None, description="With `lng`, confirms the position.")
    lng: Longitude | None = None


class SiteChangeRequest(Schema):
    """An omitted field keeps its value. A new PIN code without coordinates resets the position."""

    name: Line | None = None
    address: Text | None = None
    pin_code: PinCode | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None


class SiteResponse(Schema):
    id: UUID
    seeker_id: UUID
    name: str
    address: str
    pin_code: str
    lat: float
    lng: float
    is_position_confirmed: bool
    progress_pct: int
    created_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def locality(self) -> str:
        return get_pin_area(self.pin_code).locality


class ProgressRequest(Schema):
    id: UUID | None = None
    note: OptionalText = ""
    pct: Annotated[int, Field(ge=0, le=100), TypedNumber]


class ProgressResponse(Schema):
    id: UUID
    site_id: UUID
    note: str
    pct: int
    created_at: datetime
