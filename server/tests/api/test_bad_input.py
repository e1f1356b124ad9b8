"""No input makes any operation answer 5xx."""

import asyncio
import json
from urllib.parse import quote

import pytest
import schemathesis
from hypothesis import Phase, given, settings
from schemathesis import GenerationMode

from sahul.core.pagination import encode_cursor
from tests.api.operations import OPENAPI, OPERATIONS, SESSION_ENDING_OPERATIONS

GENERATED_EXAMPLE_COUNT = 4

BAD_JSON_VALUES = [
    "a\x00b",
    "\ud800",
    10**30,
    -1,
    float("nan"),
    "0001-01-01",
    "9999-12-31T23:59:59-23:00",
    [[]],
    None,
]
BAD_QUERY_VALUES = [
    "\x00",
    "9" * 30,
    "nan",
    "0001-01-01",
    "9999-12-31",
    encode_cursor(["\x00", 10**30]),
]
REPEATABLE_OPERATIONS = [item for item in OPERATIONS if str(item) not in SESSION_ENDING_OPERATIONS]


def list_corrupted_requests(operation, values):
    """Yield the operation's valid request, with one input at a time replaced by a bad value."""
    request = operation.build_request(values)
    for parameter in operation.list_query_parameters():
        for value in BAD_QUERY_VALUES:
            yield request | {"params": request["params"] | {parameter["name"]: value}}
    if "{" in operation.path:
        yield request | {"url": operation.build_url(dict.fromkeys(values, quote("\x00")))}
    if (body := request.pop("json", None)) is not None:
        request["headers"] = {"Content-Type": "application/json"}
        for name in operation.get_body_schema()["properties"]:
            for value in BAD_JSON_VALUES:
                yield request | {"content": json.dumps(body | {name: value})}


@pytest.mark.parametrize("role", ["worker", "seeker"])
async def test_bad_value_in_any_input_is_no_server_error(records, role):
    client = getattr(records, role).client
    failed_requests = []

    for operation in REPEATABLE_OPERATIONS:
        for request in list_corrupted_requests(operation, records.get_values(role)):
            response = await client.request(**request)
            if response.is_server_error:
                failed_requests.append(request)
            if response.status_code == 403:
                break

    assert failed_requests == []


def generate_cases(schema, operation):
    cases = []
    schema_operation = schema[operation.path][operation.method]

    @settings(max_examples=GENERATED_EXAMPLE_COUNT, phases=[Phase.generate])
    @given(schema_operation.as_strategy(generation_mode=GenerationMode.POSITIVE))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def find_server_errors(server_url, tokens, values):
    schema = schemathesis.openapi.from_dict(OPENAPI)
    errors = []
    for operation in REPEATABLE_OPERATIONS:
        for case in generate_cases(schema, operation):
            # A real record lets the generated input past the 404.
            if "id" in case.path_parameters:
                case.path_parameters["id"] = values[operation.path.split("/")[1]]
            for token in tokens:
                response = case.call(server_url, headers={"Authorization": f"Bearer {token}"})
                if response.status_code >= 500:
                    errors.append(case.as_curl_command())
    return errors


async def test_generated_input_in_each_role_is_no_server_error(factory, records, server_url):
    users = [records.worker, records.seeker, await factory.create_agent()]
    tokens = [user.token for user in users]

    errors = await asyncio.to_thread(
        find_server_errors, server_url, tokens, records.get_values("seeker")
    )

    assert errors == []
