"""Creates and drops databases on the server that a URL names."""

from sqlalchemy import make_url

from sahul.core.database import DatabaseUnreachableError, check_connection, open_connection


def replace_database_name(database_url: str, name: str) -> str:
    return make_url(database_url).set(database=name).render_as_string(hide_password=False)


async def _execute_on_server(database_url: str, template: str) -> None:
    """Run the SQL `template`, in which %I stands for the name of the URL's database."""
    server_url = replace_database_name(database_url, "postgres")
    await check_connection(server_url)
    connection = await open_connection(server_url)
    try:
        name = make_url(database_url).database
        statement = await connection.fetchval("SELECT format($1, $2::text)", template, name)
        await connection.execute(statement)
    finally:
        await connection.close()


async def ensure_database(database_url: str) -> None:
    try:
        await check_connection(database_url)
    except DatabaseUnreachableError:
        await _execute_on_server(
            database_url, "CREATE DATABASE %I TEMPLATE template0 ENCODING UTF8"
        )


async def drop_database(database_url: str) -> None:
    await _execute_on_server(database_url, "DROP DATABASE IF EXISTS %I WITH (FORCE)")
