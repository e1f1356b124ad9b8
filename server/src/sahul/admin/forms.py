"""Field types of the console's forms, in which agents type rupees."""

import re
from decimal import Decimal
from typing import Annotated

from pydantic import BeforeValidator

from sahul.core.types import (
    PAISE_PER_RUPEE,
    Amount,
    DailyRate,
    create_field_error,
    normalize_digits,
)


def _convert_rupees_to_paise(text: str) -> int:
    number = normalize_digits(text).replace(",", "").removeprefix("₹")
    # `normalize_digits` drops hyphens, which would make a negative amount positive.
    if "-" in text or not re.fullmatch(r"[0-9]{1,7}(\.[0-9]{1,2})?", number):
        raise create_field_error("rupees_invalid")
    return int(Decimal(number) * PAISE_PER_RUPEE)


RupeeAmount = Annotated[Amount, BeforeValidator(_convert_rupees_to_paise)]
RupeeRate = Annotated[DailyRate, BeforeValidator(_convert_rupees_to_paise)]
