import asyncio
import json

import pytest

from tests.fixtures.processes import find_free_port, run_program, wait_until
from tests.production.deployment import SAHUL_COMMAND, ServerProcess, build_environment


@pytest.fixture
def environment(database_url, services, tmp_path):
    return build_environment(database_url, services.url, tmp_path)


@pytest.mark.parametrize(
    ("name", "value"),
    [("DATABASE_URL", ""), ("SECRET_KEY", "short"), ("SECRET_KEY", "ab" * 30), ("SMS_URL", "")],
)
async def test_missing_or_weak_setting_is_named(environment, name, value):
    exit_code, output = await run_program(SAHUL_COMMAND, "serve", env=environment | {name: value})

    assert exit_code == 1
    assert [line.split(":")[0] for line in output.splitlines()] == [name]


async def test_unreachable_database_gives_one_line_without_the_password(environment):
    environment["DATABASE_URL"] = f"postgresql://sahul:hunter2@127.0.0.1:{find_free_port()}/sahul"

    exit_code, output = await run_program(SAHUL_COMMAND, "serve", env=environment)

    [line] = output.splitlines()
    assert exit_code == 1
    assert "set DATABASE_URL" in line
    assert "hunter2" not in line


async def test_production_has_no_dev_route(environment, tmp_path, http):
    async with ServerProcess(environment, tmp_path) as server:
        response = await http.get(f"{server.url}/dev/logins")

    assert response.status_code == 404


async def test_request_is_logged_with_its_id_and_without_personal_data(environment, tmp_path, http):
    async with ServerProcess(environment, tmp_path) as server:
        response = await http.post(f"{server.url}/auth/otp/request", json={"phone": "9876501234"})

    [entry] = [json.loads(line) for line in server.log_path.read_text().splitlines()]
    del entry["timestamp"], entry["duration_ms"]
    assert entry == {
        "event": "request",
        "level": "info",
        "method": "POST",
        "route": "/auth/otp/request",
        "status": 200,
        "request_id": response.headers["x-request-id"],
    }


async def test_shutdown_finishes_a_request_in_flight(environment, tmp_path, http, services):
    async def has_received_sms():
        return services.sms_texts

    services.is_responding.clear()
    async with ServerProcess(environment, tmp_path) as server:
        body = {"phone": "9876505678"}
        request = asyncio.create_task(http.post(f"{server.url}/auth/otp/request", json=body))
        await wait_until(has_received_sms)
        shutdown = asyncio.create_task(server.stop())
        await wait_until(server.has_closed_port)
        services.is_responding.set()

        assert (await request).status_code == 200
        assert await shutdown == 0
