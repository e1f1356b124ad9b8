"""The HTTP server's configuration."""

import uvicorn
from starlette.types import ASGIApp

SHUTDOWN_TIMEOUT_SECONDS = 20
# Longer than the idle timeout of common reverse proxies, and it spares phones a new handshake.
KEEP_ALIVE_SECONDS = 75


def create_server(app: ASGIApp, host: str, port: int) -> uvicorn.Server:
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
    return uvicorn.Server(config)
