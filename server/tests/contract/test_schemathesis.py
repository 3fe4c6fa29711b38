"""Generated calls of every route. SCHEMATHESIS_SEED and SCHEMATHESIS_EXAMPLES widen the search."""

import os
from contextlib import suppress

import hypothesis
import pytest
import requests
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.core.control import SkipTest
from schemathesis.specs.openapi import checks
from sqlalchemy import delete

from amparo.database import database
from amparo.throttling.models import ThrottleCounter
from tests.contract.documents import ROUTES
from tests.contract.samples import find_references, iterate_leaves, replace_leaf, resolve_arguments

SEED = int(os.environ.get("SCHEMATHESIS_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "3"))  # For each route and mode.
CHECKS = [
    not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]
PASSWORD_FIELDS = ("password", "currentPassword")


def generate_cases(operation, mode):
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    with suppress(SkipTest, Unsatisfiable):  # A route without input has no negative case.
        collect_case()
    return cases


def get_field_path(location):
    return tuple(key for key in location if isinstance(key, str))


def insert_record_values(case, sample, arguments):
    """Replace the generated ids, CPFs and secrets with real ones, to get past 403 and 404."""
    reference_locations = find_references(sample.arguments)
    values_by_field_path = {
        get_field_path(location): value
        for location, value in iterate_leaves(arguments)
        if location in reference_locations or location[-1] in PASSWORD_FIELDS
    }
    generated = {"path": case.path_parameters, "query": case.query, "body": case.body}
    for location, _ in iterate_leaves(generated):
        if value := values_by_field_path.get(get_field_path(location)):
            generated = replace_leaf(generated, location, value)
    case.path_parameters, case.query, case.body = generated.values()


async def send_case(client, case):
    """Schemathesis's own ASGI client would run the app on a second event loop."""
    async with database.connect() as connection:
        await connection.execute(delete(ThrottleCounter))
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    headers = {
        name: value.encode("latin-1")
        for name, value in request.headers.items()
        if name.lower() != "authorization"
    }
    return await client.request(request.method, request.url, content=request.body, headers=headers)


@pytest.mark.parametrize("operation_id", ROUTES)
async def test_generated_calls_get_documented_responses(authorized_client, route, sample, records):
    if sample.returns:
        await records.resolve_reference(sample.returns)
    arguments = await resolve_arguments(sample, records)
    positive_cases = generate_cases(route.operation, GenerationMode.POSITIVE)
    negative_cases = generate_cases(route.operation, GenerationMode.NEGATIVE)
    for case in positive_cases[1:] + negative_cases[::2]:
        insert_record_values(case, sample, arguments)

    for case in positive_cases + negative_cases:
        case.validate_response(await send_case(authorized_client, case), checks=CHECKS)

    assert positive_cases
