"""Installs the server outside the checkout and runs the main job on it."""

import re
import sys
from pathlib import Path

import pytest

from tests.fixtures.database import create_temporary_database
from tests.fixtures.factory import create_jpeg
from tests.fixtures.processes import check_program
from tests.production.deployment import ServerProcess, build_environment
from tests.production.main_job import RetryingClient, run_main_job

pytestmark = [pytest.mark.release, pytest.mark.usefixtures("single_india_date")]

SERVER_DIRECTORY = Path(__file__).parents[2]
AGENT_PHONE = "9876500001"


async def build_wheel(directory):
    await check_program(
        sys.executable, "-m", "pip", "wheel", "--no-deps", "-w", directory, SERVER_DIRECTORY
    )
    return next(directory.glob("*.whl"))


async def get_git_url(_):
    return f"git+{SERVER_DIRECTORY.parent.as_uri()}#subdirectory=server"


@pytest.fixture(params=[build_wheel, get_git_url], ids=["wheel", "git"])
async def installed_command(request, tmp_path):
    requirement = await request.param(tmp_path)
    await check_program(sys.executable, "-m", "venv", tmp_path / "venv")
    await check_program(tmp_path / "venv/bin/pip", "install", "--no-compile", requirement)
    return tmp_path / "venv/bin/sahul"


def read_code(services, phone):
    return re.search("[0-9]{6}", services.sms_texts[phone])[0]


async def sign_up(client, services, phone, role, **profile):
    await client.send_request(None, "POST", "/auth/otp/request", json={"phone": phone})
    body = {"phone": phone, "code": read_code(services, phone)}
    session = (await client.send_request(None, "POST", "/auth/otp/verify", json=body)).json()
    profile["pinCode"] = "411001"
    await client.send_request(session["token"], "PUT", f"/me/{role}-profile", json=profile)
    return session["token"], session["user"]["id"]


async def approve_in_console(http, console_url, services, worker_id):
    async def submit_form(page, path, **fields):
        hidden_fields = dict(re.findall(r'type="hidden" name="(\w+)" value="([^"]*)"', page.text))
        data = hidden_fields | fields
        response = await http.post(f"{console_url}{path}", data=data, follow_redirects=True)
        return response.raise_for_status()

    page = await http.get(f"{console_url}/sign-in")
    page = await submit_form(page, "/sign-in/code", phone=AGENT_PHONE)
    await submit_form(page, "/sign-in", phone=AGENT_PHONE, code=read_code(services, AGENT_PHONE))
    page = await http.get(f"{console_url}/verifications/{worker_id}")
    await submit_form(page, f"/verifications/{worker_id}/approve")


async def test_installed_server_migrates_and_runs_the_main_job(
    installed_command, services, http, tmp_path
):
    async with create_temporary_database() as database_url:
        environment = build_environment(database_url, services.url, tmp_path)
        for arguments in (["migrate"], ["create-agent", AGENT_PHONE, "Asha"]):
            await check_program(installed_command, *arguments, env=environment, cwd=tmp_path)

        async with ServerProcess(environment, tmp_path, installed_command) as server:
            client = RetryingClient(http, [server.url])
            seeker_token, _ = await sign_up(client, services, "9876500002", "seeker", name="Vikram")
            profile = {"name": "मीना", "skill": "helper", "experienceYears": 3, "dailyRate": 80_000}
            worker_token, worker_id = await sign_up(
                client, services, "9876500003", "worker", **profile
            )
            files = {"file": ("id.jpg", create_jpeg())}
            await client.send_request(worker_token, "PUT", "/me/id-photo", files=files)
            await approve_in_console(http, f"{server.url}/admin", services, worker_id)

            site = await client.create_record(
                seeker_token, "/sites", name="Villa", address="Lane 4", pinCode="411001"
            )
            ids = await run_main_job(client, seeker_token, site["id"], worker_token)
            path = f"/payments/{ids.payment_id}/receipt.pdf"
            receipt = await client.send_request(worker_token, "GET", path)

    assert receipt.content.startswith(b"%PDF")
