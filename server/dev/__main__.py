"""The dev entry point: `python -m dev` creates, migrates and seeds the database, then serves."""

import argparse
import logging

from dev.app import DevSettings, create_dev_app, create_fake_adapters
from dev.databases import drop_database, ensure_database
from dev.fakes.clock import AdjustableClock
from dev.logins import LOGINS
from dev.seed import seed_once
from sahul.cli import run_command
from sahul.core.logging import configure_logging
from sahul.core.server import serve_app
from sahul.migrations.runner import migrate_database


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev")
    parser.add_argument("--no-seed", action="store_true", help="start without sample data")
    parser.add_argument("--drop-database", action="store_true", help="drop the database on exit")
    return parser.parse_args()


def load_settings() -> DevSettings:
    settings = DevSettings()
    if "public_url" not in settings.model_fields_set:
        settings.public_url = f"http://localhost:{settings.port}"
    return settings


def print_logins() -> None:
    print("Test logins (codes are printed here, and shown in the app):")
    for login in LOGINS:
        print(f"  {login.phone}  {login.role:<6}  {login.name}: {login.description}")


async def serve_dev_api(arguments: argparse.Namespace) -> None:
    configure_logging(logging.WARNING)
    settings = load_settings()
    await ensure_database(settings.database_url)
    try:
        await migrate_database(settings.database_url)
        app = create_dev_app(settings, create_fake_adapters(settings, AdjustableClock()))
        if not arguments.no_seed:
            await seed_once(app)
            print_logins()
        print(f"API: {settings.public_url}  Console: {settings.public_url}/admin", flush=True)
        await serve_app(app, settings.host, settings.port)
    finally:
        if arguments.drop_database:
            await drop_database(settings.database_url)


run_command(serve_dev_api(parse_arguments()))
