from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, Uuid, any_, literal
from sqlalchemy.dialects.postgresql import ARRAY


def match_any_id(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter: a statement takes at most 32,767."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))
