import re
from typing import Annotated

from pydantic import AfterValidator, Field

from sahul.core.schemas import Schema
from sahul.core.types import Phone, create_field_error, normalize_digits
from sahul.users.schemas import UserResponse


def _parse_otp_code(text: str) -> str:
    code = normalize_digits(text)
    if not re.fullmatch("[0-9]{6}", code):
        raise create_field_error("otp_invalid")
    return code


class OtpRequest(Schema):
    phone: Phone


class OtpResponse(Schema):
    resend_after_seconds: int


class OtpVerificationRequest(Schema):
    phone: Phone
    code: Annotated[str, Field(max_length=20), AfterValidator(_parse_otp_code)]


class SignInResponse(Schema):
    token: str
    user: UserResponse
