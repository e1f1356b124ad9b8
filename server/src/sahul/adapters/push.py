import hashlib
import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Any, Protocol

import httpx
import structlog
from pydantic import BaseModel, ValidationError

# In sync mode gorush answers only after APNs and FCM have.
TIMEOUT_SECONDS = 30.0
MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_TOKENS_PER_NOTIFICATION = 500
# APNs and FCM refuse a payload above 4 KB, and a character takes up to 4 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 400
GORUSH_PLATFORMS = {"ios": 1, "android": 2}
# gorush passes on APNs' reason or FCM's message as free text.
DEAD_TOKEN_ERROR = re.compile(
    "BadDeviceToken|ExpiredToken|Unregistered|NotRegistered"
    "|Requested entity was not found|not a valid FCM registration token",
    re.IGNORECASE,
)

logger = structlog.get_logger()


@dataclass(frozen=True)
class PushTarget:
    token: str
    platform: str
    """`android` or `ios`."""


@dataclass(frozen=True)
class PushMessage:
    tokens: list[PushTarget]
    title: str
    body: str
    category: str
    """The id of the Android channel."""
    link: str | None
    """The app route that a tap opens."""


class PushError(Exception):
    """Delivery failed and should be retried."""


class PushSender(Protocol):
    async def send_pushes(self, messages: Sequence[PushMessage]) -> set[str]:
        """Deliver `messages` and return the tokens that are dead, or raise PushError."""


class _GorushFailure(BaseModel):
    token: str
    error: str


class _GorushResponse(BaseModel):
    counts: int
    logs: list[_GorushFailure]


def _split_into_batches(items: list[Any], batch_size: int) -> Iterator[list[Any]]:
    for start in range(0, len(items), batch_size):
        yield items[start : start + batch_size]


class GorushPushSender:
    """Sends through the gorush server at the base address `url`."""

    def __init__(self, url: str, ios_bundle_id: str) -> None:
        self._ios_bundle_id = ios_bundle_id
        self._client = httpx.AsyncClient(base_url=url, timeout=TIMEOUT_SECONDS)

    async def send_pushes(self, messages: Sequence[PushMessage]) -> set[str]:
        notifications = [
            notification
            for message in messages
            for notification in self._build_notifications(message)
        ]
        dead_tokens: set[str] = set()
        for batch in _split_into_batches(notifications, MAX_NOTIFICATIONS_PER_REQUEST):
            dead_tokens |= await self._send_batch(batch)
        return dead_tokens

    async def close(self) -> None:
        await self._client.aclose()

    def _build_notifications(self, message: PushMessage) -> Iterator[dict[str, Any]]:
        for platform, platform_code in GORUSH_PLATFORMS.items():
            tokens = [target.token for target in message.tokens if target.platform == platform]
            for token_batch in _split_into_batches(tokens, MAX_TOKENS_PER_NOTIFICATION):
                yield {
                    "tokens": token_batch,
                    "platform": platform_code,
                    "title": message.title[:MAX_TITLE_LENGTH],
                    "message": message.body[:MAX_BODY_LENGTH],
                    "priority": "high",
                    # expo-notifications reads custom data from `body`.
                    "data": {"body": {"link": message.link}},
                    **self._build_platform_fields(message, platform),
                }

    def _build_platform_fields(self, message: PushMessage, platform: str) -> dict[str, Any]:
        # A retried push replaces its first copy on the phone instead of showing twice.
        content = f"{message.title}\n{message.body}\n{message.link}"
        collapse_id = hashlib.sha256(content.encode()).hexdigest()[:32]
        if platform == "ios":
            return {"topic": self._ios_bundle_id, "sound": "default", "collapse_id": collapse_id}
        # Never `topic` here: on Android it is a broadcast.
        return {"android": {"notification": {"channel_id": message.category, "tag": collapse_id}}}

    async def _send_batch(self, notifications: list[dict[str, Any]]) -> set[str]:
        result = await self._post_notifications(notifications)
        dead = [failure for failure in result.logs if DEAD_TOKEN_ERROR.search(failure.error)]
        undelivered_count = len(result.logs) - len(dead)
        if undelivered_count:
            if len(result.logs) >= result.counts:
                raise PushError(f"gorush delivered none of {result.counts} pushes")
            # A retry would sound again on every phone that did get its push.
            logger.warning("pushes_undelivered", count=undelivered_count, total=result.counts)
        return {failure.token for failure in dead}

    async def _post_notifications(self, notifications: list[dict[str, Any]]) -> _GorushResponse:
        try:
            response = await self._client.post("/api/push", json={"notifications": notifications})
            if not response.is_success:
                raise PushError(f"gorush answered with status {response.status_code}")
            return _GorushResponse.model_validate_json(response.content)
        except (httpx.HTTPError, ValidationError) as error:
            raise PushError(f"gorush request failed with {type(error).__name__}") from None
