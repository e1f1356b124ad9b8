"""The HTTP server's configuration."""

import gc
import signal

import uvicorn
from starlette.types import ASGIApp

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the idle timeout of common reverse proxies, and it spares phones a new handshake.
KEEP_ALIVE_SECONDS = 75


async def serve_app(app: ASGIApp, host: str, port: int) -> None:
    """Serve until SIGINT or SIGTERM, finish the requests in flight, and return."""
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        # Compression doubles the memory of an idle socket.
        ws_per_message_deflate=False,
    )
    # Everything imported lives as long as the process, so no full collection needs to visit it.
    gc.freeze()
    # uvicorn raises a handled signal again after its shutdown, which would skip all cleanup.
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, signal.SIG_IGN)
    await uvicorn.Server(config).serve()
