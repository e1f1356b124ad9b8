import re
from uuid import uuid4

import pytest

from sahul.admin.app import AGENT_ROUTERS
from sahul.support.models import TicketMessage
from tests.admin.console import Console, create_ticket, find_field_value, send_chat

AGENT_ROUTES = [
    (method, route.path.replace("{id}", str(uuid4())))
    for router in AGENT_ROUTERS
    for route in router.routes
    for method in route.methods
]
PAGE_PATHS = [path for method, path in AGENT_ROUTES if method == "GET"]
FORM_PATHS = [path for method, path in AGENT_ROUTES if method == "POST"]


async def sign_in(console, runtime, phone, **fields):
    await console.submit_form("/sign-in/code", phone=phone)
    code = re.search(r"\d{6}", runtime.adapters.sms.messages[-1].text)[0]
    return await console.submit_form("/sign-in", phone=phone, code=code, **fields)


async def test_agent_signs_in_and_returns_to_the_requested_page(app, runtime, agent):
    console = Console(app)
    next_path = find_field_value(await console.get("/disputes"), "next")

    response = await sign_in(console, runtime, f"+91 {agent.phone}", next=next_path)

    assert (response.status_code, response.url.path) == (200, "/admin/disputes")


@pytest.mark.parametrize("next_path", ["//elsewhere.example", "/admin/../me", "/admin//x"])
async def test_sign_in_never_redirects_outside_the_console(app, runtime, agent, next_path):
    response = await sign_in(Console(app), runtime, agent.phone, next=next_path)

    assert response.url == "http://test/admin/"


async def test_right_code_of_a_worker_does_not_open_the_console(app, runtime, worker):
    console = Console(app)

    response = await sign_in(console, runtime, worker.phone)

    assert response.status_code == 403
    assert (await console.get("/")).url.path == "/admin/sign-in"


async def test_errors_are_in_english_whatever_the_browser_language(app, agent):
    console = Console(app)
    await console.submit_form("/sign-in/code", phone=agent.phone)
    console.client.headers["Accept-Language"] = "hi"

    response = await console.submit_form("/sign-in", phone=agent.phone, code="12345")

    assert "Code: Enter the 6-digit code." in response.text


async def test_session_ends_after_twelve_hours(app, runtime, clock, agent):
    console = Console(app)
    await sign_in(console, runtime, agent.phone)

    clock.advance_time(hours=12)

    assert (await console.get("/")).url.path == "/admin/sign-in"


async def test_sign_out_revokes_the_session(app, console, agent):
    await console.submit_form("/sign-out")

    assert (await Console(app, agent.token).get("/")).url.path == "/admin/sign-in"


@pytest.mark.parametrize(("origin", "is_secure"), [("https://test", True), ("http://test", False)])
async def test_cookie_is_secure_where_https_is_served(app, runtime, monkeypatch, origin, is_secure):
    monkeypatch.setattr(runtime.settings, "public_url", origin)

    response = await Console(app, origin=origin).get("/sign-in")

    attributes = response.headers["set-cookie"].split("; ")
    assert {"HttpOnly", "SameSite=lax", "Path=/admin"} <= set(attributes)
    assert ("Secure" in attributes) == is_secure


@pytest.mark.parametrize("is_signed_in", [False, True])
async def test_every_route_refuses_a_user_who_is_not_an_agent(app, seeker, is_signed_in):
    console = Console(app, seeker.token if is_signed_in else None)

    assert {(await console.get(path)).url.path for path in PAGE_PATHS} == {"/admin/sign-in"}
    assert {(await console.submit_form(path)).status_code for path in FORM_PATHS} == {401}


async def test_every_form_needs_the_csrf_token_of_its_own_session(app, factory, console):
    other_token = await Console(app, (await factory.create_agent()).token).get_csrf_token()

    status_codes = {
        (await console.client.post(path, data=data)).status_code
        for path in [*FORM_PATHS, "/sign-in", "/sign-in/code", "/sign-out"]
        for data in ({}, {"csrfToken": other_token}, {"csrfToken": "टोकन"})
    }

    assert status_codes == {403}


async def test_every_route_handles_missing_records_and_empty_forms(console):
    assert {(await console.get(path)).status_code for path in PAGE_PATHS} == {200, 404}
    assert {(await console.submit_form(path)).status_code for path in FORM_PATHS} == {404, 422}


async def test_pages_forbid_foreign_content_framing_and_caching(console):
    headers = (await console.get("/")).headers

    assert "default-src 'none'" in headers["content-security-policy"]
    assert "frame-ancestors 'none'" in headers["content-security-policy"]
    assert headers["cache-control"] == "no-store"


async def test_text_of_users_is_escaped(factory, console, seeker):
    markup = '"><b id=injected>'
    worker = await factory.create_worker(name=markup)
    site = await factory.create_site(seeker, name=markup)
    booking = await factory.create_booking(await factory.create_job(seeker, site), worker)
    await send_chat(worker, booking, markup)
    ticket_id = await create_ticket(worker, bookingId=booking.id, subject=markup, body=markup)

    for path in ("/disputes", f"/disputes/{ticket_id}", f"/users/{worker.id}", "/audit"):
        page = (await console.get(path)).text
        assert "<b id=injected>" not in page
        assert "&lt;b id=injected&gt;" in page


async def test_refused_form_stores_nothing(console, worker, fetch_all):
    ticket_id = await create_ticket(worker)

    response = await console.submit_form(f"/tickets/{ticket_id}/replies", body=" ")

    assert response.status_code == 422
    assert await fetch_all(TicketMessage) == []
