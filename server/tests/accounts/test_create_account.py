import asyncio

import pytest

from tests.identity.helpers import advance_clock, create_account, create_worker, pass_questions
from tests.sessions.helpers import is_signed_in, sign_in
from tests.support.factories import create_user


@pytest.fixture
async def person():
    return await create_worker()


@pytest.fixture
async def token(anonymous_client, person):
    return await pass_questions(anonymous_client, person)


async def test_new_account_is_signed_in(anonymous_client, create_client, token):
    response = await create_account(anonymous_client, token)

    assert response.status_code == 201
    assert await is_signed_in(create_client(response.json()["token"]))


async def test_new_credentials_sign_in(anonymous_client, person, token):
    await create_account(anonymous_client, token, email=" Helena@Example.com ")

    response = await sign_in(anonymous_client, "helena@example.com", "margarida7")

    assert response.json()["userId"] == str(person.id)


async def test_long_password_is_not_truncated(anonymous_client, person, token):
    await create_account(anonymous_client, token, password="a1" * 50 + "x")

    response = await sign_in(anonymous_client, person.cpf, "a1" * 50 + "y")

    assert response.json()["code"] == "wrong_credentials"


@pytest.mark.parametrize("password", ["curta12", "semnumeros", "1234567890"])
async def test_weak_password_is_a_field_error(anonymous_client, token, password):
    response = await create_account(anonymous_client, token, password=password)

    assert response.json()["fieldErrors"][0]["code"] == "weak_password"


async def test_terms_must_be_accepted(anonymous_client, token):
    response = await create_account(anonymous_client, token, acceptsTerms=False)

    assert response.json()["fieldErrors"][0]["field"] == "acceptsTerms"


async def test_unknown_token_is_refused(anonymous_client):
    response = await create_account(anonymous_client, "unknown")

    assert (response.status_code, response.json()["code"]) == (410, "registration_expired")


async def test_token_expires_after_30_minutes(anonymous_client, token, time_machine):
    advance_clock(time_machine, minutes=30, seconds=1)

    response = await create_account(anonymous_client, token)

    assert response.json()["code"] == "registration_expired"


async def test_used_token_reports_that_the_account_exists(anonymous_client, token):
    await create_account(anonymous_client, token)

    response = await create_account(anonymous_client, token)

    assert (response.status_code, response.json()["code"]) == (409, "account_exists")


async def test_token_from_questions_cannot_recover_an_account(anonymous_client, person, token):
    await create_user(person)

    response = await create_account(anonymous_client, token)

    assert response.json()["code"] == "account_exists"


async def test_email_in_use_returns_409(anonymous_client, token, user):
    response = await create_account(anonymous_client, token, email=user.email.upper())

    assert (response.status_code, response.json()["code"]) == (409, "email_in_use")


async def test_email_in_use_keeps_the_token(anonymous_client, token, user):
    await create_account(anonymous_client, token, email=user.email)

    response = await create_account(anonymous_client, token)

    assert response.status_code == 201


async def test_parallel_registrations_of_one_cpf_have_one_winner(anonymous_client, person, token):
    second_token = await pass_questions(anonymous_client, person)

    responses = await asyncio.gather(
        create_account(anonymous_client, token, email="first@example.com"),
        create_account(anonymous_client, second_token, email="second@example.com"),
    )

    assert {response.json().get("code") for response in responses} == {None, "account_exists"}


async def test_parallel_registrations_of_one_email_have_one_winner(anonymous_client, token):
    other_token = await pass_questions(anonymous_client, await create_worker())

    responses = await asyncio.gather(
        create_account(anonymous_client, token), create_account(anonymous_client, other_token)
    )

    assert {response.json().get("code") for response in responses} == {None, "email_in_use"}
