"""Bounded input types. Each accepts what people really type and yields one canonical value."""

import re
import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated

from pydantic import AfterValidator, AwareDatetime, BeforeValidator, Field, StringConstraints
from pydantic_core import PydanticCustomError

from sahul.core.translation import get_request_language, translate

PAISE_PER_RUPEE = 100
MIN_DAILY_RATE = 100 * PAISE_PER_RUPEE
MAX_DAILY_RATE = 20_000 * PAISE_PER_RUPEE
MAX_INT32 = 2**31 - 1
MAX_TEXT_LENGTH = 4000
# A 10 MB photo and its multipart framing.
MAX_PHOTO_BODY_BYTES = 10 * 1024 * 1024 + 4096

_CONTROL_CHARACTER = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f\ufffe\uffff]")
# Spaces, dashes, brackets and the invisible marks that come with a pasted number.
_DIGIT_SEPARATOR = re.compile(r"[\s\-\u2010-\u2015()\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]")
_PHONE = re.compile(r"(?:\+?91|0091|\+?910|0)?([6-9][0-9]{9})")


def create_field_error(code: str) -> PydanticCustomError:
    """Build the error that a validator raises; the user sees the message `errors.<code>`."""
    return PydanticCustomError(code, code)


def normalize_digits(text: str) -> str:
    """Convert the digits of any script to ASCII and drop separators."""
    compact_text = _DIGIT_SEPARATOR.sub("", text)
    return "".join(str(unicodedata.decimal(character, character)) for character in compact_text)


def _parse_phone(text: str) -> str:
    match = _PHONE.fullmatch(normalize_digits(text))
    if not match:
        raise create_field_error("phone_invalid")
    return match[1]


def _clean_text(text: str) -> str:
    if _CONTROL_CHARACTER.search(text):
        raise create_field_error("text_invalid")
    return unicodedata.normalize("NFC", text.replace("\r\n", "\n"))


def _clean_line(text: str) -> str:
    return _clean_text(" ".join(text.split()))


def _require_visible_text(text: str) -> str:
    if all(unicodedata.category(character) in ("Cf", "Zs") for character in text):
        raise create_field_error("field_required")
    return text


def _normalize_number(value: object) -> object:
    if isinstance(value, bool):
        raise create_field_error("number_invalid")
    return normalize_digits(value).replace(",", "") if isinstance(value, str) else value


def _check_daily_rate(paise: int) -> int:
    if not MIN_DAILY_RATE <= paise <= MAX_DAILY_RATE:
        raise create_field_error("rate_out_of_range")
    if paise % PAISE_PER_RUPEE:
        raise create_field_error("rate_not_whole_rupees")
    return paise


def _check_year(value: date) -> date:
    if not 2000 <= value.year <= 2100:
        raise create_field_error("date_invalid")
    return value


def _convert_to_utc(moment: datetime) -> datetime:
    return moment.astimezone(UTC)


def _replace_erased_name(name: object) -> object:
    return name or translate(get_request_language(), "common.formerUser")


TypedNumber = BeforeValidator(_normalize_number)

Phone = Annotated[str, Field(max_length=40), AfterValidator(_parse_phone)]
OptionalLine = Annotated[str, Field(max_length=120), AfterValidator(_clean_line)]
Line = Annotated[OptionalLine, AfterValidator(_require_visible_text)]
OptionalText = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH),
    AfterValidator(_clean_text),
]
Text = Annotated[OptionalText, AfterValidator(_require_visible_text)]
DailyRate = Annotated[int, TypedNumber, AfterValidator(_check_daily_rate)]
Amount = Annotated[int, Field(ge=1, le=MAX_INT32), TypedNumber]
Latitude = Annotated[float, Field(ge=-90, le=90, allow_inf_nan=False)]
Longitude = Annotated[float, Field(ge=-180, le=180, allow_inf_nan=False)]
Date = Annotated[date, AfterValidator(_check_year)]
Timestamp = Annotated[AwareDatetime, AfterValidator(_check_year), AfterValidator(_convert_to_utc)]

# For responses: a deleted user's name is NULL, and reads "Former user".
DisplayName = Annotated[str, BeforeValidator(_replace_erased_name)]
