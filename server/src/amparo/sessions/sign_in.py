"""Sign-in with a password."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.identifiers import select_user
from amparo.accounts.models import User
from amparo.accounts.passwords import verify_password
from amparo.database import database
from amparo.errors import ApiError
from amparo.sessions.models import UserSession
from amparo.sessions.schemas import SessionGrant
from amparo.sessions.service import open_session
from amparo.throttling.service import Throttle

ACCOUNT_THROTTLE = Throttle("sign_in_by_account", 10, timedelta(minutes=15))


class WrongCredentialsError(ApiError):
    """Not a 401, which the app takes for the end of a session."""

    status = 403
    code = "wrong_credentials"

    def __init__(self) -> None:
        super().__init__("identifier and password do not match an account")


async def verify_credentials(*, identifier: str, password: str) -> User:
    """Return the matching user. No connection is held while bcrypt runs."""
    async with database.begin() as session:
        user = await session.scalar(select_user(identifier))
    await ACCOUNT_THROTTLE.count_attempt(str(user.id) if user else identifier)
    is_match = await verify_password(password, user.password_hash if user else None)
    if user is None or not is_match:
        raise WrongCredentialsError
    return user


async def open_password_session(
    session: AsyncSession, *, user: User, device_name: str
) -> SessionGrant:
    """Open a session, unless the password was replaced after `user` was verified."""
    current_hash = await session.scalar(
        select(User.password_hash).where(User.id == user.id).with_for_update(read=True)
    )
    if current_hash != user.password_hash:
        raise WrongCredentialsError
    await reset_sign_in_attempts(session, user_id=user.id)
    return await open_session(session, user_id=user.id, device_name=device_name)


async def reset_sign_in_attempts(session: AsyncSession, *, user_id: UUID) -> None:
    await ACCOUNT_THROTTLE.reset_attempts(session, str(user_id))


async def end_session(session: AsyncSession, *, session_id: UUID) -> None:
    await session.execute(delete(UserSession).where(UserSession.id == session_id))
