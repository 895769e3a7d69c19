import pytest

from dev.database import create_scratch_database
from forkroll.dependencies import create_dependencies
from tests.support.clients import fetch_status
from tests.support.server import start_server


@pytest.mark.parametrize(
    ("statement", "expected_status"),
    [
        ("DROP TABLE alembic_version", 503),
        ("UPDATE alembic_version SET version_num = '0002'", 503),
        ("UPDATE alembic_version SET version_num = '9999'", 204),
    ],
    ids=["never migrated", "older schema", "newer schema during an upgrade"],
)
async def test_readiness_requires_every_migration(settings, statement, expected_status):
    with create_scratch_database(storage_url=settings.storage_url) as scratch_settings:
        async with start_server(scratch_settings, create_dependencies(scratch_settings)) as server:
            await server.execute_sql(statement)

            status = await fetch_status(server.http.get("/health/ready"))

    assert status == expected_status
