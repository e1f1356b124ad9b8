"""The `sahul` command."""

import argparse
import json
import sys
from collections.abc import Coroutine
from contextlib import AsyncExitStack
from pathlib import Path
from typing import Any

import uvloop
from pydantic import TypeAdapter, ValidationError

from sahul.app import create_api
from sahul.core.context import Runtime
from sahul.core.database import DatabaseUnreachableError, check_connection
from sahul.core.errors import DomainError
from sahul.core.settings import DatabaseSettings
from sahul.core.translation import Language
from sahul.core.types import Line, Phone
from sahul.main import ProductionSettings, create_adapters, serve_api
from sahul.migrations.runner import migrate_database
from sahul.users.service import create_agent


async def run_serve(_: argparse.Namespace) -> None:
    await serve_api(ProductionSettings())


async def run_migrate(_: argparse.Namespace) -> None:
    await migrate_database(DatabaseSettings().database_url)


async def run_create_agent(arguments: argparse.Namespace) -> None:
    settings = ProductionSettings()
    await check_connection(settings.database_url)
    async with AsyncExitStack() as exit_stack:
        runtime = Runtime(settings, create_adapters(settings, exit_stack))
        exit_stack.push_async_callback(runtime.database.engine.dispose)
        async with runtime.open_context() as context:
            await create_agent(context, arguments.phone, arguments.name)
    print(f"{arguments.name} can sign in at {settings.public_url}/admin")


async def run_export_openapi(arguments: argparse.Namespace) -> None:
    document = json.dumps(create_api().openapi(), indent=2, ensure_ascii=False)
    arguments.path.write_text(f"{document}\n", encoding="utf-8")


def parse_phone(text: str) -> str:
    return TypeAdapter(Phone).validate_python(text)


def parse_name(text: str) -> str:
    return TypeAdapter(Line).validate_python(text)


def create_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="sahul")
    commands = parser.add_subparsers(required=True, metavar="command")
    commands.add_parser("serve", help="serve the API").set_defaults(run=run_serve)
    commands.add_parser("migrate", help="migrate the database").set_defaults(run=run_migrate)

    agent_parser = commands.add_parser("create-agent", help="give a phone number console access")
    agent_parser.add_argument("phone", type=parse_phone)
    agent_parser.add_argument("name", type=parse_name)
    agent_parser.set_defaults(run=run_create_agent)

    openapi_parser = commands.add_parser("export-openapi", help="write the OpenAPI file")
    openapi_parser.add_argument("path", type=Path)
    openapi_parser.set_defaults(run=run_export_openapi)
    return parser


def run_command(command: Coroutine[Any, Any, None]) -> None:
    """Run `command`, and exit with a plain message when its configuration or input is wrong."""
    try:
        uvloop.run(command)
    except DatabaseUnreachableError as error:
        sys.exit(str(error))
    except DomainError as error:
        sys.exit(error.build_response(Language.ENGLISH).message)
    except ValidationError as error:
        sys.exit(
            "\n".join(
                f"{str(item['loc'][0]).upper() if item['loc'] else 'Settings'}: {item['msg']}"
                for item in error.errors()
            )
        )
    except KeyboardInterrupt:
        sys.exit(130)


def main() -> None:
    arguments = create_parser().parse_args()
    run_command(arguments.run(arguments))
