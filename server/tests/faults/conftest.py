import asyncio
import os
import socket
from functools import partial

import httpx
import psycopg
import pytest
from sqlalchemy import make_url

from tests.faults.processes import ServerProcess
from tests.faults.proxies import TcpProxy
from tests.faults.waiting import WAIT_TIMEOUT_SECONDS, wait_until
from tests.support.factories import sign_in_user


@pytest.fixture(scope="module")
async def database_proxy(server_environment):
    with psycopg.connect(os.environ["DATABASE_URL"]) as connection:
        host, port = connection.info.host, connection.info.port
    open_upstream = (
        partial(asyncio.open_unix_connection, f"{host}/.s.PGSQL.{port}")
        if host.startswith("/")
        else partial(asyncio.open_connection, host, port)
    )
    async with TcpProxy(open_upstream) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def process_environment(database_proxy):
    url = make_url(os.environ["DATABASE_URL"]).set(
        host="127.0.0.1", port=database_proxy.port, query={"sslmode": "disable"}
    )
    return {
        "DATABASE_URL": url.render_as_string(hide_password=False),
        "DATABASE_POOL_SIZE": "1",
        "CELERY_BROKER_URL": "",
        "LOG_LEVEL": "INFO",
        "PYTHONDONTWRITEBYTECODE": "",  # A restart without cached bytecode takes much longer.
    }


@pytest.fixture(scope="module")
def api_socket():
    """The test owns the listening socket, so calls wait in its backlog while the API restarts."""
    with socket.create_server(("127.0.0.1", 0)) as listening_socket:
        yield listening_socket


@pytest.fixture(scope="module")
def api_process(api_socket, process_environment, tmp_path_factory):
    with ServerProcess(
        ["uvicorn", "--factory", "amparo.main:create_app", f"--fd={api_socket.fileno()}"],
        environment=process_environment,
        log_path=tmp_path_factory.mktemp("api") / "output.log",
        pass_fds=[api_socket.fileno()],
    ) as process:
        yield process


@pytest.fixture
async def api_client(api_process, api_socket, database_proxy, user):
    """Signed in as `user`, on an API process that reaches the database through the proxy."""
    if api_process.process.poll() is not None:
        api_process.start()
    async with httpx.AsyncClient(
        base_url=f"http://127.0.0.1:{api_socket.getsockname()[1]}",
        headers={"Authorization": f"Bearer {await sign_in_user(user)}"},
        timeout=WAIT_TIMEOUT_SECONDS,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    ) as client:

        async def is_ready():
            return (await client.get("/ready")).is_success

        await wait_until(is_ready)
        yield client
    await database_proxy.restore()
    database_proxy.drop_connections()
