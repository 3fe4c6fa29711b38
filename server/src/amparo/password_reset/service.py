"""Password reset by a code sent to the account's e-mail address."""

import secrets
from datetime import timedelta
from uuid import uuid4

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.identifiers import select_user
from amparo.accounts.models import User
from amparo.accounts.service import replace_password
from amparo.clock import get_current_time
from amparo.errors import ApiError
from amparo.hashing import hash_secret
from amparo.jobs.service import enqueue_job
from amparo.password_reset.models import PasswordResetCode
from amparo.password_reset.schemas import CODE_LENGTH

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPTS = 5


class InvalidResetCodeError(ApiError):
    """One error for every cause: attempts left or expiry would reveal that the account exists."""

    status = 403
    code = "invalid_reset_code"


def hash_code(*, user: User, code: str) -> str:
    """Bind the code to the address and the password, so that changing either revokes it."""
    return hash_secret(f"{user.email}:{user.password_hash}:{code}")


async def request_reset(session: AsyncSession, *, identifier: str) -> None:
    """An unknown account also gets a job, which does nothing, so the response time is the same."""
    user = await session.scalar(select_user(identifier))
    enqueue_job(session, "send_password_reset_code", user_id=str(user.id if user else uuid4()))


async def issue_code(session: AsyncSession, *, user: User) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    values = {
        "code_hash": hash_code(user=user, code=code),
        "failure_count": 0,
        "expires_at": get_current_time() + CODE_LIFETIME,
    }
    await session.execute(
        insert(PasswordResetCode)
        .values(user_id=user.id, **values)
        .on_conflict_do_update(index_elements=[PasswordResetCode.user_id], set_=values)
    )
    return code


async def reset_password(
    session: AsyncSession, *, identifier: str, code: str, password_hash: str
) -> bool:
    """Return False if `code` is refused. The caller still commits, to keep the failure count."""
    user = await session.scalar(select_user(identifier).with_for_update(of=User, key_share=True))
    if user is None:
        return False
    stored_code = await session.get(PasswordResetCode, user.id, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failure_count >= MAX_CODE_ATTEMPTS
    ):
        return False
    if not secrets.compare_digest(stored_code.code_hash, hash_code(user=user, code=code)):
        stored_code.failure_count += 1
        return False

    await session.delete(stored_code)
    await replace_password(
        session, user_id=user.id, password_hash=password_hash, except_session_id=None
    )
    return True
