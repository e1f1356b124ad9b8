import logging
import traceback

import pytest

from sahul.adapters import sms
from sahul.adapters.sms import KannelSmsSender, SmsError

PHONE = "9876543210"
PASSWORD = "kannel-secret"
TEXT = "Your code is 482913"


async def send_sms(url, phone=PHONE, text=TEXT, language="en"):
    sender = KannelSmsSender(url, "sahul", PASSWORD, "SAHULX", "1101", {"en": "71", "hi": "72"})
    try:
        await sender.send_sms(phone, text, language)
    finally:
        await sender.close()


@pytest.fixture
def kannel_url(httpserver):
    httpserver.expect_request("/cgi-bin/sendsms", method="POST").respond_with_data(
        "0: Accepted for delivery", status=202
    )
    return httpserver.url_for("/cgi-bin/sendsms")


async def test_posts_the_text_with_credentials_and_dlt_ids(httpserver, kannel_url):
    await send_sms(kannel_url)

    [(request, _)] = httpserver.log
    assert request.data.decode() == TEXT
    assert request.content_type == "text/plain; charset=UTF-8"
    assert {name: value for name, value in request.headers if name.startswith("X-Kannel")} == {
        "X-Kannel-Username": "sahul",
        "X-Kannel-Password": PASSWORD,
        "X-Kannel-From": "SAHULX",
        "X-Kannel-To": "+919876543210",
        "X-Kannel-Coding": "0",
        "X-Kannel-Meta-Data": "?smpp?entity_id=1101&template_id=71",
    }


async def test_sends_hindi_as_ucs2_under_its_own_template(httpserver, kannel_url):
    await send_sms(kannel_url, text="आपका कोड 482913 है", language="hi")

    [(request, _)] = httpserver.log
    assert request.data.decode() == "आपका कोड 482913 है"
    assert request.headers["X-Kannel-Coding"] == "2"
    assert request.headers["X-Kannel-Meta-Data"].endswith("template_id=72")


@pytest.mark.parametrize("phone", ["9123456789", "+919123456789"])
async def test_adds_the_country_code_once(httpserver, kannel_url, phone):
    await send_sms(kannel_url, phone=phone)

    assert httpserver.log[0][0].headers["X-Kannel-To"] == "+919123456789"


async def test_refuses_a_language_without_a_template(httpserver, kannel_url):
    with pytest.raises(SmsError, match="'ta'"):
        await send_sms(kannel_url, language="ta")

    assert httpserver.log == []


@pytest.mark.parametrize("status", [200, 400, 403, 503])
async def test_raises_unless_kannel_accepts(httpserver, status):
    httpserver.expect_request("/").respond_with_data("", status=status)

    with pytest.raises(SmsError, match=str(status)):
        await send_sms(httpserver.url_for("/"))


async def test_raises_when_kannel_never_answers(silent_port, monkeypatch):
    monkeypatch.setattr(sms, "TIMEOUT_SECONDS", 0.01)

    with pytest.raises(SmsError, match="Timeout"):
        await send_sms(f"http://127.0.0.1:{silent_port}")


async def test_keeps_secrets_out_of_logs_and_errors(httpserver, caplog):
    caplog.set_level(logging.DEBUG)
    httpserver.expect_request("/").respond_with_data(f"Number {PHONE} denied", status=403)

    with pytest.raises(SmsError) as raised:
        await send_sms(httpserver.url_for("/"))

    output = caplog.text + "".join(traceback.format_exception(raised.value))
    assert [secret for secret in (PHONE, PASSWORD, TEXT) if secret in output] == []
