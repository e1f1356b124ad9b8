from typing import Annotated

from pydantic import AfterValidator, Field

from sahul.core.schemas import Schema
from sahul.core.types import create_field_error, normalize_digits
from sahul.geo.service import load_pin_areas


def _parse_pin_code(text: str) -> str:
    pin_code = normalize_digits(text)
    if pin_code not in load_pin_areas():
        raise create_field_error("pin_not_recognised")
    return pin_code


PinCode = Annotated[str, Field(max_length=20), AfterValidator(_parse_pin_code)]


class PinAreaResponse(Schema):
    pin_code: str
    locality: str
    district: str
    state: str
    lat: float
    lng: float
