from sqlalchemy import select

from sahul.notifications.models import Category, Notification
from sahul.notifications.service import BATCH_SIZE, Alert, store_alerts


async def test_alerts_beyond_one_batch_are_each_stored_once(runtime, worker):
    amounts = range(BATCH_SIZE + 1)
    alerts = [
        (worker.id, Alert(Category.REWARDS, "payout_made", "/wallet", None, {"amount": amount}))
        for amount in amounts
    ]

    async with runtime.open_context() as context:
        await store_alerts(context, alerts)
        stored = (await context.session.scalars(select(Notification.parameters))).all()

    assert sorted(parameters["amount"] for parameters in stored) == list(amounts)
