from dev.logins import LOGINS
from dev.seed import seed_once
from sahul.users.models import User


async def test_seed_creates_every_test_login_once(seeded_app, fetch_all):
    await seed_once(seeded_app)

    users = await fetch_all(User, User.phone.in_([login.phone for login in LOGINS]))

    assert sorted((user.phone, user.display_name, user.role) for user in users) == sorted(
        (login.phone, login.name, login.role) for login in LOGINS
    )
