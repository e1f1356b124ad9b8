import pytest

from dev.app import create_fake_adapters
from dev.fakes.clock import AdjustableClock
from dev.logins import LOGINS
from dev.seed import seed_once
from sahul.users.models import User


@pytest.fixture
async def seeded_app(app, runtime):
    runtime.adapters = create_fake_adapters(runtime.settings, AdjustableClock())
    await seed_once(app)
    return app


async def test_seed_creates_every_test_login_once(seeded_app, fetch_all):
    await seed_once(seeded_app)

    users = await fetch_all(User, User.phone.in_([login.phone for login in LOGINS]))

    assert sorted((user.phone, user.display_name, user.role) for user in users) == sorted(
        (login.phone, login.name, login.role) for login in LOGINS
    )
