from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.jobs.service import JobHandler
from amparo.mailed_codes import send_code
from amparo.password_reset.models import PasswordResetCode


async def send_password_reset_code(session: AsyncSession, *, user_id: str) -> None:
    user = await session.get(User, UUID(user_id))
    if user is None:
        return
    await send_code(
        session, PasswordResetCode, user=user, recipient=user.email, template="password_reset_code"
    )


JOB_HANDLERS: dict[str, JobHandler] = {"send_password_reset_code": send_password_reset_code}
