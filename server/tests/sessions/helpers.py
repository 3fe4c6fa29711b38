from datetime import timedelta

from amparo.clock import get_current_time
from amparo.sessions.models import DeviceCredential
from tests.support.factories import PASSWORD, save_row


async def sign_in(client, identifier, password=PASSWORD):
    fields = {"identifier": identifier, "password": password, "deviceName": "Test phone"}
    return await client.post("/sessions", json=fields)


async def is_signed_in(client):
    return (await client.post("/sessions/current/activity")).status_code == 204


async def create_device_credential(user):
    return await save_row(
        DeviceCredential(
            user_id=user.id,
            secret_hash=f"hash of {user.id}",
            device_name="Test phone",
            expires_at=get_current_time() + timedelta(days=1),
        )
    )
