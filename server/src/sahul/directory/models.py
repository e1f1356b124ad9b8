from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base


class Follow(Base):
    __tablename__ = "follows"

    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]
