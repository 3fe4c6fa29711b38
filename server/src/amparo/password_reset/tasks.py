from datetime import timedelta
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.jobs.service import JobHandler
from amparo.mail.service import send_mail
from amparo.password_reset.service import CODE_LIFETIME, issue_code
from amparo.persons.models import InsuredPerson


async def send_password_reset_code(session: AsyncSession, *, user_id: str) -> None:
    """The code is made here, so that it is never stored and its lifetime starts at delivery."""
    user = await session.get(User, UUID(user_id))
    if user is None:
        return
    person = await session.get_one(InsuredPerson, user.id)
    await send_mail(
        recipient=user.email,
        template_name="password_reset_code",
        name=person.display_name,
        code=await issue_code(session, user=user),
        lifetime_minutes=CODE_LIFETIME // timedelta(minutes=1),
    )


JOB_HANDLERS: dict[str, JobHandler] = {"send_password_reset_code": send_password_reset_code}
