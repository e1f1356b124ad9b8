"""Calls the application's own routes in process, so that sample data obeys every rule."""

from datetime import UTC, datetime, time, timedelta
from typing import Any

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from sahul.auth.service import create_session_token
from sahul.core.clock import INDIA, get_india_date
from sahul.core.translation import Language
from sahul.users.service import get_or_create_user


class SeedApi:
    def __init__(self, app: FastAPI) -> None:
        self._runtime = app.state.runtime
        self._client = AsyncClient(transport=ASGITransport(app), base_url="http://seed")
        self._tokens: dict[str, str] = {}
        self._today = get_india_date(datetime.now(UTC))

    async def create_account(self, phone: str) -> None:
        async with self._runtime.open_context() as context:
            user = await get_or_create_user(context, phone, Language.ENGLISH)
            self._tokens[phone] = await create_session_token(context, user.id)

    async def send_request(
        self, phone: str | None, method: str, path: str, body: Any = None, **options: Any
    ) -> Any:
        """Send a request as the account of `phone`, and return the response's JSON."""
        headers = {"Authorization": f"Bearer {self._tokens[phone]}"} if phone else {}
        response = await self._client.request(method, path, json=body, headers=headers, **options)
        if response.is_error:
            raise RuntimeError(f"{method} {path} answered {response.status_code}: {response.text}")
        return response.json() if response.content else None

    def get_date(self, day: int) -> str:
        """Return the ISO date `day` days from today."""
        return (self._today + timedelta(days=day)).isoformat()

    def get_time(self, day: int, hour: int) -> str:
        """Return `hour` o'clock on `day`, or the real time if that is earlier."""
        moment = datetime.combine(self._today + timedelta(days=day), time(hour), INDIA)
        return min(moment, datetime.now(UTC)).isoformat()

    async def set_clock(self, day: int, hour: int) -> None:
        await self.send_request(None, "PUT", "/dev/clock", {"now": self.get_time(day, hour)})

    async def reset_clock(self) -> None:
        await self.send_request(None, "PUT", "/dev/clock", {"now": datetime.now(UTC).isoformat()})
