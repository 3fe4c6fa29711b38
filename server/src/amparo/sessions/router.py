from datetime import timedelta

from fastapi import APIRouter

from amparo.database import Transaction
from amparo.sessions import device_credentials, service, sign_in
from amparo.sessions.dependencies import CurrentCaller
from amparo.sessions.schemas import DeviceSecretInput, SessionGrant, SignInInput
from amparo.throttling.service import ClientAddress, Throttle

# Generous, because a mobile carrier puts many users behind one address.
ADDRESS_THROTTLE = Throttle("sign_in_by_address", 1000, timedelta(minutes=15))

# No tags: none of these routes should make the app refetch anything.
router = APIRouter()


@router.post("/sessions", status_code=201)
async def create_session(
    address: ClientAddress, session: Transaction, body: SignInInput
) -> SessionGrant:
    """Sign in with a CPF or an e-mail address. Errors: wrong_credentials, throttled."""
    await ADDRESS_THROTTLE.count_attempt(address)
    user = await sign_in.verify_credentials(identifier=body.identifier, password=body.password)
    return await sign_in.open_password_session(session, user=user, device_name=body.device_name)


@router.post("/sessions/device", status_code=201)
async def create_device_session(
    address: ClientAddress, session: Transaction, body: DeviceSecretInput
) -> SessionGrant:
    """Sign in with a device credential. Errors: invalid_device_credential, throttled."""
    await ADDRESS_THROTTLE.count_attempt(address)
    return await device_credentials.exchange_credential(session, secret=body.secret)


@router.delete("/sessions/current", status_code=204)
async def delete_current_session(caller: CurrentCaller, session: Transaction) -> None:
    """Sign out, and revoke this device's credential."""
    await device_credentials.revoke_credential(session, session_id=caller.session_id)
    await sign_in.end_session(session, session_id=caller.session_id)


@router.post("/sessions/current/activity", status_code=204)
async def record_session_activity(caller: CurrentCaller, session: Transaction) -> None:
    """Restart the idle timeout now. Other calls restart it at most every 30 seconds."""
    await service.restart_idle_timeout(session, session_id=caller.session_id)
