import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import text

from amparo.clock import get_current_time
from amparo.database import database
from amparo.notifications import listener, sockets
from amparo.notifications.schemas import LiveSignal
from amparo.notifications.subscribers import Subscriber
from amparo.sessions.service import end_sessions
from amparo.settings import get_settings
from tests.notifications.helpers import (
    add_notification,
    commit_notification,
    receive_close_code,
    receive_message,
)
from tests.requests.calls import post_move
from tests.support.factories import create_request, create_user, sign_in_user
from tests.support.mail import find_free_port


async def receive_protocol(socket):
    return (await receive_message(socket))["notification"]["protocol"]


async def revoke_sessions(user):
    async with database.begin() as session:
        await end_sessions(session, user_id=user.id)


async def terminate_listener_connection():
    async with database.connect() as connection:
        await connection.execute(
            text(
                "SELECT pg_terminate_backend(pid) FROM pg_stat_activity "
                "WHERE datname = current_database() AND application_name = 'amparo-listener'"
            )
        )


async def test_valid_token_is_answered_with_ready(open_socket, user):
    socket = await open_socket(await sign_in_user(user))

    assert await receive_message(socket) == {"type": "ready"}


async def test_operator_move_reaches_the_owner(ready_socket, operator_client, user):
    request = await create_request(user)

    await post_move(operator_client, request.id, "in_analysis")

    notification = (await receive_message(ready_socket))["notification"]
    assert (notification["subjectId"], notification["status"]) == (str(request.id), "in_analysis")


async def test_notification_reaches_every_device_of_the_user(ready_socket, open_socket, user):
    second_socket = await open_socket(await sign_in_user(user))
    await receive_message(second_socket)

    await commit_notification(user, protocol="1")

    assert await receive_protocol(ready_socket) == await receive_protocol(second_socket) == "1"


async def test_notification_of_another_user_is_not_delivered(ready_socket, user):
    await commit_notification(await create_user(), protocol="1")
    await commit_notification(user, protocol="2")

    assert await receive_protocol(ready_socket) == "2"


async def test_rolled_back_notification_is_not_delivered(ready_socket, user):
    with suppress(ValueError):
        async with database.begin() as session:
            await add_notification(session, user, protocol="1")
            await session.flush()
            raise ValueError("Rolls the transaction back")
    await commit_notification(user, protocol="2")

    assert await receive_protocol(ready_socket) == "2"


async def test_notification_of_a_rolled_back_savepoint_is_not_delivered(ready_socket, user):
    async with database.begin() as session:
        savepoint = await session.begin_nested()
        await add_notification(session, user, protocol="1")
        await session.flush()
        await savepoint.rollback()
        await add_notification(session, user, protocol="2")

    assert await receive_protocol(ready_socket) == "2"


async def test_invalid_token_ends_the_session(open_socket):
    socket = await open_socket("not-a-token")

    assert await receive_message(socket) == {"type": "session_ended"}
    assert await receive_close_code(socket) == 4401


async def test_socket_without_a_first_message_times_out(open_socket, monkeypatch):
    monkeypatch.setattr(sockets, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    socket = await open_socket()

    assert await receive_close_code(socket) == 4408


@pytest.mark.parametrize(
    ("message", "expected_code"),
    [("hello", 1008), ('{"type": "authenticate"}', 1008), (b"\x00", 1008), ("x" * 2049, 1009)],
    ids=["not JSON", "no token", "binary", "too long"],
)
async def test_bad_first_message_closes_the_socket(open_socket, message, expected_code):
    socket = await open_socket()

    await socket.send(message)

    assert await receive_close_code(socket) == expected_code


async def test_second_message_closes_the_socket(ready_socket):
    await ready_socket.send("{}")

    assert await receive_close_code(ready_socket) == 1008


async def test_idle_socket_receives_a_heartbeat(open_socket, user, monkeypatch):
    monkeypatch.setattr(sockets, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    socket = await open_socket(await sign_in_user(user))
    await receive_message(socket)

    assert await receive_message(socket) == {"type": "heartbeat"}


async def test_socket_closes_when_its_session_is_revoked(ready_socket, user):
    await revoke_sessions(user)

    assert await receive_close_code(ready_socket) == 4401


async def test_revoked_session_receives_no_notification(ready_socket, user):
    await revoke_sessions(user)

    await commit_notification(user)

    assert await receive_message(ready_socket) == {"type": "session_ended"}


async def test_socket_does_not_extend_its_session(open_socket, user, time_machine):
    token = await sign_in_user(user)
    time_machine.move_to(get_current_time() + timedelta(minutes=14))
    socket = await open_socket(token)
    await receive_message(socket)
    await commit_notification(user)
    await receive_message(socket)

    time_machine.shift(timedelta(minutes=2))
    await listener.close_ended_sessions()

    assert await receive_message(socket) == {"type": "session_ended"}


async def test_session_check_keeps_a_live_socket_open(ready_socket, user):
    await listener.close_ended_sessions()
    await commit_notification(user, protocol="1")

    assert await receive_protocol(ready_socket) == "1"


async def test_sockets_outnumber_the_connection_pool(open_socket, user):
    token = await sign_in_user(user)

    client_sockets = [await open_socket(token) for _ in range(30)]

    messages = await asyncio.gather(*map(receive_message, client_sockets))
    assert messages == [{"type": "ready"}] * 30


async def test_listener_reconnects_and_asks_for_a_refetch(ready_socket, user):
    await terminate_listener_connection()

    assert await receive_message(ready_socket) == {"type": "refetch"}
    await commit_notification(user, protocol="1")
    assert await receive_protocol(ready_socket) == "1"


async def test_listener_starts_while_the_database_is_unreachable(monkeypatch):
    database_url = get_settings().build_database_url("asyncpg").set(port=find_free_port())
    monkeypatch.setattr(type(get_settings()), "build_database_url", lambda *_: database_url)
    logged_events = asyncio.Queue()
    monkeypatch.setattr(
        listener, "log_exception", lambda event, *_, **__: logged_events.put_nowait(event)
    )

    async with listener.listen_for_updates():
        assert await logged_events.get() == "live_updates_failed"


def test_backlog_of_a_slow_client_becomes_one_refetch():
    subscriber = Subscriber(uuid4())

    for _ in range(51):
        subscriber.enqueue_message(LiveSignal(type="heartbeat"))

    assert (subscriber.messages.qsize(), subscriber.messages.get_nowait().type) == (2, "refetch")


async def test_plain_http_request_returns_426(anonymous_client):
    response = await anonymous_client.get("/live")

    assert response.status_code == 426
