"""Creates that a client can retry."""

from typing import Any, TypeVar
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from sahul.core.context import Context
from sahul.core.errors import ConflictError
from sahul.core.models import Base

ModelT = TypeVar("ModelT", bound=Base)


async def insert_once(
    context: Context,
    model: type[ModelT],
    client_id: UUID | None,
    owner: dict[str, UUID],
    **values: Any,
) -> tuple[ModelT, bool]:
    """Return the row whose id is `client_id`, and whether this call inserted it.

    `owner` holds the columns that an existing row must match to count as a retry.
    """
    statement = (
        insert(model)
        .values(id=client_id or uuid4(), **owner, **values)
        .on_conflict_do_nothing(index_elements=["id"])
        .returning(model)
    )
    if row := await context.session.scalar(statement):
        return row, True
    row = await context.session.get_one(model, client_id)
    if any(getattr(row, column) != value for column, value in owner.items()):
        raise ConflictError("request_invalid", field="id")
    return row, False
