import pytest
from sqlalchemy import func, select

from amparo.database import database
from amparo.persons.models import InsuredPerson
from amparo.sessions.models import DeviceCredential
from tests.sessions.helpers import create_device_credential, is_signed_in, sign_in
from tests.support.factories import (
    PASSWORD,
    create_request,
    create_user,
    reload_row,
    sign_in_user,
)


async def change_password(client, new_password="jabuticaba7", current_password=PASSWORD):
    fields = {"currentPassword": current_password, "newPassword": new_password}
    return await client.put("/account/password", json=fields)


async def close_account(client, password=PASSWORD):
    return await client.post("/account/closure", json={"password": password})


async def test_changed_password_signs_in(client, anonymous_client, user):
    await change_password(client, "jabuticaba7")

    response = await sign_in(anonymous_client, user.email, "jabuticaba7")

    assert response.status_code == 201


async def test_long_password_is_not_truncated(client, anonymous_client, user):
    await change_password(client, "a1" * 50 + "x")

    response = await sign_in(anonymous_client, user.email, "a1" * 50 + "y")

    assert response.json()["code"] == "wrong_credentials"


async def test_change_ends_only_the_other_sessions(client, create_client, user):
    second_client = create_client(await sign_in_user(user))

    await change_password(client)

    assert (await is_signed_in(client), await is_signed_in(second_client)) == (True, False)


async def test_change_revokes_device_credentials(client, user):
    await create_device_credential(user)

    await change_password(client)

    async with database.connect() as connection:
        assert await connection.scalar(select(func.count(DeviceCredential.id))) == 0


async def test_change_is_announced_by_mail(client, mailbox):
    await change_password(client)

    [message] = await mailbox.collect_messages()

    assert message["Subject"] == "Sua senha do Amparo foi alterada"


async def test_change_with_wrong_current_password_is_refused(client):
    response = await change_password(client, current_password="errada123")

    assert (response.status_code, response.json()["code"]) == (403, "wrong_password")


@pytest.mark.parametrize("password", ["curta1", "semnumeros", "12345678"])
async def test_change_to_weak_password_is_refused(client, password):
    response = await change_password(client, password)

    assert response.json()["fieldErrors"][0]["code"] == "weak_password"


async def test_closure_ends_the_session(client):
    response = await close_account(client)

    assert (response.status_code, await is_signed_in(client)) == (204, False)


async def test_closure_keeps_the_agency_records(client, user):
    request = await create_request(user)

    await close_account(client)

    assert await reload_row(user) is None
    assert (await reload_row(request)).protocol == request.protocol


async def test_new_account_after_closure_sees_the_old_requests(client, create_client, user):
    request = await create_request(user)
    await close_account(client)
    person = await reload_row(InsuredPerson(id=user.id))
    new_client = create_client(await sign_in_user(await create_user(person, email=user.email)))

    response = await new_client.get(f"/requests/{request.id}")

    assert response.status_code == 200


async def test_closure_is_announced_by_mail(client, mailbox, user):
    await close_account(client)

    [message] = await mailbox.collect_messages()

    assert (message["To"], message["Subject"]) == (user.email, "Sua conta do Amparo foi encerrada")


async def test_closure_with_wrong_password_keeps_the_account(client):
    response = await close_account(client, "errada123")

    assert (response.json()["code"], await is_signed_in(client)) == ("wrong_password", True)
