import re
from uuid import uuid4

from amparo.http.openapi import build_openapi_document
from amparo.routes import APP_ROUTERS, operator_router
from tests.support.commands import invoke_command

USER_DOCUMENT = build_openapi_document(title="User", routers=APP_ROUTERS)
OPERATOR_DOCUMENT = build_openapi_document(title="Operator", routers=[operator_router])

PUBLIC_ROUTES = {
    "post /identity/check",
    "post /identity/answers",
    "post /identity/registration-code",
    "post /accounts",
    "post /sessions",
    "post /sessions/device",
    "post /password-reset",
    "post /password-reset/confirmation",
    "get /live",  # The socket authenticates with its first message.
}


async def find_routes_without_401(client, document):
    routes = set()
    for template, operations in document["paths"].items():
        path = re.sub(r"\{\w+\}", str(uuid4()), template)
        for method in operations:
            if (await client.request(method, path)).status_code != 401:
                routes.add(f"{method} {template}")
    return routes


async def test_user_token_opens_no_operator_route(client):
    assert await find_routes_without_401(client, OPERATOR_DOCUMENT) == set()


async def test_every_operator_route_needs_a_key(anonymous_client):
    assert await find_routes_without_401(anonymous_client, OPERATOR_DOCUMENT) == set()


async def test_operator_key_opens_only_the_public_user_routes(operator_client):
    assert await find_routes_without_401(operator_client, USER_DOCUMENT) == PUBLIC_ROUTES


async def test_created_key_opens_the_operator_api(create_client):
    result = await invoke_command("keys", "create", "ana.souza")

    response = await create_client(result.stdout.strip()).get("/operator/requests")

    assert response.status_code == 200


async def test_revoked_key_is_refused(operator_client):
    await invoke_command("keys", "revoke", "test-operator")

    response = await operator_client.get("/operator/requests")

    assert response.status_code == 401


async def test_key_cannot_be_named_like_a_command_line_user():
    result = await invoke_command("keys", "create", "cli:root")

    assert result.exit_code == 2
