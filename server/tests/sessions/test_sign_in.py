import asyncio
from collections import Counter

import pytest

from amparo.accounts.passwords import hash_password
from amparo.accounts.service import replace_password
from amparo.database import database
from amparo.sessions.sign_in import WrongCredentialsError, open_password_session
from tests.identity.helpers import advance_clock
from tests.sessions.helpers import is_signed_in, sign_in
from tests.support.factories import create_person, create_user, sign_in_user


@pytest.fixture
async def user():
    return await create_user(await create_person(cpf="01234567890"), email="helena@example.com")


async def fail_sign_ins(client, identifier, attempt_count):
    for _ in range(attempt_count):
        await sign_in(client, identifier, "wrong password")


@pytest.mark.parametrize(
    "identifier",
    [
        "01234567890",
        " 012.345.678-90 ",
        "\u202a012 345 678–90\u202c",
        " Helena@Example.com ",
        "\u200ehelena@example.com",
    ],
)
async def test_identifier_is_accepted_as_people_type_it(anonymous_client, user, identifier):
    response = await sign_in(anonymous_client, identifier)

    assert (response.status_code, response.json()["userId"]) == (201, str(user.id))


@pytest.mark.parametrize(
    ("identifier", "code"),
    [("0123", "invalid_cpf"), ("helena@", "invalid_email"), ("a\x00@example.com", "invalid_email")],
)
async def test_malformed_identifier_is_a_field_error(anonymous_client, identifier, code):
    response = await sign_in(anonymous_client, identifier)

    assert response.json()["fieldErrors"][0]["code"] == code


async def test_token_opens_the_session(anonymous_client, create_client, user):
    response = await sign_in(anonymous_client, user.email)

    assert await is_signed_in(create_client(response.json()["token"]))


async def test_wrong_password_and_unknown_account_get_the_same_response(anonymous_client, user):
    wrong_response = await sign_in(anonymous_client, user.email, "wrong password")
    unknown_response = await sign_in(anonymous_client, "nobody@example.com")

    assert wrong_response.json()["code"] == "wrong_credentials"
    assert wrong_response.json() == unknown_response.json()


async def test_cpf_and_email_share_the_account_throttle(anonymous_client, user):
    await fail_sign_ins(anonymous_client, "01234567890", 10)

    response = await sign_in(anonymous_client, user.email)

    assert response.status_code == 429


async def test_unknown_account_is_throttled_too(anonymous_client):
    await fail_sign_ins(anonymous_client, "nobody@example.com", 10)

    response = await sign_in(anonymous_client, "nobody@example.com")

    assert response.status_code == 429


async def test_throttle_spares_other_accounts_at_the_address(anonymous_client, user):
    await fail_sign_ins(anonymous_client, "nobody@example.com", 11)

    response = await sign_in(anonymous_client, user.email)

    assert response.status_code == 201


async def test_throttle_ends_after_15_minutes(anonymous_client, user, time_machine):
    await fail_sign_ins(anonymous_client, user.email, 11)
    advance_clock(time_machine, minutes=15)

    response = await sign_in(anonymous_client, user.email)

    assert response.status_code == 201


async def test_success_resets_the_throttle(anonymous_client, user):
    await fail_sign_ins(anonymous_client, user.email, 9)
    await sign_in(anonymous_client, user.email)

    response = await sign_in(anonymous_client, user.email)

    assert response.status_code == 201


async def test_parallel_guesses_stop_at_the_limit(anonymous_client, user):
    responses = await asyncio.gather(
        *(sign_in(anonymous_client, user.email, "wrong password") for _ in range(30))
    )

    assert Counter(response.status_code for response in responses) == {403: 10, 429: 20}


async def test_password_replaced_during_verification_opens_no_session(user):
    new_hash = await hash_password("margarida7")
    async with database.begin() as session:
        await replace_password(
            session, user_id=user.id, password_hash=new_hash, except_session_id=None
        )

    with pytest.raises(WrongCredentialsError):
        async with database.begin() as session:
            await open_password_session(session, user=user, device_name="Test phone")


async def test_sign_out_revokes_the_token(client):
    await client.delete("/sessions/current")

    assert not await is_signed_in(client)


async def test_sign_out_keeps_other_devices(client, create_client, user):
    tablet_client = create_client(await sign_in_user(user))

    await client.delete("/sessions/current")

    assert await is_signed_in(tablet_client)


async def test_activity_restarts_the_idle_timeout(client, time_machine):
    advance_clock(time_machine, minutes=14)

    await client.post("/sessions/current/activity")

    advance_clock(time_machine, minutes=14)
    assert await is_signed_in(client)


async def test_activity_does_not_revive_an_idle_session(client, time_machine):
    advance_clock(time_machine, minutes=16)

    response = await client.post("/sessions/current/activity")

    assert response.status_code == 401
