"""FastAPI dependencies that every router uses."""

from collections.abc import AsyncIterator
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Path, Query, Request

from sahul.core.context import Context, Runtime
from sahul.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, PageQuery


async def open_request_context(request: Request) -> AsyncIterator[Context]:
    runtime: Runtime = request.app.state.runtime
    async with runtime.open_context(autocommit=request.method == "GET") as context:
        yield context


async def parse_page_query(
    cursor: Annotated[str | None, Query(max_length=500)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageQuery:
    return PageQuery(cursor, limit)


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


# The "function" scope commits before the response is sent; the default scope commits after it.
RequestContext = Annotated[Context, Depends(open_request_context, scope="function")]
RequestPage = Annotated[PageQuery, Depends(parse_page_query)]
PathId = Annotated[UUID, Path(alias="id")]
