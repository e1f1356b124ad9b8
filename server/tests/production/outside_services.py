"""One loopback server that speaks Kannel's, gorush's and the payment service's protocols."""

import asyncio
import json
from collections import defaultdict
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from uuid import uuid4

from aiohttp import web
from aiohttp.test_utils import TestServer as LocalServer
from standardwebhooks import Webhook

WEBHOOK_SECRET = "whsec_cHJvZHVjdGlvbi10ZXN0LXdlYmhvb2s="


class OutsideServices:
    def __init__(self):
        self.sms_texts = {}
        self.pushed_links = defaultdict(set)
        self.payment_amounts = {}
        self.is_responding = asyncio.Event()
        self.is_responding.set()

    async def handle_sms(self, request):
        self.sms_texts[request.headers["X-Kannel-To"][-10:]] = await request.text()
        await self.is_responding.wait()
        return web.Response(status=202, text="0: Accepted for delivery")

    async def handle_push(self, request):
        notifications = (await request.json())["notifications"]
        await self.is_responding.wait()
        for notification in notifications:
            for token in notification["tokens"]:
                self.pushed_links[token].add(notification["data"]["body"]["link"])
        return web.json_response({"counts": len(notifications), "logs": [], "success": "ok"})

    async def handle_payment(self, request):
        provider_ref = f"pay_{request.headers['Idempotency-Key']}"
        self.payment_amounts[provider_ref] = (await request.json())["amount"]
        await self.is_responding.wait()
        checkout_url = f"https://pay.example/{provider_ref}"
        return web.json_response({"providerRef": provider_ref, "checkoutUrl": checkout_url})


def build_paid_webhook(provider_ref):
    """Return the `content` and `headers` of a signed webhook."""
    content = json.dumps({"providerRef": provider_ref, "status": "paid"})
    message_id, now = f"msg_{uuid4().hex}", datetime.now(UTC)
    headers = {
        "webhook-id": message_id,
        "webhook-timestamp": str(int(now.timestamp())),
        "webhook-signature": Webhook(WEBHOOK_SECRET).sign(message_id, now, content),
    }
    return {"content": content, "headers": headers}


@asynccontextmanager
async def run_outside_services():
    services = OutsideServices()
    app = web.Application()
    app.router.add_post("/cgi-bin/sendsms", services.handle_sms)
    app.router.add_post("/api/push", services.handle_push)
    app.router.add_post("/payments", services.handle_payment)
    async with LocalServer(app) as server:
        services.url = f"http://127.0.0.1:{server.port}"
        try:
            yield services
        finally:
            services.is_responding.set()
