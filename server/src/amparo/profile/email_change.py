"""Changes the account's e-mail address once a code sent to the new one comes back."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.errors import EmailInUseError
from amparo.accounts.models import User
from amparo.accounts.service import replace_email
from amparo.errors import ApiError
from amparo.jobs.service import enqueue_job
from amparo.mailed_codes import consume_code
from amparo.profile.models import EmailChangeCode


class InvalidEmailCodeError(ApiError):
    status = 403
    code = "invalid_email_code"


async def request_change(session: AsyncSession, *, user_id: UUID, email: str) -> None:
    """The route confirms the password."""
    if await session.scalar(select(User.id).where(User.email == email)):
        raise EmailInUseError("email already belongs to an account")
    enqueue_job(session, "send_email_change_code", user_id=str(user_id), recipient=email)


async def confirm_change(session: AsyncSession, *, user_id: UUID, email: str, code: str) -> bool:
    """Return False if `code` is refused. The caller still commits, to keep the failure count."""
    user = await session.get_one(User, user_id, with_for_update=True)
    if user.email == email:
        return True  # A retry after a lost response.
    if not await consume_code(session, EmailChangeCode, user=user, recipient=email, code=code):
        return False
    await replace_email(session, user=user, email=email, notice_template="email_changed")
    return True
