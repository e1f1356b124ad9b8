"""Walks every operation of the OpenAPI file as each kind of caller."""

import pytest

from tests.api import access_rules
from tests.api.operations import OPERATIONS, SESSION_ENDING_OPERATIONS

PRIVATE_RECORDS = ["bookings", "payments", "threads", "chat-photos", "applications", "teams"]
MEMBER_ROLES = pytest.mark.parametrize("role", access_rules.MEMBERS)


def list_operations(rules, role):
    names = [name for roles, names in rules.items() if role in roles for name in names]
    return [operation for operation in OPERATIONS if str(operation) in names]


async def create_stranger(factory, role):
    create_account = {
        "none": factory.create_user,
        "worker": factory.create_worker,
        "seeker": factory.create_seeker,
        "agent": factory.create_agent,
    }[role]
    return await create_account()


async def send_requests(client, operations, values):
    return {
        str(operation): await client.request(**operation.build_request(values))
        for operation in operations
    }


def find_other_statuses(responses, expected_status):
    return {
        name: response.status_code
        for name, response in responses.items()
        if response.status_code != expected_status
    }


def test_every_operation_has_exactly_one_rule():
    rules = [access_rules.OPEN, access_rules.OWNED, access_rules.BATCH]
    names = [name for rule in rules for names in rule.values() for name in names]

    assert sorted([*access_rules.PUBLIC, *names]) == sorted(map(str, OPERATIONS))


async def test_anonymous_caller_gets_401(client, records):
    operations = [item for item in OPERATIONS if str(item) not in access_rules.PUBLIC]

    responses = await send_requests(client, operations, records.get_values("worker"))

    assert find_other_statuses(responses, 401) == {}


@pytest.mark.parametrize("role", access_rules.ANY_ACCOUNT)
async def test_wrong_role_gets_403(factory, records, role):
    rules = [access_rules.OPEN, access_rules.OWNED, access_rules.BATCH]
    allowed_operations = [item for rule in rules for item in list_operations(rule, role)]
    operations = [
        item
        for item in OPERATIONS
        if item not in allowed_operations and str(item) not in access_rules.PUBLIC
    ]
    stranger = await create_stranger(factory, role)

    responses = await send_requests(stranger.client, operations, records.get_values("worker"))

    assert find_other_statuses(responses, 403) == {}


@MEMBER_ROLES
async def test_stranger_gets_404_for_owned_records(factory, records, role):
    stranger = await create_stranger(factory, role)
    operations = list_operations(access_rules.OWNED, role)

    responses = await send_requests(stranger.client, operations, records.get_values(role))

    assert find_other_statuses(responses, 404) == {}


@MEMBER_ROLES
async def test_owner_finds_the_records_that_a_stranger_does_not(records, role):
    # Deletions go last, and a child's before its parent's.
    operations = sorted(
        list_operations(access_rules.OWNED, role),
        key=lambda operation: (operation.method == "DELETE", -len(operation.path)),
    )

    responses = await send_requests(
        getattr(records, role).client, operations, records.get_values(role)
    )

    assert [name for name, response in responses.items() if response.status_code == 404] == []


@MEMBER_ROLES
async def test_stranger_gets_not_found_for_each_item_of_a_batch(factory, records, role):
    stranger = await create_stranger(factory, role)
    operations = list_operations(access_rules.BATCH, role)

    responses = await send_requests(stranger.client, operations, records.get_values(role))

    assert [name for name, response in responses.items() if "not_found" not in response.text] == []


@MEMBER_ROLES
async def test_open_operations_show_a_stranger_nothing_private(factory, records, role):
    values = records.get_values(role)
    private_values = [records.worker.phone, records.seeker.phone, values["tickets"]]
    private_values += [values[name] for name in PRIVATE_RECORDS]
    stranger = await create_stranger(factory, role)
    operations = sorted(
        list_operations(access_rules.OPEN, role),
        key=lambda operation: str(operation) in SESSION_ENDING_OPERATIONS,
    )

    responses = await send_requests(stranger.client, operations, values)

    assert [
        name
        for name, response in responses.items()
        if any(value in response.text for value in private_values)
    ] == []
