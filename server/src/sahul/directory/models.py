from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base


class Follow(Base):
    __tablename__ = "follows"

    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    created_at: Mapped[datetime]


class AvailabilityUpdate(Base):
    """A worker's latest change of availability, once for each seeker who is told about it."""

    __tablename__ = "availability_updates"
    __table_args__ = (Index(None, "seeker_id", "changed_at"),)

    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    changed_at: Mapped[datetime]
