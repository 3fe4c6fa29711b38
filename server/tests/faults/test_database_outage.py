"""The API process loses its database, and recovers without a restart."""

import asyncio
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import text

from amparo.database import database
from amparo.requests.models import RequestEvent, ServiceRequest
from tests.faults.calls import retry_call
from tests.faults.proxies import encode_fatal_error
from tests.faults.queries import block_writes, count_lock_waiters, load_ids
from tests.faults.waiting import wait_until
from tests.requests.calls import get_problem, post_request
from tests.sessions.helpers import sign_in
from tests.support.factories import PASSWORD, build_idempotency_headers, create_service_type

UNAVAILABLE = (503, "service_unavailable")
TERMINATE_LOCK_WAITERS = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event = 'relation'"
)
OUTAGES = {
    "unreachable": lambda proxy: proxy.stop(),
    "silent": lambda proxy: proxy.silence(),
    "shutting_down": lambda proxy: proxy.reject_connections(encode_fatal_error("57P03")),
    "too_many_connections": lambda proxy: proxy.reject_connections(encode_fatal_error("53300")),
}


@pytest.fixture
async def submit_request(api_client):
    return partial(
        post_request, api_client, await create_service_type(), build_idempotency_headers()
    )


@pytest.mark.parametrize("outage", OUTAGES)
async def test_outage_gives_503_until_the_database_returns(
    api_client, database_proxy, submit_request, outage
):
    OUTAGES[outage](database_proxy)

    # One call finds the pooled connection dead, and the others need a new one.
    responses = await asyncio.gather(
        api_client.get("/requests"), api_client.get("/ready"), submit_request()
    )
    await database_proxy.restore()
    later_response = await retry_call(submit_request)

    assert list(map(get_problem, responses)) == [UNAVAILABLE] * 3
    assert await load_ids(ServiceRequest) == [later_response.json()["id"]]


async def test_api_starts_without_the_database(api_process, api_client, database_proxy):
    api_process.kill()
    database_proxy.stop()

    api_process.start()

    assert (await api_client.get("/health")).status_code == 204
    assert get_problem(await api_client.get("/ready")) == UNAVAILABLE


async def test_connection_terminated_in_a_transaction_stores_nothing(submit_request):
    async with block_writes(RequestEvent), database.connect() as connection:
        call = asyncio.create_task(submit_request())
        await wait_until(count_lock_waiters)

        await connection.execute(TERMINATE_LOCK_WAITERS)

        assert get_problem(await call) == UNAVAILABLE
    assert await load_ids(ServiceRequest) == []


async def test_retry_after_an_unconfirmed_commit_makes_no_duplicate(database_proxy, submit_request):
    database_proxy.silence_after(b"COMMIT;")
    call = asyncio.create_task(submit_request())
    committed_ids = await wait_until(lambda: load_ids(ServiceRequest))
    await database_proxy.restore()
    database_proxy.drop_connections()

    first_response = await call
    second_response = await retry_call(submit_request)

    assert get_problem(first_response) == UNAVAILABLE
    assert await load_ids(ServiceRequest) == committed_ids == [second_response.json()["id"]]


async def test_transaction_orphaned_by_a_partition_does_not_block_the_retry(
    api_client, database_proxy
):
    key = uuid4()
    headers = {"Idempotency-Key": str(key)}
    submit_request = partial(post_request, api_client, await create_service_type(), headers)
    database_proxy.silence_after(key.bytes)  # The statement that locks the idempotency record.
    await submit_request()
    await database_proxy.restore()

    response = await retry_call(submit_request)

    assert await load_ids(ServiceRequest) == [response.json()["id"]]


async def test_log_of_a_failed_call_holds_no_personal_data(
    api_process, api_client, database_proxy, user
):
    database_proxy.stop()

    response = await sign_in(api_client, user.email)

    log = api_process.read_log()
    token = api_client.headers["Authorization"].removeprefix("Bearer ")
    assert response.headers["X-Request-Id"] in log
    assert [secret for secret in (user.email, PASSWORD, token) if secret in log] == []
