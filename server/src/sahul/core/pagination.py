"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime
from functools import cache
from typing import Annotated, Any

from pydantic import Field, FiniteFloat, TypeAdapter
from pydantic_core import to_json
from sqlalchemy import Label, Row, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sahul.core.errors import InvalidInputError
from sahul.core.types import MAX_INT32, Date, Timestamp

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

# A cursor comes from the client, so its values get the same bounds as other input.
_BOUNDED_TYPES: dict[type, Any] = {
    int: Annotated[int, Field(ge=-MAX_INT32, le=MAX_INT32)],
    float: FiniteFloat,
    str: Annotated[str, Field(pattern=r"^[^\x00]*$")],
    date: Date,
    datetime: Timestamp,
}


@dataclass(frozen=True)
class PageQuery:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


def encode_cursor(values: Sequence[Any]) -> str:
    return urlsafe_b64encode(to_json(values, fallback=str)).decode()


@cache
def _get_cursor_adapter(value_types: tuple[type, ...]) -> TypeAdapter[tuple[Any, ...]]:
    bounded_types = [_BOUNDED_TYPES.get(value_type, value_type) for value_type in value_types]
    return TypeAdapter(tuple[*bounded_types])  # type: ignore[valid-type]


def decode_cursor(cursor: str, *value_types: type) -> tuple[Any, ...]:
    try:
        return _get_cursor_adapter(value_types).validate_json(urlsafe_b64decode(cursor))
    except ValueError:
        raise InvalidInputError("request_invalid", field="cursor") from None


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageQuery,
    *sort_columns: SQLColumnExpression[Any],
    descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor.

    `sort_columns` must be non-null and together unique. They are appended to each row.
    """
    sort_keys: list[Label[Any]] = [
        column.label(f"sort_key_{index}") for index, column in enumerate(sort_columns)
    ]
    if page.cursor:
        values = decode_cursor(page.cursor, *(key.type.python_type for key in sort_keys))
        row_key = tuple_(*sort_columns)
        statement = statement.where(row_key < values if descending else row_key > values)

    ordering = [key.desc() if descending else key.asc() for key in sort_keys]
    statement = statement.add_columns(*sort_keys).order_by(*ordering).limit(page.limit + 1)
    rows = (await session.execute(statement)).all()
    if len(rows) <= page.limit:
        return rows, None
    rows = rows[: page.limit]
    return rows, encode_cursor(rows[-1][-len(sort_keys) :])
