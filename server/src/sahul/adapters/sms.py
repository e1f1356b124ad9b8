from collections.abc import Mapping
from typing import Protocol
from urllib.parse import urlencode

import httpx

TIMEOUT_SECONDS = 10.0
GSM_7_BIT_CODING = "0"
UCS_2_CODING = "2"


class SmsError(Exception):
    """The gateway did not accept the SMS. The message holds no phone number or text."""


class SmsSender(Protocol):
    async def send_sms(self, phone: str, text: str, language: str) -> None:
        """Send `text` to the Indian mobile number `phone`, or raise SmsError."""


class KannelSmsSender:
    """Sends through Kannel's `sendsms` interface, with India's DLT ids as SMPP parameters."""

    def __init__(
        self,
        url: str,
        username: str,
        password: str,
        sender_id: str,
        entity_id: str,
        template_ids: Mapping[str, str],
    ) -> None:
        self._url = url
        self._entity_id = entity_id
        self._template_ids = template_ids
        self._client = httpx.AsyncClient(
            timeout=TIMEOUT_SECONDS,
            headers={
                "Content-Type": "text/plain; charset=UTF-8",
                "X-Kannel-Username": username,
                "X-Kannel-Password": password,
                "X-Kannel-From": sender_id,
            },
        )

    async def send_sms(self, phone: str, text: str, language: str) -> None:
        # Carriers silently drop a text that does not match its registered template.
        if language not in self._template_ids:
            raise SmsError(f"template_ids has no DLT template id for language {language!r}")
        dlt_ids = {"entity_id": self._entity_id, "template_id": self._template_ids[language]}
        headers = {
            # Without the plus sign Kannel marks the number as national.
            "X-Kannel-To": f"+91{phone.removeprefix('+91')}",
            # Kannel garbles Indic text in the default coding, and still answers 202.
            "X-Kannel-Coding": GSM_7_BIT_CODING if text.isascii() else UCS_2_CODING,
            "X-Kannel-Meta-Data": f"?smpp?{urlencode(dlt_ids)}",
        }
        try:
            # A GET would put the password and the text into the URL that httpx logs.
            response = await self._client.post(self._url, content=text, headers=headers)
        except httpx.HTTPError as error:
            raise SmsError(f"Kannel request failed with {type(error).__name__}") from None
        # The response body is left out because it can repeat the phone number.
        if response.status_code != httpx.codes.ACCEPTED:
            raise SmsError(f"Kannel answered with status {response.status_code}")

    async def close(self) -> None:
        await self._client.aclose()
