from sahul.core.database import open_connection
from sahul.core.models import Base
from tests.fixtures.database import create_temporary_database
from tests.fixtures.processes import check_program, get_postgres_program


async def read_all_rows(database_url):
    connection = await open_connection(database_url)
    rows = {
        name: await connection.fetchval(
            f'SELECT array_agg(t::text ORDER BY t::text) FROM "{name}" t'
        )
        for name in Base.metadata.tables
    }
    await connection.close()
    return rows


async def test_restored_dump_holds_every_row(seeded_app, database_url, tmp_path):
    dump_path = tmp_path / "sahul.dump"
    await check_program(get_postgres_program("pg_dump"), "-Fc", "-f", dump_path, database_url)

    async with create_temporary_database() as restored_url:
        options = ["--exit-on-error", "--no-owner", "--no-comments", "-d", restored_url]
        await check_program(get_postgres_program("pg_restore"), *options, dump_path)
        restored_rows = await read_all_rows(restored_url)

    assert restored_rows["payments"]
    assert restored_rows == await read_all_rows(database_url)
