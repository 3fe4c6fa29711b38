"""Password reset by a code sent to the account's e-mail address."""

from uuid import uuid4

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.identifiers import select_user
from amparo.accounts.models import User
from amparo.accounts.service import replace_password
from amparo.errors import ApiError
from amparo.jobs.service import enqueue_job
from amparo.mailed_codes import consume_code
from amparo.password_reset.models import PasswordResetCode


class InvalidResetCodeError(ApiError):
    """One error for every cause: attempts left or expiry would reveal that the account exists."""

    status = 403
    code = "invalid_reset_code"


async def request_reset(session: AsyncSession, *, identifier: str) -> None:
    """An unknown account also gets a job, which does nothing, so the response time is the same."""
    user = await session.scalar(select_user(identifier))
    enqueue_job(session, "send_password_reset_code", user_id=str(user.id if user else uuid4()))


async def reset_password(
    session: AsyncSession, *, identifier: str, code: str, password_hash: str
) -> bool:
    """Return False if `code` is refused. The caller still commits, to keep the failure count."""
    user = await session.scalar(select_user(identifier).with_for_update(of=User, key_share=True))
    if user is None:
        return False
    if not await consume_code(
        session, PasswordResetCode, user=user, recipient=user.email, code=code
    ):
        return False
    await replace_password(
        session, user_id=user.id, password_hash=password_hash, except_session_id=None
    )
    return True
