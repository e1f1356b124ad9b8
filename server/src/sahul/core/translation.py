"""Messages in the user's language, from the JSON catalogs in `sahul/locales`."""

import json
from contextvars import ContextVar
from datetime import date, datetime
from enum import StrEnum
from functools import cache, lru_cache
from importlib.resources import files
from typing import Any

from babel import Locale, dates, numbers

from sahul.core.clock import INDIA


class Language(StrEnum):
    ENGLISH = "en"
    HINDI = "hi"
    MARATHI = "mr"
    BENGALI = "bn"
    TAMIL = "ta"
    TELUGU = "te"
    KANNADA = "kn"
    GUJARATI = "gu"


request_language = ContextVar("request_language", default=Language.ENGLISH)


def get_request_language() -> Language:
    return request_language.get()


@lru_cache(maxsize=256)
def parse_accept_language(header: str) -> Language:
    """Return the first supported language in an Accept-Language header, else English."""
    for language_range in header.lower().split(","):
        code = language_range.split(";")[0].split("-")[0].strip()
        if code in list(Language):
            return Language(code)
    return Language.ENGLISH


@cache
def load_catalog(language: Language) -> dict[str, str]:
    directory = files("sahul") / "locales" / language
    catalog: dict[str, str] = {}
    for path in directory.iterdir():
        catalog |= json.loads(path.read_text(encoding="utf-8"))
    return catalog


@cache
def _get_locale(language: Language) -> Locale:
    return Locale(language, "IN")


def format_money(paise: int) -> str:
    """Format with Indian grouping, and with paise only when there are some: ₹1,23,456.50."""
    pattern = "₹#,##,##0.00" if paise % 100 else "₹#,##,##0"
    return numbers.format_decimal(paise / 100, pattern, locale=_get_locale(Language.ENGLISH))


def format_date(language: Language, day: date, pattern: str = "d MMM") -> str:
    return dates.format_date(day, pattern, locale=_get_locale(language))


def format_datetime(language: Language, moment: datetime) -> str:
    return dates.format_datetime(moment, "d MMM y, h:mm a", INDIA, _get_locale(language))


def _format_parameter(language: Language, name: str, value: Any) -> Any:
    if name.endswith(("amount", "rate")):
        return format_money(value)
    if name.endswith("date"):
        return format_date(language, date.fromisoformat(str(value)))
    if name.endswith("name"):
        return value or translate(language, "common.formerUser")
    if name in ("skill", "level", "mark", "method"):
        return translate(language, f"{name}.{value}")
    return value


def translate(language: Language, key: str, /, **parameters: Any) -> str:
    """Render the message `key`. A parameter's name selects its format.

    - `…amount`, `…rate`: paise, shown as rupees.
    - `…date`: a date or an ISO date.
    - `…name`: a user's name; `None` reads "Former user".
    - `skill`, `level`, `mark`, `method`: an enum value, shown as the message `<name>.<value>`.
    - `count`: selects `<key>.one` or `<key>.other` where the message has plural forms.
    """
    catalog = load_catalog(language)
    if key not in catalog and "count" in parameters:
        key = f"{key}.{_get_locale(language).plural_form(parameters['count'])}"
    return catalog[key].format_map(
        {name: _format_parameter(language, name, value) for name, value in parameters.items()}
    )
