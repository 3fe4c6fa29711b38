from uuid import UUID

from fastapi import APIRouter

from amparo.accounts import service as accounts
from amparo.accounts.passwords import confirm_password, hash_password
from amparo.database import ReadConnection, Transaction
from amparo.security import devices, export
from amparo.security.schemas import (
    AccountExport,
    Device,
    DeviceCredentialGrant,
    PasswordChange,
    PasswordConfirmation,
)
from amparo.sessions import device_credentials
from amparo.sessions.dependencies import CurrentCaller, ReadingCaller
from amparo.sessions.schemas import DeviceSecretInput

router = APIRouter()


@router.put("/account/password", status_code=204, tags=["devices"])
async def change_password(
    caller: CurrentCaller, session: Transaction, body: PasswordChange
) -> None:
    """End the other sessions and every device credential. Errors: wrong_password, throttled."""
    await confirm_password(user_id=caller.user_id, password=body.current_password)
    password_hash = await hash_password(body.new_password)
    await accounts.lock_own_account(session, caller=caller)
    await accounts.replace_password(
        session,
        user_id=caller.user_id,
        password_hash=password_hash,
        except_session_id=caller.session_id,
    )


@router.post("/account/export")
async def export_account(
    caller: CurrentCaller, session: Transaction, body: PasswordConfirmation
) -> AccountExport:
    """Return the caller's rows of every table. Errors: wrong_password, throttled."""
    await confirm_password(user_id=caller.user_id, password=body.password)
    return await export.export_account(session, person_id=caller.user_id)


@router.post("/account/closure", status_code=204)
async def close_account(
    caller: CurrentCaller, session: Transaction, body: PasswordConfirmation
) -> None:
    """Delete the login and keep the agency's records. Errors: wrong_password, throttled."""
    await confirm_password(user_id=caller.user_id, password=body.password)
    await accounts.lock_own_account(session, caller=caller)
    await accounts.close_account(session, user_id=caller.user_id)


@router.get("/devices", tags=["devices"])
async def list_devices(caller: ReadingCaller, connection: ReadConnection) -> list[Device]:
    return await devices.list_devices(connection, caller=caller)


@router.put("/devices/current/credential", tags=["devices"])
async def issue_device_credential(
    caller: CurrentCaller, session: Transaction, body: PasswordConfirmation
) -> DeviceCredentialGrant:
    """Replace this device's credential. Errors: wrong_password, throttled."""
    await confirm_password(user_id=caller.user_id, password=body.password)
    secret = await device_credentials.issue_credential(session, caller=caller)
    return DeviceCredentialGrant(secret=secret)


@router.post("/devices/current/credential/link", status_code=204, tags=["devices"])
async def link_device_credential(
    caller: CurrentCaller, session: Transaction, body: DeviceSecretInput
) -> None:
    """Tie a password session to its device's credential. Errors: invalid_device_credential."""
    await device_credentials.link_credential(session, caller=caller, secret=body.secret)


@router.delete("/devices/current/credential", status_code=204, tags=["devices"])
async def revoke_device_credential(caller: CurrentCaller, session: Transaction) -> None:
    await device_credentials.revoke_credential(session, session_id=caller.session_id)


@router.delete("/devices/{device_id}", status_code=204, tags=["devices"])
async def sign_out_device(caller: CurrentCaller, session: Transaction, device_id: UUID) -> None:
    await devices.sign_out_device(session, user_id=caller.user_id, device_id=device_id)
