import re

import pytest

from tests.identity.helpers import advance_clock
from tests.requests.calls import get_problem
from tests.sessions.helpers import sign_in
from tests.support.factories import PASSWORD, create_user, reload_row

NEW_EMAIL = "nova@example.com"
INVALID_CODE = (403, "invalid_email_code")


@pytest.fixture
async def code(client, mailbox):
    await request_change(client)
    [message] = await mailbox.collect_messages()
    return re.search(r"\b\d{6}\b", message.get_content()).group()


async def request_change(client, email=NEW_EMAIL, password=PASSWORD):
    return await client.post("/profile/email-change", json={"email": email, "password": password})


async def confirm_change(client, code, email=NEW_EMAIL):
    body = {"email": email, "code": code}
    return await client.post("/profile/email-change/confirmation", json=body)


async def test_code_goes_to_the_new_address_only(client, mailbox):
    await request_change(client, " Nova@Example.com ")

    assert [message["To"] for message in await mailbox.collect_messages()] == [NEW_EMAIL]


async def test_address_is_unchanged_until_the_code_comes_back(user, code):
    assert (await reload_row(user)).email == user.email


async def test_confirmed_address_signs_in(client, anonymous_client, code):
    await confirm_change(client, f"{code[:3]} {code[3:]}")

    response = await sign_in(anonymous_client, NEW_EMAIL, PASSWORD)

    assert response.status_code == 201


async def test_old_address_is_told(client, user, mailbox, code):
    await confirm_change(client, code)

    _, notice = await mailbox.collect_messages()

    assert notice["To"] == user.email
    assert notice["Subject"] == "O e-mail da sua conta do Amparo foi alterado"


async def test_repeated_confirmation_succeeds_without_a_second_notice(client, mailbox, code):
    await confirm_change(client, code)

    response = await confirm_change(client, code)

    assert response.status_code == 200
    assert len(await mailbox.collect_messages()) == 2


async def test_wrong_password_sends_no_code(client, mailbox):
    response = await request_change(client, password="margarida7")

    assert get_problem(response) == (403, "wrong_password")
    assert await mailbox.collect_messages() == []


async def test_code_confirms_only_the_address_that_received_it(client, code):
    response = await confirm_change(client, code, email="outra@example.com")

    assert get_problem(response) == INVALID_CODE


async def test_code_is_refused_for_another_user(other_client, code):
    assert get_problem(await confirm_change(other_client, code)) == INVALID_CODE


async def test_code_expires_after_10_minutes(client, code, time_machine):
    advance_clock(time_machine, minutes=10, seconds=1)

    assert get_problem(await confirm_change(client, code)) == INVALID_CODE


async def test_five_wrong_codes_revoke_the_right_one(client, code):
    for _ in range(5):
        await confirm_change(client, "000001" if code == "000000" else "000000")

    assert get_problem(await confirm_change(client, code)) == INVALID_CODE


async def test_address_of_another_account_is_refused(client):
    await create_user(email=NEW_EMAIL)

    assert get_problem(await request_change(client)) == (409, "email_in_use")


async def test_address_registered_after_the_code_was_sent_is_refused(client, code):
    await create_user(email=NEW_EMAIL)

    assert get_problem(await confirm_change(client, code)) == (409, "email_in_use")


async def test_fourth_code_in_five_minutes_is_throttled(client):
    for _ in range(3):
        await request_change(client)

    assert get_problem(await request_change(client)) == (429, "throttled")
