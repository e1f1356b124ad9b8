"""Sample data: a Pune marketplace."""

from fastapi import FastAPI

from dev.logins import AGENT
from sahul.users.service import create_agent


async def seed_once(app: FastAPI) -> None:
    async with app.state.runtime.open_context() as context:
        await create_agent(context, AGENT.phone, AGENT.name)
