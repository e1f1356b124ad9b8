from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class Site(Base):
    __tablename__ = "sites"
    __table_args__ = (
        Index(None, "seeker_id", "created_at", "id"),
        CheckConstraint("progress_pct BETWEEN 0 AND 100", name="progress_pct"),
    )

    id: Mapped[UuidPrimaryKey]
    seeker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    address: Mapped[str]
    pin_code: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    # False while the position is only the PIN code's point; check-in is off until then.
    is_position_confirmed: Mapped[bool]
    progress_pct: Mapped[int] = mapped_column(server_default="0")
    created_at: Mapped[datetime]


class Team(Base):
    __tablename__ = "teams"

    id: Mapped[UuidPrimaryKey]
    site_id: Mapped[UUID] = mapped_column(ForeignKey("sites.id"), index=True)
    name: Mapped[str]
    created_at: Mapped[datetime]
