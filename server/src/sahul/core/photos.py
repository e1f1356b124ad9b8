"""Storage of uploaded photos."""

from uuid import UUID

from sahul.adapters.images import ImageTooLargeError, NotAnImageError, reencode_photo
from sahul.core.context import Context
from sahul.core.errors import InvalidInputError
from sahul.core.rate_limits import consume_rate_limit


async def store_photo(context: Context, uploader_id: UUID, prefix: str, data: bytes) -> str:
    """Re-encode `data` as a JPEG without metadata, store it and return its file key."""
    await consume_rate_limit(context, "upload", uploader_id)
    try:
        photo = await reencode_photo(data)
    except NotAnImageError:
        raise InvalidInputError("photo_invalid", field="file") from None
    except ImageTooLargeError:
        raise InvalidInputError("photo_too_large", field="file") from None
    return await context.runtime.files.save_file(prefix, photo)


def delete_file_after_commit(context: Context, key: str) -> None:
    context.run_after_commit(lambda: context.runtime.files.delete_file(key))
