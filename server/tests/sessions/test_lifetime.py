from datetime import timedelta

import pytest

from amparo.clock import get_current_time
from amparo.database import database
from amparo.errors import UnauthenticatedError
from amparo.sessions.service import decode_session_id, load_caller
from tests.support.factories import sign_in_user


async def load_caller_by_token(token):
    async with database.connect() as connection:
        return await load_caller(connection, session_id=decode_session_id(token))


async def test_session_survives_14_idle_minutes(user, time_machine):
    token = await sign_in_user(user)
    time_machine.move_to(get_current_time() + timedelta(minutes=14))

    caller = await load_caller_by_token(token)

    assert caller.user_id == user.id


async def test_session_ends_after_16_idle_minutes(user, time_machine):
    token = await sign_in_user(user)
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    with pytest.raises(UnauthenticatedError):
        await load_caller_by_token(token)


async def test_activity_call_restarts_the_idle_timeout_at_once(create_client, user, time_machine):
    token = await sign_in_user(user)
    time_machine.move_to(get_current_time() + timedelta(seconds=20))
    await create_client(token).post("/sessions/current/activity")
    time_machine.move_to(get_current_time() + timedelta(minutes=14, seconds=50))

    caller = await load_caller_by_token(token)

    assert caller.user_id == user.id


async def test_read_refuses_a_revoked_token_that_was_decoded_before(client):
    await client.get("/requests")
    await client.delete("/sessions/current")

    response = await client.get("/requests")

    assert response.status_code == 401
