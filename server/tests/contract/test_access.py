"""Authentication and ownership, for every route of the sample tables."""

from collections import defaultdict
from uuid import uuid4

import pytest

from tests.contract.app_samples import APP_SAMPLES, AUTHENTICATED_SAMPLES, PUBLIC_SAMPLES
from tests.contract.documents import APP_ROUTES, OPERATOR_ROUTES, ROUTES
from tests.contract.operator_samples import OPERATOR_SAMPLES
from tests.contract.samples import find_references, replace_leaf, resolve_arguments, send_call
from tests.requests.calls import get_problem

# Every other record belongs to one user.
SHARED_RECORDS = ("$service_type.", "$slot.", "$rule_step.", "$municipality.")

# An id that only a form field holds has its own error, so that the app can correct that field.
FOREIGN_ID_PROBLEMS = {
    ("createRequest", "$upload.id"): (409, "upload_unavailable"),
    ("createRequest", "$period.id"): (409, "period_review_outdated"),
    ("addAttachments", "$upload.id"): (409, "upload_unavailable"),
    ("addAttachments", "$requirement.upload_id"): (422, "invalid_fields"),
    ("linkDeviceCredential", "$credential.secret"): (403, "invalid_device_credential"),
}
OWNED_REFERENCES = [
    pytest.param(operation_id, location, reference, id=f"{operation_id}-{reference}")
    for operation_id, sample in AUTHENTICATED_SAMPLES.items()
    for location, reference in find_references(sample.arguments).items()
    if not reference.startswith(SHARED_RECORDS) and reference != "$email_code"
]
OWNED_LISTS = [
    operation_id
    for operation_id, sample in AUTHENTICATED_SAMPLES.items()
    if sample.returns and not sample.returns.startswith(SHARED_RECORDS)
]


def count_id_fields(schema, components):
    """Count the UUID fields of a part of the document, following its references."""
    if isinstance(schema, list):
        return sum(count_id_fields(item, components) for item in schema)
    if not isinstance(schema, dict) or schema.get("in") == "header":
        return 0
    if "$ref" in schema:
        return count_id_fields(components[schema["$ref"].rpartition("/")[2]], components)
    return (schema.get("format") == "uuid") + count_id_fields(list(schema.values()), components)


async def collect_statuses(client, operation_ids):
    statuses = {}
    for operation_id in operation_ids:
        route = ROUTES[operation_id]
        response = await client.request(route.method, route.path.format_map(defaultdict(uuid4)))
        statuses[operation_id] = response.status_code
    return statuses


def test_every_route_has_a_sample():
    assert set(APP_SAMPLES) == set(APP_ROUTES)
    assert set(OPERATOR_SAMPLES) == set(OPERATOR_ROUTES)


def test_only_the_public_samples_are_documented_without_authentication():
    public_ids = {name for name, route in ROUTES.items() if "security" not in route.definition}

    assert public_ids == set(PUBLIC_SAMPLES)


def test_samples_fill_every_id_field():
    expected_counts, actual_counts = {}, {}
    for operation_id, sample in AUTHENTICATED_SAMPLES.items():
        route = ROUTES[operation_id]
        inputs = [route.definition.get("parameters"), route.definition.get("requestBody")]
        references = find_references(sample.arguments).values()
        components = route.document["components"]["schemas"]
        expected_counts[operation_id] = count_id_fields(inputs, components)
        actual_counts[operation_id] = sum(name.endswith((".id", "_id")) for name in references)

    assert actual_counts == expected_counts


@pytest.mark.parametrize("token", [None, "not-a-token"])
async def test_call_without_a_valid_token_gives_401(create_client, token):
    operation_ids = ROUTES.keys() - PUBLIC_SAMPLES.keys()

    statuses = await collect_statuses(create_client(token), operation_ids)

    assert statuses == dict.fromkeys(operation_ids, 401)


async def test_token_of_an_ended_session_gives_401(client):
    await client.delete("/sessions/current")

    statuses = await collect_statuses(client, AUTHENTICATED_SAMPLES)

    assert statuses == dict.fromkeys(AUTHENTICATED_SAMPLES, 401)


async def test_operator_key_gives_401_on_app_routes(operator_client):
    statuses = await collect_statuses(operator_client, AUTHENTICATED_SAMPLES)

    assert statuses == dict.fromkeys(AUTHENTICATED_SAMPLES, 401)


async def test_session_token_gives_401_on_operator_routes(client):
    statuses = await collect_statuses(client, OPERATOR_ROUTES)

    assert statuses == dict.fromkeys(OPERATOR_ROUTES, 401)


@pytest.mark.parametrize(("operation_id", "location", "reference"), OWNED_REFERENCES)
async def test_id_of_another_user_is_answered_like_an_unknown_id(
    client, route, sample, records, other_records, operation_id, location, reference
):
    arguments = await resolve_arguments(sample, records)
    foreign_id = await other_records.resolve_reference(reference)
    unknown_id = str(uuid4())

    foreign_response, unknown_response = [
        await send_call(client, route, sample, replace_leaf(arguments, location, value))
        for value in (foreign_id, unknown_id)
    ]

    expected_problem = FOREIGN_ID_PROBLEMS.get((operation_id, reference), (404, "not_found"))
    assert get_problem(foreign_response) == expected_problem
    assert foreign_response.text.replace(foreign_id, unknown_id) == unknown_response.text


@pytest.mark.parametrize("operation_id", OWNED_LISTS)
async def test_list_omits_the_rows_of_another_user(client, route, sample, other_records):
    foreign_value = await other_records.resolve_reference(sample.returns)

    response = await send_call(client, route, sample, sample.arguments)

    assert response.status_code == 200
    assert foreign_value not in response.text
