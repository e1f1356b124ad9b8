from sahul.core.database import create_engine, open_connection
from sahul.core.models import Base
from tests.fixtures.database import create_temporary_database

# Unlike `alembic check`, this sees exclusion constraints, index predicates and generated columns.
SCHEMA_QUERY = """
SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND tablename <> 'alembic_version'
UNION ALL
SELECT concat_ws(' ', conname, pg_get_constraintdef(oid)) FROM pg_constraint
WHERE connamespace = 'public'::regnamespace AND conname NOT LIKE 'alembic_version%'
UNION ALL
SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length, is_nullable,
                 column_default, generation_expression)
FROM information_schema.columns WHERE table_schema = 'public' AND table_name <> 'alembic_version'
"""


async def describe_schema(database_url):
    connection = await open_connection(database_url)
    rows = await connection.fetch(SCHEMA_QUERY)
    await connection.close()
    return {row[0] for row in rows}


async def test_migrations_build_the_schema_of_the_models(database_url):
    async with create_temporary_database() as models_url:
        engine = create_engine(models_url)
        async with engine.begin() as connection:
            await connection.exec_driver_sql("CREATE EXTENSION cube")
            await connection.exec_driver_sql("CREATE EXTENSION btree_gist")
            await connection.run_sync(Base.metadata.create_all)
        await engine.dispose()

        assert await describe_schema(database_url) == await describe_schema(models_url)
