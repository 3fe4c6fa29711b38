"""Device credentials: the secrets that a phone exchanges for a session after a biometric check."""

import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.clock import get_current_time
from amparo.errors import ApiError, UnauthenticatedError
from amparo.hashing import hash_secret
from amparo.sessions.models import DeviceCredential, UserSession
from amparo.sessions.schemas import SessionGrant
from amparo.sessions.service import Caller, open_session

UNUSED_CREDENTIAL_LIFETIME = timedelta(days=90)
SECRET_BYTE_COUNT = 32


class InvalidDeviceCredentialError(ApiError):
    status = 403
    code = "invalid_device_credential"

    def __init__(self) -> None:
        super().__init__("secret matches no device credential: it was revoked or has expired")


async def issue_credential(session: AsyncSession, *, caller: Caller) -> str:
    """Replace the credential of the caller's device, and return the new secret."""
    await lock_user(session, user_id=caller.user_id)
    user_session = await session.get(UserSession, caller.session_id, with_for_update=True)
    if user_session is None:
        raise UnauthenticatedError("Session has ended")
    await revoke_credential(session, session_id=caller.session_id)
    secret = secrets.token_urlsafe(SECRET_BYTE_COUNT)
    credential = DeviceCredential(
        id=uuid4(),
        user_id=caller.user_id,
        secret_hash=hash_secret(secret),
        device_name=user_session.device_name,
        expires_at=get_current_time() + UNUSED_CREDENTIAL_LIFETIME,
    )
    session.add(credential)
    await session.flush()
    user_session.device_credential_id = credential.id
    return secret


async def exchange_credential(session: AsyncSession, *, secret: str) -> SessionGrant:
    """Open a session for the credential's device, in place of its earlier ones."""
    credential = await renew_credential(session, secret=secret)
    await session.execute(
        delete(UserSession).where(UserSession.device_credential_id == credential.id)
    )
    return await open_session(
        session,
        user_id=credential.user_id,
        device_name=credential.device_name,
        device_credential_id=credential.id,
    )


async def link_credential(session: AsyncSession, *, caller: Caller, secret: str) -> None:
    """Record that the caller's device holds the credential, so that signing it out revokes both."""
    credential = await renew_credential(session, secret=secret)
    if credential.user_id != caller.user_id:
        raise InvalidDeviceCredentialError
    await session.execute(
        delete(UserSession).where(
            UserSession.device_credential_id == credential.id, UserSession.id != caller.session_id
        )
    )
    await session.execute(
        update(UserSession)
        .where(UserSession.id == caller.session_id)
        .values(device_credential_id=credential.id)
    )


async def revoke_credential(session: AsyncSession, *, session_id: UUID) -> None:
    credential_id = select(UserSession.device_credential_id).where(UserSession.id == session_id)
    await session.execute(
        delete(DeviceCredential).where(DeviceCredential.id == credential_id.scalar_subquery())
    )


async def renew_credential(session: AsyncSession, *, secret: str) -> DeviceCredential:
    now = get_current_time()
    is_match = DeviceCredential.secret_hash == hash_secret(secret)
    user_id = await session.scalar(select(DeviceCredential.user_id).where(is_match))
    if user_id is None:
        raise InvalidDeviceCredentialError
    await lock_user(session, user_id=user_id)
    credential = await session.scalar(
        update(DeviceCredential)
        .where(is_match, DeviceCredential.expires_at > now)
        .values(last_used_at=now, expires_at=now + UNUSED_CREDENTIAL_LIFETIME)
        .returning(DeviceCredential)
    )
    if credential is None:
        raise InvalidDeviceCredentialError
    return credential


async def lock_user(session: AsyncSession, *, user_id: UUID) -> None:
    """Wait for a concurrent password change, which revokes credentials and sessions."""
    await session.execute(select(User.id).where(User.id == user_id).with_for_update(read=True))
