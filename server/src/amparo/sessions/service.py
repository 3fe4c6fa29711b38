"""Session lifetime. A token is a JWT that names a row of user_sessions."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID, uuid4

from jose import JWTError, jwt
from sqlalchemy import ARRAY, Uuid, any_, bindparam, delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.clock import get_current_time
from amparo.database import Executor
from amparo.errors import UnauthenticatedError
from amparo.sessions.models import UserSession
from amparo.sessions.schemas import SessionGrant
from amparo.settings import get_settings

IDLE_TIMEOUT = timedelta(minutes=15)
MAX_SESSION_AGE = timedelta(hours=12)
ACTIVITY_WRITE_INTERVAL = timedelta(seconds=30)
TOKEN_ALGORITHM = "HS256"
DECODED_TOKEN_CACHE_SIZE = 20_000

SELECT_SESSION = select(
    UserSession.user_id, UserSession.last_active_at, UserSession.expires_at
).where(UserSession.id == bindparam("session_id"))
SELECT_LIVE_SESSION_IDS = select(UserSession.id).where(
    UserSession.id == any_(bindparam("session_ids", type_=ARRAY(Uuid))),
    UserSession.expires_at > bindparam("now"),
    UserSession.last_active_at > bindparam("idle_cutoff"),
)
UPDATE_ACTIVITY = (
    update(UserSession)
    .where(UserSession.id == bindparam("session_id"))
    .values(last_active_at=bindparam("now"))
)


@dataclass(frozen=True)
class Caller:
    user_id: UUID  # Also the InsuredPerson's id.
    session_id: UUID
    last_active_at: datetime


async def open_session(
    session: AsyncSession,
    *,
    user_id: UUID,
    device_name: str,
    device_credential_id: UUID | None = None,
) -> SessionGrant:
    user_session = UserSession(
        id=uuid4(),
        user_id=user_id,
        device_name=device_name,
        device_credential_id=device_credential_id,
        expires_at=get_current_time() + MAX_SESSION_AGE,
    )
    session.add(user_session)
    await session.flush()
    return SessionGrant(token=encode_session_token(user_session.id), user_id=user_id)


def encode_session_token(session_id: UUID) -> str:
    signing_key = get_settings().signing_key.get_secret_value()
    return jwt.encode({"sid": str(session_id)}, signing_key, TOKEN_ALGORITHM)


@lru_cache(maxsize=DECODED_TOKEN_CACHE_SIZE)
def decode_session_id(token: str) -> UUID:
    """Verify the signature only. Expiry and revocation are in the row that `load_caller` reads."""
    signing_key = get_settings().signing_key.get_secret_value()
    try:
        return UUID(jwt.decode(token, signing_key, [TOKEN_ALGORITHM])["sid"])
    except (JWTError, KeyError, ValueError) as error:
        raise UnauthenticatedError("Bearer token is not a session token") from error


async def load_caller(executor: Executor, *, session_id: UUID) -> Caller:
    """Return the owner of a live session, without counting this as activity."""
    row = (await executor.execute(SELECT_SESSION, {"session_id": session_id})).first()
    now = get_current_time()
    if row is None or now >= min(row.expires_at, row.last_active_at + IDLE_TIMEOUT):
        raise UnauthenticatedError("Session has ended")
    return Caller(row.user_id, session_id, row.last_active_at)


async def find_live_session_ids(executor: Executor, *, session_ids: Collection[UUID]) -> set[UUID]:
    """Return the `session_ids` that have not ended, without counting this as activity."""
    now = get_current_time()
    parameters = {"session_ids": list(session_ids), "now": now, "idle_cutoff": now - IDLE_TIMEOUT}
    return set(await executor.scalars(SELECT_LIVE_SESSION_IDS, parameters))


async def record_activity(executor: Executor, *, caller: Caller) -> None:
    if get_current_time() - caller.last_active_at >= ACTIVITY_WRITE_INTERVAL:
        await restart_idle_timeout(executor, session_id=caller.session_id)


async def restart_idle_timeout(executor: Executor, *, session_id: UUID) -> None:
    await executor.execute(UPDATE_ACTIVITY, {"session_id": session_id, "now": get_current_time()})


async def end_sessions(
    session: AsyncSession, *, user_id: UUID, except_session_id: UUID | None = None
) -> None:
    await session.execute(
        delete(UserSession).where(
            UserSession.user_id == user_id, UserSession.id != except_session_id
        )
    )
