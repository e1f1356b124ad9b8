"""Applies the migrations from inside a running event loop."""

from alembic import command
from alembic.config import Config
from sqlalchemy import Connection, func, select

from sahul.core.database import check_connection, create_engine

MIGRATION_LOCK_KEY = 1


def create_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "sahul:migrations")
    return config


async def migrate_database(database_url: str) -> None:
    await check_connection(database_url)
    engine = create_engine(database_url)
    async with engine.begin() as connection:
        # Several processes may migrate at once during a deployment.
        await connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_KEY)))
        await connection.run_sync(
            lambda sync_connection: command.upgrade(create_alembic_config(sync_connection), "head")
        )
    await engine.dispose()
