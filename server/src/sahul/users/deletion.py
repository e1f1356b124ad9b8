from sahul.core.context import Context
from sahul.core.photos import delete_file_after_commit
from sahul.users.models import Role, User
from sahul.users.verification import lock_worker_profile


async def anonymize_user(context: Context, user: User) -> None:
    """Erase the personal columns of the locked `user`. The row stays for the payment records."""
    user.deleted_at = context.now
    user.phone = user.name = user.org_name = None
    user.pin_code = user.lat = user.lng = None
    user.push_token = user.push_platform = None

    if user.role == Role.WORKER:
        profile = await lock_worker_profile(context, user.id)
        if profile.id_photo_path:
            delete_file_after_commit(context, profile.id_photo_path)
        profile.id_photo_path = profile.id_submitted_at = None
        profile.pin_code = profile.upi_id = None
        profile.available = False
