from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sahul.core.models import Base, UuidPrimaryKey


class ApplicationKind(StrEnum):
    APPLY = auto()
    PREBOOK = auto()


class ApplicationStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    REJECTED = auto()
    WITHDRAWN = auto()


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        Index(None, "job_id", "status"),
        Index(None, "worker_id", "created_at", "id"),
        Index(
            "uq_applications_pending",
            "worker_id",
            "job_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    job_id: Mapped[UUID] = mapped_column(ForeignKey("jobs.id"))
    worker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[ApplicationKind]
    status: Mapped[ApplicationStatus]
    created_at: Mapped[datetime]
