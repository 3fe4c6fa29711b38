"""Every route, called with its valid sample and with that sample's fields corrupted."""

from contextlib import AsyncExitStack, asynccontextmanager

import pytest

from amparo.database import database
from amparo.settings import get_settings
from tests.contract.app_samples import APP_SAMPLES
from tests.contract.operator_samples import OPERATOR_SAMPLES
from tests.contract.samples import iterate_leaves, replace_leaf, resolve_arguments, send_call

SAMPLES = APP_SAMPLES | OPERATOR_SAMPLES
# Values that JSON parsers accept and that PostgreSQL, a codec or a date function may not.
EXTREME_VALUES = {
    str: ["a\x00b", "a\ud800b", "9" * 3000, "0001-01-01"],
    int: [2**63, float("nan")],
    float: [float("inf"), float("nan")],
}


@asynccontextmanager
async def limit_pool_to_one_connection():
    async with AsyncExitStack() as stack:
        for _ in range(get_settings().database_pool_size - 1):
            await stack.enter_async_context(database.connect())
        yield


@pytest.mark.parametrize("operation_id", SAMPLES)
async def test_sample_gets_its_documented_response_with_one_pooled_connection(
    authorized_client, route, sample, records
):
    expected_text = await records.resolve_reference(sample.returns) if sample.returns else ""
    arguments = await resolve_arguments(sample, records)

    async with limit_pool_to_one_connection():
        response = await send_call(authorized_client, route, sample, arguments)

    assert str(response.status_code) in route.definition["responses"], response.text
    assert expected_text in response.text
    route.operation.validate_response(response)


@pytest.mark.parametrize("operation_id", [name for name in SAMPLES if SAMPLES[name].body])
async def test_extreme_value_in_any_field_gives_no_5xx(authorized_client, route, sample, records):
    arguments = await resolve_arguments(sample, records)
    bodies = [
        replace_leaf(arguments["body"], location, extreme_value)
        for location, value in iterate_leaves(arguments["body"])
        for extreme_value in EXTREME_VALUES.get(type(value), [])
    ]

    for body in [*bodies, {"a\ud800b": 1}]:
        response = await send_call(authorized_client, route, sample, arguments | {"body": body})

        assert not response.is_server_error, ascii(body)
