from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from amparo.accounts.models import User
from amparo.jobs.service import JobHandler
from amparo.mail.service import send_mail
from amparo.mailed_codes import send_code
from amparo.persons.models import InsuredPerson
from amparo.profile.models import EmailChangeCode


async def send_email_change_code(session: AsyncSession, *, user_id: str, recipient: str) -> None:
    user = await session.get(User, UUID(user_id))
    if user is None:
        return
    await send_code(
        session, EmailChangeCode, user=user, recipient=recipient, template="email_change_code"
    )


async def send_bank_account_notice(
    session: AsyncSession, *, person_id: str, recipient: str, bank_code: str, account_suffix: str
) -> None:
    person = await session.get_one(InsuredPerson, UUID(person_id))
    await send_mail(
        recipient=recipient,
        template_name="bank_account_changed",
        name=person.display_name,
        bank_code=bank_code,
        account_suffix=account_suffix,
    )


JOB_HANDLERS: dict[str, JobHandler] = {
    "send_bank_account_notice": send_bank_account_notice,
    "send_email_change_code": send_email_change_code,
}
