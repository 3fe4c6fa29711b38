import pytest
from sqlalchemy import delete

from amparo.accounts.models import User
from amparo.database import database
from tests.identity.helpers import (
    check_identity,
    create_account,
    create_worker,
    fail_attempts,
    issue_code,
    redeem_code,
)
from tests.sessions.helpers import create_device_credential, is_signed_in, sign_in
from tests.support.factories import create_user, reload_row


@pytest.fixture
async def person():
    return await create_worker()


@pytest.fixture
async def user(person):
    return await create_user(person, email="old@example.com")


@pytest.fixture
async def token(anonymous_client, operator_client, person):
    code = await issue_code(operator_client, person)
    return (await redeem_code(anonymous_client, person, code)).json()["registrationToken"]


async def test_recovery_sets_the_email_and_password(anonymous_client, user, token):
    await create_account(anonymous_client, token, email="new@example.com", password="margarida7")

    response = await sign_in(anonymous_client, "new@example.com", "margarida7")

    assert response.json()["userId"] == str(user.id)


async def test_recovery_may_keep_the_email(anonymous_client, user, token):
    response = await create_account(anonymous_client, token, email=user.email)

    assert response.status_code == 201


async def test_recovery_ends_earlier_sessions(anonymous_client, client, token):
    await create_account(anonymous_client, token)

    assert not await is_signed_in(client)


async def test_recovery_deletes_device_credentials(anonymous_client, user, token):
    credential = await create_device_credential(user)

    await create_account(anonymous_client, token)

    assert await reload_row(credential) is None


async def test_recovery_tells_the_old_address(anonymous_client, user, token, mailbox):
    await create_account(anonymous_client, token, email="new@example.com")

    messages = await mailbox.collect_messages()

    assert {message["To"]: message["Subject"] for message in messages} == {
        "old@example.com": "O acesso à sua conta do Amparo foi recuperado",
        "new@example.com": "Sua senha do Amparo foi alterada",
    }


async def test_email_in_use_keeps_the_token_and_code(anonymous_client, user, token):
    other_user = await create_user()
    refused_response = await create_account(anonymous_client, token, email=other_user.email)

    response = await create_account(anonymous_client, token)

    assert (refused_response.json()["code"], response.status_code) == ("email_in_use", 201)


async def test_agency_code_clears_the_lock(anonymous_client, person, token):
    await fail_attempts(anonymous_client, person, 3)
    await create_account(anonymous_client, token)
    async with database.begin() as session:
        await session.execute(delete(User))

    response = await check_identity(anonymous_client, person)

    assert response.status_code == 200
