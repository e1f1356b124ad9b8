"""The application factory. An entry point supplies the settings and the outside services."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from importlib.metadata import version

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from pydantic.alias_generators import to_camel
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from sahul.admin.app import create_console
from sahul.core.context import Adapters, Runtime
from sahul.core.error_handlers import add_error_handlers
from sahul.core.middleware import BodyLimitErrorMiddleware, RequestMiddleware, SocketMiddleware
from sahul.core.scheduler import run_due_tasks
from sahul.core.schemas import ErrorResponse
from sahul.core.settings import Settings
from sahul.geo.service import load_pin_areas
from sahul.notifications.delivery import run_delivery_loop
from sahul.realtime.connections import close_revoked_sockets
from sahul.realtime.handlers import add_socket_handlers
from sahul.routers import ROUTERS
from sahul.tasks import TASKS

MAX_JSON_BODY_BYTES = 1024 * 1024


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    runtime: Runtime = app.state.runtime
    load_pin_areas()
    scheduler = AsyncIOScheduler(timezone=UTC)
    scheduler.add_job(
        run_due_tasks,
        "cron",
        second=0,
        args=[runtime, TASKS],
        next_run_time=datetime.now(UTC),
        misfire_grace_time=None,
    )
    scheduler.add_job(close_revoked_sockets, "interval", minutes=1, args=[runtime])
    scheduler.start()
    delivery_loop = asyncio.create_task(run_delivery_loop(runtime))
    yield
    delivery_loop.cancel()
    scheduler.shutdown()
    await runtime.sockets.shutdown()
    await runtime.wait_for_background_tasks()
    await runtime.database.engine.dispose()


def create_api() -> FastAPI:
    """Create the routes alone, which is enough to describe them."""
    app = FastAPI(
        title="Sahul",
        version=version("sahul"),
        lifespan=run_lifespan,
        responses={"4XX": {"model": ErrorResponse}},
        generate_unique_id_function=lambda route: to_camel(route.name),
        # The interactive pages would load scripts from a CDN.
        docs=None,
    )
    add_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app(settings: Settings, adapters: Adapters) -> FastAPI:
    runtime = Runtime(settings, adapters)
    app = create_api()
    app.state.runtime = runtime
    add_socket_handlers(runtime)
    app.mount("/admin", create_console(runtime))

    # A route that takes a photo raises this limit with its own `max_body_size`.
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_JSON_BODY_BYTES)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=3)
    app.add_middleware(RequestMiddleware)
    if settings.cors_origins:
        app.add_middleware(
            CORSMiddleware,
            allow_origins=settings.cors_origins,
            allow_methods=["*"],
            allow_headers=["*"],
        )
    app.add_middleware(SocketMiddleware, sockets=runtime.sockets)
    return app
