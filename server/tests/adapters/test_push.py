import json
from dataclasses import replace

import pytest

from sahul.adapters.push import GorushPushSender, PushError, PushMessage, PushTarget

ANDROID = PushTarget("android-token", "android")
IOS = PushTarget("ios-token", "ios")


def create_message(*targets):
    return PushMessage(list(targets), "New job", "Helper, ₹800 a day", "jobs", "/jobs/1")


async def send_pushes(url, *messages):
    sender = GorushPushSender(url, "app.sahul.mobile")
    try:
        return await sender.send_pushes(messages)
    finally:
        await sender.close()


class Gorush:
    def __init__(self, httpserver):
        self.httpserver = httpserver

    async def send(self, *messages, errors_by_token=None):
        logs = [
            {"type": "failed-push", "token": token, "error": error}
            for token, error in (errors_by_token or {}).items()
        ]
        counts = sum(len(message.tokens) for message in messages)
        self.httpserver.expect_request("/api/push", method="POST").respond_with_json(
            {"success": "ok", "counts": counts, "logs": logs}
        )
        return await send_pushes(self.httpserver.url_for("/"), *messages)

    def get_batches(self):
        return [request.json["notifications"] for request, _ in self.httpserver.log]


@pytest.fixture
def gorush(httpserver):
    return Gorush(httpserver)


async def test_android_push_has_a_channel_and_no_broadcast_topic(gorush):
    await gorush.send(create_message(ANDROID))

    [[notification]] = gorush.get_batches()
    assert notification.pop("android")["notification"]["channel_id"] == "jobs"
    assert notification == {
        "tokens": ["android-token"],
        "platform": 2,
        "title": "New job",
        "message": "Helper, ₹800 a day",
        "priority": "high",
        "data": {"body": {"link": "/jobs/1"}},
    }


async def test_ios_push_has_the_bundle_id_as_its_topic(gorush):
    await gorush.send(create_message(ANDROID, IOS))

    [[ios_notification, _]] = gorush.get_batches()
    assert ios_notification["tokens"] == ["ios-token"]
    assert ios_notification["platform"] == 1
    assert ios_notification["topic"] == "app.sahul.mobile"


async def test_only_a_repeated_push_replaces_an_earlier_one(gorush):
    message = create_message(IOS)

    await gorush.send(message, message, replace(message, link="/jobs/2"))

    [[first, repeated, other]] = gorush.get_batches()
    assert first["collapse_id"] == repeated["collapse_id"] != other["collapse_id"]


async def test_splits_tokens_at_500_a_notification(gorush):
    await gorush.send(create_message(*(PushTarget(f"t{index}", "android") for index in range(501))))

    [batch] = gorush.get_batches()
    assert [len(notification["tokens"]) for notification in batch] == [500, 1]


async def test_splits_notifications_at_100_a_request(gorush):
    await gorush.send(*[create_message(ANDROID)] * 101)

    assert [len(batch) for batch in gorush.get_batches()] == [100, 1]


async def test_shortens_long_text_to_fit_the_payload_limit(gorush):
    await gorush.send(replace(create_message(ANDROID), title="🧱" * 4000, body="🧱" * 4000))

    [[notification]] = gorush.get_batches()
    assert len(json.dumps(notification, ensure_ascii=False).encode()) < 4096


async def test_sends_no_request_without_tokens(gorush):
    assert await gorush.send(create_message()) == set()
    assert gorush.get_batches() == []


@pytest.mark.parametrize(
    "error",
    [
        "Unregistered",
        "BadDeviceToken",
        "Requested entity was not found.",
        "The registration token is not a valid FCM registration token",
    ],
)
async def test_returns_dead_tokens(gorush, error):
    dead_tokens = await gorush.send(create_message(IOS), errors_by_token={IOS.token: error})

    assert dead_tokens == {IOS.token}


async def test_keeps_the_token_and_does_not_retry_after_a_partial_failure(gorush):
    errors_by_token = {IOS.token: "ServiceUnavailable"}

    assert await gorush.send(create_message(ANDROID, IOS), errors_by_token=errors_by_token) == set()


async def test_raises_when_nothing_was_delivered(gorush):
    with pytest.raises(PushError):
        await gorush.send(
            create_message(ANDROID), errors_by_token={ANDROID.token: "max capacity reached"}
        )


@pytest.mark.parametrize(("status", "body"), [(503, ""), (200, "<html>")])
async def test_raises_on_an_unexpected_response(httpserver, status, body):
    httpserver.expect_request("/api/push").respond_with_data(body, status=status)

    with pytest.raises(PushError):
        await send_pushes(httpserver.url_for("/"), create_message(ANDROID))


async def test_raises_when_gorush_is_unreachable(refusing_port):
    with pytest.raises(PushError, match="ConnectError"):
        await send_pushes(f"http://127.0.0.1:{refusing_port}", create_message(ANDROID))
