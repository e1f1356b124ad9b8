from datetime import datetime
from uuid import UUID

from sqlalchemy import DateTime, ForeignKey
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class OtpChallenge(Base):
    """The sign-in state of one phone number, which is stored only as an HMAC."""

    __tablename__ = "otp_challenges"

    phone_digest: Mapped[str] = mapped_column(primary_key=True)
    code_digest: Mapped[str | None]
    expires_at: Mapped[datetime]
    send_times: Mapped[list[datetime]] = mapped_column(
        ARRAY(DateTime(timezone=True)), server_default="{}"
    )
    wrong_try_count: Mapped[int] = mapped_column(server_default="0")
    locked_until: Mapped[datetime | None]


class UserSession(Base):
    """Deleting the row revokes the token that names it."""

    __tablename__ = "user_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    expires_at: Mapped[datetime]
