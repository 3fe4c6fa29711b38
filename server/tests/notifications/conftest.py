import asyncio
import json
import socket

import pytest
import uvicorn
from websockets.asyncio.client import connect

from tests.notifications.helpers import receive_message
from tests.support.factories import sign_in_user


@pytest.fixture(scope="module")
async def socket_url(app):
    """Serves `app`, whose lifespan is already running, on a loopback port."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_level="error"))
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        task = asyncio.create_task(server.serve([listening_socket]))
        yield f"ws://127.0.0.1:{listening_socket.getsockname()[1]}/live"
        server.should_exit = True
        await task


@pytest.fixture
async def open_socket(socket_url):
    sockets = []

    async def open_with_token(token=None):
        client_socket = await connect(socket_url, proxy=None)
        sockets.append(client_socket)
        if token:
            await client_socket.send(json.dumps({"type": "authenticate", "token": token}))
        return client_socket

    yield open_with_token
    for client_socket in sockets:
        await client_socket.close()


@pytest.fixture
async def ready_socket(open_socket, user):
    """Authenticated as `user`, with its `ready` message read."""
    client_socket = await open_socket(await sign_in_user(user))
    await receive_message(client_socket)
    return client_socket
