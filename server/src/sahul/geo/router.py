from typing import Annotated

from fastapi import APIRouter, Path

from sahul.core.types import Latitude, Longitude, normalize_digits
from sahul.geo import service
from sahul.geo.schemas import PinAreaResponse

router = APIRouter(tags=["geo"])


@router.get("/pin-codes/nearest")
async def get_nearest_pin_code(lat: Latitude, lng: Longitude) -> PinAreaResponse:
    return PinAreaResponse.model_validate(service.find_nearest_pin_area(lat, lng))


@router.get("/pin-codes/{pinCode}")
async def get_pin_code(pin_code: Annotated[str, Path(alias="pinCode")]) -> PinAreaResponse:
    return PinAreaResponse.model_validate(service.get_pin_area(normalize_digits(pin_code)))
