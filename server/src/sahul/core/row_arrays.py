"""Passes any number of rows to one statement, as one array parameter per column.

This is several times faster than an INSERT per row, and its SQL is the same for every batch size.
"""

from collections.abc import Mapping, Sequence
from typing import Any

from sqlalchemy import TableValuedAlias, column, func, literal
from sqlalchemy.dialects.postgresql import ARRAY, Insert, insert

from sahul.core.models import Base

Rows = Sequence[Mapping[str, Any]]


def unnest_rows(model: type[Base], rows: Rows) -> TableValuedAlias:
    """Return `rows` as a table. There is at least one, and all name the same columns of `model`."""
    types = {name: model.__table__.columns[name].type for name in rows[0]}
    arrays = (
        literal([row[name] for row in rows], ARRAY(type_, dimensions=1))
        for name, type_ in types.items()
    )
    columns = (column(name, type_) for name, type_ in types.items())
    return func.unnest(*arrays).table_valued(*columns).render_derived()


def build_bulk_insert(model: type[Base], rows: Rows) -> Insert:
    """Only server defaults apply, since a Python default would run once for all of `rows`."""
    source = unnest_rows(model, rows).select()
    return insert(model).from_select(list(rows[0]), source, include_defaults=False)
