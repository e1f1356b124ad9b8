"""Alembic's environment: uses the caller's connection, or connects to DATABASE_URL."""

import asyncio
from importlib import import_module
from pkgutil import walk_packages

from alembic import context
from sqlalchemy import Connection

import sahul
from sahul.core.database import create_engine
from sahul.core.models import Base
from sahul.core.settings import DatabaseSettings


def import_all_models() -> None:
    for module in walk_packages(sahul.__path__, "sahul."):
        if module.name.endswith(".models"):
            import_module(module.name)


def run_migrations(connection: Connection) -> None:
    import_all_models()
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(DatabaseSettings().database_url)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    asyncio.run(connect_and_run_migrations())
