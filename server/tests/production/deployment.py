"""Runs the `sahul` command with production settings."""

import json
import sys
from pathlib import Path

from sahul.core.translation import Language
from tests.fixtures.processes import ListeningProcess, find_free_port
from tests.production.outside_services import WEBHOOK_SECRET

SAHUL_COMMAND = Path(sys.executable).with_name("sahul")
SECRET_KEY = "q8Zr1vK0mXc4Tn7LwB2yHd5JfG9sPa3Ue6Ri"


def build_environment(database_url, services_url, directory):
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": SECRET_KEY,
        "PUBLIC_URL": "http://localhost",
        "FILE_DIRECTORY": str(directory / "files"),
        "SMS_URL": f"{services_url}/cgi-bin/sendsms",
        "SMS_USERNAME": "sahul",
        "SMS_PASSWORD": "gateway-password",
        "SMS_SENDER_ID": "SAHULX",
        "SMS_ENTITY_ID": "1101",
        "SMS_TEMPLATE_IDS": json.dumps(dict.fromkeys(Language, "1107")),
        "PUSH_URL": services_url,
        "PAYMENT_SERVICE_URL": services_url,
        "PAYMENT_SERVICE_KEY": "payment-key",
        "PAYMENT_WEBHOOK_SECRET": WEBHOOK_SECRET,
    }


class ServerProcess(ListeningProcess):
    def __init__(self, environment, directory, command=SAHUL_COMMAND):
        port = find_free_port()
        super().__init__(
            [command, "serve"],
            port,
            directory / f"server-{port}.log",
            env=environment | {"PORT": str(port)},
            cwd=directory,
        )
        self.url = f"http://127.0.0.1:{port}"
