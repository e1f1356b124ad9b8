"""What a service needs: one database session, one moment in time and the outside services."""

import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine, Iterable
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID

import structlog
from pydantic import BaseModel
from sqlalchemy.ext.asyncio import AsyncSession

from sahul.adapters.billing import BillingVerifier
from sahul.adapters.files import FileStore
from sahul.adapters.mail import Mailer
from sahul.adapters.payment_service import PaymentService
from sahul.adapters.push import PushSender
from sahul.adapters.sms import SmsSender
from sahul.core.clock import Clock, get_india_date
from sahul.core.database import Database
from sahul.core.schemas import DataChange, Topic
from sahul.core.settings import Settings
from sahul.core.sockets import create_socket_server, get_user_room

logger = structlog.get_logger()

Callback = Callable[[], Coroutine[Any, Any, object]]


@dataclass(frozen=True)
class Adapters:
    """The outside services, handed in by an entry point. `None` means not configured."""

    clock: Clock
    sms: SmsSender
    push: PushSender | None = None
    payment_service: PaymentService | None = None
    billing: BillingVerifier | None = None
    mailer: Mailer | None = None


class Runtime:
    """The state of one server process."""

    def __init__(self, settings: Settings, adapters: Adapters) -> None:
        self.settings = settings
        self.adapters = adapters
        self.database = Database(settings.database_url)
        self.files = FileStore(settings.file_directory)
        self.sockets = create_socket_server(settings)
        self.notifications_stored = asyncio.Event()
        self._background_tasks: set[asyncio.Task[None]] = set()

    @asynccontextmanager
    async def open_context(self, *, autocommit: bool = False) -> AsyncIterator["Context"]:
        """Run one transaction, which commits on exit and rolls back on an exception."""
        database = self.database
        create_session = (
            database.create_autocommit_session if autocommit else database.create_session
        )
        async with create_session() as session:
            context = Context(self, session)
            yield context
            await context.commit()

    def run_in_background(self, callback: Callback) -> None:
        task = asyncio.create_task(_run_and_log_failure(callback))
        self._background_tasks.add(task)
        task.add_done_callback(self._background_tasks.discard)

    async def wait_for_background_tasks(self) -> None:
        while self._background_tasks:
            await asyncio.wait(self._background_tasks)


async def _run_and_log_failure(callback: Callback) -> None:
    try:
        await callback()
    except Exception:
        logger.exception("background task failed")


class Context:
    """One request, socket event or scheduled run."""

    def __init__(self, runtime: Runtime, session: AsyncSession) -> None:
        self.runtime = runtime
        self.session = session
        self.settings = runtime.settings
        self.adapters = runtime.adapters
        self.now = runtime.adapters.clock.get_time()
        self.today = get_india_date(self.now)
        self._after_commit: list[Callback] = []

    async def commit(self) -> None:
        """Commit now. A service calls this only before it waits on an outside service or
        raises an error whose cause must stay recorded."""
        await self.session.commit()
        callbacks, self._after_commit = self._after_commit, []
        for callback in callbacks:
            self.runtime.run_in_background(callback)

    def run_after_commit(self, callback: Callback) -> None:
        """Run `callback` in the background after the commit; a rollback discards it."""
        self._after_commit.append(callback)

    def emit_event(self, event: str, user_ids: Iterable[UUID], payload: BaseModel) -> None:
        """Send a Socket.IO event to the devices of `user_ids` after the commit."""
        rooms = [get_user_room(user_id) for user_id in set(user_ids)]
        # Socket.IO treats an empty list of rooms as a broadcast.
        if rooms:
            data = payload.model_dump(mode="json")
            self.run_after_commit(lambda: self.runtime.sockets.emit(event, data, to=rooms))

    def publish_change(self, user_ids: Iterable[UUID], *topics: Topic) -> None:
        """Tell the devices of `user_ids` to refetch `topics`."""
        self.emit_event("data:changed", user_ids, DataChange(topics=list(topics)))
