from datetime import timedelta

from amparo.clock import get_current_time
from tests.sessions.helpers import is_signed_in
from tests.support.factories import PASSWORD, sign_in_user

CREDENTIAL_PATH = "/devices/current/credential"


async def issue_secret(client):
    return (await client.put(CREDENTIAL_PATH, json={"password": PASSWORD})).json()["secret"]


async def exchange_secret(client, secret):
    return await client.post("/sessions/device", json={"secret": secret})


async def list_devices(client):
    return (await client.get("/devices")).json()


async def test_secret_opens_a_session(client, anonymous_client, create_client):
    secret = await issue_secret(client)

    response = await exchange_secret(anonymous_client, secret)

    assert await is_signed_in(create_client(response.json()["token"]))


async def test_exchange_ends_the_previous_session_of_the_device(client, anonymous_client):
    await exchange_secret(anonymous_client, await issue_secret(client))

    assert not await is_signed_in(client)


async def test_credential_needs_the_password(client):
    response = await client.put(CREDENTIAL_PATH, json={"password": "errada123"})

    assert response.json()["code"] == "wrong_password"


async def test_second_credential_replaces_the_first(client, anonymous_client):
    first_secret = await issue_secret(client)
    await issue_secret(client)

    response = await exchange_secret(anonymous_client, first_secret)

    assert (response.status_code, response.json()["code"]) == (403, "invalid_device_credential")


async def test_deleted_credential_is_refused(client, anonymous_client):
    secret = await issue_secret(client)

    await client.delete(CREDENTIAL_PATH)

    assert (await exchange_secret(anonymous_client, secret)).status_code == 403


async def test_sign_out_revokes_the_credential(client, anonymous_client):
    secret = await issue_secret(client)

    await client.delete("/sessions/current")

    assert (await exchange_secret(anonymous_client, secret)).status_code == 403


async def test_credential_expires_after_90_unused_days(client, anonymous_client, time_machine):
    secret = await issue_secret(client)

    time_machine.move_to(get_current_time() + timedelta(days=91))

    assert (await exchange_secret(anonymous_client, secret)).status_code == 403


async def test_use_extends_the_credential(client, anonymous_client, time_machine):
    secret = await issue_secret(client)
    time_machine.move_to(get_current_time() + timedelta(days=80))
    await exchange_secret(anonymous_client, secret)

    time_machine.move_to(get_current_time() + timedelta(days=80))

    assert (await exchange_secret(anonymous_client, secret)).status_code == 201


async def test_linked_credential_and_session_are_one_device(client, create_client, user):
    secret = await issue_secret(client)
    new_client = create_client(await sign_in_user(user))

    await new_client.post(f"{CREDENTIAL_PATH}/link", json={"secret": secret})

    [device] = await list_devices(new_client)
    assert (device["isCurrent"], device["hasBiometrics"]) == (True, True)


async def test_credential_of_another_user_cannot_be_linked(client, other_client):
    secret = await issue_secret(client)

    response = await other_client.post(f"{CREDENTIAL_PATH}/link", json={"secret": secret})

    assert (response.status_code, await is_signed_in(client)) == (403, True)


async def test_list_starts_with_the_current_device(client, other_client, user):
    await sign_in_user(user, "Tablet")

    devices = await list_devices(client)

    assert [device["name"] for device in devices] == ["Test phone", "Tablet"]


async def test_list_keeps_an_idle_device_only_with_a_credential(create_client, user, time_machine):
    await sign_in_user(user, "Without biometrics")
    await issue_secret(create_client(await sign_in_user(user, "With biometrics")))
    time_machine.move_to(get_current_time() + timedelta(minutes=16))

    devices = await list_devices(create_client(await sign_in_user(user, "Current")))

    assert [device["name"] for device in devices] == ["Current", "With biometrics"]


async def test_device_sign_out_ends_its_session(client, create_client, user):
    tablet_client = create_client(await sign_in_user(user, "Tablet"))
    _, tablet = await list_devices(client)

    await client.delete(f"/devices/{tablet['id']}")

    assert not await is_signed_in(tablet_client)


async def test_device_sign_out_revokes_its_credential(client, create_client, user):
    tablet_client = create_client(await sign_in_user(user, "Tablet"))
    secret = await issue_secret(tablet_client)
    _, tablet = await list_devices(client)

    await client.delete(f"/devices/{tablet['id']}")

    assert not await is_signed_in(tablet_client)
    assert (await exchange_secret(tablet_client, secret)).status_code == 403


async def test_device_of_another_user_is_404(client, other_client):
    [device] = await list_devices(client)

    response = await other_client.delete(f"/devices/{device['id']}")

    assert (response.status_code, await is_signed_in(client)) == (404, True)
