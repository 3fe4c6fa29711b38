"""The API process's background tasks: its LISTEN connection, and the check of its sessions."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager, suppress
from typing import cast

import asyncpg
from sqlalchemy import NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from amparo.database import CONNECT_TIMEOUT_SECONDS, database
from amparo.logs import log_exception
from amparo.notifications.schemas import LiveNotification, LiveSignal, Publication
from amparo.notifications.service import CHANNEL
from amparo.notifications.subscribers import registry
from amparo.sessions.service import find_live_session_ids
from amparo.settings import get_settings

APPLICATION_NAME = "amparo-listener"
RECONNECT_DELAY_SECONDS = 2
PROBE_INTERVAL_SECONDS = 10
PROBE_TIMEOUT_SECONDS = 5
SESSION_CHECK_INTERVAL_SECONDS = 5


def deliver_publication(_connection: object, _pid: int, _channel: str, payload: object) -> None:
    publication = Publication.model_validate_json(str(payload))
    registry.send_to_user(
        publication.person_id, LiveNotification(notification=publication.notification)
    )


@asynccontextmanager
async def open_listener_connection() -> AsyncIterator[asyncpg.Connection]:
    """Connect outside the pool, with the URL options that the pool's connections have."""
    engine = create_async_engine(
        get_settings().build_database_url("asyncpg"),
        poolclass=NullPool,
        isolation_level="AUTOCOMMIT",
        connect_args={
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": PROBE_TIMEOUT_SECONDS,
            "server_settings": {"application_name": APPLICATION_NAME},
        },
    )
    async with engine.connect() as connection:
        raw_connection = await connection.get_raw_connection()
        driver_connection = cast(asyncpg.Connection, raw_connection.driver_connection)
        try:
            yield driver_connection
        finally:
            # A graceful close would wait for a server that may be unreachable.
            driver_connection.terminate()


async def listen_until_disconnected() -> None:
    async with open_listener_connection() as connection:
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _: disconnected.set())
        await connection.add_listener(CHANNEL, deliver_publication)
        # PostgreSQL does not keep what was published while this process was not listening.
        registry.send_to_all(LiveSignal(type="refetch"))
        while not disconnected.is_set():
            await connection.execute("SELECT 1")  # A half-open connection raises no event.
            with suppress(TimeoutError):
                await asyncio.wait_for(disconnected.wait(), PROBE_INTERVAL_SECONDS)


async def close_ended_sessions() -> None:
    """Check the sessions of all this process's sockets in one query."""
    subscribers = registry.list_subscribers()
    if not subscribers:
        return
    async with database.connect() as connection:
        live_session_ids = await find_live_session_ids(
            connection, session_ids={subscriber.session_id for subscriber in subscribers}
        )
    for subscriber in subscribers:
        if subscriber.session_id not in live_session_ids:
            subscriber.enqueue_message(LiveSignal(type="session_ended"))


async def repeat_operation(operation: Callable[[], Awaitable[None]], delay_seconds: float) -> None:
    while True:
        try:
            await operation()
        except Exception as error:
            log_exception("live_updates_failed", error, operation=operation.__name__)
        await asyncio.sleep(delay_seconds)


@asynccontextmanager
async def listen_for_updates() -> AsyncIterator[None]:
    """Run the tasks. Entering does not wait for the database, so the API starts without it."""
    tasks = (
        asyncio.create_task(repeat_operation(listen_until_disconnected, RECONNECT_DELAY_SECONDS)),
        asyncio.create_task(repeat_operation(close_ended_sessions, SESSION_CHECK_INTERVAL_SECONDS)),
    )
    try:
        yield
    finally:
        for task in tasks:
            task.cancel()
        await asyncio.wait(tasks)
