from string import Formatter

import pytest

from sahul.core.translation import (
    Language,
    format_money,
    load_catalog,
    parse_accept_language,
    translate,
)


def find_placeholders(catalog):
    return {
        key: {name for _, name, _, _ in Formatter().parse(message) if name}
        for key, message in catalog.items()
    }


@pytest.mark.parametrize("language", [code for code in Language if code != Language.ENGLISH])
def test_catalog_has_the_keys_and_placeholders_of_english(language):
    english_placeholders = find_placeholders(load_catalog(Language.ENGLISH))

    assert find_placeholders(load_catalog(language)) == english_placeholders


@pytest.mark.parametrize(
    ("paise", "expected_text"),
    [(37_750, "₹377.50"), (12_460_000, "₹1,24,600"), (12_345_650, "₹1,23,456.50"), (0, "₹0")],
)
def test_money_has_indian_grouping(paise, expected_text):
    assert format_money(paise) == expected_text


def test_count_selects_the_plural_form():
    assert translate(Language.ENGLISH, "errors.otp_wrong", count=1) == "Wrong code. 1 try left."


@pytest.mark.parametrize(
    ("header", "expected_language"), [("hi-IN", "hi"), ("fr, TA;q=0.8", "ta"), ("", "en")]
)
def test_first_supported_language_is_chosen(header, expected_language):
    assert parse_accept_language(header) == expected_language
