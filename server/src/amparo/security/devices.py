"""The devices that can reach an account."""

from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.database import Executor
from amparo.errors import NotFoundError
from amparo.security.schemas import Device
from amparo.sessions.models import DeviceCredential, UserSession
from amparo.sessions.service import IDLE_TIMEOUT, Caller

SELECT_LIVE_SESSIONS = select(
    UserSession.id,
    UserSession.device_name,
    UserSession.device_credential_id,
    UserSession.last_active_at,
).where(
    UserSession.user_id == bindparam("user_id"),
    UserSession.expires_at > bindparam("now"),
    UserSession.last_active_at > bindparam("idle_cutoff"),
)
SELECT_CREDENTIALS = select(
    DeviceCredential.id, DeviceCredential.device_name, DeviceCredential.last_used_at
).where(
    DeviceCredential.user_id == bindparam("user_id"), DeviceCredential.expires_at > bindparam("now")
)


async def list_devices(executor: Executor, *, caller: Caller) -> list[Device]:
    """Return the caller's device, then the others by recency.

    A device's id is its credential's if it has one, because that outlives its sessions.
    """
    now = get_current_time()
    parameters = {"user_id": caller.user_id, "now": now}
    devices = {
        row.id: Device(
            id=row.id,
            name=row.device_name,
            is_current=False,
            has_biometrics=True,
            last_active_at=row.last_used_at,
        )
        for row in await executor.execute(SELECT_CREDENTIALS, parameters)
    }
    for row in await executor.execute(
        SELECT_LIVE_SESSIONS, parameters | {"idle_cutoff": now - IDLE_TIMEOUT}
    ):
        device_id = row.device_credential_id or row.id
        devices[device_id] = Device(
            id=device_id,
            name=row.device_name,
            is_current=row.id == caller.session_id,
            has_biometrics=row.device_credential_id is not None,
            last_active_at=row.last_active_at,
        )
    return sorted(
        devices.values(),
        key=lambda device: (device.is_current, device.last_active_at),
        reverse=True,
    )


async def sign_out_device(session: AsyncSession, *, user_id: UUID, device_id: UUID) -> None:
    """End the device's session and revoke its credential."""
    # The lock keeps a concurrent exchange from opening a session between the two deletes.
    credential = await session.scalar(
        select(DeviceCredential)
        .where(DeviceCredential.id == device_id, DeviceCredential.user_id == user_id)
        .with_for_update()
    )
    ended_session_ids = await session.scalars(
        delete(UserSession)
        .where(
            UserSession.user_id == user_id,
            (UserSession.id == device_id) | (UserSession.device_credential_id == device_id),
        )
        .returning(UserSession.id)
    )
    if credential is not None:
        await session.delete(credential)
    elif not ended_session_ids.all():
        raise NotFoundError(f"Device {device_id} does not exist")
