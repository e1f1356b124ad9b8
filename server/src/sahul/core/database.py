"""Connections to PostgreSQL."""

import asyncpg
from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import AsyncEngine, async_sessionmaker, create_async_engine

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 20
POOL_TIMEOUT_SECONDS = 10


class DatabaseUnreachableError(Exception):
    def __init__(self, database_url: str, cause: Exception) -> None:
        url = make_url(database_url).set(query={}).render_as_string(hide_password=True)
        super().__init__(
            f"Cannot connect to PostgreSQL at {url} ({cause or type(cause).__name__}). "
            "Start it, or set DATABASE_URL to postgresql://user:password@host:port/database."
        )


async def open_connection(database_url: str) -> asyncpg.Connection:
    # asyncpg parses the URL itself, so libpq parameters such as sslmode work unchanged.
    return await asyncpg.connect(database_url, timeout=CONNECT_TIMEOUT_SECONDS)


async def check_connection(database_url: str) -> None:
    try:
        connection = await open_connection(database_url)
    except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError) as error:
        raise DatabaseUnreachableError(database_url, error) from None
    await connection.close()


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: open_connection(database_url),
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


class Database:
    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(database_url)
        self.create_session = async_sessionmaker(
            self.engine, expire_on_commit=False, close_resets_only=False
        )
        self.create_autocommit_session = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT"),
            expire_on_commit=False,
            close_resets_only=False,
        )
