"""The declarative base, shared column types and the tables of the core."""

import enum
from datetime import datetime
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

from sqlalchemy import DateTime, Double, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4, sort_order=-1)]


class Cube(UserDefinedType[Any]):
    """The type of PostgreSQL's `cube` extension."""

    cache_ok = True

    def get_col_spec(self, **_: Any) -> str:
        return "cube"


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        float: Double,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }
    # Generated columns are read back by the INSERT or UPDATE, since async code cannot lazy-load.
    __mapper_args__: ClassVar = {"eager_defaults": True}  # type: ignore[misc]


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    action: Mapped[str] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    use_count: Mapped[int]


class TaskRun(Base):
    __tablename__ = "task_runs"

    task: Mapped[str] = mapped_column(primary_key=True)
    period: Mapped[datetime] = mapped_column(primary_key=True)
