from uuid import UUID

from sqlalchemy import select, update

from sahul.chat.models import ChatPhoto, ChatReport, Message, Thread, ThreadMember
from sahul.chat.photos import delete_photos
from sahul.core.context import Context


async def erase_user_data(context: Context, user_id: UUID) -> None:
    """Erase the message text, photos and report notes of `user_id`. The other side's stay."""
    peer_ids = await context.session.scalars(
        select(ThreadMember.peer_id)
        .join(Thread)
        .where(ThreadMember.user_id == user_id)
        .order_by(Thread.id)
        .with_for_update(of=Thread, key_share=True)
    )
    context.publish_change(peer_ids, "threads", "notifications")
    await context.session.execute(
        update(Message).where(Message.sender_id == user_id).values(body="", photo_id=None)
    )
    await delete_photos(context, ChatPhoto.uploader_id == user_id)
    await context.session.execute(
        update(ChatReport).where(ChatReport.reporter_id == user_id).values(note="")
    )
