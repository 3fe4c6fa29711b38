"""A password reset commits while a call from a session that it revokes is in progress."""

import asyncio

import pytest
from sqlalchemy import text

from amparo.accounts.passwords import hash_password
from amparo.accounts.service import replace_password
from amparo.database import database
from tests.faults.waiting import wait_until
from tests.sessions.helpers import sign_in
from tests.support.factories import PASSWORD

COUNT_ROW_LOCK_WAITERS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event = 'transactionid'"
)


async def count_row_lock_waiters():
    async with database.connect() as connection:
        return await connection.scalar(COUNT_ROW_LOCK_WAITERS)


@pytest.mark.parametrize(
    ("method", "path", "body"),
    [
        ("PUT", "/account/password", {"currentPassword": PASSWORD, "newPassword": "intruso123"}),
        ("POST", "/account/closure", {"password": PASSWORD}),
    ],
)
async def test_revoked_session_cannot_undo_a_password_reset(
    client, anonymous_client, user, method, path, body
):
    password_hash = await hash_password("margarida7")

    async with database.begin() as session:
        await replace_password(
            session, user_id=user.id, password_hash=password_hash, except_session_id=None
        )
        call = asyncio.create_task(client.request(method, path, json=body))
        await wait_until(count_row_lock_waiters)

    assert (await call).status_code == 401
    assert (await sign_in(anonymous_client, user.email, "margarida7")).status_code == 201
