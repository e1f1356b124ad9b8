import pytest

from sahul.notifications.models import Category
from sahul.notifications.service import notify_users


@pytest.fixture
def notify_user(runtime):
    async def store_alert(user, kind="id_approved", **options):
        async with runtime.open_context() as context:
            await notify_users(
                context, [user.id], Category.SUPPORT, kind, link="/profile", **options
            )

    return store_alert


@pytest.fixture
def get_pushes(client):
    async def fetch_pushes(user):
        return (await client.get("/dev/pushes", params={"phone": user.phone})).json()["items"]

    return fetch_pushes
