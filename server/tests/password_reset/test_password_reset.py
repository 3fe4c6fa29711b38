import asyncio
import re

import pytest
from sqlalchemy import select, update

from amparo.accounts.models import User
from amparo.database import database
from amparo.password_reset.models import PasswordResetCode
from amparo.settings import get_settings
from tests.identity.helpers import advance_clock
from tests.sessions.helpers import is_signed_in, sign_in
from tests.support.factories import create_person, create_user
from tests.support.mail import find_free_port

EMAIL = "helena@example.com"


@pytest.fixture(autouse=True)
async def user(delete_all_rows):
    return await create_user(await create_person(cpf="11144477735"), email=EMAIL)


@pytest.fixture
async def code(anonymous_client, mailbox):
    await request_reset(anonymous_client)
    return await read_last_code(mailbox)


async def request_reset(client, identifier=EMAIL):
    return await client.post("/password-reset", json={"identifier": identifier})


async def read_last_code(mailbox):
    messages = await mailbox.collect_messages()
    return re.search(r"\b\d{6}\b", messages[-1].get_content()).group()


async def confirm_reset(client, code, **overrides):
    fields = {"identifier": EMAIL, "code": code, "newPassword": "margarida7"}
    return await client.post("/password-reset/confirmation", json=fields | overrides)


def build_wrong_code(code):
    return "000001" if code == "000000" else "000000"


async def test_delivered_code_sets_the_new_password(anonymous_client, code):
    await confirm_reset(anonymous_client, code)

    response = await sign_in(anonymous_client, EMAIL, "margarida7")

    assert response.status_code == 201


async def test_cpf_sends_the_code_to_the_accounts_address(anonymous_client, mailbox):
    await request_reset(anonymous_client, "111.444.777-35")

    [message] = await mailbox.collect_messages()

    assert (message["To"], message["Subject"]) == (EMAIL, "Seu código para criar uma nova senha")


@pytest.mark.parametrize("identifier", [EMAIL, "nobody@example.com"])
async def test_known_and_unknown_accounts_get_the_same_responses(anonymous_client, identifier):
    responses = [await request_reset(anonymous_client, identifier) for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 429]


async def test_unknown_account_gets_no_mail(anonymous_client, mailbox):
    await request_reset(anonymous_client, "nobody@example.com")

    assert await mailbox.collect_messages() == []


async def test_eleventh_request_of_a_day_is_throttled(anonymous_client, time_machine):
    status_codes = []

    for _ in range(11):
        status_codes.append((await request_reset(anonymous_client)).status_code)
        advance_clock(time_machine, minutes=2)

    assert status_codes == [204] * 10 + [429]


async def test_wrong_code_and_unknown_account_get_the_same_response(anonymous_client, code):
    wrong_response = await confirm_reset(anonymous_client, build_wrong_code(code))
    unknown_response = await confirm_reset(anonymous_client, code, identifier="nobody@example.com")

    assert wrong_response.json()["code"] == "invalid_reset_code"
    assert wrong_response.json() == unknown_response.json()


async def test_code_is_accepted_with_a_space(anonymous_client, code):
    response = await confirm_reset(anonymous_client, f"{code[:3]} {code[3:]}")

    assert response.status_code == 204


async def test_code_works_once(anonymous_client, code):
    responses = await asyncio.gather(*(confirm_reset(anonymous_client, code) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [204, 403, 403]


@pytest.mark.parametrize(("minutes", "status"), [(9, 204), (11, 403)])
async def test_code_lasts_ten_minutes(anonymous_client, code, time_machine, minutes, status):
    advance_clock(time_machine, minutes=minutes)

    response = await confirm_reset(anonymous_client, code)

    assert response.status_code == status


@pytest.mark.parametrize(("failure_count", "status"), [(4, 204), (5, 403)])
async def test_code_allows_five_tries(anonymous_client, code, failure_count, status):
    await asyncio.gather(
        *(confirm_reset(anonymous_client, build_wrong_code(code)) for _ in range(failure_count))
    )

    response = await confirm_reset(anonymous_client, code)

    assert response.status_code == status


async def test_weak_password_keeps_the_code(anonymous_client, code):
    weak_response = await confirm_reset(anonymous_client, code, newPassword="curta")

    response = await confirm_reset(anonymous_client, code)

    assert (weak_response.status_code, response.status_code) == (422, 204)


async def test_resending_revokes_the_previous_code(anonymous_client, code, mailbox, time_machine):
    advance_clock(time_machine, minutes=1)
    await request_reset(anonymous_client)
    await mailbox.collect_messages()

    response = await confirm_reset(anonymous_client, code)

    assert response.status_code == 403


async def test_change_of_address_revokes_the_code(anonymous_client, code):
    async with database.begin() as session:
        await session.execute(update(User).values(email="new@example.com"))

    response = await confirm_reset(anonymous_client, code, identifier="new@example.com")

    assert response.status_code == 403


async def test_only_a_hash_of_the_code_is_stored(code):
    async with database.connect() as connection:
        code_hash = await connection.scalar(select(PasswordResetCode.code_hash))

    assert re.fullmatch(r"[0-9a-f]{64}", code_hash)


async def test_reset_ends_every_session(anonymous_client, client, code):
    await confirm_reset(anonymous_client, code)

    assert not await is_signed_in(client)


async def test_reset_tells_the_user(anonymous_client, code, mailbox):
    await confirm_reset(anonymous_client, code)

    messages = await mailbox.collect_messages()

    assert messages[-1]["Subject"] == "Sua senha do Amparo foi alterada"


async def test_reset_ends_the_sign_in_throttle(anonymous_client, code):
    for _ in range(11):
        await sign_in(anonymous_client, EMAIL, "wrong password")
    await confirm_reset(anonymous_client, code)

    response = await sign_in(anonymous_client, EMAIL, "margarida7")

    assert response.status_code == 201


async def test_code_goes_out_when_smtp_returns(
    anonymous_client, mailbox, monkeypatch, time_machine
):
    await request_reset(anonymous_client)
    with monkeypatch.context() as outage:
        outage.setattr(get_settings(), "smtp_port", find_free_port())
        outage_message_count = len(await mailbox.collect_messages())
    advance_clock(time_machine, minutes=30)

    response = await confirm_reset(anonymous_client, await read_last_code(mailbox))

    assert (outage_message_count, response.status_code) == (0, 204)
