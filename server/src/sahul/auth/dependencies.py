"""The signed-in user of a request, with the role that a route requires."""

from collections.abc import Awaitable, Callable
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from sahul.auth.service import Principal, authenticate_token
from sahul.core.dependencies import RequestContext
from sahul.core.errors import ForbiddenError, UnauthenticatedError
from sahul.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def require_role(*roles: Role | None) -> Callable[..., Awaitable[Principal]]:
    async def get_principal(context: RequestContext, credentials: BearerCredentials) -> Principal:
        if credentials is None:
            raise UnauthenticatedError("session_expired")
        principal = await authenticate_token(context, credentials.credentials)
        if principal.role not in roles:
            raise ForbiddenError("wrong_role")
        return principal

    return get_principal


# Any account, also one that has not chosen a role yet.
CurrentUser = Annotated[Principal, Depends(require_role(None, *Role))]
CurrentMember = Annotated[Principal, Depends(require_role(Role.WORKER, Role.SEEKER))]
CurrentWorker = Annotated[Principal, Depends(require_role(Role.WORKER))]
CurrentSeeker = Annotated[Principal, Depends(require_role(Role.SEEKER))]
