from unittest.mock import patch

from sahul.adapters.mail import MailError

QUESTION = {"subject": "Change of number", "body": "How do I change my number?"}


async def test_new_ticket_is_mailed_once_with_its_console_link(worker, runtime, clock, run_tasks):
    ticket = (await worker.client.post("/tickets", json=QUESTION)).json()
    await runtime.wait_for_background_tasks()
    clock.advance_time(hours=1)
    await run_tasks()

    [mail] = runtime.adapters.mailer.messages
    assert mail.to == runtime.settings.support_email
    assert mail.subject == "[Sahul question] Change of number"
    assert mail.body == f"{QUESTION['body']}\n\nhttp://localhost:8000/admin/tickets/{ticket['id']}"


async def test_mail_is_retried_after_a_mail_server_outage(worker, runtime, clock, run_tasks):
    mailer = runtime.adapters.mailer
    with patch.object(mailer, "send_mail", side_effect=MailError("connection refused")):
        response = await worker.client.post("/tickets", json=QUESTION)
        await runtime.wait_for_background_tasks()
    assert (response.status_code, mailer.messages) == (201, [])

    clock.advance_time(minutes=5)
    await run_tasks()

    assert len(mailer.messages) == 1
